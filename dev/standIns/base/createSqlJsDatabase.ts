import type { Database } from 'sql.js';
import {
  DISK_FULL_MESSAGE,
  type SqlDatabase,
  type SqlRow,
  type SqlStatement,
} from '../../../src/adapters/storage/SqlDatabase';

/** SQLite in memory. While `isDiskFull` returns true, it accepts only deletions. */
export function createSqlJsDatabase(database: Database, isDiskFull = () => false): SqlDatabase {
  function selectRows({ sql, parameters }: SqlStatement): SqlRow[] {
    const statement = database.prepare(sql, parameters);
    const rows: SqlRow[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
    statement.free();
    return rows;
  }

  function runTransaction(statements: readonly SqlStatement[]): void {
    database.run('begin');
    try {
      for (const { sql, parameters } of statements) {
        if (isDiskFull() && !sql.startsWith('delete')) throw new Error(DISK_FULL_MESSAGE);
        database.run(sql, parameters);
      }
      database.run('commit');
    } catch (error) {
      database.run('rollback');
      throw error;
    }
  }

  return {
    selectRows: (statement) => Promise.resolve(statement).then(selectRows),
    runTransaction: (statements) => Promise.resolve(statements).then(runTransaction),
  };
}
