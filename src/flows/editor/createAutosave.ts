import { atom } from 'jotai/vanilla';
import type { FlowContext } from '../FlowContext';
import type { LoadedProject } from '../library/LoadedProject';

/**
 * Saves without a delay, so a killed app loses at most the write in progress. Edits that arrive during a write are
 * coalesced into the next. A project whose save failed stays in memory until a later save succeeds.
 */
export function createAutosave({ ports, store, library }: Pick<FlowContext, 'ports' | 'store' | 'library'>) {
  const hasFailedAtom = atom(false);
  const unsavedProjects = new Map<string, LoadedProject>();
  let isSaving = false;

  async function trySave(loaded: LoadedProject): Promise<boolean> {
    try {
      return (await library.saveProject(loaded)).ok;
    } catch (error) {
      ports.monitor.reportError('storage', error);
      return false;
    }
  }

  async function flushSaves(): Promise<void> {
    const [loaded] = unsavedProjects.values();
    if (isSaving || !loaded) return;
    isSaving = true;
    const isSaved = await trySave(loaded);
    isSaving = false;
    store.set(hasFailedAtom, !isSaved);
    if (!isSaved) return;
    if (unsavedProjects.get(loaded.project.id) === loaded) unsavedProjects.delete(loaded.project.id);
    await flushSaves();
  }

  function scheduleSave(loaded: LoadedProject): void {
    unsavedProjects.set(loaded.project.id, loaded);
    void flushSaves();
  }

  // The user may have left the app to free some space.
  ports.system.subscribeToAppState(() => void flushSaves());
  library.addDeletionListener(({ projectIds }) => {
    for (const projectId of projectIds) unsavedProjects.delete(projectId);
    if (unsavedProjects.size === 0) store.set(hasFailedAtom, false);
    return Promise.resolve();
  });

  return {
    hasFailedAtom,
    scheduleSave,
    flushSaves,
    getUnsavedProject: (projectId: string) => unsavedProjects.get(projectId),
  };
}
