import { expect, test } from 'vitest';
import { buildWorkout } from '../builders/buildWorkout';
import { launchApp } from './support/launchApp';

async function launchTab(tabName) {
  const app = await launchApp({ width: 320, height: 568 });
  await app.openProject(buildWorkout({ durationS: 600, heartRateBpm: 150 }));
  await app.openTab(tabName);
  return app;
}

test("Finisher's fields reach the video, and its ends stay hidden until the user asks", async () => {
  const app = await launchTab('Theme');
  await app.page.getByRole('radio', { name: 'Finisher' }).click();
  await app.page.getByRole('textbox', { name: 'Race name' }).fill('City Mile');
  await app.page.getByRole('textbox', { name: 'Bib' }).fill('A204');
  await app.page.getByRole('textbox', { name: 'Minutes' }).fill('9');
  await app.page.getByRole('textbox', { name: 'Seconds' }).fill('41');

  expect((await app.getStoryboard()).overlay.race).toEqual({
    name: 'City Mile',
    bib: 'A204',
    finishTimeS: 581,
  });
  expect((await app.getProject()).privacyM).toBe(300);

  await app.pressButton('Show start and finish');
  expect((await app.getProject()).privacyM).toBe(0);
});

test('a stat can be switched only when the workout has its data', async () => {
  const app = await launchTab('Stats');
  await app.page.getByRole('switch', { name: 'Heart rate' }).click();
  expect((await app.getStoryboard()).overlay.statIds).not.toContain('heartRate');

  const cadence = app.page.getByRole('switch', { name: 'Cadence' });
  expect(await cadence.isDisabled()).toBe(true);
  expect(await cadence.textContent()).toContain('Not in this workout');
});
