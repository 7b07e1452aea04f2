import type { Hairstyle } from '../Avatar';
import { SHADE, traceEllipse, type Drawing } from './Drawing';

interface HairDrawing {
  /** Drawn behind the skull. */
  readonly back?: Drawing;
  readonly front?: Drawing;
  /** Drawn behind the skull, unless a hat covers the crown. */
  readonly volume?: Drawing;
  /** Replaces `volume` when a hat covers the crown. */
  readonly coveredVolume?: Drawing;
}

const SCALP: Drawing = [
  ['hair', 'M12.8 -6C10 -19 -16 -19 -14.6 0Q-14.2 6 -10 9.4L-8 1L-4.6 1.6Q-4.8 -5 -1.6 -7.8Q6 -9 12.8 -6Z'],
  ['skin', traceEllipse(-7.4, 3, 2.5, 3.1)],
  [SHADE, 'M-7 1.8Q-8.6 2.6 -7.2 4.4', 0.7],
];
const CURLS = [
  [10, -11],
  [4, -16],
  [-4, -17.4],
  [-11, -14],
  [-15.6, -7],
] as const;

export const HAIR_DRAWINGS: Readonly<Record<Hairstyle, HairDrawing>> = {
  short: { front: SCALP, volume: [['hair', 'M-13 -7C-10 -20 4 -20 10 -17L16.4 -17.4Q17.4 -9 12 -5.6Z']] },
  spiky: {
    front: SCALP,
    volume: [
      [
        'hair',
        'M-13 1L-20 -6L-14.6 -7.6L-18.4 -16L-10.6 -14L-10 -23L-3.6 -16.6L1 -25L4.4 -16L12 -21.4L11 -12.6L18 -13L12 -5Z',
      ],
    ],
  },
  curly: {
    back: [['hair', traceEllipse(-14, 1, 5) + traceEllipse(-11, 6.6, 4.2)]],
    front: SCALP,
    volume: [['hair', CURLS.map(([x, y]) => traceEllipse(x, y, 6.2)).join('')]],
  },
  bob: {
    back: [['hair', 'M12 -7Q17.4 4 15 12.6H0Z']],
    front: [
      ['hair', 'M13.6 -4.6C11 -19 -14 -20 -15 -1Q-18 8 -15 13.4Q-9 15 -3.6 13Q-6 4 -4 -4.6Q5 -6 13.6 -4.6Z'],
    ],
  },
  long: {
    back: [['hair', 'M12 -7Q16.6 4 13.4 16L4 12Z']],
    front: [
      [
        'hair',
        'M13.4 -4C11 -19 -14 -20 -15 -1C-16 10 -22 18 -19 30Q-12 29 -8 24Q-3 14 -4.6 0Q3 -3 6 -8.6Q9 -5 13.4 -4Z',
      ],
    ],
  },
  ponytail: {
    front: SCALP,
    volume: [
      ['hair', 'M-10 -12C-22 -23 -31 -11 -28 0Q-27 7 -30 12Q-18 9 -17 -8Z'],
      ['top', 'M-11.4 -13.6L-14.6 -8.6', 2.6],
    ],
    coveredVolume: [
      ['hair', 'M-13 1C-24 -2 -27 8 -26 14Q-26 19 -28 23Q-17 20 -14 7Z'],
      ['top', 'M-15.4 1.4L-14.4 6.4', 2.6],
    ],
  },
  bun: {
    front: SCALP,
    volume: [
      ['hair', traceEllipse(-13.4, -15.4, 6.4)],
      ['top', 'M-7.6 -14L-13 -8.8', 2.4],
    ],
    coveredVolume: [['hair', traceEllipse(-17, 5.4, 5.6)]],
  },
  bald: {},
};
