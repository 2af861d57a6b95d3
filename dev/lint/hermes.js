const message = 'Hermes lacks this. Node and Chromium have it, so no test would notice.';

const statics = {
  Array: ['fromAsync'],
  Intl: ['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

/** Iterator helpers and the newer Set methods are kept out by the compiler's ES2022 library. */
module.exports = {
  files: ['apps/tablet/src/**', 'packages/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['Buffer', 'Iterator', 'Worker', 'crypto'].map((name) => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message },
      { property: 'localeCompare', message: 'Very slow on Hermes. Sort on a key instead.' },
      ...Object.entries(statics).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
    ],
  },
};
