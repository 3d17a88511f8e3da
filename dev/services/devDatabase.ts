import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { CacheDatabase, SqlConnection, SqlValue } from '@/platform/database/CacheDatabase';

const CACHE_DATABASE_NAME = 'dev-health-cache.db';

type SqlRow = Record<string, SqlValue>;

function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from({ length: hex.length / 2 }, (_, index) =>
    parseInt(hex.slice(2 * index, 2 * index + 2), 16),
  );
}

/**
 * In a browser, expo-sqlite's `getAllAsync` returns each BLOB as a view of memory that the next row
 * overwrites. Such a result is read again with its BLOB columns as text.
 */
async function readAllRows<Row>(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const rows = await database.getAllAsync<SqlRow>(sql, parameters);
  const columns = Object.keys(rows[0] ?? {});
  const blobColumns = columns.filter((column) => rows[0][column] instanceof Uint8Array);
  if (rows.length < 2 || blobColumns.length === 0) return rows as Row[];

  const selection = columns.map((column) =>
    blobColumns.includes(column) ? `hex("${column}") AS "${column}"` : `"${column}"`,
  );
  const hexRows = await database.getAllAsync<SqlRow>(
    `SELECT ${selection.join()} FROM (${sql})`,
    parameters,
  );
  for (const row of hexRows) {
    for (const column of blobColumns) row[column] = decodeHex(String(row[column]));
  }
  return hexRows as Row[];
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
