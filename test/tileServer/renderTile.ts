import memoizeOne from 'memoize-one';
import { workerData } from 'piscina';
import sharp from 'sharp';
import { createPlainWorld } from './createPlainWorld';
import { createLandscapeWorld } from './landscape/createLandscapeWorld';
import { createPackWorld } from './pack/createPackWorld';
import type { TileJob } from './parseTilePath';
import { encodeHeights } from './terrainRgb';
import { IMAGE_FORMATS, TILE_SIZE_PX, type WorkerSettings, type World } from './World';

function createWorld({ world, samplePath }: WorkerSettings): World {
  if (world.kind === 'pack')
    return createPackWorld(
      world.directory,
      memoizeOne(() => createLandscapeWorld(samplePath)),
    );
  return world.kind === 'plain' ? createPlainWorld() : createLandscapeWorld(samplePath);
}

const world = createWorld(workerData as WorkerSettings);

/** The entry point of a worker thread. The result is empty for a tile that does not exist. */
export async function renderTile({ layer, tile, sizePx }: TileJob): Promise<Uint8Array> {
  const pixels =
    layer === 'terrain'
      ? await world.getHeightsM(tile).then((heightsM) => heightsM && encodeHeights(heightsM))
      : await world.getPixels(tile, layer);
  if (!pixels) return new Uint8Array();

  const image = sharp(pixels, { raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 } });
  // Interpolating the channels of an encoded height would corrupt it.
  if (sizePx !== TILE_SIZE_PX)
    image.resize(sizePx, sizePx, { kernel: layer === 'terrain' ? 'nearest' : 'cubic' });
  return IMAGE_FORMATS[layer] === 'jpeg'
    ? image.jpeg({ quality: 90, optimiseCoding: false }).toBuffer()
    : image.png({ compressionLevel: 2 }).toBuffer();
}
