import { getAt } from '../basics/interpolation';
import { applyMeanFilter, applyMedianFilter, getRadiusCount, resampleColumn } from './columnMath';
import { findRows, getSpan, type Series } from './Series';
import { SPORT_PROFILES } from './sports';
import type { Segment } from './Workout';

const DIFFERENCE_RADIUS_S = 2.5;
const MEAN_RADIUS_S = 3;

/** Sustained speed: the median discards a short burst, and the mean smooths what remains. */
export function computeSpeed(
  { timeS, distanceM }: Pick<Series, 'timeS' | 'distanceM'>,
  segments: readonly Segment[],
): Float32Array {
  const span = getSpan(timeS);
  const beforeS = timeS.map((value) => Math.max(span.startS, value - DIFFERENCE_RADIUS_S));
  const afterS = timeS.map((value) => Math.min(span.endS, value + DIFFERENCE_RADIUS_S));
  const beforeM = resampleColumn(timeS, distanceM, beforeS);
  const speedMps = resampleColumn(timeS, distanceM, afterS).map(
    (afterM, index) => (afterM - getAt(beforeM, index)) / (getAt(afterS, index) - getAt(beforeS, index)),
  );
  for (const segment of segments) {
    const { startIndex, endIndex } = findRows(timeS, segment);
    const { maxBurstS } = SPORT_PROFILES[segment.sport ?? 'run'];
    const radiusCount = getRadiusCount(timeS.subarray(startIndex, endIndex), maxBurstS);
    speedMps.set(
      applyMedianFilter(speedMps.subarray(startIndex, endIndex), Math.max(2, radiusCount)),
      startIndex,
    );
  }
  return new Float32Array(applyMeanFilter(timeS, speedMps, MEAN_RADIUS_S)).map((value) => Math.max(0, value));
}
