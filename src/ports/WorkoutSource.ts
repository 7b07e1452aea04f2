import type { Result } from '../core/basics/Result';
import type { Sport } from '../core/workout/Workout';

export interface WatchApp {
  /** A brand name, which is not translated. */
  readonly name: string;
  /** Whether its user can export a workout as a file when the app withholds the route from the health store. */
  readonly canExportFiles: boolean;
}

export interface WorkoutListing {
  /** Meaningful only to the source that listed it. */
  readonly id: string;
  readonly name: string | null;
  readonly sport: Sport | null;
  readonly startEpochMs: number;
  readonly durationS: number;
  readonly distanceM: number | null;
  /** Null unless a watch maker's app wrote the workout to the health store. */
  readonly watchApp: WatchApp | null;
}

export interface WorkoutPage {
  /** Newest first, without indoor workouts, so a page before the last can be empty. */
  readonly listings: readonly WorkoutListing[];
  /** Null on the last page. */
  readonly nextCursor: string | null;
}

export interface WorkoutSource<Failure> {
  /** A brand name, which is not translated. */
  readonly name: string;
  /** `cursor` is null for the first page. */
  listWorkouts(cursor: string | null): Promise<Result<WorkoutPage, Failure>>;
}
