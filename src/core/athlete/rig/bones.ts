import type { Vector } from '../../geo/CameraPose';
import { addVectors, normalizeVector, scaleVector } from './vectors';

// Model space is in metres: x to the figure's right, y forward, z up, with the origin on the ground.

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

/** Parents precede their children. */
export const BONES = [
  'pelvis',
  'chest',
  'head',
  'leftUpperArm',
  'leftForearm',
  'leftThigh',
  'leftShin',
  'leftFoot',
  'rightUpperArm',
  'rightForearm',
  'rightThigh',
  'rightShin',
  'rightFoot',
] as const;
export type Bone = (typeof BONES)[number];

/** Two segments joined by a hinge, straight in the bind pose. Directions are those of the right side. */
export interface Limb {
  readonly upperLengthM: number;
  readonly lowerLengthM: number;
  readonly direction: Vector;
  /** The direction in which the elbow or knee points. */
  readonly pole: Vector;
}

export const ARM: Limb = {
  upperLengthM: 0.27,
  lowerLengthM: 0.29,
  direction: normalizeVector([1, 0, -0.9]),
  pole: [0, -1, 0],
};
export const LEG: Limb = {
  upperLengthM: 0.41,
  lowerLengthM: 0.4,
  direction: normalizeVector([0.14, 0, -1]),
  pole: [0, 1, 0],
};

// Joints in the bind pose, on the right side.
export const PELVIS: Vector = [0, 0, 0.89];
const WAIST: Vector = [0, 0, 1.06];
const NECK: Vector = [0, 0, 1.48];
export const SHOULDER: Vector = [0.175, 0, 1.365];
const ELBOW = addVectors(SHOULDER, scaleVector(ARM.direction, ARM.upperLengthM));
/** The centre of the fist. */
export const HAND = addVectors(ELBOW, scaleVector(ARM.direction, ARM.lowerLengthM));
export const HIP: Vector = [0.085, 0, 0.89];
export const KNEE = addVectors(HIP, scaleVector(LEG.direction, LEG.upperLengthM));
export const ANKLE = addVectors(KNEE, scaleVector(LEG.direction, LEG.lowerLengthM));
export const HEAD_CENTER: Vector = [0, 0.016, 1.64];
/** Head parts are enlarged by this factor, so that a face reads at video size. */
export const HEAD_SCALE = 1.08;

/** The ends of the sole, relative to the ankle. */
export const HEEL_OFFSET: Vector = [0, -0.07, -0.085];
export const TOE_OFFSET: Vector = [0, 0.185, -0.085];

/** Converts a vector given for the right side to `side`. */
export function mirrorToSide([x, y, z]: Vector, side: Side): Vector {
  return [side === 'right' ? x : -x, y, z];
}

export const BIND_POSE: Readonly<Record<Bone, { readonly parent: Bone | null; readonly joint: Vector }>> = {
  pelvis: { parent: null, joint: PELVIS },
  chest: { parent: 'pelvis', joint: WAIST },
  head: { parent: 'chest', joint: NECK },
  leftUpperArm: { parent: 'chest', joint: mirrorToSide(SHOULDER, 'left') },
  leftForearm: { parent: 'leftUpperArm', joint: mirrorToSide(ELBOW, 'left') },
  leftThigh: { parent: 'pelvis', joint: mirrorToSide(HIP, 'left') },
  leftShin: { parent: 'leftThigh', joint: mirrorToSide(KNEE, 'left') },
  leftFoot: { parent: 'leftShin', joint: mirrorToSide(ANKLE, 'left') },
  rightUpperArm: { parent: 'chest', joint: SHOULDER },
  rightForearm: { parent: 'rightUpperArm', joint: ELBOW },
  rightThigh: { parent: 'pelvis', joint: HIP },
  rightShin: { parent: 'rightThigh', joint: KNEE },
  rightFoot: { parent: 'rightShin', joint: ANKLE },
};

export function mapBones<Value>(getValue: (bone: Bone) => Value): Record<Bone, Value> {
  return Object.fromEntries(BONES.map((bone) => [bone, getValue(bone)])) as Record<Bone, Value>;
}
