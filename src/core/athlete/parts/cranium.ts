import { createEllipsoid, createHalfSpace } from './solids';

// Head parts are modelled about the head's centre.

export const ROUND_CRANIUM = createEllipsoid([0, -0.002, 0.006], [0.128, 0.136, 0.132]);

/** Everything above the lower edge that all headwear shares, which runs from the forehead to the nape. */
export const ABOVE_HAT_LINE = createHalfSpace([0, 0, 0.026], [0, -0.24, 1]);

/** Hair that headwear presses down is this thick, and all headwear is thicker. */
export const PRESSED_HAIR_M = 0.011;

/** The height of a headband or a visor's band above the hat line. */
export const BAND_HEIGHT_M = 0.04;
