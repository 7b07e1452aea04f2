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

/** The non-empty parts of `range`, in order, that none of `removed` covers. `removed` may be unsorted and overlap. */
export function subtractIntervals(
  range: Interval<number>,
  removed: readonly Interval<number>[],
): Interval<number>[] {
  const remaining: Interval<number>[] = [];
  let startS = range.startS;
  for (const interval of clipIntervals(removed, range).sort((a, b) => a.startS - b.startS)) {
    if (interval.startS > startS) remaining.push({ startS, endS: interval.startS });
    startS = Math.max(startS, interval.endS);
  }
  if (range.endS > startS) remaining.push({ startS, endS: range.endS });
  return remaining;
}
