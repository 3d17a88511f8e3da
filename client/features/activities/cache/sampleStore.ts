import type { Services } from '@/platform/Services';
import type { HrSample, RoutePoint } from '@core/activity/types';
import type { LatLon } from '@core/geo/types';

import type { RouteOverview } from '../routeOverview';
import type { StoredActivity } from '../storedActivity';
import { getActivityCache } from './ActivityCache';
import { updateListedDuplicate } from './activityWrites';
import { decodeHeartRate, decodeRoute, encodeHeartRate, encodeRoute } from './sampleCodec';

/** The writes below do nothing when the activity was deleted or revised while it was being read. */
const CURRENT_REVISION = 'FROM activities WHERE id = ? AND revision = ?';

/** Stores the route fields of `activity`, and its samples when `route` is not null. */
export function saveRoute(
  services: Services,
  activity: StoredActivity,
  route: { points: RoutePoint[]; overview: RouteOverview } | null,
): Promise<void> {
  const key = [activity.id, activity.revision];
  return getActivityCache(services).runTransaction(async (connection) => {
    const rows = await connection.getAllAsync(`SELECT id ${CURRENT_REVISION}`, key);
    if (rows.length === 0) return;
    await connection.runAsync(
      `UPDATE activities SET routeStatus = ?, isRouteProvisional = ?, derivedTotalsJson = ?
       WHERE id = ?`,
      [
        activity.routeStatus,
        Number(activity.isRouteProvisional),
        JSON.stringify(activity.derivedTotals),
        activity.id,
      ],
    );
    await updateListedDuplicate(connection, activity.id);
    if (route === null) return;
    const { center, latRadius, lonRadius, outlinePath, points } = route.overview;
    await connection.runAsync('REPLACE INTO routes VALUES (?, ?)', [
      activity.id,
      encodeRoute(route.points),
    ]);
    await connection.runAsync('REPLACE INTO routeOverviews VALUES (?, ?, ?, ?, ?, ?, ?)', [
      activity.id,
      center.lat,
      center.lon,
      latRadius,
      lonRadius,
      outlinePath,
      encodeRoute(points),
    ]);
  });
}

/** Returns the cached clean route, which is empty when none is cached. */
export function readRoute(services: Services, activityId: string): Promise<RoutePoint[]> {
  return getActivityCache(services).run(async (connection) => {
    const [row] = await connection.getAllAsync<{ points: Uint8Array }>(
      'SELECT points FROM routes WHERE activityId = ?',
      [activityId],
    );
    return row ? decodeRoute(row.points) : [];
  });
}

export function readOutlinePath(services: Services, activityId: string): Promise<string> {
  return getActivityCache(services).run(async (connection) => {
    const [row] = await connection.getAllAsync<{ outlinePath: string }>(
      'SELECT outlinePath FROM routeOverviews WHERE activityId = ?',
      [activityId],
    );
    return row?.outlinePath ?? '';
  });
}

/** Returns the newest simplified routes whose bounds are within `marginDegrees` of the activity's. */
export function readOverlappingRoutes(
  services: Services,
  activityId: string,
  { marginDegrees, maxCount }: { marginDegrees: number; maxCount: number },
): Promise<LatLon[][]> {
  return getActivityCache(services).run(async (connection) => {
    const rows = await connection.getAllAsync<{ points: Uint8Array }>(
      `SELECT other.points
       FROM routeOverviews AS own, routeOverviews AS other
       JOIN activities ON activities.id = other.activityId AND isListed = 1
       WHERE own.activityId = ? AND other.activityId != own.activityId
         AND abs(other.centerLat - own.centerLat) <= own.latRadius + other.latRadius + ?
         AND 180 - abs(180 - abs(other.centerLon - own.centerLon))
           <= own.lonRadius + other.lonRadius + ?
       ORDER BY start DESC LIMIT ?`,
      [activityId, marginDegrees, marginDegrees, maxCount],
    );
    return rows.map(({ points }) => decodeRoute(points));
  });
}

export async function saveHeartRate(
  services: Services,
  activity: StoredActivity,
  samples: HrSample[],
): Promise<void> {
  await getActivityCache(services).run((connection) =>
    connection.runAsync(`REPLACE INTO heartRates SELECT id, ? ${CURRENT_REVISION}`, [
      encodeHeartRate(samples),
      activity.id,
      activity.revision,
    ]),
  );
}

export function readHeartRate(services: Services, activityId: string): Promise<HrSample[] | null> {
  return getActivityCache(services).run(async (connection) => {
    const [row] = await connection.getAllAsync<{ samples: Uint8Array }>(
      'SELECT samples FROM heartRates WHERE activityId = ?',
      [activityId],
    );
    return row ? decodeHeartRate(row.samples) : null;
  });
}
