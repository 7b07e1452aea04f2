import { expect, test } from 'vitest';
import { buildWorkout } from '../builders/buildWorkout';
import { measureEndGapsM } from '../storyboard/measureStoryboard';
import { launchApp } from './support/launchApp';

test('Acceptance check 7: Privacy zone', async () => {
  const workout = buildWorkout({ durationS: 600, intervalS: 7 });
  const app = await launchApp();
  await app.openProject(workout);
  await app.openTab('Route');
  const zone = app.page.getByRole('radiogroup', { name: 'Privacy zone' });

  await zone.getByRole('radio', { name: 'Off' }).click();
  expect(measureEndGapsM(await app.getStoryboard(), workout).startM).toBeLessThan(1);

  await zone.getByRole('radio', { name: '300 m' }).click();
  await app.waitForPreview();
  const { startM, finishM } = measureEndGapsM(await app.getStoryboard(), workout);
  expect(Math.abs(startM - 300)).toBeLessThan(1);
  expect(Math.abs(finishM - 300)).toBeLessThan(1);
});
