import type { Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { CacheDatabase } from './CacheDatabase';

const DATABASE_NAME = 'activities.db';

/** Deleting the database deletes all of `directory`: the journal and the session index too. */
export function createDeviceCacheDatabase(directory: Directory): CacheDatabase {
  return {
    open: () => openDatabaseAsync(DATABASE_NAME, {}, directory.uri),
    async delete() {
      if (directory.exists) directory.delete();
    },
  };
}
