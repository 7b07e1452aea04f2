import pLimit from 'p-limit';
import { clamp } from '../../core/basics/interpolation';
import type { DecodedHeights, HeightPng } from './decodeHeightPng';

/** `heightWorker.ts`, which `buildEnginePage` bundles into the page as text. */
declare const HEIGHT_WORKER_SOURCE: string;

const MAX_WORKER_COUNT = 3;
const IDLE_WORKER_LIFETIME_MS = 3_000;

function decodeInWorker(worker: Worker, png: HeightPng): Promise<DecodedHeights> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<DecodedHeights>) => resolve(data);
    worker.onerror = (event) => {
      event.preventDefault();
      reject(new Error(`height worker threw: ${event.message}`));
    };
    worker.postMessage(png);
  });
}

/** Returns a function that decodes tiles in parallel. A route's heights take up to a second on one thread. */
export function createHeightDecoder(): (png: HeightPng) => Promise<DecodedHeights> {
  const workerUrl = URL.createObjectURL(new Blob([HEIGHT_WORKER_SOURCE], { type: 'text/javascript' }));
  const enqueue = pLimit(clamp(navigator.hardwareConcurrency, 1, MAX_WORKER_COUNT));
  const idleWorkers: Worker[] = [];

  async function decodeHeights(png: HeightPng): Promise<DecodedHeights> {
    const worker = idleWorkers.pop() ?? new Worker(workerUrl);
    const tile = await decodeInWorker(worker, png).catch((error: unknown) => {
      worker.terminate();
      throw error;
    });
    idleWorkers.push(worker);
    AbortSignal.timeout(IDLE_WORKER_LIFETIME_MS).addEventListener('abort', () => {
      if (enqueue.activeCount === 0) idleWorkers.splice(0).forEach((idleWorker) => idleWorker.terminate());
    });
    return tile;
  }

  return (png) => enqueue(decodeHeights, png);
}
