export type SqlValue = string | number | null | Uint8Array;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Not exclusive: concurrent statements on the connection join the transaction. */
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** The SQLite file that caches health data, outside every backup. */
export interface CacheDatabase {
  open(): Promise<SqlConnection>;
  /** Every connection must be closed first. */
  delete(): Promise<void>;
}
