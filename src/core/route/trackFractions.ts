import { getAt, getFraction, interpolateSeries, lerp } from '../basics/interpolation';
import type { WorkoutS } from '../basics/units';
import type { Track } from '../workout/Track';

const getDistanceRange = ({ distanceM }: Track) => ({
  fromM: getAt(distanceM, 0),
  toM: getAt(distanceM, distanceM.length - 1),
});

/** 0..1: how much of the track's distance is covered at `workoutS`. */
export function toTrackFraction(track: Track, workoutS: WorkoutS): number {
  const { fromM, toM } = getDistanceRange(track);
  return getFraction(interpolateSeries(track.timeS, track.distanceM, workoutS), fromM, toM);
}

/** 0 and 1 are the track's first and last times, even where the athlete stands still at an end. */
export function fromTrackFraction(track: Track, fraction: number): WorkoutS {
  if (fraction <= 0) return getAt(track.timeS, 0);
  if (fraction >= 1) return getAt(track.timeS, track.timeS.length - 1);
  const { fromM, toM } = getDistanceRange(track);
  return interpolateSeries(track.distanceM, track.timeS, lerp(fromM, toM, fraction));
}
