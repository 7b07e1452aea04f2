import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../../../scripts/buildEnginePage';

const CLI_PATH = path.join(REPOSITORY_ROOT, 'node_modules/expo/bin/autolinking');

function runAutolinking(command: string, platform: string) {
  const commandArguments = [CLI_PATH, command, '--platform', platform, '--json'];
  return JSON.parse(
    execFileSync(process.execPath, commandArguments, { cwd: REPOSITORY_ROOT, encoding: 'utf8' }),
  );
}

/** The names of the packages whose native code is compiled into the app. */
export function listLinkedPackages(platform: 'ios' | 'android'): string[] {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
}
