import type { Project } from '../../core/project/Project';
import type { Workout } from '../../core/workout/Workout';

/** A project with the workouts that it refers to. */
export interface LoadedProject {
  readonly project: Project;
  readonly workout: Workout;
  /** In the order of `project.crew`. */
  readonly crewWorkouts: readonly Workout[];
}
