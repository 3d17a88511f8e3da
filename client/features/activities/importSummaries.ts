import type { WorkoutListing } from '@/platform/health/HealthSource';
import type { Services } from '@/platform/Services';

import { getActivityCache } from './cache/ActivityCache';
import {
  deleteActivities,
  deleteOrphanedPhotoMatches,
  insertActivities,
  mergeDuplicates,
  selectRevisions,
  type ActivityRevision,
} from './cache/activityWrites';
import { isValidWorkout, toStoredActivity } from './storedActivity';

/** Returns the cached activities that `listing` proves to be gone from the health store. */
function findRemoved(cached: ActivityRevision[], listing: WorkoutListing): ActivityRevision[] {
  const listedIds = new Set(listing.workouts.map(({ id }) => id));
  const completeSince = listing.completeSince ?? -Infinity;
  return cached.filter(({ id, start }) => !listedIds.has(id) && start >= completeSince);
}

/** Brings the cached summaries in line with the health store, in one transaction. */
export async function importSummaries(services: Services): Promise<void> {
  const listing = await services.health.listWorkouts();
  const workoutsById = new Map(
    listing.workouts.filter(isValidWorkout).map((workout) => [workout.id, workout]),
  );
  const importedAt = Date.now();

  await getActivityCache(services).runTransaction(async (connection) => {
    const cached = await selectRevisions(connection);
    const revisionsById = new Map(cached.map(({ id, revision }) => [id, revision]));
    const changed = [...workoutsById.values()].filter(
      ({ id, revision }) => revisionsById.get(id) !== revision,
    );
    const staleIds = [...changed, ...findRemoved(cached, listing)].map(({ id }) => id);
    if (staleIds.length === 0) return;

    await deleteActivities(connection, staleIds);
    await insertActivities(
      connection,
      changed.map((workout) => toStoredActivity(workout, importedAt)),
    );
    await mergeDuplicates(connection);
    // An empty listing may be a denial; the matches apply again when the workouts return.
    if (workoutsById.size > 0) await deleteOrphanedPhotoMatches(connection);
  });
}
