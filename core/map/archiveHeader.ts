import { strFromU8 } from 'fflate';
import { bytesToHeader, Compression, type Header, TileType } from 'pmtiles';

import { MapArchiveError } from './errors';

export const HEADER_BYTES = 127;
const MAGIC = 'PMTiles';
const SPEC_VERSION = 3;
const RASTER_TILE_TYPES = [TileType.Png, TileType.Jpeg, TileType.Webp, TileType.Avif];
const SUPPORTED_COMPRESSIONS = [Compression.None, Compression.Gzip];

/** Parses the first `HEADER_BYTES` of a file, and throws unless it is a complete vector archive. */
export function parseArchiveHeader(id: string, bytes: Uint8Array, fileSizeBytes: number): Header {
  if (strFromU8(bytes.subarray(0, MAGIC.length), true) !== MAGIC) {
    throw new MapArchiveError('notPmtiles', id, `the file does not start with "${MAGIC}"`);
  }
  if (bytes.length < HEADER_BYTES) {
    throw new MapArchiveError('truncated', id, `fileSizeBytes=${fileSizeBytes} has no full header`);
  }
  const specVersion = bytes[MAGIC.length];
  if (specVersion !== SPEC_VERSION) {
    throw new MapArchiveError('unsupportedVersion', id, `specVersion=${specVersion}`);
  }

  const header = bytesToHeader(new Uint8Array(bytes).buffer);
  const { tileType, tileCompression, internalCompression } = header;
  if (RASTER_TILE_TYPES.includes(tileType)) {
    throw new MapArchiveError('raster', id, `tileType=${tileType} is a raster format`);
  }
  const isSupported =
    tileType === TileType.Mvt &&
    SUPPORTED_COMPRESSIONS.includes(tileCompression) &&
    SUPPORTED_COMPRESSIONS.includes(internalCompression);
  if (!isSupported) {
    const detail = `tileType=${tileType} tileCompression=${tileCompression} internalCompression=${internalCompression}`;
    throw new MapArchiveError('unsupportedEncoding', id, detail);
  }

  const expectedSizeBytes = Math.max(
    header.rootDirectoryOffset + header.rootDirectoryLength,
    header.jsonMetadataOffset + header.jsonMetadataLength,
    header.leafDirectoryOffset + (header.leafDirectoryLength ?? 0),
    header.tileDataOffset + (header.tileDataLength ?? 0),
  );
  if (fileSizeBytes < expectedSizeBytes) {
    const detail = `fileSizeBytes=${fileSizeBytes} is below expectedSizeBytes=${expectedSizeBytes}`;
    throw new MapArchiveError('truncated', id, detail);
  }
  return header;
}
