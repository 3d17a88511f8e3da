import { Semaphore } from 'async-mutex';

import { loadPhotoSelection } from '@/features/photos/loadPhotoSelection';
import { defineSingleton, type Services } from '@/platform/Services';

import { findStoredActivity } from './cache/activityReads';
import { readOutlinePath } from './cache/sampleStore';
import { ActivityNotFoundError } from './errors';
import type { StoredActivity } from './storedActivity';
import { syncRoute } from './syncRoute';

const MAX_CONCURRENT_PREVIEWS = 2;

const getSemaphore = defineSingleton(() => new Semaphore(MAX_CONCURRENT_PREVIEWS));

export interface ActivityPreview {
  /** Empty when the activity has no readable route. */
  outlinePath: string;
  /** The ticked assets that are still in the library. */
  photoCount: number;
  coverAssetId: string | null;
}

/** A route that needs consent is read again, because the user may have allowed all routes since. */
async function syncPreviewRoute(services: Services, activityId: string): Promise<StoredActivity> {
  try {
    return await syncRoute(services, activityId, {
      requestConsent: false,
      isReadNeeded: ({ routeStatus }) => ['unread', 'consentRequired'].includes(routeStatus),
    });
  } catch (error) {
    const activity = await findStoredActivity(services, activityId);
    if (activity === null || error instanceof ActivityNotFoundError) throw error;
    console.warn(`Previewing the workout with id=${activityId} without its route`, error);
    return activity;
  }
}

/** Previews wait in a queue, so that `signal` skips the rows that were only scrolled past. */
export function loadActivityPreview(
  services: Services,
  activityId: string,
  signal?: AbortSignal,
): Promise<ActivityPreview> {
  return getSemaphore(services).runExclusive(async () => {
    if (signal?.aborted) throw new Error(`The preview of activityId=${activityId} was canceled`);
    const activity = await syncPreviewRoute(services, activityId);
    const [outlinePath, { candidates, coverAssetId }] = await Promise.all([
      readOutlinePath(services, activityId),
      loadPhotoSelection(services, activity),
    ]);
    const photoCount = candidates.filter((item) => item.isSelected && !item.isMissing).length;
    return { outlinePath, photoCount, coverAssetId };
  });
}
