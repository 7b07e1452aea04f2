import { clamp } from '../../basics/interpolation';
import type { Vector } from '../../geo/CameraPose';
import { ARM, HIP, LEG, mirrorToSide, PELVIS, SHOULDER, type Limb, type Side } from './bones';
import {
  createBasisRotation,
  invertRotation,
  multiplyRotations,
  rotateVector,
  type Rotation,
} from './Rotation';
import {
  attachBone,
  createBoneTransform,
  transformPoint,
  type BoneTransform,
  type Skeleton,
} from './Skeleton';
import { addVectors, crossVectors, normalizeVector, scaleVector, subtractVectors } from './vectors';

/** The targets of one side's arm and leg. Vectors are written for the right side; the solver mirrors them. */
export interface LimbTargets {
  /** In model space, or relative to the shoulder in the chest's space. */
  readonly hand: { readonly space: 'model' | 'shoulder'; readonly position: Vector };
  /** The direction in which the elbow points, in the chest's space. */
  readonly elbowPole: Vector;
  readonly ankle: Vector;
  readonly footRotation: Rotation;
}

/** Positions and rotations are in model space. */
export interface Pose {
  readonly pelvis: Vector;
  readonly pelvisRotation: Rotation;
  readonly chestRotation: Rotation;
  readonly headRotation: Rotation;
  readonly left: LimbTargets;
  readonly right: LimbTargets;
}

/** Two-bone inverse kinematics. A limb that is shorter than `reach` straightens towards it. */
function solveLimb(limb: Limb, side: Side, reach: Vector, pole: Vector) {
  const { upperLengthM, lowerLengthM } = limb;
  const distanceM = Math.hypot(...reach);
  const axis = normalizeVector(reach);
  const hinge = normalizeVector(crossVectors(axis, pole));
  const cosine = (upperLengthM ** 2 + distanceM ** 2 - lowerLengthM ** 2) / (2 * upperLengthM * distanceM);
  const angleRad = Math.acos(clamp(cosine, -1, 1));
  const upperDirection = addVectors(
    scaleVector(axis, Math.cos(angleRad)),
    scaleVector(crossVectors(hinge, axis), Math.sin(angleRad)),
  );
  const lowerDirection = normalizeVector(subtractVectors(reach, scaleVector(upperDirection, upperLengthM)));

  const bindDirection = mirrorToSide(limb.direction, side);
  const inverseBind = invertRotation(
    createBasisRotation(bindDirection, crossVectors(bindDirection, limb.pole)),
  );
  return {
    upper: multiplyRotations(createBasisRotation(upperDirection, hinge), inverseBind),
    lower: multiplyRotations(createBasisRotation(lowerDirection, hinge), inverseBind),
  };
}

function solveArm(side: Side, chest: BoneTransform, { hand, elbowPole }: LimbTargets) {
  const target = mirrorToSide(hand.position, side);
  const reach =
    hand.space === 'shoulder'
      ? rotateVector(chest.rotation, target)
      : subtractVectors(target, transformPoint(chest, mirrorToSide(SHOULDER, side)));
  const { upper, lower } = solveLimb(
    ARM,
    side,
    reach,
    rotateVector(chest.rotation, mirrorToSide(elbowPole, side)),
  );
  const upperArm = attachBone(`${side}UpperArm`, chest, upper);
  return [upperArm, attachBone(`${side}Forearm`, upperArm, lower)] as const;
}

function solveLeg(side: Side, pelvis: BoneTransform, { ankle, footRotation }: LimbTargets) {
  const reach = subtractVectors(mirrorToSide(ankle, side), transformPoint(pelvis, mirrorToSide(HIP, side)));
  const kneePole = crossVectors([1, 0, 0], reach);
  const { upper, lower } = solveLimb(LEG, side, reach, kneePole);
  const thigh = attachBone(`${side}Thigh`, pelvis, upper);
  const shin = attachBone(`${side}Shin`, thigh, lower);
  return [thigh, shin, attachBone(`${side}Foot`, shin, footRotation)] as const;
}

export function solvePose(pose: Pose): Skeleton {
  const pelvis = createBoneTransform(PELVIS, pose.pelvis, pose.pelvisRotation);
  const chest = attachBone('chest', pelvis, pose.chestRotation);
  const head = attachBone('head', chest, pose.headRotation);
  const [leftUpperArm, leftForearm] = solveArm('left', chest, pose.left);
  const [rightUpperArm, rightForearm] = solveArm('right', chest, pose.right);
  const [leftThigh, leftShin, leftFoot] = solveLeg('left', pelvis, pose.left);
  const [rightThigh, rightShin, rightFoot] = solveLeg('right', pelvis, pose.right);
  return {
    pelvis,
    chest,
    head,
    leftUpperArm,
    leftForearm,
    leftThigh,
    leftShin,
    leftFoot,
    rightUpperArm,
    rightForearm,
    rightThigh,
    rightShin,
    rightFoot,
  };
}
