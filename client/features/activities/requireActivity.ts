import type { Services } from '@/platform/Services';

import { getActivityImporter } from './ActivityImporter';
import { findStoredActivity } from './cache/activityReads';
import { ActivityNotFoundError } from './errors';
import type { StoredActivity } from './storedActivity';

/** Returns the activity, after an import if the cache was purged or rebuilt without it. */
export async function requireActivity(
  services: Services,
  activityId: string,
): Promise<StoredActivity> {
  const cached = await findStoredActivity(services, activityId);
  if (cached !== null) return cached;
  const importer = getActivityImporter(services);
  // A load that outlives the deletion of the local data must not import the workouts again.
  if (importer.isReset) throw new ActivityNotFoundError(activityId);
  await importer.start().summaries;
  const imported = await findStoredActivity(services, activityId);
  if (imported !== null) return imported;
  const { state } = importer.getStatus();
  if (state === 'failed' || state === 'quotaExceeded') {
    throw new Error(`The import for activityId=${activityId} stopped with state=${state}`);
  }
  throw new ActivityNotFoundError(activityId);
}
