import { LRUCache } from 'lru-cache';
import type { BufferGeometry } from 'three';
import { getAncestorTile, getTileKey, type TileId } from '../../../core/geo/TileId';
import type { Terrain } from '../../../core/terrain/createTerrain';
import { buildPatchGrid, resampleGrid, type PatchGrid } from '../../../core/terrain/PatchGrid';
import { buildPatchGeometry } from './buildPatchGeometry';

export interface GeometryCache {
  readonly terrain: Terrain;
  getGeometry(tile: TileId): BufferGeometry;
  dispose(): void;
}

/** More than one frame's patches; a patch takes at most 60 kB. */
const MAX_PATCH_COUNT = 400;

export function createGeometryCache(terrain: Terrain): GeometryCache {
  const grids = new LRUCache<string, PatchGrid, TileId>({
    max: MAX_PATCH_COUNT,
    memoMethod: (_key, _stale, { context: tile }) => buildPatchGrid(tile, terrain),
  });
  const getGrid = (tile: TileId) => grids.memo(getTileKey(tile), { context: tile });

  function buildGeometry(tile: TileId): BufferGeometry {
    const grid = getGrid(tile);
    if (tile.zoom === 0) return buildPatchGeometry(grid, grid);
    const parentGrid = getGrid(getAncestorTile(tile, tile.zoom - 1));
    return buildPatchGeometry(
      grid,
      resampleGrid(parentGrid, grid.cellCount, (tile.x & 1) / 2, (tile.y & 1) / 2, 1 / 2),
    );
  }

  const geometries = new LRUCache<string, BufferGeometry, TileId>({
    max: MAX_PATCH_COUNT,
    memoMethod: (_key, _stale, { context: tile }) => buildGeometry(tile),
    dispose: (geometry) => geometry.dispose(),
  });

  return {
    terrain,
    getGeometry: (tile) => geometries.memo(getTileKey(tile), { context: tile }),
    dispose: () => geometries.clear(),
  };
}
