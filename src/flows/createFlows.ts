import { atom, createStore } from 'jotai/vanilla';
import type { Ports } from '../ports/Ports';
import { createAthleteFlow } from './athlete/createAthleteFlow';
import { createNotices } from './createNotices';
import { createDecorFlow } from './decor/createDecorFlow';
import { createEditorFlow } from './editor/createEditorFlow';
import { createEngines } from './engineClient/createEngines';
import { createExportFlow } from './export/createExportFlow';
import type { FlowContext } from './FlowContext';
import { createImportFlow } from './import/createImportFlow';
import { createLibraryFlow } from './library/createLibraryFlow';
import { createMusicFlow } from './music/createMusicFlow';
import { createPurchasesFlow } from './purchases/createPurchasesFlow';
import { createRouteFlow } from './route/createRouteFlow';
import { createSettingsFlow } from './settings/createSettingsFlow';
import { createStoredDataFlow } from './settings/createStoredDataFlow';

export type Flows = ReturnType<typeof createFlows>;

export function createFlows(ports: Ports) {
  const store = createStore();
  const isOnlineAtom = atom(true);
  const base = { ports, store, isOnlineAtom, engines: createEngines(ports), notices: createNotices(store) };
  const settings = createSettingsFlow(base);
  const purchases = createPurchasesFlow(base);
  const library = createLibraryFlow({ ...base, settings, purchases });
  const editor = createEditorFlow({ ...base, settings, purchases, library });
  const context: FlowContext = { ...base, settings, purchases, library, editor };
  const importing = createImportFlow(context);
  const exporting = createExportFlow(context);

  const startupStateAtom = atom<'idle' | 'starting' | 'ready' | 'failed'>('idle');

  /** Loads the stored state. The first screen waits for it, so no step may wait for the network or an engine. */
  async function start(): Promise<void> {
    if (['starting', 'ready'].includes(store.get(startupStateAtom))) return;
    store.set(startupStateAtom, 'starting');
    try {
      store.set(isOnlineAtom, await ports.network.isOnline());
      await settings.start();
      await Promise.all([purchases.start(), library.start()]);
      await exporting.start();
      await importing.start();
      store.set(startupStateAtom, 'ready');
    } catch (error) {
      ports.monitor.reportError('storage', error);
      store.set(startupStateAtom, 'failed');
    }
  }

  ports.network.subscribe((isOnline) => store.set(isOnlineAtom, isOnline));

  return {
    store,
    isOnlineAtom: context.isOnlineAtom,
    engines: context.engines,
    notices: context.notices,
    settings,
    purchases,
    library,
    editor,
    importing,
    exporting,
    storedData: createStoredDataFlow(context),
    athlete: createAthleteFlow(context),
    music: createMusicFlow(context),
    decor: createDecorFlow(context),
    route: createRouteFlow(context),
    startupStateAtom,
    start,
    reportScreenError: (error: unknown) => ports.monitor.reportError('screen', error),
  };
}
