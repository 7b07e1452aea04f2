import { getAt, interpolateSeries } from '../basics/interpolation';
import type { Interval, WorkoutS } from '../basics/units';
import type { Track } from '../workout/Track';

/** From the first point to the last. */
export function getTrackInterval({ timeS }: Track): Interval<WorkoutS> {
  return { startS: getAt(timeS, 0), endS: getAt(timeS, timeS.length - 1) };
}

export function getDistanceAtTimeM(track: Track, workoutS: WorkoutS): number {
  return interpolateSeries(track.timeS, track.distanceM, workoutS);
}

export function getTimeAtDistanceS(track: Track, distanceM: number): WorkoutS {
  return interpolateSeries(track.distanceM, track.timeS, distanceM);
}

/** The distance covered during `intervals`. */
export function sumDistancesM(track: Track, intervals: readonly Interval<WorkoutS>[]): number {
  return intervals.reduce(
    (sumM, { startS, endS }) => sumM + getDistanceAtTimeM(track, endS) - getDistanceAtTimeM(track, startS),
    0,
  );
}
