import { DRUMS, writeAccompaniment, writeMelody, writeRhythm, type Harmony } from '../notation';
import type { Score } from '../Score';
import { addFill, DOWNBEAT, FIRST_DOWNBEAT, HALF_CHORDS, REST, WHOLE_CHORD, WHOLE_ROOT } from './patterns';

const D_MINOR = 'D2 D3 A3 D4 F4';
const D_MAJOR = 'D2 D3 A3 D4 F#4';
const F = 'F2 F3 A3 C4 F4';
const F_OVER_C = 'C2 F3 A3 C4 F4';
const F_OVER_A = 'A1 F3 A3 C4 F4';
const G_MINOR = 'G1 D3 Bb3 D4 G4';
const A = 'A1 E3 A3 C#4 E4';
const A_SUS = 'A1 E3 A3 D4 E4';
const B_FLAT = 'Bb1 F3 Bb3 D4 F4';
const C = 'C2 E3 G3 C4 E4';

const HARMONY: Harmony = {
  intro: `${D_MINOR}|${B_FLAT}|${D_MINOR}|${C}`,
  verseA: `${D_MINOR}|${F_OVER_C}|${B_FLAT}|${C}`,
  verseB: `${D_MINOR}|${F_OVER_C}|${G_MINOR}|${C}`,
  build: `${G_MINOR}|${F_OVER_A}|${B_FLAT}|${A_SUS},${A}`,
  chorusA: `${D_MINOR}|${B_FLAT}|${F}|${C}`,
  chorusB: `${D_MINOR}|${B_FLAT}|${G_MINOR}|${A_SUS},${A}`,
  bridgeA: `${B_FLAT}|${F_OVER_A}|${G_MINOR}|${D_MINOR}`,
  bridgeB: `${B_FLAT}|${F_OVER_A}|${G_MINOR}|${C}`,
  ending: `${B_FLAT},${C}|${D_MAJOR}`,
};

const THEME = {
  build: 'G4:2 Bb4:2 | A4:2 C5:2 | D5:2 F5:2 | E5:2 C#5:2',
  chorusA: 'D5:1.5 A4:.5 D5:1 E5:.5 F5:.5 | F5:2 D5:1 Bb4:1 | C5:1.5 A4:.5 F5:1 G5:.5 A5:.5 | G5:3 E5:1',
  chorusB: 'F5:1.5 D5:.5 A5:1 G5:.5 A5:.5 | Bb5:2 F5:1 D5:1 | G5:1.5 A5:.5 Bb5:1 G5:1 | D6:2 C#6:2',
};

const ORCHESTRA_KIT = { program: 48, isDrumKit: true };
/** At this key the drum rings on the tonic. */
const TAIKO_PITCH = 52;
const OSTINATO = '3223223242232232';
const SLOW_OSTINATO = '3-2-2-3-2-2-4-2-';
const HARP_FIGURE = '2-3-4-2-3-4-3-4-';
const CADENCE_CHORDS = addFill(WHOLE_CHORD, HALF_CHORDS);
const FINAL_CHORDS = `${HALF_CHORDS}|x-----------....`;
const DRIVING_BASS = 'r-----r-----r---';
const CHORUS_TAIKO = 'X..ox.o.X..ox.oo';
const MARCH = '....X..o.oo.X.oo';

/** Orchestral, in D minor: a string ostinato and taiko under a horn theme, which ends in the major. */
export const summit: Score = {
  reverbTimeS: 2.4,
  timingJitterS: 0.004,
  parts: [
    {
      name: 'violins',
      instrument: { program: 48, bank: 20 },
      levelLu: -7,
      highPassHz: 200,
      trebleDb: 2,
      reverb: 0.35,
      anticipationS: 0.04,
      notes: writeMelody({ ...THEME, ending: 'D6:2 E6:2 | F#6:3 r:1' }, { velocity: 108, sustain: 1.03 }),
    },
    {
      name: 'horns',
      instrument: { program: 60 },
      levelLu: -7.5,
      pan: 0.25,
      highPassHz: 120,
      reverb: 0.4,
      anticipationS: 0.02,
      notes: writeMelody(
        {
          ...THEME,
          verseA: 'D5:3 A4:1 | C5:3 A4:1 | Bb4:2 D5:1 F5:1 | E5:3 r:1',
          verseB: 'F5:3 D5:1 | A5:3 F5:1 | G5:2 F5:1 D5:1 | E5:3 r:1',
          ending: 'F5:2 G5:2 | A5:3 r:1',
        },
        { octaveShift: -1, velocity: 108 },
      ),
    },
    {
      name: 'piano melody',
      instrument: { program: 0 },
      levelLu: -7,
      highPassHz: 150,
      reverb: 0.35,
      echo: 0.12,
      notes: writeMelody({
        intro: 'D5:1.5 A4:.5 D5:1 E5:.5 F5:.5 | F5:2 D5:2 | F5:1.5 D5:.5 A5:2 | G5:2 E5:2',
        bridgeA: 'D6:1.5 C6:.5 Bb5:1 F5:1 | A5:1.5 G5:.5 F5:2 | Bb5:1.5 A5:.5 G5:1 D5:1 | F5:1.5 E5:.5 D5:2',
        bridgeB: 'D6:1.5 C6:.5 Bb5:1 D6:1 | C6:1.5 Bb5:.5 A5:2 | Bb5:1.5 A5:.5 G5:1 Bb5:1 | G5:2 E5:2',
      }),
    },
    {
      name: 'harp',
      instrument: { program: 46 },
      levelLu: -13,
      pan: -0.45,
      highPassHz: 200,
      trebleDb: 4,
      reverb: 0.35,
      notes: writeAccompaniment(
        HARMONY,
        { verseA: HARP_FIGURE, verseB: HARP_FIGURE, bridgeA: HARP_FIGURE, bridgeB: HARP_FIGURE },
        { octaveShift: 1, sustain: 2 },
      ),
    },
    {
      name: 'viola ostinato',
      instrument: { program: 48, bank: 30 },
      levelLu: -10,
      highPassHz: 140,
      trebleDb: 4,
      reverb: 0.2,
      anticipationS: 0.04,
      notes: writeAccompaniment(
        HARMONY,
        {
          intro: SLOW_OSTINATO,
          verseA: SLOW_OSTINATO,
          verseB: OSTINATO,
          build: OSTINATO,
          chorusA: OSTINATO,
          chorusB: OSTINATO,
          bridgeB: SLOW_OSTINATO,
          ending: OSTINATO,
        },
        { velocity: 118, sustain: 0.85 },
      ),
    },
    {
      name: 'piano ostinato',
      instrument: { program: 0 },
      levelLu: -13,
      pan: -0.3,
      highPassHz: 120,
      trebleDb: 3,
      reverb: 0.25,
      notes: writeAccompaniment(
        HARMONY,
        {
          intro: SLOW_OSTINATO,
          verseA: SLOW_OSTINATO,
          verseB: SLOW_OSTINATO,
          build: SLOW_OSTINATO,
          chorusA: SLOW_OSTINATO,
          chorusB: SLOW_OSTINATO,
        },
        { velocity: 100, sustain: 0.7 },
      ),
    },
    {
      name: 'string chords',
      instrument: { program: 48 },
      levelLu: -11,
      highPassHz: 100,
      reverb: 0.35,
      anticipationS: 0.04,
      notes: writeAccompaniment(HARMONY, {
        intro: WHOLE_CHORD,
        verseA: WHOLE_CHORD,
        verseB: WHOLE_CHORD,
        build: CADENCE_CHORDS,
        chorusA: WHOLE_CHORD,
        chorusB: CADENCE_CHORDS,
        bridgeA: WHOLE_CHORD,
        bridgeB: WHOLE_CHORD,
        ending: FINAL_CHORDS,
      }),
    },
    {
      name: 'choir',
      instrument: { program: 52 },
      levelLu: -15,
      highPassHz: 200,
      reverb: 0.5,
      anticipationS: 0.06,
      notes: writeAccompaniment(
        HARMONY,
        { chorusA: WHOLE_CHORD, chorusB: CADENCE_CHORDS, bridgeB: WHOLE_CHORD, ending: FINAL_CHORDS },
        { octaveShift: 1 },
      ),
    },
    {
      name: 'basses',
      instrument: { program: 48, bank: 50 },
      levelLu: -9,
      reverb: 0.15,
      anticipationS: 0.03,
      notes: writeAccompaniment(
        HARMONY,
        {
          intro: WHOLE_ROOT,
          verseA: WHOLE_ROOT,
          verseB: DRIVING_BASS,
          build: 'r---r---r---r---',
          chorusA: DRIVING_BASS,
          chorusB: DRIVING_BASS,
          bridgeA: WHOLE_ROOT,
          bridgeB: WHOLE_ROOT,
          ending: 'r-------r-------|r-----------....',
        },
        { velocity: 110, sustain: 0.95 },
      ),
    },
    {
      name: 'taiko',
      instrument: { program: 116 },
      levelLu: -10,
      trebleDb: 4,
      reverb: 0.3,
      notes: writeRhythm(
        TAIKO_PITCH,
        {
          intro: 'X.......x.....o.',
          verseA: 'X.....o.x...o...',
          verseB: 'X..ox...X...x.o.',
          build: addFill('X...x...X...x.o.', 'X.x.X.x.XoxoXxXx'),
          chorusA: CHORUS_TAIKO,
          chorusB: addFill(CHORUS_TAIKO, 'X..ox.o.XoxoXxXx'),
          bridgeA: 'x.......o.......',
          bridgeB: 'x.......x.....o.',
          ending: `X...x.ooX.x.xoxx|${DOWNBEAT}`,
        },
        { sustain: 4 },
      ),
    },
    {
      name: 'bass drum',
      instrument: ORCHESTRA_KIT,
      levelLu: -14,
      reverb: 0.2,
      notes: writeRhythm(DRUMS.kick, {
        intro: `${DOWNBEAT}|${REST}`,
        verseA: DOWNBEAT,
        verseB: DOWNBEAT,
        build: DOWNBEAT,
        chorusA: 'X-------x-------',
        chorusB: 'X-------x-------',
        bridgeA: FIRST_DOWNBEAT,
        ending: `X-------X-------|${DOWNBEAT}`,
      }),
    },
    {
      name: 'snare',
      instrument: ORCHESTRA_KIT,
      levelLu: -16,
      pan: -0.2,
      highPassHz: 180,
      trebleDb: 4,
      reverb: 0.35,
      notes: writeRhythm(DRUMS.snare, {
        verseB: '....o.......o.oo',
        build: addFill('o.ooo.o.o.oox.o.', 'ooooxoxoxxxxXxXX'),
        chorusA: MARCH,
        chorusB: MARCH,
        ending: `X.oox.ooX.ooxxxx|${DOWNBEAT}`,
      }),
    },
    {
      name: 'cymbals',
      instrument: ORCHESTRA_KIT,
      levelLu: -18,
      highPassHz: 300,
      trebleDb: 3,
      reverb: 0.3,
      notes: writeRhythm(DRUMS.concertCymbal, {
        chorusA: FIRST_DOWNBEAT,
        chorusB: `${DOWNBEAT}|${REST}`,
        ending: `${DOWNBEAT}|${DOWNBEAT}`,
      }),
    },
  ],
};
