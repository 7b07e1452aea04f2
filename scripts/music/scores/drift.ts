import { DRUMS, writeAccompaniment, writeMelody, writeRhythm, type Harmony } from '../notation';
import type { Score } from '../Score';
import { addFill, BACKBEAT, ENDING_CHORDS, HALF_CHORDS, WHOLE_CHORD, WHOLE_ROOT } from './patterns';

const F_MAJOR_7 = 'F2 F3 A3 C4 E4';
const F_ADD_9 = 'F1 F3 A3 C4 G4';
const G_MINOR_7 = 'G1 F3 Bb3 D4 G4';
const A_MINOR_7 = 'A1 G3 A3 C4 E4';
const B_FLAT_MAJOR_7 = 'Bb1 F3 A3 D4 F4';
const C = 'C2 G3 C4 E4 G4';
const C_9_SUS = 'C2 G3 Bb3 D4 F4';
const D_MINOR_7 = 'D2 F3 A3 C4 F4';

const HARMONY: Harmony = {
  intro: `${F_MAJOR_7}|${B_FLAT_MAJOR_7}|${F_MAJOR_7}|${B_FLAT_MAJOR_7}`,
  verseA: `${F_MAJOR_7}|${A_MINOR_7}|${D_MINOR_7}|${B_FLAT_MAJOR_7}`,
  verseB: `${F_MAJOR_7}|${A_MINOR_7}|${B_FLAT_MAJOR_7}|${C}`,
  build: `${G_MINOR_7}|${A_MINOR_7}|${B_FLAT_MAJOR_7}|${C_9_SUS}`,
  chorusA: `${B_FLAT_MAJOR_7}|${C}|${A_MINOR_7}|${D_MINOR_7}`,
  chorusB: `${B_FLAT_MAJOR_7}|${C}|${D_MINOR_7}|${A_MINOR_7}`,
  bridgeA: `${D_MINOR_7}|${A_MINOR_7}|${B_FLAT_MAJOR_7}|${F_MAJOR_7}`,
  bridgeB: `${D_MINOR_7}|${A_MINOR_7}|${G_MINOR_7}|${C_9_SUS}`,
  ending: `${B_FLAT_MAJOR_7},${C_9_SUS}|${F_ADD_9}`,
};

const VERSE_OPENING = 'r:.5 A4:.5 C5:.5 F5:.5 G5:.5 A5:1.5 | G5:1 E5:1 C5:2';
const HOOK = 'A5:1.5 F5:.5 D5:1 F5:.5 A5:.5 | G5:1.5 E5:.5 C5:1 E5:.5 G5:.5';
const CHORUS_MELODY = {
  chorusA: `${HOOK} | C6:1.5 A5:.5 G5:1 E5:1 | F5:3 F5:.5 G5:.5`,
  chorusB: `${HOOK} | D6:1.5 C6:.5 A5:1 F5:1 | G5:2 E5:1 C5:1`,
  ending: 'D5:1 A5:1 G5:1.5 D5:.5 | F5:4',
};

const KIT = { program: 32, isDrumKit: true };
const PICKING = '1-3-2-4-1-3-4-3-';
const COMPING = 'x-----x---------';
const BASS_LINE = 'r-----r-r-----R-';
const KICK = 'X.....o.x.......';
const SHAKER = 'x.oox.oox.oox.oo';
const RIDE = 'x...x.o.x...x.o.';

/** Calm, in F major: electric piano, picked nylon guitar and soft drums under a piano melody. */
export const drift: Score = {
  reverbTimeS: 2.2,
  timingJitterS: 0.006,
  parts: [
    {
      name: 'piano melody',
      instrument: { program: 0 },
      levelLu: -7,
      highPassHz: 150,
      trebleDb: 3,
      reverb: 0.3,
      echo: 0.15,
      notes: writeMelody(
        {
          ...CHORUS_MELODY,
          intro: 'r:1 C5:1 G5:.5 A5:1.5 | F5:2 D5:2 | r:1 C5:1 A5:.5 C6:1.5 | A5:2 F5:2',
          verseA: `${VERSE_OPENING} | r:.5 A4:.5 C5:.5 D5:.5 F5:1 E5:.5 C5:.5 | D5:3 r:1`,
          verseB: `${VERSE_OPENING} | r:.5 D5:.5 F5:.5 G5:.5 A5:1 G5:.5 F5:.5 | G5:3 r:1`,
          build: 'Bb4:1 D5:1 F5:2 | C5:1 E5:1 G5:2 | D5:1 F5:1 A5:2 | Bb5:2 G5:1 F5:.5 G5:.5',
        },
        { velocity: 82, sustain: 1.15 },
      ),
    },
    {
      name: 'vibraphone',
      instrument: { program: 11 },
      levelLu: -8.5,
      highPassHz: 200,
      reverb: 0.35,
      echo: 0.2,
      notes: writeMelody({
        bridgeA: 'A5:1.5 F5:.5 D5:2 | G5:1.5 E5:.5 C5:2 | F5:1.5 D5:.5 A4:1 D5:1 | C5:4',
        bridgeB: 'A5:1.5 C6:.5 D6:2 | C6:1.5 G5:.5 E5:2 | F5:1.5 G5:.5 Bb5:1 A5:1 | G5:4',
      }),
    },
    {
      name: 'celesta',
      instrument: { program: 8 },
      levelLu: -18,
      pan: 0.35,
      highPassHz: 500,
      reverb: 0.5,
      notes: writeMelody(CHORUS_MELODY, { octaveShift: 1, velocity: 80 }),
    },
    {
      name: 'electric piano',
      instrument: { program: 4 },
      levelLu: -10,
      pan: 0.4,
      highPassHz: 120,
      trebleDb: 3,
      reverb: 0.25,
      notes: writeAccompaniment(
        HARMONY,
        {
          intro: COMPING,
          verseA: COMPING,
          verseB: COMPING,
          build: HALF_CHORDS,
          chorusA: COMPING,
          chorusB: COMPING,
          bridgeA: COMPING,
          bridgeB: COMPING,
          ending: ENDING_CHORDS,
        },
        { velocity: 80, strumBeats: 0.015 },
      ),
    },
    {
      name: 'nylon guitar',
      instrument: { program: 24 },
      levelLu: -10,
      pan: -0.5,
      highPassHz: 130,
      trebleDb: 5,
      reverb: 0.22,
      notes: writeAccompaniment(
        HARMONY,
        {
          intro: PICKING,
          verseA: PICKING,
          verseB: PICKING,
          build: PICKING,
          chorusA: PICKING,
          chorusB: PICKING,
          bridgeA: '1---3---4---3---',
          bridgeB: PICKING,
          ending: `${PICKING}|${WHOLE_CHORD}`,
        },
        { velocity: 88, sustain: 1.6, strumBeats: 0.06 },
      ),
    },
    {
      name: 'strings',
      instrument: { program: 49 },
      levelLu: -14,
      highPassHz: 200,
      reverb: 0.45,
      anticipationS: 0.1,
      notes: writeAccompaniment(
        HARMONY,
        {
          build: WHOLE_CHORD,
          chorusA: WHOLE_CHORD,
          chorusB: WHOLE_CHORD,
          bridgeB: WHOLE_CHORD,
          ending: `${HALF_CHORDS}|x---------......`,
        },
        { octaveShift: 1, velocity: 72 },
      ),
    },
    {
      name: 'bass',
      instrument: { program: 32 },
      levelLu: -8,
      notes: writeAccompaniment(
        HARMONY,
        {
          intro: 'r-------r-------',
          verseA: BASS_LINE,
          verseB: BASS_LINE,
          build: 'r---r---r---r---',
          chorusA: BASS_LINE,
          chorusB: BASS_LINE,
          bridgeA: 'r-------r-------',
          bridgeB: BASS_LINE,
          ending: `r-------r-------|${WHOLE_ROOT}`,
        },
        { sustain: 0.95 },
      ),
    },
    {
      name: 'kick',
      instrument: KIT,
      levelLu: -15,
      trebleDb: -4,
      notes: writeRhythm(DRUMS.kick, {
        verseA: KICK,
        verseB: KICK,
        build: 'x...o...x...o...',
        chorusA: KICK,
        chorusB: KICK,
        bridgeB: 'x.......o.......',
        ending: 'X.......x.......|x...............',
      }),
    },
    {
      name: 'side stick',
      instrument: KIT,
      levelLu: -20,
      highPassHz: 200,
      reverb: 0.4,
      notes: writeRhythm(DRUMS.sideStick, {
        verseA: BACKBEAT,
        verseB: BACKBEAT,
        build: addFill(BACKBEAT, '....X.....o.X.ox'),
        chorusA: BACKBEAT,
        chorusB: addFill(BACKBEAT, '....X..o....X.o.'),
        bridgeB: '............x...',
        ending: BACKBEAT,
      }),
    },
    {
      name: 'shaker',
      instrument: KIT,
      levelLu: -23,
      pan: 0.4,
      highPassHz: 1000,
      reverb: 0.2,
      notes: writeRhythm(DRUMS.shaker, {
        intro: 'x.o.x.o.x.o.x.o.',
        verseA: 'x.o.x.o.x.o.x.o.',
        verseB: SHAKER,
        build: SHAKER,
        chorusA: SHAKER,
        chorusB: SHAKER,
        bridgeA: 'x.o.x.o.x.o.x.o.',
        bridgeB: SHAKER,
        ending: SHAKER,
      }),
    },
    {
      name: 'ride',
      instrument: KIT,
      levelLu: -22,
      pan: -0.3,
      highPassHz: 600,
      reverb: 0.25,
      notes: writeRhythm(
        DRUMS.ride,
        { chorusA: RIDE, chorusB: RIDE, ending: `${RIDE}|x---------------` },
        { sustain: 4 },
      ),
    },
  ],
};
