import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { toMercator } from '../../../src/core/geo/mercator';
import { TILE_SIZE_PX } from '../World';
import { createLandscapeWorld } from './createLandscapeWorld';
import { readTrail } from './fitSample';
import { WORLD_SIZE } from './Grid';

const SAMPLE_PATH = path.resolve(__dirname, '../../../assets/sample/mountain-run.gpx');
const ALPINE_TILE = { zoom: 13, x: 4319, y: 2882 };
const world = createLandscapeWorld(SAMPLE_PATH);

/** Undefined where the terrain tile does not exist. */
async function getHeightM({ x, y }, zoom = 13) {
  const heightsM = await world.getHeightsM({
    zoom,
    x: Math.floor(x * 2 ** zoom),
    y: Math.floor(y * 2 ** zoom),
  });
  const toPixel = (position) => Math.floor(position * 2 ** zoom * TILE_SIZE_PX) % TILE_SIZE_PX;
  return heightsM?.[toPixel(y) * TILE_SIZE_PX + toPixel(x)];
}

async function getThumbnail(tile, cropPx) {
  return sharp(await world.getPixels(tile, 'satellite'), {
    raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 },
  })
    .extract({ left: 0, top: 0, width: cropPx, height: cropPx })
    .resize(32)
    .raw()
    .toBuffer();
}

test("the ground passes within 15 m of the sample's own heights", async () => {
  for (const { x, y, heightM } of readTrail(SAMPLE_PATH).filter((_point, index) => index % 151 === 0)) {
    expect(Math.abs((await getHeightM({ x: x / WORLD_SIZE, y: y / WORLD_SIZE })) - heightM)).toBeLessThan(15);
  }
});

test('slopes continue across a tile edge', async () => {
  const west = await world.getHeightsM(ALPINE_TILE);
  const east = await world.getHeightsM({ ...ALPINE_TILE, x: ALPINE_TILE.x + 1 });
  const errorsM = Array.from({ length: TILE_SIZE_PX }, (_unused, row) => {
    const edgeIndex = (row + 1) * TILE_SIZE_PX - 1;
    return Math.abs(2 * west[edgeIndex] - west[edgeIndex - 1] - east[row * TILE_SIZE_PX]);
  });
  expect(Math.max(...errorsM)).toBeLessThan(3);
});

test('a tile looks like the same area of its parent', async () => {
  const parent = await getThumbnail(ALPINE_TILE, TILE_SIZE_PX / 2);
  const child = await getThumbnail({ zoom: 14, x: 2 * ALPINE_TILE.x, y: 2 * ALPINE_TILE.y }, TILE_SIZE_PX);
  const meanDifference =
    parent.reduce((sum, value, index) => sum + Math.abs(value - child[index]), 0) / parent.length;
  expect(meanDifference).toBeLessThan(6);
});

test.each([
  { name: 'Miami Beach', latDeg: 25.79, lonDeg: -80.127 },
  { name: 'Copacabana', latDeg: -22.972, lonDeg: -43.183 },
  { name: 'Bondi Beach', latDeg: -33.891, lonDeg: 151.277 },
  { name: 'Waikiki', latDeg: 21.276, lonDeg: -157.827 },
  { name: 'Taveuni, on the date line,', latDeg: -16.8, lonDeg: -179.999 },
])('$name is on land', async (position) => {
  expect(await getHeightM(toMercator(position))).toBeGreaterThan(0);
});

test.each([-45, -16.8, 0, 30, 66])('the Atlantic has no terrain tile at latitude %f', async (latDeg) => {
  expect(await getHeightM(toMercator({ latDeg, lonDeg: -30 }))).toBeUndefined();
});
