import type { VideoS } from '../basics/units';
import { arrangeSong } from './arrangeSong';
import { arrangeTrack } from './arrangeTrack';
import type { MusicChoice } from './MusicChoice';
import type { Soundtrack } from './Soundtrack';

/** Null for a video without music. At `volume` 1 the mix is near `TARGET_LOUDNESS_LUFS`. */
export function planSoundtrack(music: MusicChoice, volume: number, durationS: VideoS): Soundtrack | null {
  if (music.kind === 'none') return null;
  const arrangement =
    music.kind === 'bundled' ? arrangeTrack(music.trackId, durationS) : arrangeSong(music, durationS);
  return { ...arrangement, durationS, volume };
}
