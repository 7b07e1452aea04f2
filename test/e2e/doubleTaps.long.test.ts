import { expect, test } from 'vitest';
import { buildWorkout } from '../builders/buildWorkout';
import { launchMakeVideo } from './support/exportSteps';
import { launchApp } from './support/launchApp';

test('a double tap on Make Video leaves its sheet open', async () => {
  const app = await launchApp();
  await app.openProject(buildWorkout({ durationS: 600 }));
  await app.page.clock.setFixedTime(Date.now());
  await app.getButton('Make Video').dblclick({ delay: 50 });
  expect(await app.getButton('Start').isEnabled()).toBe(true);
});

test('a second tap on Save cover adds no second copy to the gallery', async () => {
  const app = await launchMakeVideo({ fps: 1 });
  await app.pressButton('Start');
  await app.pressButton('Save cover');
  await app.pressButton('Cover saved');
  await app.getButton('Cover saved').waitFor();
  const types = await app.evaluate(({ standIns }) =>
    standIns.exporting.galleryFiles.get().map(({ type }) => type),
  );
  expect(types.filter((type) => type === 'image/jpeg')).toHaveLength(1);
});
