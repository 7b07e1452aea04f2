import type { Interval, WorkoutS } from '../basics/units';
import type { CardContent } from '../overlay/Card';

/** How the clock slows around a cue. Durations are in video seconds. */
export interface Slowdown {
  /** The time spent slowing down and speeding up again. */
  readonly easeS: number;
  /** The lowest speed of the eased part, as a share of the normal speed. */
  readonly minSpeed: number;
  /** The time added evenly over the cue's interval, in which the athlete stands or barely moves. */
  readonly holdS: number;
  /** 0..1: how far the camera closes in. */
  readonly closeUpStrength: number;
}

/** A request for video time at a moment of the workout. The interval is empty unless the cue has a hold. */
export interface Cue extends Interval<WorkoutS> {
  readonly card: {
    readonly content: CardContent;
    readonly durationS: number;
    /** A required card is shortened when cards are crowded; any other is dropped. */
    readonly isRequired: boolean;
    /** Whether it is pinned to the owner's position, if that is visible. */
    readonly isPinned: boolean;
  } | null;
  readonly slowdown: Slowdown | null;
}
