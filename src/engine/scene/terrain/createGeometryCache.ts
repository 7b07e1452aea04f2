import { LRUCache } from 'lru-cache';
import type { BufferGeometry } from 'three';
import { getAncestorTile, getTileKey, type TileId } from '../../../core/geo/TileId';
import type { PatchSurface } from '../../../core/terrain/appendCrestEdges';
import type { Terrain } from '../../../core/terrain/createTerrain';
import { buildPatchGrid, resampleGrid, type PatchGrid } from '../../../core/terrain/PatchGrid';
import { getTileSquare } from '../../../core/terrain/tileBounds';
import { buildPatchGeometry } from './buildPatchGeometry';

interface PatchShape extends PatchSurface {
  readonly geometry: BufferGeometry;
}

export interface GeometryCache {
  readonly terrain: Terrain;
  getShape(tile: TileId): PatchShape;
  dispose(): void;
}

/** More than one frame's patches; a patch takes at most 100 kB. */
const MAX_PATCH_COUNT = 300;

export function createGeometryCache(terrain: Terrain): GeometryCache {
  const grids = new LRUCache<number, PatchGrid, TileId>({
    max: MAX_PATCH_COUNT,
    memoMethod: (_key, _stale, { context: tile }) => buildPatchGrid(tile, terrain),
  });
  const getGrid = (tile: TileId) => grids.memo(getTileKey(tile), { context: tile });

  function resampleParentGrid(tile: TileId, cellCount: number): PatchGrid {
    return resampleGrid(
      getGrid(getAncestorTile(tile, tile.zoom - 1)),
      cellCount,
      (tile.x & 1) / 2,
      (tile.y & 1) / 2,
      1 / 2,
    );
  }

  function buildShape(tile: TileId): PatchShape {
    const grid = getGrid(tile);
    const parentGrid = tile.zoom === 0 ? grid : resampleParentGrid(tile, grid.cellCount);
    return {
      ...getTileSquare(tile, terrain.world),
      grid,
      parentGrid,
      geometry: buildPatchGeometry(grid, parentGrid),
    };
  }

  const shapes = new LRUCache<number, PatchShape, TileId>({
    max: MAX_PATCH_COUNT,
    memoMethod: (_key, _stale, { context: tile }) => buildShape(tile),
    dispose: (shape) => shape.geometry.dispose(),
  });

  return {
    terrain,
    getShape: (tile) => shapes.memo(getTileKey(tile), { context: tile }),
    dispose: () => shapes.clear(),
  };
}
