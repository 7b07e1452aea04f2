import { clamp } from '../basics/interpolation';
import { getDurationS, sumDurationsS } from '../basics/intervals';
import { roundToDecimals } from '../basics/roundToDecimals';
import type { VideoS } from '../basics/units';
import { INTRO_S, OUTRO_S } from '../timeline/Timeline';
import type { Workout } from '../workout/Workout';
import { getEditedWorkout } from './getEditedWorkout';
import { DEFAULT_SPEEDUP, FIXED_LENGTH_RANGE_S } from './lengthEdits';
import type { Project } from './Project';

const MIN_AUTO_TRAVEL_S = 8;
const INTRO_AND_OUTRO_S = INTRO_S + OUTRO_S;

export interface LengthEstimate {
  readonly durationS: VideoS;
  /** Moving time divided by travel time. */
  readonly speedup: number;
  /** How an automatic length departs from the default speed-up, to fit the cap or to last long enough. */
  readonly adjustment: 'spedUp' | 'slowed' | null;
}

/** The only definition of a video's length: the screens, the limit check and the timeline all use it. */
export function estimateLength(project: Project, workout: Workout, maxDurationS: number): LengthEstimate {
  const { range, analysis } = getEditedWorkout(project, workout);
  const movingS = getDurationS(range) - sumDurationsS(analysis.stops);

  function createEstimate(travelS: number, adjustment: LengthEstimate['adjustment']): LengthEstimate {
    const durationS = Math.max(FIXED_LENGTH_RANGE_S.min, roundToDecimals(travelS + INTRO_AND_OUTRO_S, 3));
    return { durationS, speedup: movingS / (durationS - INTRO_AND_OUTRO_S), adjustment };
  }

  if (project.lengthMode === 'fixed') return createEstimate(project.fixedS - INTRO_AND_OUTRO_S, null);
  if (project.lengthMode === 'speedup') return createEstimate(movingS / project.speedup, null);
  const defaultTravelS = movingS / DEFAULT_SPEEDUP;
  const travelS = clamp(defaultTravelS, MIN_AUTO_TRAVEL_S, maxDurationS - INTRO_AND_OUTRO_S);
  if (travelS === defaultTravelS) return createEstimate(travelS, null);
  return createEstimate(travelS, travelS < defaultTravelS ? 'spedUp' : 'slowed');
}
