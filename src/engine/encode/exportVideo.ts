import { fromByteArray } from 'base64-js';
import type { PixelSize } from '../../core/basics/frameGeometry';
import { fail, succeed, type Result } from '../../core/basics/Result';
import type { EncodeFailure, ExportRequest } from '../../protocol/ExportApi';
import { getFrameCount } from '../../protocol/videoFormat';
import { openSoundtrack } from '../audio/openSoundtrack';
import type { Content, EngineContext } from '../EngineContext';
import { openFrameSequence } from '../render/openFrameSequence';
import { NO_CHECKPOINT, openCheckpoint } from './checkpoints';
import { computeFingerprint } from './computeFingerprint';
import { encodeSequence } from './encodeSequence';
import { probeEncoder } from './probeEncoder';

export interface ExportJob extends Omit<ExportRequest, 'storyboard'> {
  readonly content: Content;
  readonly signal: AbortSignal;
}

const PROGRESS_INTERVAL_FRAMES = 6;

export async function exportVideo(
  context: EngineContext,
  { attemptId, checkpointId, content, shortSidePx, fps, signal }: ExportJob,
): Promise<Result<PixelSize, EncodeFailure>> {
  if (signal.aborted) return fail({ kind: 'cancelled' });
  const { storyboard } = content;
  const setup = await probeEncoder({ aspect: storyboard.camera.aspect, shortSidePx, fps });
  if (!setup) return fail({ kind: 'encoderUnsupported' });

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
    const result = await encodeSequence(sequence.value, {
      encoderConfig,
      frameCount,
      soundtrack,
      checkpoint,
      signal,
      writeChunk: (position, bytes) =>
        context.emitEvent('exportChunk', { attemptId, position, base64: fromByteArray(bytes) }),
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
