import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { LRUCache } from 'lru-cache';
import { MILLISECONDS_PER_SECOND } from '../../core/basics/units';
import { selectEvictions, type CacheEntry } from './selectEvictions';

/** An encoded image; empty for a tile that does not exist. */
export type TileBytes = ArrayBuffer;

/** No method rejects: a database that cannot be read counts as empty. */
export interface TileCache {
  readTile(key: string): Promise<TileBytes | undefined>;
  writeTile(key: string, bytes: TileBytes, maxAgeS: number): Promise<void>;
  deleteTile(key: string): Promise<void>;
  listKeys(): Promise<Set<string>>;
  getSizeBytes(): Promise<number>;
  clear(): Promise<void>;
}

/** Entries are stored apart from the images, so that listing and eviction read no image. */
interface TileSchema extends DBSchema {
  entries: { key: string; value: CacheEntry };
  images: { key: string; value: TileBytes };
}

const MAX_STORED_BYTES = 400_000_000;
const MAX_UNSTORED_BYTES = 48_000_000;
const BYTES_BETWEEN_EVICTIONS = 8_000_000;
/** `usedAtMs` is this coarse so that most reads write nothing. */
const USE_RESOLUTION_MS = 600_000;

/** An IndexedDB cache that all engine pages of one origin share. Tiles that it cannot store stay in memory. */
export function createTileCache(): TileCache {
  const unstoredTiles = new LRUCache<string, TileBytes>({
    maxSize: MAX_UNSTORED_BYTES,
    sizeCalculation: (bytes, key) => bytes.byteLength + key.length,
  });
  let connection: Promise<IDBPDatabase<TileSchema>> | null = null;
  let bytesSinceEviction = 0;

  async function openDatabase() {
    connection ??= openDB<TileSchema>('tiles', 1, {
      upgrade(database) {
        database.createObjectStore('entries', { keyPath: 'key' });
        database.createObjectStore('images');
      },
      // iOS closes the connection while the app is suspended.
      terminated() {
        connection = null;
      },
    });
    return connection;
  }

  async function beginWrite() {
    return (await openDatabase()).transaction(['entries', 'images'], 'readwrite', { durability: 'relaxed' });
  }

  function listEntries(): Promise<CacheEntry[]> {
    return openDatabase()
      .then((database) => database.getAll('entries'))
      .catch(() => []);
  }

  async function markUsed(key: string) {
    const transaction = await beginWrite();
    const entries = transaction.objectStore('entries');
    const update = entries.get(key).then((entry) => entry && entries.put({ ...entry, usedAtMs: Date.now() }));
    await Promise.all([update, transaction.done]);
  }

  async function readStoredTile(key: string) {
    const database = await openDatabase();
    const entry = await database.get('entries', key);
    if (!entry || entry.expiresAtMs <= Date.now()) return undefined;
    if (Date.now() - entry.usedAtMs > USE_RESOLUTION_MS) markUsed(key).catch(ignoreError);
    return database.get('images', key);
  }

  async function storeTile(key: string, bytes: TileBytes, maxAgeS: number) {
    const usedAtMs = Date.now();
    const expiresAtMs = usedAtMs + maxAgeS * MILLISECONDS_PER_SECOND;
    const transaction = await beginWrite();
    const putTile = async () => {
      await transaction.objectStore('images').put(bytes, key);
      await transaction
        .objectStore('entries')
        .put({ key, sizeBytes: bytes.byteLength, usedAtMs, expiresAtMs });
    };
    await Promise.all([putTile(), transaction.done]);
  }

  async function deleteTiles(keys: readonly string[]) {
    const transaction = await beginWrite();
    await Promise.all([
      ...keys.map((key) => transaction.objectStore('entries').delete(key)),
      ...keys.map((key) => transaction.objectStore('images').delete(key)),
      transaction.done,
    ]);
  }

  async function evictTiles() {
    bytesSinceEviction = 0;
    await deleteTiles(selectEvictions(await listEntries(), MAX_STORED_BYTES, Date.now())).catch(ignoreError);
  }

  void evictTiles();

  return {
    readTile: async (key) => unstoredTiles.get(key) ?? readStoredTile(key).catch(ignoreError),
    async writeTile(key, bytes, maxAgeS) {
      await storeTile(key, bytes, maxAgeS).catch(() => unstoredTiles.set(key, bytes));
      bytesSinceEviction += bytes.byteLength;
      if (bytesSinceEviction >= BYTES_BETWEEN_EVICTIONS) void evictTiles();
    },
    async deleteTile(key) {
      unstoredTiles.delete(key);
      await deleteTiles([key]).catch(ignoreError);
    },
    async listKeys() {
      const freshEntries = (await listEntries()).filter((entry) => entry.expiresAtMs > Date.now());
      return new Set([...freshEntries.map((entry) => entry.key), ...unstoredTiles.keys()]);
    },
    getSizeBytes: async () => (await listEntries()).reduce((total, entry) => total + entry.sizeBytes, 0),
    async clear() {
      unstoredTiles.clear();
      await deleteTiles((await listEntries()).map((entry) => entry.key)).catch(ignoreError);
    },
  };
}

function ignoreError(): undefined {
  return undefined;
}
