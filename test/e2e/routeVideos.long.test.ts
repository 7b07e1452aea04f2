import { expect, test } from 'vitest';
import { parseHexColor } from '../../src/core/basics/Rgb';
import { buildGpx } from '../builders/buildGpx';
import { buildTriathlonOptions } from '../builders/buildTriathlonOptions';
import { buildWorkout } from '../builders/buildWorkout';
import { listCards } from '../storyboard/measureStoryboard';
import type { Picture } from '../video/pictures';
import { openGalleryVideo } from './support/exportSteps';
import { launchApp } from './support/launchApp';
import type { App } from './support/openApp';

const SMALL_FORMAT = { res: 270, fps: 4, lengthMode: 'speedup', music: { kind: 'none' } };
const MAX_COLOR_DISTANCE = 0.3;

function countPixels({ rgba }: Picture, color: string): number {
  const expected = parseHexColor(color);
  let pixelCount = 0;
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const distance = Math.hypot(...expected.map((channel, index) => channel - rgba[offset + index] / 255));
    if (distance < MAX_COLOR_DISTANCE) pixelCount++;
  }
  return pixelCount;
}

/** Makes the video, checks its length against the estimate, and returns its last frame. */
async function makeVideo(app: App): Promise<Picture> {
  const { durationS } = (await app.getStoryboard()).timeline;
  await app.pressButton('Make Video');
  await app.pressButton('Start');
  await app.getButton('Saved to gallery').waitFor({ timeout: 0 });
  const video = await openGalleryVideo(app);
  expect(Math.abs(video.frameCount - durationS * SMALL_FORMAT.fps)).toBeLessThan(1);
  return video.readFrame(video.frameCount - 1);
}

test('a triathlon with a renamed leg becomes a video with a colour for each leg', async () => {
  const app = await launchApp();
  await app.openProject(buildWorkout(buildTriathlonOptions()), { ...SMALL_FORMAT, speedup: 700 });
  await app.openTab('Route');
  await app.pressButton(/^Swim/);
  await app.page.getByRole('textbox', { name: 'Name' }).fill('Lake');
  await app.pressButton('Done');

  const storyboard = await app.getStoryboard();
  const legs = storyboard.overlay.summary.segments.filter(({ kind }) => kind === 'leg');
  expect(legs).toMatchObject([{ sport: 'swim', name: 'Lake' }, { sport: 'ride' }, { sport: 'run' }]);
  expect(listCards(storyboard, 'T1', 'T2')).toMatchObject([{ durationS: 150 }, { durationS: 70 }]);

  const lastFrame = await makeVideo(app);
  for (const { color } of legs) expect(countPixels(lastFrame, color), color).toBeGreaterThan(5);
});

test("a friend's file and a Library workout become a crew video with a colour for each athlete", async () => {
  const run = { durationS: 900, intervalS: 5 };
  const app = await launchApp();
  await app.addProject(
    buildWorkout({ ...run, speedMps: 2.5, durationS: 1080, startAt: '2026-05-01T07:00:00Z' }),
    { title: 'May run' },
  );
  await app.openProject(buildWorkout(run), { ...SMALL_FORMAT, speedup: 170 });
  await app.openTab('Route');

  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton('Add files')]);
  await chooser.setFiles({
    name: 'friend.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(buildGpx({ ...run, speedMps: 3.6, durationS: 750 })),
  });
  await app.pressButton(/^Friend 1/);
  await app.page.getByRole('textbox', { name: 'Name', exact: true }).fill('Pacer');
  await app.pressButton('Done');
  await app.pressButton('From Library');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: /^May run/ })
    .click();
  await app.page.getByText('Races you from the start').waitFor();

  const { overlay, timeline } = await app.getStoryboard();
  expect(overlay.crew.map(({ name }) => name)).toEqual(['Me', 'Pacer', expect.stringContaining('May')]);
  expect(timeline.cards[0].kind).toBe('crew');
  expect(timeline.follows.map(({ athleteIndex }) => athleteIndex)).toContain(1);

  const lastFrame = await makeVideo(app);
  for (const { color } of overlay.crew) expect(countPixels(lastFrame, color), color).toBeGreaterThan(5);
});
