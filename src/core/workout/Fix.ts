import { getAt } from '../basics/interpolation';
import { getDistanceM, wrapLongitudeDeg, type LatLon } from '../geo/LatLon';
import type { TimedSamples } from './cleanTimes';
import { getQuantile } from './columnMath';
import { hasPosition } from './Recording';

interface TimedPosition extends LatLon {
  readonly timeS: number;
}

/** A sample that has a position. Longitudes are continuous across the date line. */
export interface Fix extends TimedPosition {
  readonly startsSection: boolean;
}

/** Below this speed the athlete is standing. */
export const MIN_MOVING_SPEED_MPS = 0.5;
const SPEED_WINDOW_S = 20;
const CRUISE_QUANTILE = 0.85;
const FAST_QUANTILE = 0.98;

export function listFixes({ samples, timeS }: TimedSamples): Fix[] {
  // Unwrapping around the median, not the previous fix, keeps a stray fix from shifting the rest by a full turn.
  const centerLonDeg = wrapLongitudeDeg(
    getQuantile(
      samples.filter(hasPosition).map((sample) => sample.lonDeg),
      0.5,
    ),
  );
  const fixes: Fix[] = [];
  let startsSection = false;
  samples.forEach((sample, index) => {
    startsSection ||= sample.startsSection;
    if (!hasPosition(sample)) return;
    const lonDeg = sample.lonDeg - 360 * Math.round((sample.lonDeg - centerLonDeg) / 360);
    fixes.push({ timeS: getAt(timeS, index), latDeg: sample.latDeg, lonDeg, startsSection });
    startsSection = false;
  });
  return fixes;
}

/** Quantiles of the moving speed, which neither rests nor a few GPS faults affect. 0 when nothing moves. */
export interface TypicalSpeeds {
  /** At a steady pace it is the cruise speed, and may be left out. */
  readonly medianSpeedMps?: number;
  readonly cruiseSpeedMps: number;
  readonly fastSpeedMps: number;
}

export function measureTypicalSpeeds(fixes: readonly TimedPosition[]): TypicalSpeeds {
  const speedsMps: number[] = [];
  let windowStart: TimedPosition | undefined;
  for (const fix of fixes) {
    windowStart ??= fix;
    const durationS = fix.timeS - windowStart.timeS;
    const isOnlyWindow = durationS > 0 && windowStart === fixes[0] && fix === fixes.at(-1);
    if (durationS < SPEED_WINDOW_S && !isOnlyWindow) continue;
    const speedMps = getDistanceM(windowStart, fix) / durationS;
    if (speedMps >= MIN_MOVING_SPEED_MPS) speedsMps.push(speedMps);
    windowStart = fix;
  }
  return {
    medianSpeedMps: getQuantile(speedsMps, 0.5),
    cruiseSpeedMps: getQuantile(speedsMps, CRUISE_QUANTILE),
    fastSpeedMps: getQuantile(speedsMps, FAST_QUANTILE),
  };
}
