const path = require('node:path');

const alias = { '@': path.join(__dirname, 'apps/tablet/src') };

module.exports = {
  presets: ['babel-preset-expo'],
  // The plugin looks for .js files only, and would warn of each TypeScript import.
  plugins: [['module-resolver', { alias, loglevel: 'silent' }]],
};
