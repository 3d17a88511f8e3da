import type { TimeRange, Timestamp } from '@core/activity/types';

/** A watch can write a workout first, and its route, heart rate and distance up to this later. */
const SYNC_PERIOD_MS = 48 * 3_600_000;
const MAX_TRAILING_GAP_MS = 5 * 60_000;

export function isInSyncPeriod(workout: TimeRange, now: Timestamp): boolean {
  return now - workout.end < SYNC_PERIOD_MS;
}

/** True when `samples` stop short of the end of a workout that may still be synchronizing. */
export function isSeriesProvisional(
  samples: readonly { t: Timestamp }[],
  workout: TimeRange,
  now: Timestamp,
): boolean {
  const lastTimestamp = samples.at(-1)?.t ?? -Infinity;
  return isInSyncPeriod(workout, now) && workout.end - lastTimestamp > MAX_TRAILING_GAP_MS;
}
