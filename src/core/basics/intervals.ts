import { getAt } from './interpolation';
import type { Interval } from './units';

export function getDurationS({ startS, endS }: Interval<number>): number {
  return endS - startS;
}

export function getMidpointS({ startS, endS }: Interval<number>): number {
  return (startS + endS) / 2;
}

export function sumDurationsS(intervals: readonly Interval<number>[]): number {
  return intervals.reduce((sumS, interval) => sumS + getDurationS(interval), 0);
}

/** Both ends are inclusive. */
export function containsTime({ startS, endS }: Interval<number>, timeS: number): boolean {
  return timeS >= startS && timeS <= endS;
}

export function shiftInterval({ startS, endS }: Interval<number>, offsetS: number): Interval<number> {
  return { startS: startS + offsetS, endS: endS + offsetS };
}

/** The non-empty parts of `intervals` that lie inside `range`. */
export function clipIntervals<Part extends Interval<number>>(
  intervals: readonly Part[],
  range: Interval<number>,
): Part[] {
  return intervals
    .filter(({ startS, endS }) => Math.max(startS, range.startS) < Math.min(endS, range.endS))
    .map((part) => ({
      ...part,
      startS: Math.max(part.startS, range.startS),
      endS: Math.min(part.endS, range.endS),
    }));
}

/** The union of `intervals`, sorted and disjoint. */
export function mergeIntervals(intervals: readonly Interval<number>[]): Interval<number>[] {
  const merged: { startS: number; endS: number }[] = [];
  for (const { startS, endS } of [...intervals].sort((left, right) => left.startS - right.startS)) {
    const previous = merged.at(-1);
    if (previous && startS <= previous.endS) previous.endS = Math.max(previous.endS, endS);
    else merged.push({ startS, endS });
  }
  return merged;
}

/** The non-empty parts of `range`, in order, that none of `removed` covers. `removed` must be sorted and disjoint. */
export function subtractIntervals(
  range: Interval<number>,
  removed: readonly Interval<number>[],
): Interval<number>[] {
  const remaining: Interval<number>[] = [];
  let startS = range.startS;
  for (let index = findFirstEndingAfter(removed, startS); index < removed.length; index++) {
    const interval = getAt(removed, index);
    if (interval.startS >= range.endS) break;
    remaining.push({ startS, endS: interval.startS });
    startS = interval.endS;
  }
  remaining.push({ startS, endS: range.endS });
  return remaining.filter((interval) => getDurationS(interval) > 0);
}

function findFirstEndingAfter(sortedIntervals: readonly Interval<number>[], timeS: number): number {
  let low = 0;
  let high = sortedIntervals.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getAt(sortedIntervals, middle).endS > timeS) high = middle;
    else low = middle + 1;
  }
  return low;
}
