const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'test', 'dev/titles'].map((directory) =>
  path.join(__dirname, '../..', directory),
);
config.resolver.assetExts.push('gpx', 'txt');

module.exports = config;
