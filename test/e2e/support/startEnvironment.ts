import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import type { DevConfig } from '../../../dev/DevConfig';
import { startStandInServers } from '../../../dev/startStandInServers';
import { DEV_DIRECTORY } from '../../../scripts/runExpo';
import type { TileServerOptions } from '../../tileServer/startTileServer';
import { buildWebApp } from './buildWebApp';

export interface Environment {
  readonly buildDirectory: string;
  readonly config: DevConfig;
}

const BUILDS_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/**
 * Builds the app and starts the stand-in servers for `openApp`, in this process and in its children. Returns the
 * function that stops them. With `E2E_BUILD=NAME` the build is kept in dev/dist/NAME, and reused if it exists.
 */
export async function startEnvironment(tileOptions: TileServerOptions = { world: 'plain' }) {
  const keptName = process.env.E2E_BUILD;
  await mkdir(BUILDS_DIRECTORY, { recursive: true });
  const buildDirectory = keptName
    ? path.join(BUILDS_DIRECTORY, keptName)
    : await mkdtemp(path.join(BUILDS_DIRECTORY, 'run-'));
  if (!existsSync(path.join(buildDirectory, 'engine.html'))) await buildWebApp(buildDirectory);
  const servers = await startStandInServers(tileOptions);
  process.env.E2E_ENVIRONMENT = JSON.stringify({
    buildDirectory,
    config: servers.config,
  } satisfies Environment);

  return async () => {
    await servers.close();
    if (!keptName) await rm(buildDirectory, { recursive: true });
  };
}

export function getEnvironment(): Environment {
  if (!process.env.E2E_ENVIRONMENT)
    throw new Error('E2E_ENVIRONMENT is not set; call startEnvironment first');
  return JSON.parse(process.env.E2E_ENVIRONMENT);
}
