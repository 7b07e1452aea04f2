import type { LegSport } from '../workout/Workout';

/** The owner's figures in one frame. Speed and sensor values change at most three times a video second. */
export interface LiveValues {
  /** The current leg's sport; null in a transition. */
  readonly sport: LegSport | null;
  readonly distanceM: number;
  readonly elapsedS: number | null;
  readonly speedMps: number | null;
  readonly elevationM: number | null;
  readonly ascentM: number | null;
  readonly heartRateBpm: number | null;
  readonly cadencePerMin: number | null;
  readonly powerW: number | null;
}
