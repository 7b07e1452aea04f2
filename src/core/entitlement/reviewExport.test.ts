import { expect, test } from 'vitest';
import { buildProject } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { omitParkedItems } from '../project/parkedItems';
import type { Project } from '../project/Project';
import { findLocks } from './findLocks';
import { revertLocks } from './revertLocks';
import { reviewExport } from './reviewExport';

const listItems = (type: string, count: number) =>
  Array.from({ length: count }, (_value, index) => ({
    id: `${type}-${index + 1}`,
    type,
    startS: 20,
    durationS: 3,
    workoutS: 300,
  }));

const WORKOUT = buildWorkout({ intervalS: 30 });
const AT_FREE_LIMITS = buildProject(WORKOUT, {
  lengthMode: 'fixed',
  fixedS: 180,
  themeId: 'year',
  mapStyle: 'dark',
  marker: 'avatar3d',
  decorations: [...listItems('emoji', 2), ...listItems('text', 1)],
  photos: listItems('photo', 3),
});

const LOCKED_CHOICES = [
  { choice: { fixedS: 181 }, lock: { kind: 'duration', durationS: 181 } },
  { choice: { res: 1080 }, lock: { kind: 'resolution' } },
  { choice: { fps: 60 }, lock: { kind: 'frameRate' } },
  ...['finisher', 'cinema', 'magazine', 'polaroid'].map((themeId) => ({
    choice: { themeId },
    lock: { kind: 'theme', themeId },
  })),
  { choice: { mapColoring: 'night' }, lock: { kind: 'mapColoring', mapColoring: 'night' } },
  { choice: { decorations: listItems('text', 2) }, lock: { kind: 'text', itemIds: ['text-2'] } },
  { choice: { decorations: listItems('emoji', 3) }, lock: { kind: 'emoji', itemIds: ['emoji-3'] } },
  { choice: { photos: listItems('photo', 4) }, lock: { kind: 'photo', itemIds: ['photo-4'] } },
];

function reviewChoice(choice: Partial<Project>, { tier = 'free', hdCreditCount = 0 } = {}) {
  const project = { ...AT_FREE_LIMITS, ...choice };
  const durationS = project.fixedS;
  return reviewExport({
    project: omitParkedItems(project, WORKOUT, durationS),
    durationS,
    tier,
    hdCreditCount,
  });
}

test('Free exports a project that is exactly at its limits, without a credit', () => {
  expect(reviewChoice({}, { hdCreditCount: 1 }).value).toEqual({ tier: 'free', usesHdCredit: false });
});

test.each(LOCKED_CHOICES)('Free locks $lock', ({ choice, lock }) => {
  expect(reviewChoice(choice).failure).toEqual({ kind: 'locked', locks: [lock] });
});

test.each(LOCKED_CHOICES)('Pro allows $lock without a credit', ({ choice }) => {
  expect(reviewChoice(choice, { tier: 'pro', hdCreditCount: 1 }).value).toEqual({
    tier: 'pro',
    usesHdCredit: false,
  });
});

test.each(LOCKED_CHOICES)('reverting $lock gives a project that Free exports', ({ choice, lock }) => {
  expect(reviewChoice(revertLocks([lock])({ ...AT_FREE_LIMITS, ...choice })).ok).toBe(true);
});

test('reverting excludes the items beyond the limits and deletes none', () => {
  const project = { ...AT_FREE_LIMITS, decorations: [...listItems('emoji', 5), ...listItems('text', 2)] };
  const { decorations } = revertLocks(findLocks(project, 180, 'free'))(project);
  expect(decorations).toMatchObject(project.decorations);
  expect(decorations.filter(({ isExcluded }) => !isExcluded)).toEqual(AT_FREE_LIMITS.decorations);
});

test('texts that start after the end of the video count against no limit', () => {
  expect(reviewChoice({ decorations: listItems('text', 5), fixedS: 15 }).ok).toBe(true);
});

test('photos outside the trim count against no limit', () => {
  expect(reviewChoice({ photos: listItems('photo', 5), trim: { startS: 0, endS: 200 } }).ok).toBe(true);
});

test('an HD credit lifts the resolution limit', () => {
  expect(reviewChoice({ res: 1080 }, { hdCreditCount: 1 }).value).toEqual({
    tier: 'free',
    usesHdCredit: true,
  });
});

test('an HD credit lifts no other limit', () => {
  expect(reviewChoice({ res: 1080, fps: 60 }, { hdCreditCount: 1 }).failure.locks).toEqual([
    { kind: 'frameRate' },
  ]);
});

test.each(['free', 'pro'])('a video over 10 minutes is too long on %s, rather than locked', (tier) => {
  expect(reviewChoice({ fixedS: 601 }, { tier }).failure).toEqual({ kind: 'tooLong', maxDurationS: 600 });
});
