import type { AssetId } from '../basics/AssetId';
import type { VideoS } from '../basics/units';

/** A range of the song, placed in the video. Clips that overlap are summed. */
export interface AudioClip {
  /** Negative when the video starts partway through the clip. */
  readonly videoS: VideoS;
  readonly songS: number;
  readonly durationS: number;
  readonly fadeInS: number;
  readonly fadeOutS: number;
}

export interface Arrangement {
  readonly assetId: AssetId;
  readonly clips: readonly AudioClip[];
  readonly beatsS: readonly VideoS[];
  /** The linear factor that brings the clips to the target loudness. */
  readonly gain: number;
  /** The length of the fade that ends on the last frame. */
  readonly fadeOutS: number;
}

/** Music fitted to the length of one video. */
export interface Soundtrack extends Arrangement {
  readonly durationS: VideoS;
  /** The user's setting, 0..1, as a linear factor. */
  readonly volume: number;
}
