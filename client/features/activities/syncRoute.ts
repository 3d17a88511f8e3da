import type { Services } from '@/platform/Services';
import type { RoutePoint } from '@core/activity/types';
import { cleanRoute } from '@core/route/cleanRoute';
import { resolveTotals } from '@core/route/totals';

import { getActivityEvents } from './activityEvents';
import { defineActivityLock } from './activityLock';
import { findStoredActivity } from './cache/activityReads';
import { saveRoute } from './cache/sampleStore';
import { ActivityNotFoundError } from './errors';
import { isSeriesProvisional } from './lateSync';
import { buildRouteOverview } from './routeOverview';
import { toActivity, type DerivedTotals, type StoredActivity } from './storedActivity';

const runWithRouteLock = defineActivityLock();

export interface RouteSyncOptions {
  /** Decides, from the cached state, whether the health store is read. */
  isReadNeeded(activity: StoredActivity): boolean;
  requestConsent: boolean;
}

function deriveTotals(stored: StoredActivity, route: RoutePoint[]): DerivedTotals {
  const summary = toActivity({ ...stored, recordedTotals: null, derivedTotals: null });
  const { distanceM, ascentM } = resolveTotals(summary, route, []);
  return { distanceM, ascentM };
}

async function importRoute(
  services: Services,
  stored: StoredActivity,
  requestConsent: boolean,
): Promise<StoredActivity> {
  const result = await services.health.getRoute(stored, { requestConsent });
  const points = result.status === 'loaded' ? cleanRoute(result.points, stored) : [];
  const activity = {
    ...stored,
    isRouteProvisional:
      result.status === 'loaded' && isSeriesProvisional(points, stored, Date.now()),
  };
  if (points.length > 0) {
    activity.routeStatus = 'loaded';
    activity.derivedTotals = deriveTotals(stored, points);
    await saveRoute(services, activity, { points, overview: buildRouteOverview(points) });
    return activity;
  }
  // Android's consent covers one read, so a later read without the route keeps the cached one.
  if (stored.routeStatus !== 'loaded') {
    activity.routeStatus = result.status === 'loaded' ? 'absent' : 'consentRequired';
  }
  await saveRoute(services, activity, null);
  return activity;
}

/** Reads the route from the health store into the cache if needed. Returns the new state. */
export function syncRoute(
  services: Services,
  activityId: string,
  { isReadNeeded, requestConsent }: RouteSyncOptions,
): Promise<StoredActivity> {
  return runWithRouteLock(services, activityId, async () => {
    const stored = await findStoredActivity(services, activityId);
    if (stored === null) throw new ActivityNotFoundError(activityId);
    if (!isReadNeeded(stored)) return stored;
    const activity = await importRoute(services, stored, requestConsent);
    const hasChanged = stored.derivedTotals?.distanceM !== activity.derivedTotals?.distanceM;
    if (hasChanged && stored.routeStatus !== 'unread') {
      await getActivityEvents(services).emit('routes');
    }
    return activity;
  });
}
