import { describe, expect, test, vi } from 'vitest';
import { buildScriptedExport } from '../../../test/builders/buildScriptedExport';

async function leaveDuringExport(platform) {
  const app = await buildScriptedExport();
  app.device.platform.set(platform);
  const { exportId, attempt } = await app.startRendering();
  await vi.waitUntil(app.device.wakeLockCount.get);
  app.engine.dropsMessages = true;
  app.device.appState.set('background');

  async function returnToApp() {
    await app.waitForRecord(exportId, ({ state }) => state === 'paused');
    app.engine.dropsMessages = false;
    app.device.appState.set('active');
  }

  return { ...app, exportId, attempt, returnToApp };
}

describe('in the background on Android', () => {
  test('the notification follows the progress', async () => {
    const { device, attempt } = await leaveDuringExport('android');
    vi.spyOn(device.ports.system, 'getNowMs').mockReturnValue(Date.now() + 5000);
    attempt.reportProgress(75);
    await expect
      .poll(device.serviceNotification.get)
      .toMatchObject({ title: 'Making your video', percent: 75 });
  });

  test('a notification says that the video is in the gallery', async () => {
    const { device, attempt } = await leaveDuringExport('android');
    attempt.finish();
    await expect.poll(device.notification.get).toMatchObject({ body: 'It is in your gallery.' });
  });

  test('a notification reports a full disk although the engine cannot be stopped', async () => {
    const { device, attempt } = await leaveDuringExport('android');
    device.freeBytes.set(0);
    attempt.sendChunk(100, 'more');
    await expect.poll(device.notification.get).toMatchObject({ title: 'Not enough storage' });
  });

  test('the service stops only once the gallery has the video', async () => {
    const { device, attempt } = await leaveDuringExport('android');
    const galleryAtStop = new Promise((resolve) =>
      device.serviceNotification.subscribe(
        (notification) => notification ?? resolve(device.galleryFiles.get()),
      ),
    );
    attempt.finish();
    expect(await galleryAtStop).toHaveLength(1);
  });
});

describe('in the background on iOS', () => {
  test('a notification says that the export is paused', async () => {
    const { device } = await leaveDuringExport('ios');
    await expect.poll(device.notification.get).toMatchObject({ title: 'Your video is paused' });
  });

  test('returning dismisses that notification', async () => {
    const { device, returnToApp } = await leaveDuringExport('ios');
    await returnToApp();
    await expect.poll(device.notification.get).toBeNull();
  });

  test('returning resumes from the checkpoint', async () => {
    const { engine, exportId, returnToApp } = await leaveDuringExport('ios');
    await returnToApp();
    expect((await engine.takeAttempt()).request.checkpointId).toBe(exportId);
  });

  test('an engine that turns out to have died meanwhile does not fail the export', async () => {
    const { engine, exportId, returnToApp, waitForResult } = await leaveDuringExport('ios');
    await returnToApp();
    await engine.takeAttempt();
    engine.loadPage();
    (await engine.takeAttempt()).finish();
    expect((await waitForResult(exportId)).state).toBe('done');
  });
});

test('the screen stays on from the start of an export to its end', async () => {
  const { device, startRendering } = await buildScriptedExport();
  const { attempt } = await startRendering();
  await expect.poll(device.wakeLockCount.get).toBe(1);
  attempt.fail('offline');
  await expect.poll(device.wakeLockCount.get).toBe(0);
});
