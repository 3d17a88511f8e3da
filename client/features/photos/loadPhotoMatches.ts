import { loadMatchableActivity } from '@/features/activities/loadMatchableActivity';
import { toActivity } from '@/features/activities/storedActivity';
import type { Services } from '@/platform/Services';
import type { Activity } from '@core/activity/types';
import { getDayRange } from '@core/matching/timeRanges';

import {
  compareTakenAt,
  loadPhotoSelection,
  type PhotoCandidate,
  type PhotoSelection,
} from './loadPhotoSelection';

export interface PhotoMatches extends PhotoSelection {
  activity: Activity;
}

/** Returns the selection, with the other assets of the activity's day as unticked candidates. */
export async function loadPhotoMatches(
  services: Services,
  activityId: string,
): Promise<PhotoMatches> {
  const activity = await loadMatchableActivity(services, activityId);
  const [selection, dayAssets] = await Promise.all([
    loadPhotoSelection(services, activity),
    services.photos.listAssets(getDayRange(activity)),
  ]);
  const knownIds = new Set(selection.candidates.map(({ asset }) => asset.id));
  const dayCandidates = dayAssets
    .filter(({ id }) => !knownIds.has(id))
    .map((asset): PhotoCandidate => ({
      asset,
      result: 'outsideTimeRange',
      isMissing: false,
      isSelected: false,
    }));
  const candidates = [...selection.candidates, ...dayCandidates]
    .filter(({ isSelected, isMissing }) => isSelected || !isMissing)
    .sort(compareTakenAt);
  return { ...selection, activity: toActivity(activity), candidates };
}
