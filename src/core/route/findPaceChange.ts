import { getAt, lerp } from '../basics/interpolation';
import { subtractIntervals, sumDurationsS } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import { getChange } from '../workout/Series';
import type { Workout } from '../workout/Workout';

const CANDIDATE_COUNT = 300;

/**
 * The time strictly within `range` that best divides it into a slower and a faster part, and the mean speed after it.
 * It is where the athlete is furthest from one who moves at the mean speed throughout.
 */
export function findPaceChange({ track, analysis }: Workout, range: Interval<WorkoutS>) {
  const getDistanceM = (part: Interval<WorkoutS>) => getChange(track.timeS, track.distanceM, part);
  const getMovingS = (part: Interval<WorkoutS>) => sumDurationsS(subtractIntervals(part, analysis.stops));
  const getSpeedMps = (part: Interval<WorkoutS>) => getDistanceM(part) / Math.max(1, getMovingS(part));

  const meanSpeedMps = getSpeedMps(range);
  const parts = Array.from({ length: CANDIDATE_COUNT - 1 }, (_value, index) => ({
    startS: range.startS,
    endS: lerp(range.startS, range.endS, (index + 1) / CANDIDATE_COUNT),
  }));
  const leadsM = parts.map((part) =>
    Math.round(Math.abs(getDistanceM(part) - meanSpeedMps * getMovingS(part))),
  );
  const maxLeadM = Math.max(...leadsM);
  const workoutS = getAt(parts, maxLeadM > 0 ? leadsM.indexOf(maxLeadM) : parts.length >> 1).endS;
  return { workoutS, laterSpeedMps: getSpeedMps({ startS: workoutS, endS: range.endS }) };
}
