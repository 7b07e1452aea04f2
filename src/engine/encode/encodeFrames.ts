import { fail, succeed, type Result } from '../../core/basics/Result';
import type { EncodeFailure } from '../../protocol/ExportApi';
import { KEY_FRAME_INTERVAL_S } from '../../protocol/videoFormat';
import type { FrameSequence } from '../render/FrameSequence';
import { EncoderError, FrameEncoder, type EncodedFrame } from './FrameEncoder';
import type { EncoderConfig } from './listEncoderConfigs';
import { yieldToEventLoop } from './yieldToEventLoop';

export interface EncodeFramesOptions {
  readonly encoderConfig: EncoderConfig;
  readonly firstFrameIndex: number;
  /** Of the whole video. */
  readonly frameCount: number;
  /** Receives the frames in decode order. */
  readonly writeFrame: (frame: EncodedFrame) => Promise<void>;
  readonly onProgress?: (completedFrameCount: number) => void;
  readonly signal?: AbortSignal;
}

/** Draws each frame while the encoder works on the previous ones. */
export async function encodeFrames(
  sequence: FrameSequence,
  { encoderConfig, firstFrameIndex, frameCount, writeFrame, onProgress, signal }: EncodeFramesOptions,
): Promise<Result<void, EncodeFailure>> {
  const keyFrameInterval = KEY_FRAME_INTERVAL_S * encoderConfig.framerate;
  const encoder = new FrameEncoder(encoderConfig, signal);

  async function writeEncodedFrames() {
    for (const frame of encoder.takeFrames()) await writeFrame(frame);
  }

  try {
    for (let frameIndex = firstFrameIndex; frameIndex < frameCount; frameIndex++) {
      if (signal?.aborted) return fail({ kind: 'cancelled' });
      const canvas = await sequence.renderFrame(frameIndex);
      if (!canvas.ok) return canvas;
      await encoder.encodeFrame(
        canvas.value,
        frameIndex,
        (frameIndex - firstFrameIndex) % keyFrameInterval === 0,
      );
      await yieldToEventLoop();
      await writeEncodedFrames();
      onProgress?.(frameIndex + 1);
    }
    await encoder.flush();
    await writeEncodedFrames();
    return succeed();
  } catch (error) {
    if (!(error instanceof EncoderError)) throw error;
    return fail(signal?.aborted ? { kind: 'cancelled' } : { kind: 'encoderFailed', message: error.message });
  } finally {
    encoder.close();
  }
}
