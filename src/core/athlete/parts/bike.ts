import type { Vector } from '../../geo/CameraPose';
import {
  BOTTOM_BRACKET,
  FRONT_HUB,
  getPedal,
  GRIP,
  REAR_HUB,
  WHEEL_RADIUS_M,
  type BikeBone,
} from '../rig/bikeRig';
import { mirrorToSide, SIDES, type Side } from '../rig/bones';
import { addVectors } from '../rig/vectors';
import { CHARCOAL, WHITE, type Tint } from './Part';

interface BikePiece {
  readonly bone: BikeBone;
  readonly tint: Tint;
}

/** A tube with round ends that runs smoothly through `points`. */
export interface BikeTube extends BikePiece {
  readonly points: readonly Vector[];
  readonly radiusM: number;
}

/** A torus about the x axis, whose cross-section is an ellipse. */
export interface BikeRing extends BikePiece {
  readonly center: Vector;
  readonly radiusM: number;
  readonly halfDepthM: number;
  readonly halfWidthM: number;
}

const STEEL = '#B4BAC4';
const CHAIN = '#4A4F5A';
const SPOKE_COUNT = 5;
const SEAT_CLUSTER: Vector = [0, -0.215, 0.7];
const HEAD_TUBE_TOP: Vector = [0, 0.365, 0.8];
const HEAD_TUBE_BOTTOM: Vector = [0, 0.4, 0.7];
const STEM: Vector = [0, 0.385, 0.9];

function createTube(
  tint: Tint,
  radiusM: number,
  points: readonly Vector[],
  bone: BikeBone = 'frame',
): BikeTube {
  return { bone, tint, radiusM, points };
}

function listSpokes(bone: BikeBone, hub: Vector): BikeTube[] {
  return Array.from({ length: SPOKE_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / SPOKE_COUNT;
    return createTube(
      STEEL,
      0.007,
      [hub, addVectors(hub, [0, 0.27 * Math.cos(angleRad), 0.27 * Math.sin(angleRad)])],
      bone,
    );
  });
}

function listSideTubes(side: Side): BikeTube[] {
  const [pedalX, pedalY, pedalZ] = getPedal(side === 'right' ? 0 : 0.5);
  const [gripX] = GRIP;
  const rearDropout = addVectors(REAR_HUB, [0.055, 0, 0]);
  const frontDropout = addVectors(FRONT_HUB, [0.05, 0, 0]);
  const axleEnd = addVectors(BOTTOM_BRACKET, [0.065, 0, 0]);
  return [
    createTube('bike', 0.013, [addVectors(SEAT_CLUSTER, [0.018, 0.01, -0.03]), rearDropout]),
    createTube('bike', 0.014, [addVectors(BOTTOM_BRACKET, [0.025, 0, 0]), rearDropout]),
    createTube('bike', 0.017, [HEAD_TUBE_BOTTOM, [0.042, 0.428, 0.63], frontDropout]),
    createTube(STEEL, 0.022, [REAR_HUB, rearDropout]),
    createTube(STEEL, 0.022, [FRONT_HUB, frontDropout]),
    createTube(CHARCOAL, 0.016, [
      STEM,
      [gripX - 0.04, 0.388, 0.9],
      [gripX, 0.45, 0.9],
      [gripX, 0.5, 0.88],
      [gripX, 0.52, 0.835],
      [gripX, 0.5, 0.79],
      [gripX, 0.455, 0.768],
      [gripX, 0.39, 0.765],
    ]),
    createTube(CHARCOAL, 0.026, [
      [0.045, -0.35, 0.885],
      [0, -0.16, 0.872],
    ]),
    createTube(STEEL, 0.02, [BOTTOM_BRACKET, axleEnd]),
    createTube(STEEL, 0.013, [axleEnd, [0.07, pedalY, pedalZ]], 'crank'),
    createTube(
      CHARCOAL,
      0.014,
      [
        [0.08, pedalY, pedalZ],
        [pedalX + 0.04, pedalY, pedalZ],
      ],
      `${side}Pedal`,
    ),
  ].map((tube) => ({ ...tube, points: tube.points.map((point) => mirrorToSide(point, side)) }));
}

function listWheelRings(bone: BikeBone, center: Vector): BikeRing[] {
  return [
    { bone, center, tint: WHITE, radiusM: WHEEL_RADIUS_M - 0.048, halfDepthM: 0.022, halfWidthM: 0.014 },
    { bone, center, tint: CHARCOAL, radiusM: WHEEL_RADIUS_M - 0.019, halfDepthM: 0.019, halfWidthM: 0.022 },
  ];
}

export const BIKE_RINGS: readonly BikeRing[] = [
  ...listWheelRings('rearWheel', REAR_HUB),
  ...listWheelRings('frontWheel', FRONT_HUB),
  {
    bone: 'crank',
    center: addVectors(BOTTOM_BRACKET, [0.048, 0, 0]),
    tint: STEEL,
    radiusM: 0.074,
    halfDepthM: 0.018,
    halfWidthM: 0.006,
  },
];

export const BIKE_TUBES: readonly BikeTube[] = [
  ...listSpokes('rearWheel', REAR_HUB),
  ...listSpokes('frontWheel', FRONT_HUB),
  // The chain's upper and lower runs.
  ...[1, -1].map((sign) =>
    createTube(CHAIN, 0.006, [
      addVectors(BOTTOM_BRACKET, [0.048, 0, 0.09 * sign]),
      addVectors(REAR_HUB, [0.036, 0, 0.025 * sign]),
    ]),
  ),
  createTube(CHARCOAL, 0.015, [SEAT_CLUSTER, [0, -0.272, 0.87]]),
  createTube(CHARCOAL, 0.018, [HEAD_TUBE_TOP, [0, 0.348, 0.87], STEM]),
  createTube('bike', 0.022, [BOTTOM_BRACKET, SEAT_CLUSTER]),
  createTube('bike', 0.022, [addVectors(SEAT_CLUSTER, [0, 0.006, -0.02]), HEAD_TUBE_TOP]),
  createTube('bike', 0.029, [BOTTOM_BRACKET, addVectors(HEAD_TUBE_BOTTOM, [0, -0.012, 0.025])]),
  createTube('bike', 0.028, [HEAD_TUBE_BOTTOM, HEAD_TUBE_TOP]),
  ...SIDES.flatMap(listSideTubes),
];
