import { getAt, lerp } from '../../src/core/basics/interpolation';
import { BEATS_PER_PHRASE, type PhraseId } from '../../src/core/music/bundledTracks';
import type { Note, Part } from './Score';

type PhraseTexts = Readonly<Partial<Record<PhraseId, string>>>;

/**
 * The chords of each phrase. `|` separates bars and `,` the halves of a bar. A chord is its bass note followed by its
 * four upper voices.
 */
export type Harmony = Readonly<Record<PhraseId, string>>;

interface PlayingStyle {
  readonly velocity?: number;
  readonly octaveShift?: number;
  /** A note's length as a multiple of its written length. */
  readonly sustain?: number;
  /** The delay between the notes of a chord. */
  readonly strumBeats?: number;
}

/** General MIDI percussion keys. */
export const DRUMS = {
  kick: 36,
  sideStick: 37,
  snare: 38,
  clap: 39,
  closedHat: 42,
  openHat: 46,
  crash: 49,
  ride: 51,
  tambourine: 54,
  concertCymbal: 57,
  shaker: 70,
} as const;

const BEATS_PER_BAR = 4;
const STEPS_PER_BEAT = 4;
const DEFAULT_VELOCITY = 96;
const SEMITONES: Readonly<Record<string, number>> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTALS: Readonly<Record<string, number>> = { '#': 1, b: -1 };
const HIT_VELOCITIES: Readonly<Record<string, number>> = { X: 116, x: 92, o: 64 };
/** The relative weight of each sixteenth note of a beat. */
const STEP_ACCENTS = [1, 0.82, 0.92, 0.86];
/** Velocity factors at the start and the end of each phrase, which give every track its rise and fall. */
const DYNAMICS: Readonly<Record<PhraseId, readonly [number, number]>> = {
  intro: [0.9, 0.92],
  verseA: [0.92, 0.92],
  verseB: [0.94, 0.94],
  build: [0.88, 1],
  chorusA: [1, 1],
  chorusB: [1, 1.04],
  bridgeA: [0.88, 0.88],
  bridgeB: [0.9, 0.92],
  ending: [1.02, 1],
};

/** `C4` is middle C. */
function parsePitch(name: string): number {
  const [, letter = '', accidental = '', octave] = /^([A-G])([#b]?)(\d)$/.exec(name) ?? [];
  const semitone = SEMITONES[letter];
  if (semitone === undefined) throw new Error(`name "${name}" is not a pitch`);
  return 12 * (Number(octave) + 1) + semitone + (ACCIDENTALS[accidental] ?? 0);
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

function writePhrases(
  texts: PhraseTexts,
  { octaveShift = 0, sustain = 1 }: PlayingStyle,
  parsePhrase: (text: string, phraseId: PhraseId) => Note[],
): Part['notes'] {
  const entries = (Object.entries(texts) as [PhraseId, string][]).map(([phraseId, text]) => {
    const notes = parsePhrase(text, phraseId).map((note) => ({
      startBeat: note.startBeat,
      durationBeats: note.durationBeats * sustain,
      pitch: note.pitch + 12 * octaveShift,
      velocity: note.velocity * lerp(...DYNAMICS[phraseId], note.startBeat / BEATS_PER_PHRASE),
    }));
    return [phraseId, notes] as const;
  });
  return Object.fromEntries(entries);
}

/**
 * Reads bars of sixteen steps, separated by `|`. `.` is a rest, `-` holds the previous step, and any other symbol
 * starts a note. The bars repeat to fill the phrase, except in the ending.
 */
function parseSteps(pattern: string, phraseId: PhraseId) {
  const bars = pattern.split('|');
  if (bars.some((bar) => bar.length !== BEATS_PER_BAR * STEPS_PER_BEAT)) {
    throw new Error(`pattern "${pattern}" has a bar that is not 16 steps long`);
  }
  const stepCount = BEATS_PER_PHRASE * STEPS_PER_BEAT;
  const steps = phraseId === 'ending' ? bars.join('') : ''.padEnd(stepCount, bars.join(''));
  return [...steps.matchAll(/[^.-]-*/g)].map((match) => ({
    symbol: match[0].charAt(0),
    accent: getAt(STEP_ACCENTS, match.index % STEPS_PER_BEAT),
    startBeat: match.index / STEPS_PER_BEAT,
    durationBeats: match[0].length / STEPS_PER_BEAT,
  }));
}

function getChordAt(chords: string, beat: number): number[] {
  const barChords = getAt(chords.split('|'), Math.floor(beat / BEATS_PER_BAR)).split(',');
  const chordIndex = Math.floor(((beat % BEATS_PER_BAR) / BEATS_PER_BAR) * barChords.length);
  return splitWords(getAt(barChords, chordIndex)).map(parsePitch);
}

function selectPitches(chord: readonly number[], symbol: string): number[] {
  if (symbol === 'r') return [getAt(chord, 0)];
  if (symbol === 'R') return [getAt(chord, 0) + 12];
  if (symbol === 'x') return chord.slice(1);
  if (symbol === 'u') return chord.slice(2).reverse();
  return [getAt(chord, Number(symbol))];
}

/** Notes are `pitch:beats`, `r` is a rest, and `|` separates bars. */
export function writeMelody(melodies: PhraseTexts, style: PlayingStyle = {}): Part['notes'] {
  const { velocity = DEFAULT_VELOCITY } = style;
  return writePhrases(melodies, style, (melody) => {
    const notes: Note[] = [];
    let startBeat = 0;
    melody.split('|').forEach((bar, barIndex) => {
      for (const word of splitWords(bar)) {
        const [name = '', beats] = word.split(':');
        const accent = getAt(STEP_ACCENTS, (startBeat * STEPS_PER_BEAT) % STEPS_PER_BEAT);
        if (name !== 'r')
          notes.push({
            startBeat,
            durationBeats: Number(beats),
            pitch: parsePitch(name),
            velocity: velocity * Math.sqrt(accent),
          });
        startBeat += Number(beats);
      }
      if (startBeat !== (barIndex + 1) * BEATS_PER_BAR) throw new Error(`bar "${bar}" is not 4 beats long`);
    });
    return notes;
  });
}

/** Steps play the harmony: `r` the bass note, `R` its octave, `1`–`4` one voice, `x` the chord, `u` an upstroke. */
export function writeAccompaniment(
  harmony: Harmony,
  patterns: PhraseTexts,
  style: PlayingStyle = {},
): Part['notes'] {
  const { velocity = DEFAULT_VELOCITY, strumBeats = 0 } = style;
  return writePhrases(patterns, style, (pattern, phraseId) =>
    parseSteps(pattern, phraseId).flatMap(({ symbol, accent, startBeat, durationBeats }) =>
      selectPitches(getChordAt(harmony[phraseId], startBeat), symbol).map((pitch, index) => ({
        startBeat: startBeat + index * strumBeats,
        durationBeats: durationBeats - index * strumBeats,
        pitch,
        velocity: velocity * accent,
      })),
    ),
  );
}

/** Steps strike one key: `X` hard, `x` normally, `o` softly. */
export function writeRhythm(pitch: number, patterns: PhraseTexts, style: PlayingStyle = {}): Part['notes'] {
  return writePhrases(patterns, style, (pattern, phraseId) =>
    parseSteps(pattern, phraseId).map(({ symbol, startBeat, durationBeats }) => {
      const velocity = HIT_VELOCITIES[symbol];
      if (velocity === undefined) throw new Error(`pattern "${pattern}" has the unknown symbol "${symbol}"`);
      return { startBeat, durationBeats, pitch, velocity };
    }),
  );
}
