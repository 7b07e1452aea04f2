import { expect, test } from 'vitest';
import { buildProject } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { estimateLength } from './estimateLength';
import { setAspect, setDestination, setFixedLength, setSpeedup } from './lengthEdits';
import { setSkipStops, setTrim } from './routeEdits';

const FREE_CAP_S = 180;
const hourRide = buildWorkout({ sport: 'ride', durationS: 3600, intervalS: 5 });
const longRide = buildWorkout({ sport: 'ride', durationS: 5 * 3600, intervalS: 10 });

function estimateEditedLength(workout, edit = (project) => project) {
  return estimateLength(edit(buildProject(workout)), workout, FREE_CAP_S);
}

test('an hour at the default speed-up is a minute plus intro and outro', () => {
  expect(estimateEditedLength(hourRide)).toEqual({ durationS: 68, speedup: 60, adjustment: null });
});

test.each([true, false])('a stop adds no length with skipStops %s', (skipStops) => {
  const workout = buildWorkout({ durationS: 2400, stops: [{ startS: 900, durationS: 600 }] });
  expect(estimateEditedLength(workout, setSkipStops(skipStops)).durationS).toBeCloseTo(38, 1);
});

test('the length follows the trim', () => {
  expect(estimateEditedLength(hourRide, setTrim(hourRide, { startS: 600, endS: 2400 })).durationS).toBe(38);
});

test('a long workout is sped up to the cap until the user sets a length', () => {
  expect(estimateEditedLength(longRide)).toMatchObject({ durationS: FREE_CAP_S, adjustment: 'spedUp' });
});

test("the user's own speed-up may exceed the cap", () => {
  expect(estimateEditedLength(longRide, setSpeedup(60))).toMatchObject({ durationS: 308, adjustment: null });
});

test('a very short workout is slowed to fly for 8 s', () => {
  expect(estimateEditedLength(buildWorkout({ durationS: 240 }))).toEqual({
    durationS: 16,
    speedup: 30,
    adjustment: 'slowed',
  });
});

test.each([
  ['story', 30],
  ['reels', 45],
  ['shorts', 60],
  ['youtube', FREE_CAP_S],
])('a long ride for %s lasts %i s', (destination, durationS) => {
  expect(estimateEditedLength(longRide, setDestination(destination)).durationS).toBe(durationS);
});

test.each([setFixedLength(3), setSpeedup(9000)])('no video is shorter than 10 s (%#)', (edit) => {
  expect(estimateEditedLength(hourRide, edit).durationS).toBe(10);
});

test.each([setAspect('1:1'), setFixedLength(20)])('leaving a preset clears the destination (%#)', (edit) => {
  expect(edit(setDestination('reels')(buildProject(hourRide))).destination).toBeNull();
});

test('the sample opens as a Story', () => {
  expect(buildProject({ ...hourRide, source: 'sample' })).toMatchObject({ destination: 'story', fixedS: 30 });
});
