import { strToU8 } from 'fflate';

import {
  eraseTileData,
  HEADER_OFFSETS,
  openBundledArchive,
  readArchiveBytes,
  replaceHeaderByte,
  replaceMetadata,
} from '@test/mapArchives';

import { openMapArchive } from './archive';
import { verifyStreetMap } from './verifyStreetMap';
import { createMemoryFile } from '../../dev/fakes/FakeFileStore';

async function verifyBytes(bytes: Uint8Array): Promise<void> {
  await verifyStreetMap(await openMapArchive('test', createMemoryFile(bytes)));
}

const OPENMAPTILES_LAYERS = [{ id: 'transportation', fields: { class: 'String' } }];
const PROTOMAPS_V3_LAYERS = [{ id: 'roads', fields: { 'pmap:kind': 'String' } }];

it('reads the name and bounds of an archive', async () => {
  expect(await openBundledArchive('liechtenstein')).toMatchObject({
    name: 'Liechtenstein',
    bounds: { west: expect.closeTo(9.47, 1), north: expect.closeTo(47.27, 1) },
  });
});

it.each([
  ['an empty file', 'notPmtiles', new Uint8Array()],
  ['a text file', 'notPmtiles', strToU8('<?xml version="1.0"?><gpx>'.repeat(20))],
  ['half a header', 'truncated', readArchiveBytes('liechtenstein').slice(0, 60)],
  ['a file without its last byte', 'truncated', readArchiveBytes('liechtenstein').slice(0, -1)],
  ['format version 4', 'unsupportedVersion', replaceHeaderByte('specVersion', 4)],
  ['PNG tiles', 'raster', replaceHeaderByte('tileType', 2)],
  ['Brotli tiles', 'unsupportedEncoding', replaceHeaderByte('tileCompression', 3)],
  ['OpenMapTiles layers', 'otherSchema', replaceMetadata({ vector_layers: OPENMAPTILES_LAYERS })],
  ['Protomaps v3 layers', 'otherSchema', replaceMetadata({ vector_layers: PROTOMAPS_V3_LAYERS })],
  ['metadata without layers', 'otherSchema', replaceMetadata({})],
  ['a maximum zoom of 9', 'noStreets', replaceHeaderByte('maxZoom', 9)],
  ['erased tiles', 'corrupt', eraseTileData()],
])('refuses %s with the code %s', async (_description, code, bytes) => {
  await expect(verifyBytes(bytes)).rejects.toMatchObject({ code });
});

it('refuses a block whose declared length would exhaust memory, without reading it', async () => {
  const bytes = readArchiveBytes('liechtenstein');
  new DataView(bytes.buffer).setUint32(HEADER_OFFSETS.metadataLength, 3e9, true);
  const read = jest.fn(createMemoryFile(bytes).read);

  await expect(openMapArchive('test', { sizeBytes: 4e9, read })).rejects.toMatchObject({
    code: 'corrupt',
  });
  expect(read).not.toHaveBeenCalledWith(expect.anything(), 3e9);
});

it('reads tiles that lie beyond 4 GiB', async () => {
  const bytes = readArchiveBytes('liechtenstein');
  // The high word of the tile data offset moves every tile by 2 ** 32 bytes.
  new DataView(bytes.buffer).setUint32(HEADER_OFFSETS.tileDataOffset + 4, 1, true);
  const archive = await openMapArchive('test', {
    sizeBytes: 2 ** 32 + bytes.length,
    read: (offset, length) => createMemoryFile(bytes).read(offset % 2 ** 32, length),
  });

  const tile = await archive.readTile({ zoom: 8, column: 134, row: 89 });

  expect(tile?.layers.earth.length).toBe(1);
});
