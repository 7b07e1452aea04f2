import { expect, test } from 'vitest';
import { buildLapPath } from '../builders/buildWaypointPath';
import { buildWorkout } from '../builders/buildWorkout';
import { launchApp } from './support/launchApp';
import { listAccessibilityViolations } from './support/listAccessibilityViolations';

test('track laps cannot be exported until the user has chosen what to hide', async () => {
  const app = await launchApp();
  await app.openProject(buildWorkout({ durationS: 900, intervalS: 3, path: buildLapPath(300) }));
  await app.pressButton('Make Video');

  const choices = app.page.getByRole('radiogroup', { name: 'What to hide' }).getByRole('radio');
  await choices.first().waitFor();
  expect(await choices.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel))).toEqual([
    'Hide only the ends',
    'Show all',
  ]);
  expect(await app.getButton('Continue').isDisabled()).toBe(true);

  await choices.first().click();
  await app.pressButton('Continue');
  await app.getButton('Start').waitFor();
  expect(await app.getProject()).toMatchObject({ privacyM: 300, privacyPasses: 'show' });
});

test('dragging a trim handle changes the totals', async () => {
  const app = await launchApp();
  await app.openProject(buildWorkout({ durationS: 2000, speedMps: 3, intervalS: 10 }));
  await app.openTab('Route');
  const endHandle = app.page.getByRole('slider', { name: 'Trim end' });
  await endHandle.scrollIntoViewIfNeeded();
  const start = await app.page.getByRole('slider', { name: 'Trim start' }).boundingBox();
  const end = await endHandle.boundingBox();

  await endHandle.hover();
  await app.page.mouse.down();
  await app.page.mouse.move((start.x + end.x + end.width) / 2, end.y + end.height / 2, { steps: 20 });
  await app.page.mouse.up();

  await app.getButton('Reset trim').waitFor();
  expect((await app.getStoryboard()).overlay.summary.totals.distanceM / 6000).toBeCloseTo(0.5, 1);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('a drive home is trimmed with one tap', async () => {
  const getPosition = (timeS: number) => ({
    eastM: 0,
    northM: 3 * Math.min(timeS, 900) + 15 * Math.max(0, timeS - 1100),
  });
  const app = await launchApp();
  await app.openProject(buildWorkout({ durationS: 1400, speedMps: 1, intervalS: 4, path: getPosition }));
  await app.pressButton('Trim the drive');
  expect((await app.getStoryboard()).overlay.summary.totals.distanceM).toBeCloseTo(2700, -2);
});
