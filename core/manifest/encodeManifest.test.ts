import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';

import { decodeManifest } from './decodeManifest';
import { buildManifest, encodeManifest, type ManifestContent } from './encodeManifest';
import { ManifestSizeError } from './errors';
import version1 from './fixtures/version1.json';
import { MAX_MANIFEST_JSON_BYTES } from './limits';
import { manifestSchema } from './schema';
import { toStoryInput } from './toStoryInput';

const manifest = manifestSchema.parse(version1);
const content: ManifestContent = { ...manifest, ...toStoryInput(manifest), media: manifest.media };

function createQuantityArbitrary(min: number, max: number, scale: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * scale, max: max * scale }).map((steps) => steps / scale);
}

const routePointArbitrary = fc.record(
  {
    t: fc.integer({ min: 0, max: 4e12 }),
    lat: createQuantityArbitrary(-90, 90, 1e7),
    lon: createQuantityArbitrary(-180, 180, 1e7),
    altM: fc.option(createQuantityArbitrary(-400, 9000, 100)),
    speedMps: fc.option(createQuantityArbitrary(0, 60, 1000)),
  },
  { noNullPrototype: true },
);

describe('encodeManifest', () => {
  it('writes gzipped JSON in the version 1 format', () => {
    const json = gunzipSync(encodeManifest(buildManifest(content))).toString();

    expect(JSON.parse(json)).toEqual(version1);
  });

  it('preserves any route to 1e-7 degrees without accumulating error', () => {
    fc.assert(
      fc.property(fc.array(routePointArbitrary, { maxLength: 200 }), (route) => {
        const decoded = decodeManifest(encodeManifest(buildManifest({ ...content, route })));

        expect(toStoryInput(decoded).route).toEqual(route);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('preserves text outside the Basic Multilingual Plane', () => {
    const activity = { ...content.activity, placeName: '富士山 🗻'.repeat(20_000) };

    const decoded = decodeManifest(encodeManifest(buildManifest({ ...content, activity })));

    expect(decoded.activity.placeName).toBe(activity.placeName);
  });

  it('refuses a manifest that the viewer would reject for its size', () => {
    const activity = { ...content.activity, placeName: 'x'.repeat(MAX_MANIFEST_JSON_BYTES) };

    expect(() => encodeManifest(buildManifest({ ...content, activity }))).toThrow(
      ManifestSizeError,
    );
  });
});

describe('buildManifest', () => {
  it('drops the properties that the schema does not list', () => {
    const activity = { ...content.activity, id: 'workout-1', sourceName: 'Apple Watch' };
    const media = content.media.map((entry) => ({ ...entry, id: 'ph://asset' }));

    expect(buildManifest({ ...content, activity, media })).toEqual(version1);
  });
});
