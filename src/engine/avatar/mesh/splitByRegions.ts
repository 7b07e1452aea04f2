import type { Solid } from '../../../core/athlete/parts/solids';
import { lerpVectors } from '../../../core/athlete/rig/vectors';
import { clamp, getAt } from '../../../core/basics/interpolation';
import type { Vector } from '../../../core/geo/CameraPose';
import type { Triangle, TriangleMesh } from './extractSurface';

export interface RegionMesh {
  /** A point on a boundary appears once for each region. `regionIndex` is -1 outside all regions. */
  readonly vertices: readonly { readonly point: Vector; readonly regionIndex: number }[];
  readonly indices: Uint32Array;
}

/** Keeps a cut off the edge's ends, where it would make a triangle without area. */
const MIN_CUT_FRACTION = 0.02;

/**
 * Cuts the triangles along the boundary of each region, so that colours meet in a crisp line at any mesh density.
 * Later regions cover earlier ones.
 */
export function splitByRegions(mesh: TriangleMesh, regions: readonly Solid[]): RegionMesh {
  const points = [...mesh.points];
  const faces = mesh.triangles.map((triangle) => ({ triangle, regionIndex: -1 }));

  function cutRegion(region: Solid, regionIndex: number): void {
    const distances = Float64Array.from(points, (point) => region(point[0], point[1], point[2]));
    const cutIndices = new Map<string, number>();
    const isInside = (index: number) => getAt(distances, index) < 0;

    function cutEdge(first: number, second: number): number {
      const key = `${Math.min(first, second)}-${Math.max(first, second)}`;
      const crossing = getAt(distances, first) / (getAt(distances, first) - getAt(distances, second));
      const fraction = clamp(crossing, MIN_CUT_FRACTION, 1 - MIN_CUT_FRACTION);
      const index =
        cutIndices.get(key) ??
        points.push(lerpVectors(getAt(points, first), getAt(points, second), fraction)) - 1;
      cutIndices.set(key, index);
      return index;
    }

    function rotateToLoneCorner([first, second, third]: Triangle): Triangle {
      return isInside(second) === isInside(third)
        ? [first, second, third]
        : rotateToLoneCorner([second, third, first]);
    }

    for (const face of [...faces]) {
      const { triangle, regionIndex: outerRegionIndex } = face;
      const isFirstInside = isInside(triangle[0]);
      if (isFirstInside === isInside(triangle[1]) && isFirstInside === isInside(triangle[2])) {
        if (isFirstInside) face.regionIndex = regionIndex;
        continue;
      }
      const [lone, next, previous] = rotateToLoneCorner(triangle);
      const nextCut = cutEdge(lone, next);
      const previousCut = cutEdge(lone, previous);
      const quadRegionIndex = isInside(lone) ? outerRegionIndex : regionIndex;
      face.triangle = [lone, nextCut, previousCut];
      face.regionIndex = isInside(lone) ? regionIndex : outerRegionIndex;
      faces.push(
        { triangle: [nextCut, next, previous], regionIndex: quadRegionIndex },
        { triangle: [nextCut, previous, previousCut], regionIndex: quadRegionIndex },
      );
    }
  }

  regions.forEach(cutRegion);

  const vertices: RegionMesh['vertices'][number][] = [];
  const vertexIndices = new Map<number, number>();
  const indices: number[] = [];
  for (const { triangle, regionIndex } of faces) {
    for (const pointIndex of triangle) {
      const key = regionIndex * points.length + pointIndex;
      const index =
        vertexIndices.get(key) ?? vertices.push({ point: getAt(points, pointIndex), regionIndex }) - 1;
      vertexIndices.set(key, index);
      indices.push(index);
    }
  }
  return { vertices, indices: new Uint32Array(indices) };
}
