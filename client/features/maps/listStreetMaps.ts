import type { Services } from '@/platform/Services';
import { REGION_ARCHIVES } from '@assets/maps/archives';
import type { GeoBounds } from '@core/map/geoBounds';

import { listImportedMaps } from './importedMapStore';
import { withMapArchives } from './withMapArchives';

export interface StreetMap {
  id: string;
  name: string;
  /** Null when the file is missing or damaged. */
  bounds: GeoBounds | null;
  /** Null for a bundled region. */
  sizeBytes: number | null;
}

export interface StreetMapList {
  bundled: StreetMap[];
  imported: StreetMap[];
}

export function listStreetMaps(services: Services): Promise<StreetMapList> {
  return withMapArchives(services, async ({ streetMaps }) => {
    const archives = new Map(streetMaps.map((archive) => [archive.id, archive]));
    const getBounds = (id: string): GeoBounds | null => archives.get(id)?.bounds ?? null;
    return {
      bundled: REGION_ARCHIVES.map(({ id }) => ({
        id,
        name: archives.get(id)?.name ?? id,
        bounds: getBounds(id),
        sizeBytes: null,
      })),
      imported: (await listImportedMaps(services)).map(({ id, name, sizeBytes }) => ({
        id,
        name,
        bounds: getBounds(id),
        sizeBytes,
      })),
    };
  });
}
