import { expect, test } from 'vitest';
import { buildScriptedExport } from '../../../test/builders/buildScriptedExport';

async function buildFinishedExport({ allowsGallery = true } = {}) {
  const app = await buildScriptedExport();
  app.device.allowsGallery.set(allowsGallery);
  const { exportId, attempt } = await app.startRendering();
  attempt.finish();
  return { ...app, record: await app.waitForResult(exportId) };
}

const readGallery = (device) => Promise.all(device.galleryFiles.get().map((file) => file.text()));

test('a finished video is saved to the gallery', async () => {
  const { device } = await buildFinishedExport();
  expect(await readGallery(device)).toEqual(['video bytes']);
});

test('without gallery access the export still finishes', async () => {
  const { record } = await buildFinishedExport({ allowsGallery: false });
  expect(record).toMatchObject({ state: 'done', galleryState: 'denied' });
});

test('the video can be saved once access is granted', async () => {
  const { device, exporting, record } = await buildFinishedExport({ allowsGallery: false });
  device.allowsGallery.set(true);
  await exporting.saveFile(record.id, 'video');
  expect(await readGallery(device)).toEqual(['video bytes']);
});

test.each(['cover', 'sticker'])('the %s is saved on request', async (kind) => {
  const { device, exporting, record } = await buildFinishedExport();
  await exporting.saveFile(record.id, kind);
  expect(await readGallery(device)).toEqual(['video bytes', `${kind} bytes`]);
});

test('a user on another screen is told that the video is ready', async () => {
  const { store, notices } = await buildFinishedExport();
  await expect.poll(() => store.get(notices.noticeAtom)).toMatchObject({ messageKey: 'export.ready' });
});

test('deleting a video deletes its files and leaves the gallery alone', async () => {
  const { device, exporting, record } = await buildFinishedExport();
  await exporting.deleteExport(record.id);
  expect(await device.ports.files.listFiles()).toEqual([]);
  expect(await readGallery(device)).toEqual(['video bytes']);
});
