import type { BundledAssetId } from '../basics/AssetId';
import { SECONDS_PER_MINUTE } from '../basics/units';
import type { BundledTrackId } from './MusicChoice';

export const TRACK_TEMPOS_BPM: Readonly<Record<BundledTrackId, number>> = {
  stride: 120,
  summit: 104,
  drift: 90,
  pulse: 126,
};

/**
 * A track's file holds these phrases in this order, each recorded alone with a lead-in and its whole reverb tail.
 * Overlapping the recordings therefore joins any two phrases as if they had been played in sequence.
 */
export const PHRASE_IDS = [
  'intro',
  'verseA',
  'verseB',
  'build',
  'chorusA',
  'chorusB',
  'bridgeA',
  'bridgeB',
  'ending',
] as const;
export type PhraseId = (typeof PHRASE_IDS)[number];

export const BEATS_PER_PHRASE = 16;
export const PHRASE_LEAD_IN_S = 0.2;
const PHRASE_TAIL_S = 2;
/** The `ending` phrase lasts as long as the outro. */
export const ENDING_S = 5;

export function getTrackAssetId(trackId: BundledTrackId): BundledAssetId {
  return `bundled:assets/music/${trackId}.mp3`;
}

export function getBeatDurationS(trackId: BundledTrackId): number {
  return SECONDS_PER_MINUTE / TRACK_TEMPOS_BPM[trackId];
}

/** The range of the file that holds a phrase, lead-in and tail included. */
export function getPhraseRange(
  trackId: BundledTrackId,
  phraseId: PhraseId,
): { songS: number; durationS: number } {
  const recordingS = PHRASE_LEAD_IN_S + BEATS_PER_PHRASE * getBeatDurationS(trackId) + PHRASE_TAIL_S;
  return {
    songS: PHRASE_IDS.indexOf(phraseId) * recordingS,
    durationS: phraseId === 'ending' ? PHRASE_LEAD_IN_S + ENDING_S : recordingS,
  };
}
