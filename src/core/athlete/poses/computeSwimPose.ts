import { createRotation } from '../rig/Rotation';
import type { LimbTargets, Pose } from '../rig/solvePose';
import { sampleCycle, sampleWave } from './cycles';

/** The water's surface is drawn above the ground, so that the kick stays above the ground too. */
export const WATER_LEVEL_M = 0.24;

const KICKS_PER_STROKE = 3;

/** Front crawl: one hand's keyframes relative to its shoulder, starting at the entry into the water. */
const STROKE = {
  outwardM: [0.04, 0.05, 0.03, 0.04, 0.11, 0.25, 0.33, 0.22],
  frontM: [0.02, 0.14, 0.33, 0.3, 0.06, -0.17, -0.2, -0.13],
  overheadM: [0.54, 0.49, 0.18, -0.2, -0.51, -0.3, 0.07, 0.41],
  elbowOutward: [0.6, 1, 1, 1, 0.4, 0, 0, 0.2],
};

export function computeSwimPose(phase: number): Pose {
  const getTargets = (limbPhase: number): LimbTargets => ({
    hand: {
      space: 'shoulder',
      position: [
        sampleCycle(STROKE.outwardM, limbPhase),
        sampleCycle(STROKE.frontM, limbPhase),
        sampleCycle(STROKE.overheadM, limbPhase),
      ],
    },
    elbowPole: [sampleCycle(STROKE.elbowOutward, limbPhase), -1, 0],
    ankle: [0.085, -0.89, WATER_LEVEL_M + 0.1 * sampleWave(KICKS_PER_STROKE * limbPhase)],
    footRotation: createRotation({ leanDeg: 155 + 12 * sampleWave(KICKS_PER_STROKE * limbPhase - 0.15) }),
  });
  // The body rolls towards the pulling arm, which lifts the other shoulder clear of the water.
  const roll = sampleWave(phase - 0.22);
  return {
    pelvis: [0, -0.1, WATER_LEVEL_M],
    pelvisRotation: createRotation({ leanDeg: 87, twistDeg: 16 * roll }),
    chestRotation: createRotation({ leanDeg: 84, twistDeg: 32 * roll }),
    headRotation: createRotation({ leanDeg: 66, twistDeg: 24 * roll }),
    left: getTargets(phase + 0.5),
    right: getTargets(phase),
  };
}
