import { Directory, File, Paths } from 'expo-file-system';

export const STAGING_DIRECTORY_NAME = 'staging';

/** Returns a reference to a temporary file. Its directory exists; the file does not yet. */
export function createStagingFile(fileName: string): File {
  const directory = new Directory(Paths.cache, STAGING_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}
