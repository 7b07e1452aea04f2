import { clipIntervals, getDurationS, mergeIntervals, subtractIntervals } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import { getIntervalQuantileS } from './columnMath';
import type { RecordedSegment } from './findLegs';
import { MIN_MOVING_SPEED_MPS } from './Fix';
import { getChange, getSpan, listGaps, type Series } from './Series';

const MIN_PAUSE_S = 5;
const PAUSE_INTERVAL_FACTOR = 3;

/** A longer step between two rows is not the recording's ordinary sampling interval. */
export function getMinPauseS(timeS: Float64Array): number {
  return Math.max(MIN_PAUSE_S, PAUSE_INTERVAL_FACTOR * getIntervalQuantileS(timeS, 0.9));
}

/** The distance column, unlike displacement, is flat across a jump and counts what a foot pod or a pool leg adds. */
export function isIdle({ timeS, distanceM }: Series, range: Interval<WorkoutS>): boolean {
  return getChange(timeS, distanceM, range) < MIN_MOVING_SPEED_MPS * getDurationS(range);
}

/**
 * The ranges that do not count as moving time: stops, and the gaps that a paused device leaves. Where the device
 * states its timer time, only as many of them count as explain that time, gaps first and longest first.
 */
export function findPauses(
  series: Series,
  segments: readonly RecordedSegment[],
  stops: readonly Interval<WorkoutS>[],
): Interval<WorkoutS>[] {
  const { timeS } = series;
  const idleGaps = listGaps(timeS, getMinPauseS(timeS)).filter((gap) => isIdle(series, gap));
  const recordedStops = stops.flatMap((stop) => subtractIntervals(stop, idleGaps));
  const betweenSegments = subtractIntervals(getSpan(timeS), segments);
  const withinSegments = segments.flatMap((segment) => {
    const candidates = [idleGaps, recordedStops].flatMap((ranges) =>
      clipIntervals(ranges, segment).sort((left, right) => getDurationS(right) - getDurationS(left)),
    );
    return takeDuration(candidates, getDurationS(segment) - (segment.device.timerS ?? 0));
  });
  return mergeIntervals([...betweenSegments, ...withinSegments]);
}

function takeDuration(ranges: readonly Interval<WorkoutS>[], durationS: number): Interval<WorkoutS>[] {
  const taken: Interval<WorkoutS>[] = [];
  let remainingS = durationS;
  for (const range of ranges) {
    if (remainingS < MIN_PAUSE_S) break;
    taken.push({ startS: range.startS, endS: Math.min(range.endS, range.startS + remainingS) });
    remainingS -= getDurationS(range);
  }
  return taken;
}
