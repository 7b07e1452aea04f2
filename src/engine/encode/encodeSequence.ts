import type { Result } from '../../core/basics/Result';
import type { EncodeFailure } from '../../protocol/ExportApi';
import type { FrameSequence } from '../render/FrameSequence';
import { NO_CHECKPOINT, type Checkpoint } from './checkpoints';
import { encodeFrames, type EncodeFramesOptions } from './encodeFrames';
import { openMp4Muxer, type MuxerOptions } from './openMp4Muxer';

export interface EncodeSequenceOptions
  extends Omit<MuxerOptions, 'fps'>, Pick<EncodeFramesOptions, 'encoderConfig' | 'onProgress' | 'signal'> {
  readonly checkpoint?: Checkpoint;
}

/**
 * Encodes `sequence` to an MP4, drawing only the frames that `checkpoint` lacks. The sound is always encoded from its
 * start, so a resumed video has no audible join. The caller disposes `sequence`.
 */
export async function encodeSequence(
  sequence: FrameSequence,
  { checkpoint = NO_CHECKPOINT, ...options }: EncodeSequenceOptions,
): Promise<Result<void, EncodeFailure>> {
  const muxer = await openMp4Muxer({ ...options, fps: options.encoderConfig.framerate });
  try {
    for await (const frame of checkpoint.readFrames()) {
      if (options.signal?.aborted) break;
      await muxer.addFrame(frame);
    }
    const result = await encodeFrames(sequence, {
      ...options,
      firstFrameIndex: checkpoint.nextFrameIndex,
      async writeFrame(frame) {
        await checkpoint.addFrame(frame);
        await muxer.addFrame(frame);
      },
    });
    if (result.ok) await muxer.finalize();
    return result;
  } finally {
    await muxer.close();
  }
}
