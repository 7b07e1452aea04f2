import { expect, test } from 'vitest';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { buildRecording } from '../../../test/builders/buildRecording';
import { editSamples } from '../../../test/builders/editSamples';

const RUN = buildRecording({ durationS: 600 });

function expectOriginalRun(recording) {
  const { totals } = buildWorkout(recording).analysis;
  expect(totals.distanceM).toBeCloseTo(1800, -1);
  expect(totals.elapsedS).toBeCloseTo(600, -0.5);
  expect(totals.maxSpeedMps).toBeCloseTo(3, 1);
}

test('neighbouring points with the same time are spread, so the speed stays finite', () => {
  expectOriginalRun(editSamples(RUN, ({ epochMs }) => ({ epochMs: epochMs - (epochMs % 4000) })));
});

test.each([
  { position: 'first', index: 0, year: 1999 },
  { position: 'first', index: 0, year: 2090 },
  { position: 'middle', index: 300, year: 1970 },
  { position: 'middle', index: 300, year: 2090 },
  { position: 'last', index: 600, year: 1970 },
  { position: 'last', index: 600, year: 2090 },
])('a $position point dated $year is dropped', ({ index, year }) => {
  expectOriginalRun(
    editSamples(RUN, (_sample, sampleIndex) =>
      sampleIndex === index ? { epochMs: Date.UTC(year) } : undefined,
    ),
  );
});

test('a clock that is set back an hour loses none of the route', () => {
  expectOriginalRun(
    editSamples(RUN, ({ epochMs }, index) => (index > 200 ? { epochMs: epochMs - 3_600_000 } : undefined)),
  );
});

test('sections that are saved out of order play in time order', () => {
  const { samples } = editSamples(RUN, (_sample, index) => ({ startsSection: index % 400 === 0 }));
  expectOriginalRun({ ...RUN, samples: [...samples.slice(400), ...samples.slice(0, 400)] });
});

test('a track that is saved twice counts once', () => {
  expectOriginalRun({ ...RUN, samples: [...RUN.samples, ...RUN.samples] });
});

test('points that are saved newest first are reversed', () => {
  expectOriginalRun({ ...RUN, samples: [...RUN.samples].reverse() });
});

test('a few points without a time keep their position in the route', () => {
  const workout = buildWorkout(
    editSamples(RUN, (_sample, index) => (index % 7 === 3 ? { epochMs: null } : undefined)),
  );
  expect(workout).toMatchObject({ isTimed: true, recordedPointCount: 601 });
});

test.each([
  { name: 'no times', getEpochMs: () => null },
  { name: 'one shared time', getEpochMs: () => Date.UTC(2026) },
  { name: 'the milliseconds of saving as times', getEpochMs: (index) => Date.UTC(2026) + index },
])('a route with $name flies at a steady pace and hides time and speed', ({ getEpochMs }) => {
  const workout = buildWorkout(editSamples(RUN, (_sample, index) => ({ epochMs: getEpochMs(index) })));
  expect(workout).toMatchObject({ isTimed: false, startAt: null, analysis: { splits: { km: [] } } });
  expect(workout.analysis.totals).toMatchObject({
    elapsedS: null,
    movingS: null,
    averageSpeedMps: null,
    maxSpeedMps: null,
  });
  expect(workout.track.timeS.at(-1)).toBeCloseTo(1800 / 2.8, 0);
});

test('heart rates that are listed after all positions belong to their own times', () => {
  const route = buildRecording();
  const sensor = buildRecording({ hasPositions: false, elevationM: null, intervalS: 5, heartRateBpm: 150 });
  const { totals } = buildWorkout({ ...route, samples: [...route.samples, ...sensor.samples] }).analysis;
  expect(totals).toMatchObject({ elapsedS: expect.closeTo(1800, -1), maxHeartRateBpm: 150 });
});
