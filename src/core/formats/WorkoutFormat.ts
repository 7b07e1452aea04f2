import type { Task } from '../basics/Task';
import type { Recording } from '../workout/Recording';

export const MAX_FILE_MEGABYTES = 200;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_POINT_COUNT = 1_000_000;

export interface FileFailure {
  readonly kind: 'unreadable' | 'tooLarge' | 'tooManyPoints' | 'severalWorkouts';
}

export interface WorkoutFormat {
  /** Decides by content, since names and MIME types are unreliable. */
  recognizeContent(bytes: Uint8Array): boolean;
  /** A quick scan that keeps nothing. Yields the number of points in each chunk of the file. */
  countPoints(bytes: Uint8Array): Iterable<number>;
  /** Returns null for a corrupt file. */
  readRecording(bytes: Uint8Array): Task<Recording | null>;
}
