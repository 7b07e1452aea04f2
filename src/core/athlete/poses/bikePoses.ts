import type { Vector } from '../../geo/CameraPose';
import { getPedal, GRIP } from '../rig/bikeRig';
import { createRotation, NO_ROTATION, rotateVector } from '../rig/Rotation';
import type { LimbTargets, Pose } from '../rig/solvePose';
import { subtractVectors } from '../rig/vectors';
import { sampleWave } from './cycles';
import { placeFoot, raiseArm, type ArmTargets } from './limbTargets';

/** The pedal's axle relative to the ankle, in the foot's space. */
export const CLEAT_OFFSET: Vector = [0, 0.1, -0.097];

const HAND_ON_GRIP: ArmTargets = { hand: { space: 'model', position: GRIP }, elbowPole: [0.5, -0.2, -1] };
const ASTRIDE_PELVIS: Vector = [0, 0.02, 0.87];
const ASTRIDE_FOOT = placeFoot({ outwardM: 0.27, forwardM: 0.02 });

/** `phase` is in turns of the crank. */
export function computeRidePose(phase: number): Pose {
  const getTargets = (limbPhase: number): LimbTargets => {
    const footRotation = createRotation({ leanDeg: 18 - 13 * sampleWave(limbPhase - 0.22) });
    const ankle = subtractVectors(getPedal(limbPhase), rotateVector(footRotation, CLEAT_OFFSET));
    return { ...HAND_ON_GRIP, ankle, footRotation };
  };
  const sway = sampleWave(phase - 0.3);
  return {
    pelvis: [0, -0.26, 1],
    pelvisRotation: createRotation({ leanDeg: 32, rollDeg: 2 * sway }),
    chestRotation: createRotation({ leanDeg: 58, rollDeg: 2.5 * sway }),
    headRotation: createRotation({ leanDeg: 10, rollDeg: -sway }),
    left: getTargets(phase + 0.5),
    right: getTargets(phase),
  };
}

export function computeAstrideStandPose(phase: number): Pose {
  const targets = { ...HAND_ON_GRIP, ...ASTRIDE_FOOT };
  return {
    pelvis: ASTRIDE_PELVIS,
    pelvisRotation: createRotation({ leanDeg: 8 }),
    chestRotation: createRotation({ leanDeg: 13 - sampleWave(2 * phase) }),
    headRotation: createRotation({ twistDeg: 12 * sampleWave(phase - 0.25) }),
    left: targets,
    right: targets,
  };
}

export function computeAstrideCelebratePose(phase: number): Pose {
  const targets = { ...raiseArm(phase), ...ASTRIDE_FOOT };
  return {
    pelvis: ASTRIDE_PELVIS,
    pelvisRotation: NO_ROTATION,
    chestRotation: createRotation({ leanDeg: -3 - 3 * sampleWave(phase) }),
    headRotation: createRotation({ leanDeg: -9 - 4 * sampleWave(phase) }),
    left: targets,
    right: targets,
  };
}
