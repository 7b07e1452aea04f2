import {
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
  crowd: { around: 3, perBend: 1, ring: 12 },
  video: { around: 4, perBend: 1, ring: 18 },
  closeUp: { around: 12, perBend: 5, ring: 56 },
} as const;
const BIKE_GLOSS = 0.6;

function createTubeGeometries({ points, radiusM }: BikeTube, detail: MeshDetail): BufferGeometry[] {
  const { around, perBend } = SEGMENT_COUNTS[detail];
  const curve = new CatmullRomCurve3(points.map((point) => new Vector3(...point)));
  const tube = new TubeGeometry(curve, 1 + perBend * (points.length - 2), radiusM, around);
  // In the video, an open end is smaller than a pixel or two.
  const ends = detail === 'closeUp' ? [getAt(points, 0), getAt(points, points.length - 1)] : [];
  return [tube, ...ends.map((end) => new SphereGeometry(radiusM, around, around).translate(...end))];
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
