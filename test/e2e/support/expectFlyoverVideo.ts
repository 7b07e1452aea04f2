import { expect } from 'vitest';
import { buildGpx } from '../../builders/buildGpx';
import { flipVertically, getMeanDifference } from '../../video/pictures';
import { decodePicture } from '../../video/renderPicture';
import { openGalleryVideo } from './exportSteps';
import { pickFiles } from './importFiles';
import { launchApp } from './launchApp';
import type { App } from './openApp';

export async function importPickedFile(): Promise<App> {
  const app = await launchApp();
  await app.getButton('Import').first().click();
  await pickFiles(app, { 'run.gpx': buildGpx({ durationS: 900, intervalS: 5 }) });
  await app.getButton('Make Video').waitFor();
  return app;
}

async function renderPoster(app: App, shortSidePx: number) {
  const base64 = await app.evaluate(async ({ flows: { store, editor, engines } }, sidePx) => {
    const { value: storyboard } = await engines.background.uploadStoryboard(store.get(editor.storyboardAtom));
    const request = { storyboard, videoS: 0, shortSidePx: sidePx, mimeType: 'image/png' };
    return (await engines.background.call('renderStill', request)).value;
  }, shortSidePx);
  return decodePicture(Buffer.from(base64, 'base64'));
}

/** Waits for the export on screen, decodes the gallery's copy, and checks that it moves and is upright. */
export async function expectFlyoverVideo(app: App, { durationS, fps, widthPx, heightPx }): Promise<void> {
  await app.getButton('Saved to gallery').waitFor({ timeout: 0 });
  const video = await openGalleryVideo(app);
  expect(video).toMatchObject({ widthPx, heightPx, frameCount: durationS * fps });
  expect(video.durationS).toBeCloseTo(durationS, 1);

  const middleIndex = video.frameCount / 2;
  const groundRegion = { top: 0.3, bottom: 0.6 };
  const earlierFrame = await video.readFrame(middleIndex - fps);
  expect(getMeanDifference(earlierFrame, await video.readFrame(middleIndex), groundRegion)).toBeGreaterThan(
    3,
  );

  const poster = await renderPoster(app, widthPx);
  const firstFrame = await video.readFrame(0);
  expect(getMeanDifference(firstFrame, poster)).toBeLessThan(
    getMeanDifference(flipVertically(firstFrame), poster) / 3,
  );
}
