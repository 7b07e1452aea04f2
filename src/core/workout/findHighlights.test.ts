import { expect, test } from 'vitest';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { interpolateSeries } from '../basics/interpolation';
import { findHighlights } from './findHighlights';

const HILL_RUN = buildWorkout({
  elevationM: ({ distanceM }) => interpolateSeries([900, 2700, 4500], [500, 644, 500], distanceM),
});
const findByKind = (workout, kind, endS = 1800) =>
  findHighlights(workout, [{ startS: 0, endS }]).filter((highlight) => highlight.kind === kind);

test('a flat route has no peak', () => {
  expect(findByKind(buildWorkout(), 'peak')).toEqual([]);
});

test('a climb excludes the flat approach and is marked at its top', () => {
  expect(findByKind(HILL_RUN, 'climb')).toEqual([
    {
      kind: 'climb',
      workoutS: expect.closeTo(900, -1),
      value: expect.closeTo(144, -1),
      lengthM: expect.closeTo(1800, -2),
    },
  ]);
});

test('the peak is the highest visible point', () => {
  expect(findByKind(HILL_RUN, 'peak', 600)).toEqual([
    { kind: 'peak', workoutS: 600, value: expect.closeTo(572, 0) },
  ]);
});

test('a route without times has no top speed', () => {
  expect(findByKind(buildWorkout({ hasTimes: false }), 'maxSpeed')).toEqual([]);
});
