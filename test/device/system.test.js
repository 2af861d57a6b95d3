import { loadAsync } from 'expo-font';
import { notificationAsync } from 'expo-haptics';
import { Appearance, Linking } from 'react-native';
import { native } from './support/nativeModules';
import { system } from '@/device/system';

jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
}));

test("opens the app's page in Settings", () => {
  Linking.openSettings.mockResolvedValue();
  system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('fades the splash screen out', () => {
  native.RNBootSplash.hide.mockResolvedValue();
  system.hideSplash();

  expect(native.RNBootSplash.hide).toHaveBeenCalledWith(true);
});

test('a good and a bad scan feel different, also after the vibrator failed', () => {
  notificationAsync.mockRejectedValueOnce(new Error('Haptics is not available'));
  system.buzz('good');
  system.buzz('bad');

  expect(notificationAsync.mock.calls.flat()).toEqual(['success', 'error']);
});

test('a font that will not load rejects, so that the app can go on without it', async () => {
  loadAsync.mockRejectedValueOnce(new Error('Font file is empty'));

  await expect(system.loadFonts({ Geist: 7 })).rejects.toThrow('Font file is empty');
  expect(loadAsync).toHaveBeenCalledWith({ Geist: 7 });
});

test('the system appearance lifts the override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  system.setAppearance('dark');
  system.setAppearance('system');

  expect(setColorScheme.mock.calls.flat()).toEqual(['dark', 'unspecified']);
});
