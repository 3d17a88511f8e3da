import { readFileSync } from 'node:fs';

import { REGION_ARCHIVES, WORLD_ARCHIVE } from '@assets/maps/archives';

const fileContents = new Map<number, Uint8Array>();

/** Under Jest and in benchmarks, the `assetModule` of an archive is the path of its file. */
function readBundledMap(assetModule: number): Uint8Array {
  const bytes = fileContents.get(assetModule) ?? new Uint8Array(readFileSync(String(assetModule)));
  fileContents.set(assetModule, bytes);
  return bytes;
}

export function addBundledMaps(bundledAssets: Map<number, Uint8Array>): void {
  for (const { assetModule } of [WORLD_ARCHIVE, ...REGION_ARCHIVES]) {
    bundledAssets.set(assetModule, readBundledMap(assetModule));
  }
}
