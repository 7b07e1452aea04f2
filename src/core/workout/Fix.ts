import { getAt } from '../basics/interpolation';
import { getDistanceM, type LatLon } from '../geo/LatLon';
import type { TimedSamples } from './cleanTimes';
import { getQuantile } from './columnMath';
import { hasPosition } from './Recording';

/** A sample that has a position. */
export interface Fix extends LatLon {
  readonly timeS: number;
  readonly startsSection: boolean;
}

/** Below this speed the athlete is standing. */
export const MIN_MOVING_SPEED_MPS = 0.5;
const CRUISE_WINDOW_S = 20;
const CRUISE_QUANTILE = 0.85;

export function listFixes({ samples, timeS }: TimedSamples): Fix[] {
  const fixes: Fix[] = [];
  let startsSection = false;
  samples.forEach((sample, index) => {
    startsSection ||= sample.startsSection;
    if (!hasPosition(sample)) return;
    fixes.push({ timeS: getAt(timeS, index), latDeg: sample.latDeg, lonDeg: sample.lonDeg, startsSection });
    startsSection = false;
  });
  return fixes;
}

/** A brisk speed for this recording, which neither rests nor GPS faults affect. 0 when it never moves. */
export function getCruiseSpeedMps(fixes: readonly Fix[]): number {
  const speedsMps: number[] = [];
  let windowStart: Fix | undefined;
  for (const fix of fixes) {
    windowStart ??= fix;
    const durationS = fix.timeS - windowStart.timeS;
    const isOnlyWindow = durationS > 0 && windowStart === fixes[0] && fix === fixes.at(-1);
    if (durationS < CRUISE_WINDOW_S && !isOnlyWindow) continue;
    const speedMps = getDistanceM(windowStart, fix) / durationS;
    if (speedMps >= MIN_MOVING_SPEED_MPS) speedsMps.push(speedMps);
    windowStart = fix;
  }
  return getQuantile(speedsMps, CRUISE_QUANTILE);
}
