import { getAt } from '../basics/interpolation';
import { clipIntervals, mergeIntervals, subtractIntervals } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { Interval, WorkoutS } from '../basics/units';
import { getSpan } from '../workout/Series';
import { LINK, type Track } from '../workout/Track';
import { findHiddenEnds } from './findHiddenEnds';
import { findPasses } from './findPasses';
import { getEndCircles, type Circle, type PrivacyZone } from './privacyZone';
import { sumDistancesM } from './sumDistancesM';

/** A shorter stretch between two hidden ones is GPS wander at a circle's edge, and would show as a speck. */
const MIN_STRETCH_M = 20;

type Intervals = readonly Interval<WorkoutS>[];

/** The intervals of `track` that have a line when nothing is hidden: all but its jumps. */
export const findDrawnIntervals = memoizePerObject((track: Track): Intervals => {
  const { link, timeS } = track;
  const jumps: Interval<WorkoutS>[] = [];
  for (let index = link.indexOf(LINK.none, 1); index > 0; index = link.indexOf(LINK.none, index + 1)) {
    jumps.push({ startS: getAt(timeS, index - 1), endS: getAt(timeS, index) });
  }
  const intervals = subtractIntervals(getSpan(track.timeS), jumps);
  return intervals.length > 0 ? intervals : [getSpan(track.timeS)];
});

function cutTrack(track: Track, privacyM: number, circles: readonly Circle[]): Intervals {
  const { start, finish } = findHiddenEnds(track, privacyM);
  const betweenEnds = { startS: start.cutS, endS: finish.cutS };
  const passes = mergeIntervals(circles.flatMap((circle) => findPasses(track, circle, betweenEnds)));
  return clipIntervals(findDrawnIntervals(track), betweenEnds)
    .flatMap((interval) => subtractIntervals(interval, passes))
    .filter((interval) => sumDistancesM(track, [interval]) >= MIN_STRETCH_M);
}

/**
 * For each of `tracks`, the intervals on its own clock that may be drawn. Every athlete's circles apply to every
 * track. The trim plays no part: the zone is measured from each recording's own ends.
 */
export function findVisibleIntervals(tracks: readonly Track[], zone: PrivacyZone): Intervals[] {
  if (zone.privacyM === 0) return tracks.map((track) => findDrawnIntervals(track));
  const circles = zone.hidesPasses ? tracks.flatMap((track) => getEndCircles(track, zone)) : [];
  return tracks.map((track) => cutTrack(track, zone.privacyM, circles));
}
