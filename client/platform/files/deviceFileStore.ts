import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore, RandomAccessFile } from './FileStore';
import { createStagingFile, STAGING_DIRECTORY_NAME } from './staging';

/** Inside the cache directory. Expo's modules name the last three; `uploads` holds request bodies. */
const TEMPORARY_DIRECTORY_NAMES = [
  STAGING_DIRECTORY_NAME,
  'ImageManipulator',
  'DocumentPicker',
  'uploads',
];

const bundledAssets = new Map<number, Asset>();

/**
 * `Asset.fromModule` returns a new instance each time. On Android, each instance hashes the whole
 * cached copy, and overwrites a copy that another instance is still writing.
 */
function getBundledAsset(assetModule: number): Asset {
  const knownAsset = bundledAssets.get(assetModule);
  // Android may empty the cache directory while the app runs.
  const isEvicted = knownAsset?.localUri && !new File(knownAsset.localUri).exists;
  const asset = knownAsset && !isEvicted ? knownAsset : Asset.fromModule(assetModule);
  bundledAssets.set(assetModule, asset);
  return asset;
}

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
    const { localUri, name } = await getBundledAsset(assetModule).downloadAsync();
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
