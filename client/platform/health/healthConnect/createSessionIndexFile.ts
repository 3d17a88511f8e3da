import { File, type Directory } from 'expo-file-system';

import type { SessionIndex, SessionIndexStore } from './sessionIndex';

/** A change to `SessionIndex` or `Workout` needs a new version, which rebuilds the index. */
const FILE_NAME = 'health-connect-sessions.v1.json';

export function createSessionIndexFile(directory: Directory): SessionIndexStore {
  const file = new File(directory, FILE_NAME);
  return {
    async load() {
      if (!file.exists) return null;
      try {
        return JSON.parse(await file.text()) as SessionIndex;
      } catch (error) {
        console.warn(`Rebuilding the unreadable ${FILE_NAME}`, error);
        return null;
      }
    },
    async save(index) {
      directory.create({ idempotent: true });
      file.write(JSON.stringify(index));
    },
    async clear() {
      if (file.exists) file.delete();
    },
  };
}
