import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unwrapAngleDeg } from '../../basics/unwrapAngleDeg';
import { computeCartoonYawDeg, computeFigureYawDeg, PORTRAIT_YAW_DEG } from './computeYawDeg';

const FPS = 60;
const CLIPS = [
  { startS: 0, action: 'move', sport: 'run' },
  { startS: 2, action: 'stand', sport: 'run' },
  { startS: 4, action: 'move', sport: 'run' },
  { startS: 4.4, action: 'celebrate', sport: 'run' },
];

function measureMaxStepDeg(getYawDeg) {
  const yawsDeg = Array.from({ length: 6 * FPS }, (_value, index) => getYawDeg(index / FPS));
  return Math.max(
    ...yawsDeg.slice(1).map((yawDeg, index) => Math.abs(unwrapAngleDeg(yawDeg - yawsDeg[index], 0))),
  );
}

test.each([
  [0, 0],
  [90, 90],
  [180, 180],
  [270, -90],
])('a heading of %i degrees gives a yaw of %i', (headingDeg, yawDeg) => {
  expect(computeFigureYawDeg(() => headingDeg, CLIPS, 1)).toBeCloseTo(yawDeg);
});

test.each([0, 100, 200, 300])('a celebration faces the viewer from a heading of %i degrees', (headingDeg) => {
  const yawDeg = computeFigureYawDeg(() => headingDeg, CLIPS, 6);
  expect(unwrapAngleDeg(yawDeg, 0)).toBeCloseTo(PORTRAIT_YAW_DEG);
});

test('the 3D figure turns to the viewer without a jump, however its heading changes meanwhile', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 359 }),
    fc.integer({ min: -120, max: 120 }),
    (startDeg, turnDegPerS) => {
      const getHeadingDeg = (videoS) => startDeg + turnDegPerS * videoS;
      expect(measureMaxStepDeg((videoS) => computeFigureYawDeg(getHeadingDeg, CLIPS, videoS))).toBeLessThan(
        15,
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  [0, 90],
  [350, 90],
  [270, -90],
])('a heading of %i degrees gives the 2D figure a yaw of %i', (headingDeg, yawDeg) => {
  expect(computeCartoonYawDeg(() => headingDeg, 1.1)).toBe(yawDeg);
});

test('the 2D figure flips over several frames when its heading reverses at once', () => {
  const getHeadingDeg = (videoS) => (videoS < 3.1 ? 90 : 270);
  expect(measureMaxStepDeg((videoS) => computeCartoonYawDeg(getHeadingDeg, videoS))).toBeLessThan(20);
});
