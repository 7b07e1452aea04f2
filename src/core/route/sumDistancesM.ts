import type { Interval, WorkoutS } from '../basics/units';
import { getChange } from '../workout/Series';
import type { Track } from '../workout/Track';

/** The distance covered during `intervals`. */
export function sumDistancesM(track: Track, intervals: readonly Interval<WorkoutS>[]): number {
  return intervals.reduce((sumM, interval) => sumM + getChange(track.timeS, track.distanceM, interval), 0);
}
