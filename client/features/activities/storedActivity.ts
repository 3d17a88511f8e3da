import type { Workout } from '@/platform/health/HealthSource';
import { toDeviceTime } from '@core/activity/localTime';
import type { Activity, ActivityTotals, Timestamp } from '@core/activity/types';
import { computeTimerDurationS, normalizePauses } from '@core/route/timer';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_TIMESTAMP = Date.UTC(9999, 0);

export type RouteStatus = 'unread' | 'loaded' | 'absent' | 'consentRequired';

export type DerivedTotals = Pick<ActivityTotals, 'distanceM' | 'ascentM'>;

/** An activity as it is cached, with the state of the reads that follow its summary. */
export interface StoredActivity extends Omit<Activity, keyof ActivityTotals | 'hasRoute'> {
  revision: string;
  /** The health store's totals; null until they have been read. */
  recordedTotals: ActivityTotals | null;
  /** The totals that the route gives, which fill the gaps of `recordedTotals`. */
  derivedTotals: DerivedTotals | null;
  routeStatus: RouteStatus;
  /** True when the route was read so early that the rest of it may still synchronize. */
  isRouteProvisional: boolean;
}

export function isValidWorkout({ start, end }: Workout): boolean {
  return start >= 0 && end >= start && end <= MAX_TIMESTAMP;
}

function keepPositive(value: number | null): number | null {
  return value !== null && value > 0 && Number.isFinite(value) ? value : null;
}

/** Replaces impossible totals with null. A zero ascent is a measurement only beside a distance. */
export function sanitizeTotals(totals: ActivityTotals): ActivityTotals {
  const distanceM = keepPositive(totals.distanceM);
  return {
    distanceM,
    ascentM: totals.ascentM === 0 && distanceM !== null ? 0 : keepPositive(totals.ascentM),
    avgHrBpm: keepPositive(totals.avgHrBpm),
    maxHrBpm: keepPositive(totals.maxHrBpm),
  };
}

function resolveUtcOffset({ start, utcOffsetMinutes }: Workout): number {
  return utcOffsetMinutes !== null && Math.abs(utcOffsetMinutes) <= MAX_UTC_OFFSET_MINUTES
    ? utcOffsetMinutes
    : toDeviceTime(start).utcOffsetMinutes;
}

export function toStoredActivity(workout: Workout, importedAt: Timestamp): StoredActivity {
  const pauses = normalizePauses(workout.pauses, workout);
  return {
    id: workout.id,
    revision: workout.revision,
    sport: workout.sport,
    start: workout.start,
    end: workout.end,
    utcOffsetMinutes: resolveUtcOffset(workout),
    pauses,
    durationS: computeTimerDurationS(workout, pauses),
    placeName: workout.placeName?.trim() || null,
    recordedWeather: workout.recordedWeather,
    sourceName: workout.sourceName,
    importedAt,
    recordedTotals: workout.totals && sanitizeTotals(workout.totals),
    derivedTotals: null,
    routeStatus: 'unread',
    isRouteProvisional: false,
  };
}

export function toActivity(stored: StoredActivity): Activity {
  const { recordedTotals, derivedTotals, routeStatus } = stored;
  const isRouteKnown = routeStatus === 'loaded' || routeStatus === 'absent';
  return {
    id: stored.id,
    sport: stored.sport,
    start: stored.start,
    end: stored.end,
    utcOffsetMinutes: stored.utcOffsetMinutes,
    pauses: stored.pauses,
    durationS: stored.durationS,
    placeName: stored.placeName,
    recordedWeather: stored.recordedWeather,
    sourceName: stored.sourceName,
    importedAt: stored.importedAt,
    distanceM: recordedTotals?.distanceM ?? derivedTotals?.distanceM ?? null,
    ascentM: recordedTotals?.ascentM ?? derivedTotals?.ascentM ?? null,
    avgHrBpm: recordedTotals?.avgHrBpm ?? null,
    maxHrBpm: recordedTotals?.maxHrBpm ?? null,
    hasRoute: isRouteKnown ? routeStatus === 'loaded' : null,
  };
}
