import type { Services } from '@/platform/Services';
import type { Activity, HrSample, RoutePoint } from '@core/activity/types';
import { cleanHeartRate, resolveTotals } from '@core/route/totals';
import type { StoryActivity } from '@core/story/input';

import { getActivityEvents } from './activityEvents';
import { readHeartRate, readRoute, saveHeartRate } from './cache/sampleStore';
import { importTotals } from './importPendingRead';
import { isSeriesProvisional } from './lateSync';
import { requireActivity } from './requireActivity';
import { toActivity, type StoredActivity } from './storedActivity';
import { syncRoute } from './syncRoute';

export interface ActivityDetails {
  activity: Activity & StoryActivity;
  /** Clean and at full resolution; empty when there is none. */
  route: RoutePoint[];
  heartRate: HrSample[];
  isRouteConsentRequired: boolean;
}

async function loadHeartRate(services: Services, activity: StoredActivity): Promise<HrSample[]> {
  const cached = await readHeartRate(services, activity.id);
  if (cached !== null) return cached;
  let samples: HrSample[];
  try {
    samples = cleanHeartRate(await services.health.getHeartRate(activity));
  } catch (error) {
    // The story plays without the heart-rate line, and its next opening reads the samples again.
    console.warn(`Failed to read the heart rate of the workout with id=${activity.id}`, error);
    return [];
  }
  // No samples may also mean a denied permission, which the user can grant later.
  if (samples.length > 0 && !isSeriesProvisional(samples, activity, Date.now())) {
    await saveHeartRate(services, activity, samples);
  }
  return samples;
}

/** Reads a route that is not cached yet. An absent one is read again: it may have arrived since. */
async function syncStoryRoute(
  services: Services,
  stored: StoredActivity,
  requestConsent: boolean,
): Promise<StoredActivity> {
  try {
    return await syncRoute(services, stored.id, {
      requestConsent,
      isReadNeeded: (activity) => activity.routeStatus !== 'loaded' || activity.isRouteProvisional,
    });
  } catch (error) {
    if (stored.routeStatus === 'unread') throw error;
    console.warn(`Using the cached route of the workout with id=${stored.id}`, error);
    return requireActivity(services, stored.id);
  }
}

/** Throws `ActivityNotFoundError`, or `HealthQuotaError` when the route cannot be read yet. */
export async function loadActivityDetails(
  services: Services,
  activityId: string,
  { requestConsent }: { requestConsent: boolean },
): Promise<ActivityDetails> {
  const cached = await requireActivity(services, activityId);
  if (cached.recordedTotals === null) await importTotals(services, activityId);
  const stored = await syncStoryRoute(services, cached, requestConsent);
  if (cached.routeStatus === 'unread' && stored.routeStatus === 'loaded') {
    // The row has no outline if its own read of the route failed.
    await getActivityEvents(services).emit('routes');
  }
  const [route, heartRate] = await Promise.all([
    readRoute(services, activityId),
    loadHeartRate(services, stored),
  ]);
  // The cache was rebuilt, or the workout revised, between the two reads of it.
  if (stored.routeStatus === 'loaded' && route.length === 0) {
    return loadActivityDetails(services, activityId, { requestConsent });
  }
  return {
    activity: resolveTotals(toActivity(stored), route, heartRate),
    route,
    heartRate,
    isRouteConsentRequired: stored.routeStatus === 'consentRequired',
  };
}
