import initSqlJs, { type Database } from 'sql.js';

import type { CacheDatabase, SqlConnection, SqlValue } from '@/platform/database/CacheDatabase';

function createConnection(database: Database): SqlConnection {
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    // As in expo-sqlite, a BEGIN that fails inside another transaction rolls that one back.
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN');
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => undefined,
  };
}

/** Real SQLite in memory, for Jest and Node. The data outlives a connection, like a file's. */
export class FakeCacheDatabase implements CacheDatabase {
  private database: Promise<Database> | null = null;

  async open(): Promise<SqlConnection> {
    this.database ??= initSqlJs().then((sqlJs) => new sqlJs.Database());
    return createConnection(await this.database);
  }

  async delete(): Promise<void> {
    (await this.database)?.close();
    this.database = null;
  }

  /** Replaces the file with bytes that SQLite rejects as "file is not a database". */
  corruptFile(): void {
    const bytes = new Uint8Array(4096).fill(0xff);
    this.database = initSqlJs().then((sqlJs) => new sqlJs.Database(bytes));
  }
}
