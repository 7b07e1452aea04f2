import { getAt } from '../basics/interpolation';
import { clipIntervals, getDurationS, subtractIntervals, sumDurationsS } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import type { PaceTotals, Totals } from './Analysis';
import { findMaximum, findTopSpeed } from './findMaxima';
import type { DeviceTotals } from './Recording';
import { getChange, visitWeightedRows, type Series } from './Series';
import type { Segment } from './Workout';

export interface AnalysisInput {
  readonly series: Series;
  readonly segments: readonly Segment[];
  readonly pauses: readonly Interval<WorkoutS>[];
  readonly isTimed: boolean;
}

/** The totals that need no pass over the rows. A figure in `device` replaces the computed one. */
export function computePaceTotals(
  { series, pauses, isTimed }: AnalysisInput,
  range: Interval<WorkoutS>,
  device: DeviceTotals = {},
): PaceTotals {
  const distanceM = device.distanceM ?? getChange(series.timeS, series.distanceM, range);
  if (!isTimed) return { distanceM, elapsedS: null, movingS: null, averageSpeedMps: null };
  const movingS = device.timerS ?? sumDurationsS(subtractIntervals(range, pauses));
  return {
    distanceM,
    elapsedS: Math.max(movingS, device.elapsedS ?? getDurationS(range)),
    movingS,
    averageSpeedMps: movingS > 0 ? distanceM / movingS : null,
  };
}

/** The totals of `range`. A figure in `device` replaces the computed one. */
export function computeTotals(
  input: AnalysisInput,
  range: Interval<WorkoutS>,
  device: DeviceTotals = {},
): Totals {
  const { series, segments, pauses, isTimed } = input;
  const { timeS } = series;
  const movingRanges = subtractIntervals(range, pauses);
  const topSpeed = isTimed ? findTopSpeed(series, segments, [range]) : null;
  // Steps, strokes and revolutions have no common average.
  const hasOneSport = new Set(clipIntervals(segments, range).map((segment) => segment.sport)).size === 1;
  const getAverage = (column: Float32Array | null, minValue: number) =>
    column && computeAverage(timeS, column, movingRanges, minValue);
  return {
    ...computePaceTotals(input, range, device),
    ascentM: device.ascentM ?? (series.ascentM && getChange(timeS, series.ascentM, range)),
    maxElevationM: findMaximum(timeS, series.elevationM, [range])?.value ?? null,
    maxSpeedMps: topSpeed && Math.min(topSpeed.value, device.maxSpeedMps ?? Infinity),
    averageHeartRateBpm: device.averageHeartRateBpm ?? getAverage(series.heartRateBpm, 0),
    maxHeartRateBpm: findMaximum(timeS, series.heartRateBpm, [range])?.value ?? null,
    // As on a watch, coasting lowers the average power but not the average cadence.
    averageCadencePerMin: hasOneSport ? getAverage(series.cadencePerMin, 1) : null,
    averagePowerW: device.averagePowerW ?? getAverage(series.powerW, 0),
  };
}

function computeAverage(
  timeS: Float64Array,
  column: Float32Array,
  ranges: readonly Interval<WorkoutS>[],
  minValue: number,
): number | null {
  let weightedSum = 0;
  let totalWeightS = 0;
  visitWeightedRows(timeS, ranges, (index, weightS) => {
    const value = getAt(column, index);
    if (value < minValue) return;
    weightedSum += value * weightS;
    totalWeightS += weightS;
  });
  return totalWeightS > 0 ? weightedSum / totalWeightS : null;
}
