import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { readPackManifest } from './pack/readPackManifest';
import type { TileJob } from './parseTilePath';
import { IMAGE_FORMATS, type WorkerSettings, type WorldChoice } from './World';

export interface TileRenderer {
  /** An encoded image; empty for a tile that does not exist. Rejects if `signal` aborts before the drawing starts. */
  getImage(job: TileJob, signal: AbortSignal): Promise<Uint8Array>;
  close(): Promise<void>;
}

const CACHE_DIRECTORY = path.resolve(__dirname, '../../.cache/tileServer');
const SAMPLE_PATH = path.resolve(__dirname, '../../assets/sample/mountain-run.gpx');
const MAX_THREADS = 4;
const THREAD_IDLE_TIMEOUT_MS = 60_000;

/** Other processes share the cache, so a file must appear whole or not at all. */
async function writeFileAtomically(filePath: string, content: Uint8Array | string): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}

/** A worker thread does not inherit the TypeScript loader of tsx or vitest. */
async function bundleWorker(): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: __dirname,
    entryPoints: ['renderTile.ts'],
    bundle: true,
    write: false,
    platform: 'node',
    packages: 'external',
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Draws tiles on worker threads and caches them on disk, in a directory named after the code that drew them. */
export async function createTileRenderer(world: WorldChoice): Promise<TileRenderer> {
  const workerCode = await bundleWorker();
  const manifest = world.kind === 'pack' ? await readPackManifest(world.directory) : null;
  const version = createHash('sha256')
    .update(JSON.stringify([workerCode, world, manifest]))
    .digest('hex');
  const directory = path.join(CACHE_DIRECTORY, `${world.kind}-${version.slice(0, 12)}`);
  const workerPath = path.join(directory, 'worker.cjs');
  await writeFileAtomically(workerPath, workerCode);

  const threadCount = Math.min(MAX_THREADS, availableParallelism());
  const pool = new Piscina<TileJob, Uint8Array>({
    filename: workerPath,
    name: 'renderTile',
    workerData: { world, samplePath: SAMPLE_PATH } satisfies WorkerSettings,
    execArgv: [],
    minThreads: 0,
    maxThreads: threadCount,
    atomics: 'disabled',
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  });
  const enqueueJob = pLimit(threadCount);
  const pendingImages = new Set<Promise<Uint8Array>>();

  function drawImage(job: TileJob, signal: AbortSignal): Promise<Uint8Array> {
    const image = enqueueJob(() => {
      signal.throwIfAborted();
      return pool.run(job);
    });
    pendingImages.add(image);
    return image.finally(() => pendingImages.delete(image));
  }

  return {
    async getImage(job, signal) {
      const { layer, tile, sizePx } = job;
      const filePath = path.join(
        directory,
        layer,
        `${tile.zoom}/${tile.x}/${tile.y}@${sizePx}.${IMAGE_FORMATS[layer]}`,
      );
      const cachedImage = await readFile(filePath).catch(() => null);
      if (cachedImage) return cachedImage;
      const image = await drawImage(job, signal);
      await writeFileAtomically(filePath, image);
      return image;
    },
    async close() {
      // sharp can crash when its thread is terminated in the middle of a job.
      await Promise.allSettled(pendingImages);
      await pool.destroy();
    },
  };
}
