import {
  loadActivityDetails,
  type ActivityDetails,
} from '@/features/activities/loadActivityDetails';
import { loadStoryMedia } from '@/features/photos/loadStoryMedia';
import type { Services } from '@/platform/Services';
import { isLongClip, type CandidateMedia } from '@core/share/planShare';

export interface ShareSource extends ActivityDetails {
  media: CandidateMedia[];
}

/** Loads the story as the athlete sees it, with the clip sizes that `planShare` needs. */
export async function loadShareSource(
  services: Services,
  activityId: string,
): Promise<ShareSource> {
  const details = await loadActivityDetails(services, activityId, { requestConsent: false });
  const storyMedia = await loadStoryMedia(services, activityId);
  const media = await Promise.all(
    storyMedia.map(async (item) => {
      // On iOS, reading the size exports the clip, and a long one can take gigabytes.
      const isSendableClip = item.mediaType === 'video' && !item.isMissing && !isLongClip(item);
      const clipSizeBytes = isSendableClip ? await services.photos.getClipSizeBytes(item.id) : null;
      return { ...item, clipSizeBytes };
    }),
  );
  return { ...details, media };
}
