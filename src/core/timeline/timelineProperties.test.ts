import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { buildStoryboardInput } from '../../../test/builders/buildStoryboard';
import { buildLapPath } from '../../../test/builders/buildWaypointPath';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { listCards } from '../../../test/storyboard/measureStoryboard';
import { containsTime } from '../basics/intervals';
import { TIER_LIMITS } from '../entitlement/tiers';
import { estimateLength } from '../project/estimateLength';
import { getEditedWorkout } from '../project/getEditedWorkout';
import { setAutoLength, setFixedLength, setSpeedup } from '../project/lengthEdits';
import { setTrim } from '../project/routeEdits';
import { compileStoryboard } from '../storyboard/compileStoryboard';
import { getWorkoutRange } from '../workout/analyzeRange';
import { LEG_SPORTS } from '../workout/Workout';
import { toWorkoutTime } from './Timeline';

const SAMPLING = { seed: 20_260_614, numRuns: 150, unbiased: true };
const TOLERANCE_S = 1e-6;

const fraction = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
const leg = fc.record({
  sport: fc.constantFrom(...LEG_SPORTS),
  durationS: fc.integer({ min: 200, max: 3000 }),
  hasPositions: fc.constantFrom(true, true, true, false),
});
const recording = fc.record({
  legs: fc
    .array(leg, { minLength: 1, maxLength: 3 })
    .filter((legs) => legs.some(({ hasPositions, durationS }) => hasPositions && durationS > 1500))
    .map((legs) => legs.flatMap((entry) => [{ sport: 'transition', durationS: 80 }, entry]).slice(1)),
  stops: fc
    .uniqueArray(fc.integer({ min: 0, max: 12 }), { maxLength: 8 })
    .map((slots) => slots.map((slot) => ({ startS: 500 * slot, durationS: 40 + ((slot * 97) % 300) }))),
  path: fc.constantFrom('line', 'loop', 'outAndBack', 'hairpins', buildLapPath(1500)),
  startAt: fc.constantFrom('2026-06-14T07:00:00Z', '2026-06-14T07:04:10Z', '2026-05-01T18:00:00Z'),
});
const scenario = fc.record({
  owner: recording,
  crew: fc.array(recording, { maxLength: 2 }),
  trim: fc.option(fc.tuple(fraction, fraction), { freq: 2 }),
  photoFractions: fc.oneof(fc.constant([]), fc.array(fraction, { maxLength: 30, size: 'max' })),
  setLength: fc.oneof(
    fc.constant(setAutoLength()),
    fc.integer({ min: 10, max: 90 }).map(setFixedLength),
    fc.integer({ min: 30, max: 900 }).map(setSpeedup),
  ),
  choices: fc.record({
    privacyM: fc.constantFrom(0, 200, 500),
    skipStops: fc.boolean(),
    highlightEmphasis: fc.constantFrom(0, 0.6, 1),
  }),
});

function buildCase({ owner, crew, trim, photoFractions, setLength, choices }) {
  const sensors = {
    intervalS: 10,
    elevationM: ({ distanceM }) => 600 + 90 * Math.sin(distanceM / 700),
    heartRateBpm: ({ timeS }) => 150 + 20 * Math.sin(timeS / 900),
  };
  const workout = buildWorkout({ ...owner, ...sensors });
  const { endS } = getWorkoutRange(workout);
  const photos = photoFractions.map((share, index) => ({
    id: `${index}`,
    assetId: 'user:a.jpg',
    aspectRatio: 1,
    caption: '',
    workoutS: share * endS,
  }));
  const crewWorkouts = crew.map((member) => buildWorkout({ ...member, ...sensors, path: owner.path }));
  const input = buildStoryboardInput({ workout, crewWorkouts, project: { ...choices, photos } });
  const [startShare, endShare] = trim?.sort((a, b) => a - b) ?? [0, 1];
  const project = setLength(
    setTrim(workout, { startS: startShare * endS, endS: endShare * endS })(input.project),
  );
  const storyboard = compileStoryboard({ ...input, project });
  return {
    project,
    workout,
    storyboard,
    timeline: storyboard.timeline,
    range: getEditedWorkout(project, workout).range,
  };
}

let cases: ReturnType<typeof buildCase>[];
beforeAll(() => {
  cases = fc.sample(scenario, SAMPLING).map(buildCase);
}, 60_000);

const listSteps = (values: readonly number[]) => values.slice(1).map((value, index) => value - values[index]);

test('the travel phase covers the whole trim, with no gap', () => {
  for (const { timeline, range } of cases) {
    expect([timeline.clock.videoS[0], timeline.clock.videoS.at(-1)]).toEqual([0, timeline.durationS]);
    expect(toWorkoutTime(timeline, timeline.introS)).toBe(range.startS);
    expect(toWorkoutTime(timeline, timeline.durationS - timeline.outroS)).toBe(range.endS);
  }
});

test('time never runs backwards', () => {
  for (const { timeline } of cases) {
    expect(Math.min(...listSteps(timeline.clock.videoS))).toBeGreaterThan(0);
    expect(Math.min(...listSteps(timeline.clock.workoutS))).toBeGreaterThanOrEqual(0);
  }
});

test('the times of every path strictly increase', () => {
  for (const { storyboard } of cases) {
    expect(Math.min(...storyboard.routes.paths.flatMap(({ timeS }) => listSteps(timeS)))).toBeGreaterThan(0);
  }
});

test('the timeline is exactly as long as the estimate', () => {
  for (const { timeline, project, workout } of cases) {
    expect(timeline.durationS).toBe(
      estimateLength(project, workout, TIER_LIMITS.free.maxDurationS).durationS,
    );
  }
});

test('cards lie within the travel phase, in order and without overlap', () => {
  for (const { timeline } of cases) {
    const edgesS = timeline.cards.flatMap(({ startS, endS }) => [startS, endS]);
    const stepsS = listSteps([timeline.introS, ...edgesS, timeline.durationS - timeline.outroS]);
    expect(Math.min(...stepsS)).toBeGreaterThan(-TOLERANCE_S);
    expect(timeline.cards.filter(({ startS, endS }) => endS <= startS)).toEqual([]);
  }
});

test('every transition within the trim gets a card', () => {
  for (const { storyboard } of cases) {
    const transitions = storyboard.overlay.summary.segments.filter(({ kind }) => kind !== 'leg');
    expect(listCards(storyboard, 'T1', 'T2')).toHaveLength(transitions.length);
  }
});

test('every photo within the trim gets a card in a video of 30 s or more', () => {
  for (const { storyboard, project, range } of cases) {
    if (storyboard.timeline.durationS < 30) continue;
    const photos = project.photos.filter(({ workoutS }) => containsTime(range, workoutS));
    expect(listCards(storyboard, 'photo')).toHaveLength(photos.length);
  }
});

test('the camera stays with an athlete for at least 2 s', () => {
  for (const { timeline } of cases) {
    expect(Math.min(...listSteps(timeline.follows.map(({ startS }) => startS)))).toBeGreaterThanOrEqual(2);
  }
});

test('a storyboard holds only finite numbers', () => {
  for (const { storyboard } of cases) {
    const faultyKeys: string[] = [];
    JSON.stringify(storyboard, (key, value) => {
      if (typeof value === 'number' && !Number.isFinite(value)) faultyKeys.push(key);
      return value;
    });
    expect(faultyKeys).toEqual([]);
  }
});
