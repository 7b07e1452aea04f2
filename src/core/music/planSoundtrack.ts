import type { VideoS } from '../basics/units';
import type { MusicChoice } from './MusicChoice';
import type { Soundtrack } from './Soundtrack';

// SKELETON
export function planSoundtrack(_music: MusicChoice, _volume: number, _durationS: VideoS): Soundtrack | null {
  return null;
}
