import type { VideoS } from '../../core/basics/units';
import type { Content } from '../EngineContext';

export interface PreviewAudio {
  /** Replaces whatever is playing. Once the music is decoded it joins the picture at `getVideoS()`. */
  play(content: Content, getVideoS: () => VideoS): void;
  stop(): void;
}

// SKELETON
export function createPreviewAudio(): PreviewAudio {
  return { play() {}, stop() {} };
}
