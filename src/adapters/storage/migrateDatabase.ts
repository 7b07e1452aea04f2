import type { AppSchema } from '@nozbe/watermelondb';
import { encodeMigrationSteps, encodeSchema } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration';
import type { SqlDatabase } from './SqlDatabase';

/** Creates or upgrades the tables. Unlike WatermelonDB's own adapters, it never erases a database that it cannot open. */
export async function migrateDatabase(
  sqlite: SqlDatabase,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<void> {
  const [row] = await sqlite.selectRows({ sql: 'pragma user_version' });
  const fromVersion = Number(row?.user_version);
  const toVersion = schema.version;
  if (fromVersion === toVersion) return;

  let sql = encodeSchema(schema);
  if (fromVersion > 0) {
    const steps = fromVersion < toVersion ? stepsForMigration({ migrations, fromVersion, toVersion }) : null;
    if (!steps) throw new Error(`no migration leads from schema version ${fromVersion} to ${toVersion}`);
    sql = encodeMigrationSteps(steps);
  }
  await sqlite.runTransaction([{ sql }, { sql: `pragma user_version = ${toVersion}` }]);
}
