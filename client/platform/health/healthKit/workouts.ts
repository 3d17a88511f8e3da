import { tzOffset } from '@date-fns/tz';
import {
  isObjectTypeAvailable,
  WorkoutActivityType,
  type QuantityTypeIdentifier,
  type WorkoutProxyTyped,
  type WorkoutRouteLocation,
} from '@kingstinct/react-native-healthkit';

import type { ActivityTotals, RoutePoint, Sport } from '@core/activity/types';

import type { Workout } from '../HealthSource';
import { extractPauses } from './pauses';
import { extractWeather } from './weather';

export const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
export const HEART_RATE_UNIT = 'count/min';

interface ImportedType {
  sport: Sport;
  distanceType: QuantityTypeIdentifier;
}

const ON_FOOT = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const DOWNHILL = 'HKQuantityTypeIdentifierDistanceDownhillSnowSports';

export const IMPORTED_TYPES = new Map<WorkoutActivityType, ImportedType>([
  [WorkoutActivityType.running, { sport: 'run', distanceType: ON_FOOT }],
  [WorkoutActivityType.hiking, { sport: 'hike', distanceType: ON_FOOT }],
  [WorkoutActivityType.walking, { sport: 'hike', distanceType: ON_FOOT }],
  [
    WorkoutActivityType.cycling,
    { sport: 'ride', distanceType: 'HKQuantityTypeIdentifierDistanceCycling' },
  ],
  [WorkoutActivityType.downhillSkiing, { sport: 'snow', distanceType: DOWNHILL }],
  [WorkoutActivityType.snowboarding, { sport: 'snow', distanceType: DOWNHILL }],
  [
    WorkoutActivityType.crossCountrySkiing,
    { sport: 'snow', distanceType: 'HKQuantityTypeIdentifierDistanceCrossCountrySkiing' },
  ],
]);

async function readDistanceM(proxy: WorkoutProxyTyped): Promise<number | null> {
  const { totalDistance, workoutActivityType } = proxy;
  if (totalDistance) return totalDistance.quantity;
  const distanceType = IMPORTED_TYPES.get(workoutActivityType)?.distanceType;
  // `getStatistic` rejects a type that this iOS version lacks; cross-country distance needs iOS 18.
  if (!distanceType || !isObjectTypeAvailable(distanceType)) return null;
  return (await proxy.getStatistic(distanceType, 'm'))?.sumQuantity?.quantity ?? null;
}

export async function readTotals(proxy: WorkoutProxyTyped): Promise<ActivityTotals> {
  const [distanceM, heartRate] = await Promise.all([
    readDistanceM(proxy),
    proxy.getStatistic(HEART_RATE_TYPE, HEART_RATE_UNIT),
  ]);
  return {
    distanceM,
    // The library converts every length in metadata to meters.
    ascentM: proxy.metadata.HKElevationAscended?.quantity ?? null,
    avgHrBpm: heartRate?.averageQuantity?.quantity ?? null,
    maxHrBpm: heartRate?.maximumQuantity?.quantity ?? null,
  };
}

function getUtcOffsetMinutes(timeZone: string | undefined, date: Date): number | null {
  const offsetMinutes = timeZone ? tzOffset(timeZone, date) : NaN;
  return Number.isFinite(offsetMinutes) ? offsetMinutes : null;
}

/** Returns null for an activity type that the app does not import. */
export async function readWorkout(proxy: WorkoutProxyTyped): Promise<Workout | null> {
  const sport = IMPORTED_TYPES.get(proxy.workoutActivityType)?.sport;
  if (!sport) return null;
  const { uuid, startDate, endDate, metadata, duration, events, sourceRevision } = proxy;
  const range = { start: startDate.getTime(), end: endDate.getTime() };
  return {
    id: uuid,
    // HealthKit samples are immutable: an edit replaces the workout with a new UUID.
    revision: uuid,
    sport,
    ...range,
    utcOffsetMinutes: getUtcOffsetMinutes(metadata.HKTimeZone, startDate),
    pauses: extractPauses(events ?? [], range, duration.quantity),
    // Null totals are read again by `getTotals`, where a failure affects only this workout.
    totals: await readTotals(proxy).catch(() => null),
    // HealthKit defines no metadata key for a place name.
    placeName: null,
    recordedWeather: extractWeather(metadata),
    sourceName: sourceRevision.source.name,
  };
}

/** Core Location marks an unknown speed or altitude with a negative speed or accuracy. */
export function toRoutePoint(location: WorkoutRouteLocation): RoutePoint {
  return {
    t: location.date.getTime(),
    lat: location.latitude,
    lon: location.longitude,
    altM: location.verticalAccuracy < 0 ? null : location.altitude,
    speedMps: location.speed < 0 ? null : location.speed,
  };
}
