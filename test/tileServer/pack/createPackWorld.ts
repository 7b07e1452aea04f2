import { existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type { TileId } from '../../../src/core/geo/TileId';
import { paintLabels } from '../landscape/paintLabels';
import { PALETTES } from '../landscape/palettes';
import { decodeHeights } from '../terrainRgb';
import { TILE_SIZE_PX, type World } from '../World';
import { createPackPyramid } from './createPackPyramid';
import { readPackManifest } from './readPackManifest';

async function openLayer(directory: string, layer: 'imagery' | 'terrain') {
  const manifest = await readPackManifest(directory);
  const readWindow = createPackPyramid({
    tileSizePx: manifest.tileSize,
    channelCount: layer === 'terrain' ? 1 : 3,
    async readFile({ zoom, x, y }) {
      const name = manifest[layer].tiles
        .replace('{z}', String(zoom))
        .replace('{x}', String(x))
        .replace('{y}', String(y));
      const filePath = path.join(directory, name);
      if (!existsSync(filePath)) return null;
      const pixels = await sharp(filePath).removeAlpha().raw().toBuffer();
      return layer === 'terrain' ? decodeHeights(pixels) : new Float32Array(pixels);
    },
  });
  // A 512 px tile is made of its four 256 px children, so that none of the pack's detail is lost.
  const zoomOffset = Math.log2(TILE_SIZE_PX / manifest.tileSize);
  return async ({ zoom, x, y }: TileId) =>
    (await readWindow(zoom + zoomOffset, x * TILE_SIZE_PX, y * TILE_SIZE_PX, TILE_SIZE_PX)).values;
}

/** A pack holds no roads or names, so those come from the made-up landscape. */
export function createPackWorld(directory: string, getLandscape: () => World): World {
  const terrain = openLayer(directory, 'terrain');
  const imagery = openLayer(directory, 'imagery');
  return {
    getHeightsM: async (tile) => (await terrain)(tile),
    async getPixels(tile, style) {
      if (!PALETTES[style].isPhoto) return getLandscape().getPixels(tile, style);
      const pixels = new Uint8ClampedArray(await (await imagery)(tile));
      paintLabels(pixels, tile, style);
      return pixels;
    },
  };
}
