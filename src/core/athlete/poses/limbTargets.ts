import { RADIANS_PER_DEGREE } from '../../basics/units';
import { ARM } from '../rig/bones';
import { createRotation } from '../rig/Rotation';
import { getSoleDepthM } from '../rig/Skeleton';
import type { LimbTargets } from '../rig/solvePose';
import { sampleWave } from './cycles';

export type ArmTargets = Pick<LimbTargets, 'hand' | 'elbowPole'>;
type LegTargets = Pick<LimbTargets, 'ankle' | 'footRotation'>;

/** `liftM` is the height of the sole's lowest point; `toeDownDeg` pitches the foot. */
export function placeFoot({ outwardM = 0.08, forwardM = 0, liftM = 0, toeDownDeg = 0 }): LegTargets {
  const footRotation = createRotation({ leanDeg: toeDownDeg });
  return { ankle: [outwardM, forwardM, getSoleDepthM(footRotation) + Math.max(0, liftM)], footRotation };
}

/** `swingDeg` is the upper arm's angle forward of hanging; `outwardM` is the hand's offset from the shoulder. */
export function swingArm(swingDeg: number, elbowBendDeg: number, outwardM: number): ArmTargets {
  const upperRad = swingDeg * RADIANS_PER_DEGREE;
  const lowerRad = (swingDeg + elbowBendDeg) * RADIANS_PER_DEGREE;
  const forwardM = ARM.upperLengthM * Math.sin(upperRad) + ARM.lowerLengthM * Math.sin(lowerRad);
  const downM = ARM.upperLengthM * Math.cos(upperRad) + ARM.lowerLengthM * Math.cos(lowerRad);
  // Shortening the other two components keeps the reach, and so the elbow's bend.
  const scale = Math.sqrt(1 - outwardM ** 2 / (forwardM ** 2 + downM ** 2));
  return {
    hand: { space: 'shoulder', position: [outwardM, forwardM * scale, -downM * scale] },
    elbowPole: [0.4, -1, -0.4],
  };
}

/** A fist above the head, highest at whole phases. */
export function raiseArm(phase: number): ArmTargets {
  return {
    hand: { space: 'shoulder', position: [0.27, 0.07, 0.39 + 0.085 * sampleWave(phase)] },
    elbowPole: [1, -0.5, -0.6],
  };
}
