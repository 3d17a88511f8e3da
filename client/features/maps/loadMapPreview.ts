import type { Services } from '@/platform/Services';
import { buildMapPreview, type MapPreview } from '@core/map/buildMapPreview';

import { withMapArchives } from './withMapArchives';

/** Null when the street map `id` is damaged or has been removed. */
export function loadMapPreview(services: Services, id: string): Promise<MapPreview | null> {
  return withMapArchives(services, async ({ streetMaps, world }) => {
    const streetMap = streetMaps.find((archive) => archive.id === id);
    return streetMap ? buildMapPreview(streetMap, world) : null;
  });
}
