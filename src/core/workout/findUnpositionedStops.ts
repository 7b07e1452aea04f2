import { clipIntervals, getDurationS, mergeIntervals, subtractIntervals } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import type { RecordedSegment } from './findLegs';
import { isIdle } from './findPauses';
import { MIN_GAP_S, MIN_STOP_S } from './findStops';
import { listGaps, type Series } from './Series';

/** The stops that positions cannot reveal: before the first fix, after the last, and the pauses of a swim. */
export function findUnpositionedStops(
  series: Series,
  trackSpan: Interval<WorkoutS>,
  segments: readonly RecordedSegment[],
): Interval<WorkoutS>[] {
  const gaps = listGaps(series.timeS, MIN_STOP_S);
  const positionedLegs = segments.filter(
    (segment) => segment.kind === 'leg' && clipIntervals([segment], trackSpan).length > 0,
  );
  const candidates = positionedLegs.flatMap((leg) => {
    if (leg.sport === 'swim') return clipIntervals(gaps, leg).filter((gap) => isPausedByTimer(gap, leg));
    return subtractIntervals(leg, [trackSpan]).flatMap((range) => [range, ...clipIntervals(gaps, range)]);
  });
  return mergeIntervals(
    candidates.filter((range) => getDurationS(range) > MIN_STOP_S && isIdle(series, range)),
  );
}

/** A receiver under water leaves the same gap as a paused one, so only the timer can tell them apart. */
function isPausedByTimer(gap: Interval<WorkoutS>, leg: RecordedSegment): boolean {
  const pausedS = getDurationS(leg) - (leg.device.timerS ?? getDurationS(leg));
  return getDurationS(gap) <= pausedS + MIN_GAP_S;
}
