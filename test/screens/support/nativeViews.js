jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-image', () => ({ Image: require('react-native').View }));
jest.mock('@/theme/fonts', () => ({ FONT_FILES: {} }));
