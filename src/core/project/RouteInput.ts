import type { Workout } from '../workout/Workout';
import type { Project } from './Project';

/** All that the visible route depends on. */
export interface RouteInput {
  readonly project: Project;
  readonly workout: Workout;
  /** In any order. */
  readonly crewWorkouts: readonly Workout[];
  /** A 32-bit integer, drawn once per install. */
  readonly privacySeed: number;
}

/** One for each of `project.crew`. */
export function listCrewWorkouts({
  project,
  crewWorkouts,
}: Pick<RouteInput, 'project' | 'crewWorkouts'>): Workout[] {
  return project.crew.map(({ workoutId }) => {
    const workout = crewWorkouts.find(({ id }) => id === workoutId);
    if (!workout) throw new Error(`crewWorkouts lacks workoutId "${workoutId}"`);
    return workout;
  });
}
