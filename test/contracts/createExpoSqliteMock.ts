import type { Database } from 'sql.js';
import { createSqlJsDatabase } from '../../dev/standIns/base/createSqlJsDatabase';

/** The methods of expo-sqlite's SQLiteDatabase that the adapter calls, over real SQLite. */
export function createExpoSqliteMock(getDatabase: () => Database) {
  const execAsync = async (sql) => void getDatabase().run(sql);
  return {
    execAsync,
    runAsync: async (sql, parameters) => void getDatabase().run(sql, parameters),
    getAllAsync: (sql, parameters) => createSqlJsDatabase(getDatabase()).selectRows({ sql, parameters }),
    async withTransactionAsync(task) {
      await execAsync('BEGIN');
      try {
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    },
  };
}
