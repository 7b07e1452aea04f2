import { findFloorIndex, interpolateSeries } from '../basics/interpolation';
import type { Interval, WorkoutS } from '../basics/units';
import { toMercator } from '../geo/mercator';
import { LINK, type Track } from '../workout/Track';
import type { Workout } from '../workout/Workout';
import { sampleTrack, type TrackPoint } from './sampleTrack';

/** Points stay this far apart in time, so that their times still increase once rounded to milliseconds. */
const MIN_TIME_STEP_S = 0.002;

/** One unbroken part of a line, with at least 2 points. */
export type Stretch = readonly TrackPoint[];

function interpolatePoint(track: Track, timeS: WorkoutS): TrackPoint {
  const { x, y } = toMercator({
    latDeg: interpolateSeries(track.timeS, track.latDeg, timeS),
    lonDeg: interpolateSeries(track.timeS, track.lonDeg, timeS),
  });
  const followsGap = track.link[findFloorIndex(track.timeS, timeS) + 1] === LINK.gap;
  return { timeS, x, y, followsGap, isStopped: false };
}

/** The points of `workout` within each of `intervals`. Whatever is drawn is computed from these points alone. */
export function extractStretches(
  workout: Workout,
  intervals: readonly Interval<WorkoutS>[],
  maxPointCount: number,
): Stretch[] {
  const { points, timeS } = sampleTrack(workout, maxPointCount);
  return intervals.flatMap(({ startS, endS }) => {
    const lastS = endS - MIN_TIME_STEP_S;
    if (lastS - startS < MIN_TIME_STEP_S) return [];
    const innerPoints = points.slice(
      findFloorIndex(timeS, startS + MIN_TIME_STEP_S) + 1,
      findFloorIndex(timeS, lastS - MIN_TIME_STEP_S) + 1,
    );
    return [
      [interpolatePoint(workout.track, startS), ...innerPoints, interpolatePoint(workout.track, lastS)],
    ];
  });
}
