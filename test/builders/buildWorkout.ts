import { createWorkout } from '../../src/core/workout/createWorkout';
import type { Recording } from '../../src/core/workout/Recording';
import type { Workout } from '../../src/core/workout/Workout';
import { resolveRecording, type RecordingOptions } from './buildRecording';

/** Runs a built recording through the app's own cleaning and analysis. */
export function buildWorkout(input: RecordingOptions | Recording = {}): Workout {
  const task = createWorkout(resolveRecording(input), 'file');
  let step = task.next();
  while (!step.done) step = task.next();
  if (!step.value.ok) throw new Error(`createWorkout failed with "${step.value.failure.kind}"`);
  return step.value.value;
}
