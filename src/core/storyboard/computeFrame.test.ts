import { expect, test } from 'vitest';
import { buildStoryboard } from '../../../test/builders/buildStoryboard';
import { buildTriathlonOptions } from '../../../test/builders/buildTriathlonOptions';
import { buildLapPath } from '../../../test/builders/buildWaypointPath';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { planFlight } from '../camera/planFlight';
import { toVideoTime } from '../timeline/Timeline';
import { computeFrame } from './computeFrame';

const FPS = 30;
const ground = { getHeightM: () => 0 };

function openVideo(options, project = {}) {
  const storyboard = buildStoryboard({ workout: buildWorkout(options), project });
  const flight = planFlight(storyboard, ground);
  const getFrame = (videoS: number) => computeFrame(storyboard, flight, ground, videoS);
  return {
    storyboard,
    getFrame,
    getFrameAtWorkoutTime: (workoutS: number) => getFrame(toVideoTime(storyboard.timeline, workoutS)),
    listFrames: () =>
      Array.from({ length: storyboard.timeline.durationS * FPS }, (_value, index) => getFrame(index / FPS)),
  };
}

test('the counters run from zero to the totals of the whole workout', () => {
  const frames = openVideo({ durationS: 1000, speedMps: 3 }).listFrames();
  expect(frames[0].overlay.live).toMatchObject({ distanceM: 0, elapsedS: 0 });
  expect(frames.at(-1).overlay.live).toMatchObject({ distanceM: expect.closeTo(3000, 0), elapsedS: 1000 });
});

test('the athlete is not drawn while passing through the privacy zone', () => {
  const { getFrameAtWorkoutTime } = openVideo({ path: buildLapPath(3000), durationS: 2000, speedMps: 3 });
  expect(getFrameAtWorkoutTime(500).athletes).toHaveLength(1);
  expect(getFrameAtWorkoutTime(1000)).toMatchObject({ athletes: [], overlay: { athletePoints: [null] } });
});

test('the heart rate changes at most three times a second', () => {
  const { getFrame } = openVideo({ heartRateBpm: ({ timeS }) => 120 + timeS / 30 });
  const readings = Array.from(
    { length: FPS },
    (_value, index) => getFrame(10 + index / FPS).overlay.live.heartRateBpm,
  );
  expect(new Set(readings).size).toBe(3);
});

test('the speed reads zero while the athlete stands at a rest', () => {
  const { storyboard, getFrame } = openVideo({ intervalS: 5, stops: [{ startS: 700, durationS: 300 }] });
  const card = storyboard.timeline.cards.find(({ kind }) => kind === 'rest');
  expect(getFrame((card.startS + card.endS) / 2).overlay.live.speedMps).toBeLessThan(0.1);
});

test('a route without times shows neither time nor speed', () => {
  expect(openVideo({ hasTimes: false }).getFrame(10).overlay.live).toMatchObject({
    elapsedS: null,
    speedMps: null,
  });
});

test('the athlete turns round over several frames at a turnaround', () => {
  const headingsDeg = openVideo({ path: 'outAndBack' })
    .listFrames()
    .map(({ athletes }) => athletes[0].headingDeg);
  const turnsDeg = headingsDeg.slice(1).map((headingDeg, index) => Math.abs(headingDeg - headingsDeg[index]));
  expect(Math.abs(headingsDeg.at(-1) - headingsDeg[0])).toBeCloseTo(180, 0);
  expect(Math.max(...turnsDeg)).toBeLessThan(25);
});

test('each leg of a triathlon has its own sport and colour', () => {
  const frames = [700, 1070, 2000, 3300].map(openVideo(buildTriathlonOptions()).getFrameAtWorkoutTime);
  expect(frames.map(({ overlay }) => overlay.live.sport)).toEqual(['swim', null, 'ride', 'run']);
  expect(new Set(frames.map(({ athletes }) => athletes[0].marker.color)).size).toBe(4);
});

test('the athlete stands before the start and at a rest, and celebrates at the finish', () => {
  const { storyboard } = openVideo({ stops: [{ startS: 700, durationS: 300 }] });
  expect(storyboard.athletes[0].activities.map(({ action }) => action)).toEqual([
    'stand',
    'move',
    'stand',
    'move',
    'celebrate',
  ]);
});
