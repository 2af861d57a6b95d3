import { loadAsync } from 'expo-font';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { System } from '@/ports';

const FEEDBACK = { good: NotificationFeedbackType.Success, bad: NotificationFeedbackType.Error };

/** Nothing depends on these calls, and the teacher could do nothing about a failure. */
function attempt(call: Promise<void>): void {
  call.catch(() => {});
}

export const system: System = {
  openSettings: () => attempt(Linking.openSettings()),
  loadFonts: (files) => loadAsync(files),
  hideSplash: () => attempt(BootSplash.hide({ fade: true })),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  buzz: (feeling) => attempt(notificationAsync(FEEDBACK[feeling])),
};
