import { DRUMS, writeAccompaniment, writeMelody, writeRhythm, type Harmony } from '../notation';
import type { Score } from '../Score';
import {
  addFill,
  BACKBEAT,
  DOWNBEAT,
  ENDING_CHORDS,
  FIRST_DOWNBEAT,
  FOUR_ON_THE_FLOOR,
  HALF_CHORDS,
  REST,
  WHOLE_CHORD,
  WHOLE_ROOT,
} from './patterns';

const D = 'D2 A3 D4 F#4 A4';
const D_OVER_F_SHARP = 'F#1 A3 D4 F#4 A4';
const E_MINOR_7 = 'E1 G3 D4 E4 B4';
const F_SHARP_MINOR = 'F#1 A3 C#4 F#4 A4';
const G = 'G1 G3 D4 G4 B4';
const A = 'A1 A3 C#4 E4 A4';
const A_SUS = 'A1 A3 D4 E4 A4';
const A_OVER_C_SHARP = 'C#2 A3 C#4 E4 A4';
const B_MINOR_7 = 'B1 B3 D4 F#4 A4';

const HARMONY: Harmony = {
  intro: `${D}|${G}|${D}|${G}`,
  verseA: `${B_MINOR_7}|${G}|${D}|${A}`,
  verseB: `${B_MINOR_7}|${G}|${D}|${A}`,
  build: `${E_MINOR_7}|${D_OVER_F_SHARP}|${G}|${A_SUS},${A}`,
  chorusA: `${D}|${A_OVER_C_SHARP}|${B_MINOR_7}|${G}`,
  chorusB: `${D}|${A_OVER_C_SHARP}|${G}|${A_SUS},${A}`,
  bridgeA: `${G}|${A}|${B_MINOR_7}|${F_SHARP_MINOR}`,
  bridgeB: `${G}|${A}|${B_MINOR_7}|${A}`,
  ending: `${G},${A}|${D}`,
};

const HOOK = 'F#5:.75 A5:.75 A5:1 F#5:.5 E5:.5 D5:.5 | E5:.75 A5:.75 A5:1.5 r:.5 E5:.5';
const CHORUS_MELODY = {
  chorusA: `${HOOK} | F#5:.75 B5:.75 B5:1 A5:.5 F#5:.5 D5:.5 | G5:.75 F#5:.75 D5:1.5 D5:.5 E5:.5`,
  chorusB: `${HOOK} | G5:.75 B5:.75 D6:1 B5:.5 A5:.5 G5:.5 | A5:1.5 E5:.5 A5:.5 B5:.5 C#6:1`,
  ending: 'D6:.75 B5:.75 G5:.5 A5:.75 B5:.75 C#6:.5 | D6:4',
};
const VERSE_OPENING = 'r:.5 B4:.5 D5:.5 F#5:1 E5:.5 D5:1 | r:.5 B4:.5 D5:.5 G5:1 F#5:.5 D5:1';

const KIT = { program: 0, isDrumKit: true };
const STRUM = 'x--ux-u-ux-ux-u-';
const PIANO_PUSH = 'x--x--x---x-x---';
const EIGHTH_ROOTS = 'r-r-r-r-r-r-r-r-';
const CHORUS_BASS = 'r--r--r-r-r-R-r-';
const VERSE_BASS = 'r-----r-r---..r-';
const SIXTEENTHS = 'xoxoXoxoxoxoXoxo';
const OFFBEATS = '..x...x...x...x.';

/** Upbeat pop in D major: strummed guitar, piano, hand claps and a glockenspiel hook. */
export const stride: Score = {
  reverbTimeS: 1.6,
  timingJitterS: 0.003,
  parts: [
    {
      name: 'piano melody',
      instrument: { program: 1 },
      levelLu: -7.5,
      highPassHz: 200,
      trebleDb: 3,
      reverb: 0.2,
      echo: 0.12,
      notes: writeMelody(
        {
          ...CHORUS_MELODY,
          intro:
            'F#5:.75 A5:.75 A5:2.5 | G5:.75 F#5:.75 D5:2.5 | F#5:.75 A5:.75 D6:2.5 | B5:.75 A5:.75 G5:2.5',
          build:
            'B4:.75 E5:.75 G5:2.5 | D5:.75 F#5:.75 A5:2.5 | D5:.75 G5:.75 B5:2.5 | A5:1 A5:1 A5:.5 G5:.5 F#5:.5 E5:.5',
          bridgeA: 'B5:2 A5:1 G5:1 | E5:3 A5:1 | F#5:2 E5:1 D5:1 | C#5:4',
          bridgeB: 'B5:2 A5:1 G5:1 | A5:3 C#6:1 | D6:2 B5:1 F#5:1 | E5:4',
        },
        { velocity: 104 },
      ),
    },
    {
      name: 'glockenspiel',
      instrument: { program: 9 },
      levelLu: -16,
      pan: 0.3,
      highPassHz: 500,
      trebleDb: -8,
      reverb: 0.3,
      notes: writeMelody(CHORUS_MELODY, { octaveShift: 1, velocity: 84 }),
    },
    {
      name: 'marimba',
      instrument: { program: 12 },
      levelLu: -9,
      highPassHz: 200,
      reverb: 0.2,
      echo: 0.22,
      notes: writeMelody({
        verseA: `${VERSE_OPENING} | r:.5 A4:.5 D5:.5 F#5:1 E5:.5 D5:.5 F#5:.5 | E5:2 r:1 C#5:1`,
        verseB: `${VERSE_OPENING} | r:.5 D5:.5 F#5:.5 A5:1 F#5:.5 E5:.5 D5:.5 | E5:1.5 C#5:.5 A4:2`,
      }),
    },
    {
      name: 'acoustic guitar',
      instrument: { program: 25 },
      levelLu: -9,
      pan: -0.5,
      highPassHz: 140,
      trebleDb: 4,
      reverb: 0.12,
      notes: writeAccompaniment(
        HARMONY,
        {
          intro: STRUM,
          verseA: STRUM,
          verseB: STRUM,
          build: 'x-u-x-u-x-u-x-u-',
          chorusA: STRUM,
          chorusB: STRUM,
          bridgeA: 'x-----u-x---x-u-',
          bridgeB: STRUM,
          ending: `x--u--x-x--u--x-|${WHOLE_CHORD}|--------........`,
        },
        { strumBeats: 0.016 },
      ),
    },
    {
      name: 'piano chords',
      instrument: { program: 0 },
      levelLu: -11,
      pan: 0.5,
      highPassHz: 120,
      reverb: 0.15,
      notes: writeAccompaniment(
        HARMONY,
        {
          intro: WHOLE_CHORD,
          verseA: WHOLE_CHORD,
          verseB: 'x-----x---------',
          build: 'x---x---x---x---',
          chorusA: PIANO_PUSH,
          chorusB: PIANO_PUSH,
          bridgeA: '1-2-3-4-3-2-3-2-',
          bridgeB: '1-2-3-4-3-2-3-2-',
          ending: ENDING_CHORDS,
        },
        { velocity: 90 },
      ),
    },
    {
      name: 'strings',
      instrument: { program: 48 },
      levelLu: -14,
      highPassHz: 160,
      reverb: 0.3,
      anticipationS: 0.03,
      notes: writeAccompaniment(HARMONY, {
        build: addFill(WHOLE_CHORD, HALF_CHORDS),
        chorusA: WHOLE_CHORD,
        chorusB: addFill(WHOLE_CHORD, HALF_CHORDS),
        bridgeA: WHOLE_CHORD,
        bridgeB: WHOLE_CHORD,
        ending: `${HALF_CHORDS}|${WHOLE_CHORD}`,
      }),
    },
    {
      name: 'bass',
      instrument: { program: 33 },
      levelLu: -8,
      notes: writeAccompaniment(
        HARMONY,
        {
          intro: WHOLE_ROOT,
          verseA: VERSE_BASS,
          verseB: VERSE_BASS,
          build: EIGHTH_ROOTS,
          chorusA: CHORUS_BASS,
          chorusB: CHORUS_BASS,
          bridgeA: WHOLE_ROOT,
          bridgeB: VERSE_BASS,
          ending: `r--r--r-r--r--r-|${WHOLE_ROOT}`,
        },
        { sustain: 0.9, velocity: 106 },
      ),
    },
    {
      name: 'kick',
      instrument: KIT,
      levelLu: -11,
      notes: writeRhythm(DRUMS.kick, {
        intro: 'x...x...x...x...',
        verseA: 'X.....x.X.......',
        verseB: 'X.....x.X.....x.',
        build: FOUR_ON_THE_FLOOR,
        chorusA: FOUR_ON_THE_FLOOR,
        chorusB: FOUR_ON_THE_FLOOR,
        bridgeA: 'x.......x.......',
        bridgeB: 'X.....x.X.......',
        ending: `${FOUR_ON_THE_FLOOR}|${DOWNBEAT}`,
      }),
    },
    {
      name: 'snare',
      instrument: KIT,
      levelLu: -14,
      trebleDb: 3,
      reverb: 0.2,
      notes: writeRhythm(DRUMS.snare, {
        verseB: addFill(BACKBEAT, '....X.......X.ox'),
        build: `${BACKBEAT}|${BACKBEAT}|o.o.x.o.o.o.x.o.|o.o.x.x.ooxxxxXX`,
        chorusA: BACKBEAT,
        chorusB: addFill(BACKBEAT, '....X.....x.XoxX'),
        ending: '....X.......X.xx',
      }),
    },
    {
      name: 'claps',
      instrument: KIT,
      levelLu: -17,
      pan: 0.15,
      highPassHz: 300,
      reverb: 0.35,
      notes: writeRhythm(DRUMS.clap, {
        intro: BACKBEAT,
        verseA: '....X.......X...|....X.......X.x.',
        chorusA: BACKBEAT,
        chorusB: BACKBEAT,
        bridgeB: BACKBEAT,
        ending: BACKBEAT,
      }),
    },
    {
      name: 'hi-hat',
      instrument: KIT,
      levelLu: -21,
      pan: 0.35,
      highPassHz: 500,
      notes: writeRhythm(DRUMS.closedHat, {
        verseA: 'x.o.x.o.x.o.x.o.',
        verseB: 'x.o.x.o.x.o.x.oo',
        build: 'x.x.x.x.x.x.x.x.',
        chorusA: OFFBEATS,
        chorusB: OFFBEATS,
        bridgeA: '....x.......x...',
      }),
    },
    {
      name: 'tambourine',
      instrument: KIT,
      levelLu: -19,
      pan: -0.35,
      highPassHz: 800,
      reverb: 0.15,
      notes: writeRhythm(DRUMS.tambourine, {
        intro: 'o.o.x.o.o.o.x.o.',
        chorusA: SIXTEENTHS,
        chorusB: SIXTEENTHS,
        bridgeB: 'o.o.x.o.o.o.x.o.',
        ending: `${SIXTEENTHS}|${DOWNBEAT}`,
      }),
    },
    {
      name: 'crash',
      instrument: KIT,
      levelLu: -21,
      highPassHz: 400,
      reverb: 0.15,
      notes: writeRhythm(DRUMS.crash, {
        chorusA: FIRST_DOWNBEAT,
        chorusB: FIRST_DOWNBEAT,
        bridgeA: FIRST_DOWNBEAT,
        verseA: `x---------------|${REST}|${REST}|${REST}`,
        ending: `${DOWNBEAT}|${DOWNBEAT}`,
      }),
    },
  ],
};
