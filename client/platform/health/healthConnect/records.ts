import { ExerciseSegmentType, ExerciseType } from 'react-native-health-connect';

import type { RoutePoint, Sport } from '@core/activity/types';
import { normalizePauses } from '@core/route/timer';

import type { Workout } from '../HealthSource';

/*
 * The types below follow ReactExerciseSessionRecord.kt. The package's own declarations give the
 * route type as a number and lengths as `{value, unit}`, neither of which the module returns.
 */

export interface NativeLocation {
  time: string;
  latitude: number;
  longitude: number;
  altitude: { inMeters: number };
}

export interface NativeSession {
  startTime: string;
  endTime: string;
  startZoneOffset: { totalSeconds: number } | null;
  exerciseType: number;
  segments: { startTime: string; endTime: string; segmentType: number }[];
  exerciseRoute: { type: 'DATA' | 'NO_DATA' | 'CONSENT_REQUIRED'; route: NativeLocation[] };
  metadata: { id: string; dataOrigin: string; lastModifiedTime: string };
}

export function toNativeSession(record: unknown): NativeSession {
  return record as NativeSession;
}

export function toNativeLocations(locations: unknown): NativeLocation[] {
  return locations as NativeLocation[];
}

const SPORTS_BY_EXERCISE_TYPE = new Map<number, Sport>([
  [ExerciseType.RUNNING, 'run'],
  [ExerciseType.RUNNING_TREADMILL, 'run'],
  [ExerciseType.HIKING, 'hike'],
  [ExerciseType.WALKING, 'hike'],
  [ExerciseType.BIKING, 'ride'],
  [ExerciseType.BIKING_STATIONARY, 'ride'],
  // Health Connect has one type for downhill and cross-country skiing.
  [ExerciseType.SKIING, 'snow'],
  [ExerciseType.SNOWBOARDING, 'snow'],
]);

/** The module reports an absent quantity as 0. */
export function toNullableQuantity(value: number): number | null {
  return value === 0 ? null : value;
}

/** Returns null for an exercise type that the app does not import. */
export function toWorkout(session: NativeSession): Workout | null {
  const sport = SPORTS_BY_EXERCISE_TYPE.get(session.exerciseType);
  if (!sport) return null;
  const range = { start: Date.parse(session.startTime), end: Date.parse(session.endTime) };
  const pauses = session.segments
    .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
    .map(({ startTime, endTime }) => ({ start: Date.parse(startTime), end: Date.parse(endTime) }));
  return {
    id: session.metadata.id,
    revision: session.metadata.lastModifiedTime,
    sport,
    ...range,
    utcOffsetMinutes: session.startZoneOffset ? session.startZoneOffset.totalSeconds / 60 : null,
    pauses: normalizePauses(pauses, range),
    totals: null,
    // A session's title is free text, not a place, and a place name goes on the unencrypted card.
    placeName: null,
    recordedWeather: null,
    sourceName: session.metadata.dataOrigin,
  };
}

export function toRoutePoint(location: NativeLocation): RoutePoint {
  return {
    t: Date.parse(location.time),
    lat: location.latitude,
    lon: location.longitude,
    altM: toNullableQuantity(location.altitude.inMeters),
    speedMps: null,
  };
}
