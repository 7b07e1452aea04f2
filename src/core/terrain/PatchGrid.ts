import type { TileId } from '../geo/TileId';
import type { Terrain } from './createTerrain';
import { getTileSquare } from './tileBounds';

/** Values for each vertex: height, slope towards east, slope towards north. */
export const SURFACE_STRIDE = 3;

/** A tile's ground as (cellCount + 1)² vertices in rows from north to south. Cells are split from north-west to south-east. */
export interface PatchGrid {
  readonly cellCount: number;
  readonly surface: Float32Array;
}

const COARSE_CELL_COUNTS = [8, 16];
export const MAX_CELL_COUNT = 32;
/** The height error that a coarser grid may have, as a fraction of the tile's side: about two pixels on screen. */
const MAX_ERROR_RATIO = 1 / 250;

/** Interpolates one surface `component` on the grid's triangles; `u` and `v` run from 0 to 1 east and south. */
function interpolateGrid({ cellCount, surface }: PatchGrid, u: number, v: number, component: number): number {
  const column = Math.min(Math.floor(u * cellCount), cellCount - 1);
  const row = Math.min(Math.floor(v * cellCount), cellCount - 1);
  const east = u * cellCount - column;
  const south = v * cellCount - row;
  const rowStride = (cellCount + 1) * SURFACE_STRIDE;
  const offset = row * rowStride + column * SURFACE_STRIDE + component;
  const northWest = surface[offset] ?? 0;
  const corner = surface[offset + (east > south ? SURFACE_STRIDE : rowStride)] ?? 0;
  const southEast = surface[offset + rowStride + SURFACE_STRIDE] ?? 0;
  return (
    northWest + (corner - northWest) * Math.max(east, south) + (southEast - corner) * Math.min(east, south)
  );
}

/** Resamples the square of `source` that starts at (`u`, `v`) and spans `scale` of its side. */
export function resampleGrid(source: PatchGrid, cellCount: number, u = 0, v = 0, scale = 1): PatchGrid {
  const surface = new Float32Array((cellCount + 1) ** 2 * SURFACE_STRIDE);
  const step = scale / cellCount;
  let offset = 0;
  for (let row = 0; row <= cellCount; row++) {
    for (let column = 0; column <= cellCount; column++) {
      for (let component = 0; component < SURFACE_STRIDE; component++) {
        surface[offset++] = interpolateGrid(source, u + column * step, v + row * step, component);
      }
    }
  }
  return { cellCount, surface };
}

function sampleTerrain(tile: TileId, terrain: Terrain, cellCount: number): PatchGrid {
  const { westM, northM, sizeM } = getTileSquare(tile, terrain.world);
  const cellSizeM = sizeM / cellCount;
  // A border of one sample gives the edge vertices the same slopes as the neighbouring tile's.
  const side = cellCount + 3;
  const heightsM = new Float32Array(side * side);
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      heightsM[row * side + column] = terrain.getHeightM(
        westM + (column - 1) * cellSizeM,
        northM - (row - 1) * cellSizeM,
      );
    }
  }

  const surface = new Float32Array((cellCount + 1) ** 2 * SURFACE_STRIDE);
  let offset = 0;
  for (let row = 1; row < side - 1; row++) {
    for (let index = row * side + 1; index < (row + 1) * side - 1; index++) {
      surface[offset++] = heightsM[index] ?? 0;
      surface[offset++] = ((heightsM[index + 1] ?? 0) - (heightsM[index - 1] ?? 0)) / (2 * cellSizeM);
      surface[offset++] = ((heightsM[index - side] ?? 0) - (heightsM[index + side] ?? 0)) / (2 * cellSizeM);
    }
  }
  return { cellCount, surface };
}

function isWithinError(coarse: PatchGrid, { cellCount, surface }: PatchGrid, maxErrorM: number): boolean {
  for (let row = 0; row <= cellCount; row++) {
    for (let column = 0; column <= cellCount; column++) {
      const heightM = surface[(row * (cellCount + 1) + column) * SURFACE_STRIDE] ?? 0;
      if (Math.abs(interpolateGrid(coarse, column / cellCount, row / cellCount, 0) - heightM) > maxErrorM)
        return false;
    }
  }
  return true;
}

/** The coarsest grid that keeps the tile's shape, so that flat ground costs few triangles. */
export function buildPatchGrid(tile: TileId, terrain: Terrain): PatchGrid {
  const fine = sampleTerrain(tile, terrain, MAX_CELL_COUNT);
  const maxErrorM = getTileSquare(tile, terrain.world).sizeM * MAX_ERROR_RATIO;
  const candidates = COARSE_CELL_COUNTS.map((cellCount) => resampleGrid(fine, cellCount));
  return candidates.find((coarse) => isWithinError(coarse, fine, maxErrorM)) ?? fine;
}
