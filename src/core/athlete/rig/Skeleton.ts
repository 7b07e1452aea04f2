import { getAt } from '../../basics/interpolation';
import type { Vector } from '../../geo/CameraPose';
import { BIND_POSE, BONES, HEEL_OFFSET, mapBones, SIDES, TOE_OFFSET, type Bone } from './bones';
import { blendRotations, invertRotation, multiplyRotations, rotateVector, type Rotation } from './Rotation';
import { addVectors, scaleVector, subtractVectors } from './vectors';

/** Maps a point of the bind pose to model space: rotate, then translate. */
export interface BoneTransform {
  readonly rotation: Rotation;
  readonly translation: Vector;
}

export type Skeleton = Readonly<Record<Bone, BoneTransform>>;

export function transformPoint({ rotation, translation }: BoneTransform, bindPoint: Vector): Vector {
  return addVectors(rotateVector(rotation, bindPoint), translation);
}

/** The transform that rotates about `bindJoint` and moves it to `joint`. */
export function createBoneTransform(bindJoint: Vector, joint: Vector, rotation: Rotation): BoneTransform {
  return { rotation, translation: subtractVectors(joint, rotateVector(rotation, bindJoint)) };
}

/** Joins `bone` to its posed `parent`. `rotation` is in model space. */
export function attachBone(bone: Bone, parent: BoneTransform, rotation: Rotation): BoneTransform {
  const { joint } = BIND_POSE[bone];
  return createBoneTransform(joint, transformPoint(parent, joint), rotation);
}

export function getJoint(skeleton: Skeleton, bone: Bone): Vector {
  return transformPoint(skeleton[bone], BIND_POSE[bone].joint);
}

/** How far the lowest point of the sole lies below the ankle. */
export function getSoleDepthM(footRotation: Rotation): number {
  return -Math.min(rotateVector(footRotation, HEEL_OFFSET)[2], rotateVector(footRotation, TOE_OFFSET)[2]);
}

/** Rotates the whole figure about its ground point. */
export function rotateSkeleton(skeleton: Skeleton, rotation: Rotation): Skeleton {
  return mapBones((bone) => ({
    rotation: multiplyRotations(rotation, skeleton[bone].rotation),
    translation: rotateVector(rotation, skeleton[bone].translation),
  }));
}

function getLocalRotation(skeleton: Skeleton, bone: Bone): Rotation {
  const { parent } = BIND_POSE[bone];
  const { rotation } = skeleton[bone];
  return parent ? multiplyRotations(invertRotation(skeleton[parent].rotation), rotation) : rotation;
}

function liftAboveGround(skeleton: Skeleton): Skeleton {
  const penetrationsM = SIDES.map(
    (side) => getSoleDepthM(skeleton[`${side}Foot`].rotation) - getJoint(skeleton, `${side}Foot`)[2],
  );
  const lift: Vector = [0, 0, Math.max(0, ...penetrationsM)];
  return mapBones((bone) => ({
    ...skeleton[bone],
    translation: addVectors(skeleton[bone].translation, lift),
  }));
}

/** Blends joint rotations, so limbs keep their length. The weights must sum to 1. */
export function blendSkeletons(terms: readonly { skeleton: Skeleton; weight: number }[]): Skeleton {
  if (terms.length === 1) return getAt(terms, 0).skeleton;
  const pelvis = terms
    .map(({ skeleton, weight }) => scaleVector(getJoint(skeleton, 'pelvis'), weight))
    .reduce(addVectors);
  const blended = {} as Record<Bone, BoneTransform>;
  for (const bone of BONES) {
    const { parent, joint } = BIND_POSE[bone];
    const localRotation = blendRotations(
      terms.map(({ skeleton, weight }) => ({ rotation: getLocalRotation(skeleton, bone), weight })),
    );
    blended[bone] = parent
      ? attachBone(bone, blended[parent], multiplyRotations(blended[parent].rotation, localRotation))
      : createBoneTransform(joint, pelvis, localRotation);
  }
  return liftAboveGround(blended);
}
