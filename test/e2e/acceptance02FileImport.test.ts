import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildGpxText } from '../builders/buildGpx';
import { waitForImportedProject } from './support/importFiles';
import { launchApp } from './support/launchApp';

/** Counts in the right half of the middle band, where neither the marker nor an overlay is. */
async function countRoutePixels(png, hexColor) {
  const { width, height } = await sharp(png).metadata();
  const region = {
    left: width >> 1,
    width: width >> 1,
    top: Math.round(0.38 * height),
    height: Math.round(0.16 * height),
  };
  const pixels = await sharp(png).extract(region).removeAlpha().raw().toBuffer();
  const color = [...Buffer.from(hexColor.slice(1), 'hex')];
  let count = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (color.every((value, channel) => Math.abs(pixels[offset + channel] - value) < 70)) count++;
  }
  return count;
}

test('Acceptance check 2: File import', async () => {
  const app = await launchApp({ deviceScaleFactor: 2 });
  await app.evaluate(
    ({ standIns }, text) => standIns.importing.shareFiles([new File([text], 'run.gpx')]),
    buildGpxText({ path: 'loop' }),
  );

  const { project } = await waitForImportedProject(app);
  expect(project).toMatchObject({ mode: 'simple', title: 'St. Antönien run' });
  const preview = await app.waitForPreview();
  expect(await countRoutePixels(await preview.screenshot(), project.routeColor)).toBeGreaterThan(150);
});
