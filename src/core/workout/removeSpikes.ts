import { getAt } from '../basics/interpolation';
import { getDistanceM } from '../geo/LatLon';
import type { Fix } from './Fix';
import { isPlausibleStep, isWithinReach, MIN_JUMP_M, type Steps } from './measureSteps';

const MAX_SPIKE_COUNT = 120;
const MAX_SPIKE_S = 180;
const MAX_END_OUTLIER_S = 30;
const MAX_END_OUTLIER_FRACTION = 0.25;
const RETURN_SPEED_FACTOR = 1.5;

/**
 * Drops each run of fixes that leaps off the route and comes back, and a few fixes that a leap separates from either
 * end. A leap that never comes back is a jump, and stays.
 */
export function removeSpikes(fixes: readonly Fix[], steps: Steps): Fix[] {
  const isOutlierRange = (startIndex: number, endIndex: number) =>
    endIndex - startIndex <= MAX_END_OUTLIER_FRACTION * fixes.length &&
    getAt(fixes, endIndex - 1).timeS - getAt(fixes, startIndex).timeS <= MAX_END_OUTLIER_S;
  let kept: Fix[] = [];
  for (let index = 0; index < fixes.length; index++) {
    if (!isPlausibleStep(steps, index)) {
      const returnIndex = findReturnIndex(fixes, steps, index);
      const spikeCount = (returnIndex ?? fixes.length) - index;
      if (index < spikeCount && isOutlierRange(0, index)) kept = [];
      else if (returnIndex !== null) index = returnIndex;
      else if (isOutlierRange(index, fixes.length)) break;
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
  const endS = getAt(fixes, leapIndex).timeS + MAX_SPIKE_S;
  for (let index = leapIndex + 1; index < endIndex && getAt(fixes, index - 1).timeS <= endS; index++) {
    const fix = getAt(fixes, index);
    const distanceM = getDistanceM(origin, fix);
    // Given time any position is within reach, so a long leap must also be taken back.
    const isTakenBack = distanceM < Math.max(MIN_JUMP_M, getAt(steps.lengthM, leapIndex));
    if (isTakenBack && isWithinReach(distanceM, fix.timeS - origin.timeS, speedMps)) return index;
  }
  return null;
}
