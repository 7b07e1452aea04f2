import type { Vector } from '../../geo/CameraPose';
import type { Hairstyle } from '../Avatar';
import { addVectors, scaleVector } from '../rig/vectors';
import { ABOVE_HAT_LINE, BAND_HEIGHT_M, PRESSED_HAIR_M, ROUND_CRANIUM } from './cranium';
import type { HatCoverage } from './hats';
import type { Part } from './Part';
import {
  createBox,
  createCurve,
  createEllipsoid,
  createHalfSpace,
  createLathe,
  createSphere,
  inflateSolid,
  intersectSolids,
  mirrorSolid,
  sliceSolid,
  subtractSolid,
  uniteSolids,
  type Solid,
} from './solids';

interface HairModel extends Pick<Part, 'isDraped'> {
  /** Headwear presses it against the head. */
  readonly volume: Solid;
  /** A ponytail or a bun, which keeps its shape. `root` is where it leaves the head. */
  readonly createKnot?: (root: Vector) => Solid;
}

const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
/** How fast hair regains its volume with the distance from headwear. */
const FLARE_SLOPE = 1.1;
const HIGH_KNOT_ROOT: Vector = [0, -0.112, 0.112];
/** Below the hat line. */
const LOW_KNOT_ROOT: Vector = [0, -0.142, -0.06];

/** Evenly spread unit vectors whose z is at least `minZ`. */
function listDirections(count: number, minZ: number): Vector[] {
  return Array.from({ length: count }, (_, index) => {
    const z = 1 - ((index + 0.5) / count) * (1 - minZ);
    const radius = Math.sqrt(1 - z * z);
    return [radius * Math.sin(index * GOLDEN_ANGLE_RAD), radius * Math.cos(index * GOLDEN_ANGLE_RAD), z];
  });
}

const FACE_OPENING = createBox([0, 0.2, -0.1], [0.12, 0.19, 0.178], 0.06);
const AROUND_EARS = createBox([0, -0.003, -0.06], [0.3, 0.027, 0.068], 0.026);
const ABOVE_NAPE = createHalfSpace([0, 0, -0.052], [0, -0.5, 1]);

function trimToHairline(hair: Solid): Solid {
  return subtractSolid(
    intersectSolids([hair, ABOVE_NAPE], 0.02),
    uniteSolids([FACE_OPENING, AROUND_EARS]),
    0.012,
  );
}

const SCALP = trimToHairline(createEllipsoid([0, -0.003, 0.014], [0.142, 0.151, 0.146]));
const SIDE_PARTING = uniteSolids(
  [
    createCurve([-0.03, 0.09, 0.112], [0.075, 0.128, 0.085], [0.118, 0.052, 0.005], [0.03, 0.034, 0.012]),
    createCurve([-0.045, 0.085, 0.108], [-0.105, 0.095, 0.07], [-0.12, 0.048, 0.005], [0.026, 0.026, 0.012]),
  ],
  0.006,
);
const LOOSE_HAIR = createEllipsoid([0, -0.01, 0.005], [0.154, 0.156, 0.16]);

const HAIR_MODELS: Readonly<Record<Exclude<Hairstyle, 'bald'>, HairModel>> = {
  short: {
    volume: uniteSolids(
      [
        SCALP,
        createCurve(
          [-0.02, -0.06, 0.11],
          [-0.02, 0.12, 0.1],
          [0.025, 0.148, 0.155],
          [0.036, 0.058, 0.046, 0.009],
        ),
        createCurve(
          [0.04, -0.04, 0.1],
          [0.045, 0.11, 0.085],
          [0.09, 0.124, 0.13],
          [0.036, 0.052, 0.04, 0.009],
        ),
        createCurve(
          [-0.075, -0.03, 0.088],
          [-0.085, 0.1, 0.08],
          [-0.04, 0.136, 0.125],
          [0.03, 0.044, 0.034, 0.009],
        ),
      ],
      0.012,
    ),
  },
  spiky: {
    volume: uniteSolids(
      [
        SCALP,
        ...listDirections(22, 0.2)
          .filter(([, y, z]) => z - 0.5 * y > 0.3)
          .map((direction) =>
            createLathe(
              scaleVector(direction, 0.125),
              addVectors(scaleVector(direction, 0.195), [0, 0.008, 0.04]),
              [0.044, 0.007],
            ),
          ),
      ],
      0.008,
    ),
  },
  curly: {
    volume: uniteSolids(
      [
        SCALP,
        ...listDirections(64, -0.6)
          .filter(([, y, z]) => z - 0.7 * y > 0.08)
          .map((direction) =>
            createSphere(addVectors(scaleVector(direction, 0.146), [0, -0.008, 0.026]), 0.046),
          ),
      ],
      0.01,
    ),
  },
  bob: {
    volume: subtractSolid(
      intersectSolids(
        [
          uniteSolids([LOOSE_HAIR, createEllipsoid([0, -0.008, -0.07], [0.162, 0.152, 0.11])], 0.02),
          createHalfSpace([0, 0, -0.128], [0, 0.12, 1]),
        ],
        0.035,
      ),
      createBox([0, 0.2, -0.12], [0.104, 0.21, 0.17], 0.03),
      0.016,
    ),
  },
  long: {
    isDraped: true,
    volume: uniteSolids(
      [
        subtractSolid(
          uniteSolids(
            [
              LOOSE_HAIR,
              createCurve([0, -0.09, 0], [0, -0.13, -0.15], [0, -0.165, -0.32], [0.065, 0.06, 0.05, 0.018]),
              mirrorSolid(
                createCurve(
                  [0.06, -0.07, 0],
                  [0.08, -0.11, -0.15],
                  [0.068, -0.155, -0.3],
                  [0.06, 0.055, 0.046, 0.016],
                ),
              ),
              mirrorSolid(
                createCurve(
                  [0.11, -0.01, 0],
                  [0.125, -0.03, -0.12],
                  [0.122, -0.115, -0.235],
                  [0.04, 0.046, 0.04, 0.014],
                ),
              ),
            ],
            0.016,
          ),
          FACE_OPENING,
          0.016,
        ),
        SIDE_PARTING,
      ],
      0.012,
    ),
  },
  ponytail: {
    volume: uniteSolids([SCALP, SIDE_PARTING], 0.01),
    createKnot: (root) =>
      createCurve(
        root,
        addVectors(root, [0, -0.15, 0.7 * root[2]]),
        addVectors(root, [0, -0.15, -0.2]),
        [0.024, 0.052, 0.046, 0.01],
      ),
  },
  bun: {
    volume: uniteSolids([SCALP, SIDE_PARTING], 0.01),
    createKnot: (root) => createSphere(scaleVector(root, 1.26), 0.06),
  },
};

function pressHair(hair: Solid, coverage: HatCoverage): Solid {
  const underHat = coverage === 'band' ? sliceSolid(ABOVE_HAT_LINE, 0, BAND_HEIGHT_M) : ABOVE_HAT_LINE;
  const allowedSpace: Solid = (x, y, z) =>
    ROUND_CRANIUM(x, y, z) - PRESSED_HAIR_M - FLARE_SLOPE * Math.max(0, underHat(x, y, z));
  return intersectSolids([hair, allowedSpace], 0.006);
}

export function createHairPart(hairstyle: Exclude<Hairstyle, 'bald'>, coverage: HatCoverage | null): Part {
  const { volume, createKnot, isDraped } = HAIR_MODELS[hairstyle];
  const solid = coverage ? pressHair(volume, coverage) : volume;
  const part: Part = { attachment: 'head', solid, tint: 'hair', gloss: 0.25, isDraped };
  if (!createKnot) return part;
  const root = coverage === 'crown' ? LOW_KNOT_ROOT : HIGH_KNOT_ROOT;
  const tie = createSphere(root, 0.036);
  return {
    ...part,
    solid: uniteSolids([solid, tie, createKnot(root)], 0.004),
    patches: [{ region: inflateSolid(tie, 0.002), tint: 'top' }],
  };
}
