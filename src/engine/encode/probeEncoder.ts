import { EncoderError, FrameEncoder } from './FrameEncoder';
import { listEncoderConfigs, type EncoderConfig, type VideoFormat } from './listEncoderConfigs';

export interface EncoderSetup {
  readonly encoderConfig: EncoderConfig;
  /** Describes the stream that `encoderConfig` produces on this device. */
  readonly decoderConfig: VideoDecoderConfig;
}

const PROBE_FRAME_COUNT = 2;

/** Encodes real frames, because `isConfigSupported` throws on iOS and accepts configurations that fail on Android. */
async function tryConfig(
  config: EncoderConfig,
  signal?: AbortSignal,
): Promise<VideoDecoderConfig | undefined> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: config.width,
    height: config.height,
  });
  canvas.getContext('2d')?.fillRect(0, 0, config.width, config.height);
  const encoder = new FrameEncoder(config, signal);
  try {
    for (let frameIndex = 0; frameIndex < PROBE_FRAME_COUNT; frameIndex++) {
      await encoder.encodeFrame(canvas, frameIndex, frameIndex === 0);
    }
    await encoder.flush();
    return encoder.takeFrames()[PROBE_FRAME_COUNT - 1]?.decoderConfig;
  } catch (error) {
    if (error instanceof EncoderError) return undefined;
    throw error;
  } finally {
    encoder.close();
    // WebKit frees a canvas's memory late unless it is resized.
    canvas.width = 0;
  }
}

/** Finds the best H.264 configuration that works on this device; null when none does or `signal` aborts. */
export async function probeEncoder(format: VideoFormat, signal?: AbortSignal): Promise<EncoderSetup | null> {
  if (!('VideoEncoder' in window)) return null;
  for (const encoderConfig of listEncoderConfigs(format)) {
    const decoderConfig = await tryConfig(encoderConfig, signal);
    if (signal?.aborted) return null;
    if (decoderConfig) return { encoderConfig, decoderConfig };
  }
  return null;
}
