import { readFileSync } from 'node:fs';
import { getAt } from '../../../src/core/basics/interpolation';
import { computeRelief } from './computeRelief';
import { sampleField, toMapUnits, type Field, type Grid } from './Grid';

export interface TrailPoint {
  readonly x: number;
  readonly y: number;
  readonly heightM: number;
}

const CELL_SIZE = 32;
const CELL_COUNT = 320;
/** The remaining error is spread over each of these radii in turn. */
const FIT_RADII = [3200, 1600, 800, 800, 400, 400, 200, 200];
const POINTS_PER_CONTROL_POINT = 12;

export function readTrail(gpxPath: string): TrailPoint[] {
  const matches = readFileSync(gpxPath, 'utf8').matchAll(/lat="(.+?)" lon="(.+?)"><ele>(.+?)</g);
  return [...matches].map(([, latDeg, lonDeg, heightM]) => ({
    ...toMapUnits({ latDeg: Number(latDeg), lonDeg: Number(lonDeg) }),
    heightM: Number(heightM),
  }));
}

/** Adds the weighted mean of the nearby errors, which fades to 0 at `radius` from the points. */
function spreadErrors(
  correctionsM: Field,
  { left, top, step, size }: Grid,
  errors: readonly TrailPoint[],
  radius: number,
) {
  const weightedErrorsM = new Float32Array(correctionsM.length);
  const weights = new Float32Array(correctionsM.length);
  for (const { x, y, heightM } of errors) {
    for (let row = Math.ceil((y - radius - top) / step); top + row * step < y + radius; row++) {
      for (let column = Math.ceil((x - radius - left) / step); left + column * step < x + radius; column++) {
        const offsetX = (left + column * step - x) / radius;
        const offsetY = (top + row * step - y) / radius;
        const nearness = Math.max(0, 1 - offsetX * offsetX - offsetY * offsetY);
        const weight = nearness * nearness * nearness * nearness;
        const index = row * size + column;
        weightedErrorsM[index] = (weightedErrorsM[index] ?? 0) + weight * heightM;
        weights[index] = (weights[index] ?? 0) + weight;
      }
    }
  }
  const damping = 0.15 * weights.reduce((max, weight) => Math.max(max, weight));
  weights.forEach((weight, index) => {
    correctionsM[index] = (correctionsM[index] ?? 0) + (weightedErrorsM[index] ?? 0) / (weight + damping);
  });
}

/** Returns a function that bends heights, in place, so that the ground passes through the trail's own heights. */
export function fitSample(trail: readonly TrailPoint[]): (heightsM: Field, grid: Grid) => void {
  const controlPoints = trail.filter((_point, index) => index % POINTS_PER_CONTROL_POINT === 0);
  const center = getAt(trail, trail.length >> 2);
  const extent = (CELL_COUNT - 1) * CELL_SIZE;
  const cells: Grid = {
    left: center.x - extent / 2,
    top: center.y - extent / 2,
    step: CELL_SIZE,
    size: CELL_COUNT,
  };
  const naturalHeightsM = computeRelief(cells).heightsM;
  const correctionsM = new Float32Array(naturalHeightsM.length);
  for (const radius of FIT_RADII) {
    const errors = controlPoints.map(({ x, y, heightM }) => ({
      x,
      y,
      heightM: heightM - sampleField(naturalHeightsM, cells, x, y) - sampleField(correctionsM, cells, x, y),
    }));
    spreadErrors(correctionsM, cells, errors, radius);
  }

  return (heightsM, { left, top, step, size }) => {
    for (let row = 0; row < size; row++) {
      const y = top + row * step;
      if (Math.abs(y - center.y) >= extent / 2) continue;
      for (let column = 0, index = row * size; column < size; column++, index++) {
        const x = left + column * step;
        if (Math.abs(x - center.x) < extent / 2)
          heightsM[index] = (heightsM[index] ?? 0) + sampleField(correctionsM, cells, x, y);
      }
    }
  };
}
