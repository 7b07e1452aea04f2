import type { LatLon } from '../geo/LatLon';
import type { Standing } from '../overlay/OverlayFrame';

/** The visible points of one athlete in world space, as columns of equal length. */
export interface RoutePath {
  /** On the owner's workout clock, strictly increasing. */
  readonly timeS: readonly number[];
  readonly xM: readonly number[];
  readonly yM: readonly number[];
  /** Values of `LINK`. */
  readonly link: readonly number[];
}

/** The owner's counters and sensors over the whole trim, hidden stretches included. It holds no positions. */
export interface RouteSeries {
  readonly timeS: readonly number[];
  /** From the start of the trim. */
  readonly distanceM: readonly number[];
  readonly speedMps: readonly number[] | null;
  readonly elevationM: readonly number[] | null;
  readonly ascentM: readonly number[] | null;
  readonly heartRateBpm: readonly number[] | null;
  readonly cadencePerMin: readonly number[] | null;
  readonly powerW: readonly number[] | null;
}

/** Each row holds from its time until the next, the leader first. It omits whoever is not on the owner's route. */
export interface CrewStandings {
  readonly timeS: readonly number[];
  readonly rows: readonly (readonly Standing[])[];
}

/** The bulky part of a storyboard. It is sent to the engine once and referred to by `id`. */
export interface RouteSet {
  /** A hash of the content. */
  readonly id: string;
  /** The origin of world space: the centre of the visible routes. */
  readonly origin: LatLon;
  /** One for each athlete, the owner first. The owner's has at least 2 points; a crew member's may be empty. */
  readonly paths: readonly RoutePath[];
  readonly series: RouteSeries;
  /** Null without a crew. */
  readonly standings: CrewStandings | null;
}
