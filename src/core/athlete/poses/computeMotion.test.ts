import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LEG_SPORTS } from '../../workout/Workout';
import { getPedal, GRIP } from '../rig/bikeRig';
import { ANKLE, BIND_POSE, BONES, HAND, HEEL_OFFSET, mirrorToSide, SIDES, TOE_OFFSET } from '../rig/bones';
import { getJoint, transformPoint } from '../rig/Skeleton';
import { addVectors, lerpVectors, subtractVectors } from '../rig/vectors';
import { CLEAT_OFFSET } from './bikePoses';
import { computeMotion, CYCLE_S } from './computeMotion';

const ACTIONS = ['move', 'stand', 'celebrate'];
const ACTIVITIES = ACTIONS.flatMap((action) => LEG_SPORTS.map((sport) => ({ action, sport })));
const MILLIMETRE_M = 0.001;

const getDistanceM = (first, second) => Math.hypot(...subtractVectors(first, second));
const getHand = ({ skeleton }, side) => transformPoint(skeleton[`${side}Forearm`], mirrorToSide(HAND, side));
const getFootPoint = ({ skeleton }, side, offset) =>
  transformPoint(skeleton[`${side}Foot`], mirrorToSide(addVectors(ANKLE, offset), side));
const listSolePoints = (motion) =>
  SIDES.flatMap((side) => [HEEL_OFFSET, TOE_OFFSET].map((offset) => getFootPoint(motion, side, offset)));
const getLowestSoleM = (motion) => Math.min(...listSolePoints(motion).map(([, , z]) => z));

function listBodyPoints(motion) {
  return [
    ...BONES.map((bone) => getJoint(motion.skeleton, bone)),
    ...SIDES.map((side) => getHand(motion, side)),
    ...listSolePoints(motion),
  ];
}

/** How far any point lies from the midpoint of its positions in the previous and the next frame. */
function getLargestJumpM(frames) {
  const jumpsM = frames
    .slice(1, -1)
    .flatMap((points, index) =>
      points.map((point, pointIndex) =>
        getDistanceM(point, lerpVectors(frames[index][pointIndex], frames[index + 2][pointIndex], 0.5)),
      ),
    );
  return Math.max(...jumpsM);
}

function sampleCycle({ action, sport }) {
  const cycleS = CYCLE_S[action === 'move' ? sport : action];
  return Array.from({ length: 96 }, (_, index) =>
    computeMotion([{ action, sport, startS: 0 }], (index / 96) * cycleS),
  );
}

/** Any moment of up to six clips, most of them shorter than a blend. */
const anyMotion = fc
  .tuple(
    fc.array(fc.constantFrom(...ACTIVITIES), { minLength: 1, maxLength: 6 }),
    fc.integer({ min: 10, max: 700 }),
    fc.integer({ min: 0, max: 3000 }),
  )
  .map(([activities, clipMs, videoMs]) =>
    computeMotion(
      activities.map((activity, index) => ({ ...activity, startS: (index * clipMs) / 1000 })),
      videoMs / 1000,
    ),
  );
const assertForAnyMotion = (check) => fc.assert(fc.property(anyMotion, check), { seed: 7, numRuns: 300 });

describe.each(SIDES)('on the bike, the %s', (side) => {
  test('foot stays on its pedal through the whole cycle', () => {
    const bindPedal = mirrorToSide(getPedal(side === 'right' ? 0 : 0.5), side);
    for (const motion of sampleCycle({ action: 'move', sport: 'ride' })) {
      const pedal = transformPoint(motion.bike[`${side}Pedal`], bindPedal);
      expect(getDistanceM(getFootPoint(motion, side, CLEAT_OFFSET), pedal)).toBeLessThan(MILLIMETRE_M);
      expect(getDistanceM(transformPoint(motion.bike.crank, bindPedal), pedal)).toBeLessThan(MILLIMETRE_M);
    }
  });

  test.each(['move', 'stand'])('hand stays on the handlebar through the whole %s cycle', (action) => {
    for (const motion of sampleCycle({ action, sport: 'ride' })) {
      expect(getDistanceM(getHand(motion, side), mirrorToSide(GRIP, side))).toBeLessThan(MILLIMETRE_M);
    }
  });
});

test('the cranks stand still during a rest', () => {
  const clips = [
    { action: 'move', sport: 'ride', startS: 0 },
    { action: 'stand', sport: 'ride', startS: 1 },
  ];
  expect(computeMotion(clips, 2.4).bike).toEqual(computeMotion(clips, 2).bike);
});

test.each(ACTIVITIES)('no foot goes under the ground in $action, $sport', (activity) => {
  expect(Math.min(...sampleCycle(activity).map(getLowestSoleM))).toBeGreaterThan(-MILLIMETRE_M);
});

test('no foot goes under the ground in a blend', () => {
  assertForAnyMotion((motion) => getLowestSoleM(motion) > -MILLIMETRE_M);
});

test('a walker always has a foot on the ground', () => {
  expect(Math.max(...sampleCycle({ action: 'move', sport: 'walk' }).map(getLowestSoleM))).toBeLessThan(0.01);
});

test('a runner both lands and has both feet in the air', () => {
  const heightsM = sampleCycle({ action: 'move', sport: 'run' }).map(getLowestSoleM);
  expect(Math.min(...heightsM)).toBeLessThan(MILLIMETRE_M);
  expect(Math.max(...heightsM)).toBeGreaterThan(0.05);
});

test('limbs keep their length', () => {
  assertForAnyMotion(({ skeleton }) => {
    for (const [bone, { parent, joint }] of Object.entries(BIND_POSE)) {
      if (!parent) continue;
      const lengthM = getDistanceM(getJoint(skeleton, bone), getJoint(skeleton, parent));
      expect(lengthM).toBeCloseTo(getDistanceM(joint, BIND_POSE[parent].joint), 6);
    }
  });
});

test.each(ACTIVITIES)('no joint jumps between frames in a change from $action, $sport', (from) => {
  const fps = 60;
  for (const [index, to] of ACTIVITIES.entries()) {
    // Each change starts at another phase of the cycles.
    const changeS = 1 + index * 0.137;
    const clips = [
      { ...from, startS: 0 },
      { ...to, startS: changeS },
    ];
    const frames = Array.from({ length: fps }, (_, frameIndex) =>
      listBodyPoints(computeMotion(clips, changeS - 0.5 + frameIndex / fps)),
    );
    expect(getLargestJumpM(frames), `to ${to.action}, ${to.sport}`).toBeLessThan(0.04);
  }
});

test('the sport changes with each leg of a triathlon', () => {
  const clips = ['swim', 'ride', 'run'].map((sport, index) => ({
    action: 'move',
    sport,
    startS: 10 * index,
  }));
  expect([5, 15, 25].map((videoS) => computeMotion(clips, videoS))).toMatchObject([
    { sport: 'swim', swimWeight: 1, bikeWeight: 0 },
    { sport: 'ride', swimWeight: 0, bikeWeight: 1 },
    { sport: 'run', swimWeight: 0, bikeWeight: 0 },
  ]);
});

test.each(LEG_SPORTS)('a celebration after a %s holds both hands above the neck', (sport) => {
  for (const motion of sampleCycle({ action: 'celebrate', sport })) {
    const lowerHandM = Math.min(...SIDES.map((side) => getHand(motion, side)[2]));
    expect(lowerHandM).toBeGreaterThan(getJoint(motion.skeleton, 'head')[2]);
  }
});
