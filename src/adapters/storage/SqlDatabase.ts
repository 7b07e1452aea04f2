export type SqlValue = string | number | null;
export type SqlRow = Readonly<Record<string, SqlValue>>;

export interface SqlStatement {
  /** Without `parameters` it may hold several statements. */
  readonly sql: string;
  readonly parameters?: SqlValue[];
}

/** A SQLite connection. The caller waits for each call to settle before it makes the next. */
export interface SqlDatabase {
  selectRows(statement: SqlStatement): Promise<SqlRow[]>;
  /** Commits all of `statements` or none. It rejects with SQLite's own error message. */
  runTransaction(statements: readonly SqlStatement[]): Promise<void>;
}

/** The text of SQLITE_FULL. */
export const DISK_FULL_MESSAGE = 'database or disk is full';
