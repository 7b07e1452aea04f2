import { expect, test } from 'vitest';
import { buildStoryboard } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { createCaption } from './createCaption';

const { overlay } = buildStoryboard({ workout: buildWorkout({ heartRateBpm: 150 }), tier: 'pro' });

test('the caption has the title, the date, the totals and hashtags', () => {
  expect(createCaption(overlay).split('\n\n')).toEqual([
    'Morning run · Jun 14, 2026',
    'Distance: 5.40 km\nTime: 30:00\nAvg pace: 5:33 /km\nAscent: 0 m\nAvg HR: 150 bpm',
    '#running #run',
  ]);
});

test('stats that are switched off stay out of the caption', () => {
  expect(createCaption({ ...overlay, statIds: ['distance'] })).toBe('Distance: 5.40 km\n\n#running #run');
});

test("Finisher's official time replaces the recorded one", () => {
  const caption = createCaption({
    ...overlay,
    themeId: 'finisher',
    race: { name: 'City 5K', bib: '', finishTimeS: 1790 },
  });
  expect(caption).toContain('Time: 29:50');
  expect(caption).not.toContain('30:00');
});

test('a route without times has no date, time or pace', () => {
  const untimed = buildStoryboard({
    workout: buildWorkout({ hasTimes: false, elevationM: null }),
    tier: 'pro',
  });
  expect(createCaption(untimed.overlay)).toBe('Morning run\n\nDistance: 5.40 km\n\n#running #run');
});
