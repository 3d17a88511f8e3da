import {
  type ActivityDetails,
  loadActivityDetails,
} from '@/features/activities/loadActivityDetails';
import { loadStoryMap } from '@/features/maps/loadStoryMap';
import { loadStoryMedia } from '@/features/photos/loadStoryMedia';
import type { Services } from '@/platform/Services';
import type { RoutePoint } from '@core/activity/types';
import type { StoryMap } from '@core/map/types';
import type { StoryInput, StoryMedia } from '@core/story/input';

/** The input of a story on the phone, which knows more than a share carries. */
export interface LocalStoryInput extends ActivityDetails, Pick<StoryInput, 'map'> {
  media: (StoryMedia & { isMissing: boolean })[];
}

/** A numbers-only story has no map. */
export async function loadMapForRoute(
  services: Services,
  route: RoutePoint[],
): Promise<StoryMap | null> {
  return route.length > 0 ? loadStoryMap(services, route) : null;
}

/** Never asks for route consent: only opening the player does. */
export async function loadStoryInput(
  services: Services,
  activityId: string,
): Promise<LocalStoryInput> {
  const details = await loadActivityDetails(services, activityId, { requestConsent: false });
  const [media, map] = await Promise.all([
    loadStoryMedia(services, activityId),
    loadMapForRoute(services, details.route),
  ]);
  return { ...details, media, map };
}
