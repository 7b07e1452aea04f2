import type { Result } from '../core/basics/Result';
import type { Recording } from '../core/workout/Recording';
import type { WorkoutSource } from './WorkoutSource';

export interface HealthFailure {
  readonly kind: 'healthUnavailable' | 'healthDenied' | 'routeDenied' | 'sourceFailed';
}

/** Apple Health or Health Connect. The app only reads from it. */
export interface HealthStore extends WorkoutSource<HealthFailure> {
  /** Must precede any read, and prompts only when needed. Apple Health hides a denial: it then lists nothing. */
  requestAccess(): Promise<Result<void, HealthFailure>>;
  /** Opens the screen where the user can install the store or change this app's access. */
  openSettings(): Promise<void>;
  /** May ask for consent to this one route. A workout without a route has no samples. */
  readRecording(workoutId: string): Promise<Result<Recording, HealthFailure>>;
}
