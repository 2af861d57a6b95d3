const path = require('node:path');
const { getDefaultConfig } = require('@react-native/metro-config');

// The repository is the root: Metro cannot serve assets, such as the hoisted fonts, from above it.
module.exports = getDefaultConfig(path.resolve(__dirname, '../..'));
