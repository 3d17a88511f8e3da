import { readFileSync } from 'node:fs';

import { gzipSync, strToU8 } from 'fflate';

import { createProjection } from '@core/geo/projection';
import type { LatLon, Point } from '@core/geo/types';
import { type MapArchive, openMapArchive } from '@core/map/archive';
import type { MapArchives } from '@core/map/tilePatches';
import type { MapPathKind, MapView } from '@core/map/types';

import { createMemoryFile } from '../dev/fakes/FakeFileStore';

export const MONTEVIDEO = { lat: -34.915, lon: -56.16 };
export const MALBUN = { lat: 47.102, lon: 9.609 };
export const MADRID = { lat: 40.415, lon: -3.683 };

/** Byte offsets in a PMTiles v3 header. */
export const HEADER_OFFSETS = {
  specVersion: 7,
  metadataOffset: 24,
  metadataLength: 32,
  tileDataOffset: 56,
  tileCompression: 98,
  tileType: 99,
  maxZoom: 101,
};

type ArchiveId = 'world' | 'liechtenstein' | 'montevideo';

export function readArchiveBytes(id: ArchiveId): Uint8Array {
  return new Uint8Array(readFileSync(`assets/maps/${id}.pmtiles`));
}

export function openBundledArchive(id: ArchiveId): Promise<MapArchive> {
  return openMapArchive(id, createMemoryFile(readArchiveBytes(id)));
}

export async function openBundledArchives(): Promise<MapArchives> {
  return {
    streetMaps: [await openBundledArchive('liechtenstein'), await openBundledArchive('montevideo')],
    world: await openBundledArchive('world'),
  };
}

export function replaceHeaderByte(field: keyof typeof HEADER_OFFSETS, value: number): Uint8Array {
  const bytes = readArchiveBytes('liechtenstein');
  bytes[HEADER_OFFSETS[field]] = value;
  return bytes;
}

export function replaceMetadata(metadata: object): Uint8Array {
  const original = readArchiveBytes('liechtenstein');
  const block = gzipSync(strToU8(JSON.stringify(metadata)));
  const bytes = new Uint8Array(Buffer.concat([original, block]));
  const header = new DataView(bytes.buffer);
  header.setUint32(HEADER_OFFSETS.metadataOffset, original.length, true);
  header.setUint32(HEADER_OFFSETS.metadataLength, block.length, true);
  return bytes;
}

/** Returns an archive with an intact header and directory, and zeros in place of its tiles. */
export function eraseTileData(): Uint8Array {
  const bytes = readArchiveBytes('liechtenstein');
  return bytes.fill(0, new DataView(bytes.buffer).getUint32(HEADER_OFFSETS.tileDataOffset, true));
}

/** Returns a circle of `pointCount` positions. */
export function buildLoop(center: LatLon, diameterM: number, pointCount = 100): LatLon[] {
  const { unproject } = createProjection(center);
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return unproject({
      x: (Math.cos(angle) * diameterM) / 2,
      y: (Math.sin(angle) * diameterM) / 2,
    });
  });
}

/** Returns the subpaths of one path of `view`, in meters. */
export function decodeSubpaths(view: MapView, kind: MapPathKind): Point[][] {
  const subpaths = (view.paths[kind] ?? '').split('M').slice(1);
  return subpaths.map((subpath) => {
    const numbers = subpath.split(/[l ]/).map(Number);
    const points: Point[] = [];
    for (let index = 0; index < numbers.length; index += 2) {
      const previous = points.at(-1) ?? { x: 0, y: 0 };
      points.push({
        x: previous.x + numbers[index] * view.pathUnitM,
        y: previous.y + numbers[index + 1] * view.pathUnitM,
      });
    }
    return points;
  });
}

/** Applies SVG's nonzero fill rule to the water of `view`. */
export function isWaterAt(view: MapView, { x, y }: Point): boolean {
  let windingNumber = 0;
  for (const ring of decodeSubpaths(view, 'water')) {
    ring.forEach((from, index) => {
      const to = ring[(index + 1) % ring.length];
      const isCrossing = from.y <= y !== to.y <= y;
      if (isCrossing && x < from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x)) {
        windingNumber += Math.sign(to.y - from.y);
      }
    });
  }
  return windingNumber !== 0;
}
