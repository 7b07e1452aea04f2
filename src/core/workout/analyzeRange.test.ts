import { expect, test } from 'vitest';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { analyzeRange } from './analyzeRange';

const RUN = buildWorkout({
  stops: [{ startS: 600, durationS: 200 }],
  heartRateBpm: ({ timeS }) => 100 + timeS / 20,
});

test('a trim keeps the figures of its own part', () => {
  expect(analyzeRange(RUN, { startS: 500, endS: 1000 }).totals).toMatchObject({
    distanceM: expect.closeTo(900),
    elapsedS: 500,
    movingS: 300,
    maxHeartRateBpm: 150,
  });
});

test('a trim that covers the track changes nothing', () => {
  expect(analyzeRange(RUN, { startS: 0, endS: 1800 })).toBe(RUN.analysis);
});
