import type { PickedFile } from '../../ports/FilePicker';
import type { FlowContext } from '../FlowContext';
import { createAccountConnection } from './createAccountConnection';
import { createImportQueue } from './createImportQueue';
import { createWorkoutList, type ListSource, type WorkoutListing } from './createWorkoutList';
import { createFileItem, createHealthItem, createSampleItem, createSyncItem } from './importItems';

export function createImportFlow(context: FlowContext) {
  const { ports, store, isOnlineAtom, library } = context;
  const { healthStore, syncAccount } = ports;
  const { stateAtom, importItems, resetImport } = createImportQueue(context);
  const list = createWorkoutList(context);
  const account = createAccountConnection(context);
  const importFiles = (files: readonly PickedFile[]) => importItems(files.map(createFileItem));

  async function importListing(source: ListSource, listing: WorkoutListing): Promise<void> {
    if (source !== 'sync') return importItems([createHealthItem(healthStore, listing, source)]);
    await importItems([createSyncItem(syncAccount, listing)]);
    await account.refreshState();
  }

  async function connectAccount(): Promise<void> {
    resetImport();
    const isConnected = await account.connect();
    if (isConnected && store.get(list.listAtom)?.source === 'sync') await list.openList('sync');
  }

  function openList(source: ListSource): Promise<void> {
    resetImport();
    return list.openList(source);
  }

  function returnToSources(): void {
    resetImport();
    list.closeList();
  }

  /** The user may have granted access in the system settings, or gone online. */
  function reloadEmptyList(): void {
    const openedList = store.get(list.listAtom);
    if (openedList?.listings.length === 0 && openedList.failure?.kind !== 'sourceFailed')
      void list.loadMore();
  }

  async function start(): Promise<void> {
    await account.refreshState();
    store.sub(list.listAtom, () => {
      if (store.get(list.listAtom)?.failure?.kind === 'signedOut') void account.refreshState();
    });
    store.sub(isOnlineAtom, reloadEmptyList);
    ports.system.subscribeToAppState((appState) => {
      if (appState === 'active') reloadEmptyList();
    });
    library.addDeletionListener(async ({ isAllData }) => {
      if (isAllData) await account.disconnect();
    });
    ports.sharedFiles.subscribe((files) => void importFiles(files));
  }

  return {
    stateAtom,
    listAtom: list.listAtom,
    accountAtom: account.accountAtom,
    sourceNames: { health: healthStore.name, watch: healthStore.name, sync: syncAccount.name },
    start,
    pickFiles: async () => importFiles(await ports.filePicker.pickFiles('workout')),
    importSample: () => importItems([createSampleItem(ports.bundledAssets)]),
    openList,
    loadMore: list.loadMore,
    importListing,
    resetImport,
    returnToSources,
    connectAccount,
    disconnectAccount: account.disconnect,
    openHealthSettings: () => healthStore.openSettings(),
  };
}
