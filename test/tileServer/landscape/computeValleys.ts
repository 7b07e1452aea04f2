import { createField, getCoveringGrid, resampleSmoothly, type Field, type Grid } from './Grid';
import { createNoise } from './noise';

/** One square of drainage basins is simulated, and repeated over the Earth. */
const CELL_COUNT = 256;
const CELL_SIZE = 256;
const PATTERN_GRID: Grid = { left: 0, top: 0, step: CELL_SIZE, size: CELL_COUNT };
const PERIOD = CELL_COUNT * CELL_SIZE;
/** This shift puts a river at the foot of the sample workout and a mountain above it. */
const PATTERN_SHIFT = { x: 47 * CELL_SIZE, y: 180 * CELL_SIZE };

const RIVER_NOISE = {
  seed: 1,
  maxWavelength: 16_384,
  minWavelength: 2048,
  persistence: 0.32,
  period: PERIOD,
};
const HARDNESS_NOISE = { seed: 4, maxWavelength: 4096, minWavelength: 512, persistence: 0.9, period: PERIOD };
const FLOOD_PLAIN_CELLS = 1.1;
const EROSION_ROUNDS = 3;
const SWEEPS_PER_ROUND = 6;
/** A stream's slope falls with this power of the area that it drains (Flint's law). */
const CONCAVITY = 0.95;
const HILLSLOPE_AREA_CELLS = 30;
/** In the simulation's units, where a hillslope rises by 1 in each cell. */
const VALLEY_FLOOR_HEIGHT = 1.6;
const RIDGE_HEIGHT = 8.6;
const NEIGHBOR_COLUMNS = [-1, 0, 1, -1, 1, -1, 0, 1];
const NEIGHBOR_ROWS = [-1, -1, -1, 0, 0, 1, 1, 1];

function getCellIndex(column: number, row: number): number {
  return (row & (CELL_COUNT - 1)) * CELL_COUNT + (column & (CELL_COUNT - 1));
}

/** Gives each cell the lowest height that climbing from a river at `slopes` reaches, and the cell that it drains to. */
function propagateRiverHeights(riverHeights: Field, slopes: Field) {
  const heights = riverHeights.slice();
  const receivers = new Int32Array(heights.length).fill(-1);
  for (let sweep = 0; sweep < SWEEPS_PER_ROUND; sweep++) {
    for (let position = 0; position < heights.length; position++) {
      const column = (sweep & 1 ? -1 : 1) * position;
      const row = (sweep & 2 ? -1 : 1) * Math.floor(position / CELL_COUNT);
      const index = getCellIndex(column, row);
      for (let direction = 0; direction < NEIGHBOR_ROWS.length; direction++) {
        const columnStep = NEIGHBOR_COLUMNS[direction] ?? 0;
        const rowStep = NEIGHBOR_ROWS[direction] ?? 0;
        const neighbor = getCellIndex(column + columnStep, row + rowStep);
        const height =
          (heights[neighbor] ?? 0) + (slopes[index] ?? 0) * (columnStep && rowStep ? Math.SQRT2 : 1);
        if (height >= (heights[index] ?? 0)) continue;
        heights[index] = height;
        receivers[index] = neighbor;
      }
    }
  }
  return { heights, receivers };
}

/** Heights from 0 to about 1. Streams that drain more land cut deeper and so capture still more, which makes valleys branch. */
function simulateErosion(): Field {
  const offsets = createNoise(PATTERN_GRID, RIVER_NOISE);
  const riverHeights = offsets.map((offset, index) => {
    const row = Math.floor(index / CELL_COUNT);
    const east = offsets[getCellIndex(index + 1, row)] ?? 0;
    const south = offsets[getCellIndex(index, row + 1)] ?? 0;
    const distanceCells = Math.abs(offset) / Math.hypot(east - offset, south - offset);
    return distanceCells < FLOOD_PLAIN_CELLS ? 0 : Infinity;
  });
  const hardness = createNoise(PATTERN_GRID, HARDNESS_NOISE).map((value) => Math.exp(0.7 * value));

  let ground = propagateRiverHeights(
    riverHeights,
    hardness.map((value) => value ** 4),
  );
  for (let round = 0; round < EROSION_ROUNDS; round++) {
    const areas = new Float32Array(offsets.length);
    for (let source = 0; source < areas.length; source++) {
      for (let index = source; index >= 0; index = ground.receivers[index] ?? -1)
        areas[index] = (areas[index] ?? 0) + 1;
    }
    const slopes = areas.map(
      (area, index) => Math.sqrt(hardness[index] ?? 0) * (1 + area / HILLSLOPE_AREA_CELLS) ** -CONCAVITY,
    );
    ground = propagateRiverHeights(riverHeights, slopes);
  }
  return ground.heights.map((height) => (height * height) / (height + VALLEY_FLOOR_HEIGHT) / RIDGE_HEIGHT);
}

let patternHeights: Field | undefined;

/** `profile` runs from 0 on the valley floors to 1 on the highest ridges. Rivers run where `riverOffsets` is 0. */
export function computeValleys(grid: Grid): { profile: Field; riverOffsets: Field } {
  const heights = (patternHeights ??= simulateErosion());
  const shifted = { ...grid, left: grid.left + PATTERN_SHIFT.x, top: grid.top + PATTERN_SHIFT.y };
  const cells = getCoveringGrid(shifted, Math.max(CELL_SIZE, grid.step), 1);
  const cellHeights = createField(cells, (x, y) => heights[getCellIndex(x / CELL_SIZE, y / CELL_SIZE)] ?? 0);
  return {
    profile: resampleSmoothly(cellHeights, cells, shifted),
    riverOffsets: createNoise(shifted, RIVER_NOISE),
  };
}
