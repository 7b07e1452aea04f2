import { getAt } from '../basics/interpolation';
import { clipIntervals, sumDurationsS } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { Interval, WorkoutS } from '../basics/units';
import { findDrawnIntervals } from '../route/findVisibleIntervals';
import { getTrackInterval } from '../route/trackDistance';
import type { Workout } from '../workout/Workout';
import type { Project } from './Project';

const MIN_DRAWN_S = 1;

export interface EditedWorkout {
  /** With the project's sport and legs, and not trimmed. */
  readonly workout: Workout;
  /** The trim. */
  readonly range: Interval<WorkoutS>;
  /** Within the trim. */
  readonly stops: readonly Interval<WorkoutS>[];
}

/** The whole workout, legs without GPS included. */
export function getFullRange({ track, segments }: Workout): Interval<WorkoutS> {
  return {
    startS: 0,
    endS: Math.max(getTrackInterval(track).endS, getAt(segments, segments.length - 1).endS),
  };
}

/** Whether `range` holds any of the line. A trim inside a leg without GPS does not. */
export function hasLineWithin({ track }: Workout, range: Interval<WorkoutS>): boolean {
  return sumDurationsS(clipIntervals(findDrawnIntervals(track), range)) >= MIN_DRAWN_S;
}

const applyTrim = memoizePerObject((workout: Workout, trim: Project['trim']): EditedWorkout => {
  const fullRange = getFullRange(workout);
  const range = trim && hasLineWithin(workout, trim) ? getAt(clipIntervals([trim], fullRange), 0) : fullRange;
  return { workout, range, stops: clipIntervals(workout.analysis.stops, range) };
});

/** The result keeps its identity until the sport, the legs or the trim change. */
export function getEditedWorkout(project: Project, workout: Workout): EditedWorkout {
  return applyTrim(workout, project.trim);
}
