const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const app = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts = app.resolver.assetExts;
// The app's source lies outside this workspace.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
