import { getAt } from '../basics/interpolation';
import { getDistanceM } from '../geo/LatLon';
import type { Fix } from './Fix';
import { isPlausibleStep, isWithinReach, measureSteps, type Steps } from './measureSteps';

const MAX_SPIKE_COUNT = 120;
const MAX_STRAY_END_COUNT = 15;
const MAX_STRAY_END_FRACTION = 0.25;
const RETURN_SPEED_FACTOR = 1.5;

/**
 * Drops each run of fixes that leaps off the route and comes back, and a few fixes that a leap separates from either
 * end. A leap that never comes back is a jump, and stays.
 */
export function removeSpikes(fixes: readonly Fix[], cruiseSpeedMps: number): Fix[] {
  const steps = measureSteps(fixes, cruiseSpeedMps);
  const maxStrayCount = Math.min(MAX_STRAY_END_COUNT, fixes.length * MAX_STRAY_END_FRACTION);
  let kept: Fix[] = [];
  for (let index = 0; index < fixes.length; index++) {
    if (!isPlausibleStep(steps, index)) {
      const returnIndex = findReturnIndex(fixes, steps, index);
      if (returnIndex !== null) index = returnIndex;
      else if (fixes.length - index <= maxStrayCount) break;
      else if (index <= maxStrayCount) kept = [];
    }
    kept.push(getAt(fixes, index));
  }
  return kept;
}

/** The first fix after the leap at `leapIndex` that the athlete could have reached from the fix before the leap. */
function findReturnIndex(fixes: readonly Fix[], steps: Steps, leapIndex: number): number | null {
  const origin = getAt(fixes, leapIndex - 1);
  const speedMps = RETURN_SPEED_FACTOR * getAt(steps.expectedSpeedMps, leapIndex - 1);
  const endIndex = Math.min(fixes.length, leapIndex + MAX_SPIKE_COUNT + 1);
  for (let index = leapIndex + 1; index < endIndex; index++) {
    const fix = getAt(fixes, index);
    if (isWithinReach(getDistanceM(origin, fix), fix.timeS - origin.timeS, speedMps)) return index;
  }
  return null;
}
