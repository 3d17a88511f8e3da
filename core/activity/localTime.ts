import type { Timestamp } from './types';

const MS_PER_MINUTE = 60_000;

/** An instant together with the UTC offset in which it is displayed. */
export interface ZonedTime {
  start: Timestamp;
  utcOffsetMinutes: number;
}

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

/** Returns a Date whose UTC fields equal the local wall-clock time of `time`. */
export function toWallClockDate(time: ZonedTime): Date {
  return new Date(time.start + time.utcOffsetMinutes * MS_PER_MINUTE);
}

/** Pairs `timestamp` with the offset that the device's time zone has at that instant. */
export function toDeviceTime(timestamp: Timestamp): ZonedTime {
  return { start: timestamp, utcOffsetMinutes: 0 - new Date(timestamp).getTimezoneOffset() };
}

/** Returns the local day as `YYYY-MM-DD`. */
export function getDayKey(time: ZonedTime): string {
  return toWallClockDate(time).toISOString().slice(0, 10);
}

/** Returns the local month as `YYYY-MM`. */
export function getMonthKey(time: ZonedTime): string {
  return getDayKey(time).slice(0, 7);
}

/** Parses a day key or a month key into the first instant of that period, for formatting. */
export function parseDateKey(dateKey: string): ZonedTime {
  return { start: Date.parse(dateKey), utcOffsetMinutes: 0 };
}

export function getDayPeriod(time: ZonedTime): DayPeriod {
  const hour = toWallClockDate(time).getUTCHours();
  if (hour < 4 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}
