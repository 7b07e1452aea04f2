import { succeed } from '../../src/core/basics/Result';
import type { EngineClient } from '../../src/flows/engineClient/EngineClient';
import { streamVideo, type StreamOptions } from '../../src/flows/export/streamVideo';

/** Runs one export on `engine` and collects everything that it sends. */
export async function exportToMemory(engine: EngineClient, options: Omit<StreamOptions, 'writeImage'>) {
  const chunks = [];
  const images = {};
  let progress;
  const writer = {
    async writeAt(position, bytes) {
      chunks.push({ position, bytes, completedFrameCount: progress.completedFrameCount });
      return succeed();
    },
  };
  const result = await streamVideo(engine, writer, {
    ...options,
    async writeImage(kind, bytes) {
      images[kind] = Buffer.from(bytes);
      return succeed();
    },
    onProgress(nextProgress) {
      progress = nextProgress;
      options.onProgress?.(nextProgress);
    },
  });

  const mp4 = Buffer.alloc(Math.max(0, ...chunks.map(({ position, bytes }) => position + bytes.length)));
  for (const { position, bytes } of chunks) mp4.set(bytes, position);
  return { result, mp4, ...images, chunks, firstFrameIndex: progress?.firstFrameIndex };
}
