import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildFit } from '../../../test/builders/buildFit';
import { offsetPosition } from '../../../test/builders/buildRecording';
import { buildStoryboard, buildStoryboardInput } from '../../../test/builders/buildStoryboard';
import { buildWaypointPath } from '../../../test/builders/buildWaypointPath';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { editSamples, moveSample } from '../../../test/builders/editSamples';
import { moveHiddenPoints } from '../../../test/builders/moveHiddenPoints';
import {
  getTrueEnds,
  listCards,
  measureClearanceM,
  measureEndGapsM,
} from '../../../test/storyboard/measureStoryboard';
import { clamp } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import { readWorkout } from '../formats/readWorkout';
import { isRouteFullyHidden } from '../project/privacyChoice';
import { listPathBreaks } from '../route/pathIntervals';
import { LINK } from '../workout/Track';
import { compileStoryboard } from './compileStoryboard';

const SEED = 20_260_614;
const HOME = { latDeg: 46.97, lonDeg: 9.81 };

const privacySeed = fc.noBias(fc.integer({ min: 0, max: 0xffff_ffff }));
const createWaypoint = (rangeM: number) =>
  fc.noBias(fc.tuple(fc.integer({ min: -rangeM, max: rangeM }), fc.integer({ min: -rangeM, max: rangeM })));

/** Leaves home after a warm-up outside the door, may call at home on the way, and ends there. */
const homeRun = fc
  .record({
    warmUp: fc.array(createWaypoint(80), { maxLength: 10 }),
    outings: fc.array(fc.array(createWaypoint(1200), { minLength: 2, maxLength: 3 }), {
      minLength: 1,
      maxLength: 2,
    }),
    intervalS: fc.constantFrom(2, 5, 15),
  })
  .map(({ warmUp, outings, intervalS }) => ({
    ...buildWaypointPath([[0, 0], ...warmUp, ...outings.flatMap((outing) => [...outing, [0, 0] as const])]),
    intervalS,
    elevationM: ({ distanceM }) => 500 + 70 * Math.sin(distanceM / 900),
    heartRateBpm: ({ timeS }) => 150 + 20 * Math.cos(timeS / 200),
  }));

const scenario = fc
  .record({ owner: homeRun, friend: fc.option(homeRun, { freq: 2 }), door: createWaypoint(900), privacySeed })
  .map(({ owner, friend, door, privacySeed }) => ({
    workout: buildWorkout({ ...owner, start: HOME }),
    crewWorkouts: friend ? [buildWorkout({ ...friend, start: offsetPosition(HOME, ...door) })] : [],
    privacySeed,
  }));

test.each([200, 300, 500])('a route that simply leaves loses exactly %i m at each end', (privacyM) => {
  const workout = buildWorkout({ intervalS: 7 });
  fc.assert(
    fc.property(privacySeed, (seed) => {
      const storyboard = buildStoryboard({ workout, project: { privacyM }, privacySeed: seed });
      const { startM, finishM } = measureEndGapsM(storyboard, workout);
      expect(Math.abs(startM - privacyM)).toBeLessThan(1);
      expect(Math.abs(finishM - privacyM)).toBeLessThan(1);
    }),
    { seed: SEED, numRuns: 30 },
  );
});

test('with the zone off the line reaches both true ends', () => {
  const workout = buildWorkout();
  const { startM, finishM } = measureEndGapsM(
    buildStoryboard({ workout, project: { privacyM: 0 } }),
    workout,
  );
  expect(Math.max(startM, finishM)).toBeLessThan(0.2);
});

test('the zone is measured from the recording, not from the trim', () => {
  const workout = buildWorkout({ speedMps: 3 });
  const getStartGapM = (startS: number) =>
    measureEndGapsM(buildStoryboard({ workout, project: { trim: { startS, endS: 1800 } } }), workout).startM;
  expect(getStartGapM(50)).toBeCloseTo(300, 0);
  expect(getStartGapM(200)).toBeCloseTo(600, 0);
});

test("nothing is drawn within a third of privacyM of anyone's start or finish", () => {
  fc.assert(
    fc.property(scenario, fc.constantFrom(200, 300, 500), (overrides, privacyM) => {
      const input = buildStoryboardInput({ ...overrides, project: { privacyM } });
      fc.pre(!isRouteFullyHidden(input));
      const storyboard = compileStoryboard(input);
      const ends = [input.workout, ...input.crewWorkouts].flatMap((workout) =>
        Object.values(getTrueEnds(workout)),
      );
      for (const end of ends) expect(measureClearanceM(storyboard, end)).toBeGreaterThan(privacyM / 3);
    }),
    { seed: SEED, numRuns: 80 },
  );
});

test('the storyboard does not depend on where hidden points lie', () => {
  fc.assert(
    fc.property(
      scenario,
      fc.constantFrom('undecided', 'show'),
      fc.nat(),
      (overrides, privacyPasses, photoS) => {
        const photos = [
          { id: 'photo', assetId: 'user:a.jpg', aspectRatio: 1, caption: '', workoutS: photoS % 200 },
        ];
        const input = buildStoryboardInput({ ...overrides, project: { privacyPasses, photos } });
        fc.pre(!isRouteFullyHidden(input));
        const moved = moveHiddenPoints(input);
        fc.pre(
          moved.workout.track.lonDeg.some((lonDeg, index) => lonDeg !== input.workout.track.lonDeg[index]),
        );
        expect(JSON.stringify(compileStoryboard(moved))).toBe(JSON.stringify(compileStoryboard(input)));
      },
    ),
    { seed: SEED, numRuns: 60 },
  );
});

test('two files that start from different doors give the same line', () => {
  const buildRoutes = (doorEastM: number) => {
    const path = buildWaypointPath([
      [doorEastM, 0],
      [0, 0],
      [0, 4002],
    ]);
    return buildStoryboard({ workout: buildWorkout(path), project: { privacyPasses: 'show' } }).routes;
  };
  expect(buildRoutes(-150)).toEqual(buildRoutes(150));
});

test('a pass between two distant points is hidden although neither is in the circle', () => {
  const path = buildWaypointPath([
    [0, 0],
    [0, 900],
    [450, 900],
    [450, 0],
    [-1350, 0],
  ]);
  const workout = buildWorkout({ ...path, intervalS: 150, hasTimes: false });
  expect(measureClearanceM(buildStoryboard({ workout }), getTrueEnds(workout).start)).toBeGreaterThan(100);
});

test('a recording that opens at a stale position still hides the real start', () => {
  const warmUp = [
    [60, 0],
    [60, 60],
    [0, 60],
    [0, 0],
  ] as const;
  const workout = buildWorkout(buildWaypointPath([[0, 0], ...warmUp, ...warmUp, [0, 3000]]));
  const track = {
    ...workout.track,
    latDeg: workout.track.latDeg.with(0, 47.5),
    link: workout.track.link.with(1, LINK.none),
  };
  expect(measureClearanceM(buildStoryboard({ workout: { ...workout, track } }), HOME)).toBeGreaterThan(100);
});

test.each([90, 10_800])(
  'a stale first fix 700 m away and %i s earlier does not expose the real start',
  (ageS) => {
    const recording = editSamples({ start: HOME }, (sample, index) =>
      index === 0 ? { ...moveSample(sample, 700), epochMs: sample.epochMs - 1000 * ageS } : undefined,
    );
    expect(measureClearanceM(buildStoryboard({ workout: buildWorkout(recording) }), HOME)).toBeGreaterThan(
      100,
    );
  },
);

test('files that differ only in where their hidden points lie give the same storyboard', async () => {
  const run = { intervalS: 2, stops: [{ startS: 20, durationS: 200 }], heartRateBpm: 150 };
  /** The first 150 m, with a stop among them, approach the same corner from `bearingRad`. */
  async function compileFile(bearingRad: number) {
    const getPosition = (distanceM: number) => {
      const beforeCornerM = Math.max(0, 150 - distanceM);
      return {
        eastM: beforeCornerM * Math.sin(bearingRad),
        northM: Math.max(0, distanceM - 150) + beforeCornerM * Math.cos(bearingRad),
      };
    };
    const recording = editSamples(
      { ...run, path: getPosition, elevationM: ({ distanceM }) => 500 + distanceM / 50 },
      (_sample, index) => ({
        distanceM: 6 * (index - clamp(index - 10, 0, 100)),
      }),
    );
    const { value: workout } = await readWorkout(buildFit(recording));
    return buildStoryboard({ workout, project: { privacyPasses: 'show' } });
  }
  const expected = await compileFile(Math.PI);
  const property = fc.asyncProperty(fc.noBias(fc.nat(359)), async (bearingDeg) => {
    expect(await compileFile(bearingDeg * RADIANS_PER_DEGREE)).toEqual(expected);
  });
  await fc.assert(property, { seed: SEED, numRuns: 12 });
});

test('the gap of a pass is not centred on the door', () => {
  const workout = buildWorkout(
    buildWaypointPath([
      [0, 0],
      [0, 900],
      [900, 900],
      [900, 0],
      [-1500, 0],
    ]),
  );
  const passS = 3600 / 3;
  const [gap] = listPathBreaks(buildStoryboard({ workout, privacySeed: 0x8000_4000 }).routes.paths[0]);
  expect(Math.abs((gap.startS + gap.endS) / 2 - passS) * 3).toBeGreaterThan(30);
});

test('the counters include the hidden ends', () => {
  const { routes, overlay } = buildStoryboard({ workout: buildWorkout({ durationS: 1000, speedMps: 3 }) });
  expect(overlay.summary.totals.distanceM).toBeCloseTo(3000, 0);
  expect(routes.series.distanceM.at(-1)).toBeCloseTo(3000, 0);
});

test('the peak is chosen from the visible route', () => {
  const workout = buildWorkout({
    durationS: 1000,
    speedMps: 3,
    elevationM: ({ distanceM }) => distanceM / 50,
  });
  const [peak] = listCards(buildStoryboard({ workout }), 'peak');
  expect(peak.elevationM).toBeCloseTo(2700 / 50, 0);
});
