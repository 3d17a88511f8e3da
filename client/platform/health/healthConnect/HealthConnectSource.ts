import { Mutex } from 'async-mutex';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  requestExerciseRoute,
  requestPermission,
  SdkAvailabilityStatus,
  type AggregateResult,
  type AggregateResultRecordType,
  type ReadRecordsOptions,
} from 'react-native-health-connect';

import type { ActivityTotals, HrSample, TimeRange } from '@core/activity/types';

import type { KeyValueStore } from '../../KeyValueStore';
import {
  EMPTY_LISTING,
  HealthQuotaError,
  UNREACHABLE_LISTING,
  type HealthAccess,
  type HealthSource,
  type RouteResult,
  type WorkoutListing,
  type WorkoutReference,
} from '../HealthSource';
import { clipHeartRate, sortByTime } from '../samples';
import { isRouteRefusal, readIfPermitted, translateQuotaError } from './errors';
import { readAllRecords } from './readPages';
import {
  toNativeLocations,
  toNativeSession,
  toNullableQuantity,
  toRoutePoint,
  type NativeLocation,
} from './records';
import { refreshSessionIndex, type SessionIndexStore } from './sessionIndex';

/** `ExerciseRoute` must not be listed: the module crashes on it. Routes have their own dialog. */
const READ_TYPES = [
  'ExerciseSession',
  'Distance',
  'ElevationGained',
  'HeartRate',
  'ActiveCaloriesBurned',
  'ReadHealthDataHistory',
] as const;

const HAS_REQUESTED_KEY = 'healthConnect.hasRequestedAccess';
const MS_PER_HOUR = 3_600_000;

/** Without the history permission, whose grant is never reported, this much is always readable. */
const DEFAULT_HISTORY_MS = 30 * 24 * MS_PER_HOUR;

function toTimeRangeFilter({ start, end }: TimeRange): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  };
}

/** Restricts a read to the app that saved the workout, because other apps' records would add up. */
function toWorkoutFilter(workout: WorkoutReference): ReadRecordsOptions {
  return { timeRangeFilter: toTimeRangeFilter(workout), dataOriginFilter: [workout.sourceName] };
}

function readAggregate<Type extends AggregateResultRecordType>(
  recordType: Type,
  workout: WorkoutReference,
): Promise<AggregateResult<Type> | null> {
  return readIfPermitted(recordType, aggregateRecord({ recordType, ...toWorkoutFilter(workout) }));
}

function toRouteResult(locations: NativeLocation[]): RouteResult {
  return { status: 'loaded', points: sortByTime(locations.map(toRoutePoint)) };
}

async function readHeartRate(range: TimeRange, dataOriginFilter: string[]): Promise<HrSample[]> {
  // Records are filtered by their start, and one that holds the first samples may start earlier.
  const timeRangeFilter = toTimeRangeFilter({ start: range.start - MS_PER_HOUR, end: range.end });
  const records = await readIfPermitted(
    'HeartRate',
    readAllRecords('HeartRate', { timeRangeFilter, dataOriginFilter }),
  );
  const samples = (records ?? []).flatMap((record) =>
    record.samples.map(({ time, beatsPerMinute }) => ({
      t: Date.parse(time),
      bpm: beatsPerMinute,
    })),
  );
  return clipHeartRate(samples, range);
}

export class HealthConnectSource implements HealthSource {
  readonly storeName = 'healthConnect';

  private isInitialized = false;
  /** The module has one result channel, so concurrent dialogs could receive each other's answer. */
  private readonly dialogMutex = new Mutex();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly indexStore: SessionIndexStore,
  ) {}

  async getAccess(): Promise<HealthAccess> {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unsupported';
    // One status covers a missing and an outdated Health Connect app.
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'updateRequired';
    if ((await this.listGrantedTypes()).includes('ExerciseSession')) return 'granted';
    return (await this.keyValueStore.getItem(HAS_REQUESTED_KEY)) ? 'denied' : 'undetermined';
  }

  async requestAccess(): Promise<HealthAccess> {
    if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) {
      await this.initializeClient();
      const permissions = READ_TYPES.map((recordType) => ({
        accessType: 'read' as const,
        recordType,
      }));
      await this.dialogMutex.runExclusive(() => requestPermission(permissions));
      await this.keyValueStore.setItem(HAS_REQUESTED_KEY, 'true');
    }
    return this.getAccess();
  }

  async listWorkouts(): Promise<WorkoutListing> {
    try {
      const isAvailable = (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
      const grantedTypes = isAvailable ? await this.listGrantedTypes() : [];
      if (!grantedTypes.includes('ExerciseSession')) {
        await this.indexStore.clear();
        return EMPTY_LISTING;
      }
      const index = await translateQuotaError(refreshSessionIndex(this.indexStore));
      return {
        // A changed grant changes the revision, so that totals are read again.
        workouts: Object.values(index.workouts).map((workout) => ({
          ...workout,
          revision: [workout.revision, ...grantedTypes].join(),
        })),
        completeSince: Math.min(index.indexedSince ?? Infinity, Date.now() - DEFAULT_HISTORY_MS),
      };
    } catch (error) {
      if (error instanceof HealthQuotaError) throw error;
      console.warn('Health Connect is unreachable', error);
      return UNREACHABLE_LISTING;
    }
  }

  async getTotals(workout: WorkoutReference): Promise<ActivityTotals> {
    await this.initializeClient();
    const [distance, elevation, heartRate] = await Promise.all([
      readAggregate('Distance', workout),
      readAggregate('ElevationGained', workout),
      readAggregate('HeartRate', workout),
    ]);
    return {
      distanceM: distance && toNullableQuantity(distance.DISTANCE.inMeters),
      ascentM: elevation && toNullableQuantity(elevation.ELEVATION_GAINED_TOTAL.inMeters),
      avgHrBpm: heartRate && toNullableQuantity(heartRate.BPM_AVG),
      maxHrBpm: heartRate && toNullableQuantity(heartRate.BPM_MAX),
    };
  }

  async getRoute(
    workout: WorkoutReference,
    options: { requestConsent: boolean },
  ): Promise<RouteResult> {
    await this.initializeClient();
    // `readRecord` is not used: it reports a deleted session like any other failure.
    const records = await readIfPermitted(
      'ExerciseSession',
      readAllRecords('ExerciseSession', toWorkoutFilter(workout)),
    );
    const session = records
      ?.map(toNativeSession)
      .find(({ metadata }) => metadata.id === workout.id);
    if (session?.exerciseRoute.type !== 'CONSENT_REQUIRED') {
      return toRouteResult(session?.exerciseRoute.route ?? []);
    }
    if (!options.requestConsent) return { status: 'consentRequired' };
    try {
      const locations = await this.dialogMutex.runExclusive(() => requestExerciseRoute(workout.id));
      return toRouteResult(toNativeLocations(locations));
    } catch (error) {
      if (isRouteRefusal(error)) return { status: 'consentRequired' };
      throw error;
    }
  }

  async getHeartRate(workout: WorkoutReference): Promise<HrSample[]> {
    await this.initializeClient();
    const samples = await readHeartRate(workout, [workout.sourceName]);
    // A phone app often records the workout while a watch's app records the heart rate.
    return samples.length > 0 ? samples : readHeartRate(workout, []);
  }

  private async initializeClient(): Promise<void> {
    this.isInitialized ||= await initialize();
  }

  private async listGrantedTypes(): Promise<string[]> {
    await this.initializeClient();
    const permissions = await translateQuotaError(getGrantedPermissions());
    return permissions.map(({ recordType }) => recordType).sort();
  }
}
