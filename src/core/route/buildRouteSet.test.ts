import { expect, test } from 'vitest';
import { buildRecording } from '../../../test/builders/buildRecording';
import { buildStoryboard } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { measureClearanceM } from '../../../test/storyboard/measureStoryboard';
import { getPosition } from '../workout/buildPath';
import { LINK } from '../workout/Track';

test('the line stays within 2 m of every point of a road with hairpins', () => {
  const workout = buildWorkout({ path: 'hairpins', durationS: 900 });
  const storyboard = buildStoryboard({ workout, project: { privacyM: 0 } });
  const offsetsM = workout.track.timeS.map((_timeS, index) =>
    measureClearanceM(storyboard, getPosition(workout.track, index)),
  );
  expect(Math.max(...offsetsM)).toBeLessThan(2);
});

test('a long winding track keeps at most 4,000 points', () => {
  const getPosition = (distanceM: number) => ({
    eastM: 30 * Math.sin(distanceM / 45),
    northM: 0.8 * distanceM,
  });
  const { routes } = buildStoryboard({
    workout: buildWorkout({ sport: 'ride', durationS: 16_000, path: getPosition }),
  });
  expect(routes.paths[0].timeS.length).toBeLessThanOrEqual(4000);
  expect(routes.paths[0].timeS.length).toBeGreaterThan(1000);
});

test('a lost fix becomes one dashed link', () => {
  const recording = buildRecording();
  const samples = recording.samples.filter((_sample, index) => index <= 600 || index >= 700);
  const [{ timeS, link }] = buildStoryboard({ workout: buildWorkout({ ...recording, samples }) }).routes
    .paths;
  const gaps = link.flatMap((kind, index) => (kind === LINK.gap ? [[timeS[index - 1], timeS[index]]] : []));
  expect(gaps).toEqual([[600, 700]]);
});

test('a crew that starts on either side of the date line shares one world', () => {
  const buildEastward = (lonDeg: number) =>
    buildWorkout({
      start: { latDeg: -16.8, lonDeg },
      path: (distanceM) => ({ eastM: distanceM, northM: 0 }),
    });
  const { routes } = buildStoryboard({
    workout: buildEastward(179.999),
    crewWorkouts: [buildEastward(-179.999)],
  });
  expect(routes.paths[1].xM.length).toBeGreaterThan(1);
  expect(Math.max(...routes.paths.flatMap(({ xM }) => xM.map(Math.abs)))).toBeLessThan(3000);
});

test('routes keep their identity across an edit that does not touch them', () => {
  const workout = buildWorkout();
  const { routes } = buildStoryboard({ workout });
  expect(
    buildStoryboard({ workout, project: { camera: 'orbit', skipStops: false, units: 'mi' } }).routes,
  ).toBe(routes);
});

test('the id changes with the content', () => {
  const workout = buildWorkout();
  const ids = [200, 300, 400].map(
    (privacyM) => buildStoryboard({ workout, project: { privacyM } }).routes.id,
  );
  expect(new Set(ids).size).toBe(3);
});

test('totals and counters follow the trim', () => {
  const workout = buildWorkout({ speedMps: 3 });
  const { routes, overlay } = buildStoryboard({ workout, project: { trim: { startS: 400, endS: 1400 } } });
  expect(overlay.summary.totals).toMatchObject({ distanceM: expect.closeTo(3000, 0), elapsedS: 1000 });
  expect([routes.series.distanceM[0], routes.series.distanceM.at(-1)]).toEqual([0, expect.closeTo(3000, 0)]);
});
