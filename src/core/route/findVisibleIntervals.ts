import { getAt } from '../basics/interpolation';
import { subtractIntervals } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { Interval, WorkoutS } from '../basics/units';
import { LINK, type Track } from '../workout/Track';
import { findPasses } from './findPasses';
import { getEndCircles, type Circle, type PrivacyZone } from './privacyZone';
import { getTimeAtDistanceS, getTrackInterval, sumDistancesM } from './trackDistance';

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
  const intervals = subtractIntervals(getTrackInterval(track), jumps);
  return intervals.length > 0 ? intervals : [getTrackInterval(track)];
});

function cutTrack(track: Track, privacyM: number, circles: readonly Circle[]): Intervals {
  if (privacyM === 0) return findDrawnIntervals(track);
  const firstM = getAt(track.distanceM, 0);
  const lastM = getAt(track.distanceM, track.distanceM.length - 1);
  const hidden = [
    { startS: -Infinity, endS: getTimeAtDistanceS(track, firstM + privacyM) },
    { startS: getTimeAtDistanceS(track, lastM - privacyM), endS: Infinity },
    ...circles.flatMap((circle) => findPasses(track, circle)),
  ];
  return findDrawnIntervals(track)
    .flatMap((interval) => subtractIntervals(interval, hidden))
    .filter((interval) => sumDistancesM(track, [interval]) >= MIN_STRETCH_M);
}

/**
 * For each of `tracks`, the intervals on its own clock that may be drawn. Every athlete's circles apply to every
 * track. The trim plays no part: the zone is measured from each recording's own ends.
 */
export function findVisibleIntervals(tracks: readonly Track[], zone: PrivacyZone): Intervals[] {
  const circles = zone.hidesPasses ? tracks.flatMap((track) => getEndCircles(track, zone)) : [];
  return tracks.map((track) => cutTrack(track, zone.privacyM, circles));
}
