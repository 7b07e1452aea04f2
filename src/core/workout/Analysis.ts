import type { Interval, Units, WorkoutS } from '../basics/units';

/** A figure that cannot be known is null. */
export interface PaceTotals {
  readonly distanceM: number;
  readonly elapsedS: number | null;
  readonly movingS: number | null;
  readonly averageSpeedMps: number | null;
}

/** Maxima are sustained values. */
export interface Totals extends PaceTotals {
  readonly ascentM: number | null;
  readonly maxElevationM: number | null;
  readonly maxSpeedMps: number | null;
  readonly averageHeartRateBpm: number | null;
  readonly maxHeartRateBpm: number | null;
  readonly averageCadencePerMin: number | null;
  readonly averagePowerW: number | null;
}

/** One kilometre or mile; the last split may be shorter. */
export interface Split {
  readonly distanceM: number;
  readonly durationS: number;
}

export interface Analysis {
  readonly totals: Totals;
  /** One entry for each of the workout's segments. */
  readonly segmentTotals: readonly Totals[];
  readonly stops: readonly Interval<WorkoutS>[];
  /** What moving time, splits and averages leave out: where the device was paused or, if it does not say, stops. */
  readonly pauses: readonly Interval<WorkoutS>[];
  /** Empty for a route without times. */
  readonly splits: Readonly<Record<Units, readonly Split[]>>;
}
