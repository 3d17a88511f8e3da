import { gzipSync } from 'node:zlib';

import { decodeManifest } from './decodeManifest';
import { ManifestFormatError, ManifestSizeError, ManifestVersionError } from './errors';
import version1 from './fixtures/version1.json';
import { MAX_MANIFEST_JSON_BYTES } from './limits';
import { toStoryInput } from './toStoryInput';

function compressJson(value: unknown): Buffer {
  return gzipSync(JSON.stringify(value));
}

// Links stay open for 30 days and phones update late. Never edit the fixture; add one for a new version.
describe('the version 1 fixture', () => {
  it('opens with every field', () => {
    expect(decodeManifest(compressJson(version1))).toEqual(version1);
  });

  it('gives the route in degrees, meters and milliseconds', () => {
    const { route } = toStoryInput(decodeManifest(compressJson(version1)));

    expect(route).toEqual([
      { t: 1790406000000, lat: 47.1, lon: 9.6, altM: 1600, speedMps: null },
      { t: 1790406060000, lat: 47.101, lon: 9.6, altM: null, speedMps: 1.4 },
      { t: 1790406180000, lat: 47.102, lon: 9.5999995, altM: 1612, speedMps: 1.3 },
    ]);
  });

  it('gives the heart rate in beats per minute', () => {
    const { heartRate } = toStoryInput(decodeManifest(compressJson(version1)));

    expect(heartRate.map(({ bpm }) => bpm)).toEqual([110, 132.5]);
  });

  it('identifies each media item by its first object', () => {
    const { media } = toStoryInput(decodeManifest(compressJson(version1)));

    expect(media.map(({ id }) => id)).toEqual(version1.media.map(({ objectId }) => objectId));
  });
});

describe('decodeManifest', () => {
  it('reports a newer version whatever its fields are', () => {
    expect(() => decodeManifest(compressJson({ version: 2 }))).toThrow(ManifestVersionError);
  });

  it('ignores a field that a later release added', () => {
    expect(decodeManifest(compressJson({ ...version1, soundtrack: 'x' }))).toEqual(version1);
  });

  it('rejects output above the size limit', () => {
    const compressed = gzipSync(Buffer.alloc(MAX_MANIFEST_JSON_BYTES + 1, ' '));

    expect(() => decodeManifest(compressed)).toThrow(ManifestSizeError);
  });

  it('rejects output above the size limit when the gzip trailer understates it', () => {
    const compressed = gzipSync(Buffer.alloc(MAX_MANIFEST_JSON_BYTES + 1, ' '));
    compressed.writeUInt32LE(100, compressed.length - 4);

    expect(() => decodeManifest(compressed)).toThrow(ManifestSizeError);
  });

  it.each([
    ['no bytes', new Uint8Array()],
    ['bytes that are not gzip', Buffer.from(JSON.stringify(version1))],
    ['truncated gzip', compressJson(version1).subarray(0, 200)],
    ['text that is not JSON', gzipSync('<html>')],
    ['JSON without a version', compressJson([])],
    ['columns of unequal length', compressJson({ ...version1, heartRate: { t: [1], bpm: [] } })],
    [
      'an object id that is a path',
      compressJson({ ...version1, media: [{ ...version1.media[0], objectId: '../../weather' }] }),
    ],
  ])('rejects %s as a format error', (_description, bytes) => {
    expect(() => decodeManifest(bytes)).toThrow(ManifestFormatError);
  });
});
