import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import encodeBatch from '@nozbe/watermelondb/adapters/sqlite/encodeBatch';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { fromPromise } from '@nozbe/watermelondb/utils/fp/Result';
import type { SqlDatabase, SqlRow } from './SqlDatabase';

function rejectUnsupportedCall(): never {
  throw new Error('this DatabaseAdapter does not implement synchronization, reset or unsafeExecute');
}

/**
 * Runs WatermelonDB's JavaScript over any SQLite connection, because its native module does not build on this version
 * of React Native. The tables must exist already.
 */
export function createWatermelonAdapter(sqlite: SqlDatabase, schema: AppSchema): DatabaseAdapter {
  // WatermelonDB expects only the id of a record that it has already cached.
  const cachedRecordKeys = new Set<string>();

  function toRecordOrId(table: string, row: SqlRow) {
    const tableSchema = schema.tables[table];
    if (!tableSchema) throw new Error(`table "${table}" is not in the schema`);
    const key = `${table}/${row.id}`;
    if (cachedRecordKeys.has(key)) return String(row.id);
    cachedRecordKeys.add(key);
    return sanitizedRaw(row, tableSchema);
  }

  async function runQuery<Value>(query: SerializedQuery, mapRow: (row: SqlRow) => Value): Promise<Value[]> {
    const [sql, parameters] = encodeQuery(query);
    return (await sqlite.selectRows({ sql, parameters })).map(mapRow);
  }

  async function queryIds(query: SerializedQuery): Promise<string[]> {
    const [sql, parameters] = encodeQuery(query);
    return (await sqlite.selectRows({ sql: `select id from (${sql})`, parameters })).map(({ id }) =>
      String(id),
    );
  }

  async function findRecord(table: string, id: string) {
    const [row] = await sqlite.selectRows({ sql: `select * from "${table}" where id = ?`, parameters: [id] });
    return row && toRecordOrId(table, row);
  }

  async function runBatch(operations: BatchOperation[]): Promise<void> {
    await sqlite.runTransaction(
      encodeBatch(operations, schema).flatMap(([, , sql, rows]) =>
        rows.map((parameters) => ({ sql, parameters })),
      ),
    );
    for (const [type, table, record] of operations) {
      if (type === 'create') cachedRecordKeys.add(`${table}/${record.id}`);
      else if (type !== 'update') cachedRecordKeys.delete(`${table}/${record}`);
    }
  }

  async function getLocal(key: string): Promise<string | undefined> {
    const [row] = await sqlite.selectRows({
      sql: 'select value from local_storage where key = ?',
      parameters: [key],
    });
    return row && String(row.value);
  }

  const runStatement = (sql: string, ...parameters: string[]) => sqlite.runTransaction([{ sql, parameters }]);
  const queryRecords = (query: SerializedQuery) => runQuery(query, (row) => toRecordOrId(query.table, row));
  const queryRows = (query: SerializedQuery) => runQuery(query, (row) => row);
  const countRows = async (query: SerializedQuery) => (await queryIds(query)).length;

  return {
    schema,
    dbName: 'flyover',
    find: (table, id, callback) => fromPromise(findRecord(table, id), callback),
    query: (query, callback) => fromPromise(queryRecords(query), callback),
    queryIds: (query, callback) => fromPromise(queryIds(query), callback),
    unsafeQueryRaw: (query, callback) => fromPromise(queryRows(query), callback),
    count: (query, callback) => fromPromise(countRows(query), callback),
    batch: (operations, callback) => fromPromise(runBatch(operations), callback),
    getLocal: (key, callback) => fromPromise(getLocal(key), callback),
    setLocal: (key, value, callback) =>
      fromPromise(
        runStatement('insert or replace into local_storage (key, value) values (?, ?)', key, value),
        callback,
      ),
    removeLocal: (key, callback) =>
      fromPromise(runStatement('delete from local_storage where key = ?', key), callback),
    getDeletedRecords: rejectUnsupportedCall,
    destroyDeletedRecords: rejectUnsupportedCall,
    unsafeLoadFromSync: rejectUnsupportedCall,
    provideSyncJson: rejectUnsupportedCall,
    unsafeResetDatabase: rejectUnsupportedCall,
    unsafeExecute: rejectUnsupportedCall,
  };
}
