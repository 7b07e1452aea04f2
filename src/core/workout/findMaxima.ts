import { getAt } from '../basics/interpolation';
import { clipIntervals, mergeIntervals, subtractIntervals } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import { findRows, getChange, type Series } from './Series';
import { SPORT_PROFILES } from './sports';
import type { Segment } from './Workout';

export interface Maximum {
  readonly workoutS: WorkoutS;
  readonly value: number;
}

/** The approach to an impossible speed is part of the same fault. */
const FAULT_MARGIN_S = 30;

/** The columns were cleaned of faults on import, so their maxima are sustained values. */
export function findMaximum(
  timeS: Float64Array,
  column: Float32Array | null,
  ranges: readonly Interval<WorkoutS>[],
): Maximum | null {
  if (!column) return null;
  let maximum: Maximum | null = null;
  for (const range of ranges) {
    const { startIndex, endIndex } = findRows(timeS, range);
    for (let index = startIndex; index < endIndex; index++) {
      const value = getAt(column, index);
      if (!maximum || value > maximum.value) maximum = { workoutS: getAt(timeS, index), value };
    }
  }
  return maximum;
}

/** The top speed within `ranges`, without what is impossible in its sport. A leg that is mostly impossible has none. */
export function findTopSpeed(
  series: Series,
  segments: readonly Segment[],
  ranges: readonly Interval<WorkoutS>[],
): Maximum | null {
  const sumDistancesM = (parts: readonly Interval<WorkoutS>[]) =>
    parts.reduce((sumM, part) => sumM + getChange(series.timeS, series.distanceM, part), 0);
  const plausibleRanges = segments.flatMap((segment) => {
    const parts = ranges.flatMap((range) => clipIntervals([segment], range));
    const plausibleParts = parts.flatMap((part) => subtractIntervals(part, findSpeedFaults(series, part)));
    return sumDistancesM(plausibleParts) < sumDistancesM(parts) / 2 ? [] : plausibleParts;
  });
  return findMaximum(series.timeS, series.speedMps, plausibleRanges);
}

function findSpeedFaults({ timeS, speedMps }: Series, segment: Segment): Interval<WorkoutS>[] {
  const { maxSpeedMps } = SPORT_PROFILES[segment.sport ?? 'run'];
  const { startIndex, endIndex } = findRows(timeS, segment);
  const faults: Interval<WorkoutS>[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    if (getAt(speedMps, index) <= maxSpeedMps) continue;
    const faultS = getAt(timeS, index);
    faults.push({ startS: faultS - FAULT_MARGIN_S, endS: faultS + FAULT_MARGIN_S });
  }
  return mergeIntervals(faults);
}
