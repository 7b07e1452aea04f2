import { getAt, interpolateSeries } from '../basics/interpolation';
import type { HexColor } from '../basics/units';
import type { LineMetric } from './LineStyle';
import type { RouteSeries } from './RouteSet';

/** From the lowest value to the highest. */
export const METRIC_COLORS: readonly HexColor[] = ['#2F9BFF', '#2FE0B0', '#FFE23A', '#FF8A1F', '#FF2E4D'];
/** The ramp spans the values between this percentile and its complement, so outliers do not flatten it. */
const RAMP_PERCENTILE = 0.05;
/** The ramp spans at least this range, so that noise on a steady effort or a flat road is not shown as variation. */
const MIN_RAMP_RANGE: Readonly<Record<LineMetric, number>> = { pace: 0.6, heartRate: 15, gradient: 0.06 };
/** Values are averaged over this many equal lengths of the route. */
const BIN_COUNT = 120;
const SAMPLES_PER_BIN = 8;

function computeBinValues(metric: LineMetric, series: RouteSeries, binLengthM: number): number[] {
  const column = { pace: series.speedMps, heartRate: series.heartRateBpm, gradient: series.elevationM }[
    metric
  ];
  if (!column) throw new Error(`line metric "${metric}" has no data in the route series`);
  const readColumn = (bin: number) => interpolateSeries(series.distanceM, column, bin * binLengthM);
  return Array.from({ length: BIN_COUNT }, (_, bin) => {
    if (metric === 'gradient') return (readColumn(bin + 1) - readColumn(bin)) / binLengthM;
    let sum = 0;
    for (let sample = 0.5; sample < SAMPLES_PER_BIN; sample++)
      sum += readColumn(bin + sample / SAMPLES_PER_BIN);
    return sum / SAMPLES_PER_BIN;
  });
}

/** The metric along the route, with the values that the first and the last of `METRIC_COLORS` stand for. */
export function measureLineMetric(metric: LineMetric, series: RouteSeries) {
  const binLengthM = Math.max(1, series.distanceM.at(-1) ?? 0) / BIN_COUNT;
  const values = computeBinValues(metric, series, binLengthM);
  const binCentersM = values.map((_, bin) => (bin + 0.5) * binLengthM);
  const sortedValues = [...values].sort((first, second) => first - second);
  const low = getAt(sortedValues, Math.floor(BIN_COUNT * RAMP_PERCENTILE));
  const high = getAt(sortedValues, Math.floor(BIN_COUNT * (1 - RAMP_PERCENTILE)));
  const padding = Math.max(0, MIN_RAMP_RANGE[metric] - (high - low)) / 2;
  return { values, binCentersM, low: low - padding, high: high + padding };
}
