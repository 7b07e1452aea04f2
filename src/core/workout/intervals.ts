import { getAt } from '../basics/interpolation';
import type { Interval, WorkoutS } from '../basics/units';

export type TimeRange = Interval<WorkoutS>;

export function getDurationS(range: TimeRange): number {
  return range.endS - range.startS;
}

export function sumDurationsS(ranges: readonly TimeRange[]): number {
  return ranges.reduce((sumS, range) => sumS + getDurationS(range), 0);
}

/** The non-empty parts of `ranges` that lie inside `bounds`. */
export function clipRanges<Range extends TimeRange>(ranges: readonly Range[], bounds: TimeRange): Range[] {
  return ranges
    .filter((range) => Math.max(range.startS, bounds.startS) < Math.min(range.endS, bounds.endS))
    .map((range) => ({
      ...range,
      startS: Math.max(range.startS, bounds.startS),
      endS: Math.min(range.endS, bounds.endS),
    }));
}

/** The union of `ranges`, sorted and disjoint. */
export function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const merged: { startS: number; endS: number }[] = [];
  for (const { startS, endS } of [...ranges].sort((left, right) => left.startS - right.startS)) {
    const previous = merged.at(-1);
    if (previous && startS <= previous.endS) previous.endS = Math.max(previous.endS, endS);
    else merged.push({ startS, endS });
  }
  return merged;
}

/** The parts of `bounds` that none of the sorted, disjoint `ranges` covers. */
export function subtractRanges(bounds: TimeRange, ranges: readonly TimeRange[]): TimeRange[] {
  const remainders: TimeRange[] = [];
  let startS = bounds.startS;
  for (let index = findFirstEndingAfter(ranges, startS); index < ranges.length; index++) {
    const range = getAt(ranges, index);
    if (range.startS >= bounds.endS) break;
    remainders.push({ startS, endS: range.startS });
    startS = range.endS;
  }
  remainders.push({ startS, endS: bounds.endS });
  return remainders.filter((range) => getDurationS(range) > 0);
}

function findFirstEndingAfter(sortedRanges: readonly TimeRange[], timeS: WorkoutS): number {
  let low = 0;
  let high = sortedRanges.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getAt(sortedRanges, middle).endS > timeS) high = middle;
    else low = middle + 1;
  }
  return low;
}
