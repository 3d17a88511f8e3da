import { loadMatchableActivity } from '@/features/activities/loadMatchableActivity';
import type { Services } from '@/platform/Services';
import { computeOffsetS } from '@core/matching/timeRanges';
import type { StoryMedia } from '@core/story/input';

import { loadPhotoSelection } from './loadPhotoSelection';

/**
 * Returns the ticked assets in time order. Without full access, an asset that cannot be read is
 * left out instead of being reported as missing, because it may only be inaccessible.
 */
export async function loadStoryMedia(
  services: Services,
  activityId: string,
): Promise<(StoryMedia & { isMissing: boolean })[]> {
  const activity = await loadMatchableActivity(services, activityId);
  const { access, candidates, coverAssetId } = await loadPhotoSelection(services, activity);
  return candidates
    .filter(({ isSelected, isMissing }) => isSelected && (access === 'full' || !isMissing))
    .map(({ asset: { takenAt, ...asset }, isMissing }) => ({
      ...asset,
      offsetS: computeOffsetS(takenAt, activity),
      isCover: asset.id === coverAssetId,
      isMissing,
    }));
}
