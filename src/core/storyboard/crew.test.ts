import { expect, test } from 'vitest';
import { buildStoryboard } from '../../../test/builders/buildStoryboard';
import { buildLapPath, buildWaypointPath } from '../../../test/builders/buildWaypointPath';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { findFloorIndex } from '../basics/interpolation';
import { getFollowedIndex, toVideoTime } from '../timeline/Timeline';

const ROUTE_M = 6000;

const buildRun = (speedMps: number, options = {}) =>
  buildWorkout({ speedMps, durationS: Math.round(ROUTE_M / speedMps), intervalS: 2, ...options });

function getStandingsAt({ routes: { standings } }, workoutS: number) {
  return standings.rows[findFloorIndex(standings.timeS, workoutS)];
}

const getFollowedAt = ({ timeline }, workoutS: number) =>
  getFollowedIndex(timeline, toVideoTime(timeline, workoutS));

test('recordings that overlap are aligned by the clock', () => {
  const late = buildRun(3, { startAt: '2026-06-14T07:01:00Z' });
  const storyboard = buildStoryboard({ workout: buildRun(3), crewWorkouts: [late] });
  expect(getStandingsAt(storyboard, 1000)).toEqual([
    { athleteIndex: 0, gapM: 0 },
    { athleteIndex: 1, gapM: 180 },
  ]);
});

test('a recording from another day starts together with the owner', () => {
  const earlier = buildRun(3, { startAt: '2026-05-01T18:23:00Z' });
  const storyboard = buildStoryboard({ workout: buildRun(3), crewWorkouts: [earlier] });
  expect(getStandingsAt(storyboard, 1000).map(({ gapM }) => gapM)).toEqual([0, 0]);
});

test.each([
  { name: 'laps of a track', path: buildLapPath(400) },
  { name: 'an out-and-back', path: 'outAndBack' },
])('on $name the gap is the whole distance behind', ({ path }) => {
  const storyboard = buildStoryboard({
    workout: buildRun(3, { path }),
    crewWorkouts: [buildRun(4, { path })],
    project: { privacyPasses: 'show' },
  });
  const [leader, owner] = getStandingsAt(storyboard, 896);
  expect(leader.athleteIndex).toBe(1);
  expect(Math.abs(owner.gapM - 896)).toBeLessThan(20);
});

test('a friend who ran further to reach the route does not lead for that reason', () => {
  const friend = buildWorkout({
    ...buildWaypointPath([
      [3000, 1500],
      [0, 1500],
      [0, ROUTE_M],
    ]),
    startAt: '2026-06-14T06:52:00Z',
  });
  const storyboard = buildStoryboard({ workout: buildRun(3), crewWorkouts: [friend] });
  expect(getStandingsAt(storyboard, 200)).toEqual([{ athleteIndex: 0, gapM: 0 }]);
  expect(getStandingsAt(storyboard, 1000)).toEqual([
    { athleteIndex: 0, gapM: 0 },
    { athleteIndex: 1, gapM: 60 },
  ]);
});

test('the finishing order holds after everyone has finished', () => {
  const storyboard = buildStoryboard({ workout: buildRun(3), crewWorkouts: [buildRun(3.2), buildRun(3.5)] });
  expect(getStandingsAt(storyboard, Infinity).map(({ athleteIndex }) => athleteIndex)).toEqual([2, 1, 0]);
});

test('the camera follows the leader, and returns to the owner once the leader has finished', () => {
  const storyboard = buildStoryboard({ workout: buildRun(3), crewWorkouts: [buildRun(4)] });
  expect([getFollowedAt(storyboard, 800), getFollowedAt(storyboard, 1700)]).toEqual([1, 0]);
});

test('the camera follows a pinned member who is behind', () => {
  const follow = { kind: 'member', memberId: 'member-1' };
  const storyboard = buildStoryboard({
    workout: buildRun(3),
    crewWorkouts: [buildRun(2.5)],
    project: { follow },
  });
  expect(getFollowedAt(storyboard, 1000)).toBe(1);
});

test('a friend in another town is not drawn', () => {
  const distantRun = buildRun(3, { start: { latDeg: 48.1, lonDeg: 11.6 } });
  const workout = buildRun(3);
  const { routes } = buildStoryboard({ workout, crewWorkouts: [distantRun] });
  expect(routes.paths[1].timeS).toEqual([]);
  expect(routes.origin).toEqual(buildStoryboard({ workout }).routes.origin);
});

test('twenty members all get different colours', () => {
  const crewWorkouts = Array.from({ length: 20 }, (_value, index) =>
    buildRun(3.01 + index / 100, { intervalS: 15 }),
  );
  const { overlay } = buildStoryboard({ workout: buildRun(3), crewWorkouts });
  expect(new Set(overlay.crew.map(({ color }) => color)).size).toBe(21);
});

test("a member's totals follow the trim", () => {
  const { overlay } = buildStoryboard({
    workout: buildWorkout({ speedMps: 3 }),
    crewWorkouts: [buildWorkout({ speedMps: 3.1 })],
    project: { trim: { startS: 600, endS: 1200 } },
  });
  expect(overlay.crew[1].totals).toMatchObject({ distanceM: expect.closeTo(1860, 0), elapsedS: 600 });
});
