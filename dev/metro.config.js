const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'test'].map((directory) => path.join(__dirname, '..', directory));
config.resolver.assetExts.push('gpx', 'txt', 'wasm');

module.exports = config;
