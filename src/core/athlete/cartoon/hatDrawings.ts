import type { Hat } from '../Outfit';
import { CHARCOAL } from '../parts/Part';
import { SHADE, traceEllipse, type Drawing } from './Drawing';

const CROWN = 'M14.4 -6C14.6 -21 -17 -22.6 -15.4 -1Z';
const BAND = 'M14.2 -6L12.6 -10.4L-14.6 -5.6L-15.2 -1Z';
const BILL = 'M8 -5L12.6 -9.2Q21 -9.6 26 -5.2Q18 -4.2 8 -5Z';

export const HAT_DRAWINGS: Readonly<Record<Hat, Drawing>> = {
  cap: [
    ['headwear', CROWN],
    [SHADE, 'M-1 -16.6Q4 -12 4 -4.8', 0.5],
    ['top', BILL],
  ],
  helmet: [
    ['headwear', 'M17 -6C16 -22 -8 -23 -21.6 -9Q-21 -3 -15.6 -0.6Z'],
    [CHARCOAL, 'M10.4 -11L7.4 -14.2M3 -10.4L-1 -15M-5 -9L-9.4 -13M-12.6 -7L-16 -9', 2.2],
    ['top', 'M16.4 -6.2L-15.4 -1.2', 1.8],
  ],
  visor: [
    ['headwear', BAND],
    ['headwear', BILL],
  ],
  headband: [
    ['headwear', BAND],
    ['top', 'M12.8 -8.1L-14.3 -3.4', 1.2],
  ],
  beanie: [
    ['headwear', 'M14.4 -6C14 -26 -19 -27 -15.4 -1Z'],
    ['top', 'M8.6 -15L-12.6 -11.4', 2],
    [SHADE, BAND],
  ],
  sunHat: [
    ['headwear', CROWN],
    ['top', 'M12.2 -10.4L-13.8 -6', 2.6],
    ['headwear', 'M14 -9L24.6 -4.6Q0 -4.6 -24 3.6L-15.4 -4.2Z'],
  ],
  swimCap: [
    ['headwear', CROWN],
    [CHARCOAL, 'M10 -9.6L-14.6 -5.4', 1.3],
    [CHARCOAL, traceEllipse(4, -9.4, 3.8, 2.7) + traceEllipse(11.4, -10, 3, 2.6)],
    ['#58C8FF', traceEllipse(4, -9.4, 2.8, 1.8) + traceEllipse(11.4, -10, 2.1, 1.7)],
  ],
};

/** Left out where ears need the room. */
export const ORNAMENT_DRAWINGS: Readonly<Partial<Record<Hat, Drawing>>> = {
  beanie: [['top', traceEllipse(-4.4, -23, 4.2)]],
};
