import { getAt } from '../basics/interpolation';
import { applyMeanFilter, applyMedianFilter, createColumn, getRadiusCount } from './columnMath';
import type { Fix } from './Fix';
import type { Steps } from './measureSteps';

const FAST_STEP_FACTOR = 2.5;
const MAX_FAST_FRACTION = 0.15;
/** A leap counts with at most this length, so that a few jumps do not make a good recording noisy. */
const MAX_COUNTED_STEP_M = 30;
const MEDIAN_RADIUS_S = 30;
const MEAN_RADIUS_S = 15;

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
export function smoothNoisyFixes(fixes: readonly Fix[]): Fix[] {
  const timeS = createColumn(fixes.length, (index) => getAt(fixes, index).timeS);
  const radiusCount = getRadiusCount(timeS, MEDIAN_RADIUS_S);
  const smoothField = (field: 'latDeg' | 'lonDeg') => {
    const column = createColumn(fixes.length, (index) => getAt(fixes, index)[field]);
    return applyMeanFilter(timeS, applyMedianFilter(column, radiusCount), MEAN_RADIUS_S);
  };
  const latDeg = smoothField('latDeg');
  const lonDeg = smoothField('lonDeg');
  return fixes.map((fix, index) => ({ ...fix, latDeg: getAt(latDeg, index), lonDeg: getAt(lonDeg, index) }));
}
