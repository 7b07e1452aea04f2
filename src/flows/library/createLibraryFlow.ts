import { atom, type Atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { getAssetPath, type UserAssetId } from '../../core/basics/AssetId';
import { succeed, type Result } from '../../core/basics/Result';
import type { Workout } from '../../core/workout/Workout';
import type { DiskFull } from '../../ports/FileStore';
import type { ProjectSummary } from '../../ports/Storage';
import { STORAGE_FULL_NOTICE } from '../createNotices';
import type { FlowContext } from '../FlowContext';
import { createDefaultProject, type NewProjectOptions } from './createDefaultProject';
import { createProjectThumbnails } from './createProjectThumbnails';
import { deleteUnusedData } from './deleteUnusedData';
import { ASSET_DIRECTORY } from './filePaths';
import type { LoadedProject } from './LoadedProject';
import { summarizeProject } from './summarizeProject';

export type { ProjectSummary };

/** `isAllData` marks "Delete all data", which also ends whatever else a flow keeps about the user. */
export type DeletionListener = (deletion: {
  readonly projectIds: readonly string[];
  readonly isAllData: boolean;
}) => Promise<void>;

export type LibraryContext = Omit<FlowContext, 'library' | 'editor'>;
export type LibraryFlow = ReturnType<typeof createLibraryFlow>;

export function createLibraryFlow(context: LibraryContext) {
  const { ports, store, notices, settings } = context;
  const { storage, files, system } = ports;
  const summariesAtom = atom<readonly ProjectSummary[]>([]);
  // The editor retries these saves, so the files that they refer to must outlive a deletion that frees space.
  const unsavedSummaries = new Map<string, ProjectSummary>();
  const deletionListeners: DeletionListener[] = [];
  const thumbnails = createProjectThumbnails(context, loadProject);
  // A save must not interleave with a deletion, which would take its new workout for an unused one.
  const runExclusively = pLimit(1);
  const reportError = (error: unknown) => ports.monitor.reportError('storage', error);

  /** Resolves to null when the project has been deleted. */
  async function loadProject(projectId: string): Promise<LoadedProject | null> {
    const project = await storage.readProject(projectId);
    if (!project) return null;
    const workoutIds = [project.workoutId, ...project.crew.map(({ workoutId }) => workoutId)];
    const [workout, ...crewWorkouts] = await Promise.all(workoutIds.map((id) => storage.readWorkout(id)));
    return workout && crewWorkouts.every((entry) => entry !== null)
      ? { project, workout, crewWorkouts }
      : null;
  }

  /** Stores the project and its workouts in one transaction, and moves it to the top of the Library. */
  function saveProject(loaded: LoadedProject): Promise<Result<void, DiskFull>> {
    return runExclusively(async () => {
      const project = { ...loaded.project, updatedAtMs: system.getNowMs() };
      const summary = summarizeProject({ ...loaded, project });
      unsavedSummaries.set(project.id, summary);
      const result = await storage.writeProject(project, summary, [loaded.workout, ...loaded.crewWorkouts]);
      if (result.ok) {
        unsavedSummaries.delete(project.id);
        store.set(summariesAtom, (summaries) => [
          summary,
          ...summaries.filter(({ id }) => id !== project.id),
        ]);
      }
      return result;
    });
  }

  /** Resolves to the new project's id. A workout that is already stored is shared. */
  async function addProject(workout: Workout, options: NewProjectOptions): Promise<Result<string, DiskFull>> {
    const project = createDefaultProject(workout, options, store.get(settings.settingsAtom), system);
    const result = await saveProject({ project, workout, crewWorkouts: [] });
    return result.ok ? succeed(project.id) : result;
  }

  async function duplicateProject(projectId: string): Promise<void> {
    const loaded = await loadProject(projectId);
    if (!loaded) return;
    const result = await saveProject({ ...loaded, project: { ...loaded.project, id: system.createId() } });
    notices.showNotice(result.ok ? { tone: 'info', messageKey: 'library.duplicated' } : STORAGE_FULL_NOTICE);
  }

  async function collectGarbage(): Promise<void> {
    const paths = await deleteUnusedData(ports, [...store.get(summariesAtom), ...unsavedSummaries.values()]);
    thumbnails.indexFiles(paths);
    const { lastMarker } = store.get(settings.settingsAtom);
    if (lastMarker?.badgeAssetId && !paths.includes(getAssetPath(lastMarker.badgeAssetId))) {
      const marker = lastMarker.marker === 'photo' ? 'dot' : lastMarker.marker;
      await settings.updateSettings({ lastMarker: { ...lastMarker, marker, badgeAssetId: null } });
    }
  }

  /** Resolves to false, after telling the user, when the database could not be written. */
  async function deleteProjects(projectIds: readonly string[], isAllData: boolean): Promise<boolean> {
    await Promise.all(deletionListeners.map((listener) => listener({ projectIds, isAllData })));
    return runExclusively(async () => {
      const exportIds = (await storage.listExports())
        .filter(({ projectId }) => projectIds.includes(projectId))
        .map(({ id }) => id);
      const result = await storage.deleteRows({ projectIds, exportIds });
      if (!result.ok) {
        notices.showNotice(STORAGE_FULL_NOTICE);
        return false;
      }
      store.set(summariesAtom, (summaries) => summaries.filter(({ id }) => !projectIds.includes(id)));
      for (const projectId of projectIds) unsavedSummaries.delete(projectId);
      await collectGarbage().catch(reportError);
      return true;
    });
  }

  /** Stores a photo or a song. It is deleted at the next start-up unless a project refers to it by then. */
  async function addAsset(bytes: Uint8Array, extension: string): Promise<Result<UserAssetId, DiskFull>> {
    const path = `${ASSET_DIRECTORY}/${system.createId()}.${extension}`;
    const result = await files.writeFile(path, bytes);
    return result.ok ? succeed<UserAssetId>(`user:${path}`) : result;
  }

  async function start(): Promise<void> {
    const summaries = await storage.listProjectSummaries();
    store.set(
      summariesAtom,
      summaries.sort((first, second) => second.updatedAtMs - first.updatedAtMs),
    );
    await collectGarbage().catch(reportError);
  }

  return {
    /** The most recently edited first. */
    summariesAtom: summariesAtom as Atom<readonly ProjectSummary[]>,
    thumbnails,
    start,
    loadProject,
    saveProject,
    addProject,
    duplicateProject,
    deleteProject: (projectId: string) => deleteProjects([projectId], false),
    deleteAllProjects: () =>
      deleteProjects(
        store.get(summariesAtom).map(({ id }) => id),
        true,
      ),
    /** `listener` is awaited before any row or file is deleted. */
    addDeletionListener: (listener: DeletionListener) => void deletionListeners.push(listener),
    addAsset,
    getAssetUri: (assetId: UserAssetId) => files.getUri(getAssetPath(assetId)),
  };
}
