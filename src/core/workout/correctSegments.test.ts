import { expect, test } from 'vitest';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { correctSegments } from './correctSegments';

const createLeg = (sport, startS, endS) => ({ kind: 'leg', sport, startS, endS });

test('correcting a run to a ride turns steps back into revolutions', () => {
  const ride = correctSegments(buildWorkout({ cadencePerMin: 85 }), [createLeg('ride', 0, 1800)]);
  expect(ride.analysis.totals.averageCadencePerMin).toBe(85);
});

test('correcting a slow walk to a swim removes its stops', () => {
  const walk = buildWorkout({ sport: 'walk', speedMps: 0.4 });
  expect(walk.analysis.stops).not.toEqual([]);
  expect(correctSegments(walk, [createLeg('swim', 0, 1800)]).analysis).toMatchObject({
    stops: [],
    totals: { movingS: 1800 },
  });
});

test("each of the user's legs gets its own totals", () => {
  const brick = correctSegments(buildWorkout(), [createLeg('ride', 0, 1200), createLeg('run', 1200, 1800)]);
  expect(brick.sport).toBe('multi');
  expect(brick.analysis.segmentTotals.map((totals) => Math.round(totals.distanceM))).toEqual([3600, 1800]);
});
