import { Directory, File, FileMode, Paths } from 'expo-file-system';
import pLimit from 'p-limit';
import { fail, succeed, type Result } from '../../../core/basics/Result';
import type { DiskFull, FileStore, FileWriter } from '../../../ports/FileStore';

const ROOT_DIRECTORY_NAME = 'files';
/** The system refuses writes before its count of free bytes reaches zero. */
const RESERVED_BYTES = 200_000_000;

/** iOS translates its error messages, so a full disk is also recognized by the free space. */
async function catchDiskFull<Value>(write: () => Value | Promise<Value>): Promise<Result<Value, DiskFull>> {
  try {
    return succeed(await write());
  } catch (error) {
    const isDiskFull =
      String(error).includes('No space left on device') || Paths.availableDiskSpace < RESERVED_BYTES;
    if (isDiskFull) return fail({ kind: 'diskFull' });
    throw error;
  }
}

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function createEmptyFile(path: string): File {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function deleteFile(path: string): void {
  const file = getFile(path);
  if (!file.exists) return;
  file.delete();
  if (file.parentDirectory.list().length === 0) file.parentDirectory.delete();
}

function listPaths(directory: Directory): string[] {
  if (!directory.exists) return [];
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? listPaths(entry).map((path) => `${entry.name}/${path}`) : entry.name,
    );
}

function openWriter(path: string): FileWriter {
  const handle = createEmptyFile(path).open(FileMode.ReadWrite);
  // The handle has one offset, so a write must finish before the next moves it.
  const runExclusively = pLimit(1);
  return {
    writeAt: (position, bytes) =>
      runExclusively(() => {
        handle.offset = position;
        return catchDiskFull(() => handle.writeBytes(bytes));
      }),
    close: () => runExclusively(() => handle.close()),
  };
}

export function createFileStore(): FileStore {
  return {
    async writeFile(path, bytes) {
      const result = await catchDiskFull(() => createEmptyFile(path).write(bytes));
      if (!result.ok) deleteFile(path);
      return result;
    },
    openWriter: (path) => catchDiskFull(() => openWriter(path)),
    readFile: (path) => getFile(path).bytes(),
    deleteFile: (path) => Promise.resolve(deleteFile(path)),
    listFiles: () => Promise.resolve(listPaths(new Directory(Paths.document, ROOT_DIRECTORY_NAME))),
    getUri: (path) => Promise.resolve(getFile(path).uri),
    getFreeBytes: () => Promise.resolve(Paths.availableDiskSpace),
  };
}
