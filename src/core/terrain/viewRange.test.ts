import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ASPECT_RATIOS } from '../basics/frameGeometry';
import { getCameraAxes, getFocalLength } from '../geo/CameraPose';
import { getMaxSkyFraction, getViewRange } from './viewRange';

const WIDEST_ASPECT_RATIO = ASPECT_RATIOS['16:9'];

function buildPose(pitchDeg, focusDistanceM, verticalFovDeg = 62) {
  const eye = { xM: 0, yM: 0, zM: focusDistanceM * Math.cos((pitchDeg * Math.PI) / 180) };
  return { eye, headingDeg: 0, pitchDeg, verticalFovDeg, focusDistanceM };
}

test('below the sky, the edge of the widest frame meets the lowest ground within range', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 80 }),
      fc.integer({ min: 200, max: 500_000 }),
      fc.integer({ min: 20, max: 66 }),
      fc.integer({ min: -3000, max: 0 }),
      (pitchDeg, focusDistanceM, verticalFovDeg, minHeightM) => {
        const pose = buildPose(pitchDeg, focusDistanceM, verticalFovDeg);
        const { right, up, forward } = getCameraAxes(0, pitchDeg);
        const aboveCenter = 0.5 - getMaxSkyFraction(pose, minHeightM);
        const ray = forward.map(
          (value, axis) =>
            value * getFocalLength(verticalFovDeg, 1) +
            up[axis] * aboveCenter +
            (right[axis] * WIDEST_ASPECT_RATIO) / 2,
        );
        const rangeM = (Math.hypot(...ray) * (minHeightM - pose.eye.zM)) / ray[2];
        expect(rangeM).toBeGreaterThan(0);
        expect(rangeM).toBeLessThan(getViewRange(pose).farM);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});

test('a view straight down has no sky', () => {
  expect(getMaxSkyFraction(buildPose(0, 1000), 0)).toBe(0);
});
