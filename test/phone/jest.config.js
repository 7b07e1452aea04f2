const path = require('node:path');
const { dependencies } = require('../../package.json');

/** Name prefixes of the packages that may ship ES modules: the app's dependencies, and some of theirs. */
const TRANSFORMED_PACKAGES = [...Object.keys(dependencies), '@sentry', 'dom', 'yocto-queue'];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/phone/support/mockNativeModules.ts',
    ],
    transform: {
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.(gpx|txt)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(${TRANSFORMED_PACKAGES.join('|')}|`),
    ),
  };
}

// The first test of a run waits for Babel to transform the whole app.
module.exports = { projects: ['ios', 'android'].map(createProject), maxWorkers: 2, testTimeout: 600_000 };
