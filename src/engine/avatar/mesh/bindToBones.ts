import type { Part } from '../../../core/athlete/parts/Part';
import { BONES, HEAD_CENTER, HEAD_SCALE } from '../../../core/athlete/rig/bones';
import { computeSkinWeights } from '../../../core/athlete/rig/computeSkinWeights';
import { addVectors, scaleVector } from '../../../core/athlete/rig/vectors';
import { getAt, smoothstep } from '../../../core/basics/interpolation';
import type { Vector } from '../../../core/geo/CameraPose';
import type { PartVertex } from './PartMesh';

type Binding = Pick<PartVertex, 'position' | 'boneIndices' | 'boneWeights'>;

/** Between these heights about the head's centre, a draped part passes from the head to the chest. */
const DRAPE_HEIGHTS_M = { start: 0, end: -0.2 };

function bindToBody(point: Vector): Binding {
  const strongestFirst = computeSkinWeights(point).sort((first, second) => second[1] - first[1]);
  const getIndex = (rank: number) => BONES.indexOf(getAt(strongestFirst, rank)[0]);
  const getWeight = (rank: number) => getAt(strongestFirst, rank)[1];
  return {
    position: point,
    boneIndices: [getIndex(0), getIndex(1), getIndex(2)],
    boneWeights: [getWeight(0), getWeight(1), getWeight(2)],
  };
}

function bindToHead(point: Vector, isDraped: boolean): Binding {
  const chestWeight = isDraped ? smoothstep(DRAPE_HEIGHTS_M.start, DRAPE_HEIGHTS_M.end, point[2]) : 0;
  return {
    position: addVectors(scaleVector(point, HEAD_SCALE), HEAD_CENTER),
    boneIndices: [BONES.indexOf('head'), BONES.indexOf('chest'), 0],
    boneWeights: [1 - chestWeight, chestWeight, 0],
  };
}

/** The bind-pose position and the bones of `point`, which is in the part's own space. */
export function bindToBones({ attachment, isDraped = false }: Part, point: Vector): Binding {
  switch (attachment) {
    case 'body':
      return bindToBody(point);
    case 'head':
      return bindToHead(point, isDraped);
    case 'pelvis':
      return { position: point, boneIndices: [BONES.indexOf('pelvis'), 0, 0], boneWeights: [1, 0, 0] };
  }
}
