import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { editSamples, moveSample } from '../../../test/builders/editSamples';

const getStops = (input) => buildWorkout(input).analysis.stops;

test.each([
  { durationS: 120, expected: [] },
  { durationS: 121, expected: [{ startS: 600, endS: 721 }] },
])('a wait of $durationS s gives $expected.length stops', ({ durationS, expected }) => {
  expect(getStops({ stops: [{ startS: 600, durationS }] })).toEqual(expected);
});

test('a three-minute wait with 3 m of GPS wander is one stop, and adds no distance', () => {
  const offsetM = fc.integer({ min: -300, max: 300 }).map((centimetres) => centimetres / 100);
  const wander = fc.array(fc.tuple(offsetM, offsetM), { minLength: 180, maxLength: 180 });
  const property = fc.property(wander, (offsets) => {
    const run = { durationS: 780, stops: [{ startS: 300, durationS: 180 }] };
    const { analysis } = buildWorkout(
      editSamples(run, (sample, index) => moveSample(sample, ...(offsets[index - 300] ?? [0, 0]))),
    );
    expect(analysis.stops).toHaveLength(1);
    expect(Math.abs(analysis.stops[0].endS - analysis.stops[0].startS - 180)).toBeLessThan(10);
    expect(Math.abs(analysis.totals.distanceM - 1800)).toBeLessThan(30);
  });
  fc.assert(property, { seed: 3, numRuns: 25 });
});

test('the gap of a watch that was paused overnight is a stop, and not moving time', () => {
  const { analysis } = buildWorkout(
    editSamples({}, ({ epochMs }, index) => (index > 900 ? { epochMs: epochMs + 86_400_000 } : undefined)),
  );
  expect(analysis.stops).toEqual([{ startS: 900, endS: 87_301 }]);
  expect(analysis.totals.movingS).toBe(1799);
});

test('a lost fix is no stop while the odometer goes on', () => {
  const recording = editSamples({ path: 'outAndBack' }, (_sample, index) => ({
    distanceM: 3 * index,
    ...(index > 700 && index < 1100 && { latDeg: null, lonDeg: null }),
  }));
  expect(getStops(recording)).toEqual([]);
});

const STEEP_CLIMB = { sport: 'walk', speedMps: 0.3, elevationM: ({ distanceM }) => 2000 + 0.35 * distanceM };

test.each([
  { name: 'a steep climb', options: STEEP_CLIMB },
  {
    name: 'a steep climb sampled every ten minutes',
    options: { ...STEEP_CLIMB, durationS: 14_400, intervalS: 600 },
  },
  { name: 'a slow swim', options: { sport: 'swim', speedMps: 0.4 } },
  {
    name: 'a long transition',
    options: {
      legs: [
        { sport: 'ride', durationS: 600 },
        { sport: 'transition', durationS: 300, speedMps: 0.05 },
        { sport: 'run', durationS: 600 },
      ],
    },
  },
  {
    name: 'a velodrome with laps of 30 s',
    options: {
      sport: 'ride',
      speedMps: 250 / 30,
      path: (distanceM) => ({
        eastM: 39.8 * Math.cos(distanceM / 39.8),
        northM: 39.8 * Math.sin(distanceM / 39.8),
      }),
    },
  },
])('$name is no stop', ({ options }) => {
  expect(getStops(options)).toEqual([]);
});

test('a rest within a steep climb is a stop', () => {
  const stops = getStops({ ...STEEP_CLIMB, stops: [{ startS: 600, durationS: 300 }] });
  expect(stops).toEqual([{ startS: expect.closeTo(600, -1.7), endS: expect.closeTo(900, -1.7) }]);
});

test.each([
  { name: 'paused', editIndoorSample: (index) => (index < 9000 ? null : { latDeg: null, lonDeg: null }) },
  { name: 'left running indoors', editIndoorSample: () => ({ latDeg: null, lonDeg: null }) },
])('the time for which a watch is $name after its last fix is a stop', ({ editIndoorSample }) => {
  const recording = editSamples({ durationS: 9000 }, (_sample, index) =>
    index > 1800 ? editIndoorSample(index) : undefined,
  );
  expect(getStops(recording)).toEqual([{ startS: 1800, endS: 9000 }]);
});

test.each([
  { timerS: 1200, expected: [{ startS: 600, endS: 1200 }] },
  { timerS: 1800, expected: [] },
])('a gap in a swim with a timer of $timerS s gives $expected.length stops', ({ timerS, expected }) => {
  const swim = { sport: 'swim', stops: [{ startS: 600, durationS: 600 }] };
  const recording = editSamples(swim, (_sample, index) => (index > 600 && index < 1200 ? null : undefined));
  expect(getStops({ ...recording, sessions: [{ ...recording.sessions[0], timerS }] })).toEqual(expected);
});
