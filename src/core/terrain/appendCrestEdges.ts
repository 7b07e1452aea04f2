import { lerp } from '../basics/interpolation';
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

interface GridPoint {
  readonly column: number;
  readonly row: number;
  readonly zM: number;
}

// Scratch space, because this runs in every frame.
const morphedSurface = new Float32Array((MAX_CELL_COUNT + 1) ** 2 * SURFACE_STRIDE);

/** A surface that has the drawn heights. It is valid until the next call. */
function morphHeights(
  { grid: { surface }, parentGrid: { surface: parentSurface } }: PatchSurface,
  detail: number,
): Float32Array {
  if (detail === 1) return surface;
  for (let offset = 0; offset < surface.length; offset += SURFACE_STRIDE)
    morphedSurface[offset] = lerp(parentSurface[offset] ?? 0, surface[offset] ?? 0, detail);
  return morphedSurface;
}

/** The north-east and the south-west triangles of a row that face away: their planes pass above the eye. */
function findBackFaces(surface: Float32Array, cellCount: number, row: number, eye: GridPoint) {
  const rowStride = (cellCount + 1) * SURFACE_STRIDE;
  const south = eye.row - row;
  let offset = row * rowStride;
  let northWestM = surface[offset] ?? 0;
  let southWestM = surface[offset + rowStride] ?? 0;
  let northEast: ColumnMask = 0;
  let southWest: ColumnMask = 0;
  for (let column = 0; column < cellCount; column++) {
    offset += SURFACE_STRIDE;
    const northEastM = surface[offset] ?? 0;
    const southEastM = surface[offset + rowStride] ?? 0;
    const east = eye.column - column;
    const belowEyeM = eye.zM - northWestM;
    northEast |=
      +((northEastM - northWestM) * east + (southEastM - northEastM) * south > belowEyeM) << column;
    southWest |=
      +((southEastM - southWestM) * east + (southWestM - northWestM) * south > belowEyeM) << column;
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
  const gridEye = { column: eyeColumn, row: eyeRow, zM: eye.zM };
  const surface = morphHeights(patch, detail);
  const getZ = (column: number, row: number) =>
    (surface[(row * (cellCount + 1) + column) * SURFACE_STRIDE] ?? 0) - eye.zM;

  /** Each edge starts at its cell's north-west corner. */
  function appendEdges(columns: ColumnMask, row: number, east: number, south: number) {
    for (let remaining = columns; remaining !== 0; remaining &= remaining - 1) {
      const column = 31 - Math.clz32(remaining & -remaining);
      const x0 = (column - eyeColumn) * cellSizeM;
      const y0 = (eyeRow - row) * cellSizeM;
      const z0 = getZ(column, row);
      const x1 = x0 + east * cellSizeM;
      const y1 = y0 - south * cellSizeM;
      const z1 = getZ(column + east, row + south);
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
    const { northEast, southWest } = findBackFaces(surface, cellCount, row, gridEye);
    appendEdges(selectCrests(northEast, southWest, maskColumnsBeyond(eyeColumn - eyeRow + row)), row, 1, 1);
    appendEdges(selectCrests(southWest, northEast << 1, columnsEastOfEye) & innerColumns, row, 0, 1);
    if (row > 0) appendEdges(selectCrests(northEast, previousSouthWest, eyeRow < row ? -1 : 0), row, 1, 0);
    previousSouthWest = southWest;
  }
}
