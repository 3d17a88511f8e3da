import type { SqlConnection, SqlValue } from '@/platform/database/CacheDatabase';
import type { Services } from '@/platform/Services';
import type { Activity, Sport, Timestamp } from '@core/activity/types';

import { toActivity, type RouteStatus, type StoredActivity } from '../storedActivity';
import { getActivityCache } from './ActivityCache';
import { PENDING_CONDITION } from './schema';

const PAGE_SIZE = 20;
const NEWEST_FIRST = 'ORDER BY monthKey DESC, start DESC, id DESC';

interface ActivityRow {
  id: string;
  start: Timestamp;
  monthKey: string;
  routeStatus: RouteStatus;
  isRouteProvisional: number;
  recordedTotalsJson: string | null;
  derivedTotalsJson: string | null;
  summaryJson: string;
}

/** The sort key of the last activity of the previous page. */
export type PageCursor = [monthKey: string, start: Timestamp, id: string];

export interface ActivityPage {
  activities: Activity[];
  /** The number of activities that pass the filter, for each month on this page. */
  monthCounts: Record<string, number>;
  nextCursor: PageCursor | null;
}

function parseRow(row: ActivityRow): StoredActivity {
  return {
    ...JSON.parse(row.summaryJson),
    recordedTotals: JSON.parse(row.recordedTotalsJson ?? 'null'),
    derivedTotals: JSON.parse(row.derivedTotalsJson ?? 'null'),
    routeStatus: row.routeStatus,
    isRouteProvisional: row.isRouteProvisional === 1,
  };
}

function selectRows(
  connection: SqlConnection,
  condition: string,
  parameters: SqlValue[],
): Promise<ActivityRow[]> {
  return connection.getAllAsync(`SELECT * FROM activities WHERE ${condition}`, parameters);
}

/** Also finds an activity that is unlisted because it duplicates another. */
export function findStoredActivity(services: Services, id: string): Promise<StoredActivity | null> {
  return getActivityCache(services).run(async (connection) => {
    const rows = await selectRows(connection, 'id = ?', [id]);
    return rows.length === 0 ? null : parseRow(rows[0]);
  });
}

export function listActivityPage(
  services: Services,
  sport: Sport | null,
  cursor: PageCursor | null,
): Promise<ActivityPage> {
  const filter = sport === null ? 'isListed = 1' : 'isListed = 1 AND sport = ?';
  const filterParameters = sport === null ? [] : [sport];
  const cursorFilter = cursor === null ? '' : 'AND (monthKey, start, id) < (?, ?, ?)';

  return getActivityCache(services).run(async (connection) => {
    const rows = await selectRows(
      connection,
      `${filter} ${cursorFilter} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE + 1}`,
      [...filterParameters, ...(cursor ?? [])],
    );
    if (rows.length === 0) return { activities: [], monthCounts: {}, nextCursor: null };
    const pageRows = rows.slice(0, PAGE_SIZE);
    const lastRow = pageRows[pageRows.length - 1];
    const months = await connection.getAllAsync<{ monthKey: string; count: number }>(
      `SELECT monthKey, COUNT(*) AS count FROM activities
       WHERE ${filter} AND monthKey BETWEEN ? AND ? GROUP BY monthKey`,
      [...filterParameters, lastRow.monthKey, pageRows[0].monthKey],
    );
    return {
      activities: pageRows.map(parseRow).map(toActivity),
      monthCounts: Object.fromEntries(months.map(({ monthKey, count }) => [monthKey, count])),
      nextCursor: rows.length > PAGE_SIZE ? [lastRow.monthKey, lastRow.start, lastRow.id] : null,
    };
  });
}

/** Returns the activities of the local month `monthKey`, newest first. */
export function listMonthActivities(services: Services, monthKey: string): Promise<Activity[]> {
  return getActivityCache(services).run(async (connection) => {
    const condition = `isListed = 1 AND monthKey = ? ${NEWEST_FIRST}`;
    return (await selectRows(connection, condition, [monthKey])).map(parseRow).map(toActivity);
  });
}

export function countActivities(services: Services): Promise<number> {
  return getActivityCache(services).run(async (connection) => {
    const [{ count }] = await connection.getAllAsync<{ count: number }>(
      'SELECT COUNT(*) AS count FROM activities WHERE isListed = 1',
      [],
    );
    return count;
  });
}

/** The health store reads that an activity needs before lists and the calendar are final. */
export interface PendingRead {
  id: string;
  needsTotals: number;
  hasDuplicate: number;
}

/** Returns the activities with unread or provisional data that lists depend on, newest first. */
export function listPendingReads(services: Services): Promise<PendingRead[]> {
  return getActivityCache(services).run((connection) =>
    connection.getAllAsync<PendingRead>(
      `SELECT id, recordedTotalsJson IS NULL OR areTotalsProvisional AS needsTotals,
         duplicateGroupId IS NOT NULL AS hasDuplicate
       FROM activities WHERE ${PENDING_CONDITION} ORDER BY start DESC`,
      [],
    ),
  );
}
