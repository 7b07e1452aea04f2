import path from 'node:path';
import { TILE_PORT } from '../dev/phone/tilePort';
import { startTileServer } from '../test/tileServer/startTileServer';
import { DEV_DIRECTORY, runExpo } from './runExpo';

/** Serves dev/phone and the tile stand-in to a development build. Arguments go to `expo start`. */
async function startPhoneDev(): Promise<void> {
  const expoArguments = process.argv.slice(2);
  // Like Expo, the stand-in listens on the local network unless `--localhost` is given.
  await startTileServer({
    port: TILE_PORT,
    host: expoArguments.includes('--localhost') ? '127.0.0.1' : '0.0.0.0',
  });
  const expo = runExpo(
    ['start', '--dev-client', ...expoArguments],
    'inherit',
    path.join(DEV_DIRECTORY, 'phone'),
  );
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

void startPhoneDev();
