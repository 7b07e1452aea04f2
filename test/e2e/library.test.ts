import { expect, test } from 'vitest';
import { buildWorkout } from '../builders/buildWorkout';
import { launchApp } from './support/launchApp';

const run = buildWorkout({ durationS: 600 });
const POLL = { timeout: 90_000 };

const readStoredData = (app) =>
  app.evaluate(async ({ standIns: { device } }) => ({
    projects: await device.storage.listProjectSummaries(),
    workoutIds: await device.storage.listWorkoutIds(),
    paths: await device.files.listFiles(),
  }));

async function launchWithProject() {
  const app = await launchApp();
  await app.addProject(run);
  return app;
}

async function swipeProject({ page }) {
  const { y } = await page.getByText('Test workout').boundingBox();
  await page.mouse.move(330, y);
  await page.mouse.down();
  await page.mouse.move(130, y, { steps: 10 });
  await page.mouse.up();
}

test('swiping a project away deletes it after a confirmation', async () => {
  const app = await launchWithProject();
  await swipeProject(app);
  await app.pressButton('Delete');
  await app.getButton('Try sample').waitFor();
  expect((await readStoredData(app)).projects).toEqual([]);
});

test('cancelling the confirmation keeps the project', async () => {
  const app = await launchWithProject();
  await app.pressButton('More options for Test workout');
  await app.pressButton('Delete project');
  await app.pressButton('Cancel');
  expect((await readStoredData(app)).projects).toHaveLength(1);
});

test('Duplicate adds a row', async () => {
  const app = await launchWithProject();
  await app.pressButton('More options for Test workout');
  await app.pressButton('Duplicate');
  await expect.poll(() => app.getButton('More options for Test workout').count(), POLL).toBe(2);
});

test('Delete all data leaves no row, no file and no cached tile', async () => {
  const app = await launchWithProject();
  await expect
    .poll(async () => (await readStoredData(app)).paths, POLL)
    .toEqual([expect.stringContaining('thumbnail')]);
  await app.pressButton('Settings');
  await app.page.getByText(/^[1-9]\d* MB$/).waitFor();

  await app.pressButton('Delete all data');
  await app.pressButton('Delete');

  await app.page.getByText('0 MB', { exact: true }).waitFor();
  await app.restart();
  expect(await readStoredData(app)).toEqual({ projects: [], workoutIds: [], paths: [] });
});
