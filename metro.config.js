const { execFileSync } = require('node:child_process');
const { execPath } = require('node:process');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Xcode and Gradle start Metro themselves. Building here keeps a stale engine page out of their bundles.
execFileSync(execPath, ['--require', 'tsx/cjs', 'scripts/writeEnginePage.ts'], { cwd: __dirname });

const config = getSentryExpoConfig(__dirname);
config.resolver.assetExts.push('gpx', 'txt');

module.exports = config;
