import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { CacheDatabase, SqlConnection, SqlValue } from '@/platform/database/CacheDatabase';

const CACHE_DATABASE_NAME = 'dev-health-cache.db';

function containsBlob(row: unknown): boolean {
  return Object.values(row as object).some((value) => value instanceof Uint8Array);
}

/**
 * In a browser, expo-sqlite's `getAllAsync` returns each BLOB as a view of memory that the next row
 * overwrites. Such a result is read again one row at a time.
 */
async function readAllRows<Row>(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const rows = await database.getAllAsync<Row>(sql, parameters);
  if (rows.length < 2 || !containsBlob(rows[0])) return rows;
  const intactRows: Row[] = [];
  for await (const row of database.getEachAsync<Row>(sql, parameters)) intactRows.push(row);
  return intactRows;
}

export async function openDevDatabase(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameters) => database.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) => readAllRows(database, sql, parameters),
    withTransactionAsync: (task) => database.withTransactionAsync(task),
    closeAsync: () => database.closeAsync(),
  };
}

export const devCacheDatabase: CacheDatabase = {
  open: () => openDevDatabase(CACHE_DATABASE_NAME),
  async delete() {
    // On a phone, deleting a database that does not exist is an error.
    await (await openDatabaseAsync(CACHE_DATABASE_NAME)).closeAsync();
    await deleteDatabaseAsync(CACHE_DATABASE_NAME);
  },
};
