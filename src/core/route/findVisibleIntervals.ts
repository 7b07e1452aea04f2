import { getAt, lerp } from '../basics/interpolation';
import { subtractIntervals } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { Interval, WorkoutS } from '../basics/units';
import { getDistanceM } from '../geo/LatLon';
import { getPosition } from '../workout/buildPath';
import { getSpan } from '../workout/Series';
import { LINK, type Track } from '../workout/Track';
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

/**
 * The time at `privacyM` along the line from one end, or the other end if the line is shorter. It is measured on the
 * positions, since a watch's odometer also counts without a fix, and rounded to within a metre, so that the cut does
 * not carry the exact length of the hidden part.
 */
function findCutTimeS(track: Track, end: 'start' | 'finish', privacyM: number): WorkoutS {
  const step = end === 'start' ? 1 : -1;
  let index = end === 'start' ? 0 : track.timeS.length - 1;
  for (let remainingM = privacyM; track.timeS[index + step] !== undefined; index += step) {
    if (track.link[Math.max(index, index + step)] === LINK.none) continue;
    const lengthM = getDistanceM(getPosition(track, index), getPosition(track, index + step));
    if (lengthM >= remainingM) {
      const divisionCount = 2 ** Math.ceil(Math.log2(Math.max(1, lengthM)));
      const fraction = Math.round((divisionCount * remainingM) / lengthM) / divisionCount;
      return lerp(getAt(track.timeS, index), getAt(track.timeS, index + step), fraction);
    }
    remainingM -= lengthM;
  }
  return getAt(track.timeS, index);
}

function cutTrack(track: Track, privacyM: number, circles: readonly Circle[]): Intervals {
  if (privacyM === 0) return findDrawnIntervals(track);
  const hidden = [
    { startS: -Infinity, endS: findCutTimeS(track, 'start', privacyM) },
    { startS: findCutTimeS(track, 'finish', privacyM), endS: Infinity },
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
