import { getAssetPath } from '../../core/basics/AssetId';
import type { BasePorts } from '../../ports/BasePorts';
import type { ProjectSummary } from '../../ports/Storage';
import { getExportDirectory, getProjectDirectory } from './filePaths';

/** `assets/a.jpg` for an asset, and `exports/b` for every file of that export. */
function getOwnerPath(path: string): string {
  return path.split('/', 2).join('/');
}

/**
 * Deletes the workouts and files that no project or export refers to, and returns the paths that remain. It must not
 * run while a project is open, because undo can restore a reference.
 */
export async function deleteUnusedData(
  { storage, files }: Pick<BasePorts, 'storage' | 'files'>,
  summaries: readonly ProjectSummary[],
): Promise<string[]> {
  const usedWorkoutIds = new Set(summaries.flatMap(({ workoutIds }) => workoutIds));
  const workoutIds = (await storage.listWorkoutIds()).filter((id) => !usedWorkoutIds.has(id));

  // Files are listed before exports, so that an export that starts meanwhile keeps its files.
  const paths = await files.listFiles();
  const exportRecords = await storage.listExports();
  const usedPaths = new Set([
    ...summaries.map(({ id }) => getProjectDirectory(id)),
    ...exportRecords.map(({ id }) => getExportDirectory(id)),
    ...summaries.flatMap(({ assetIds }) => assetIds.map(getAssetPath)),
  ]);
  const isUsed = (path: string) => usedPaths.has(getOwnerPath(path));

  await Promise.all(paths.filter((path) => !isUsed(path)).map((path) => files.deleteFile(path)));
  // One at a time, because deleting a workout loads its track.
  for (const workoutId of workoutIds) await storage.deleteRows({ workoutIds: [workoutId] });
  return paths.filter(isUsed);
}
