// A zone with daylight saving, so that calendar arithmetic is tested where it can go wrong.
process.env.TZ = 'America/New_York';

const shipsUncompiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@dr.pogodin',
  '@exodus',
  '@shopify',
  'lucide-react-native',
];
const transformIgnorePatterns = [`node_modules/(?!${shipsUncompiled.join('|')})`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'packages',
      testMatch: ['<rootDir>/test/{design,records,rules,sheets,store}/**/*.test.js'],
      transformIgnorePatterns,
    },
    {
      displayName: 'device',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/device/**/*.test.js'],
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/screens/**/*.test.js'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/test/screens/support/nativeViews.js',
      ],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns,
    },
  ],
};
