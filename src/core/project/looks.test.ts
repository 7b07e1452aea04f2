import { expect, test } from 'vitest';
import { buildProject } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { findLocks } from '../entitlement/findLocks';
import { setRouteColor } from './graphicsEdits';
import { applyLook, findLook, LOOK_IDS } from './looks';

const project = buildProject(buildWorkout());

test('a new project has the Classic look', () => {
  expect(findLook(project)).toBe('classic');
});

test.each(LOOK_IDS)('the look %s is recognized after it is applied', (lookId) => {
  expect(findLook(applyLook(lookId)(project))).toBe(lookId);
});

test('changing a part of a look deselects it', () => {
  expect(findLook(setRouteColor('#123456')(project))).toBeNull();
});

test('a look changes a bundled track', () => {
  expect(applyLook('epic')(project).music).toEqual({ kind: 'bundled', trackId: 'summit' });
});

test("a look keeps the user's choice of no music", () => {
  expect(applyLook('epic')({ ...project, music: { kind: 'none' } }).music).toEqual({ kind: 'none' });
});

test('the first three looks are free', () => {
  const freeLookIds = LOOK_IDS.filter(
    (lookId) => findLocks(applyLook(lookId)(project), 30, 'free').length === 0,
  );
  expect(freeLookIds).toEqual(LOOK_IDS.slice(0, 3));
});
