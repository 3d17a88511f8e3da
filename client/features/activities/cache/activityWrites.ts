import type { SqlConnection } from '@/platform/database/CacheDatabase';
import type { Services } from '@/platform/Services';
import { getMonthKey } from '@core/activity/localTime';
import type { ActivityTotals } from '@core/activity/types';

import { findDuplicateGroups, selectPreferred, type DuplicateCandidate } from '../duplicates';
import type { StoredActivity } from '../storedActivity';
import { getActivityCache } from './ActivityCache';

// Lists cross the native boundary as one JSON array, which is far faster than thousands of rows.

export type ActivityRevision = Pick<StoredActivity, 'id' | 'revision' | 'start'>;

export async function selectRevisions(connection: SqlConnection): Promise<ActivityRevision[]> {
  const [{ json }] = await connection.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object('id', id, 'revision', revision, 'start', start)) AS json
     FROM activities`,
    [],
  );
  return JSON.parse(json);
}

/** Also deletes the routes and heart rates, but not the photo matches. */
export async function deleteActivities(connection: SqlConnection, ids: string[]): Promise<void> {
  await connection.runAsync('DELETE FROM activities WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

export async function deleteOrphanedPhotoMatches(connection: SqlConnection): Promise<void> {
  await connection.execAsync(
    'DELETE FROM photoMatches WHERE activityId NOT IN (SELECT id FROM activities)',
  );
}

export async function insertActivities(
  connection: SqlConnection,
  activities: StoredActivity[],
): Promise<void> {
  const rows = activities.map((activity) => {
    const { recordedTotals, derivedTotals, routeStatus, isRouteProvisional, ...summary } = activity;
    const { id, revision, sport, start, end } = activity;
    return [id, revision, sport, start, end, getMonthKey(activity), recordedTotals, summary];
  });
  await connection.runAsync(
    `INSERT INTO activities
       (id, revision, sport, start, "end", monthKey, recordedTotalsJson, summaryJson)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

const CANDIDATE_COLUMNS = `id, sport, start, "end", routeStatus,
  recordedTotalsJson ->> 'distanceM' AS recordedDistanceM`;

/** Lists the preferred record of each workout that several apps saved, and unlists the others. */
export async function mergeDuplicates(connection: SqlConnection): Promise<void> {
  const candidates = await connection.getAllAsync<DuplicateCandidate>(
    `SELECT ${CANDIDATE_COLUMNS} FROM activities`,
    [],
  );
  await connection.execAsync(
    'UPDATE activities SET isListed = 1, duplicateGroupId = NULL WHERE duplicateGroupId IS NOT NULL',
  );
  const rows = findDuplicateGroups(candidates).flatMap((group) => {
    const preferredId = selectPreferred(group).id;
    return group.map(({ id }) => [id, preferredId]);
  });
  await connection.runAsync(
    `UPDATE activities SET duplicateGroupId = value ->> 1, isListed = value ->> 0 = value ->> 1
     FROM json_each(?) WHERE activities.id = value ->> 0`,
    [JSON.stringify(rows)],
  );
}

/** Lists the preferred record among the duplicates of `activityId`, after one of them changed. */
export async function updateListedDuplicate(
  connection: SqlConnection,
  activityId: string,
): Promise<void> {
  const condition = 'duplicateGroupId = (SELECT duplicateGroupId FROM activities WHERE id = ?)';
  const group = await connection.getAllAsync<DuplicateCandidate>(
    `SELECT ${CANDIDATE_COLUMNS} FROM activities WHERE ${condition}`,
    [activityId],
  );
  if (group.length === 0) return;
  await connection.runAsync(`UPDATE activities SET isListed = id = ? WHERE ${condition}`, [
    selectPreferred(group).id,
    activityId,
  ]);
}

/** Does nothing when `activity` has been deleted or has a newer revision. */
export function saveRecordedTotals(
  services: Services,
  activity: ActivityRevision,
  totals: ActivityTotals,
  isProvisional: boolean,
): Promise<void> {
  return getActivityCache(services).runTransaction(async (connection) => {
    await connection.runAsync(
      `UPDATE activities SET recordedTotalsJson = ?, areTotalsProvisional = ?
       WHERE id = ? AND revision = ?`,
      [JSON.stringify(totals), Number(isProvisional), activity.id, activity.revision],
    );
    await updateListedDuplicate(connection, activity.id);
  });
}
