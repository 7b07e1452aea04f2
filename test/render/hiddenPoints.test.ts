import { expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { openHeadlessEngine } from '../../dev/headless/openHeadlessEngine';
import { buildStoryboard } from '../builders/buildStoryboard';
import { buildWaypointPath } from '../builders/buildWaypointPath';
import { buildWorkout } from '../builders/buildWorkout';
import { startTileServer } from '../tileServer/startTileServer';

/** Puts each circle south of its door, so that both workouts leave the same stretch visible. */
const SOUTHWARD_SEED = 0x8000_8000;
const VIDEO_TIMES_S = [0, 3, 8, 11, 15.9];

function buildRunFromDoor(doorEastM: number) {
  const door = [doorEastM, 0] as const;
  return buildWorkout(buildWaypointPath([door, [0, 0], [0, 900], [0, 0], door]));
}

test('workouts that differ only in hidden points give identical frames and tile requests', async () => {
  const tileServer = await startTileServer({ world: 'plain' });
  const browser = await launchChromium();
  onTestFinished(async () => {
    await browser.close();
    await tileServer.close();
  });

  async function renderRun(doorEastM: number) {
    const engine = await openHeadlessEngine(browser);
    await tileServer.clearRequests();
    const { value: storyboard } = await engine.client.uploadStoryboard(
      buildStoryboard({
        workout: buildRunFromDoor(doorEastM),
        project: { lengthMode: 'fixed', fixedS: 16, music: { kind: 'none' } },
        mapProvider: tileServer.provider,
        privacySeed: SOUTHWARD_SEED,
      }),
    );
    const images = [await engine.client.call('renderSticker', storyboard)];
    for (const videoS of VIDEO_TIMES_S) {
      images.push(
        await engine.client.call('renderStill', {
          storyboard,
          videoS,
          shortSidePx: 180,
          mimeType: 'image/png',
        }),
      );
    }
    await engine.close();
    return {
      images: images.map(({ value }) => value),
      tilePaths: (await tileServer.listRequests()).map(({ path }) => path).sort(),
    };
  }

  const fromWest = await renderRun(-60);
  const fromEast = await renderRun(60);
  expect(new Set(fromWest.images).size).toBe(VIDEO_TIMES_S.length + 1);
  expect(fromEast.images.map((image, index) => image === fromWest.images[index])).not.toContain(false);
  expect(new Set(fromWest.tilePaths).size).toBeGreaterThan(10);
  expect(fromEast.tilePaths).toEqual(fromWest.tilePaths);
});
