import { addColumns, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import initSqlJs from 'sql.js';
import { expect, test } from 'vitest';
import { createSqlJsDatabase } from '../../../dev/standIns/base/createSqlJsDatabase';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS, SCHEMA } from './schema';

const NEXT_SCHEMA = { ...SCHEMA, version: SCHEMA.version + 1 };
const NEXT_MIGRATIONS = schemaMigrations({
  migrations: [
    {
      toVersion: NEXT_SCHEMA.version,
      steps: [addColumns({ table: 'projects', columns: [{ name: 'note', type: 'string' }] })],
    },
  ],
});

async function buildUpgradedDatabase() {
  const sqlite = createSqlJsDatabase(new (await initSqlJs()).Database());
  await migrateDatabase(sqlite, SCHEMA, MIGRATIONS);
  await sqlite.runTransaction([{ sql: "insert into projects (id) values ('a')" }]);
  await migrateDatabase(sqlite, NEXT_SCHEMA, NEXT_MIGRATIONS);
  return sqlite;
}

test('an upgrade applies its migration and keeps the rows', async () => {
  const sqlite = await buildUpgradedDatabase();
  expect(await sqlite.selectRows({ sql: 'select id, note from projects' })).toEqual([{ id: 'a', note: '' }]);
});

test('a database from a newer version is refused and left intact', async () => {
  const sqlite = await buildUpgradedDatabase();
  await expect(migrateDatabase(sqlite, SCHEMA, MIGRATIONS)).rejects.toThrow('no migration leads');
  expect(await sqlite.selectRows({ sql: 'select id from projects' })).toHaveLength(1);
});
