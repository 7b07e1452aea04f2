import { expect, test } from 'vitest';
import { expectFlyoverVideo, importPickedFile } from './support/expectFlyoverVideo';
import {
  launchMakeVideo,
  leaveOnceRendering,
  openGalleryVideo,
  waitForNotification,
} from './support/exportSteps';

/** Too many frames to finish while a test acts on the progress screen. */
const SLOW_FORMAT = { fps: 30, fixedS: 180 };

test('the format chosen in Make Video is the format of the file', async () => {
  const app = await importPickedFile();
  await app.pressButton('Make Video');
  for (const name of ['1:1', '24 fps', 'Fixed'])
    await app.page.getByRole('radio', { name, exact: true }).click();
  await app.page.getByLabel('Seconds').fill('10');
  await app.pressButton('Start');

  await expectFlyoverVideo(app, { durationS: 10, fps: 24, widthPx: 720, heightPx: 720 });
});

test('a finished video plays, and each of its actions reaches the phone', async () => {
  const app = await launchMakeVideo();
  for (const name of ['Start', 'Share', 'Save cover', 'Save sticker', 'Copy caption'])
    await app.pressButton(name);
  await app.getButton('Sticker saved').waitFor();
  await app.page.waitForFunction('document.querySelector("video").currentTime > 0');

  const phone = await app.evaluate(({ standIns: { exporting } }) => ({
    galleryTypes: exporting.galleryFiles.get().map(({ type }) => type),
    clipboardText: exporting.clipboardText.get(),
    sharedUri: exporting.sharedUri.get(),
  }));
  expect(phone).toEqual({
    galleryTypes: ['video/mp4', 'image/jpeg', 'image/png'],
    clipboardText: expect.stringContaining('1.80 km'),
    sharedUri: expect.stringMatching(/^blob:/),
  });
});

test('on an iPhone, leaving pauses the export and returning finishes it', async () => {
  const app = await launchMakeVideo();
  await app.evaluate(({ standIns }) => standIns.exporting.platform.set('ios'));
  await leaveOnceRendering(app);
  await app.pressButton('Start');
  expect(await waitForNotification(app)).toMatchObject({ title: 'Your video is paused' });

  await app.evaluate(({ standIns }) => standIns.device.appState.set('active'));
  await app.getButton('Saved to gallery').waitFor();
  expect((await openGalleryVideo(app)).frameCount).toBe(60);
});

test('Start on a nearly full disk says "Not enough storage"', async () => {
  const app = await launchMakeVideo();
  await app.evaluate(({ standIns }) => standIns.device.freeBytes.set(1e6));
  await app.pressButton('Start');
  expect(await app.page.getByRole('alert').textContent()).toContain('Not enough storage');
});

test('cancelling returns to the editor and leaves no file', async () => {
  const app = await launchMakeVideo(SLOW_FORMAT);
  await app.pressButton('Start');
  await app.pressButton('Cancel video');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Cancel video' }).click();

  await app.getButton('Make Video').waitFor();
  const listPaths = async () =>
    (await app.evaluate(({ standIns }) => standIns.device.files.listFiles())).join();
  await expect.poll(listPaths, { timeout: 60_000 }).not.toContain('exports/');
});

test('after a kill, the Library leads to the failure and Retry resumes', async () => {
  const app = await launchMakeVideo(SLOW_FORMAT);
  await app.pressButton('Start');
  await app.getButton('Cancel video').waitFor();
  await app.restart();

  await app.page.getByText('Video failed').click();
  expect(await app.page.getByRole('alert').textContent()).toContain('Flyover was closed');
  await app.pressButton('Retry');
  await app.page.getByRole('progressbar', { name: 'Making your video' }).waitFor();
});
