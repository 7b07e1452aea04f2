import { getAt } from '../basics/interpolation';
import { getDurationS, subtractIntervals, sumDurationsS } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { WorkoutS } from '../basics/units';
import { toMercator, type MercatorPoint } from '../geo/mercator';
import { getSpan } from '../workout/Series';
import { LINK } from '../workout/Track';
import type { Workout } from '../workout/Workout';

export interface TrackPoint extends MercatorPoint {
  readonly timeS: WorkoutS;
  /** The fix was lost between the previous point and this one. */
  readonly followsGap: boolean;
  readonly isStopped: boolean;
}

/**
 * About `maxPointCount` points of the track, projected. They are chosen by time alone, so the choice among visible
 * points never depends on where a hidden point lies.
 */
export const sampleTrack = memoizePerObject(({ track, analysis }: Workout, maxPointCount: number) => {
  const interval = getSpan(track.timeS);
  const movingS = sumDurationsS(subtractIntervals(interval, analysis.stops)) || getDurationS(interval);
  const stepS = movingS / maxPointCount;
  const points: TrackPoint[] = [];
  let nextS = -Infinity;
  let stopIndex = 0;

  track.timeS.forEach((timeS, index) => {
    const followsGap = track.link[index] === LINK.gap;
    if (timeS < nextS && !followsGap && track.link[index + 1] !== LINK.gap) return;
    nextS = (Math.floor(timeS / stepS) + 1) * stepS;
    while ((analysis.stops[stopIndex]?.endS ?? Infinity) <= timeS) stopIndex++;
    const isStopped = (analysis.stops[stopIndex]?.startS ?? Infinity) < timeS;
    const { x, y } = toMercator({ latDeg: getAt(track.latDeg, index), lonDeg: getAt(track.lonDeg, index) });
    points.push({ timeS, x, y, followsGap, isStopped });
  });
  return { points, timeS: points.map(({ timeS }) => timeS) };
});
