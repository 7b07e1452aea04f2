import {
  CapsuleGeometry,
  CatmullRomCurve3,
  SphereGeometry,
  TorusGeometry,
  TubeGeometry,
  Vector3,
  type BufferGeometry,
} from 'three';
import { BIKE_RINGS, BIKE_TUBES, type BikeRing, type BikeTube } from '../../../core/athlete/parts/bike';
import { BIKE_BONES } from '../../../core/athlete/rig/bikeRig';
import { getAt } from '../../../core/basics/interpolation';
import type { MeshDetail, PartMesh, PartVertex } from './PartMesh';

const SEGMENT_COUNTS = {
  video: { around: 4, cap: 1, curve: 6, ring: 18 },
  closeUp: { around: 12, cap: 3, curve: 28, ring: 56 },
} as const;
const BIKE_GLOSS = 0.6;

function createTubeGeometries({ points, radiusM }: BikeTube, detail: MeshDetail): BufferGeometry[] {
  const { around, cap, curve } = SEGMENT_COUNTS[detail];
  const path = points.map((point) => new Vector3(...point));
  const start = getAt(path, 0);
  const end = getAt(path, path.length - 1);
  if (path.length > 2) {
    return [
      new TubeGeometry(new CatmullRomCurve3(path), curve, radiusM, around),
      new SphereGeometry(radiusM, around, 2 * cap).translate(end.x, end.y, end.z),
    ];
  }
  const lengthM = start.distanceTo(end);
  const capsuleAlongZ = new CapsuleGeometry(radiusM, lengthM, cap, around)
    .translate(0, lengthM / 2, 0)
    .rotateX(Math.PI / 2);
  return [capsuleAlongZ.lookAt(end.sub(start)).translate(start.x, start.y, start.z)];
}

function createRingGeometry(
  { center, radiusM, halfDepthM, halfWidthM }: BikeRing,
  detail: MeshDetail,
): BufferGeometry {
  const { around, ring } = SEGMENT_COUNTS[detail];
  return new TorusGeometry(radiusM, halfDepthM, around, ring)
    .scale(1, 1, halfWidthM / halfDepthM)
    .rotateY(Math.PI / 2)
    .translate(...center);
}

function convertGeometry(geometry: BufferGeometry, { bone, tint }: BikeTube | BikeRing): PartMesh {
  const readVector = (name: string, index: number) =>
    new Vector3().fromBufferAttribute(geometry.getAttribute(name), index).toArray();
  const vertices = Array.from(
    { length: geometry.getAttribute('position').count },
    (_, index): PartVertex => ({
      position: readVector('position', index),
      normal: readVector('normal', index),
      tint,
      openness: 1,
      boneIndices: [BIKE_BONES.indexOf(bone), 0, 0],
      boneWeights: [1, 0, 0],
    }),
  );
  return {
    vertices,
    indices: Uint32Array.from(geometry.index?.array ?? []),
    gloss: BIKE_GLOSS,
    hasFace: false,
  };
}

export function meshBike(detail: MeshDetail): PartMesh[] {
  return [
    ...BIKE_TUBES.flatMap((tube) =>
      createTubeGeometries(tube, detail).map((geometry) => convertGeometry(geometry, tube)),
    ),
    ...BIKE_RINGS.map((ring) => convertGeometry(createRingGeometry(ring, detail), ring)),
  ];
}
