import type { PhraseId } from '../../src/core/music/bundledTracks';

export interface Note {
  /** From the start of the phrase. */
  readonly startBeat: number;
  readonly durationBeats: number;
  /** A MIDI note number. */
  readonly pitch: number;
  /** 1..127. */
  readonly velocity: number;
}

/** A preset of the MuseScore General soundfont. */
export interface Instrument {
  readonly program: number;
  readonly bank?: number;
  readonly isDrumKit?: boolean;
}

export interface Part {
  readonly name: string;
  readonly instrument: Instrument;
  /** The loudness of the part's loudest phrase, relative to the other parts. */
  readonly levelLu: number;
  /** From -1 (left) to 1 (right). */
  readonly pan?: number;
  readonly highPassHz?: number;
  /** The gain of a shelf above 3 kHz. */
  readonly trebleDb?: number;
  /** The linear level of the reverb, and of a dotted-eighth echo. */
  readonly reverb?: number;
  readonly echo?: number;
  /** 0..1: how far the part dips on each beat, to leave room for the bass drum. */
  readonly ducking?: number;
  /** An instrument with a slow attack starts this early, so that it is heard on the beat. */
  readonly anticipationS?: number;
  readonly notes: Readonly<Partial<Record<PhraseId, readonly Note[]>>>;
}

export interface Score {
  /** The time in which the reverb decays by 60 dB. */
  readonly reverbTimeS: number;
  /** The largest random deviation of a note from the grid. */
  readonly timingJitterS: number;
  readonly parts: readonly Part[];
}
