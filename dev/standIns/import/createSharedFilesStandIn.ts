import { openDB } from 'idb';
import type { PickedFile } from '../../../src/ports/FilePicker';
import type { SharedFiles } from '../../../src/ports/SharedFiles';
import { wrapBrowserFile } from './browserFiles';

const STORE_NAME = 'files';

/** `launchFiles` are the files that launched the app. */
export function createSharedFilesStandIn(launchFiles: Promise<readonly File[]>) {
  let resolveListener: SharedFiles['subscribe'];
  const listener = new Promise<(files: readonly PickedFile[]) => void>(
    (resolve) => (resolveListener = resolve),
  );

  async function shareFiles(files: readonly File[]): Promise<void> {
    if (files.length > 0) (await listener)(files.map(wrapBrowserFile));
  }

  void launchFiles.then(shareFiles);
  const port: SharedFiles = { subscribe: (subscriber) => resolveListener(subscriber) };
  return { port, shareFiles };
}

function openLaunchDatabase() {
  return openDB('launch-files', 1, {
    upgrade: (database) => database.createObjectStore(STORE_NAME, { autoIncrement: true }),
  });
}

/** Kills the app and launches it with `files`. */
export async function relaunchWithFiles(files: readonly File[]): Promise<void> {
  const database = await openLaunchDatabase();
  for (const file of files) await database.add(STORE_NAME, file);
  location.reload();
}

export async function takeLaunchFiles(): Promise<File[]> {
  const database = await openLaunchDatabase();
  const files = (await database.getAll(STORE_NAME)) as File[];
  await database.clear(STORE_NAME);
  return files;
}
