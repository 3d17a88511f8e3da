import { getDayKey } from '@core/activity/localTime';
import type { ActivitySummary, TimeRange, Timestamp } from '@core/activity/types';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;
const MATCH_MARGIN_MS = 5 * MS_PER_MINUTE;

export function isInRange(timestamp: Timestamp, range: TimeRange): boolean {
  return timestamp >= range.start && timestamp <= range.end;
}

/** Returns the inclusive range in which an asset can match automatically. */
export function getMatchRange(activity: TimeRange): TimeRange {
  return { start: activity.start - MATCH_MARGIN_MS, end: activity.end + MATCH_MARGIN_MS };
}

/** Returns the inclusive range of the local days that `activity` touches, with its match range. */
export function getDayRange(
  activity: Pick<ActivitySummary, 'start' | 'end' | 'utcOffsetMinutes'>,
): TimeRange {
  const { utcOffsetMinutes } = activity;
  const getDayStart = (start: Timestamp): Timestamp =>
    Date.parse(getDayKey({ start, utcOffsetMinutes })) - utcOffsetMinutes * MS_PER_MINUTE;
  const matchRange = getMatchRange(activity);
  return {
    start: Math.min(matchRange.start, getDayStart(activity.start)),
    end: Math.max(matchRange.end, getDayStart(activity.end) + MS_PER_DAY - 1),
  };
}

/** Returns the seconds from `activity.start` to `takenAt`, clamped to the activity. */
export function computeOffsetS(takenAt: Timestamp, activity: TimeRange): number {
  return (Math.min(Math.max(takenAt, activity.start), activity.end) - activity.start) / 1000;
}
