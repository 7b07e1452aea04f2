import type { LatLon } from '../../../src/core/geo/LatLon';
import { toMercator } from '../../../src/core/geo/mercator';
import type { TileId } from '../../../src/core/geo/TileId';
import { TILE_SIZE_PX } from '../World';

/** Horizontal lengths are in map units: Web Mercator at this scale, where one unit is about a metre. */
export const WORLD_SIZE = 2 ** 25;

/** `size` × `size` points, `step` apart, starting at (`left`, `top`). */
export interface Grid {
  readonly left: number;
  readonly top: number;
  readonly step: number;
  readonly size: number;
}

/** One value for each point of a grid, in rows from the north. */
export type Field = Float32Array;

export function toMapUnits(position: LatLon): { x: number; y: number } {
  const { x, y } = toMercator(position);
  return { x: x * WORLD_SIZE, y: y * WORLD_SIZE };
}

/** The centres of a tile's pixels. */
export function getPixelGrid({ zoom, x, y }: TileId): Grid {
  const tileSize = WORLD_SIZE / 2 ** zoom;
  const step = tileSize / TILE_SIZE_PX;
  return { left: x * tileSize + step / 2, top: y * tileSize + step / 2, step, size: TILE_SIZE_PX };
}

/** The multiples of `step` that cover `grid` with `margin` points to spare. Neighbouring tiles share these points. */
export function getCoveringGrid(grid: Grid, step: number, margin: number): Grid {
  return {
    left: (Math.floor(grid.left / step) - margin) * step,
    top: (Math.floor(grid.top / step) - margin) * step,
    step,
    size: Math.ceil(((grid.size - 1) * grid.step) / step) + 2 * margin + 2,
  };
}

export function createField(
  { left, top, step, size }: Grid,
  getValue: (x: number, y: number) => number,
): Field {
  const field = new Float32Array(size * size);
  for (let row = 0, index = 0; row < size; row++) {
    for (let column = 0; column < size; column++)
      field[index++] = getValue(left + column * step, top + row * step);
  }
  return field;
}

/** Bilinear interpolation at a position inside `grid`. */
export function sampleField(field: Field, { left, top, step, size }: Grid, x: number, y: number): number {
  const column = Math.floor((x - left) / step);
  const row = Math.floor((y - top) / step);
  const eastWeight = (x - left) / step - column;
  const southWeight = (y - top) / step - row;
  const index = row * size + column;
  const north = (field[index] ?? 0) * (1 - eastWeight) + (field[index + 1] ?? 0) * eastWeight;
  const south = (field[index + size] ?? 0) * (1 - eastWeight) + (field[index + size + 1] ?? 0) * eastWeight;
  return north + (south - north) * southWeight;
}

/** Bilinear interpolation at every point of `target`, which must lie inside `source`. It fills `result`. */
export function resampleField(field: Field, source: Grid, target: Grid, result: Field): Field {
  if (field.every((value) => value === field[0])) return result.fill(field[0] ?? 0);
  const { size } = target;
  const widened = new Float32Array(source.size * size);
  for (let column = 0; column < size; column++) {
    const position = (target.left + column * target.step - source.left) / source.step;
    const weight = position - Math.floor(position);
    for (let row = 0, index = Math.floor(position); row < source.size; row++, index += source.size) {
      widened[row * size + column] = (field[index] ?? 0) * (1 - weight) + (field[index + 1] ?? 0) * weight;
    }
  }
  for (let row = 0, offset = 0; row < size; row++) {
    const position = (target.top + row * target.step - source.top) / source.step;
    const weight = position - Math.floor(position);
    for (let column = 0, index = Math.floor(position) * size; column < size; column++, index++) {
      result[offset++] = (widened[index] ?? 0) * (1 - weight) + (widened[index + size] ?? 0) * weight;
    }
  }
  return result;
}

/** The change of `field` per map unit. It is meaningless on the border of the grid. */
export function computeGradient(field: Field, { step, size }: Grid): { east: Field; south: Field } {
  const east = new Float32Array(field.length);
  const south = new Float32Array(field.length);
  for (let index = size; index < field.length - size; index++) {
    east[index] = ((field[index + 1] ?? 0) - (field[index - 1] ?? 0)) / (2 * step);
    south[index] = ((field[index + size] ?? 0) - (field[index - size] ?? 0)) / (2 * step);
  }
  return { east, south };
}

function evaluateSpline(values: Field, index: number, stride: number, offset: number): number {
  return (
    (values[index - stride] ?? 0) * 0.5 * (0.5 - offset) * (0.5 - offset) +
    (values[index] ?? 0) * (0.75 - offset * offset) +
    (values[index + stride] ?? 0) * 0.5 * (0.5 + offset) * (0.5 + offset)
  );
}

/** Quadratic B-spline interpolation, whose slope is continuous. `source` needs a margin of one point. */
export function resampleSmoothly(field: Field, source: Grid, target: Grid): Field {
  const { size } = target;
  const widened = new Float32Array(source.size * size);
  for (let column = 0; column < size; column++) {
    const position = (target.left + column * target.step - source.left) / source.step;
    const nearest = Math.round(position);
    for (let row = 0; row < source.size; row++) {
      widened[row * size + column] = evaluateSpline(
        field,
        row * source.size + nearest,
        1,
        position - nearest,
      );
    }
  }
  const result = new Float32Array(size * size);
  for (let row = 0; row < size; row++) {
    const position = (target.top + row * target.step - source.top) / source.step;
    const nearest = Math.round(position);
    for (let column = 0; column < size; column++) {
      result[row * size + column] = evaluateSpline(
        widened,
        nearest * size + column,
        size,
        position - nearest,
      );
    }
  }
  return result;
}
