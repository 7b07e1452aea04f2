import { expect, test } from 'vitest';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { estimateMaxHeartRateBpm, getZoneDurationsS } from './heartRateZones';

test('zones start at 60, 70, 80 and 90% of the maximum', () => {
  const workout = buildWorkout({
    durationS: 499,
    heartRateBpm: ({ timeS }) => [119, 120, 159, 160, 180][Math.floor(timeS / 100)],
  });
  expect(getZoneDurationsS(workout, null, 200)).toEqual([100, 100, 100, 100, 99]);
});

test("the estimated maximum is never below the workout's own", () => {
  expect(estimateMaxHeartRateBpm(buildWorkout({ heartRateBpm: 201 }))).toBe(201);
});
