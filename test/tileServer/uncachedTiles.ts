import { succeed } from '../../src/core/basics/Result';
import { getTileUrl } from '../../src/engine/tiles/createTileStore';
import { decodeHeightPng } from '../../src/engine/tiles/decodeHeightPng';
import type { TileStore } from '../../src/engine/tiles/TileStore';

/** Lets the engine's terrain and flight planning run in Node. */
export const uncachedTiles: TileStore = {
  async getTile(source, tile) {
    const response = await fetch(getTileUrl(source, tile));
    return succeed(response.ok ? await response.arrayBuffer() : null);
  },
  prefetchTile() {},
  decodeHeights: (png) => Promise.resolve(decodeHeightPng(png)),
  deleteTile: () => Promise.resolve(),
  listMissingTiles: (_source, tiles) => Promise.resolve([...tiles]),
  getCacheBytes: () => Promise.resolve(0),
  clearCache: () => Promise.resolve(),
};
