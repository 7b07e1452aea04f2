import { BufferAttribute, BufferGeometry, Sphere } from 'three';
import { getAt } from '../../../core/basics/interpolation';
import { SURFACE_STRIDE, type PatchGrid } from '../../../core/terrain/PatchGrid';

/** What all grids of one cell count share. Skirt vertices follow the grid's, one below each `perimeter` vertex. */
interface Topology {
  readonly positions: Float32Array;
  readonly indices: Uint16Array;
  readonly perimeter: readonly number[];
}

const topologies = new Map<number, Topology>();

function buildTopology(cellCount: number): Topology {
  const side = cellCount + 1;
  const steps = Array.from({ length: cellCount }, (_, step) => step);
  // Clockwise from the north-west corner.
  const perimeter = [
    ...steps,
    ...steps.map((step) => step * side + cellCount),
    ...steps.map((step) => side * side - 1 - step),
    ...steps.map((step) => (cellCount - step) * side),
  ];
  const getUv = (vertex: number) => [(vertex % side) / cellCount, Math.floor(vertex / side) / cellCount];
  const positions = [
    ...Array.from({ length: side * side }, (_, vertex) => [...getUv(vertex), 0]),
    ...perimeter.map((vertex) => [...getUv(vertex), 1]),
  ];

  const cellIndices = steps.flatMap((row) =>
    steps.flatMap((column) => {
      const northWest = row * side + column;
      const southEast = northWest + side + 1;
      return [northWest, northWest + side, southEast, northWest, southEast, northWest + 1];
    }),
  );
  const skirtIndices = perimeter.flatMap((top, index) => {
    const nextIndex = (index + 1) % perimeter.length;
    const nextBottom = side * side + nextIndex;
    return [top, getAt(perimeter, nextIndex), nextBottom, top, nextBottom, side * side + index];
  });
  return {
    positions: new Float32Array(positions.flat()),
    indices: new Uint16Array([...cellIndices, ...skirtIndices]),
    perimeter,
  };
}

function createSurfaceAttribute({ surface }: PatchGrid, perimeter: readonly number[]): BufferAttribute {
  const values = new Float32Array(surface.length + perimeter.length * SURFACE_STRIDE);
  values.set(surface);
  perimeter.forEach((vertex, index) => {
    values.copyWithin(
      surface.length + index * SURFACE_STRIDE,
      vertex * SURFACE_STRIDE,
      (vertex + 1) * SURFACE_STRIDE,
    );
  });
  return new BufferAttribute(values, SURFACE_STRIDE);
}

/**
 * A grid with skirts, which hide the cracks between patches of different detail. `parentGrid` is the parent's surface
 * at the same vertices.
 */
export function buildPatchGeometry(grid: PatchGrid, parentGrid: PatchGrid): BufferGeometry {
  const topology = topologies.get(grid.cellCount) ?? buildTopology(grid.cellCount);
  topologies.set(grid.cellCount, topology);

  const geometry = new BufferGeometry()
    .setIndex(new BufferAttribute(topology.indices, 1))
    .setAttribute('position', new BufferAttribute(topology.positions, 3))
    .setAttribute('surface', createSurfaceAttribute(grid, topology.perimeter))
    .setAttribute('parentSurface', createSurfaceAttribute(parentGrid, topology.perimeter));
  // Patches arrive culled and sorted; without a sphere three.js would compute one.
  geometry.boundingSphere = new Sphere();
  return geometry;
}
