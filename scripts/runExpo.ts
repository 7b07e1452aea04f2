import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import path from 'node:path';
import { REPOSITORY_ROOT } from './buildEnginePage';
import { writeLicenses } from './writeLicenses';

export const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev');
const EXPO_CLI_PATH = path.join(REPOSITORY_ROOT, 'node_modules/expo/bin/cli');
const POLYFILL_PATH = path.join(REPOSITORY_ROOT, 'scripts/polyfillNode20.cjs');

/** Runs the Expo CLI on the project in `projectDirectory`, offline and without its desktop tools. */
export function runExpo(
  commandArguments: readonly string[],
  stdio: StdioOptions,
  projectDirectory = DEV_DIRECTORY,
): ChildProcess {
  writeLicenses();
  // `CI` turns off file watching, and a test runner's `NODE_ENV` changes what Babel compiles.
  const { CI, ...environment } = process.env;
  const NODE_ENV = commandArguments[0] === 'start' ? 'development' : 'production';
  return spawn(process.execPath, ['--require', POLYFILL_PATH, EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: {
      ...environment,
      NODE_ENV,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio,
  });
}
