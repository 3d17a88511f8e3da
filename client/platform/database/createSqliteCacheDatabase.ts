import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { CacheDatabase } from './CacheDatabase';

const DATABASE_NAME = 'health-cache.db';

/** Without `directory`, the file is in expo-sqlite's default directory, which iOS backs up. */
export function createSqliteCacheDatabase(directory?: string): CacheDatabase {
  return {
    open: () => openDatabaseAsync(DATABASE_NAME, {}, directory),
    delete: () => deleteDatabaseAsync(DATABASE_NAME, directory),
  };
}
