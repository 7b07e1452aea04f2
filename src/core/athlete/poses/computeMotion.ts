import { clamp } from '../../basics/interpolation';
import type { VideoS } from '../../basics/units';
import type { LegSport } from '../../workout/Workout';
import type { ActivityClip } from '../AthleteFrame';
import { getCurrentSport } from '../getCurrentSport';
import { solveBike, type BikeSkeleton } from '../rig/bikeRig';
import { blendSkeletons, type Skeleton } from '../rig/Skeleton';
import { solvePose, type Pose } from '../rig/solvePose';
import { computeAstrideCelebratePose, computeAstrideStandPose, computeRidePose } from './bikePoses';
import { getViewerWeight, listWeightedClips } from './clipWeights';
import { computeSwimPose } from './computeSwimPose';
import { computeCelebratePose, computeRunPose, computeStandPose, computeWalkPose } from './footPoses';

/** An avatar's animation state at one video time. Weights run from 0 to 1 during a blend. */
export interface Motion {
  readonly sport: LegSport;
  readonly skeleton: Skeleton;
  readonly bike: BikeSkeleton;
  readonly bikeWeight: number;
  readonly swimWeight: number;
  readonly moveWeight: number;
  /** How far the figure has turned to the viewer, as it does to celebrate or to rest on foot. */
  readonly viewerWeight: number;
}

const CREW_OFFSET_S = 0.27;

/** In video seconds, so the cadence does not depend on the speed-up. */
export const CYCLE_S = { run: 0.7, walk: 1.05, ride: 0.75, swim: 1.6, stand: 6, celebrate: 0.75 } as const;

/** The cranks and wheels turn only while the athlete moves. */
function sumMovingTimeS(clips: readonly ActivityClip[], videoS: VideoS): number {
  let movingS = 0;
  clips.forEach(({ action, startS }, index) => {
    if (action === 'move') movingS += clamp(videoS, startS, clips[index + 1]?.startS ?? Infinity) - startS;
  });
  return movingS;
}

function computeClipPose({ action, sport }: ActivityClip, videoS: VideoS, crankTurns: number): Pose {
  const phase = videoS / CYCLE_S[action === 'move' ? sport : action];
  if (action === 'stand') return sport === 'ride' ? computeAstrideStandPose(phase) : computeStandPose(phase);
  if (action === 'celebrate') {
    return sport === 'ride' ? computeAstrideCelebratePose(phase) : computeCelebratePose(phase);
  }
  switch (sport) {
    case 'run':
      return computeRunPose(phase);
    case 'walk':
      return computeWalkPose(phase);
    case 'swim':
      return computeSwimPose(phase);
    case 'ride':
      return computeRidePose(crankTurns);
  }
}

/** `athleteIndex` offsets the cycles, so that a crew does not move in lockstep. */
export function computeMotion(clips: readonly ActivityClip[], videoS: VideoS, athleteIndex = 0): Motion {
  const offsetS = athleteIndex * CREW_OFFSET_S;
  const weightedClips = listWeightedClips(clips, videoS);
  const crankTurns = (sumMovingTimeS(clips, videoS) + offsetS) / CYCLE_S.ride;
  const sumWeights = (isIncluded: (clip: ActivityClip) => boolean) =>
    weightedClips.reduce((sum, { clip, weight }) => (isIncluded(clip) ? sum + weight : sum), 0);
  return {
    sport: getCurrentSport(clips, videoS),
    skeleton: blendSkeletons(
      weightedClips.map(({ clip, weight }) => ({
        skeleton: solvePose(computeClipPose(clip, videoS + offsetS, crankTurns)),
        weight,
      })),
    ),
    bike: solveBike(crankTurns),
    bikeWeight: sumWeights(({ sport }) => sport === 'ride'),
    swimWeight: sumWeights(({ action, sport }) => action === 'move' && sport === 'swim'),
    moveWeight: sumWeights(({ action }) => action === 'move'),
    viewerWeight: getViewerWeight(clips, videoS),
  };
}
