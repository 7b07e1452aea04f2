import { SECONDS_PER_MINUTE } from '../basics/units';

export const MAX_SONG_BYTES = 100_000_000;
export const MAX_SONG_DURATION_S = 30 * SECONDS_PER_MINUTE;
export const MIN_SONG_DURATION_S = 3;

export interface SongFailure {
  readonly kind: 'unreadable' | 'silent' | 'tooLarge' | 'tooLong' | 'tooShort';
}
