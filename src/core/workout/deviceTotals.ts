import type { DeviceTotals } from './Recording';
import { SPORT_PROFILES } from './sports';

/** A device starts its timer before the first sample and stops it after the last. */
const TIME_TOLERANCE_S = 120;
const TIME_TOLERANCE_FRACTION = 0.1;
const MAX_ASCENT_RATE_MPS = 2;

/** A sum is known only when every part states its figure. Elapsed time and averages do not add up. */
export function sumDeviceTotals(parts: readonly DeviceTotals[]): DeviceTotals {
  if (parts.length <= 1) return parts[0] ?? {};
  const sumField = (field: keyof DeviceTotals) =>
    parts.every((part) => typeof part[field] === 'number')
      ? parts.reduce((sum, part) => sum + (part[field] ?? 0), 0)
      : null;
  return { distanceM: sumField('distanceM'), timerS: sumField('timerS'), ascentM: sumField('ascentM') };
}

export interface DistanceBounds {
  readonly minM: number;
  readonly maxM: number;
}

/**
 * Keeps the figures that belong to samples which last `durationS`. A cropped or merged file keeps the totals of the
 * original, and some apps write zeros or garbage.
 */
export function validateDeviceTotals(
  device: DeviceTotals,
  durationS: number,
  distanceBounds: DistanceBounds,
): DeviceTotals {
  const toleranceS = Math.max(TIME_TOLERANCE_S, TIME_TOLERANCE_FRACTION * durationS);
  const maxDurationS = durationS + toleranceS;
  const distanceM = discardOutOfRange(device.distanceM || null, distanceBounds.minM, distanceBounds.maxM);
  const isTooLong = (device.timerS ?? device.elapsedS ?? 0) > maxDurationS;
  if (isTooLong || (device.distanceM && distanceM === null)) return {};
  return {
    distanceM,
    elapsedS: discardOutOfRange(device.elapsedS, Math.max(1, durationS - toleranceS), maxDurationS),
    timerS: discardOutOfRange(
      device.timerS,
      Math.max(1, distanceBounds.minM / SPORT_PROFILES.ride.maxSpeedMps),
      maxDurationS,
    ),
    ascentM: discardOutOfRange(device.ascentM, 0, MAX_ASCENT_RATE_MPS * durationS),
    maxSpeedMps: discardOutOfRange(
      device.maxSpeedMps,
      (distanceM ?? distanceBounds.maxM) / durationS,
      Infinity,
    ),
    averageHeartRateBpm: discardOutOfRange(device.averageHeartRateBpm, 30, 230),
    averagePowerW: discardOutOfRange(device.averagePowerW, 1, 2000),
  };
}

function discardOutOfRange(value: number | null | undefined, min: number, max: number): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}
