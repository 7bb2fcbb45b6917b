const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite as WebAssembly for desktop, and the station dataset, which as an asset costs nothing at launch.
config.resolver.assetExts.push('wasm', 'stations');

module.exports = config;
