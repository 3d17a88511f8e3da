import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore, RandomAccessFile } from './FileStore';
import { createStagingFile, STAGING_DIRECTORY_NAME } from './staging';

/** Inside the cache directory. expo-image-manipulator and expo-document-picker name the last two. */
const TEMPORARY_DIRECTORY_NAMES = [STAGING_DIRECTORY_NAME, 'ImageManipulator', 'DocumentPicker'];

async function openFile(uri: string): Promise<RandomAccessFile> {
  // The default mode is read-write, which fails inside the iOS app bundle.
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    sizeBytes: handle.size ?? 0,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

export const deviceFileStore: FileStore = {
  openFile,

  /** Android copies the asset from the package to the cache directory; iOS reads it in place. */
  async openBundledAsset(assetModule) {
    const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
    if (localUri === null) throw new Error(`Bundled asset name=${name} has no localUri`);
    return openFile(localUri);
  },

  async writeTemporaryFile(fileName, bytes) {
    const file = createStagingFile(fileName);
    file.write(bytes);
    return file.uri;
  },

  async clearTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  persistFile: (sourceUri, fileName) =>
    new File(sourceUri).move(new File(Paths.document, fileName), { overwrite: true }),

  getPersistentUri: (fileName) => new File(Paths.document, fileName).uri,

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
