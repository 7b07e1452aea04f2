import type { TileId } from '../geo/TileId';
import type { WorldSpace } from '../geo/WorldSpace';
import type { Terrain } from './createTerrain';

export interface TileSquare {
  readonly westM: number;
  readonly northM: number;
  readonly sizeM: number;
}

export interface TileBounds extends TileSquare {
  readonly minHeightM: number;
  readonly maxHeightM: number;
  /** The steepest rise between two samples, in metres per metre. */
  readonly maxSlope: number;
}

const BOUNDS_CELL_COUNT = 16;

export function getTileSquare(tile: TileId, world: WorldSpace): TileSquare {
  const sizeM = world.worldSizeM / 2 ** tile.zoom;
  return {
    westM: tile.x * sizeM - world.origin.x * world.worldSizeM,
    northM: world.origin.y * world.worldSizeM - tile.y * sizeM,
    sizeM,
  };
}

/** A box around the tile's ground. The sampled range is padded by one cell, for peaks and gorges between samples. */
export function measureTileBounds(tile: TileId, terrain: Terrain): TileBounds {
  const { westM, northM, sizeM } = getTileSquare(tile, terrain.world);
  const cellSizeM = sizeM / BOUNDS_CELL_COUNT;
  const rowHeightsM = new Float64Array(BOUNDS_CELL_COUNT + 1);
  let minHeightM = Infinity;
  let maxHeightM = -Infinity;
  let maxStepM = 0;
  for (let row = 0; row <= BOUNDS_CELL_COUNT; row++) {
    for (let column = 0; column <= BOUNDS_CELL_COUNT; column++) {
      const heightM = terrain.getHeightM(westM + column * cellSizeM, northM - row * cellSizeM);
      minHeightM = Math.min(minHeightM, heightM);
      maxHeightM = Math.max(maxHeightM, heightM);
      if (row > 0) maxStepM = Math.max(maxStepM, Math.abs(heightM - (rowHeightsM[column] ?? 0)));
      if (column > 0) maxStepM = Math.max(maxStepM, Math.abs(heightM - (rowHeightsM[column - 1] ?? 0)));
      rowHeightsM[column] = heightM;
    }
  }
  return {
    westM,
    northM,
    sizeM,
    minHeightM: Math.max(terrain.minHeightM, minHeightM - cellSizeM),
    maxHeightM: Math.min(terrain.maxHeightM, maxHeightM + cellSizeM),
    maxSlope: maxStepM / cellSizeM,
  };
}
