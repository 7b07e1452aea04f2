import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlDatabase, SqlRow } from '../../storage/SqlDatabase';

const DATABASE_NAME = 'flyover.db';

async function openConnection(): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // A deleted track must leave the file, and its space must return to the phone.
  await connection.execAsync('pragma auto_vacuum = full; pragma secure_delete = on');
  return connection;
}

/** Opens the database on first use, so that a failure reaches the app's start-up, which can retry. */
export function createSqlDatabase(): SqlDatabase {
  let openedConnection: SQLiteDatabase | undefined;
  const getConnection = async () => (openedConnection ??= await openConnection());

  return {
    selectRows: async ({ sql, parameters = [] }) =>
      (await getConnection()).getAllAsync<SqlRow>(sql, parameters),
    async runTransaction(statements) {
      const connection = await getConnection();
      await connection.withTransactionAsync(async () => {
        for (const { sql, parameters } of statements) {
          await (parameters ? connection.runAsync(sql, parameters) : connection.execAsync(sql));
        }
      });
    },
  };
}
