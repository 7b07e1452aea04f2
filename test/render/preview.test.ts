import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { openHeadlessEngine } from '../../dev/headless/openHeadlessEngine';
import { buildStoryboard } from '../builders/buildStoryboard';
import { startTileServer } from '../tileServer/startTileServer';
import { getMeanDifference } from '../video/pictures';
import { decodePicture, renderPicture } from '../video/renderPicture';
import { CONTEXT_LOSS_SCRIPT } from './contextLossScript';

const SHORT_SIDE_PX = 180;

let browser, tileServer, engine, storyboard;

beforeAll(async () => {
  [browser, tileServer] = await Promise.all([launchChromium(), startTileServer({ world: 'plain' })]);
  storyboard = buildStoryboard({
    mapProvider: tileServer.provider,
    project: { lengthMode: 'fixed', fixedS: 20, music: { kind: 'none' } },
  });
});
beforeEach(async () => {
  engine = await openHeadlessEngine(browser, { initScript: CONTEXT_LOSS_SCRIPT });
  await engine.page.setViewportSize({ width: SHORT_SIDE_PX, height: 320 });
});
afterEach(() => engine.close());
afterAll(() => Promise.all([browser.close(), tileServer.close()]));

const waitForEvent = (name, isExpected) =>
  new Promise((resolve) =>
    engine.client.subscribe(name, (payload) => isExpected(payload) && resolve(payload)),
  );
const waitForState = (expectedState) => waitForEvent('previewStatus', ({ state }) => state === expectedState);

async function loadPreview(expectedState = 'sharp') {
  const status = waitForState(expectedState);
  const upload = await engine.client.uploadStoryboard(storyboard);
  await engine.client.call('loadPreview', { storyboard: upload.value });
  return status;
}

async function expectPreviewToShow(videoS) {
  const expected = await renderPicture(engine.client, storyboard, { videoS, shortSidePx: SHORT_SIDE_PX });
  const getDifference = async () =>
    getMeanDifference(await decodePicture(await engine.page.screenshot()), expected);
  await expect.poll(getDifference, { timeout: 60_000, interval: 200 }).toBe(0);
}

test('after scrubbing the preview settles on the frame that an export draws', async () => {
  await loadPreview();
  for (const videoS of [15, 2, 19, 8]) await engine.client.call('seekPreview', videoS);
  await expectPreviewToShow(8);
});

test('playback stops at the end of the video', async () => {
  await loadPreview();
  await engine.client.call('seekPreview', 19.5);
  const stop = waitForEvent('previewTime', ({ isPlaying }) => !isPlaying);
  await engine.client.call('playPreview');
  expect((await stop).videoS).toBe(20);
});

test.each([
  { name: 'a lost GL context', script: 'loseContext()' },
  { name: 'a GL context that the browser lost and restored', script: 'loseAndRestoreContext()' },
])('the preview recovers from $name', async ({ script }) => {
  await loadPreview();
  await engine.page.evaluate(script);
  await engine.client.call('seekPreview', 8);
  await expectPreviewToShow(8);
});

test('the preview reports a missing connection, and draws once it is back', async () => {
  await engine.page.context().setOffline(true);
  expect((await loadPreview('failed')).failure).toEqual({ kind: 'offline' });
  await engine.page.context().setOffline(false);
  await loadPreview();
  await expectPreviewToShow(0);
});
