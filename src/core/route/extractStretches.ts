import { findFloorIndex, getAt } from '../basics/interpolation';
import { getDurationS } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import { toMercator } from '../geo/mercator';
import { interpolatePosition } from '../workout/findStillRanges';
import { getSpan } from '../workout/Series';
import { LINK, type Track } from '../workout/Track';
import type { Workout } from '../workout/Workout';
import { sampleTrack, type TrackPoint } from './sampleTrack';

/** Points stay this far apart in time, so that their times still increase once rounded to milliseconds. */
const MIN_TIME_STEP_S = 0.002;

/** One unbroken part of a line, with at least 2 points. */
export type Stretch = readonly TrackPoint[];

function interpolatePoint(track: Track, timeS: WorkoutS): TrackPoint {
  const { x, y } = toMercator(interpolatePosition(track, timeS));
  const followsGap = track.link[findFloorIndex(track.timeS, timeS) + 1] === LINK.gap;
  return { timeS, x, y, followsGap, isStopped: false };
}

/** The points of `workout` within each of `intervals`. Whatever is drawn is computed from these points alone. */
export function extractStretches(
  workout: Workout,
  intervals: readonly Interval<WorkoutS>[],
  maxPointCount: number,
): Stretch[] {
  if (intervals.length === 0) return [];
  // A short trim of a long track is sampled more finely. The factor is a power of 2, so most trims reuse the samples.
  const spanS = getAt(intervals, intervals.length - 1).endS - getAt(intervals, 0).startS;
  const densityFactor = 2 ** Math.floor(Math.log2(getDurationS(getSpan(workout.track.timeS)) / spanS));
  const { points, timeS } = sampleTrack(workout, densityFactor * maxPointCount);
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
