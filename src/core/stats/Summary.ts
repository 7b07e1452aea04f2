import type { HexColor } from '../basics/units';
import type { ZonedTime } from '../language/formatTime';
import type { Split, Totals } from '../workout/Analysis';
import type { Segment, Sport } from '../workout/Workout';

export interface SegmentSummary extends Segment {
  /** The user's name for a leg. */
  readonly name: string | null;
  readonly color: HexColor;
  readonly totals: Totals;
}

/** The figures of the trimmed workout. It holds no positions. */
export interface Summary {
  readonly title: string;
  readonly sport: Sport;
  readonly startAt: ZonedTime | null;
  readonly totals: Totals;
  /** One per kilometre or mile, in the video's units, ungrouped. */
  readonly splits: readonly Split[];
  /** Empty unless the workout has several legs. */
  readonly segments: readonly SegmentSummary[];
  /** Elevations at even steps of distance. */
  readonly profileM: readonly number[] | null;
  readonly heartRateZones: {
    readonly maxHeartRateBpm: number;
    readonly durationsS: readonly number[];
  } | null;
}
