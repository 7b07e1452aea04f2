import { expect, test } from 'vitest';
import { computeYawDeg, PORTRAIT_YAW_DEG } from './computeYawDeg';

test.each([
  [0, 0],
  [90, 90],
  [180, 180],
  [270, -90],
])('a heading of %i degrees gives a yaw of %i', (headingDeg, yawDeg) => {
  expect(computeYawDeg(headingDeg, { viewerWeight: 0 })).toBeCloseTo(yawDeg);
});

test.each([0, 100, 200, 300])('a celebration faces the viewer from a heading of %i degrees', (headingDeg) => {
  expect(computeYawDeg(headingDeg, { viewerWeight: 1 })).toBeCloseTo(PORTRAIT_YAW_DEG);
});
