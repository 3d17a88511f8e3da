import { VectorTile } from '@mapbox/vector-tile';
import { gunzipSync } from 'fflate';
import { PbfReader } from 'pbf';
import { Compression, PMTiles, ResolvedValueCache, type Source } from 'pmtiles';
import { z } from 'zod/mini';

import { HEADER_BYTES, parseArchiveHeader } from './archiveHeader';
import { MapArchiveError } from './errors';
import type { GeoBounds } from './geoBounds';

/** Limits one tile, directory or metadata block, whatever length a damaged file declares. */
const MAX_BLOCK_BYTES = 16 * 1024 * 1024;

export interface ByteRangeReader {
  readonly sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

export interface MapArchive {
  id: string;
  name: string | null;
  bounds: GeoBounds;
  minZoom: number;
  maxZoom: number;
  /**
   * An overlay has data only inside `bounds`. Any other archive has whole tiles, which at low zooms
   * reach far beyond `bounds`.
   */
  isOverlay: boolean;
  /** Null when the archive has no such tile. */
  readTile(address: TileAddress): Promise<VectorTile | null>;
}

const metadataSchema = z.object({
  name: z.optional(z.string()),
  type: z.optional(z.string()),
  vector_layers: z.array(z.object({ id: z.string(), fields: z.record(z.string(), z.unknown()) })),
});

function assertBlockSize(blockBytes: number): void {
  if (blockBytes > MAX_BLOCK_BYTES) {
    throw new RangeError(`blockBytes=${blockBytes} exceeds MAX_BLOCK_BYTES=${MAX_BLOCK_BYTES}`);
  }
}

async function decompressBlock(block: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  if (compression === Compression.None) return block;
  // The last four bytes of a gzip stream hold its decompressed size, which fflate allocates.
  assertBlockSize(new DataView(block).getUint32(block.byteLength - 4, true));
  return gunzipSync(new Uint8Array(block)).buffer;
}

function createSource(id: string, file: ByteRangeReader): Source {
  return {
    getKey: () => id,
    getBytes: async (offset, length) => {
      assertBlockSize(length);
      return { data: new Uint8Array(await file.read(offset, length)).buffer };
    },
  };
}

/** Runs `decode`, and attributes any failure to the archive `id`. */
export async function decodeArchiveData<Result>(
  id: string,
  decode: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await decode();
  } catch (cause) {
    throw new MapArchiveError('corrupt', id, `decoding failed with ${String(cause)}`, { cause });
  }
}

/**
 * Opens a PMTiles archive in the Protomaps v4 schema, reading only its header, root directory and
 * metadata. Throws MapArchiveError for any other file.
 */
export async function openMapArchive(id: string, file: ByteRangeReader): Promise<MapArchive> {
  const header = parseArchiveHeader(id, await file.read(0, HEADER_BYTES), file.sizeBytes);
  const directoryCache = new ResolvedValueCache(undefined, undefined, decompressBlock);
  const tiles = new PMTiles(createSource(id, file), directoryCache, decompressBlock);

  const metadata = metadataSchema.safeParse(await decodeArchiveData(id, () => tiles.getMetadata()));
  const roadsLayer = metadata.data?.vector_layers.find((layer) => layer.id === 'roads');
  if (!metadata.success || !roadsLayer || !('kind' in roadsLayer.fields)) {
    throw new MapArchiveError('otherSchema', id, 'vector_layers has no "roads" with field "kind"');
  }

  const { minLon, minLat, maxLon, maxLat, minZoom, maxZoom } = header;
  const east = maxLon < minLon ? maxLon + 360 : maxLon;
  return {
    id,
    name: metadata.data.name ?? null,
    bounds: { west: minLon, south: minLat, east, north: maxLat },
    minZoom,
    maxZoom,
    isOverlay: metadata.data.type === 'overlay',
    readTile: ({ zoom, column, row }) =>
      decodeArchiveData(id, async () => {
        const response = await tiles.getZxy(zoom, column, row);
        return response ? new VectorTile(new PbfReader(response.data)) : null;
      }),
  };
}
