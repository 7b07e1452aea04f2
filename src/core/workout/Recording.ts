import type { LegSport } from './Workout';

/** One reading, as the source gives it: unordered and unvalidated. A missing value is null. */
export interface Sample {
  epochMs: number | null;
  latDeg: number | null;
  lonDeg: number | null;
  elevationM: number | null;
  /** The device's own cumulative distance. */
  distanceM: number | null;
  heartRateBpm: number | null;
  /** On foot, sources count either one leg or both. */
  cadencePerMin: number | null;
  powerW: number | null;
  /** The source marks a discontinuity before this sample, as a GPX `trkseg` does. */
  startsSection: boolean;
}

/** What the device showed its owner. */
export interface DeviceTotals {
  readonly distanceM?: number | null;
  readonly elapsedS?: number | null;
  /** Elapsed time less the time for which the device was paused. */
  readonly timerS?: number | null;
  readonly ascentM?: number | null;
  /** Often one bad sample, so it is only an upper limit. */
  readonly maxSpeedMps?: number | null;
  readonly averageHeartRateBpm?: number | null;
  readonly averagePowerW?: number | null;
}

/** One sport's part of a recording. */
export interface Session extends DeviceTotals {
  readonly sport: LegSport | 'transition' | null;
  readonly startEpochMs: number | null;
}

export interface Lap {
  readonly distanceM: number;
  readonly timerS: number;
}

/** What a file reader or a health store yields, in SI units. */
export interface Recording {
  readonly name: string | null;
  readonly utcOffsetMin: number | null;
  readonly isCutShort: boolean;
  readonly samples: readonly Readonly<Sample>[];
  readonly sessions: readonly Session[];
  readonly laps: readonly Lap[];
}

export function createSample(): Sample {
  return {
    epochMs: null,
    latDeg: null,
    lonDeg: null,
    elevationM: null,
    distanceM: null,
    heartRateBpm: null,
    cadencePerMin: null,
    powerW: null,
    startsSection: false,
  };
}

/** Receivers write 0,0 while they have no fix. */
export function hasPosition<Reading extends Readonly<Sample>>(
  sample: Reading,
): sample is Reading & { readonly latDeg: number; readonly lonDeg: number } {
  const { latDeg, lonDeg } = sample;
  if (latDeg === null || lonDeg === null || (latDeg === 0 && lonDeg === 0)) return false;
  return Math.abs(latDeg) < 90 && Math.abs(lonDeg) <= 360;
}
