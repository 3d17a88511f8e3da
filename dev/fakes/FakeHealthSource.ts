import {
  EMPTY_TOTALS,
  HealthQuotaError,
  type HealthAccess,
  type HealthSource,
  type RouteResult,
  type Workout,
  type WorkoutListing,
  type WorkoutReference,
} from '@/platform/health/HealthSource';
import type { ActivityTotals, HrSample, RoutePoint, Timestamp } from '@core/activity/types';

import { simulateLatency } from './simulateLatency';

export interface FakeWorkout extends Workout {
  totals: ActivityTotals;
  route: RoutePoint[];
  heartRate: HrSample[];
}

export type FakeHealthOptions = Partial<
  Pick<
    FakeHealthSource,
    | 'storeName'
    | 'workouts'
    | 'access'
    | 'accessAfterRequest'
    | 'completeSince'
    | 'isRouteConsentRequired'
    | 'grantsRouteConsent'
    | 'remainingReadCount'
    | 'latencyMs'
    | 'onAccessChange'
  >
>;

/** An in-memory health store. Its public fields can be changed at any time. */
export class FakeHealthSource implements HealthSource {
  /** `healthConnect` lists workouts without totals, as the real store does. */
  storeName: HealthSource['storeName'] = 'appleHealth';
  workouts: FakeWorkout[] = [];
  access: HealthAccess = 'granted';
  /** The user's answer to the permission dialog. */
  accessAfterRequest: HealthAccess = 'granted';
  completeSince: Timestamp | null = null;
  isRouteConsentRequired = false;
  /** The user's answer to the route consent dialog. */
  grantsRouteConsent = true;
  /** Reads throw `HealthQuotaError` once this reaches 0. */
  remainingReadCount = Infinity;
  latencyMs = 0;
  onAccessChange?: (access: HealthAccess) => Promise<void>;

  constructor(options: FakeHealthOptions = {}) {
    Object.assign(this, options);
  }

  async getAccess(): Promise<HealthAccess> {
    return this.access;
  }

  async requestAccess(): Promise<HealthAccess> {
    if (this.access === 'undetermined' || this.access === 'denied') {
      this.access = this.accessAfterRequest;
      await this.onAccessChange?.(this.access);
    }
    return this.access;
  }

  async listWorkouts(): Promise<WorkoutListing> {
    await this.simulateRead();
    const workouts = this.getReadableWorkouts().map((workout) => this.toSummary(workout));
    return { workouts, completeSince: this.completeSince };
  }

  async getTotals({ id }: WorkoutReference): Promise<ActivityTotals> {
    const workout = await this.readWorkout(id);
    return workout?.totals ?? EMPTY_TOTALS;
  }

  async getRoute(
    { id }: WorkoutReference,
    { requestConsent }: { requestConsent: boolean },
  ): Promise<RouteResult> {
    const points = (await this.readWorkout(id))?.route ?? [];
    const hasConsent = !this.isRouteConsentRequired || (requestConsent && this.grantsRouteConsent);
    if (points.length > 0 && !hasConsent) return { status: 'consentRequired' };
    return { status: 'loaded', points };
  }

  async getHeartRate({ id, start, end }: WorkoutReference): Promise<HrSample[]> {
    const samples = (await this.readWorkout(id))?.heartRate ?? [];
    return samples.filter(({ t }) => t >= start && t <= end);
  }

  private getReadableWorkouts(): FakeWorkout[] {
    return this.access === 'granted' || this.access === 'requested' ? this.workouts : [];
  }

  private async readWorkout(id: string): Promise<FakeWorkout | undefined> {
    await this.simulateRead();
    return this.getReadableWorkouts().find((workout) => workout.id === id);
  }

  private async simulateRead(): Promise<void> {
    if (this.latencyMs > 0) await simulateLatency(this.latencyMs);
    if (this.remainingReadCount <= 0) throw new HealthQuotaError('remainingReadCount is 0');
    this.remainingReadCount -= 1;
  }

  /** Copies field by field, because a fixture generates `route` and `heartRate` on first access. */
  private toSummary(workout: FakeWorkout): Workout {
    return {
      id: workout.id,
      revision: workout.revision,
      sport: workout.sport,
      start: workout.start,
      end: workout.end,
      utcOffsetMinutes: workout.utcOffsetMinutes,
      pauses: workout.pauses,
      totals: this.storeName === 'appleHealth' ? workout.totals : null,
      placeName: workout.placeName,
      recordedWeather: workout.recordedWeather,
      sourceName: workout.sourceName,
    };
  }
}
