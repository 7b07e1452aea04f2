import { fail, succeed, type Result } from '../../core/basics/Result';
import { runTask, type Cancelled, type TaskOptions } from '../../core/basics/Task';
import { exceedsPointLimit } from '../../core/formats/exceedsPointLimit';
import { readWorkout, type ReadFailure } from '../../core/formats/readWorkout';
import { MAX_FILE_BYTES } from '../../core/formats/WorkoutFormat';
import { createWorkout } from '../../core/workout/createWorkout';
import type { Workout } from '../../core/workout/Workout';
import type { BundledAssets } from '../../ports/BundledAssets';
import type { PickedFile } from '../../ports/FilePicker';
import type { HealthStore } from '../../ports/HealthStore';
import type { SyncAccount } from '../../ports/SyncAccount';
import type { WorkoutListing } from '../../ports/WorkoutSource';
import type { ImportFailure } from './ImportFailure';

const SAMPLE_ASSET_ID = 'bundled:assets/sample/mountain-run.gpx';

/** One workout to import, from any source. */
export interface ImportItem {
  readonly name: string | null;
  loadWorkout(
    options: TaskOptions & { readonly signal: AbortSignal },
  ): Promise<Result<Workout, ImportFailure | Cancelled>>;
}

/** Refuses a file past the limits before it is loaded into memory. */
export async function readPickedFile(
  file: PickedFile,
  options: TaskOptions,
): Promise<Result<Workout, ReadFailure>> {
  const sizeBytes = file.sizeBytes ?? 0;
  if (sizeBytes > MAX_FILE_BYTES) return fail({ kind: 'tooLarge' });
  // A read error here is left for `readBytes` to report.
  const hasTooManyPoints =
    file.readRange && (await exceedsPointLimit(sizeBytes, file.readRange).catch(() => false));
  if (hasTooManyPoints) return fail({ kind: 'tooManyPoints' });
  const bytes = await file.readBytes().catch(() => null);
  return bytes ? readWorkout(bytes, options) : fail({ kind: 'unreadable' });
}

export function createFileItem(file: PickedFile): ImportItem {
  return { name: file.name, loadWorkout: (options) => readPickedFile(file, options) };
}

export function createSampleItem(assets: BundledAssets): ImportItem {
  return {
    name: null,
    loadWorkout: async (options) =>
      readWorkout(await assets.readAsset(SAMPLE_ASSET_ID), { ...options, source: 'sample' }),
  };
}

export function createHealthItem(
  healthStore: HealthStore,
  listing: WorkoutListing,
  source: 'health' | 'watch',
): ImportItem {
  return {
    name: listing.name,
    async loadWorkout(options) {
      const recording = await healthStore.readRecording(listing.id);
      if (!recording.ok) return recording;
      const workout = await runTask(createWorkout(recording.value, source), options);
      const hasNoRoute = !workout.ok && workout.failure.kind === 'noRoute';
      return hasNoRoute ? fail({ kind: 'routeWithheld', watchApp: listing.watchApp }) : workout;
    },
  };
}

export function createSyncItem(account: SyncAccount, listing: WorkoutListing): ImportItem {
  return {
    name: listing.name,
    async loadWorkout(options) {
      const file = await account.downloadFile(listing.id, options.signal);
      if (!file.ok) return file;
      const workout = await readWorkout(file.value, { ...options, source: 'sync' });
      return workout.ok ? succeed({ ...workout.value, name: listing.name }) : workout;
    },
  };
}
