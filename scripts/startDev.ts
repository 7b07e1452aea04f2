import { once } from 'node:events';
import { existsSync, watch } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import pLimit from 'p-limit';
import type { DevConfig } from '../dev/DevConfig';
import { startStandInServers } from '../dev/startStandInServers';
import { warmSampleTiles } from '../dev/warmSampleTiles';
import { createStandInProvider } from '../test/tileServer/createStandInProvider';
import { buildEnginePage, REPOSITORY_ROOT } from './buildEnginePage';
import { DEV_DIRECTORY, runExpo } from './runExpo';

const DEFAULT_PORT = 8081;
const DEFAULT_TILE_PORT = 8181;
const ENGINE_SOURCE_DIRECTORIES = ['src/core', 'src/engine', 'src/protocol'];

async function writeEnginePage(): Promise<void> {
  await writeFile(path.join(DEV_DIRECTORY, 'public/engine.html'), await buildEnginePage());
}

function watchEngineSources(): void {
  const runExclusively = pLimit(1);
  for (const directory of ENGINE_SOURCE_DIRECTORIES) {
    watch(path.join(REPOSITORY_ROOT, directory), { recursive: true }, () => {
      // esbuild prints a failed build itself, and the last good page stays in use.
      if (runExclusively.pendingCount === 0) runExclusively(writeEnginePage).catch(() => undefined);
    });
  }
}

/** The browser keeps the app's data and its tiles per port, so the search starts at the same port every time. */
async function findFreePort(port: number): Promise<number> {
  const probe = createServer().listen(port, 'localhost');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return findFreePort(port + 1);
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}

async function startDev(): Promise<void> {
  const environmentPath = path.join(REPOSITORY_ROOT, '.env');
  if (existsSync(environmentPath)) process.loadEnvFile(environmentPath);
  const {
    EXPO_PUBLIC_MAP_PROVIDER: provider,
    EXPO_PUBLIC_MAPBOX_TOKEN: mapboxToken,
    TILE_PACK,
    PORT,
  } = process.env as NodeJS.Dict<string>;
  const realMaps = mapboxToken || (provider && provider !== 'mapbox') ? { provider, mapboxToken } : undefined;

  const [servers] = await Promise.all([
    startStandInServers({ packDirectory: TILE_PACK, port: await findFreePort(DEFAULT_TILE_PORT) }),
    writeEnginePage(),
  ]);
  const config: DevConfig = { ...servers.config, realMaps };
  await writeFile(path.join(DEV_DIRECTORY, 'public/config.json'), JSON.stringify(config));
  watchEngineSources();
  if (!realMaps) warmSampleTiles(createStandInProvider(config.tileServer.url)).catch(console.error);

  const port = await findFreePort(Number(PORT ?? DEFAULT_PORT));
  const expo = runExpo(['start', '--localhost', '--port', String(port)], ['ignore', 'pipe', 'inherit']);
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  if (!expo.stdout) throw new Error('the Expo process has no stdout');
  for await (const line of createInterface(expo.stdout)) {
    // Expo's own address shows the app without the phone around it.
    console.log(line.includes('Waiting on') ? `\nOpen http://localhost:${port}/phone.html\n` : line);
  }
}

void startDev();
