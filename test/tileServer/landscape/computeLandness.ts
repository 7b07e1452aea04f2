import { readFileSync } from 'node:fs';
import { mesh } from 'topojson-client';
import { getAt, lerp } from '../../../src/core/basics/interpolation';
import {
  createField,
  getCoveringGrid,
  resampleSmoothly,
  toMapUnits,
  WORLD_SIZE,
  type Field,
  type Grid,
} from './Grid';

const CELL_SIZE = 2048;
const ROW_COUNT = WORLD_SIZE / CELL_SIZE;
/** The meridian at 168.5° W runs through the Bering Strait and open ocean, so every row starts at sea there. */
const ROW_START_X = toMapUnits({ latDeg: 0, lonDeg: -168.5 }).x;

function getRowOffset(x: number): number {
  return (x - ROW_START_X + 2 * WORLD_SIZE) % WORLD_SIZE;
}

/** For each row of cells, the sorted offsets at which it crosses a Natural Earth coastline. */
function listCoastCrossings(): number[][] {
  const topology = JSON.parse(
    readFileSync(require.resolve('world-atlas/land-10m.json'), 'utf8'),
  ) as Parameters<typeof mesh>[0];
  const crossings = Array.from({ length: ROW_COUNT }, (): number[] => []);
  for (const coastline of mesh(topology).coordinates) {
    const points = coastline.map(([lonDeg = 0, latDeg = 0]) => toMapUnits({ latDeg, lonDeg }));
    for (let index = 1; index < points.length; index++) {
      const from = getAt(points, index - 1);
      const to = getAt(points, index);
      const toX = to.x - WORLD_SIZE * Math.round((to.x - from.x) / WORLD_SIZE);
      for (
        let row = Math.ceil(Math.min(from.y, to.y) / CELL_SIZE);
        row * CELL_SIZE < Math.max(from.y, to.y);
        row++
      ) {
        crossings[row]?.push(getRowOffset(lerp(from.x, toX, (row * CELL_SIZE - from.y) / (to.y - from.y))));
      }
    }
  }
  return crossings.map((offsets) => offsets.sort((first, second) => first - second));
}

let coastCrossings: number[][] | undefined;

/** The coastline is coarse, so a cell beside land counts as land: a run along the beach must not lie in the sea. */
function isNearLand(x: number, y: number): boolean {
  coastCrossings ??= listCoastCrossings();
  const offset = getRowOffset(x);
  for (let row = y / CELL_SIZE - 1; row <= y / CELL_SIZE + 1; row++) {
    const crossings = coastCrossings[row] ?? [];
    for (let index = 0; index + 1 < crossings.length; index += 2) {
      if (offset > (crossings[index] ?? 0) - CELL_SIZE && offset < (crossings[index + 1] ?? 0) + CELL_SIZE)
        return true;
    }
  }
  return false;
}

/** Rises from 0 at sea to 1 inland, over a few kilometres. */
export function computeLandness(grid: Grid): Field {
  const cells = getCoveringGrid(grid, Math.max(CELL_SIZE, grid.step), 1);
  return resampleSmoothly(
    createField(cells, (x, y) => Number(isNearLand(x, y))),
    cells,
    grid,
  );
}
