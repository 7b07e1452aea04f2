import { clamp, getAt, interpolateSeries } from '../basics/interpolation';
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

/** Knots of a piecewise-linear map: `videoS` strictly increases and `workoutS` never decreases. */
export interface Clock {
  readonly videoS: readonly number[];
  readonly workoutS: readonly number[];
}

/** The only mapping between video time and workout time. It does not depend on the frame rate. */
export interface Timeline extends VideoPhases {
  readonly clock: Clock;
  readonly cards: readonly Card[];
  readonly closeUps: readonly CloseUp[];
  /** In order; the first starts at 0. */
  readonly follows: readonly FollowClip[];
}

export function toWorkoutTime({ clock }: Pick<Timeline, 'clock'>, videoS: VideoS): WorkoutS {
  return interpolateSeries(clock.videoS, clock.workoutS, videoS);
}

/** A time within the travel phase. */
export function toVideoTime({ clock }: Pick<Timeline, 'clock'>, workoutS: WorkoutS): VideoS {
  const durationS = getAt(clock.videoS, clock.videoS.length - 1);
  return clamp(interpolateSeries(clock.workoutS, clock.videoS, workoutS), INTRO_S, durationS - OUTRO_S);
}

export function toVideoInterval(
  timeline: Pick<Timeline, 'clock'>,
  interval: Interval<WorkoutS>,
): Interval<VideoS> {
  return { startS: toVideoTime(timeline, interval.startS), endS: toVideoTime(timeline, interval.endS) };
}

export function getFollowedIndex({ follows }: Timeline, videoS: VideoS): number {
  return follows.findLast(({ startS }) => startS <= videoS)?.athleteIndex ?? 0;
}
