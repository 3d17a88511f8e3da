import type { Activity, RoutePoint } from '@core/activity/types';
import { METERS_PER_DEGREE } from '@core/geo/distance';

/** 10:00 UTC on Saturday 6 September 2025. */
export const START = Date.parse('2025-09-06T10:00:00Z');
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A 10 km run from 10:00 to 11:00 UTC. */
export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  const start = overrides.start ?? START;
  const end = overrides.end ?? start + HOUR_MS;
  return {
    id: 'activity-1',
    sport: 'run',
    start,
    end,
    utcOffsetMinutes: 0,
    pauses: [],
    durationS: (end - start) / 1000,
    distanceM: 10_000,
    ascentM: null,
    avgHrBpm: null,
    maxHrBpm: null,
    hasRoute: true,
    placeName: null,
    recordedWeather: null,
    sourceName: 'Watch',
    importedAt: end,
    ...overrides,
  };
}

/** A straight route due north at constant speed; by default that of `buildActivity()`. */
export function buildRoute({
  start = START,
  durationS = 3600,
  distanceM = 10_000,
  intervalS = 10,
  lat = 47,
  lon = 8,
} = {}): RoutePoint[] {
  const intervalCount = Math.round(durationS / intervalS);
  return Array.from({ length: intervalCount + 1 }, (_, index) => ({
    t: start + index * intervalS * 1000,
    lat: lat + (distanceM * index) / intervalCount / METERS_PER_DEGREE,
    lon,
    altM: null,
    speedMps: null,
  }));
}
