import { openDB } from 'idb';

/** Blobs by key. A `Map` is one. */
export interface BlobStore {
  get(key: string): Blob | undefined;
  keys(): Iterable<string>;
  /** The result may be a promise, which settles once the change is durable. */
  set(key: string, blob: Blob): unknown;
  delete(key: string): unknown;
}

const STORE_NAME = 'blobs';

/** A `BlobStore` that survives a reload. */
export async function openBlobStore(databaseName: string): Promise<BlobStore> {
  const disk = await openDB(databaseName, 1, {
    upgrade: (created) => void created.createObjectStore(STORE_NAME, { keyPath: 'key' }),
  });
  const entries = (await disk.getAll(STORE_NAME)) as { key: string; blob: Blob }[];
  const blobs = new Map(entries.map(({ key, blob }) => [key, blob]));
  return {
    get: (key) => blobs.get(key),
    keys: () => blobs.keys(),
    set(key, blob) {
      blobs.set(key, blob);
      return disk.put(STORE_NAME, { key, blob });
    },
    delete(key) {
      blobs.delete(key);
      return disk.delete(STORE_NAME, key);
    },
  };
}
