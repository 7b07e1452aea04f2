import { createRotation, NO_ROTATION } from '../rig/Rotation';
import type { LimbTargets, Pose } from '../rig/solvePose';
import { sampleCycle, sampleWave } from './cycles';
import { placeFoot, raiseArm, swingArm } from './limbTargets';

/** One foot's keyframes over a stride, starting at touchdown. */
interface Stride {
  readonly forwardM: readonly number[];
  readonly liftM: readonly number[];
  readonly toeDownDeg: readonly number[];
}

const RUN_STRIDE: Stride = {
  forwardM: [0.23, 0, -0.26, -0.48, -0.52, -0.27, 0.12, 0.35],
  liftM: [0, 0, 0, 0.06, 0.27, 0.33, 0.25, 0.14],
  toeDownDeg: [-8, 0, 18, 62, 105, 90, 38, -2],
};

const WALK_STRIDE: Stride = {
  forwardM: [0.29, 0.17, 0.02, -0.13, -0.28, -0.35, -0.1, 0.2],
  liftM: [0, 0, 0, 0, 0, 0.005, 0.03, 0.025],
  toeDownDeg: [-20, -2, 0, 3, 16, 50, 28, -2],
};

function sampleStride(stride: Stride, phase: number) {
  return placeFoot({
    forwardM: sampleCycle(stride.forwardM, phase),
    liftM: sampleCycle(stride.liftM, phase),
    toeDownDeg: sampleCycle(stride.toeDownDeg, phase),
  });
}

export function computeRunPose(phase: number): Pose {
  /** 1 when the leg is farthest forward, which is when the arm on its side is farthest back. */
  const getLegSwing = (limbPhase: number) => sampleWave(limbPhase + 0.12);
  const getTargets = (limbPhase: number): LimbTargets => {
    const swing = getLegSwing(limbPhase);
    return {
      ...sampleStride(RUN_STRIDE, limbPhase),
      ...swingArm(-14 - 44 * swing, 92 - 12 * swing, 0.045 + 0.07 * swing),
    };
  };
  return {
    pelvis: [0.012 * sampleWave(phase - 0.15), 0, 0.848 - 0.034 * sampleWave(2 * (phase - 0.14))],
    pelvisRotation: createRotation({ leanDeg: 9, twistDeg: 8 * getLegSwing(phase) }),
    chestRotation: createRotation({
      leanDeg: 13,
      rollDeg: 2 * sampleWave(phase - 0.15),
      twistDeg: -14 * getLegSwing(phase),
    }),
    headRotation: createRotation({
      leanDeg: -3 + 1.5 * sampleWave(2 * (phase - 0.2)),
      twistDeg: -3 * getLegSwing(phase),
    }),
    left: getTargets(phase + 0.5),
    right: getTargets(phase),
  };
}

export function computeWalkPose(phase: number): Pose {
  const getTargets = (limbPhase: number): LimbTargets => ({
    ...sampleStride(WALK_STRIDE, limbPhase),
    ...swingArm(-6 - 24 * sampleWave(limbPhase), 28 - 12 * sampleWave(limbPhase - 0.06), 0.1),
  });
  return {
    pelvis: [0.016 * sampleWave(phase - 0.25), 0, 0.87 - 0.017 * sampleWave(2 * phase)],
    pelvisRotation: createRotation({ leanDeg: 2, twistDeg: 6 * sampleWave(phase) }),
    chestRotation: createRotation({ leanDeg: 3, twistDeg: -7 * sampleWave(phase) }),
    headRotation: createRotation({ leanDeg: -4 }),
    left: getTargets(phase + 0.5),
    right: getTargets(phase),
  };
}

/** One cycle is two breaths and one look to each side. */
export function computeStandPose(phase: number): Pose {
  const breath = sampleWave(2 * phase);
  const targets = {
    ...placeFoot({ outwardM: 0.125, forwardM: -0.02 }),
    ...swingArm(-7, 24, 0.125 + 0.005 * breath),
  };
  return {
    pelvis: [0.008 * sampleWave(phase), 0, 0.891],
    pelvisRotation: NO_ROTATION,
    chestRotation: createRotation({ leanDeg: -1 - breath }),
    headRotation: createRotation({ leanDeg: -4, twistDeg: 9 * sampleWave(phase - 0.25) }),
    left: targets,
    right: targets,
  };
}

/** One cycle is one jump, with its apex at whole phases. */
export function computeCelebratePose(phase: number): Pose {
  const rise = sampleWave(phase);
  const flight = Math.max(0, rise) ** 2;
  const targets = {
    ...placeFoot({
      outwardM: 0.13 + 0.03 * flight,
      forwardM: -0.02 - 0.08 * flight,
      liftM: 0.13 * flight,
      toeDownDeg: 40 * flight,
    }),
    ...raiseArm(phase),
  };
  return {
    pelvis: [0, -0.02 + 0.02 * rise, 0.88 + 0.08 * rise + 0.09 * flight],
    pelvisRotation: createRotation({ leanDeg: 5 - 6 * rise }),
    chestRotation: createRotation({ leanDeg: -1 - 6 * rise }),
    headRotation: createRotation({ leanDeg: -9 - 4 * rise }),
    left: targets,
    right: targets,
  };
}
