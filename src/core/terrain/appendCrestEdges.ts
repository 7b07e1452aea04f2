import type { WorldPoint } from '../geo/WorldSpace';
import { MAX_CELL_COUNT, SURFACE_STRIDE, type PatchGrid } from './PatchGrid';
import type { TileSquare } from './tileBounds';

/** A patch's surface, and its parent's at the same vertices. */
export interface PatchSurface extends TileSquare {
  readonly grid: PatchGrid;
  readonly parentGrid: PatchGrid;
}

/** Two endpoints of x, y and z. */
export const CREST_EDGE_STRIDE = 6;

// A cell's two triangles, as the bits that `facings` sets for those that face away from the eye.
const NORTH_EAST = 1;
const SOUTH_WEST = 2;

// Scratch space, because this runs on every patch of every frame.
const heightsM = new Float64Array((MAX_CELL_COUNT + 1) ** 2);
const facings = new Uint8Array(MAX_CELL_COUNT ** 2);

/** Fills `heightsM` with the drawn heights, relative to the eye. */
function morphHeights({ grid, parentGrid }: PatchSurface, detail: number, eyeHeightM: number): void {
  const vertexCount = (grid.cellCount + 1) ** 2;
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const parentM = parentGrid.surface[vertex * SURFACE_STRIDE] ?? 0;
    heightsM[vertex] =
      parentM + ((grid.surface[vertex * SURFACE_STRIDE] ?? 0) - parentM) * detail - eyeHeightM;
  }
}

/** Fills `facings`: a triangle faces away when its plane passes above the eye. Returns whether any does. */
function classifyTriangles(cellCount: number, eyeColumn: number, eyeRow: number): boolean {
  let combinedFacings = 0;
  for (let row = 0; row < cellCount; row++) {
    for (let column = 0; column < cellCount; column++) {
      const vertex = row * (cellCount + 1) + column;
      const northWest = heightsM[vertex] ?? 0;
      const northEast = heightsM[vertex + 1] ?? 0;
      const southWest = heightsM[vertex + cellCount + 1] ?? 0;
      const southEast = heightsM[vertex + cellCount + 2] ?? 0;
      const east = eyeColumn - column;
      const south = eyeRow - row;
      let facing = 0;
      if (northWest + (northEast - northWest) * east + (southEast - northEast) * south > 0)
        facing |= NORTH_EAST;
      if (northWest + (southEast - southWest) * east + (southWest - northWest) * south > 0)
        facing |= SOUTH_WEST;
      facings[row * cellCount + column] = facing;
      combinedFacings |= facing;
    }
  }
  return combinedFacings !== 0;
}

/** Appends the patch's silhouette, relative to `eye`: the edges where ground that faces it turns away. */
export function appendCrestEdges(
  edges: number[],
  patch: PatchSurface,
  detail: number,
  eye: WorldPoint,
): void {
  const { cellCount } = patch.grid;
  const cellSizeM = patch.sizeM / cellCount;
  const eyeColumn = (eye.xM - patch.westM) / cellSizeM;
  const eyeRow = (patch.northM - eye.yM) / cellSizeM;
  morphHeights(patch, detail, eye.zM);
  if (!classifyTriangles(cellCount, eyeColumn, eyeRow)) return;

  function appendVertex(column: number, row: number) {
    edges.push(
      (column - eyeColumn) * cellSizeM,
      (eyeRow - row) * cellSizeM,
      heightsM[row * (cellCount + 1) + column] ?? 0,
    );
  }

  function appendEdge(column: number, row: number, east: number, south: number) {
    appendVertex(column, row);
    appendVertex(column + east, row + south);
  }

  const facesEye = (cell: number, triangle: number) => ((facings[cell] ?? 0) & triangle) === 0;

  for (let row = 0; row < cellCount; row++) {
    for (let column = 0; column < cellCount; column++) {
      const cell = row * cellCount + column;
      const facing = facings[cell] ?? 0;
      if (facing === 0) continue;
      const farTriangle = eyeRow - row > eyeColumn - column ? NORTH_EAST : SOUTH_WEST;
      if (facing === farTriangle) appendEdge(column, row, 1, 1);
      if (facing & NORTH_EAST) {
        if (row > 0 && eyeRow < row && facesEye(cell - cellCount, SOUTH_WEST)) appendEdge(column, row, 1, 0);
        if (column + 1 < Math.min(cellCount, eyeColumn) && facesEye(cell + 1, SOUTH_WEST))
          appendEdge(column + 1, row, 0, 1);
      }
      if (facing & SOUTH_WEST) {
        if (column > 0 && eyeColumn < column && facesEye(cell - 1, NORTH_EAST)) appendEdge(column, row, 0, 1);
        if (row + 1 < Math.min(cellCount, eyeRow) && facesEye(cell + cellCount, NORTH_EAST))
          appendEdge(column, row + 1, 1, 0);
      }
    }
  }
}
