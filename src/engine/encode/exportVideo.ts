import { toBase64 } from '@exodus/bytes/base64.js';
import type { PixelSize } from '../../core/basics/frameGeometry';
import { fail, succeed, type Result } from '../../core/basics/Result';
import type { EncodeFailure, ExportImageKind, ExportRequest } from '../../protocol/ExportApi';
import type { RenderFailure } from '../../protocol/StoryboardApi';
import { getFrameCount } from '../../protocol/videoFormat';
import { openSoundtrack } from '../audio/openSoundtrack';
import { drawSticker } from '../canvas/drawSticker';
import { encodeCanvas } from '../canvas/encodeCanvas';
import type { Content, EngineContext } from '../EngineContext';
import type { FrameSequence } from '../render/FrameSequence';
import { openFrameSequence } from '../render/openFrameSequence';
import { NO_CHECKPOINT, openCheckpoint } from './checkpoints';
import { computeFingerprint } from './computeFingerprint';
import { createRateLimiter } from './createRateLimiter';
import { encodeSequence } from './encodeSequence';
import { probeEncoder } from './probeEncoder';

export interface ExportJob extends Omit<ExportRequest, 'storyboard'> {
  readonly content: Content;
  readonly signal: AbortSignal;
}

const PROGRESS_INTERVAL_FRAMES = 6;

async function emitImages(
  context: EngineContext,
  { attemptId, content }: ExportJob,
  sequence: FrameSequence,
): Promise<Result<void, RenderFailure>> {
  const emitImage = (kind: ExportImageKind, base64: string) =>
    context.emitEvent('exportImage', { attemptId, kind, base64 });
  const cover = await sequence.renderFrame(0);
  if (!cover.ok) return cover;
  emitImage('cover', encodeCanvas(cover.value, 'image/jpeg'));
  emitImage('sticker', encodeCanvas(await drawSticker(content), 'image/png'));
  return succeed();
}

export async function exportVideo(
  context: EngineContext,
  job: ExportJob,
): Promise<Result<PixelSize, EncodeFailure>> {
  const { attemptId, checkpointId, content, shortSidePx, fps, signal } = job;
  if (signal.aborted) return fail({ kind: 'cancelled' });
  const { storyboard } = content;
  const setup = await probeEncoder({ aspect: storyboard.camera.aspect, shortSidePx, fps }, signal);
  if (!setup) return fail({ kind: signal.aborted ? 'cancelled' : 'encoderUnsupported' });

  const { encoderConfig } = setup;
  const size = { widthPx: encoderConfig.width, heightPx: encoderConfig.height };
  const frameCount = getFrameCount(storyboard.timeline.durationS, fps);
  const checkpoint =
    checkpointId === null
      ? NO_CHECKPOINT
      : await openCheckpoint(checkpointId, await computeFingerprint(storyboard, setup));
  const firstFrameIndex = checkpoint.nextFrameIndex;
  const emitProgress = (completedFrameCount: number) =>
    context.emitEvent('exportProgress', { attemptId, firstFrameIndex, completedFrameCount, frameCount });
  emitProgress(firstFrameIndex);

  const soundtrack = await openSoundtrack(content);
  const sequence = await openFrameSequence(context.tiles, content, { size, fps, firstFrameIndex });
  if (!sequence.ok) return sequence;
  try {
    const images = job.includesImages ? await emitImages(context, job, sequence.value) : succeed();
    if (!images.ok) return images;
    const waitForCapacity = createRateLimiter();
    const result = await encodeSequence(sequence.value, {
      encoderConfig,
      frameCount,
      soundtrack,
      checkpoint,
      signal,
      async writeChunk(position, bytes) {
        await waitForCapacity(bytes.length);
        context.emitEvent('exportChunk', { attemptId, position, base64: toBase64(bytes) });
      },
      onProgress(completedFrameCount) {
        if (completedFrameCount % PROGRESS_INTERVAL_FRAMES === 0) emitProgress(completedFrameCount);
      },
    });
    return result.ok ? succeed(size) : result;
  } finally {
    sequence.value.dispose();
    await checkpoint.flush();
  }
}
