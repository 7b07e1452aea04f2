/** How a point connects to the previous point. */
export const LINK = {
  solid: 0,
  /** The fix was lost for a while: drawn dashed. */
  gap: 1,
  /** The first point, a jump or a hidden stretch: not drawn. */
  none: 2,
} as const;

/** Longer recordings are thinned on import, which bounds the cost of storing, opening and editing. */
export const MAX_TRACK_POINTS = 20_000;

/**
 * Columns of equal length (at least 2) that hold only finite values. A sensor column is null when the recording
 * lacks that sensor; its dropouts are filled in.
 */
export interface Track {
  /** Workout time, strictly increasing. */
  readonly timeS: Float64Array;
  readonly latDeg: Float64Array;
  /** Unwrapped: continuous across the date line. */
  readonly lonDeg: Float64Array;
  /** Cumulative, and consistent with `Analysis.totals.distanceM`. */
  readonly distanceM: Float64Array;
  /** Values of `LINK`. */
  readonly link: Uint8Array;
  /** Smoothed. */
  readonly speedMps: Float32Array;
  /** Smoothed. */
  readonly elevationM: Float32Array | null;
  /** Cumulative, and consistent with `Analysis.totals.ascentM`. */
  readonly ascentM: Float32Array | null;
  readonly heartRateBpm: Float32Array | null;
  /** Steps a minute on foot, revolutions a minute on a bicycle. */
  readonly cadencePerMin: Float32Array | null;
  readonly powerW: Float32Array | null;
}
