import type { Head } from '../Avatar';
import { ROUND_CRANIUM } from './cranium';
import { CHARCOAL, WHITE, type Patch, type Tint } from './Part';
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
  scaleSolid,
  subtractSolid,
  uniteSolids,
  type Solid,
} from './solids';

/** A solid with the patches that colour it. */
interface Feature {
  readonly solid: Solid;
  readonly patches?: readonly Patch[];
}

interface HeadModel {
  /** Headwear is an offset of this solid, so that it fits every head. */
  readonly cranium: Solid;
  readonly cheeks: Feature;
  /** Left out under a photo face. */
  readonly snout?: Partial<Feature>;
  /** Ears, a fin or an antenna. Headwear has an opening wherever they pass through it. */
  readonly ears: Feature;
  /** In the body's space. */
  readonly tail?: Feature;
  readonly gloss?: number;
}

export const PINK = '#FF9DB1';
export const CREAM = '#F3D9B1';
export const DARK_BROWN = '#3A2622';
export const CAT_STRIPE = '#565C69';
export const MOUTH_RED = '#7A1F2E';
export const ROBOT_RED = '#FF4D3D';

function addNose(muzzle: Solid, muzzleTint: Tint, nose: Solid, noseTint: Tint): Feature {
  return {
    solid: uniteSolids([muzzle, nose], 0.004),
    patches: [
      { region: inflateSolid(muzzle, 0.007), tint: muzzleTint },
      { region: inflateSolid(nose, 0.003), tint: noseTint },
    ],
  };
}

/** Shears the right ear to face a little outwards, so that it shows from the side too, and adds the left. */
function placeEars(ear: Solid): Solid {
  return mirrorSolid((x, y, z) => ear(x, y + 0.6 * (x - 0.07), z));
}

/** `outline` is the right ear, centred on y = 0 and not yet flattened; its front gets a hollow in `innerTint`. */
function createEars(outline: Solid, innerTint: Tint, patches: readonly Patch[] = []): Feature {
  const silhouette: Solid = (x, _y, z) => outline(x, 0, z);
  const front = intersectSolids([inflateSolid(silhouette, -0.014), createHalfSpace([0, 0, 0], [0, 1, 0])]);
  const hollows = subtractSolid(placeEars(front), inflateSolid(ROUND_CRANIUM, 0.01));
  return {
    solid: placeEars(scaleSolid(outline, [1, 0.7, 1])),
    patches: [{ region: hollows, tint: innerTint, reliefM: -0.005 }, ...patches],
  };
}

const WHISKER_PADS = mirrorSolid(createEllipsoid([0.022, 0.118, -0.066], [0.034, 0.034, 0.028]));
const SMALL_NOSE = createEllipsoid([0, 0.148, -0.044], [0.016, 0.012, 0.011]);
const FOX_NOSE = createSphere([0, 0.212, -0.046], 0.018);
const ROBOT_BOLTS = mirrorSolid(
  intersectSolids(
    [
      createLathe([0.1, 0, -0.035], [0.2, 0, -0.035], [0.04, 0.04]),
      createHalfSpace([0.165, 0, 0], [-1, 0, 0]),
    ],
    0.012,
  ),
);
const ROBOT_BULB = createSphere([0, 0, 0.25], 0.027);

/** Below the shark's upper lip. */
const belowSharkLip = createHalfSpace([0, 0.1, -0.058], [0, 0.08, -1]);
const SHARK_MOUTH = intersectSolids([belowSharkLip, createHalfSpace([0, 0.025, -0.07], [0, 0.55, 1])], 0.02);
const TOOTH_ANGLE_RAD = 0.3;
const TOOTH_LENGTH_M = 0.024;
const sharkTeeth: Solid = (x, y, z) => {
  const sawtooth = Math.abs(((Math.abs(Math.atan2(x, y - 0.07)) / TOOTH_ANGLE_RAD) % 1) * 2 - 1);
  return -belowSharkLip(x, y, z) - 0.004 - TOOTH_LENGTH_M * sawtooth;
};

/** On the sides of the head, where the face's projection from the front would smear them. */
const SHARK_EYES = (
  [
    [0.023, WHITE],
    [0.016, '#101014'],
  ] as const
).map(([radiusM, tint]) => ({
  region: mirrorSolid(createLathe([0.055, 0.08, 0.004], [0.135, 0.18, 0.04], [radiusM, radiusM])),
  tint,
  reliefM: 0.003,
}));

export const HEAD_MODELS: Readonly<Record<Head, HeadModel>> = {
  human: {
    cranium: ROUND_CRANIUM,
    cheeks: { solid: createEllipsoid([0, 0.028, -0.058], [0.1, 0.1, 0.094]) },
    snout: { solid: createEllipsoid([0, 0.134, -0.048], [0.014, 0.017, 0.014]) },
    ears: {
      solid: mirrorSolid(createEllipsoid([0.128, -0.004, -0.028], [0.017, 0.02, 0.029])),
      patches: [
        {
          region: mirrorSolid(createEllipsoid([0.146, 0.004, -0.028], [0.012, 0.011, 0.016])),
          tint: 'skin',
          reliefM: -0.005,
        },
      ],
    },
  },
  rabbit: {
    cranium: ROUND_CRANIUM,
    cheeks: { solid: createEllipsoid([0, 0.022, -0.062], [0.13, 0.108, 0.082]) },
    snout: addNose(WHISKER_PADS, '#FFFFFF', SMALL_NOSE, PINK),
    ears: createEars(
      createLathe([0.048, 0, 0.1], [0.095, 0, 0.385], [0.022, 0.036, 0.047, 0.043, 0.018]),
      PINK,
    ),
    tail: { solid: createSphere([0, -0.16, 0.95], 0.068) },
  },
  shark: {
    cranium: ROUND_CRANIUM,
    cheeks: {
      solid: createEllipsoid([0, 0.024, -0.062], [0.122, 0.155, 0.098]),
      patches: [
        { region: createHalfSpace([0, 0.1, -0.036], [0, 0.2, -1]), tint: WHITE },
        ...[-0.012, -0.037, -0.062].map((forwardM): Patch => ({
          region: mirrorSolid(createBox([0.12, forwardM, -0.022], [0.05, 0.0055, 0.028], 0.005)),
          tint: '#2F5478',
        })),
      ],
    },
    snout: {
      solid: scaleSolid(
        createCurve([0, 0.03, -0.012], [0, 0.15, -0.024], [0, 0.245, 0], [0.124, 0.094, 0.02]),
        [1, 1, 0.74],
      ),
      patches: [
        { region: SHARK_MOUTH, tint: MOUTH_RED, reliefM: -0.006 },
        ...SHARK_EYES,
        { region: intersectSolids([inflateSolid(SHARK_MOUTH, -0.004), sharkTeeth]), tint: '#FFFFFF' },
      ],
    },
    ears: {
      solid: scaleSolid(
        createCurve([0, -0.01, 0.1], [0, -0.02, 0.205], [0, -0.125, 0.262], [0.075, 0.052, 0.012]),
        [0.36, 1, 1],
      ),
    },
    tail: {
      solid: uniteSolids(
        [
          createCurve([0, -0.07, 0.97], [0, -0.22, 0.9], [0, -0.36, 0.95], [0.075, 0.052, 0.024]),
          scaleSolid(
            createCurve([0, -0.47, 1.13], [0, -0.29, 0.95], [0, -0.45, 0.84], [0.016, 0.05, 0.05, 0.016]),
            [0.5, 1, 1],
          ),
        ],
        0.02,
      ),
    },
    gloss: 0.35,
  },
  cat: {
    cranium: ROUND_CRANIUM,
    cheeks: {
      solid: createEllipsoid([0, 0.016, -0.052], [0.144, 0.11, 0.085]),
      patches: [0, 0.032].map((outwardM) => ({
        region: mirrorSolid(createEllipsoid([outwardM, -0.03, 0.13], [0.011, 0.22, 0.11 - outwardM / 2])),
        tint: CAT_STRIPE,
      })),
    },
    snout: addNose(WHISKER_PADS, WHITE, SMALL_NOSE, PINK),
    ears: createEars(createLathe([0.068, 0, 0.08], [0.118, 0, 0.205], [0.062, 0.042, 0.008]), PINK),
    tail: {
      solid: createCurve([0, -0.08, 0.95], [0, -0.42, 0.88], [0.2, -0.36, 1.27], [0.026, 0.032]),
      patches: [1.02, 1.14, 1.28].map((heightM) => ({
        region: createBox([0, -0.36, heightM], [0.3, 0.2, 0.032]),
        tint: CAT_STRIPE,
      })),
    },
  },
  bear: {
    cranium: ROUND_CRANIUM,
    cheeks: { solid: createEllipsoid([0, 0.014, -0.052], [0.142, 0.118, 0.098]) },
    snout: addNose(
      createEllipsoid([0, 0.122, -0.066], [0.058, 0.058, 0.048]),
      CREAM,
      createEllipsoid([0, 0.172, -0.046], [0.025, 0.016, 0.016]),
      DARK_BROWN,
    ),
    ears: createEars(createSphere([0.11, 0, 0.126], 0.052), CREAM),
    tail: { solid: createSphere([0, -0.145, 0.95], 0.05) },
  },
  fox: {
    cranium: ROUND_CRANIUM,
    cheeks: {
      solid: mirrorSolid(createLathe([0.02, 0.015, -0.05], [0.172, -0.01, -0.062], [0.092, 0.064, 0.008])),
      patches: [
        { region: mirrorSolid(createEllipsoid([0.08, 0.1, -0.115], [0.14, 0.17, 0.088])), tint: WHITE },
      ],
    },
    snout: {
      solid: uniteSolids([
        createLathe([0, 0.085, -0.056], [0, 0.195, -0.056], [0.066, 0.042, 0.023]),
        FOX_NOSE,
      ]),
      patches: [
        { region: createBox([0, 0.19, -0.11], [0.07, 0.08, 0.052]), tint: WHITE },
        { region: inflateSolid(FOX_NOSE, 0.003), tint: CHARCOAL },
      ],
    },
    ears: createEars(createLathe([0.064, 0, 0.08], [0.122, 0, 0.25], [0.058, 0.052, 0.008]), WHITE, [
      { region: createHalfSpace([0, 0, 0.205], [0, 0, 1]), tint: DARK_BROWN },
    ]),
    tail: {
      solid: createCurve(
        [0, -0.08, 0.96],
        [0, -0.36, 0.86],
        [0.24, -0.52, 1.1],
        [0.028, 0.06, 0.095, 0.08, 0.014],
      ),
      patches: [{ region: createSphere([0.25, -0.53, 1.11], 0.16), tint: WHITE }],
    },
  },
  robot: {
    cranium: createBox([0, 0, -0.002], [0.132, 0.122, 0.122], 0.05),
    cheeks: {
      solid: ROBOT_BOLTS,
      patches: [{ region: mirrorSolid(createHalfSpace([0.146, 0, 0], [1, 0, 0])), tint: ROBOT_RED }],
    },
    snout: {
      patches: [
        { region: createBox([0, 0.14, -0.025], [0.102, 0.08, 0.07], 0.03), tint: '#151B26', reliefM: -0.005 },
      ],
    },
    ears: {
      solid: uniteSolids([createLathe([0, 0, 0.11], [0, 0, 0.24], [0.016, 0.009, 0.009]), ROBOT_BULB]),
      patches: [{ region: inflateSolid(ROBOT_BULB, 0.003), tint: ROBOT_RED }],
    },
    gloss: 0.8,
  },
};
