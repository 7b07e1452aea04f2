import type { InstancedBufferGeometry } from 'three';
import type { Rgb } from '../../../core/basics/Rgb';
import type { ProjectedPoint } from '../../../core/geo/CameraPose';
import { createQuadBatch } from '../createQuadBatch';

export interface StrokePoint extends ProjectedPoint {
  readonly radiusU: number;
  readonly color: Rgb;
}

/** Screen-space polylines as one instanced quad per segment. */
export interface SegmentBatch {
  readonly geometry: InstancedBufferGeometry;
  setPolylines(polylines: readonly (readonly StrokePoint[])[]): void;
}

const ATTRIBUTE_SIZES = { start: 4, startColor: 3, startTangent: 2, end: 4, endColor: 3, endTangent: 2 };
const ENDPOINT_STRIDE = 9;

/** Writes position, radius, colour and the tangent that bisects the join, which is zero at either end of the line. */
function writeEndpoint(
  values: Float32Array,
  offset: number,
  point: StrokePoint,
  previous?: StrokePoint,
  next?: StrokePoint,
) {
  values[offset] = point.xU;
  values[offset + 1] = point.yU;
  values[offset + 2] = point.depthM;
  values[offset + 3] = point.radiusU;
  values[offset + 4] = point.color[0];
  values[offset + 5] = point.color[1];
  values[offset + 6] = point.color[2];
  values[offset + 7] = 0;
  values[offset + 8] = 0;
  if (!previous || !next) return;
  const beforeU = Math.sqrt((point.xU - previous.xU) ** 2 + (point.yU - previous.yU) ** 2);
  const afterU = Math.sqrt((next.xU - point.xU) ** 2 + (next.yU - point.yU) ** 2);
  values[offset + 7] = (point.xU - previous.xU) * afterU + (next.xU - point.xU) * beforeU;
  values[offset + 8] = (point.yU - previous.yU) * afterU + (next.yU - point.yU) * beforeU;
}

export function createSegmentBatch(): SegmentBatch {
  const batch = createQuadBatch(ATTRIBUTE_SIZES);

  return {
    geometry: batch.geometry,
    setPolylines(polylines) {
      const values = batch.allocateQuads(polylines.reduce((count, points) => count + points.length - 1, 0));
      let offset = 0;
      for (const points of polylines) {
        points.forEach((point, index) => {
          const previous = index > 0 ? points[index - 1] : undefined;
          const next = points[index + 1];
          writeEndpoint(values, offset, point, previous, next);
          offset += ENDPOINT_STRIDE;
          if (!previous || !next) return;
          // An inner point ends one segment and starts the next.
          values.copyWithin(offset, offset - ENDPOINT_STRIDE, offset);
          offset += ENDPOINT_STRIDE;
        });
      }
    },
  };
}
