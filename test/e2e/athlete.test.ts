import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DEFAULT_AVATAR } from '../../src/core/athlete/Avatar';
import { buildWorkout } from '../builders/buildWorkout';
import { measureMagenta } from '../video/measureMagenta';
import { decodePicture } from '../video/renderPicture';
import { openGalleryVideo, TINY_FORMAT } from './support/exportSteps';
import { launchApp } from './support/launchApp';

/** Few frames, but large enough for a marker to survive compression. */
const FORMAT = { ...TINY_FORMAT, res: 360, fps: 1, aspect: '1:1', camera: 'overview' };
const FLIGHT_FRAME_INDEX = 4;

/** Grey but for a magenta corner, so only a pinch and a pan together give an all-magenta badge. */
const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
  <rect width="1200" height="800" fill="grey"/><rect width="440" height="440" fill="magenta"/></svg>`;

const selectOption = (app, name) => app.page.getByRole('radio', { name, exact: true }).click();

async function launchMeTab(choices = {}) {
  const app = await launchApp();
  await app.openProject(buildWorkout({ durationS: 900, intervalS: 5 }), { ...FORMAT, ...choices });
  await app.openTab('Me');
  return app;
}

/** Each finger is `[fromX, fromY, toX, toY]`, relative to the centre of `locator`. */
async function moveFingers(app, locator, fingers) {
  const box = await locator.boundingBox();
  const session = await app.page.context().newCDPSession(app.page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = fingers.map(([fromX, fromY, toX, toY], id) => ({
      id,
      x: box.x + box.width / 2 + fromX + ((toX - fromX) * step) / stepCount,
      y: box.y + box.height / 2 + fromY + ((toY - fromY) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function readBadge(app) {
  const { badgeAssetId } = await app.getProject();
  const bytes = await app.evaluate(async ({ flows }, assetId) => {
    const response = await fetch(await flows.library.getAssetUri(assetId));
    return new Uint8Array(await response.arrayBuffer());
  }, badgeAssetId);
  return decodePicture(bytes);
}

async function exportFlightFrame(app) {
  await app.pressButton('Make Video');
  await app.pressButton('Start');
  await app.page.waitForFunction('standIns.exporting.galleryFiles.get().length > 0', null, { polling: 100 });
  return (await openGalleryVideo(app)).readFrame(FLIGHT_FRAME_INDEX);
}

test('a photo cropped by pinch and pan is the badge in the exported video', async () => {
  const app = await launchMeTab();
  const chooser = app.page.waitForEvent('filechooser');
  await selectOption(app, 'Photo');
  const buffer = await sharp(Buffer.from(PHOTO_SVG)).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });

  const cropArea = app.page.getByRole('img', { name: 'Photo in the circle' });
  await moveFingers(app, cropArea, [
    [-30, 0, -130, 0],
    [30, 0, 130, 0],
  ]);
  await moveFingers(app, cropArea, [[-170, -170, 170, 170]]);
  await moveFingers(app, cropArea, [[-170, -170, 170, 170]]);
  await app.pressButton('Done');
  await app.getButton('Change photo').waitFor();

  expect(measureMagenta(await readBadge(app)).share).toBe(1);
  expect(measureMagenta(await exportFlightFrame(app)).pixelCount).toBeGreaterThan(800);
});

test("a press that lasts while a choice's picture arrives selects it", async () => {
  const app = await launchMeTab({ marker: 'avatar3d' });
  // In the background no request reaches an engine, so the builder keeps its placeholders.
  await app.evaluate(({ standIns }) => standIns.device.appState.set('background'));
  await app.pressButton('Edit avatar');
  const option = app.page.getByRole('radio', { name: 'Sturdy' });
  await option.hover();
  const placeholder = await option.locator('svg').boundingBox();
  await app.page.mouse.move(placeholder.x + placeholder.width / 2, placeholder.y + placeholder.height / 2);

  await app.page.mouse.down();
  await app.evaluate(({ standIns }) => standIns.device.appState.set('active'));
  await option.locator('img').waitFor({ state: 'attached' });
  await app.page.mouse.up();

  expect((await app.getProject()).avatar.body).toBe('sturdy');
});

test('an avatar made in the builder is in the exported video', async () => {
  const app = await launchMeTab();
  await selectOption(app, '3D avatar');
  await app.pressButton('Edit avatar');
  for (const name of ['Sturdy', 'Character', 'Robot', 'Clothes']) await selectOption(app, name);
  const topColors = app.page.getByRole('radiogroup', { name: 'Top' });
  await topColors.getByRole('button', { name: 'Custom colour' }).click();
  await topColors.getByRole('textbox', { name: 'Colour code' }).fill('#FF00FF');
  await app.pressButton('Done');

  expect((await app.getProject()).avatar).toMatchObject({
    body: 'sturdy',
    head: 'robot',
    colors: { top: '#FF00FF' },
  });
  expect(measureMagenta(await exportFlightFrame(app)).pixelCount).toBeGreaterThan(60);
});

test("the builder's figure turns under the finger", async () => {
  const avatar = { ...DEFAULT_AVATAR, hair: 'bob', colors: { ...DEFAULT_AVATAR.colors, skin: '#FF00FF' } };
  const app = await launchMeTab({ marker: 'avatar3d', avatar });
  await app.pressButton('Edit avatar');
  await selectOption(app, 'Face');
  const stage = app.page.getByRole('img', { name: 'Your avatar' });
  const getSkinShare = async () => measureMagenta(await decodePicture(await stage.screenshot())).share;
  await expect.poll(getSkinShare, { timeout: 60_000 }).toBeGreaterThan(0.05);

  await moveFingers(app, stage, [[-80, 0, 90, 0]]);

  await expect.poll(getSkinShare, { timeout: 60_000 }).toBeLessThan(0.02);
});
