import {
  BufferAttribute,
  DynamicDrawUsage,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  Sphere,
} from 'three';

/** Instanced quads whose attributes are rewritten in every frame. `position` is (0 or 1 along, -1 or 1 across). */
export interface QuadBatch {
  readonly geometry: InstancedBufferGeometry;
  /** Returns the interleaved attribute values of `quadCount` quads, for the caller to fill before the next draw. */
  allocateQuads(quadCount: number): Float32Array;
}

/** `attributeSizes` lists each instance attribute's component count, in interleaved order. */
export function createQuadBatch(attributeSizes: Readonly<Record<string, number>>): QuadBatch {
  const stride = Object.values(attributeSizes).reduce((sum, size) => sum + size, 0);
  const geometry = new InstancedBufferGeometry();
  geometry.setIndex([0, 1, 2, 2, 1, 3]);
  geometry.setAttribute('position', new BufferAttribute(new Float32Array([0, 1, 1, 1, 0, -1, 1, -1]), 2));
  geometry.boundingSphere = new Sphere();
  let values = new Float32Array(0);
  let buffer = new InstancedInterleavedBuffer(values, stride);

  function growBuffer(capacity: number) {
    // Frees the GL buffers; three.js uploads the geometry again on its next use.
    geometry.dispose();
    values = new Float32Array(capacity * stride);
    buffer = new InstancedInterleavedBuffer(values, stride).setUsage(DynamicDrawUsage);
    let offset = 0;
    for (const [name, size] of Object.entries(attributeSizes)) {
      geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
      offset += size;
    }
  }

  return {
    geometry,
    allocateQuads(quadCount) {
      if (quadCount >= buffer.count) growBuffer(2 * quadCount + 1);
      geometry.instanceCount = quadCount;
      buffer.clearUpdateRanges();
      buffer.addUpdateRange(0, quadCount * stride);
      buffer.needsUpdate = true;
      return values;
    },
  };
}
