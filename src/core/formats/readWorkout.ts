import { fail, succeed, type Result } from '../basics/Result';
import { runTask, scaleProgress, type Cancelled, type Task, type TaskOptions } from '../basics/Task';
import { createWorkout, type NoRoute } from '../workout/createWorkout';
import type { Recording } from '../workout/Recording';
import type { Workout, WorkoutOrigin } from '../workout/Workout';
import { fit } from './fit';
import { gpx } from './gpx';
import { tcx } from './tcx';
import { isArchive, unpackArchive } from './unpackArchive';
import { MAX_FILE_BYTES, MAX_POINT_COUNT, type FileFailure, type WorkoutFormat } from './WorkoutFormat';

const FORMATS: readonly WorkoutFormat[] = [fit, gpx, tcx];
/** A zip of .fit.gz files is the deepest nesting that services deliver. */
const MAX_ARCHIVE_DEPTH = 2;

export type ReadFailure = FileFailure | NoRoute | Cancelled;

export interface ReadOptions extends TaskOptions {
  readonly source?: WorkoutOrigin;
}

interface WorkoutFile {
  readonly format: WorkoutFormat;
  readonly bytes: Uint8Array;
}

/** Reads a GPX, TCX or FIT file, which may be inside a gzip or zip archive. */
export function readWorkout(
  bytes: Uint8Array,
  options: ReadOptions = {},
): Promise<Result<Workout, ReadFailure>> {
  // Two tasks and no `await`, so that nothing holds `bytes` during the analysis.
  return runTask(scaleProgress(parseRecording(bytes), 0, 0.5), options).then<Result<Workout, ReadFailure>>(
    (recording) =>
      recording.ok
        ? runTask(scaleProgress(createWorkout(recording.value, options.source ?? 'file'), 0.5, 1), options)
        : recording,
  );
}

function* parseRecording(content: Uint8Array): Task<Result<Recording, FileFailure>> {
  if (content.length > MAX_FILE_BYTES) return fail({ kind: 'tooLarge' });
  const file = yield* scaleProgress(findWorkoutFile(content), 0, 0.2);
  if (!file.ok) return file;
  const { format, bytes } = file.value;
  let pointCount = 0;
  // A point takes at least a byte, so an ordinary file needs no count.
  for (const count of bytes.length > MAX_POINT_COUNT ? format.countPoints(bytes) : []) {
    pointCount += count;
    if (pointCount > MAX_POINT_COUNT) return fail({ kind: 'tooManyPoints' });
    yield 0.2;
  }
  const recording = yield* scaleProgress(format.readRecording(bytes), 0.2, 1);
  return recording ? succeed(recording) : fail({ kind: 'unreadable' });
}

function* findWorkoutFile(content: Uint8Array): Task<Result<WorkoutFile, FileFailure>> {
  const queue = [{ bytes: content, depth: 0 }];
  let remainingBytes = MAX_FILE_BYTES;
  let workoutFile: WorkoutFile | undefined;
  for (const { bytes, depth } of queue) {
    if (!isArchive(bytes)) {
      const format = FORMATS.find((candidate) => candidate.recognizeContent(bytes));
      if (format && workoutFile) return fail({ kind: 'severalWorkouts' });
      if (format) workoutFile = { format, bytes };
    } else if (depth < MAX_ARCHIVE_DEPTH) {
      const files = yield* scaleProgress(unpackArchive(bytes, remainingBytes), depth, 1);
      if (!files.ok) return files;
      for (const file of files.value) {
        queue.push({ bytes: file, depth: depth + 1 });
        remainingBytes -= file.length;
      }
    }
  }
  return workoutFile ? succeed(workoutFile) : fail({ kind: 'unreadable' });
}
