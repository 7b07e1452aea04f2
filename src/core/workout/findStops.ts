import { getDurationS, mergeIntervals, subtractIntervals } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import { getDistanceM } from '../geo/LatLon';
import { getMinPauseS, isIdle } from './findPauses';
import { findStillRanges, interpolatePosition } from './findStillRanges';
import { getChange, listGaps } from './Series';
import type { Track } from './Track';
import type { Segment } from './Workout';

export const MIN_STOP_S = 120;
export const MIN_GAP_S = 30;
const CLIMB_WINDOW_S = 60;
/** 150 m an hour. */
const MIN_CLIMB_RATE_MPS = 0.042;
/** An altimeter also drifts while one stands, so a climb must make some horizontal progress. */
const MIN_CLIMB_PROGRESS_MPS = 0.12;

/** Rests of over two minutes. A steep climb, a swim and a transition are not rests, however slow. */
export function findStops(track: Track, segments: readonly Segment[]): Interval<WorkoutS>[] {
  const gaps = listGaps(track.timeS, MIN_GAP_S);
  const idleGaps = gaps.filter((gap) => isIdle(track, gap));
  const exceedsMinDuration = (range: Interval<WorkoutS>) => getDurationS(range) > MIN_STOP_S;
  const candidates = mergeIntervals([...findStillRanges(track), ...idleGaps]).filter(exceedsMinDuration);
  // A satellite tracker samples minutes apart, so its ordinary steps can be a climb.
  const pausedGaps = listGaps(track.timeS, Math.max(MIN_STOP_S, getMinPauseS(track.timeS)));
  const exemptRanges = mergeIntervals([
    ...segments.filter((segment) => segment.sport === null || segment.sport === 'swim'),
    ...gaps.filter((gap) => exceedsMinDuration(gap) && !isIdle(track, gap)),
    ...candidates
      .flatMap((candidate) => subtractIntervals(candidate, pausedGaps))
      .flatMap((range) => findClimbingWindows(track, range)),
  ]);
  return candidates
    .flatMap((candidate) => subtractIntervals(candidate, exemptRanges))
    .filter(exceedsMinDuration);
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
