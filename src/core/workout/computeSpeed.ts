import { clamp, getAt } from '../basics/interpolation';
import { applyMeanFilter, applyMedianFilter, getQuantile, resampleColumn } from './columnMath';

const DIFFERENCE_RADIUS_S = 2.5;
const MEDIAN_RADIUS_S = 8;
const MIN_MEDIAN_RADIUS_COUNT = 2;
const MAX_MEDIAN_RADIUS_COUNT = 40;
const MEAN_RADIUS_S = 3;

/** Sustained speed: the median discards a burst of a few seconds, and the mean smooths what remains. */
export function computeSpeed(timeS: Float64Array, distanceM: Float64Array): Float32Array {
  const lastS = getAt(timeS, timeS.length - 1);
  const beforeS = timeS.map((value) => Math.max(0, value - DIFFERENCE_RADIUS_S));
  const afterS = timeS.map((value) => Math.min(lastS, value + DIFFERENCE_RADIUS_S));
  const beforeM = resampleColumn(timeS, distanceM, beforeS);
  const rawSpeedMps = resampleColumn(timeS, distanceM, afterS).map(
    (afterM, index) => (afterM - getAt(beforeM, index)) / (getAt(afterS, index) - getAt(beforeS, index)),
  );
  const intervalS = getQuantile(
    timeS.subarray(1).map((value, index) => value - getAt(timeS, index)),
    0.5,
  );
  const radiusCount = clamp(
    Math.round(MEDIAN_RADIUS_S / intervalS),
    MIN_MEDIAN_RADIUS_COUNT,
    MAX_MEDIAN_RADIUS_COUNT,
  );
  const speedMps = applyMeanFilter(timeS, applyMedianFilter(rawSpeedMps, radiusCount), MEAN_RADIUS_S);
  return Float32Array.from(speedMps).map((value) => Math.max(0, value));
}
