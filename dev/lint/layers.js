const SRC = 'apps/tablet/src';

const tooling = {
  regex: '(^|/)(dev|test|bench)(/|$)',
  message: 'The release must work with dev/, test/ and bench/ deleted.',
};
const allIcons = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import icons singly. The root import adds 2,200 modules.',
};
const nativeLibraries = {
  group: [
    '@/device',
    '@dr.pogodin/react-native-fs',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'expo-crypto',
    'expo-haptics',
    'expo-image-manipulator',
    'react-native-bootsplash',
    'react-native-image-*',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Only device/ touches native libraries. Go through a port.',
};
const parentFolder = {
  regex: '^\\.\\./',
  message: 'Name other folders from @/, so that the layers can be checked.',
};
const above = (...folders) => ({
  group: folders.map((folder) => `@/${folder}`),
  message: 'Imports run one way: navigation, screens, features, components and data, packages.',
});

const forbid = (files, ...patterns) => ({
  files: [files],
  rules: { 'no-restricted-imports': ['error', { patterns: [tooling, allIcons, ...patterns] }] },
});
const inApp = (folder, ...patterns) =>
  forbid(`${SRC}/${folder}`, nativeLibraries, parentFolder, ...patterns);

module.exports = [
  forbid('packages/**', {
    group: ['@/*', 'react', 'react-native'],
    message: 'Packages have no UI.',
  }),
  inApp('**'),
  forbid(`${SRC}/device/**`, above('navigation', 'screens', 'features')),
  inApp('screens/**', { ...above('navigation'), allowTypeImports: true }),
  inApp('{features,widgets}/**', above('navigation', 'screens', 'features')),
  inApp(
    '{data,state,ports}/**',
    above('navigation', 'screens', 'features', 'widgets', 'components'),
  ),
  inApp(
    '{components,theme,responsive}/**',
    above('navigation', 'screens', 'features', 'widgets', 'data'),
  ),
];
