import { fromBase64 } from '@exodus/bytes/base64.js';
import pLimit from 'p-limit';
import type { PixelSize } from '../../core/basics/frameGeometry';
import { fail, type Result } from '../../core/basics/Result';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { DiskFull, FileWriter } from '../../ports/FileStore';
import type { EncodeFailure, ExportImageKind, ExportProgress } from '../../protocol/ExportApi';
import type { EngineClient, EngineLost } from '../engineClient/EngineClient';

type WriteResult = Result<void, DiskFull>;

export interface StreamOptions {
  readonly storyboard: Storyboard;
  readonly shortSidePx: number;
  readonly fps: number;
  /** A later call with the same id and video reuses the segments that this one encodes. */
  readonly checkpointId?: string;
  /** Without it, no cover or sticker is drawn. */
  readonly writeImage?: (kind: ExportImageKind, bytes: Uint8Array) => Promise<WriteResult>;
  readonly onProgress?: (progress: ExportProgress) => void;
  readonly signal?: AbortSignal;
}

export type StreamFailure = EncodeFailure | EngineLost | DiskFull;

type StreamResult = Result<PixelSize, StreamFailure>;

let lastAttemptId = 0;

async function requestExport(
  engine: EngineClient,
  attemptId: number,
  { storyboard, shortSidePx, fps, checkpointId, writeImage, signal }: StreamOptions,
): Promise<StreamResult> {
  const upload = await engine.uploadStoryboard(storyboard);
  if (signal?.aborted) return fail({ kind: 'cancelled' });
  if (!upload.ok) return upload;
  return engine.call('exportVideo', {
    attemptId,
    checkpointId: checkpointId ?? null,
    storyboard: upload.value,
    shortSidePx,
    fps,
    includesImages: writeImage !== undefined,
  });
}

/**
 * Has `engine` encode a storyboard and writes the MP4 to `writer`, which the caller closes. A cancellation or a write
 * failure settles without waiting for the engine, which receives no messages while the app is in the background.
 */
export async function streamVideo(
  engine: EngineClient,
  writer: Pick<FileWriter, 'writeAt'>,
  options: StreamOptions,
): Promise<StreamResult> {
  const { writeImage, onProgress, signal } = options;
  const attemptId = ++lastAttemptId;
  const writeQueue = pLimit(1);
  const subscriptions: (() => void)[] = [];
  try {
    return await new Promise<StreamResult>((resolve, reject) => {
      function enqueueWrite(write: () => Promise<WriteResult>): void {
        const handleResult = (written: WriteResult) => (written.ok ? undefined : resolve(written));
        writeQueue(() => write().then(handleResult, reject)).catch(reject);
      }
      subscriptions.push(
        engine.subscribe('exportChunk', (chunk) => {
          if (chunk.attemptId !== attemptId) return;
          enqueueWrite(() => writer.writeAt(chunk.position, fromBase64(chunk.base64)));
        }),
        engine.subscribe('exportImage', (image) => {
          if (image.attemptId !== attemptId || !writeImage) return;
          enqueueWrite(() => writeImage(image.kind, fromBase64(image.base64)));
        }),
        engine.subscribe('exportProgress', (progress) => {
          if (progress.attemptId === attemptId) onProgress?.(progress);
        }),
      );
      signal?.addEventListener('abort', () => resolve(fail({ kind: 'cancelled' })));
      requestExport(engine, attemptId, options)
        // Queued behind the chunks, so that a failed write takes precedence over the engine's success.
        .then((result) => writeQueue(resolve, result))
        .catch(reject);
    });
  } finally {
    for (const unsubscribe of subscriptions) unsubscribe();
    void engine.call('cancelExport', attemptId);
    writeQueue.clearQueue();
    // Waits for the write in progress, so that the caller can close the file.
    await writeQueue(() => undefined);
  }
}
