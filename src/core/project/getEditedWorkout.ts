import { clipIntervals, sumDurationsS } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { Interval, WorkoutS } from '../basics/units';
import { findDrawnIntervals } from '../route/findVisibleIntervals';
import type { Analysis } from '../workout/Analysis';
import { analyzeRange, getTrimRange } from '../workout/analyzeRange';
import { correctSegments } from '../workout/correctSegments';
import type { Workout } from '../workout/Workout';
import type { Project } from './Project';
import { listSegments } from './segmentEdits';

const MIN_DRAWN_S = 1;

export interface EditedWorkout {
  /** With the project's sport and legs, and not trimmed. */
  readonly workout: Workout;
  /** The trim. */
  readonly range: Interval<WorkoutS>;
  /** Of the trim. */
  readonly analysis: Analysis;
}

/** Whether `range` holds any of the line. A trim inside a leg without GPS does not. */
export function hasLineWithin({ track }: Workout, range: Interval<WorkoutS>): boolean {
  return sumDurationsS(clipIntervals(findDrawnIntervals(track), range)) >= MIN_DRAWN_S;
}

const applyLegs = memoizePerObject(
  (workout: Workout, sport: Project['sport'], segments: Project['segments']) => {
    const isRecorded = segments === null && sport === workout.sport;
    return isRecorded ? workout : correctSegments(workout, listSegments({ sport, segments }, workout));
  },
);

const applyTrim = memoizePerObject((workout: Workout, trim: Project['trim']): EditedWorkout => {
  const range = getTrimRange(workout, trim && hasLineWithin(workout, trim) ? trim : null);
  return { workout, range, analysis: analyzeRange(workout, range) };
});

/** The result keeps its identity until the sport, the legs or the trim change. */
export function getEditedWorkout(project: Project, workout: Workout): EditedWorkout {
  return applyTrim(applyLegs(workout, project.sport, project.segments), project.trim);
}
