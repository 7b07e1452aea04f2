import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { FilePicker } from '../../../ports/FilePicker';

/** Android gives workout files generic or invented MIME types, so any file can be picked. */
const PICKER_OPTIONS = {
  workout: { type: '*/*', multiple: true },
  song: { type: 'audio/*', multiple: false },
};

/** Stands for a pick that the system could not deliver, such as a cloud file while offline. */
function createUndeliveredFile(cause: unknown) {
  return {
    name: '',
    sizeBytes: null,
    readBytes: () => Promise.reject(new Error('getDocumentAsync failed', { cause })),
  };
}

async function takeCachedCopy(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

async function readCachedRange(uri: string, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export function createFilePicker(): FilePicker {
  let isOpen = false;
  return {
    async pickFiles(kind) {
      // The library rejects a second call while its picker is open, as after a double tap.
      if (isOpen) return [];
      isOpen = true;
      try {
        const { assets } = await getDocumentAsync({ ...PICKER_OPTIONS[kind], copyToCacheDirectory: true });
        return (assets ?? []).map(({ name, size, uri }) => ({
          name,
          sizeBytes: size ?? null,
          readBytes: () => takeCachedCopy(uri),
          readRange: (offset: number, byteCount: number) => readCachedRange(uri, offset, byteCount),
        }));
      } catch (error) {
        return [createUndeliveredFile(error)];
      } finally {
        isOpen = false;
      }
    },
  };
}
