import { interpolateSeries } from '../basics/interpolation';
import type { Interval, VideoS, WorkoutS } from '../basics/units';
import type { Card } from '../overlay/Card';
import type { VideoPhases } from '../overlay/OverlayFrame';

export const INTRO_S = 3;
export const OUTRO_S = 5;

/** The clock is slowed over this interval, and the camera closes in. */
export interface CloseUp extends Interval<VideoS> {
  /** 0..1. */
  readonly strength: number;
}

/** The athlete that the camera follows from `startS` until the next entry starts. */
export interface FollowClip {
  readonly startS: VideoS;
  readonly athleteIndex: number;
}

/** The only mapping between video time and workout time. It does not depend on the frame rate. */
export interface Timeline extends VideoPhases {
  /** Knots of a piecewise-linear map: `videoS` strictly increases and `workoutS` never decreases. */
  readonly clock: { readonly videoS: readonly number[]; readonly workoutS: readonly number[] };
  readonly cards: readonly Card[];
  readonly closeUps: readonly CloseUp[];
  /** In order; the first starts at 0. */
  readonly follows: readonly FollowClip[];
}

export function toWorkoutTime({ clock }: Timeline, videoS: VideoS): WorkoutS {
  return interpolateSeries(clock.videoS, clock.workoutS, videoS);
}

export function toVideoTime({ clock }: Timeline, workoutS: WorkoutS): VideoS {
  return interpolateSeries(clock.workoutS, clock.videoS, workoutS);
}
