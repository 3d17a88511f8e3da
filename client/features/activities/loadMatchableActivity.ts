import type { Services } from '@/platform/Services';

import { requireActivity } from './requireActivity';
import type { StoredActivity } from './storedActivity';
import { syncRoute } from './syncRoute';

/** Returns the activity once its route, which photo matching needs, has been read. */
export async function loadMatchableActivity(
  services: Services,
  activityId: string,
): Promise<StoredActivity> {
  await requireActivity(services, activityId);
  return syncRoute(services, activityId, {
    requestConsent: false,
    isReadNeeded: ({ routeStatus }) => routeStatus === 'unread',
  });
}
