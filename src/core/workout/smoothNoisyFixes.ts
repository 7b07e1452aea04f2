import { getAt, getFraction, lerp } from '../basics/interpolation';
import { applyMeanFilter, applyMedianFilter, createColumn, getRadiusCount } from './columnMath';
import type { Fix } from './Fix';
import type { Steps } from './measureSteps';
import { getSpan } from './Series';

const FAST_STEP_FACTOR = 2.5;
const MAX_FAST_FRACTION = 0.15;
/** A leap counts with at most this length, so that a few jumps do not make a good recording noisy. */
const MAX_COUNTED_STEP_M = 30;
const RADIUS_M = 60;
const MAX_RADIUS_S = 30;

/** True when much of the path consists of steps far faster than the athlete, as in a gorge or between towers. */
export function isNoisy({ lengthM, durationS, expectedSpeedMps }: Steps): boolean {
  let fastM = 0;
  let steadyM = 0;
  lengthM.forEach((stepM, index) => {
    if (stepM <= FAST_STEP_FACTOR * getAt(expectedSpeedMps, index) * getAt(durationS, index))
      steadyM += stepM;
    else fastM += Math.min(stepM, MAX_COUNTED_STEP_M);
  });
  return fastM > MAX_FAST_FRACTION * (fastM + steadyM);
}

/** Rounds corners, so it is only for a recording that `isNoisy`. */
export function smoothNoisyFixes(fixes: readonly Fix[], cruiseSpeedMps: number): Fix[] {
  const timeS = createColumn(fixes.length, (index) => getAt(fixes, index).timeS);
  const radiusS = Math.min(MAX_RADIUS_S, RADIUS_M / cruiseSpeedMps);
  const radiusCount = getRadiusCount(timeS, radiusS);
  // The filters pull both ends inwards, so they fade out there.
  const { startS, endS } = getSpan(timeS);
  const strengths = timeS.map((value) => getFraction(Math.min(value - startS, endS - value), 0, 2 * radiusS));
  const smoothField = (field: 'latDeg' | 'lonDeg') => {
    const column = createColumn(fixes.length, (index) => getAt(fixes, index)[field]);
    return applyMeanFilter(timeS, applyMedianFilter(column, radiusCount), radiusS / 2).map((value, index) =>
      lerp(getAt(column, index), value, getAt(strengths, index)),
    );
  };
  const latDeg = smoothField('latDeg');
  const lonDeg = smoothField('lonDeg');
  return fixes.map((fix, index) => ({ ...fix, latDeg: getAt(latDeg, index), lonDeg: getAt(lonDeg, index) }));
}
