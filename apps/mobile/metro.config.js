const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite and the barcode decoder are WebAssembly on the web.
config.resolver.assetExts.push('wasm');

// The shim says why.
config.resolver.resolveRequest = (context, name, platform) =>
  name === './wa-sqlite/sqlite-api'
    ? { type: 'sourceFile', filePath: require.resolve('./shims/sqlite-api') }
    : context.resolveRequest(context, name, platform);

// The web bundle inlines the app config, and Metro's cache would otherwise keep an earlier address.
config.cacheVersion = `catalogue=${process.env.CATALOGUE_URL ?? ''}`;

module.exports = config;
