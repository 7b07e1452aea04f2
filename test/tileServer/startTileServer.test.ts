import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTileServer } from './startTileServer';
import { decodeHeights, encodeHeights } from './terrainRgb';

const PACK_TILE_PX = 256;

let packDirectory, server;

const fetchPath = (tilePath, token = 'pk.a') => fetch(`${server.url}${tilePath}?access_token=${token}`);
const fetchImage = async (tilePath) => sharp(await (await fetchPath(tilePath)).arrayBuffer());
const writePackTile = (name, pixels) =>
  sharp(pixels, { raw: { width: PACK_TILE_PX, height: PACK_TILE_PX, channels: 3 } }).toFile(
    path.join(packDirectory, name),
  );

beforeAll(async () => {
  packDirectory = await mkdtemp(path.join(tmpdir(), 'tile-pack-'));
  const manifest = {
    attribution: '© Test',
    tileSize: PACK_TILE_PX,
    imagery: { tiles: 'imagery-{z}-{x}-{y}.png' },
    terrain: { tiles: 'terrain-{z}-{x}-{y}.png' },
  };
  await writeFile(path.join(packDirectory, 'pack.json'), JSON.stringify(manifest));
  const stripes = new Uint8Array(3 * PACK_TILE_PX ** 2).map(
    (_zero, offset) => 255 * (Math.floor(offset / 3) % 2),
  );
  await writePackTile('imagery-1-0-0.png', stripes);
  await writePackTile(
    'terrain-0-0-0.png',
    encodeHeights(new Float32Array(PACK_TILE_PX ** 2).map((_zero, index) => 20 * (index % PACK_TILE_PX))),
  );
  server = await startTileServer({ packDirectory });
});

afterAll(() => Promise.all([server.close(), rm(packDirectory, { recursive: true })]));

test.each([
  { tilePath: '/v4/mapbox.satellite/0/0/0.jpg90', format: 'jpeg', width: 256 },
  { tilePath: '/v4/mapbox.satellite/0/0/0@2x.jpg90', format: 'jpeg', width: 512 },
  { tilePath: '/v4/mapbox.terrain-rgb/0/0/0@2x.pngraw', format: 'png', width: 512 },
])('$tilePath is a $width px $format', async ({ tilePath, ...expected }) => {
  expect(await (await fetchImage(tilePath)).metadata()).toMatchObject(expected);
});

test.each([
  { name: 'a missing token', tilePath: '/v4/mapbox.satellite/0/0/0.jpg90', token: '', status: 401 },
  { name: 'an unknown tileset', tilePath: '/v4/mapbox.unknown/0/0/0.png', status: 404 },
  { name: 'a tile outside the world', tilePath: '/v4/mapbox.satellite/1/2/0.jpg90', status: 404 },
  { name: 'too high a zoom', tilePath: '/v4/mapbox.satellite/31/0/0.jpg90', status: 422 },
])('$name gets status $status', async ({ tilePath, token, status }) => {
  expect((await fetchPath(tilePath, token)).status).toBe(status);
});

test("a pack's one-pixel stripes survive in the 512 px tile", async () => {
  const pixels = await (await fetchImage('/v4/mapbox.satellite/0/0/0@2x.jpg90')).greyscale().raw().toBuffer();
  expect(pixels[101] - pixels[100]).toBeGreaterThan(240);
});

test("an enlarged ancestor's ramp has no steps", async () => {
  const heightsM = decodeHeights(
    await (await fetchImage('/v4/mapbox.terrain-rgb/2/1/1@2x.pngraw')).raw().toBuffer(),
  );
  const risesM = heightsM.slice(1, 512).map((heightM, index) => heightM - heightsM[index]);
  expect([Math.min(...risesM), Math.max(...risesM)]).toEqual([
    expect.closeTo(2.5, 0),
    expect.closeTo(2.5, 0),
  ]);
});

test("the credit is the pack's", () => {
  expect(server.provider.imagery.satellite.credit).toBe('© Test');
});
