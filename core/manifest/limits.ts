import { ManifestSizeError } from './errors';

export const MAX_MANIFEST_JSON_BYTES = 32_000_000;

export function assertManifestSize(jsonBytes: number): void {
  if (jsonBytes > MAX_MANIFEST_JSON_BYTES) {
    throw new ManifestSizeError(
      `jsonBytes=${jsonBytes} exceeds MAX_MANIFEST_JSON_BYTES=${MAX_MANIFEST_JSON_BYTES}`,
    );
  }
}
