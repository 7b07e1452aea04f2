import type { Head } from '../Avatar';
import { CAT_STRIPE, CREAM, DARK_BROWN, MOUTH_RED, PINK, ROBOT_RED } from '../parts/heads';
import { CHARCOAL, WHITE } from '../parts/Part';
import { SHADE, traceEllipse, type Drawing } from './Drawing';

// Heads face right in a three-quarter view, about the head's centre. Tails are drawn about the pelvis.

const SKULL = traceEllipse(0, -0.5, 13.2);
const WHISKERS =
  'M0 5L-7 3.6M0 6.6L-7 7.6M12 5L18 3.6M12 6.6L18 7.6M2.6 7Q4.6 8.6 6 6.2Q7.4 8.6 9.4 7M6 6.2V5';

interface HeadDrawing {
  readonly skull: Drawing;
  /** Left out under a photo face. */
  readonly face: Drawing;
  /** Drawn behind the skull and any headwear. */
  readonly ears?: Drawing;
  readonly tail?: Drawing;
}

export const HEAD_DRAWINGS: Readonly<Record<Head, HeadDrawing>> = {
  human: {
    skull: [['skin', `${SKULL}M13.2 0C13.4 9 9.5 14.6 4 14.6C-2 14.6 -9 10 -10 4Z`]],
    face: [
      [SHADE, 'M6.4 3Q8.2 5 6.2 5.6', 0.8],
      [MOUTH_RED, 'M1.6 7.6Q5 8.6 8.6 7.6Q7.8 11.2 5 11.2Q2.4 11.2 1.6 7.6Z'],
      [WHITE, 'M2.2 8Q5 8.8 8 8L7.4 9.4H2.8Z'],
    ],
  },
  rabbit: {
    skull: [['skin', SKULL + traceEllipse(1, 5.5, 13.6, 8.6)]],
    face: [
      ['#FFFFFF', 'M4.2 7H7.8V11.4H4.2Z'],
      [DARK_BROWN, `${WHISKERS}M4.2 7.8V11.4H7.8V7.8M6 7V11.4`, 0.45],
      [PINK, traceEllipse(6, 4.2, 1.8, 1.3)],
    ],
    ears: [
      [
        'skin',
        'M-8 -8C-18 -22 -17 -38 -13 -38C-7 -38 -1 -24 -2 -10ZM1 -10C-3 -24 0 -40 4 -40C9 -40 11 -24 7 -9Z',
      ],
      [
        PINK,
        'M-6 -14C-12 -21 -14 -33 -12.4 -33.4C-9 -33 -5 -22 -6 -14ZM4 -15C1 -24 2.4 -35 4.2 -35.4C6.6 -34 7 -23 4 -15Z',
      ],
    ],
    tail: [['skin', traceEllipse(-16, -5, 7)]],
  },
  shark: {
    skull: [
      ['skin', SKULL + traceEllipse(0, 5, 13, 10)],
      [SHADE, 'M-5 2Q-6.4 5 -5 8M-8 1.4Q-9.4 4.6 -8 7.6M-11 1Q-12 4 -11 6.6', 0.9],
    ],
    face: [
      ['skin', 'M2 -13.6C12 -13 22 -7 28 -1C24 8 14 15 2 15Z'],
      [WHITE, 'M27.2 0.6C23 9 14 15.2 1 15.2C-4 12 -4 6 -1 3.6Q12 3.6 27.2 0.6Z'],
      [MOUTH_RED, 'M0.6 5.6Q12 7 22.6 5Q17 12.6 9 13Q2.6 12.4 0.6 5.6Z'],
      ['#FFFFFF', 'M2 5.4L4.4 9.6L6.4 6.2L8.6 10.2L10.8 6.4L13 10L15 6L17 9L18.8 5.6L20.2 7.4L21.6 4.8Z'],
    ],
    ears: [['skin', 'M6 -11C3 -22 -5 -29 -15 -30Q-10 -19 -12 -5Z']],
    tail: [
      ['skin', 'M-8 -14Q-22 -7 -34 -8Q-38 -20 -49 -25Q-46 -13 -41 -5Q-45 1 -46 8Q-38 5 -34 -2Q-20 3 -8 1Z'],
    ],
  },
  cat: {
    skull: [
      ['skin', SKULL + traceEllipse(0.5, 4.5, 14.8, 9)],
      [CAT_STRIPE, 'M0 -12.4L0.8 -8M4 -12L4.4 -7M7.6 -10L7.8 -7.6M-12.4 -2L-8.6 -1M-13.2 2L-9.6 2.2', 1.6],
    ],
    face: [
      [WHITE, traceEllipse(6, 6.8, 5.4, 3.6)],
      [DARK_BROWN, WHISKERS, 0.45],
      [PINK, 'M4 3.4H8L6 5.6Z'],
    ],
    ears: [
      ['skin', 'M-13 -3Q-15 -14 -12.4 -23Q-5 -19 -1 -12ZM2 -12Q7 -19 13 -22Q15 -13 12.6 -3Z'],
      [PINK, 'M-11.4 -8L-11 -19L-4.4 -12ZM5.6 -12L11.6 -18L11.4 -7Z'],
    ],
    tail: [
      ['skin', 'M-9 -6C-34 0 -40 -18 -34 -38', 6],
      [CAT_STRIPE, 'M-33.6 -38L-34.6 -35M-37.4 -25L-35 -25M-34.6 -13.4L-32.4 -14.6', 3.6],
    ],
  },
  bear: {
    skull: [['skin', SKULL + traceEllipse(0.5, 4.5, 14.6, 10.2)]],
    face: [
      [CREAM, traceEllipse(7.4, 7, 6.8, 5.2)],
      [DARK_BROWN, traceEllipse(8.6, 4.6, 2.8, 1.9)],
      [DARK_BROWN, 'M8.4 6V8M5 8.4Q7 10.2 8.4 8Q9.8 10 11.4 8.4', 0.55],
    ],
    ears: [
      ['skin', traceEllipse(-11, -13.4, 5.8) + traceEllipse(10, -14, 5.6)],
      [CREAM, traceEllipse(-10.8, -13.4, 3.1) + traceEllipse(10.2, -14, 2.9)],
    ],
    tail: [['skin', traceEllipse(-14.5, -5, 5)]],
  },
  fox: {
    skull: [
      ['skin', `${SKULL}M-12 -3L12 -3L16 7Q9 14 2 14Q-10 14 -19 6Z`],
      [WHITE, 'M-18.6 6.2Q-6 1.6 3 6L15.4 5.6L16 7Q9 14.2 2 14.2Q-10 14.2 -18.6 6.2Z'],
    ],
    face: [
      [WHITE, 'M3 5H22Q17 13 5 13.6Z'],
      ['skin', 'M8 -2Q14 2.6 22 3.6L21.4 6.6Q10 9 2 5.6Z'],
      [CHARCOAL, traceEllipse(21.8, 4.8, 2.1, 1.8)],
      [DARK_BROWN, 'M6 9.4Q11 11 16.4 9', 0.55],
    ],
    ears: [
      ['skin', 'M-13 -3Q-17 -16 -12.4 -27Q-4 -21 -1 -12ZM2 -12Q6 -21 13 -26Q16.4 -15 12.6 -3Z'],
      [WHITE, 'M-11.4 -8Q-13 -14 -11.4 -20L-4.4 -12ZM5.6 -12L11.6 -19.6Q13 -14 11.4 -7Z'],
      [DARK_BROWN, 'M-14.3 -20.6L-12.4 -27L-7 -22.2ZM8.2 -21.6L13 -26L14.4 -19.8Z'],
    ],
    tail: [
      ['skin', 'M-9 -9C-20 -12 -30 -28 -58 -23C-52 2 -28 8 -9 -2Z'],
      [WHITE, 'M-58.2 -23.2Q-50 -24.6 -42 -23.6L-45 -18L-40 -15L-45 -11L-44 -2.6Q-54 -9 -58.2 -23.2Z'],
    ],
  },
  robot: {
    skull: [
      [
        'skin',
        'M-9 -12.5H9Q13.6 -12.5 13.6 -8V8.6Q13.6 13 9 13H-9Q-13.6 13 -13.6 8.6V-8Q-13.6 -12.5 -9 -12.5Z',
      ],
      [ROBOT_RED, traceEllipse(-9, 3, 3, 3.8)],
    ],
    face: [
      [
        '#151B26',
        'M-1 -4.6H10Q12.4 -4.6 12.4 -2V7.4Q12.4 10 10 10H-1Q-3.6 10 -3.6 7.4V-2Q-3.6 -4.6 -1 -4.6Z',
      ],
      ['#54F0FF', 'M1.6 5.6L2.6 6.8H6.8L7.8 5.6', 0.9],
    ],
    ears: [
      ['skin', 'M0 -12V-23', 1.8],
      [ROBOT_RED, traceEllipse(0, -24, 2.8)],
    ],
  },
};
