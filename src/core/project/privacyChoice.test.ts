import { expect, test } from 'vitest';
import { buildStoryboardInput } from '../../../test/builders/buildStoryboard';
import { buildLapPath, buildWaypointPath } from '../../../test/builders/buildWaypointPath';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { addCrewMember } from './crewEdits';
import { listPrivacyChoices, needsPrivacyChoice, PRIVACY_CHOICES } from './privacyChoice';
import { setPrivacyChoice } from './routeEdits';

const buildInput = (options, project = {}) =>
  buildStoryboardInput({ workout: buildWorkout({ intervalS: 4, ...options }), project });
const buildLaps = (lapM: number, lapCount: number, project = {}) =>
  buildInput({ path: buildLapPath(lapM), speedMps: 4, durationS: (lapM * lapCount) / 4 }, project);

test.each(['line', 'loop', 'outAndBack'])('a plain %s needs no choice', (path) => {
  expect(needsPrivacyChoice(buildInput({ path }))).toBe(false);
});

test('one short gap needs no choice', () => {
  expect(needsPrivacyChoice(buildLaps(5000, 2))).toBe(false);
});

test('two gaps need a choice', () => {
  expect(needsPrivacyChoice(buildLaps(5000, 3))).toBe(true);
});

test('one gap of over a tenth of the route needs a choice', () => {
  expect(needsPrivacyChoice(buildLaps(1500, 2))).toBe(true);
});

test('a gap that takes half of a leg needs a choice', () => {
  const { path } = buildWaypointPath([
    [0, 0],
    [80, 0],
    [-80, 0],
    [80, 0],
    [-80, 0],
    [80, 0],
    [0, 0],
    [0, 30_000],
  ]);
  const legs = [
    { sport: 'swim', durationS: 850 },
    { sport: 'ride', durationS: 3600 },
  ];
  expect(needsPrivacyChoice(buildInput({ path, legs }))).toBe(true);
});

test.each(PRIVACY_CHOICES)('choosing %s settles the question', (choice) => {
  const input = buildLaps(5000, 3);
  expect(needsPrivacyChoice({ ...input, project: setPrivacyChoice(choice)(input.project) })).toBe(false);
});

test('hiding every pass is not offered for laps that lie inside the circle', () => {
  expect(listPrivacyChoices(buildLaps(300, 10))).toEqual(['hideEnds', 'showAll']);
});

test('a route shorter than both ends can only be shown in full', () => {
  expect(listPrivacyChoices(buildInput({ durationS: 180, speedMps: 3 }))).toEqual(['showAll']);
});

test('an earlier choice is asked again once it leaves nothing', () => {
  expect(needsPrivacyChoice(buildLaps(300, 10, { privacyPasses: 'hide' }))).toBe(true);
});

test('adding a friend withdraws the choice to show passes', () => {
  const { project } = buildLaps(5000, 3, { privacyPasses: 'show' });
  expect(addCrewMember({ id: 'a', workoutId: 'b', name: '' })(project).privacyPasses).toBe('undecided');
});
