import { atom } from 'jotai/vanilla';
import type { FlowContext } from '../FlowContext';

/** The map cache, and the deletion of everything that the user has imported or made. */
export function createStoredDataFlow({
  store,
  engines,
  notices,
  settings,
  library,
}: Pick<FlowContext, 'store' | 'engines' | 'notices' | 'settings' | 'library'>) {
  /** Null until it has been measured. */
  const cacheBytesAtom = atom<number | null>(null);

  async function measureCache(): Promise<void> {
    const result = await engines.background.call('getTileCacheBytes');
    if (result.ok) store.set(cacheBytesAtom, result.value);
  }

  async function clearCache(): Promise<void> {
    await engines.background.call('clearTileCache');
    await measureCache();
  }

  /** Purchases and preferences stay: an HD credit cannot be restored from the store. */
  async function deleteAllData(): Promise<void> {
    if (!(await library.deleteAllProjects())) return;
    await settings.updateSettings({ lastMarker: null });
    await clearCache();
    notices.showNotice({ tone: 'info', messageKey: 'settings.deleteAll.done' });
  }

  return { cacheBytesAtom, measureCache, clearCache, deleteAllData };
}
