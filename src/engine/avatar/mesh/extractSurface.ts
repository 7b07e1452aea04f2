import type { Solid } from '../../../core/athlete/parts/solids';
import { getAt } from '../../../core/basics/interpolation';
import type { Vector } from '../../../core/geo/CameraPose';

export type Triangle = readonly [number, number, number];

export interface TriangleMesh {
  readonly points: readonly Vector[];
  /** Indices into `points`, counter-clockwise as seen from outside. */
  readonly triangles: readonly Triangle[];
}

/** The grid has 2^GRID_BITS nodes along each axis and is centred on the origin. A node's key packs its indices. */
const GRID_BITS = 9;
const GRID_SIZE = 1 << GRID_BITS;
const X_STEP = 1;
const Y_STEP = GRID_SIZE;
const Z_STEP = GRID_SIZE * GRID_SIZE;
/** Each axis, followed by the two that span its cross-section. */
const AXIS_STEPS = [
  [X_STEP, Y_STEP, Z_STEP],
  [Y_STEP, Z_STEP, X_STEP],
  [Z_STEP, X_STEP, Y_STEP],
] as const;
const CORNER_OFFSETS = [0, Z_STEP].flatMap((z) => [0, Y_STEP].flatMap((y) => [z + y, z + y + X_STEP]));
const CELL_EDGES = AXIS_STEPS.flatMap(([step, first, second], axis) =>
  [0, first, second, first + second].map((offset) => ({ offset, step, axis })),
);
/** Half of a cube's diagonal, with a margin for fields that overestimate. */
const REACH_PER_SIDE = 1.3;

function getCoordinate(key: number, axis: number): number {
  return ((key >> (axis * GRID_BITS)) & (GRID_SIZE - 1)) - GRID_SIZE / 2;
}

/** Surface nets: one vertex in each grid cell that the surface crosses, one quad around each crossed edge. */
export function extractSurface(solid: Solid, cellSizeM: number): TriangleMesh {
  const distances = new Map<number, number>();
  const vertexIndices = new Map<number, number>();
  const points: Vector[] = [];
  const triangles: Triangle[] = [];

  function sampleField(key: number, offset: number): number {
    return solid(
      (getCoordinate(key, 0) + offset) * cellSizeM,
      (getCoordinate(key, 1) + offset) * cellSizeM,
      (getCoordinate(key, 2) + offset) * cellSizeM,
    );
  }

  function getDistance(key: number): number {
    let distanceM = distances.get(key);
    if (distanceM === undefined) {
      distanceM = sampleField(key, 0);
      distances.set(key, distanceM);
    }
    return distanceM;
  }

  function averageCrossings(cellKey: number): Vector {
    const sums = [0, 0, 0];
    let crossingCount = 0;
    for (const edge of CELL_EDGES) {
      const key = cellKey + edge.offset;
      const startM = getDistance(key);
      const endM = getDistance(key + edge.step);
      if (startM < 0 === endM < 0) continue;
      crossingCount++;
      for (let axis = 0; axis < 3; axis++) {
        sums[axis] =
          getAt(sums, axis) + getCoordinate(key, axis) + (axis === edge.axis ? startM / (startM - endM) : 0);
      }
    }
    const scale = cellSizeM / crossingCount;
    return [getAt(sums, 0) * scale, getAt(sums, 1) * scale, getAt(sums, 2) * scale];
  }

  function getVertexIndex(cellKey: number): number {
    const index = vertexIndices.get(cellKey) ?? points.push(averageCrossings(cellKey)) - 1;
    vertexIndices.set(cellKey, index);
    return index;
  }

  function addQuads(key: number): void {
    const isInside = getDistance(key) < 0;
    for (const [step, first, second] of AXIS_STEPS) {
      if (getDistance(key + step) < 0 === isInside) continue;
      const near = getVertexIndex(key);
      const far = getVertexIndex(key - first - second);
      const left = getVertexIndex(key - (isInside ? first : second));
      const right = getVertexIndex(key - (isInside ? second : first));
      triangles.push([near, left, far], [near, far, right]);
    }
  }

  /** Descends an octree, skipping each block that lies wholly inside or outside. */
  function visitBlock(key: number, size: number): void {
    if (size === 1) return addQuads(key);
    const halfSize = size >> 1;
    if (Math.abs(sampleField(key, halfSize)) > REACH_PER_SIDE * size * cellSizeM) return;
    for (const offset of CORNER_OFFSETS) visitBlock(key + offset * halfSize, halfSize);
  }

  visitBlock(0, GRID_SIZE);
  return { points, triangles };
}
