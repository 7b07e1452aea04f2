import type { Vector } from '../../geo/CameraPose';
import type { BodyShape } from '../Avatar';
import { ANKLE, ARM, HAND, HIP, KNEE, SHOULDER } from '../rig/bones';
import { addVectors, scaleVector } from '../rig/vectors';
import { WHITE, type Part, type Patch } from './Part';
import {
  createBox,
  createEllipsoid,
  createHalfSpace,
  createLathe,
  createSphere,
  inflateSolid,
  intersectSolids,
  invertSolid,
  mirrorSolid,
  sliceSolid,
  translateSolid,
  uniteSolids,
} from './solids';

interface Build {
  readonly chestRadiiM: Vector;
  readonly waistRadiiM: Vector;
  readonly hipRadiiM: Vector;
  readonly armScale: number;
  readonly legScale: number;
  /** A bust or a belly, as spheres on the right half of the torso. */
  readonly bulges: readonly { readonly center: Vector; readonly radiusM: number }[];
}

export const BUILDS: Readonly<Record<BodyShape, Build>> = {
  athletic: {
    chestRadiiM: [0.158, 0.112, 0.165],
    waistRadiiM: [0.124, 0.092, 0.2],
    hipRadiiM: [0.138, 0.102, 0.12],
    armScale: 1.06,
    legScale: 1.02,
    bulges: [],
  },
  slim: {
    chestRadiiM: [0.138, 0.096, 0.16],
    waistRadiiM: [0.11, 0.08, 0.2],
    hipRadiiM: [0.126, 0.09, 0.115],
    armScale: 0.86,
    legScale: 0.88,
    bulges: [],
  },
  curvy: {
    chestRadiiM: [0.134, 0.096, 0.15],
    waistRadiiM: [0.106, 0.082, 0.2],
    hipRadiiM: [0.168, 0.122, 0.135],
    armScale: 0.88,
    legScale: 1.06,
    bulges: [{ center: [0.046, 0.052, 1.265], radiusM: 0.064 }],
  },
  sturdy: {
    chestRadiiM: [0.172, 0.13, 0.17],
    waistRadiiM: [0.168, 0.13, 0.2],
    hipRadiiM: [0.168, 0.124, 0.125],
    armScale: 1.22,
    legScale: 1.17,
    bulges: [{ center: [0, 0.02, 1.1], radiusM: 0.125 }],
  },
};

const ARM_RADII_M = [0.042, 0.053, 0.05, 0.044, 0.039, 0.046, 0.037, 0.029, 0.028];
const LEG_RADII_M = [0.068, 0.085, 0.081, 0.072, 0.06, 0.054, 0.054, 0.053, 0.044, 0.035, 0.035];

const getArmPoint = (alongM: number) => addVectors(SHOULDER, scaleVector(ARM.direction, alongM));
const createRegionAbove = (heightM: number) => createHalfSpace([0, 0, heightM], [0, 0, 1]);
const createRegionBelow = (heightM: number) => invertSolid(createRegionAbove(heightM));

const FIST = translateSolid(
  uniteSolids(
    [
      createEllipsoid([0, 0, 0], [0.043, 0.044, 0.043]),
      createLathe([-0.026, 0.026, 0.008], [0, 0.046, -0.022], [0.019, 0.015]),
    ],
    0.01,
  ),
  HAND,
);

const SHOE = translateSolid(
  intersectSolids(
    [
      uniteSolids(
        [
          createEllipsoid([0, -0.014, -0.05], [0.045, 0.052, 0.065]),
          createLathe([0, 0.01, -0.025], [0, 0.11, -0.06], [0.04, 0.03]),
          createEllipsoid([0, 0.095, -0.066], [0.052, 0.092, 0.036]),
        ],
        0.02,
      ),
      createRegionAbove(-0.082),
    ],
    0.014,
  ),
  ANKLE,
);

const NECKLINE = createLathe([0, 0.012, 1.47], [0, 0.012, 1.7], [0.074, 0.12]);
const BEFORE_SLEEVE_END = invertSolid(createHalfSpace(getArmPoint(0.15), ARM.direction));
const BARE_ARM = intersectSolids([
  invertSolid(BEFORE_SLEEVE_END),
  createLathe(SHOULDER, HAND, [0.085, 0.11]),
]);
const SHORTS = createBox([0, 0, 0.8], [0.33, 0.3, 0.17]);

const CLOTHES: readonly Patch[] = [
  { region: SHORTS, tint: 'bottom', reliefM: 0.005 },
  {
    region: intersectSolids([createRegionAbove(0.955), invertSolid(BARE_ARM), invertSolid(NECKLINE)]),
    tint: 'top',
    reliefM: 0.007,
  },
  // A chevron across the chest and the back.
  {
    region: intersectSolids([
      sliceSolid(createHalfSpace([0, 0, 1.135], [-0.24, 0, 1]), 0, 0.04),
      createHalfSpace([0.2, 0, 0], [-1, 0, 0]),
    ]),
    tint: WHITE,
  },
];

const FOOTWEAR: readonly Patch[] = [
  { region: createRegionBelow(0.19), tint: WHITE },
  { region: createHalfSpace([0, 0, 0.1], [0, 0.1, -1]), tint: 'shoes', reliefM: 0.003 },
  { region: createHalfSpace([0, 0, 0.032], [0, -0.06, -1]), tint: WHITE },
];

export function createBodyPart(shape: BodyShape, isBarefoot: boolean): Part {
  const { chestRadiiM, waistRadiiM, hipRadiiM, armScale, legScale, bulges } = BUILDS[shape];
  const torso = uniteSolids(
    [
      createEllipsoid([0, 0.004, 1.27], chestRadiiM),
      createEllipsoid([0, 0.004, 1.08], waistRadiiM),
      createEllipsoid([0, -0.012, 0.915], hipRadiiM),
      createLathe([0, -0.012, 1.405], [0.16, 0, 1.35], [0.048, 0.04 * armScale]),
      ...bulges.map(({ center, radiusM }) => createSphere(center, radiusM)),
    ],
    0.045,
  );
  const neck = createLathe([0, -0.008, 1.42], [0, 0.008, 1.56], [0.03 + 0.02 * armScale, 0.047]);
  const arm = uniteSolids(
    [
      createLathe(
        SHOULDER,
        HAND,
        ARM_RADII_M.map((radiusM) => radiusM * armScale),
      ),
      FIST,
    ],
    0.016,
  );
  const leg = uniteSolids(
    [
      createLathe(
        HIP,
        ANKLE,
        LEG_RADII_M.map((radiusM) => radiusM * legScale),
      ),
      createEllipsoid(addVectors(KNEE, [0.018, -0.02, -0.125]), [0.044 * legScale, 0.046 * legScale, 0.11]),
      isBarefoot ? inflateSolid(SHOE, -0.01) : SHOE,
    ],
    0.016,
  );
  return {
    attachment: 'body',
    solid: mirrorSolid(uniteSolids([torso, neck, arm, leg], 0.02)),
    tint: 'skin',
    patches: [...CLOTHES, ...(isBarefoot ? [] : FOOTWEAR)].map((patch) => ({
      ...patch,
      region: mirrorSolid(patch.region),
    })),
  };
}
