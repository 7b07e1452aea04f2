import { openDB } from 'idb';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SqlDatabase, SqlStatement } from '../../../src/adapters/storage/SqlDatabase';
import { createSqlJsDatabase } from './createSqlJsDatabase';

interface Stores {
  snapshot: { key: 'latest'; value: Uint8Array };
  journal: { key: number; value: readonly SqlStatement[] };
}

/** SQLite that survives a reload: IndexedDB holds a snapshot from start-up and every transaction since. */
export async function openPersistentDatabase(isDiskFull: () => boolean): Promise<SqlDatabase> {
  const [sqlJs, disk] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    openDB<Stores>('flyover-sqlite', 1, {
      upgrade(created) {
        created.createObjectStore('snapshot');
        created.createObjectStore('journal', { autoIncrement: true });
      },
    }),
  ]);
  const database = new sqlJs.Database((await disk.get('snapshot', 'latest')) as Uint8Array | undefined);
  const journal = (await disk.getAll('journal')) as SqlStatement[][];
  if (journal.length > 0) {
    await createSqlJsDatabase(database).runTransaction(journal.flat());
    const compaction = disk.transaction(['snapshot', 'journal'], 'readwrite');
    void compaction.objectStore('snapshot').put(database.export(), 'latest');
    void compaction.objectStore('journal').clear();
    await compaction.done;
  }

  const memory = createSqlJsDatabase(database, isDiskFull);
  return {
    selectRows: (statement) => memory.selectRows(statement),
    async runTransaction(statements) {
      await memory.runTransaction(statements);
      const transaction = disk.transaction('journal', 'readwrite');
      void transaction.store.add(statements);
      // An explicit commit completes even if the page unloads. Only a track is large enough to need the page longer.
      transaction.commit();
      if (statements.some(({ sql }) => sql.startsWith('insert into "workouts"'))) await transaction.done;
    },
  };
}
