import type { Vector } from '../../geo/CameraPose';
import { mirrorToSide } from './bones';
import { createRotation, NO_ROTATION, rotateVector } from './Rotation';
import { createBoneTransform, type BoneTransform } from './Skeleton';
import { addVectors } from './vectors';

export const BIKE_BONES = ['frame', 'frontWheel', 'rearWheel', 'crank', 'leftPedal', 'rightPedal'] as const;
export type BikeBone = (typeof BIKE_BONES)[number];
export type BikeSkeleton = Readonly<Record<BikeBone, BoneTransform>>;

export const WHEEL_RADIUS_M = 0.335;
export const FRONT_HUB: Vector = [0, 0.54, WHEEL_RADIUS_M];
export const REAR_HUB: Vector = [0, -0.5, WHEEL_RADIUS_M];
export const BOTTOM_BRACKET: Vector = [0, -0.07, 0.27];
/** Where the right hand holds the handlebar. */
export const GRIP: Vector = [0.2, 0.45, 0.935];

const CRANK_LENGTH_M = 0.155;
const PEDAL_OFFSET_M = 0.135;
const WHEEL_TURNS_PER_CRANK_TURN = 1.25;

/** The right pedal, which is at the top when `crankTurns` is 0. */
export function getPedal(crankTurns: number): Vector {
  const crank = createRotation({ leanDeg: 360 * crankTurns });
  return addVectors(BOTTOM_BRACKET, rotateVector(crank, [PEDAL_OFFSET_M, 0, CRANK_LENGTH_M]));
}

export function solveBike(crankTurns: number): BikeSkeleton {
  const spinAbout = (axle: Vector, turns: number) =>
    createBoneTransform(axle, axle, createRotation({ leanDeg: 360 * turns }));
  const getLeftPedal = (turns: number) => mirrorToSide(getPedal(turns + 0.5), 'left');
  return {
    frame: { rotation: NO_ROTATION, translation: [0, 0, 0] },
    frontWheel: spinAbout(FRONT_HUB, crankTurns * WHEEL_TURNS_PER_CRANK_TURN),
    rearWheel: spinAbout(REAR_HUB, crankTurns * WHEEL_TURNS_PER_CRANK_TURN),
    crank: spinAbout(BOTTOM_BRACKET, crankTurns),
    leftPedal: createBoneTransform(getLeftPedal(0), getLeftPedal(crankTurns), NO_ROTATION),
    rightPedal: createBoneTransform(getPedal(0), getPedal(crankTurns), NO_ROTATION),
  };
}
