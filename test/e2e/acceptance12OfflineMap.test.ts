import { expect, test } from 'vitest';
import { buildWorkout } from '../builders/buildWorkout';
import { launchApp } from './support/launchApp';

test('Acceptance check 12: Offline map', async () => {
  const app = await launchApp();
  await app.evaluate(({ standIns }) => standIns.device.setAirplaneMode(true));
  await app.openProject(buildWorkout({ durationS: 600, intervalS: 5 }));
  await app.pressButton('Make Video');
  await app.pressButton('Start');

  await app.getButton('Start').waitFor();
  const alert = app.page.getByRole('dialog', { name: 'Make Video' }).getByRole('alert');
  expect(await alert.textContent()).toContain('Map needs a connection');
  expect(await app.evaluate(({ standIns }) => standIns.device.storage.listExports())).toEqual([]);
});
