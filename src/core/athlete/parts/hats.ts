import type { Head } from '../Avatar';
import type { Hat } from '../Outfit';
import { ABOVE_HAT_LINE, BAND_HEIGHT_M } from './cranium';
import { HEAD_MODELS } from './heads';
import { CHARCOAL, type Part, type Patch } from './Part';
import {
  createBox,
  createEllipsoid,
  createSphere,
  inflateSolid,
  intersectSolids,
  mirrorSolid,
  sliceSolid,
  translateSolid,
  uniteSolids,
  type Solid,
} from './solids';

/** How much of the hair a hat presses down. */
export type HatCoverage = 'band' | 'crown';

interface HatModel {
  readonly coverage: HatCoverage;
  readonly fitTo: (cranium: Solid) => Pick<Part, 'solid' | 'patches' | 'gloss'>;
  /** A button or a pompom, left out where ears need the room. */
  readonly ornament?: Solid;
}

const FABRIC_OFFSET_M = 0.021;
const EDGE_ROUNDING_M = 0.008;
const BRIM_HALF_THICKNESS_M = 0.008;

const createCrown = (shell: Solid) => intersectSolids([shell, ABOVE_HAT_LINE], EDGE_ROUNDING_M);
const createStripe = (fromM: number, toM: number) => sliceSolid(ABOVE_HAT_LINE, fromM, toM);
const createBand = (cranium: Solid) =>
  intersectSolids([inflateSolid(cranium, FABRIC_OFFSET_M), createStripe(0, BAND_HEIGHT_M)], EDGE_ROUNDING_M);

/** The bill of a cap, which curves down at its sides. */
const BILL = intersectSolids(
  [
    (x, y, z) => Math.abs(z - 0.054 - 0.13 * y + 1.5 * x * x) - BRIM_HALF_THICKNESS_M,
    createEllipsoid([0, 0.135, 0.06], [0.118, 0.125, 0.2]),
  ],
  EDGE_ROUNDING_M,
);

/** A sun hat's brim, which droops towards its edge. */
const WIDE_BRIM = intersectSolids(
  [
    (x, y, z) => Math.abs(ABOVE_HAT_LINE(x, y, z) + 0.022 - 0.55 * (x * x + y * y)) - BRIM_HALF_THICKNESS_M,
    createSphere([0, 0, 0.02], 0.24),
  ],
  EDGE_ROUNDING_M,
);

const HELMET_VENTS = mirrorSolid(
  uniteSolids([
    createBox([0.04, 0.075, 0.2], [0.011, 0.05, 0.1], 0.011),
    createBox([0.04, -0.075, 0.2], [0.011, 0.07, 0.15], 0.011),
    createBox([0.094, -0.01, 0.2], [0.011, 0.075, 0.13], 0.011),
  ]),
);

export const HAT_MODELS: Readonly<Record<Hat, HatModel>> = {
  cap: {
    ornament: createSphere([0, -0.015, 0.155], 0.013),
    coverage: 'crown',
    fitTo: (cranium) => ({
      solid: uniteSolids([createCrown(inflateSolid(cranium, FABRIC_OFFSET_M)), BILL], 0.006),
      patches: [{ region: (x, y, z) => FABRIC_OFFSET_M + 0.004 - cranium(x, y, z), tint: 'top' }],
    }),
  },
  helmet: {
    coverage: 'crown',
    fitTo: (cranium) => ({
      solid: createCrown(
        uniteSolids(
          [inflateSolid(cranium, 0.028), createEllipsoid([0, -0.022, 0.066], [0.138, 0.19, 0.1])],
          0.025,
        ),
      ),
      patches: [
        { region: createBox([0, 0, 0.1], [0.014, 0.3, 0.2]), tint: 'top' },
        { region: HELMET_VENTS, tint: CHARCOAL, reliefM: -0.006 },
        { region: createStripe(-0.02, 0.014), tint: CHARCOAL },
      ],
      gloss: 0.8,
    }),
  },
  visor: {
    coverage: 'band',
    fitTo: (cranium) => ({ solid: uniteSolids([createBand(cranium), BILL], 0.006) }),
  },
  headband: {
    coverage: 'band',
    fitTo: (cranium) => ({
      solid: createBand(cranium),
      patches: [{ region: createStripe(0.014, 0.026), tint: 'top' }],
    }),
  },
  beanie: {
    coverage: 'crown',
    fitTo: (cranium) => ({
      solid: createCrown(
        uniteSolids(
          [inflateSolid(cranium, FABRIC_OFFSET_M), translateSolid(cranium, [0, -0.012, 0.04])],
          0.02,
        ),
      ),
      patches: [
        { region: createStripe(0.002, 0.048), tint: 'headwear', reliefM: 0.008 },
        { region: createStripe(0.074, 0.096), tint: 'top' },
      ],
    }),
    ornament: createSphere([0, -0.045, 0.208], 0.04),
  },
  sunHat: {
    coverage: 'crown',
    fitTo: (cranium) => ({
      solid: uniteSolids([createCrown(inflateSolid(cranium, FABRIC_OFFSET_M + 0.004)), WIDE_BRIM], 0.008),
      patches: [{ region: createStripe(0.026, 0.054), tint: 'top', reliefM: 0.002 }],
    }),
  },
  swimCap: {
    coverage: 'crown',
    fitTo: (cranium) => ({
      solid: createCrown(inflateSolid(cranium, 0.018)),
      // Goggles, pushed up on the forehead.
      patches: [
        { region: createStripe(0.022, 0.034), tint: CHARCOAL, reliefM: 0.002 },
        {
          region: mirrorSolid(createEllipsoid([0.04, 0.13, 0.086], [0.036, 0.08, 0.022])),
          tint: CHARCOAL,
          reliefM: 0.008,
        },
        { region: mirrorSolid(createEllipsoid([0.04, 0.13, 0.086], [0.027, 0.07, 0.015])), tint: '#58C8FF' },
      ],
      gloss: 0.9,
    }),
  },
};

export function createHatPart(hat: Hat, head: Head): Part {
  const { cranium, ears } = HEAD_MODELS[head];
  const { fitTo, coverage, ornament } = HAT_MODELS[hat];
  const { solid, patches = [], gloss } = fitTo(cranium);
  const part: Part = { attachment: 'head', tint: 'headwear', solid, patches, gloss };
  if (head !== 'human' && coverage === 'crown') {
    const earOpenings: Patch = { region: inflateSolid(ears.solid, 0.007), tint: CHARCOAL, reliefM: 0.003 };
    return { ...part, patches: [...patches, earOpenings] };
  }
  if (!ornament) return part;
  return {
    ...part,
    solid: uniteSolids([solid, ornament]),
    patches: [...patches, { region: inflateSolid(ornament, 0.003), tint: 'top' }],
  };
}
