import { MAX_FILE_MEGABYTES, MAX_POINT_COUNT, type FileFailure } from '../../core/formats/WorkoutFormat';
import type { NoRoute } from '../../core/workout/createWorkout';
import type { DiskFull } from '../../ports/FileStore';
import type { HealthFailure } from '../../ports/HealthStore';
import type { SyncFailure } from '../../ports/SyncAccount';
import type { WatchApp } from '../../ports/WorkoutSource';
import type { Notice } from '../createNotices';

export type ImportFailure =
  | FileFailure
  | NoRoute
  | HealthFailure
  | SyncFailure
  | DiskFull
  /** The health store has the workout but not its route, which the app that recorded it may still have. */
  | { readonly kind: 'routeWithheld'; readonly watchApp: WatchApp | null };

/** What went wrong and what to do next. `sourceName` names the health store or account, if one was involved. */
export function describeImportFailure(failure: ImportFailure, sourceName = ''): Required<Notice> {
  const tone = 'error';
  const parameters = { source: sourceName, maxMegabytes: MAX_FILE_MEGABYTES, maxPoints: MAX_POINT_COUNT };
  if (failure.kind === 'diskFull')
    return { tone, messageKey: 'storage.full', hintKey: 'storage.full.hint', parameters };
  if (failure.kind !== 'routeWithheld') {
    const messageKey = `import.failure.${failure.kind}` as const;
    return { tone, messageKey, hintKey: `${messageKey}.hint`, parameters };
  }
  const messageKey = 'import.failure.noRoute';
  return failure.watchApp?.canExportFiles
    ? {
        tone,
        messageKey,
        hintKey: 'import.failure.noRoute.watch',
        parameters: { source: failure.watchApp.name },
      }
    : { tone, messageKey, hintKey: 'import.failure.noRoute.health', parameters };
}
