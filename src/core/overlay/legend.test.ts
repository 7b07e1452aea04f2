import { expect, test } from 'vitest';
import { buildStoryboard } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { createTranslator } from '../language/Translator';
import { describeLegend } from './legend';

const CONTEXT = { t: createTranslator('en'), units: 'km' };
const workout = buildWorkout({ durationS: 2000, heartRateBpm: ({ timeS }) => (timeS < 1000 ? 120 : 170) });
const buildSpec = (routeColorBy) => buildStoryboard({ workout, project: { routeColorBy } }).overlay;

test('a line in one colour has no legend', () => {
  expect(buildSpec('solid').legend).toBeNull();
});

test('the legend names the values at both ends of the colour ramp', () => {
  const spec = buildSpec('heartRate');
  expect(describeLegend(spec, spec.legend, CONTEXT)).toEqual({
    label: 'Heart rate',
    lowText: '120',
    highText: '170 bpm',
  });
});

test.each(['pace', 'heartRate'])('the legend shows no digit when the %s stat is switched off', (metric) => {
  const spec = { ...buildSpec(metric), statIds: [] };
  expect(Object.values(describeLegend(spec, spec.legend, CONTEXT)).join()).not.toMatch(/\d/);
});
