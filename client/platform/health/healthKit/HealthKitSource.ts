import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isObjectTypeAvailable,
  queryQuantitySamples,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  type FilterForSamples,
  type ObjectTypeIdentifier,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';

import type { ActivityTotals, HrSample } from '@core/activity/types';

import {
  EMPTY_LISTING,
  EMPTY_TOTALS,
  UNREACHABLE_LISTING,
  type HealthAccess,
  type HealthSource,
  type RouteResult,
  type Workout,
  type WorkoutListing,
  type WorkoutReference,
} from '../HealthSource';
import { clipHeartRate, sortByTime } from '../samples';
import {
  HEART_RATE_TYPE,
  HEART_RATE_UNIT,
  IMPORTED_TYPES,
  readTotals,
  readWorkout,
  toRoutePoint,
} from './workouts';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';

const READ_TYPES: ObjectTypeIdentifier[] = [
  WORKOUT_TYPE,
  'HKWorkoutRouteTypeIdentifier',
  HEART_RATE_TYPE,
  'HKQuantityTypeIdentifierActiveEnergyBurned',
  ...new Set([...IMPORTED_TYPES.values()].map(({ distanceType }) => distanceType)),
];

const IMPORTED_TYPES_FILTER = {
  OR: [...IMPORTED_TYPES.keys()].map((workoutActivityType) => ({ workoutActivityType })),
};

/** Bounds the native memory that workout proxies hold at one time. */
const PAGE_SIZE = 200;
const NO_LIMIT = 0;

/** Returns null when the workout no longer exists. */
async function readFromWorkout<Result>(
  uuid: string,
  read: (proxy: WorkoutProxyTyped) => Promise<Result>,
): Promise<Result | null> {
  const [proxy] = await queryWorkoutSamples({ filter: { uuid }, limit: 1 });
  if (!proxy) return null;
  try {
    return await read(proxy);
  } finally {
    proxy.dispose();
  }
}

async function queryHeartRate(filter: FilterForSamples): Promise<HrSample[]> {
  const samples = await queryQuantitySamples(HEART_RATE_TYPE, {
    filter,
    limit: NO_LIMIT,
    ascending: true,
    unit: HEART_RATE_UNIT,
  });
  // iOS condenses the samples of older workouts into averages over an interval.
  return samples.map(({ startDate, endDate, quantity }) => ({
    t: Math.round((startDate.getTime() + endDate.getTime()) / 2),
    bpm: quantity,
  }));
}

export class HealthKitSource implements HealthSource {
  readonly storeName = 'appleHealth';

  /** Workouts are immutable, so a refresh converts only the ones that it has not seen. */
  private knownWorkouts = new Map<string, Workout>();

  async getAccess(): Promise<HealthAccess> {
    if (!isHealthDataAvailable()) return 'unsupported';
    // Only this type is checked: a type that an iOS update adds must not hide the workouts.
    const status = await getRequestStatusForAuthorization({ toRead: [WORKOUT_TYPE] });
    return status === AuthorizationRequestStatus.unnecessary ? 'requested' : 'undetermined';
  }

  async requestAccess(): Promise<HealthAccess> {
    if (!isHealthDataAvailable()) return 'unsupported';
    await requestAuthorization({
      toRead: READ_TYPES.filter((type) => isObjectTypeAvailable(type)),
    });
    return this.getAccess();
  }

  async listWorkouts(): Promise<WorkoutListing> {
    try {
      if ((await this.getAccess()) !== 'requested') return EMPTY_LISTING;
      const workouts = await this.readAllPages();
      this.knownWorkouts = new Map(workouts.map((workout) => [workout.id, workout]));
      return { workouts, completeSince: null };
    } catch (error) {
      console.warn('HealthKit is unreachable', error);
      return UNREACHABLE_LISTING;
    }
  }

  async getTotals({ id }: WorkoutReference): Promise<ActivityTotals> {
    return (await readFromWorkout(id, readTotals)) ?? EMPTY_TOTALS;
  }

  async getRoute({ id }: WorkoutReference): Promise<RouteResult> {
    const parts = (await readFromWorkout(id, (proxy) => proxy.getWorkoutRoutes())) ?? [];
    const points = parts.flatMap(({ locations }) => locations.map(toRoutePoint));
    return { status: 'loaded', points: sortByTime(points) };
  }

  async getHeartRate(workout: WorkoutReference): Promise<HrSample[]> {
    const date = { startDate: new Date(workout.start), endDate: new Date(workout.end) };
    const samples = await readFromWorkout(workout.id, async (proxy) => {
      // Many apps save a workout without linking the samples that were recorded during it.
      const linkedSamples = await queryHeartRate({ workout: proxy });
      return linkedSamples.length > 0 ? linkedSamples : queryHeartRate({ date });
    });
    return clipHeartRate(samples ?? [], workout);
  }

  private async readAllPages(): Promise<Workout[]> {
    const workouts: Workout[] = [];
    let anchor: string | undefined;
    for (;;) {
      const page = await queryWorkoutSamplesWithAnchor({
        filter: IMPORTED_TYPES_FILTER,
        limit: PAGE_SIZE,
        anchor,
      });
      // Deletion records count toward the limit, so a page without workouts need not be the last.
      if (page.workouts.length === 0 && page.deletedSamples.length === 0) return workouts;
      const converted = await Promise.all(page.workouts.map((proxy) => this.consumeProxy(proxy)));
      workouts.push(...converted.filter((workout) => workout !== null));
      anchor = page.newAnchor;
    }
  }

  private async consumeProxy(proxy: WorkoutProxyTyped): Promise<Workout | null> {
    try {
      return this.knownWorkouts.get(proxy.uuid) ?? (await readWorkout(proxy));
    } finally {
      proxy.dispose();
    }
  }
}
