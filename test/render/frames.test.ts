import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { openHeadlessEngine } from '../../dev/headless/openHeadlessEngine';
import { toMercator } from '../../src/core/geo/mercator';
import { STAT_IDS } from '../../src/core/stats/StatId';
import { buildStoryboard } from '../builders/buildStoryboard';
import { buildWorkout } from '../builders/buildWorkout';
import { startTileServer } from '../tileServer/startTileServer';
import { exportToMemory } from '../video/exportToMemory';
import { getMeanColor, getMeanDifference } from '../video/pictures';
import { decodePicture, renderPicture } from '../video/renderPicture';

const SHORT_SIDE_PX = 180;
const TILE_SIZE_PX = 512;
const NO_STATS = Object.fromEntries(STAT_IDS.map((id) => [id, false]));
/** Keeps each canvas that is handed to the encoder, by timestamp. */
const CAPTURE_SCRIPT = `
  window.capturedFrames = {};
  window.VideoFrame = class extends VideoFrame {
    constructor(source, options) {
      super(source, options);
      window.capturedFrames[options.timestamp] = source.toDataURL?.();
    }
  };`;

const workout = buildWorkout({ path: 'hairpins' });
let browser, tileServer, engine;

beforeAll(async () => {
  [browser, tileServer] = await Promise.all([launchChromium(), startTileServer({ world: 'plain' })]);
  engine = await openHeadlessEngine(browser, { initScript: CAPTURE_SCRIPT });
});
afterAll(() => Promise.all([browser.close(), tileServer.close()]));

function buildShortStoryboard(project = {}, mapProvider = tileServer.provider) {
  return buildStoryboard({
    workout,
    mapProvider,
    project: { lengthMode: 'fixed', fixedS: 20, music: { kind: 'none' }, ...project },
  });
}

/** A provider whose satellite tiles hold the SVG elements of `drawTile`, or do not exist where it returns null. */
async function routeImagery(name, drawTile) {
  await engine.page.route(`**/${name}/**`, async (route) => {
    const [zoom, x, y] = route.request().url().split('/').slice(-3).map(Number);
    const elements = drawTile({ zoom, x, y });
    const headers = { 'access-control-allow-origin': '*' };
    if (elements === null) return route.fulfill({ status: 404, headers });
    const svg = `<svg width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}">${elements}</svg>`;
    return route.fulfill({
      headers,
      contentType: 'image/png',
      body: await sharp(Buffer.from(svg)).flatten().png().toBuffer(),
    });
  });
  const { imagery, terrain } = tileServer.provider;
  return {
    terrain,
    imagery: {
      ...imagery,
      satellite: { ...imagery.satellite, urlTemplate: `${tileServer.url}/${name}/{z}/{x}/{y}` },
    },
  };
}

function listPixels({ rgba }, firstFraction = 0, lastFraction = 1) {
  const pixelCount = rgba.length / 4;
  const pixels = Array.from({ length: pixelCount }, (_, index) => rgba.subarray(4 * index, 4 * index + 3));
  return pixels.slice(firstFraction * pixelCount, lastFraction * pixelCount);
}

test('a frame drawn alone equals that frame drawn in sequence', async () => {
  const storyboard = buildShortStoryboard({ marker: 'avatar3d' });
  await exportToMemory(engine.client, { storyboard, shortSidePx: SHORT_SIDE_PX, fps: 2 });
  const freshEngine = await openHeadlessEngine(browser);

  for (const videoS of [18, 1.5, 11, 0, 6]) {
    const dataUrl = await engine.page.evaluate((timestamp) => window.capturedFrames[timestamp], videoS * 1e6);
    const inSequence = await decodePicture(Buffer.from(dataUrl.split(',')[1], 'base64'));
    const alone = await renderPicture(freshEngine.client, storyboard, { videoS, shortSidePx: SHORT_SIDE_PX });
    expect(getMeanDifference(alone, inSequence), `at ${videoS} s`).toBe(0);
  }
});

test('the line lies on the road that the imagery shows', async () => {
  const { latDeg, lonDeg } = workout.track;
  const road = Array.from(latDeg, (_, index) => toMercator({ latDeg: latDeg[index], lonDeg: lonDeg[index] }));
  const provider = await routeImagery('road', ({ zoom, x, y }) => {
    const points = road.map(
      (point) => `${(point.x * 2 ** zoom - x) * TILE_SIZE_PX},${(point.y * 2 ** zoom - y) * TILE_SIZE_PX}`,
    );
    return `<polyline points="${points.join(' ')}" fill="none" stroke="#00FF00" stroke-width="2" stroke-linejoin="round"/>`;
  });
  async function countRoadPixels(trim) {
    const project = { camera: 'overview', privacyM: 0, statToggles: NO_STATS, trim };
    const picture = await renderPicture(engine.client, buildShortStoryboard(project, provider), {
      videoS: 15,
      shortSidePx: 540,
    });
    return listPixels(picture).filter(([red, green, blue]) => green > 60 + Math.max(red, blue)).length;
  }

  const halfCoveredCount = await countRoadPixels({ startS: 0, endS: workout.track.timeS.at(-1) / 2 });
  expect(halfCoveredCount).toBeGreaterThan(100);
  expect(await countRoadPixels(null)).toBeLessThan(halfCoveredCount / 50);
});

test('no sky shows through the ground during the dive', async () => {
  const provider = await routeImagery('green', () => '<rect width="100%" height="100%" fill="#008000"/>');
  const storyboard = buildShortStoryboard({ statToggles: NO_STATS, highlightToggles: {} }, provider);
  for (const videoS of [0.5, 1, 1.5, 2, 2.5, 3, 7]) {
    const picture = await renderPicture(engine.client, storyboard, { videoS, shortSidePx: 540 });
    const skyPixels = listPixels(picture, 0.35).filter(([, green, blue]) => blue > 150 && blue > green + 4);
    expect(skyPixels.length, `at ${videoS} s`).toBe(0);
  }
});

test("a tile that does not exist shows its ancestor's picture", async () => {
  const provider = await routeImagery('sparse', ({ zoom }) =>
    zoom > 5 ? null : '<rect width="100%" height="100%" fill="#C00000"/>',
  );
  const picture = await renderPicture(engine.client, buildShortStoryboard({}, provider), {
    videoS: 7,
    shortSidePx: SHORT_SIDE_PX,
  });
  const [red, green] = getMeanColor(picture, { top: 0.85 });
  expect(red).toBeGreaterThan(green + 100);
});

// UPDATE_REFERENCES=1 rewrites the reference frames.
test.each([
  { name: 'poster', videoS: 0, project: {} },
  { name: 'follow', videoS: 7, project: {} },
  { name: 'orbit-dark', videoS: 10, project: { camera: 'orbit', mapStyle: 'dark', aspect: '1:1' } },
  { name: 'summary-golden-hour', videoS: 18, project: { mapColoring: 'goldenHour', aspect: '16:9' } },
])('the $name frame matches its reference', async ({ name, videoS, project }) => {
  const picture = await renderPicture(engine.client, buildShortStoryboard(project), {
    videoS,
    shortSidePx: SHORT_SIDE_PX,
  });
  const referencePath = path.join(__dirname, 'references', `${name}.png`);
  if (process.env.UPDATE_REFERENCES) {
    const raw = { width: picture.widthPx, height: picture.heightPx, channels: 4 };
    await writeFile(referencePath, await sharp(picture.rgba, { raw }).png().toBuffer());
  }
  expect(getMeanDifference(picture, await decodePicture(await readFile(referencePath)))).toBeLessThan(3);
});
