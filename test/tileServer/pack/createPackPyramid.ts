import { LRUCache } from 'lru-cache';
import { clamp } from '../../../src/core/basics/interpolation';
import { getTileKey, wrapTile, type TileId } from '../../../src/core/geo/TileId';
import { createRaster, UPSAMPLE_MARGIN, upsampleRaster, type Raster } from '../Raster';

interface PackLayer {
  readonly tileSizePx: number;
  readonly channelCount: number;
  /** Resolves to null where the pack has no file. */
  readFile(tile: TileId): Promise<Float32Array | null>;
}

/** Reads a square at `zoom`, in pixels from the north-west corner of the world. */
export type ReadWindow = (zoom: number, leftPx: number, topPx: number, sizePx: number) => Promise<Raster>;

/** Completes a sparse pyramid: a missing tile is enlarged from the zoom above, across that zoom's tile edges. */
export function createPackPyramid({ tileSizePx, channelCount, readFile }: PackLayer): ReadWindow {
  const tiles = new LRUCache<number, Promise<Float32Array>>({ max: 96 });

  async function loadTile(tile: TileId): Promise<Float32Array> {
    const values = await readFile(tile);
    if (values) return values;
    if (tile.zoom === 0) return createRaster(tileSizePx, channelCount).values;
    const halfPx = tileSizePx / 2;
    const parentWindow = await readWindow(
      tile.zoom - 1,
      tile.x * halfPx - UPSAMPLE_MARGIN,
      tile.y * halfPx - UPSAMPLE_MARGIN,
      halfPx + 2 * UPSAMPLE_MARGIN,
    );
    return upsampleRaster(parentWindow).values;
  }

  function getTile(zoom: number, x: number, y: number): Promise<Float32Array> {
    const tile = wrapTile({ zoom, x, y: clamp(y, 0, 2 ** zoom - 1) });
    const values = tiles.get(getTileKey(tile)) ?? loadTile(tile);
    tiles.set(getTileKey(tile), values);
    return values;
  }

  async function readWindow(zoom: number, leftPx: number, topPx: number, sizePx: number): Promise<Raster> {
    const window = createRaster(sizePx, channelCount);
    for (let y = Math.floor(topPx / tileSizePx); y * tileSizePx < topPx + sizePx; y++) {
      for (let x = Math.floor(leftPx / tileSizePx); x * tileSizePx < leftPx + sizePx; x++) {
        const values = await getTile(zoom, x, y);
        const firstColumn = Math.max(leftPx, x * tileSizePx);
        const rowLength = (Math.min(leftPx + sizePx, (x + 1) * tileSizePx) - firstColumn) * channelCount;
        const endRow = Math.min(topPx + sizePx, (y + 1) * tileSizePx);
        for (let row = Math.max(topPx, y * tileSizePx); row < endRow; row++) {
          const sourceOffset =
            ((row - y * tileSizePx) * tileSizePx + firstColumn - x * tileSizePx) * channelCount;
          const targetOffset = ((row - topPx) * sizePx + firstColumn - leftPx) * channelCount;
          window.values.set(values.subarray(sourceOffset, sourceOffset + rowLength), targetOffset);
        }
      }
    }
    return window;
  }

  return readWindow;
}
