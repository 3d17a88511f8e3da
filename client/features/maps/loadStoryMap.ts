import type { Services } from '@/platform/Services';
import type { LatLon } from '@core/geo/types';
import { buildStoryMap } from '@core/map/buildStoryMap';
import type { StoryMap } from '@core/map/types';

import { withMapArchives } from './withMapArchives';

/** Returns the clipped map around a non-empty `route`, from the best archives on the phone. */
export function loadStoryMap(services: Services, route: readonly LatLon[]): Promise<StoryMap> {
  return withMapArchives(services, (archives) => buildStoryMap(route, archives));
}
