import { findFloorIndex, getAt, interpolateSeries } from '../basics/interpolation';
import { clipIntervals } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import type { Track } from './Track';

/** Where the athlete was: the samples that have a trusted position. */
export type Path = Pick<Track, 'timeS' | 'latDeg' | 'lonDeg' | 'link'>;

/** What was measured: on import every sample, with or without a position; afterwards the stored track. */
export type Series = Omit<Track, 'latDeg' | 'lonDeg' | 'link'>;

export function getSpan(timeS: Float64Array): Interval<WorkoutS> {
  return { startS: getAt(timeS, 0), endS: getAt(timeS, timeS.length - 1) };
}

/** The steps between neighbouring rows that last longer than `minDurationS`. */
export function listGaps(timeS: Float64Array, minDurationS: number): Interval<WorkoutS>[] {
  const gaps: Interval<WorkoutS>[] = [];
  let startS = getAt(timeS, 0);
  timeS.forEach((endS) => {
    if (endS - startS > minDurationS) gaps.push({ startS, endS });
    startS = endS;
  });
  return gaps;
}

/** How much `column` changes from the start of `range` to its end. */
export function getChange(timeS: Float64Array, column: ArrayLike<number>, range: Interval<WorkoutS>): number {
  return interpolateSeries(timeS, column, range.endS) - interpolateSeries(timeS, column, range.startS);
}

/** The rows whose times lie in `range`, both ends included. `endIndex` is exclusive. */
export function findRows(
  timeS: Float64Array,
  range: Interval<WorkoutS>,
): { startIndex: number; endIndex: number } {
  const firstIndex = findFloorIndex(timeS, range.startS);
  const lastIndex = findFloorIndex(timeS, range.endS);
  return {
    startIndex: getAt(timeS, firstIndex) < range.startS ? firstIndex + 1 : firstIndex,
    endIndex: getAt(timeS, lastIndex) <= range.endS ? lastIndex + 1 : lastIndex,
  };
}

/** Visits each row with the time for which its value holds inside `ranges`, since devices sample unevenly. */
export function visitWeightedRows(
  timeS: Float64Array,
  ranges: readonly Interval<WorkoutS>[],
  visitRow: (index: number, weightS: number) => void,
): void {
  for (const { startS, endS } of clipIntervals(ranges, getSpan(timeS))) {
    for (let index = findFloorIndex(timeS, startS), fromS = startS; fromS < endS; index++) {
      const nextS = timeS[index + 1] ?? endS;
      visitRow(index, (nextS < endS ? nextS : endS) - fromS);
      fromS = nextS;
    }
  }
}
