import type { WorkoutRouteLocation } from '@kingstinct/react-native-healthkit';

import type { RoutePoint, Sport } from '@core/activity/types';
import { computeTimerDurationS } from '@core/route/timer';

import { healthConnect, writeSession, type StoredSession } from './mockHealthConnect';
import { healthKit, type StoredWorkout } from './mockHealthKit';
import type { FakeWorkout } from '../../dev/fakes/FakeHealthSource';

/* Stores a workout in each platform's own format. The numbers are the platforms' raw constants. */

const HEALTH_KIT_TYPES: Record<Sport, number> = { run: 37, ride: 13, hike: 24, snow: 61 };
const HEALTH_CONNECT_TYPES: Record<Sport, number> = { run: 56, ride: 8, hike: 37, snow: 61 };
const HEALTH_CONNECT_PAUSE_SEGMENT = 39;

export function toHealthKitLocation({
  t,
  lat,
  lon,
  altM,
  speedMps,
}: RoutePoint): WorkoutRouteLocation {
  return {
    date: new Date(t),
    latitude: lat,
    longitude: lon,
    altitude: altM ?? 0,
    verticalAccuracy: altM === null ? -1 : 3,
    horizontalAccuracy: 5,
    speed: speedMps ?? -1,
    speedAccuracy: -1,
    course: -1,
  };
}

export function buildHealthKitEvent(type: number, time: number) {
  return { type, startDate: new Date(time), endDate: new Date(time) };
}

function toQuantity(quantity: number | null, unit: string) {
  return quantity === null ? undefined : { quantity, unit };
}

export function addHealthKitWorkout(
  workout: FakeWorkout,
  overrides: Partial<StoredWorkout> = {},
): void {
  const { id, totals, pauses, route, utcOffsetMinutes } = workout;
  healthKit.workouts.push({
    uuid: id,
    workoutActivityType: HEALTH_KIT_TYPES[workout.sport],
    startDate: new Date(workout.start),
    endDate: new Date(workout.end),
    duration: { quantity: computeTimerDurationS(workout, pauses), unit: 's' },
    totalDistance: toQuantity(totals.distanceM, 'meters'),
    events: pauses.flatMap(({ start, end }) => [
      buildHealthKitEvent(1, start),
      buildHealthKitEvent(2, end),
    ]),
    metadata: {
      HKElevationAscended: toQuantity(totals.ascentM, 'm'),
      // The names of the fixed-offset zones have an inverted sign.
      HKTimeZone:
        utcOffsetMinutes === null
          ? undefined
          : `Etc/GMT${utcOffsetMinutes > 0 ? '-' : '+'}${Math.abs(utcOffsetMinutes / 60)}`,
    },
    sourceRevision: { source: { name: workout.sourceName, bundleIdentifier: 'com.example.watch' } },
    statistics: {
      HKQuantityTypeIdentifierHeartRate: {
        averageQuantity: toQuantity(totals.avgHrBpm, 'count/min'),
        maximumQuantity: toQuantity(totals.maxHrBpm, 'count/min'),
      },
    },
    routes: route.length === 0 ? [] : [{ locations: route.map(toHealthKitLocation) }],
    ...overrides,
  });
  for (const { t, bpm } of workout.heartRate) {
    healthKit.heartRates.push({
      startDate: new Date(t),
      endDate: new Date(t),
      quantity: bpm,
      workoutUuid: id,
    });
  }
}

/** Kotlin's `Instant.toString` omits a zero fraction. */
function toInstant(time: number): string {
  return new Date(time).toISOString().replace('.000', '');
}

export function addHealthConnectWorkout(
  workout: FakeWorkout,
  overrides: Partial<StoredSession> = {},
): void {
  const { id, sourceName, utcOffsetMinutes, heartRate } = workout;
  const record = {
    startTime: toInstant(workout.start),
    endTime: toInstant(workout.end),
    metadata: {
      id,
      dataOrigin: sourceName,
      lastModifiedTime: toInstant(workout.end + Number(workout.revision)),
    },
  };
  writeSession(id, {
    ...record,
    exerciseType: HEALTH_CONNECT_TYPES[workout.sport],
    startZoneOffset:
      utcOffsetMinutes === null ? null : { id: 'offset', totalSeconds: utcOffsetMinutes * 60 },
    segments: workout.pauses.map(({ start, end }) => ({
      startTime: toInstant(start),
      endTime: toInstant(end),
      segmentType: HEALTH_CONNECT_PAUSE_SEGMENT,
      repetitions: 0,
    })),
    route: workout.route.map(({ t, lat, lon, altM }) => ({
      time: toInstant(t),
      latitude: lat,
      longitude: lon,
      altitude: { inMeters: altM ?? 0 },
    })),
    ...overrides,
  });
  healthConnect.totals.push({ ...record, values: { ...workout.totals } });
  for (let index = 0; index < heartRate.length; index += 2) {
    const samples = heartRate
      .slice(index, index + 2)
      .map(({ t, bpm }) => ({ time: toInstant(t), beatsPerMinute: bpm }));
    healthConnect.heartRates.push({ ...record, startTime: samples[0].time, samples });
  }
}
