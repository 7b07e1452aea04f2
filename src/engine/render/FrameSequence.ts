import type { PixelSize } from '../../core/basics/frameGeometry';
import type { Result } from '../../core/basics/Result';
import type { RenderFailure } from '../../protocol/StoryboardApi';

export interface SequenceOptions {
  readonly size: PixelSize;
  readonly fps: number;
  /** Tiles are fetched ahead from this frame on. */
  readonly firstFrameIndex: number;
}

/** The finished frames of one video. It uses no timers or animation frames. */
export interface FrameSequence {
  /** Waits for the frame's tiles and draws it. The canvas is valid until the next call. */
  renderFrame(frameIndex: number): Promise<Result<HTMLCanvasElement, RenderFailure>>;
  dispose(): void;
}
