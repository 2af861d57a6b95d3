const { getDefaultConfig } = require('expo/metro-config');
const fs = require('node:fs');
const path = require('node:path');

const PAGE = fs.readFileSync(path.join(__dirname, 'index.html'), 'utf8');
const BUNDLE_OPTIONS = { '/': 'dev=true', '/minified': 'dev=false&minify=true' };

// From the repository's root, or the hoisted wasm and font files could not be served.
const config = getDefaultConfig(path.join(__dirname, '../..'));

config.resolver.assetExts.push('wasm');
config.resolver.platforms = ['web'];
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] },
    // The renderer is the only thing swapped. Stand-ins are handed in by dev/main.tsx.
    name === 'react-native' ? 'react-native-web' : name,
    platform,
  );

config.serializer.getPolyfills = () => [];
config.serializer.getModulesRunBeforeMainModule = () => [];

config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  const options = BUNDLE_OPTIONS[request.url.split('?')[0]];
  if (!options) return metro(request, response, next);
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(PAGE.replace('BUNDLE_OPTIONS', options));
};

module.exports = config;
