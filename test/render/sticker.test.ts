import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { openHeadlessEngine } from '../../dev/headless/openHeadlessEngine';
import { buildStoryboard } from '../builders/buildStoryboard';
import { buildWorkout } from '../builders/buildWorkout';

const workout = buildWorkout({ path: 'loop' });
let browser;
let engine;
let sticker;

async function renderSticker(privacyM) {
  const storyboard = buildStoryboard({
    workout,
    project: { privacyM, routeColor: '#00FF00', music: { kind: 'none' } },
  });
  const reference = await engine.client.uploadStoryboard(storyboard);
  const reply = await engine.client.call('renderSticker', reference.value);
  const image = sharp(Buffer.from(reply.value, 'base64'));
  return { metadata: await image.metadata(), pixels: await image.raw().toBuffer() };
}

function measureShare({ pixels }, isCounted) {
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (isCounted(pixels.readUInt32BE(offset))) pixelCount++;
  }
  return pixelCount / (pixels.length / 4);
}

beforeAll(async () => {
  browser = await launchChromium();
  engine = await openHeadlessEngine(browser);
  sticker = await renderSticker(0);
});

afterAll(async () => {
  await engine.close();
  await browser.close();
});

test('most of the sticker is fully transparent', () => {
  expect(sticker.metadata).toMatchObject({ format: 'png', hasAlpha: true, width: 1080, height: 1350 });
  expect(measureShare(sticker, (rgba) => (rgba & 0xff) === 0)).toBeGreaterThan(0.7);
});

test('its figures are opaque white', () => {
  expect(measureShare(sticker, (rgba) => rgba === 0xffffffff)).toBeGreaterThan(0.01);
});

test('it carries no metadata', () => {
  expect([sticker.metadata.exif, sticker.metadata.xmp, sticker.metadata.comments]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('its route lacks the 1 km of a 5.4 km loop that a 500 m privacy zone hides', async () => {
  const isRoute = (rgba) => rgba === 0x00ff00ff;
  expect(measureShare(await renderSticker(500), isRoute) / measureShare(sticker, isRoute)).toBeCloseTo(
    4.4 / 5.4,
    1,
  );
});
