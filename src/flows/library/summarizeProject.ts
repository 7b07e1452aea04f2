import type { UserAssetId } from '../../core/basics/AssetId';
import type { Project } from '../../core/project/Project';
import type { ProjectSummary } from '../../ports/Storage';
import type { LoadedProject } from './LoadedProject';

function listUserAssets({ badgeAssetId, photos, music }: Project): UserAssetId[] {
  return [
    ...(badgeAssetId ? [badgeAssetId] : []),
    ...photos.map(({ assetId }) => assetId),
    ...(music.kind === 'own' ? [music.assetId] : []),
  ];
}

export function summarizeProject({ project, workout }: LoadedProject): ProjectSummary {
  return {
    id: project.id,
    updatedAtMs: project.updatedAtMs,
    title: project.title,
    sport: project.sport,
    startAt: workout.startAt,
    distanceM: workout.analysis.totals.distanceM,
    workoutIds: [project.workoutId, ...project.crew.map(({ workoutId }) => workoutId)],
    assetIds: listUserAssets(project),
  };
}
