import { expect, test } from 'vitest';
import { buildStoryboard } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { listCards } from '../../../test/storyboard/measureStoryboard';

const RUN_WITH_REST = buildWorkout({ stops: [{ startS: 600, durationS: 300 }] });

test.each([
  { fixedS: 10, expected: 3 },
  { fixedS: 30, expected: 30 },
])('a video of $fixedS s shows $expected of 30 photos', ({ fixedS, expected }) => {
  const photos = Array.from({ length: 30 }, (_value, index) => ({
    id: `photo-${index}`,
    assetId: 'user:a.jpg',
    aspectRatio: 1,
    caption: '',
    workoutS: 60 * index,
  }));
  const storyboard = buildStoryboard({ project: { lengthMode: 'fixed', fixedS, photos } });
  expect(listCards(storyboard, 'photo')).toHaveLength(expected);
});

test('the few seconds that a trim leaves of a stop get no Rest card', () => {
  const storyboard = buildStoryboard({ workout: RUN_WITH_REST, project: { trim: { startS: 0, endS: 605 } } });
  expect(listCards(storyboard, 'rest')).toEqual([]);
});

test('a trim within a stop has no top speed', () => {
  const storyboard = buildStoryboard({
    workout: RUN_WITH_REST,
    project: { trim: { startS: 700, endS: 800 } },
  });
  expect(listCards(storyboard, 'maxSpeed')).toEqual([]);
});

test('a route without times shows no transition time', () => {
  const workout = buildWorkout({ hasTimes: false });
  const segments = [
    { kind: 'leg', sport: 'ride', name: null, startS: 0, endS: 600 },
    { kind: 'T1', sport: null, name: null, startS: 600, endS: 700 },
    { kind: 'leg', sport: 'run', name: null, startS: 700, endS: workout.segments[0].endS },
  ];
  expect(listCards(buildStoryboard({ workout, project: { sport: 'multi', segments } }), 'T1')).toEqual([]);
});
