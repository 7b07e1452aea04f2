import type { WorldPoint } from '../geo/WorldSpace';
import type { FrustumNormals } from './getFrustumNormals';
import { MAX_CELL_COUNT, SURFACE_STRIDE, type PatchGrid } from './PatchGrid';
import type { TileSquare } from './tileBounds';

/** A patch's surface, and its parent's at the same vertices. */
export interface PatchSurface extends TileSquare {
  readonly grid: PatchGrid;
  readonly parentGrid: PatchGrid;
}

/** Two endpoints of x, y and z. */
export const CREST_EDGE_STRIDE = 6;

/** One bit for each cell of a row, which `MAX_CELL_COUNT` keeps within 32 bits. */
type ColumnMask = number;

// Scratch space, because this runs on every patch of every frame.
const scratchHeightsM = new Float32Array((MAX_CELL_COUNT + 1) ** 2);

/** The drawn heights, relative to the eye. They are valid until the next call. */
function morphHeights({ grid, parentGrid }: PatchSurface, detail: number, eyeHeightM: number): Float32Array {
  const heightsM = scratchHeightsM;
  const ownSurface = grid.surface;
  const parentSurface = parentGrid.surface;
  for (let vertex = 0, offset = 0; offset < ownSurface.length; vertex++, offset += SURFACE_STRIDE) {
    const parentM = parentSurface[offset] ?? 0;
    heightsM[vertex] = parentM + ((ownSurface[offset] ?? 0) - parentM) * detail - eyeHeightM;
  }
  return heightsM;
}

/** The north-east and the south-west triangles of a row that face away: their planes pass above the eye. */
function findBackFaces(
  heightsM: Float32Array,
  cellCount: number,
  row: number,
  eyeColumn: number,
  south: number,
) {
  const northStart = row * (cellCount + 1);
  const southStart = northStart + cellCount + 1;
  let northWestM = heightsM[northStart] ?? 0;
  let southWestM = heightsM[southStart] ?? 0;
  let northEast: ColumnMask = 0;
  let southWest: ColumnMask = 0;
  for (let column = 0; column < cellCount; column++) {
    const northEastM = heightsM[northStart + column + 1] ?? 0;
    const southEastM = heightsM[southStart + column + 1] ?? 0;
    const east = eyeColumn - column;
    northEast |=
      +(northWestM + (northEastM - northWestM) * east + (southEastM - northEastM) * south > 0) << column;
    southWest |=
      +(northWestM + (southEastM - southWestM) * east + (southWestM - northWestM) * south > 0) << column;
    northWestM = northEastM;
    southWestM = southEastM;
  }
  return { northEast, southWest };
}

function maskColumnsBeyond(column: number): ColumnMask {
  const firstColumn = Math.max(0, Math.floor(column) + 1);
  return firstColumn < MAX_CELL_COUNT ? -1 << firstColumn : 0;
}

/** An edge is a crest where, of the two triangles that share it, only the farther one faces away. */
function selectCrests(firstBackFaces: ColumnMask, secondBackFaces: ColumnMask, isFirstFarther: ColumnMask) {
  return (firstBackFaces ^ secondBackFaces) & ~(firstBackFaces ^ isFirstFarther);
}

/** Appends the patch's silhouette within the frame's width, relative to `eye`: the edges where the ground turns away. */
export function appendCrestEdges(
  edges: number[],
  patch: PatchSurface,
  detail: number,
  eye: WorldPoint,
  [[leftX, leftY, leftZ], [rightX, rightY, rightZ]]: FrustumNormals,
): void {
  const { cellCount } = patch.grid;
  const cellSizeM = patch.sizeM / cellCount;
  const eyeColumn = (eye.xM - patch.westM) / cellSizeM;
  const eyeRow = (patch.northM - eye.yM) / cellSizeM;
  const heightsM = morphHeights(patch, detail, eye.zM);

  /** Each edge starts at its cell's north-west corner. */
  function appendEdges(columns: ColumnMask, row: number, east: number, south: number) {
    for (let remaining = columns; remaining !== 0; remaining &= remaining - 1) {
      const column = 31 - Math.clz32(remaining & -remaining);
      const x0 = (column - eyeColumn) * cellSizeM;
      const y0 = (eyeRow - row) * cellSizeM;
      const z0 = heightsM[row * (cellCount + 1) + column] ?? 0;
      const x1 = x0 + east * cellSizeM;
      const y1 = y0 - south * cellSizeM;
      const z1 = heightsM[(row + south) * (cellCount + 1) + column + east] ?? 0;
      if (x0 * leftX + y0 * leftY + z0 * leftZ < 0 && x1 * leftX + y1 * leftY + z1 * leftZ < 0) continue;
      if (x0 * rightX + y0 * rightY + z0 * rightZ < 0 && x1 * rightX + y1 * rightY + z1 * rightZ < 0)
        continue;
      edges.push(x0, y0, z0, x1, y1, z1);
    }
  }

  const innerColumns = maskColumnsBeyond(0) & ~maskColumnsBeyond(cellCount - 1);
  const columnsEastOfEye = maskColumnsBeyond(eyeColumn);
  let previousSouthWest: ColumnMask = 0;
  for (let row = 0; row < cellCount; row++) {
    const { northEast, southWest } = findBackFaces(heightsM, cellCount, row, eyeColumn, eyeRow - row);
    appendEdges(selectCrests(northEast, southWest, maskColumnsBeyond(eyeColumn - eyeRow + row)), row, 1, 1);
    appendEdges(selectCrests(southWest, northEast << 1, columnsEastOfEye) & innerColumns, row, 0, 1);
    if (row > 0) appendEdges(selectCrests(northEast, previousSouthWest, eyeRow < row ? -1 : 0), row, 1, 0);
    previousSouthWest = southWest;
  }
}
