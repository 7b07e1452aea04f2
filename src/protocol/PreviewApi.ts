import type { VideoS } from '../core/basics/units';
import type { StoryboardRef } from './ContentApi';
import type { RenderFailure } from './StoryboardApi';

/** The live picture, which fills the page. */
export interface PreviewApi {
  /** With a `videoS` it also seeks, so that no picture is drawn at the old time. */
  loadPreview(request: { readonly storyboard: StoryboardRef; readonly videoS?: VideoS }): void;
  seekPreview(videoS: VideoS): void;
  playPreview(): void;
  pausePreview(): void;
}

export type PreviewStatus =
  /** `loading`: no picture yet. `refining`: a coarse picture. `sharp`: every tile has arrived. */
  | { readonly state: 'loading' | 'refining' | 'sharp' }
  | { readonly state: 'failed'; readonly failure: RenderFailure };

export interface PreviewEvents {
  /** Sent about ten times a second while playing, and when playback stops. */
  readonly previewTime: { readonly videoS: VideoS; readonly isPlaying: boolean };
  readonly previewStatus: PreviewStatus;
}
