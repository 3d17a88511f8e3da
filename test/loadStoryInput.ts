import { loadActivityDetails } from '@/features/activities/loadActivityDetails';
import { loadStoryMedia } from '@/features/photos/loadStoryMedia';
import { loadCachedMap } from '@/features/story/loadCachedMap';
import type { LocalStoryInput } from '@/features/story/useStoryInput';
import type { Services } from '@/platform/Services';

/** Loads what `useStoryInput` gives the player, without React. */
export async function loadStoryInput(
  services: Services,
  activityId: string,
): Promise<LocalStoryInput> {
  const details = await loadActivityDetails(services, activityId, { requestConsent: false });
  const media = await loadStoryMedia(services, activityId);
  return { ...details, media, map: await loadCachedMap(services, activityId, details.route) };
}
