import type { Interval, WorkoutS } from '../basics/units';
import type { ZonedTime } from '../language/formatTime';
import type { Analysis } from './Analysis';
import type { Track } from './Track';

export const LEG_SPORTS = ['run', 'ride', 'walk', 'swim'] as const;
export type LegSport = (typeof LEG_SPORTS)[number];
export type Sport = LegSport | 'multi';

export type WorkoutOrigin = 'health' | 'watch' | 'file' | 'sync' | 'sample';

export interface Segment extends Interval<WorkoutS> {
  readonly kind: 'leg' | 'T1' | 'T2';
  /** Null in a transition. */
  readonly sport: LegSport | null;
}

export interface Workout {
  /** Derived from the content, so the same recording always has the same id. */
  readonly id: string;
  readonly source: WorkoutOrigin;
  readonly sport: Sport;
  /** The recording's own name. */
  readonly name: string | null;
  /** Null for a route without times. */
  readonly startAt: ZonedTime | null;
  /** False when the track's times are a synthetic steady pace: no time or speed may be shown. */
  readonly isTimed: boolean;
  readonly isCutShort: boolean;
  /** The number of cleaned points, before `track` was thinned. */
  readonly recordedPointCount: number;
  readonly track: Track;
  /** In order. A single-sport workout has one leg. A leg without GPS has no track points. */
  readonly segments: readonly Segment[];
  /** Of the whole recording at full resolution, with the device's totals where they apply. */
  readonly analysis: Analysis;
}
