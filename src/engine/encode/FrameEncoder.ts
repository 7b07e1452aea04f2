import type { EncoderConfig } from './listEncoderConfigs';

export interface EncodedFrame {
  readonly frameIndex: number;
  readonly type: EncodedVideoChunkType;
  readonly data: Uint8Array;
  readonly decoderConfig: VideoDecoderConfig;
}

/** The platform's video encoder failed or was reclaimed. */
export class EncoderError extends Error {}

const MICROSECONDS_PER_SECOND = 1e6;
/** Enough to keep the encoder busy while the next frame is drawn. A queued 1080p frame holds 8 MB. */
const MAX_QUEUE_SIZE = 2;

/** A `VideoEncoder` with a bounded queue, whose asynchronous errors are thrown as `EncoderError` by the next call. */
export class FrameEncoder {
  private readonly encoder: VideoEncoder;
  private readonly frameDurationUs: number;
  private readonly outputFrames: EncodedFrame[] = [];
  private decoderConfig: VideoDecoderConfig | undefined;
  private error: Error | undefined;
  private notifyQueueChange = () => {};

  constructor(
    private readonly config: EncoderConfig,
    signal?: AbortSignal,
  ) {
    this.frameDurationUs = MICROSECONDS_PER_SECOND / config.framerate;
    this.encoder = new VideoEncoder({
      output: (chunk, metadata) => this.handleOutput(chunk, metadata),
      error: (error) => this.handleError(error),
    });
    this.encoder.addEventListener('dequeue', () => this.notifyQueueChange());
    // An encoder that the system has invalidated may never settle, so cancellation must not wait for it.
    signal?.addEventListener('abort', () => this.close());
  }

  /** Copies `canvas` before it returns, and resolves once the queue has room for another frame. */
  async encodeFrame(canvas: HTMLCanvasElement, frameIndex: number, isKeyFrame: boolean): Promise<void> {
    let frame: VideoFrame | undefined;
    try {
      if (this.encoder.state === 'unconfigured') this.encoder.configure(this.config);
      frame = new VideoFrame(canvas, {
        timestamp: Math.round(frameIndex * this.frameDurationUs),
        duration: Math.round(this.frameDurationUs),
        alpha: 'discard',
      });
      this.encoder.encode(frame, { keyFrame: isKeyFrame });
    } catch (error) {
      throw new EncoderError(String(this.error ?? error));
    } finally {
      frame?.close();
    }
    while (this.encoder.state === 'configured' && this.encoder.encodeQueueSize > MAX_QUEUE_SIZE) {
      await new Promise<void>((resolve) => (this.notifyQueueChange = resolve));
    }
  }

  async flush(): Promise<void> {
    try {
      await this.encoder.flush();
    } catch (error) {
      throw new EncoderError(String(this.error ?? error));
    }
  }

  /** Removes and returns the frames encoded since the last call, in decode order. */
  takeFrames(): EncodedFrame[] {
    return this.outputFrames.splice(0);
  }

  /** Also settles a pending `encodeFrame` or `flush`. */
  close(): void {
    if (this.encoder.state !== 'closed') this.encoder.close();
    this.notifyQueueChange();
  }

  private handleOutput(chunk: EncodedVideoChunk, metadata?: EncodedVideoChunkMetadata): void {
    this.decoderConfig ??= metadata?.decoderConfig;
    if (!this.decoderConfig) return this.handleError(new Error('the first chunk has no decoderConfig'));
    const data = new Uint8Array(chunk.byteLength);
    chunk.copyTo(data);
    const frameIndex = Math.round(chunk.timestamp / this.frameDurationUs);
    this.outputFrames.push({ frameIndex, type: chunk.type, data, decoderConfig: this.decoderConfig });
  }

  private handleError(error: Error): void {
    this.error = error;
    this.close();
  }
}
