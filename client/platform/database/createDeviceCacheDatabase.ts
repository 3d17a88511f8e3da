import type { Directory } from 'expo-file-system';

import type { CacheDatabase } from './CacheDatabase';
import { createSqliteCacheDatabase } from './createSqliteCacheDatabase';

/** Deleting the database deletes all of `directory`: the journal and the session index too. */
export function createDeviceCacheDatabase(directory: Directory): CacheDatabase {
  return {
    open: createSqliteCacheDatabase(directory.uri).open,
    async delete() {
      if (directory.exists) directory.delete();
    },
  };
}
