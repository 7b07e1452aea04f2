import { expect, test } from 'vitest';
import { buildRecording } from '../../../test/builders/buildRecording';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { editSamples, moveSample } from '../../../test/builders/editSamples';
import { LINK } from './Track';

const WALK = { sport: 'walk', durationS: 1000, speedMps: 1.4 } as const;
const countLinks = (workout, link) => workout.track.link.slice(1).filter((value) => value === link).length;

test('0,0 points are dropped', () => {
  const workout = buildWorkout(
    editSamples(WALK, (_sample, index) => (index < 200 ? { latDeg: 0, lonDeg: 0 } : undefined)),
  );
  expect(workout.recordedPointCount).toBe(801);
});

test('points on the prime meridian are kept', () => {
  expect(buildWorkout({ ...WALK, start: { latDeg: 51.47, lonDeg: 0 } }).recordedPointCount).toBe(1001);
});

test.each([
  { name: 'one point', startIndex: 500, count: 1, offsetM: 100 },
  { name: 'ten points', startIndex: 500, count: 10, offsetM: 600 },
  { name: 'the sixth point', startIndex: 5, count: 1, offsetM: 600 },
  { name: 'the first points', startIndex: 0, count: 2, offsetM: 40_000 },
  { name: 'the last point', startIndex: 1000, count: 1, offsetM: 40_000 },
])('a spike of $name adds no distance and no top speed', ({ startIndex, count, offsetM }) => {
  const isSpike = (index) => index >= startIndex && index < startIndex + count;
  const workout = buildWorkout(
    editSamples(WALK, (sample, index) => (isSpike(index) ? moveSample(sample, offsetM) : undefined)),
  );
  expect(workout.recordedPointCount).toBe(1001 - count);
  expect(workout.analysis.totals.distanceM).toBeCloseTo(1400, -1);
  expect(workout.analysis.totals.maxSpeedMps).toBeCloseTo(1.4, 1);
});

test('a fast descent after a slow climb is no spike', () => {
  const legs = [
    { sport: 'ride', durationS: 3000, speedMps: 2 },
    { sport: 'ride', durationS: 250, speedMps: 22 },
  ];
  const workout = buildWorkout({ legs, intervalS: 5 });
  expect(workout.analysis.totals.distanceM).toBeCloseTo(11_500, -1);
  expect(workout.analysis.totals.maxSpeedMps).toBeCloseTo(22, 1);
});

test('a track that jitters all the way is smoothed to near its true length', () => {
  const workout = buildWorkout(
    editSamples(WALK, (sample, index) => moveSample(sample, 9 * Math.sin(Math.floor(index / 6) ** 2))),
  );
  expect(workout.analysis.totals.distanceM / 1400).toBeCloseTo(1, 1);
});

test('a route across longitude 180 is continuous', () => {
  const start = { latDeg: -16.8, lonDeg: 179.995 };
  const { track, analysis } = buildWorkout({ ...WALK, start, path: (eastM) => ({ eastM, northM: 0 }) });
  expect(track.lonDeg.at(-1) - track.lonDeg[0]).toBeCloseTo(0.0132, 3);
  expect(analysis.totals.distanceM).toBeCloseTo(1400, 0);
});

test('a tunnel is a dashed gap that counts as distance', () => {
  const workout = buildWorkout(
    editSamples(WALK, (_sample, index) => (index > 300 && index < 600 ? null : undefined)),
  );
  expect(countLinks(workout, LINK.gap)).toBe(1);
  expect(workout.analysis.totals.distanceM).toBeCloseTo(1400, 0);
});

test('a big jump between two sections is neither drawn nor counted', () => {
  const workout = buildWorkout(
    editSamples(WALK, (sample, index) =>
      index < 500
        ? undefined
        : { ...moveSample(sample, 5000), epochMs: sample.epochMs + 3_600_000, startsSection: index === 500 },
    ),
  );
  expect(countLinks(workout, LINK.none)).toBe(1);
  expect(workout.analysis.totals.distanceM).toBeCloseTo(1400, -1);
});

test('a tracker that reports every ten minutes draws a solid line', () => {
  const workout = buildWorkout({ ...WALK, durationS: 12_000, intervalS: 600 });
  expect(countLinks(workout, LINK.solid)).toBe(20);
});

test('a position that is updated only every ten seconds keeps the bends', () => {
  const ride = buildRecording({ sport: 'ride', durationS: 500, speedMps: 5, path: 'hairpins' });
  const workout = buildWorkout(
    editSamples(ride, (_sample, index) => moveSample(ride.samples[index - (index % 10)], 0)),
  );
  expect(workout.analysis.totals.distanceM).toBeCloseTo(2500, -1);
});

test('a spike right after a held position is still a spike', () => {
  const walk = { ...WALK, stops: [{ startS: 480, durationS: 20 }] };
  const workout = buildWorkout(
    editSamples(walk, (sample, index) => (index === 500 ? moveSample(sample, 1000) : undefined)),
  );
  expect(workout.analysis.totals.distanceM).toBeCloseTo(1.4 * 980, -1);
});
