import { getDurationS, mergeIntervals, subtractIntervals } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import { getDistanceM } from '../geo/LatLon';
import { findStillRanges, interpolatePosition } from './findStillRanges';
import { MIN_MOVING_SPEED_MPS } from './Fix';
import { getChange, listGaps } from './Series';
import type { Track } from './Track';
import type { Segment } from './Workout';

const MIN_STOP_S = 120;
export const MIN_GAP_S = 30;
const CLIMB_WINDOW_S = 60;
/** 150 m an hour. */
const MIN_CLIMB_RATE_MPS = 0.042;
/** An altimeter also drifts while one stands, so a climb must make some horizontal progress. */
const MIN_CLIMB_PROGRESS_MPS = 0.12;

/** Rests of over two minutes. A steep climb, a swim and a transition are not rests, however slow. */
export function findStops(track: Track, segments: readonly Segment[]): Interval<WorkoutS>[] {
  const gaps = listGaps(track.timeS, MIN_GAP_S);
  // The distance column, unlike displacement, is flat across a jump and counts what a foot pod or a pool leg adds.
  const isIdle = (gap: Interval<WorkoutS>) =>
    getChange(track.timeS, track.distanceM, gap) < MIN_MOVING_SPEED_MPS * getDurationS(gap);
  const isLongEnough = (range: Interval<WorkoutS>) => getDurationS(range) > MIN_STOP_S;
  const candidates = mergeIntervals([...findStillRanges(track), ...gaps.filter(isIdle)]).filter(isLongEnough);
  const longGaps = gaps.filter(isLongEnough);
  const exemptRanges = mergeIntervals([
    ...segments.filter((segment) => segment.sport === null || segment.sport === 'swim'),
    ...longGaps.filter((gap) => !isIdle(gap)),
    ...candidates
      .flatMap((candidate) => subtractIntervals(candidate, longGaps))
      .flatMap((range) => findClimbingWindows(track, range)),
  ]);
  return candidates.flatMap((candidate) => subtractIntervals(candidate, exemptRanges)).filter(isLongEnough);
}

function findClimbingWindows(track: Track, range: Interval<WorkoutS>): Interval<WorkoutS>[] {
  const windows: Interval<WorkoutS>[] = [];
  if (!track.elevationM) return windows;
  for (let startS = range.startS; startS + CLIMB_WINDOW_S <= range.endS; startS += CLIMB_WINDOW_S / 4) {
    const endS = startS + CLIMB_WINDOW_S;
    const heightM = Math.abs(getChange(track.timeS, track.elevationM, { startS, endS }));
    const progressM = getDistanceM(interpolatePosition(track, startS), interpolatePosition(track, endS));
    if (
      heightM >= MIN_CLIMB_RATE_MPS * CLIMB_WINDOW_S &&
      progressM >= MIN_CLIMB_PROGRESS_MPS * CLIMB_WINDOW_S
    ) {
      // Only the middle counts, so that a window which overlaps the edge of a rest does not shorten the rest.
      windows.push({ startS: startS + CLIMB_WINDOW_S / 3, endS: endS - CLIMB_WINDOW_S / 3 });
    }
  }
  return windows;
}
