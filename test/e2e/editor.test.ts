import { expect, test } from 'vitest';
import { buildGpxText } from '../builders/buildGpx';
import { buildWorkout } from '../builders/buildWorkout';
import { launchApp } from './support/launchApp';

const run = { ...buildWorkout({ durationS: 600 }), name: 'Lunch intervals' };
const POLL = { timeout: 90_000 };

async function launchEditor() {
  const app = await launchApp({ width: 320, height: 568 });
  await app.openProject(run);
  return app;
}

const getDestination = (app, name) => app.page.getByRole('radio', { name });
const readPosition = (app) =>
  app.page.getByRole('slider', { name: 'Video position' }).getAttribute('aria-valuetext');

test('a reload straight after an edit loses nothing', async () => {
  const app = await launchEditor();
  await app.pressButton(/edit title/);
  await app.page.getByRole('textbox', { name: 'Title' }).fill('Up the hill');

  await app.restart();

  expect(await app.page.getByText('Up the hill').isVisible()).toBe(true);
});

test("the recording's own name is one tap away", async () => {
  const app = await launchEditor();
  await app.pressButton(/edit title/);
  await app.pressButton('Use “Lunch intervals”');
  expect((await app.getStoryboard()).overlay.summary.title).toBe('Lunch intervals');
});

test('Undo returns to the previous destination and its length', async () => {
  const app = await launchEditor();
  await getDestination(app, 'Story').click();
  await getDestination(app, 'Reels').click();
  await app.pressButton('Undo');
  await expect.poll(() => readPosition(app), POLL).toBe('0:00 of 0:30');
});

test('a save that fails is shown until Retry succeeds', async () => {
  const app = await launchEditor();
  const warning = app.page.getByText('Your latest changes are not saved').filter({ visible: true });
  await app.evaluate(({ standIns }) => standIns.device.freeBytes.set(0));
  await getDestination(app, 'Reels').click();
  await warning.waitFor();

  await app.evaluate(({ standIns }) => standIns.device.freeBytes.set(1e9));
  await app.pressButton('Retry');

  await expect.poll(() => warning.count(), POLL).toBe(0);
});

test('the preview plays on from the same position after its process is killed', async () => {
  const app = await launchEditor();
  await app.setSlider('Video position', 0.5);
  await app.waitForPreview();

  await app.evaluate(({ standIns }) => standIns.device.killEngines());
  await app.page.getByRole('progressbar', { name: 'Loading the map' }).waitFor();
  await app.waitForPreview();

  expect(await readPosition(app)).toBe('0:09 of 0:18');
  await app.pressButton('Play');
  await expect.poll(() => readPosition(app), POLL).toMatch(/^0:1\d/);
});

test('the preview says when it needs a connection, and recovers when it returns', async () => {
  const app = await launchApp({ width: 320, height: 568 });
  await app.evaluate(({ standIns }) => standIns.device.setAirplaneMode(true));
  await app.openProject(run);
  await app.page.getByText('Map needs a connection').waitFor();

  await app.evaluate(({ standIns }) => standIns.device.setAirplaneMode(false));

  const readStatus = () => app.evaluate(({ flows }) => flows.store.get(flows.editor.preview.statusAtom));
  await expect.poll(readStatus, POLL).toEqual({ state: 'sharp' });
});

test('a file shared while Make Video is open replaces the open project', async () => {
  const app = await launchEditor();
  await app.pressButton('Make Video');
  await app.getButton('Close').waitFor();

  await app.evaluate(
    ({ standIns }, text) => standIns.importing.shareFiles([new File([text], 'run.gpx')]),
    buildGpxText(),
  );

  await app.getButton(/^St. Antönien run: edit/).waitFor();
  await app.waitForPreview();
  await app.pressButton('Back');
  await expect.poll(() => app.getButton(/^More options/).count(), POLL).toBe(2);
});
