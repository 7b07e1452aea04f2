import { smoothstep } from '../../basics/interpolation';
import type { Vector } from '../../geo/CameraPose';
import { ANKLE, ARM, HIP, KNEE, SHOULDER, type Bone } from './bones';

/** How far the trunk at `heightM` follows the chest rather than the pelvis. */
export function getChestWeight(heightM: number): number {
  return smoothstep(0.97, 1.2, heightM);
}

/** The influence of each bone on a point of the body in the bind pose. The weights sum to 1. */
export function computeSkinWeights([signedX, y, z]: Vector): [Bone, number][] {
  const side = signedX < 0 ? 'left' : 'right';
  const x = Math.abs(signedX);
  const [armX, , armZ] = ARM.direction;
  const outwardM = x - SHOULDER[0];
  const upwardM = z - SHOULDER[2];
  const alongArmM = outwardM * armX + upwardM * armZ;
  const fromArmAxisM = Math.hypot(upwardM * armX - outwardM * armZ, y);

  const arm = smoothstep(-0.055, 0.055, outwardM) * smoothstep(0.125, 0.07, fromArmAxisM);
  const forearm = smoothstep(-0.04, 0.04, alongArmM - ARM.upperLengthM);
  // The hip's crease rises from the crotch to the side, and the crotch itself stays with the pelvis.
  const belowCreaseM = HIP[2] - z + 0.5 * (x - HIP[0]);
  const leg =
    (1 - arm) * smoothstep(-0.07, 0.1, belowCreaseM) * smoothstep(0, 0.03, x + Math.max(0, 0.78 - z));
  const shin = smoothstep(-0.055, 0.055, KNEE[2] - z);
  const foot = smoothstep(-0.06, -0.005, ANKLE[2] - z);
  const trunk = 1 - arm - leg;
  const chest = getChestWeight(z);
  const head = smoothstep(1.45, 1.54, z);

  return [
    ['pelvis', trunk * (1 - chest)],
    ['chest', trunk * (chest - head)],
    ['head', trunk * head],
    [`${side}UpperArm`, arm * (1 - forearm)],
    [`${side}Forearm`, arm * forearm],
    [`${side}Thigh`, leg * (1 - shin)],
    [`${side}Shin`, leg * (shin - foot)],
    [`${side}Foot`, leg * foot],
  ];
}
