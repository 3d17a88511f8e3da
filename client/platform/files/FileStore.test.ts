import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { deviceFileStore } from './deviceFileStore';
import type { FileStore } from './FileStore';
import { FakeFileStore, readAllBytes } from '../../../dev/fakes/FakeFileStore';

const BYTES = Uint8Array.of(10, 11, 12, 13, 14);

describe.each<[string, FileStore]>([
  ['FakeFileStore', new FakeFileStore()],
  ['deviceFileStore', deviceFileStore],
])('the FileStore contract: %s', (_name, files) => {
  let uri: string;

  beforeEach(async () => {
    uri = await files.writeTemporaryFile('object', BYTES);
  });

  it('reads ranges in any order', async () => {
    const file = await files.openFile(uri);

    expect(await Promise.all([file.read(3, 1), file.read(0, 2)])).toEqual([
      Uint8Array.of(13),
      Uint8Array.of(10, 11),
    ]);
  });

  it('returns fewer bytes at the end of the file', async () => {
    expect(await (await files.openFile(uri)).read(4, 100)).toEqual(Uint8Array.of(14));
  });

  it('clears temporary files', async () => {
    await files.clearTemporaryFiles();

    await expect(files.openFile(uri)).rejects.toThrow();
  });

  it('keeps a persisted file when temporary files are cleared', async () => {
    await files.persistFile(uri, 'kept.pmtiles');
    await files.clearTemporaryFiles();

    expect(await readAllBytes(files, files.getPersistentUri('kept.pmtiles'))).toEqual(BYTES);
  });

  it('replaces a persisted file of the same name', async () => {
    await files.persistFile(uri, 'map.pmtiles');
    await files.persistFile(
      await files.writeTemporaryFile('newer', Uint8Array.of(1)),
      'map.pmtiles',
    );

    expect(await readAllBytes(files, files.getPersistentUri('map.pmtiles'))).toEqual(
      Uint8Array.of(1),
    );
  });

  it('ignores the deletion of an absent file', async () => {
    await files.deleteFile(uri);

    await expect(files.deleteFile(uri)).resolves.toBeUndefined();
  });
});

describe('deviceFileStore.clearTemporaryFiles', () => {
  it.each([
    ['ImageManipulator', false],
    ['DocumentPicker', false],
    ['uploads', false],
    ['health', true],
  ])('leaves a file in the cache directory %s: %s', async (directoryName, expected) => {
    const directory = new Directory(Paths.cache, directoryName);
    directory.create({ idempotent: true });
    const file = new File(directory, 'file');
    file.write(BYTES);

    await deviceFileStore.clearTemporaryFiles();

    expect(file.exists).toBe(expected);
  });
});

describe('deviceFileStore.openBundledAsset', () => {
  const ASSET_MODULE = 1;
  const copyAsset = jest.fn(() => deviceFileStore.writeTemporaryFile('world.pmtiles', BYTES));

  beforeEach(async () => {
    await deviceFileStore.clearTemporaryFiles();
    copyAsset.mockClear();
    // As in a release build: every call returns a new instance, which copies the file once.
    jest.spyOn(Asset, 'fromModule').mockImplementation(() => {
      const asset = new Asset({ name: 'world', type: 'pmtiles', uri: 'assets_maps_world' });
      let copy: Promise<string> | undefined;
      asset.downloadAsync = async () =>
        Object.assign(asset, { localUri: await (copy ??= copyAsset()) });
      return asset;
    });
  });

  it('copies an asset once for concurrent and later calls', async () => {
    await Promise.all([
      deviceFileStore.openBundledAsset(ASSET_MODULE),
      deviceFileStore.openBundledAsset(ASSET_MODULE),
    ]);
    await deviceFileStore.openBundledAsset(ASSET_MODULE);

    expect(copyAsset).toHaveBeenCalledTimes(1);
  });

  it('copies an asset again after its copy was deleted', async () => {
    await deviceFileStore.openBundledAsset(ASSET_MODULE);
    await deviceFileStore.clearTemporaryFiles();

    expect((await deviceFileStore.openBundledAsset(ASSET_MODULE)).sizeBytes).toBe(BYTES.length);
  });
});
