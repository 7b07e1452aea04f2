import initSqlJs from 'sql.js';
import { createExpoSqliteMock } from '../../contracts/createExpoSqliteMock';

let database;

export const sqliteConnection = createExpoSqliteMock(() => database);

export async function openConnection() {
  database = new (await initSqlJs()).Database();
  return sqliteConnection;
}
