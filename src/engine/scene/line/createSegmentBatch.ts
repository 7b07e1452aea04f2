import {
  BufferAttribute,
  DynamicDrawUsage,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  Sphere,
} from 'three';
import type { Rgb } from '../../../core/basics/Rgb';
import type { ProjectedPoint } from '../../../core/geo/CameraPose';

export interface StrokePoint extends ProjectedPoint {
  readonly radiusU: number;
  readonly color: Rgb;
}

/** Screen-space polylines as one instanced quad per segment. */
export interface SegmentBatch {
  readonly geometry: InstancedBufferGeometry;
  setPolylines(polylines: readonly (readonly StrokePoint[])[]): void;
}

const INSTANCE_ATTRIBUTES = [
  { name: 'start', size: 4, offset: 0 },
  { name: 'startColor', size: 3, offset: 4 },
  { name: 'startTangent', size: 2, offset: 7 },
  { name: 'end', size: 4, offset: 9 },
  { name: 'endColor', size: 3, offset: 13 },
  { name: 'endTangent', size: 2, offset: 16 },
];
const ENDPOINT_STRIDE = 9;
const SEGMENT_STRIDE = 2 * ENDPOINT_STRIDE;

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
  const geometry = new InstancedBufferGeometry();
  geometry.setIndex([0, 1, 2, 2, 1, 3]);
  geometry.setAttribute('position', new BufferAttribute(new Float32Array([0, 1, 1, 1, 0, -1, 1, -1]), 2));
  geometry.boundingSphere = new Sphere();
  let values = new Float32Array(0);
  let buffer = new InstancedInterleavedBuffer(values, SEGMENT_STRIDE);

  function reserveSegments(segmentCount: number) {
    if (segmentCount <= buffer.count) return;
    // Frees the GL buffers; three.js uploads the geometry again on its next use.
    geometry.dispose();
    values = new Float32Array(2 * segmentCount * SEGMENT_STRIDE);
    buffer = new InstancedInterleavedBuffer(values, SEGMENT_STRIDE).setUsage(DynamicDrawUsage);
    for (const { name, size, offset } of INSTANCE_ATTRIBUTES)
      geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
  }

  return {
    geometry,
    setPolylines(polylines) {
      geometry.instanceCount = polylines.reduce((count, points) => count + points.length - 1, 0);
      reserveSegments(geometry.instanceCount + 1);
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
      buffer.clearUpdateRanges();
      buffer.addUpdateRange(0, offset);
      buffer.needsUpdate = true;
    },
  };
}
