import type {
  ActivityTotals,
  HrSample,
  RecordedWeather,
  RoutePoint,
  Sport,
  TimeRange,
  Timestamp,
} from '@core/activity/types';

/** `requested` is all that HealthKit reveals: it never reports whether a read was granted. */
export type HealthAccess =
  'undetermined' | 'requested' | 'granted' | 'denied' | 'updateRequired' | 'unsupported';

/** A workout of one of the four sports, as the health store recorded it. */
export interface Workout extends TimeRange {
  id: string;
  /** Changes whenever the store's record changes. */
  revision: string;
  sport: Sport;
  /** Null when the store recorded no time zone. */
  utcOffsetMinutes: number | null;
  pauses: TimeRange[];
  /** Null when the store needs a separate read; see `HealthSource.getTotals`. */
  totals: ActivityTotals | null;
  placeName: string | null;
  recordedWeather: RecordedWeather | null;
  /** The recording app or device; on Android, a package name. */
  sourceName: string;
}

export interface WorkoutListing {
  workouts: Workout[];
  /** A workout that started earlier may exist without being listed. Null: the whole history. */
  completeSince: Timestamp | null;
}

export type WorkoutReference = Pick<Workout, 'id' | 'sport' | 'start' | 'end' | 'sourceName'>;

/** `points` is in time order, unfiltered, and empty for a workout with no route. */
export type RouteResult =
  { status: 'loaded'; points: RoutePoint[] } | { status: 'consentRequired' };

/** The store cannot be read at present, as on a locked iPhone. No workout is known to be gone. */
export const UNREACHABLE_LISTING: WorkoutListing = { workouts: [], completeSince: Infinity };

/** The store is not accessible, so no workout may be kept. */
export const EMPTY_LISTING: WorkoutListing = { workouts: [], completeSince: null };

export const EMPTY_TOTALS: ActivityTotals = {
  distanceM: null,
  ascentM: null,
  avgHrBpm: null,
  maxHrBpm: null,
};

/** The read quota is exhausted, or the app is in the background; the same call succeeds later. */
export class HealthQuotaError extends Error {
  override name = 'HealthQuotaError';
}

/** Read-only access to the phone's health store. Every read may throw `HealthQuotaError`. */
export interface HealthSource {
  readonly storeName: 'appleHealth' | 'healthConnect';
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** A denied or unreachable store gives an empty list. */
  listWorkouts(): Promise<WorkoutListing>;
  getTotals(workout: WorkoutReference): Promise<ActivityTotals>;
  /** With `requestConsent`, the system may show its route consent dialog. */
  getRoute(workout: WorkoutReference, options: { requestConsent: boolean }): Promise<RouteResult>;
  /** Samples inside the workout, in time order. */
  getHeartRate(workout: WorkoutReference): Promise<HrSample[]>;
}
