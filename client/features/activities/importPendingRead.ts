import type { Services } from '@/platform/Services';

import { findStoredActivity, type PendingRead } from './cache/activityReads';
import { saveRecordedTotals } from './cache/activityWrites';
import { ActivityNotFoundError } from './errors';
import { isInSyncPeriod } from './lateSync';
import { sanitizeTotals } from './storedActivity';
import { syncRoute } from './syncRoute';

export async function importTotals(services: Services, activityId: string): Promise<void> {
  const activity = await findStoredActivity(services, activityId);
  if (activity === null) throw new ActivityNotFoundError(activityId);
  const totals = sanitizeTotals(await services.health.getTotals(activity));
  await saveRecordedTotals(services, activity, totals, isInSyncPeriod(activity, Date.now()));
}

/** Reads the totals, and the route only where it decides a distance or a duplicate. */
export async function importPendingRead(services: Services, pending: PendingRead): Promise<void> {
  if (pending.needsTotals) await importTotals(services, pending.id);
  await syncRoute(services, pending.id, {
    requestConsent: false,
    isReadNeeded: ({ routeStatus, isRouteProvisional, recordedTotals }) =>
      isRouteProvisional ||
      (routeStatus === 'unread' && (pending.hasDuplicate === 1 || !recordedTotals?.distanceM)),
  });
}
