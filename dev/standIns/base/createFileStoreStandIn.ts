import { fail, succeed } from '../../../src/core/basics/Result';
import type { FileStore } from '../../../src/ports/FileStore';
import type { BlobStore } from './openBlobStore';

const MIME_TYPES: Readonly<Record<string, string>> = {
  mp4: 'video/mp4',
  jpg: 'image/jpeg',
  png: 'image/png',
};

function createBlob(path: string, parts: readonly (Blob | Uint8Array)[]): Blob {
  return new Blob(parts as BlobPart[], { type: MIME_TYPES[path.slice(path.lastIndexOf('.') + 1)] });
}

/** A write fails when it would make one file larger than `getFreeBytes()`. */
export function createFileStoreStandIn(blobs: BlobStore, getFreeBytes: () => number): FileStore {
  const uris = new WeakMap<Blob, string>();

  function getBlob(path: string): Promise<Blob> {
    const blob = blobs.get(path);
    return blob ? Promise.resolve(blob) : Promise.reject(new Error(`path "${path}" does not exist`));
  }

  return {
    async writeFile(path, bytes) {
      if (bytes.length > getFreeBytes()) return fail({ kind: 'diskFull' });
      await blobs.set(path, createBlob(path, [bytes]));
      return succeed();
    },
    async openWriter(path) {
      if (getFreeBytes() === 0) return fail({ kind: 'diskFull' });
      let content = createBlob(path, []);
      await blobs.set(path, content);
      return succeed({
        writeAt(position, bytes) {
          const end = position + bytes.length;
          if (end > Math.max(content.size, getFreeBytes()))
            return Promise.resolve(fail({ kind: 'diskFull' }));
          const padding = new Uint8Array(Math.max(0, position - content.size));
          content = createBlob(path, [content.slice(0, position), padding, bytes, content.slice(end)]);
          return Promise.resolve(succeed());
        },
        async close() {
          if (blobs.get(path)) await blobs.set(path, content);
        },
      });
    },
    readFile: async (path) => new Uint8Array(await (await getBlob(path)).arrayBuffer()),
    deleteFile: async (path) => void (await blobs.delete(path)),
    listFiles: () => Promise.resolve([...blobs.keys()]),
    async getUri(path) {
      const blob = await getBlob(path);
      const uri = uris.get(blob) ?? URL.createObjectURL(blob);
      uris.set(blob, uri);
      return uri;
    },
    getFreeBytes: () => Promise.resolve(getFreeBytes()),
  };
}
