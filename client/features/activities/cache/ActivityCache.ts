import { Mutex } from 'async-mutex';

import type { CacheDatabase, SqlConnection } from '@/platform/database/CacheDatabase';
import { defineSingleton } from '@/platform/Services';

import { SCHEMA_SQL, SCHEMA_VERSION } from './schema';

const SQLITE_CORRUPTION_PATTERN = /malformed|not a database|no such (table|column)/i;

type CacheTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** SyntaxError comes from a corrupt JSON column, and RangeError from a truncated blob. */
function isCorruptionError(error: unknown): boolean {
  return (
    error instanceof SyntaxError ||
    error instanceof RangeError ||
    SQLITE_CORRUPTION_PATTERN.test(String(error))
  );
}

/**
 * The only connection to the cache database. Tasks run one at a time, because a statement from
 * another task would join an open transaction. A corrupt or outdated file is replaced.
 */
class ActivityCache {
  private readonly mutex = new Mutex();
  private readonly rebuildListeners = new Set<() => void>();
  private connection: SqlConnection | null = null;

  constructor(private readonly database: CacheDatabase) {}

  /** `task` must not call the cache itself, and runs again on an empty cache after corruption. */
  run<Result>(task: CacheTask<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        return await task(await this.connect());
      } catch (error) {
        if (!isCorruptionError(error)) throw error;
        console.warn('Rebuilding the corrupt activity cache', error);
        await this.deleteFile();
        const result = await task(await this.connect());
        this.rebuildListeners.forEach((listener) => listener());
        return result;
      }
    });
  }

  runTransaction(task: CacheTask<void>): Promise<void> {
    return this.run((connection) => connection.withTransactionAsync(() => task(connection)));
  }

  clear(): Promise<void> {
    return this.mutex.runExclusive(() => this.deleteFile());
  }

  /** Calls `listener` after corruption has emptied the cache. */
  addRebuildListener(listener: () => void): void {
    this.rebuildListeners.add(listener);
  }

  private async connect(): Promise<SqlConnection> {
    if (this.connection !== null) return this.connection;
    const connection = await this.database.open();
    this.connection = connection;
    const [{ user_version: version }] = await connection.getAllAsync<{ user_version: number }>(
      'PRAGMA user_version',
      [],
    );
    if (version === 0) {
      await connection.withTransactionAsync(() => connection.execAsync(SCHEMA_SQL));
    } else if (version !== SCHEMA_VERSION) {
      await this.deleteFile();
      return this.connect();
    }
    return connection;
  }

  private async deleteFile(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    await connection?.closeAsync();
    await this.database.delete();
  }
}

export const getActivityCache = defineSingleton(
  (services) => new ActivityCache(services.cacheDatabase),
);
