import { getAt } from '../basics/interpolation';
import type { VideoS } from '../basics/units';
import {
  BEATS_PER_PHRASE,
  ENDING_S,
  getBeatDurationS,
  getPhraseRange,
  getTrackAssetId,
  PHRASE_LEAD_IN_S,
  type PhraseId,
} from './bundledTracks';
import type { BundledTrackId } from './MusicChoice';
import type { Arrangement } from './Soundtrack';

/** The form at index `n` has `n + 1` phrases. Each ends on the chorus, which leads into the ending. */
const OPENING_FORMS: readonly (readonly PhraseId[])[] = [
  ['chorusB'],
  ['build', 'chorusB'],
  ['build', 'chorusA', 'chorusB'],
  ['intro', 'build', 'chorusA', 'chorusB'],
  ['intro', 'verseA', 'build', 'chorusA', 'chorusB'],
  ['intro', 'verseA', 'verseB', 'build', 'chorusA', 'chorusB'],
  ['intro', 'verseA', 'build', 'chorusA', 'chorusB', 'chorusA', 'chorusB'],
  ['intro', 'verseA', 'verseB', 'chorusA', 'bridgeA', 'build', 'chorusA', 'chorusB'],
];

const PHRASES_PER_CYCLE = 5;
/** A longer video adds these in rotation, counted back from the ending. */
const CYCLES: readonly (readonly PhraseId[])[] = [
  ['bridgeA', 'bridgeB', 'build', 'chorusA', 'chorusB'],
  ['verseA', 'verseB', 'build', 'chorusA', 'chorusB'],
  ['verseA', 'verseB', 'bridgeA', 'bridgeB', 'intro'],
];

const FADE_OUT_S = 1.5;

function listPhrases(phraseCount: number): PhraseId[] {
  const cycleCount = Math.max(0, Math.ceil((phraseCount - OPENING_FORMS.length) / PHRASES_PER_CYCLE));
  const cycles = Array.from({ length: cycleCount }, (_unused, index) => getAt(CYCLES, index % CYCLES.length));
  const opening = getAt(OPENING_FORMS, phraseCount - cycleCount * PHRASES_PER_CYCLE - 1);
  return [...opening, ...cycles.reverse().flat(), 'ending'];
}

/** Lays whole phrases back from the outro, which starts on a downbeat. The video enters the first one partway. */
export function arrangeTrack(trackId: BundledTrackId, durationS: VideoS): Arrangement {
  const beatS = getBeatDurationS(trackId);
  const phraseS = BEATS_PER_PHRASE * beatS;
  const phraseCount = Math.max(1, Math.ceil((durationS - ENDING_S) / phraseS));
  const firstDownbeatS = durationS - ENDING_S - phraseCount * phraseS;
  const beatCount = Math.ceil((durationS - firstDownbeatS) / beatS);

  return {
    assetId: getTrackAssetId(trackId),
    clips: listPhrases(phraseCount).map((phraseId, index) => ({
      ...getPhraseRange(trackId, phraseId),
      videoS: firstDownbeatS + index * phraseS - PHRASE_LEAD_IN_S,
      fadeInS: 0,
      fadeOutS: 0,
    })),
    beatsS: Array.from({ length: beatCount }, (_unused, index) => firstDownbeatS + index * beatS).filter(
      (videoS) => videoS >= 0 && videoS < durationS,
    ),
    gain: 1,
    fadeOutS: FADE_OUT_S,
  };
}
