import { strToU8 } from 'fflate';

import { addBundledMaps } from '@test/bundledMaps';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildLoop, eraseTileData, MALBUN, readArchiveBytes } from '@test/mapArchives';

import { deleteImportedMaps, importStreetMap, removeImportedMap } from './importedMaps';
import { getMapUri, listImportedMaps } from './importedMapStore';
import { listStreetMaps } from './listStreetMaps';
import { loadStoryMap } from './loadStoryMap';
import { createMemoryFile } from '../../../dev/fakes/FakeFileStore';

const MAP_BYTES = readArchiveBytes('liechtenstein');
const ROUTE = buildLoop(MALBUN, 1000);

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
  addBundledMaps(services.files.bundledAssets);
});

async function pickFile(name: string, bytes: Uint8Array): Promise<void> {
  const uri = await services.files.writeTemporaryFile(name, bytes);
  services.documentPicker.nextDocument = { uri, name };
}

async function importMap(name = 'Alps.pmtiles'): Promise<string> {
  await pickFile(name, MAP_BYTES);
  const map = await importStreetMap(services);
  if (!map) throw new Error(`importStreetMap returned null for name=${name}`);
  return map.id;
}

describe('importStreetMap', () => {
  it('lists the map under its file name after a relaunch', async () => {
    await importMap('Alps.pmtiles');

    const { imported } = await listStreetMaps(createTestServices(services));

    expect(imported).toMatchObject([{ name: 'Alps', sizeBytes: MAP_BYTES.length }]);
  });

  it('returns null when the user cancels', async () => {
    expect(await importStreetMap(services)).toBeNull();
  });

  it('replaces an earlier copy of the same file', async () => {
    await importMap();
    const id = await importMap();

    expect([...services.files.contents.keys()]).toEqual([getMapUri(services, id)]);
  });

  it('keeps the file name out of the stored path', async () => {
    const id = await importMap('../../Alps.pmtiles');

    expect(getMapUri(services, id)).not.toContain('..');
  });

  it('leaves no file and no record after a refusal', async () => {
    await pickFile('notes.txt', strToU8('Not a map'));

    await expect(importStreetMap(services)).rejects.toMatchObject({ code: 'notPmtiles' });
    expect(services.files.contents.size).toBe(0);
    expect(await listImportedMaps(services)).toEqual([]);
  });

  it('leaves no record when the file cannot be stored', async () => {
    jest.spyOn(services.files, 'persistFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(importMap()).rejects.toThrow('ENOSPC');
    expect(await listImportedMaps(services)).toEqual([]);
  });

  it('reads less than 100 kB of a 6 GB file', async () => {
    const read = jest.fn(createMemoryFile(MAP_BYTES).read);
    jest.spyOn(services.files, 'openFile').mockResolvedValue({ sizeBytes: 6e9, read, close() {} });
    jest.spyOn(services.files, 'persistFile').mockResolvedValue();

    await importMap();

    expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(100_000);
  });
});

describe('removal', () => {
  it('deletes the file of the removed map only', async () => {
    const keptId = await importMap('Kept.pmtiles');

    await removeImportedMap(services, await importMap('Removed.pmtiles'));

    expect([...services.files.contents.keys()]).toEqual([getMapUri(services, keptId)]);
  });

  it('deletes every imported file with the local data', async () => {
    await importMap('First.pmtiles');
    await importMap('Second.pmtiles');

    await deleteImportedMaps(services);

    expect(services.files.contents.size).toBe(0);
  });
});

describe('a map that is damaged after its import', () => {
  it('leaves the story to the bundled maps', async () => {
    const expected = await loadStoryMap(services, ROUTE);
    services.files.contents.set(getMapUri(services, await importMap()), eraseTileData());

    expect(await loadStoryMap(services, ROUTE)).toEqual(expected);
  });

  it('is listed as damaged once a story has read it', async () => {
    services.files.contents.set(getMapUri(services, await importMap()), eraseTileData());

    await loadStoryMap(services, ROUTE);

    expect((await listStreetMaps(services)).imported).toMatchObject([{ bounds: null }]);
  });

  it('is listed as damaged when its file is missing', async () => {
    await services.files.deleteFile(getMapUri(services, await importMap()));

    expect((await listStreetMaps(services)).imported).toMatchObject([{ bounds: null }]);
  });
});

it('closes every archive after loading a story map', async () => {
  const close = jest.fn();
  const openAsset = jest
    .spyOn(services.files, 'openBundledAsset')
    .mockResolvedValue({ ...createMemoryFile(MAP_BYTES), close });

  await loadStoryMap(services, ROUTE);

  expect(close).toHaveBeenCalledTimes(openAsset.mock.calls.length);
});
