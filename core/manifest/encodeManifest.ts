import { gzipSync, strToU8 } from 'fflate';

import type { Timestamp } from '@core/activity/types';
import type { UnitSystem } from '@core/format/units';
import type { StoryInput } from '@core/story/input';

import { encodeHeartRate, encodeRoute } from './columns';
import { assertManifestSize } from './limits';
import { MANIFEST_VERSION, manifestSchema, type Manifest, type ManifestMedia } from './schema';

export interface ManifestContent extends Omit<StoryInput, 'media'> {
  media: ManifestMedia[];
  weather: Manifest['weather'];
  units: UnitSystem;
  expiresAt: Timestamp;
}

/** Drops every property of `content` that the schema does not list, such as ids and `sourceName`. */
export function buildManifest(content: ManifestContent): Manifest {
  return manifestSchema.parse({
    ...content,
    version: MANIFEST_VERSION,
    route: encodeRoute(content.route),
    heartRate: encodeHeartRate(content.heartRate),
  });
}

/** Returns the plaintext of the manifest object: gzipped JSON. */
export function encodeManifest(manifest: Manifest): Uint8Array {
  const json = strToU8(JSON.stringify(manifest));
  assertManifestSize(json.length);
  return gzipSync(json, { level: 3, mtime: 0 });
}
