import type * as HealthKit from '@kingstinct/react-native-healthkit';

/*
 * Replaces @kingstinct/react-native-healthkit. The behavior and the result shapes follow the
 * package's CoreModule.swift, WorkoutsModule.swift, WorkoutProxy.swift and Queries.swift.
 */

const types: typeof HealthKit = jest.requireActual('@kingstinct/react-native-healthkit/types');
export const {
  AuthorizationRequestStatus,
  WeatherCondition,
  WorkoutActivityType,
  WorkoutEventType,
} = types;

export interface StoredWorkout {
  uuid: string;
  workoutActivityType: number;
  startDate: Date;
  endDate: Date;
  duration: HealthKit.Quantity;
  totalDistance?: HealthKit.Quantity;
  events?: { type: number; startDate: Date; endDate: Date }[];
  metadata: Record<string, unknown>;
  sourceRevision: { source: { name: string; bundleIdentifier: string } };
  statistics: Record<string, Partial<HealthKit.QueryStatisticsResponse>>;
  routes: HealthKit.WorkoutRoute[];
}

interface StoredHeartRate {
  startDate: Date;
  endDate: Date;
  quantity: number;
  workoutUuid: string | null;
}

function createState() {
  return {
    isAvailable: true,
    hasRequested: false,
    isReadAllowed: true,
    isLocked: false,
    unavailableTypes: [] as string[],
    authorizationRequests: [] as { toRead?: readonly string[]; toShare?: readonly string[] }[],
    workouts: [] as StoredWorkout[],
    deletedUuids: [] as string[],
    heartRates: [] as StoredHeartRate[],
    openProxyCount: 0,
  };
}

export const healthKit = createState();

export function resetHealthKit(): void {
  Object.assign(healthKit, createState());
}

/** A denied read is empty; an unrequested one and a locked phone are errors. */
function readSamples<Sample>(samples: Sample[]): Sample[] {
  if (!healthKit.hasRequested) throw new Error('Authorization not determined');
  if (healthKit.isLocked) throw new Error('Protected health data is inaccessible');
  return healthKit.isReadAllowed ? samples : [];
}

function applyLimit<Sample>(samples: Sample[], limit: number): Sample[] {
  return limit > 0 ? samples.slice(0, limit) : samples;
}

function createProxy({ statistics, routes, ...sample }: StoredWorkout) {
  const { proxy, revoke } = Proxy.revocable(
    {
      ...sample,
      getWorkoutRoutes: async () => routes,
      async getStatistic(type: string) {
        if (healthKit.unavailableTypes.includes(type))
          throw new Error(`Failed to initialize ${type}`);
        return statistics[type];
      },
      dispose() {
        healthKit.openProxyCount -= 1;
        revoke();
      },
    },
    {},
  );
  healthKit.openProxyCount += 1;
  return proxy;
}

function findWorkouts({ uuid, OR }: HealthKit.FilterForWorkouts = {}): StoredWorkout[] {
  return readSamples(healthKit.workouts).filter(
    (workout) =>
      (uuid === undefined || workout.uuid === uuid) &&
      (OR?.some((filter) => filter.workoutActivityType === workout.workoutActivityType) ?? true),
  );
}

export const isHealthDataAvailable = () => healthKit.isAvailable;

export const isObjectTypeAvailable = (type: string) => !healthKit.unavailableTypes.includes(type);

export async function getRequestStatusForAuthorization() {
  return healthKit.hasRequested
    ? AuthorizationRequestStatus.unnecessary
    : AuthorizationRequestStatus.shouldRequest;
}

/** Resolves with true after a denial too. */
export async function requestAuthorization(request: { toRead?: string[]; toShare?: string[] }) {
  healthKit.authorizationRequests.push(request);
  healthKit.hasRequested = true;
  return true;
}

export async function queryWorkoutSamples({ filter, limit }: HealthKit.WorkoutQueryOptions) {
  return applyLimit(findWorkouts(filter), limit).map(createProxy);
}

export async function queryWorkoutSamplesWithAnchor(
  options: HealthKit.WorkoutQueryOptionsWithAnchor,
) {
  const offset = Number(options.anchor ?? 0);
  const entries = [...healthKit.deletedUuids, ...findWorkouts(options.filter)];
  const page = applyLimit(entries.slice(offset), options.limit);
  return {
    workouts: page.filter((entry) => typeof entry !== 'string').map(createProxy),
    deletedSamples: page.filter((entry) => typeof entry === 'string').map((uuid) => ({ uuid })),
    newAnchor: String(offset + page.length),
  };
}

export async function queryQuantitySamples(
  _type: string,
  options: HealthKit.QueryOptionsWithSortOrderAndUnit,
) {
  const { filter: { workout, date } = {}, limit, ascending = false, unit = 'count/s' } = options;
  const samples = readSamples(healthKit.heartRates)
    .filter(({ workoutUuid }) => !workout || workout.uuid === workoutUuid)
    .filter(({ startDate }) => !date?.endDate || startDate <= date.endDate)
    .filter(({ endDate }) => !date?.startDate || endDate >= date.startDate)
    .sort((a, b) => (ascending ? 1 : -1) * (a.startDate.getTime() - b.startDate.getTime()));
  return applyLimit(samples, limit).map(({ startDate, endDate, quantity }) => ({
    startDate,
    endDate,
    unit,
    quantity: unit === 'count/min' ? quantity : quantity / 60,
  }));
}
