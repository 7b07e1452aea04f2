import { DRUMS, writeAccompaniment, writeMelody, writeRhythm, type Harmony } from '../notation';
import type { Score } from '../Score';
import {
  addFill,
  BACKBEAT,
  DOWNBEAT,
  FIRST_DOWNBEAT,
  FOUR_ON_THE_FLOOR,
  HALF_CHORDS,
  REST,
  WHOLE_CHORD,
  WHOLE_ROOT,
} from './patterns';

const A_MINOR = 'A1 A3 C4 E4 A4';
const C = 'C2 G3 C4 E4 G4';
const D_MINOR = 'D2 A3 D4 F4 A4';
const E_MINOR = 'E2 G3 B3 E4 G4';
const F = 'F1 A3 C4 F4 A4';
const G = 'G1 G3 B3 D4 G4';

const HARMONY: Harmony = {
  intro: `${A_MINOR}|${A_MINOR}|${F}|${G}`,
  verseA: `${A_MINOR}|${C}|${F}|${G}`,
  verseB: `${A_MINOR}|${C}|${D_MINOR}|${E_MINOR}`,
  build: `${D_MINOR}|${E_MINOR}|${F}|${G}`,
  chorusA: `${A_MINOR}|${F}|${C}|${G}`,
  chorusB: `${A_MINOR}|${F}|${D_MINOR}|${E_MINOR}`,
  bridgeA: `${F}|${G}|${A_MINOR}|${C}`,
  bridgeB: `${F}|${G}|${A_MINOR}|${G}`,
  ending: `${F},${G}|${A_MINOR}`,
};

const HOOK = 'E5:.75 E5:.75 A5:.5 r:.5 E5:.5 D5:.5 E5:.5 | C5:.75 C5:.75 A5:.5 r:.5 F5:.5 E5:.5 C5:.5';
const CHORUS_MELODY = {
  chorusA: `${HOOK} | E5:.75 E5:.75 G5:.5 r:.5 E5:.5 D5:.5 C5:.5 | D5:.75 D5:.75 B4:.5 r:.5 B4:.5 C5:.5 D5:.5`,
  chorusB: `${HOOK} | F5:.75 F5:.75 A5:.5 r:.5 A5:.5 C6:.5 A5:.5 | B5:.75 B5:.75 G5:.5 r:.5 E5:.5 G5:.5 B5:.5`,
  ending: 'C6:.75 A5:.75 F5:.5 G5:.75 B5:.75 G5:.5 | A5:3 r:1',
};

const DRUM_MACHINE = { program: 25, isDrumKit: true };
const ACOUSTIC_KIT = { program: 0, isDrumKit: true };
const ARPEGGIO = '1341341341341323';
const OFFBEAT_BASS = '..r-..r-..r-..r-';
const ROLLING_BASS = '.rr-.rr-.rr-.rR-';
const STABS = 'x-.x-.x-..x-.x-.';
const OFFBEATS = '..X...X...X...X.';
const SIXTEENTHS = 'xo.oxo.oxo.oxo.o';

/** House in A minor: a pumping pad, a plucked arpeggio and piano stabs under a synthesizer lead. */
export const pulse: Score = {
  reverbTimeS: 2,
  timingJitterS: 0,
  parts: [
    {
      name: 'lead',
      instrument: { program: 81, bank: 20 },
      levelLu: -8,
      highPassHz: 300,
      trebleDb: -4,
      reverb: 0.3,
      echo: 0.3,
      ducking: 0.25,
      anticipationS: 0.015,
      notes: writeMelody(CHORUS_MELODY, { sustain: 0.75 }),
    },
    {
      name: 'electric piano melody',
      instrument: { program: 5 },
      levelLu: -8.5,
      highPassHz: 250,
      trebleDb: 3,
      reverb: 0.35,
      echo: 0.35,
      notes: writeMelody({
        intro: 'E5:.75 E5:.75 A5:2.5 | r:2.5 E5:.5 D5:.5 E5:.5 | C5:.75 C5:.75 A5:2.5 | G5:2 D5:2',
        verseA: 'A5:1.5 E5:2.5 | G5:1.5 E5:1.5 D5:1 | C5:1.5 F5:2.5 | D5:3 r:1',
        verseB: 'A5:1.5 E5:2.5 | G5:1.5 C6:1.5 B5:1 | A5:1.5 F5:2.5 | G5:3 r:1',
        build:
          'D5:.75 F5:.75 A5:2.5 | E5:.75 G5:.75 B5:2.5 | F5:.75 A5:.75 C6:2.5 | G5:.75 B5:.75 D6:1.5 r:1',
        bridgeA: 'A5:2 G5:1 F5:1 | G5:2 D5:2 | E5:2 A5:1 B5:1 | C6:2 G5:2',
        bridgeB: 'A5:2 C6:1 A5:1 | B5:2 D6:2 | C6:2 B5:1 A5:1 | B5:2 G5:2',
      }),
    },
    {
      name: 'arpeggio',
      instrument: { program: 90 },
      levelLu: -12,
      pan: -0.3,
      highPassHz: 220,
      trebleDb: 3,
      reverb: 0.2,
      echo: 0.3,
      ducking: 0.4,
      notes: writeAccompaniment(
        HARMONY,
        {
          intro: ARPEGGIO,
          verseA: ARPEGGIO,
          verseB: ARPEGGIO,
          build: ARPEGGIO,
          chorusA: ARPEGGIO,
          chorusB: ARPEGGIO,
          bridgeB: ARPEGGIO,
          ending: ARPEGGIO,
        },
        { sustain: 0.6, velocity: 110 },
      ),
    },
    {
      name: 'piano',
      instrument: { program: 1 },
      levelLu: -11,
      pan: 0.3,
      highPassHz: 180,
      trebleDb: 4,
      reverb: 0.22,
      ducking: 0.25,
      notes: writeAccompaniment(
        HARMONY,
        {
          verseB: '..x-......x-....',
          chorusA: STABS,
          chorusB: STABS,
          bridgeA: 'x-----x-----x---',
          bridgeB: 'x-----x-----x---',
          ending: `x-.x-.x-x-.x-.x-|${WHOLE_CHORD}|--------........`,
        },
        { velocity: 108 },
      ),
    },
    {
      name: 'pad',
      instrument: { program: 50 },
      levelLu: -11,
      highPassHz: 160,
      reverb: 0.3,
      ducking: 0.8,
      anticipationS: 0.03,
      notes: writeAccompaniment(HARMONY, {
        intro: WHOLE_CHORD,
        verseA: WHOLE_CHORD,
        verseB: WHOLE_CHORD,
        build: WHOLE_CHORD,
        chorusA: WHOLE_CHORD,
        chorusB: WHOLE_CHORD,
        bridgeA: WHOLE_CHORD,
        bridgeB: WHOLE_CHORD,
        ending: `${HALF_CHORDS}|${WHOLE_CHORD}`,
      }),
    },
    {
      name: 'bass',
      instrument: { program: 38 },
      levelLu: -7.5,
      ducking: 0.6,
      notes: writeAccompaniment(
        HARMONY,
        {
          intro: OFFBEAT_BASS,
          verseA: OFFBEAT_BASS,
          verseB: ROLLING_BASS,
          build: addFill('r-r-r-r-r-r-r-r-', 'r-r-r-r-r-r-....'),
          chorusA: ROLLING_BASS,
          chorusB: ROLLING_BASS,
          bridgeA: WHOLE_ROOT,
          bridgeB: OFFBEAT_BASS,
          ending: `${ROLLING_BASS}|r-----------....`,
        },
        { sustain: 0.85, velocity: 108 },
      ),
    },
    {
      name: 'kick',
      instrument: { program: 24, isDrumKit: true },
      levelLu: -8.5,
      notes: writeRhythm(DRUMS.kick, {
        intro: FOUR_ON_THE_FLOOR,
        verseA: FOUR_ON_THE_FLOOR,
        verseB: FOUR_ON_THE_FLOOR,
        build: addFill(FOUR_ON_THE_FLOOR, 'X...X...X.......'),
        chorusA: FOUR_ON_THE_FLOOR,
        chorusB: FOUR_ON_THE_FLOOR,
        bridgeA: DOWNBEAT,
        bridgeB: 'x...x...x...x...',
        ending: `${FOUR_ON_THE_FLOOR}|${DOWNBEAT}`,
      }),
    },
    {
      name: 'claps',
      instrument: DRUM_MACHINE,
      levelLu: -16,
      highPassHz: 300,
      trebleDb: 3,
      reverb: 0.3,
      notes: writeRhythm(DRUMS.clap, {
        verseA: BACKBEAT,
        verseB: addFill(BACKBEAT, '....X.......X..x'),
        chorusA: BACKBEAT,
        chorusB: addFill(BACKBEAT, '....X.......X.xx'),
        bridgeB: BACKBEAT,
        ending: BACKBEAT,
      }),
    },
    {
      name: 'snare roll',
      instrument: DRUM_MACHINE,
      levelLu: -15,
      highPassHz: 180,
      reverb: 0.35,
      notes: writeRhythm(DRUMS.snare, {
        build: 'o...o...o...o...|o.o.o.o.o.o.o.o.|x.o.x.o.xoooxooo|xxxxxxxxXXXXX...',
      }),
    },
    {
      name: 'closed hi-hat',
      instrument: DRUM_MACHINE,
      levelLu: -23,
      pan: -0.35,
      highPassHz: 1000,
      notes: writeRhythm(DRUMS.closedHat, {
        intro: OFFBEATS,
        verseA: OFFBEATS,
        verseB: SIXTEENTHS,
        build: SIXTEENTHS,
        chorusA: SIXTEENTHS,
        chorusB: SIXTEENTHS,
        bridgeA: 'x.o.x.o.x.o.x.o.',
        bridgeB: OFFBEATS,
        ending: SIXTEENTHS,
      }),
    },
    {
      name: 'open hi-hat',
      instrument: DRUM_MACHINE,
      levelLu: -19,
      pan: 0.25,
      highPassHz: 1000,
      ducking: 0.9,
      notes: writeRhythm(DRUMS.openHat, {
        verseB: OFFBEATS,
        chorusA: OFFBEATS,
        chorusB: OFFBEATS,
        ending: OFFBEATS,
      }),
    },
    {
      name: 'crash',
      instrument: ACOUSTIC_KIT,
      levelLu: -21,
      highPassHz: 500,
      reverb: 0.3,
      notes: writeRhythm(DRUMS.crash, {
        verseA: `x---------------|${REST}|${REST}|${REST}`,
        chorusA: FIRST_DOWNBEAT,
        chorusB: FIRST_DOWNBEAT,
        bridgeA: FIRST_DOWNBEAT,
        ending: `${DOWNBEAT}|${DOWNBEAT}`,
      }),
    },
  ],
};
