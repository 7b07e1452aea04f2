import { expect, test } from 'vitest';
import { buildWorkout } from '../builders/buildWorkout';
import { launchApp } from './support/launchApp';

async function launchCameraTab() {
  const app = await launchApp();
  const getElevationM = ({ timeS }) => 1700 - Math.abs(timeS - 900) / 3;
  await app.openProject(buildWorkout({ intervalS: 5, elevationM: getElevationM }));
  await app.openTab('Camera');
  return app;
}

test('the camera and map choices reach the video, a locked colouring included', async () => {
  const app = await launchCameraTab();
  for (const name of ['Orbit', 'Dark', 'Night Pro', 'North up'])
    await app.page.getByRole('radio', { name }).click();
  await app.setSlider('Distance', 1);

  expect(await app.getStoryboard()).toMatchObject({
    camera: { mode: 'orbit', heading: 'north', distanceBias: 1 },
    map: { style: 'dark', coloring: 'night' },
  });
});

test('switching a highlight off removes its callout', async () => {
  const app = await launchCameraTab();
  const hasPeak = async () => JSON.stringify((await app.getStoryboard()).timeline.cards).includes('"peak"');
  expect(await hasPeak()).toBe(true);
  await app.page.getByRole('switch', { name: 'Highest point' }).click();
  expect(await hasPeak()).toBe(false);
});
