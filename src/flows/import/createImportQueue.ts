import { atom, type Atom } from 'jotai/vanilla';
import { fail, succeed, type Result } from '../../core/basics/Result';
import type { FlowContext } from '../FlowContext';
import { createProgressReporter } from './createProgressReporter';
import { createTitle } from './createTitle';
import type { ImportFailure } from './ImportFailure';
import type { ImportItem } from './importItems';

interface ImportedProject {
  readonly projectId: string;
  readonly title: string;
  readonly isCutShort: boolean;
}

export interface ImportOutcome {
  readonly name: string | null;
  readonly result: Result<ImportedProject, ImportFailure>;
}

export interface RunningImport {
  readonly phase: 'running';
  readonly name: string | null;
  readonly itemIndex: number;
  readonly itemCount: number;
  /** 0..1, of all items. */
  readonly progress: number;
}

export type ImportState =
  | { readonly phase: 'idle' }
  | RunningImport
  | { readonly phase: 'finished'; readonly outcomes: readonly ImportOutcome[] };

interface Batch {
  readonly items: ImportItem[];
  readonly controller: AbortController;
}

/** Imports items one at a time. Each is stored whole or not at all, and a failure does not stop the next. */
export function createImportQueue({
  ports,
  store,
  settings,
  library,
}: Pick<FlowContext, 'ports' | 'store' | 'settings' | 'library'>) {
  const stateAtom = atom<ImportState>({ phase: 'idle' });
  let runningBatch: Batch | null = null;

  /** Resolves to null when cancelled. */
  async function importItem(
    item: ImportItem,
    itemIndex: number,
    { items, controller: { signal } }: Batch,
  ): Promise<ImportOutcome['result'] | null> {
    const showProgress = (fraction: number) => {
      const progress = (itemIndex + fraction) / items.length;
      store.set(stateAtom, {
        phase: 'running',
        name: item.name,
        itemIndex,
        itemCount: items.length,
        progress,
      });
    };
    showProgress(0);
    const workout = await item.loadWorkout({
      signal,
      onProgress: createProgressReporter(ports.system, showProgress),
    });
    if (signal.aborted) return null;
    if (!workout.ok) return workout.failure.kind === 'cancelled' ? null : fail(workout.failure);
    const title = createTitle(workout.value, store.get(settings.settingsAtom).videoLang, ports.titleSource);
    const added = await library.addProject(workout.value, { title });
    return added.ok
      ? succeed({ projectId: added.value, title, isCutShort: workout.value.isCutShort })
      : added;
  }

  async function importBatch(batch: Batch): Promise<ImportOutcome[]> {
    const outcomes: ImportOutcome[] = [];
    for (const [itemIndex, item] of batch.items.entries()) {
      if (batch.controller.signal.aborted) break;
      const result = await importItem(item, itemIndex, batch).catch((error: unknown) => {
        ports.monitor.reportError('import', error);
        return fail({ kind: 'unreadable' });
      });
      if (result) outcomes.push({ name: item.name, result });
    }
    return outcomes;
  }

  /** Items that arrive during an import, such as a shared file, join it. */
  async function importItems(items: readonly ImportItem[]): Promise<void> {
    if (items.length === 0) return;
    if (runningBatch) {
      runningBatch.items.push(...items);
      return;
    }
    const batch = { items: [...items], controller: new AbortController() };
    runningBatch = batch;
    const releaseLock = ports.keepAwake.acquireLock();
    const outcomes = await ports.monitor
      .traceOperation('import', () => importBatch(batch))
      .finally(releaseLock);
    if (batch.controller.signal.aborted) return;
    runningBatch = null;
    store.set(stateAtom, { phase: 'finished', outcomes });
  }

  /** Cancels a running import, keeping the projects that it has completed, or dismisses a finished one. */
  function resetImport(): void {
    runningBatch?.controller.abort();
    runningBatch = null;
    store.set(stateAtom, { phase: 'idle' });
  }

  return { stateAtom: stateAtom as Atom<ImportState>, importItems, resetImport };
}
