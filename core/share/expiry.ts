import type { Timestamp } from '@core/activity/types';

const MS_PER_DAY = 86_400_000;
export const SHARE_LIFETIME_DAYS = 30;

/** Counts a started day as a whole one. The upper bound absorbs a device clock that is behind. */
export function computeDaysLeft(expiresAt: Timestamp, now: Timestamp): number {
  return Math.min(SHARE_LIFETIME_DAYS, Math.max(0, Math.ceil((expiresAt - now) / MS_PER_DAY)));
}
