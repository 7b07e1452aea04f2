import { getAt } from '../basics/interpolation';
import type { Ground } from '../geo/Ground';
import { placeOnGround } from '../geo/placeOnGround';
import type { WorldPoint } from '../geo/WorldSpace';
import type { RoutePath } from '../route/RouteSet';

/** The outline keeps one point per cell of a grid with this many cells along the bounding box's diagonal. */
const GRID_CELL_COUNT = 128;

/** A few hundred points that stand for all the drawn routes when the camera frames them as a whole. */
export interface Outline {
  readonly points: readonly WorldPoint[];
  /** The diagonal of the bounding box, at least 1 m. */
  readonly extentM: number;
}

function getRange(columns: readonly (readonly number[])[]): { min: number; max: number } {
  let [min, max] = [Infinity, -Infinity];
  for (const column of columns) {
    for (const value of column) {
      min = Math.min(min, value);
      max = Math.max(max, value);
    }
  }
  return { min, max };
}

export function createOutline(paths: readonly RoutePath[], ground: Ground): Outline {
  const xRange = getRange(paths.map(({ xM }) => xM));
  const yRange = getRange(paths.map(({ yM }) => yM));
  const extentM = Math.max(1, Math.hypot(xRange.max - xRange.min, yRange.max - yRange.min));
  const cellSizeM = extentM / GRID_CELL_COUNT;
  const rowLength = GRID_CELL_COUNT + 1;
  const isCellUsed = new Uint8Array(rowLength * rowLength);

  const points: WorldPoint[] = [];
  for (const path of paths) {
    path.xM.forEach((xM, index) => {
      const yM = getAt(path.yM, index);
      const cellIndex =
        Math.floor((yM - yRange.min) / cellSizeM) * rowLength + Math.floor((xM - xRange.min) / cellSizeM);
      if (isCellUsed[cellIndex]) return;
      isCellUsed[cellIndex] = 1;
      points.push(placeOnGround({ xM, yM }, ground));
    });
  }
  return { points, extentM };
}
