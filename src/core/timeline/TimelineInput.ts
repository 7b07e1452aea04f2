import type { Interval, Units, VideoS, WorkoutS } from '../basics/units';
import type { PhotoContent } from '../overlay/Card';
import type { RouteSet } from '../route/RouteSet';
import type { SegmentSummary } from '../stats/Summary';
import type { FollowTarget } from './planFollows';
import type { TimedHighlight } from './rankHighlights';

/** Every time lies within `range`. */
export interface TimelineInput {
  readonly durationS: VideoS;
  /** The trimmed workout. */
  readonly range: Interval<WorkoutS>;
  readonly routes: RouteSet;
  readonly stops: readonly Interval<WorkoutS>[];
  readonly skipStops: boolean;
  /** Empty unless the workout has several legs. */
  readonly segments: readonly SegmentSummary[];
  /** On the visible route, the most important first. */
  readonly highlights: readonly TimedHighlight[];
  /** 0..1. */
  readonly highlightEmphasis: number;
  readonly photos: readonly { readonly workoutS: WorkoutS; readonly content: PhotoContent }[];
  /** Null switches distance marks off. */
  readonly distanceMarkUnits: Units | null;
  readonly beatsS: readonly VideoS[];
  readonly followTarget: FollowTarget;
}
