import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { openHeadlessEngine } from '../../dev/headless/openHeadlessEngine';
import { buildStoryboard } from '../builders/buildStoryboard';
import { buildWorkout } from '../builders/buildWorkout';
import { startTileServer } from '../tileServer/startTileServer';
import { exportToMemory } from '../video/exportToMemory';
import { openVideo } from '../video/openVideo';
import { getMeanDifference } from '../video/pictures';
import { openWebKitEngine } from './openWebKitEngine';

const FORMAT = { shortSidePx: 360, fps: 4 };

/** 1 for signals of the same shape and timing. */
function getCorrelation(first, second) {
  const computeDotProduct = (left, right) =>
    left.reduce((sum, sample, index) => sum + sample * (right[index] ?? 0), 0);
  return (
    computeDotProduct(first, second) /
    Math.sqrt(computeDotProduct(first, first) * computeDotProduct(second, second))
  );
}

describe.skipIf(!process.env.WEBKIT_DRIVER)('a video exported in WebKit', () => {
  let browser, tileServer, video, chromiumVideo;

  async function exportWith(engine, storyboard) {
    const options = { storyboard, ...FORMAT, checkpointId: 'a' };
    const { result, mp4 } = await exportToMemory(engine.client, options).finally(() => engine.close());
    expect(result).toMatchObject({ ok: true });
    return openVideo(browser, mp4);
  }

  beforeAll(async () => {
    [browser, tileServer] = await Promise.all([launchChromium(), startTileServer({ world: 'plain' })]);
    const storyboard = buildStoryboard({
      workout: buildWorkout({ durationS: 900, path: 'hairpins' }),
      mapProvider: tileServer.provider,
      project: { lengthMode: 'fixed', fixedS: 12, marker: 'avatar3d' },
    });
    video = await exportWith(await openWebKitEngine(process.env.WEBKIT_DRIVER), storyboard);
    chromiumVideo = await exportWith(await openHeadlessEngine(browser), storyboard);
  });

  afterAll(() => Promise.all([browser.close(), tileServer.close()]));

  test('has the requested size and every frame', () => {
    expect(video).toMatchObject({ widthPx: 360, heightPx: 640, frameTimesS: chromiumVideo.frameTimesS });
  });

  test.each([0, 20, 44])("has the same upright frame %i as Chromium's", async (frameIndex) => {
    const [frame, expectedFrame] = await Promise.all([
      video.readFrame(frameIndex),
      chromiumVideo.readFrame(frameIndex),
    ]);
    expect(getMeanDifference(frame, expectedFrame)).toBeLessThan(5);
  });

  test("has the same sound as Chromium's", async () => {
    expect(getCorrelation(await video.readAudio(), await chromiumVideo.readAudio())).toBeGreaterThan(0.95);
  });
});
