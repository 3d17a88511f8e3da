import { SPORTS } from '@core/activity/types';
import { buildRoute, DAY_MS, MINUTE_MS, START } from '@test/builders';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { addHealthConnectWorkout, addHealthKitWorkout } from '@test/native/healthRecords';
import { createHealthConnectSource, resetHealthConnectDevice } from '@test/native/healthSources';
import { healthConnect, writeSession } from '@test/native/mockHealthConnect';
import { healthKit, resetHealthKit } from '@test/native/mockHealthKit';

import { HealthKitSource } from './healthKit/HealthKitSource';
import { EMPTY_TOTALS, type HealthSource, type Workout } from './HealthSource';
import { FakeHealthSource, type FakeWorkout } from '../../../dev/fakes/FakeHealthSource';

jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('@test/native/mockHealthKit'),
);
jest.mock('react-native-health-connect', () =>
  jest.requireActual('@test/native/mockHealthConnect'),
);

/** A source on an empty store whose access has not been requested. */
interface Harness {
  source: HealthSource;
  addWorkout(workout: FakeWorkout): void;
  deleteWorkout(id: string): void;
  /** Makes the user decline the permission dialog. */
  refuseAccess(): void;
}

function createFakeHarness(): Harness {
  const source = new FakeHealthSource({ access: 'undetermined' });
  return {
    source,
    addWorkout: (workout) => source.workouts.push(workout),
    deleteWorkout: (id) =>
      (source.workouts = source.workouts.filter((workout) => workout.id !== id)),
    refuseAccess: () => (source.accessAfterRequest = 'denied'),
  };
}

function createHealthKitHarness(): Harness {
  resetHealthKit();
  return {
    source: new HealthKitSource(),
    addWorkout: addHealthKitWorkout,
    deleteWorkout: (id) =>
      (healthKit.workouts = healthKit.workouts.filter(({ uuid }) => uuid !== id)),
    refuseAccess: () => (healthKit.isReadAllowed = false),
  };
}

function createHealthConnectHarness(): Harness {
  resetHealthConnectDevice();
  return {
    source: createHealthConnectSource(),
    addWorkout: addHealthConnectWorkout,
    deleteWorkout: (id) => writeSession(id, null),
    refuseAccess: () => (healthConnect.refusedTypes = ['ExerciseSession']),
  };
}

const NO_CONSENT = { requestConsent: false };

describe.each([
  ['FakeHealthSource', createFakeHarness],
  ['HealthKitSource', createHealthKitHarness],
  ['HealthConnectSource', createHealthConnectHarness],
])('the HealthSource contract: %s', (_name, createHarness) => {
  let harness: Harness;
  let source: HealthSource;

  beforeEach(() => {
    harness = createHarness();
    source = harness.source;
  });

  /** Stores the workouts, grants access, and returns the listing. */
  async function storeAndList(...workouts: Partial<FakeWorkout>[]): Promise<Workout[]> {
    workouts.forEach((overrides) =>
      harness.addWorkout(buildFakeWorkout({ start: START, ...overrides })),
    );
    await source.requestAccess();
    return (await source.listWorkouts()).workouts;
  }

  it('reports undetermined access before the first request', async () => {
    expect(await source.getAccess()).toBe('undetermined');
  });

  it('lists nothing before access is requested', async () => {
    harness.addWorkout(buildFakeWorkout());

    expect((await source.listWorkouts()).workouts).toEqual([]);
  });

  it('lists nothing after a denial', async () => {
    harness.refuseAccess();

    expect(await storeAndList({})).toEqual([]);
  });

  it('lists a workout with its times, pauses, time zone and source', async () => {
    const expected = {
      id: 'a',
      start: START,
      end: START + 45 * MINUTE_MS,
      pauses: [{ start: START + 10 * MINUTE_MS, end: START + 15 * MINUTE_MS }],
      utcOffsetMinutes: -420,
      sourceName: 'com.example.tracker',
    };

    expect(await storeAndList(expected)).toMatchObject([expected]);
  });

  it.each(SPORTS)('lists the sport %s', async (sport) => {
    expect(await storeAndList({ sport })).toMatchObject([{ sport }]);
  });

  it('gives a null offset for a workout without a time zone', async () => {
    expect(await storeAndList({ utcOffsetMinutes: null })).toMatchObject([
      { utcOffsetMinutes: null },
    ]);
  });

  it('lists a history of 1,100 workouts completely', async () => {
    const history = Array.from({ length: 1100 }, (_, index) => ({
      id: `w${index}`,
      start: START - index * DAY_MS,
    }));

    const ids = (await storeAndList(...history)).map(({ id }) => id);

    expect(ids.sort()).toEqual(history.map(({ id }) => id).sort());
  });

  it('keeps the revision of an unchanged workout', async () => {
    const [{ revision }] = await storeAndList({});

    expect((await source.listWorkouts()).workouts).toMatchObject([{ revision }]);
  });

  it('lists a workout that was added since the last listing', async () => {
    await storeAndList({ id: 'a' });
    harness.addWorkout(buildFakeWorkout({ id: 'b', start: START + DAY_MS }));

    expect((await source.listWorkouts()).workouts).toHaveLength(2);
  });

  it('proves the deletion of the oldest workout', async () => {
    await storeAndList({ id: 'oldest' }, { id: 'newest', start: START + DAY_MS });
    harness.deleteWorkout('oldest');

    const { workouts, completeSince } = await source.listWorkouts();

    expect(workouts).toMatchObject([{ id: 'newest' }]);
    expect(completeSince ?? -Infinity).toBeLessThanOrEqual(START);
  });

  it('returns the recorded totals in meters and beats per minute', async () => {
    const totals = { distanceM: 10_234.5, ascentM: 87, avgHrBpm: 148, maxHrBpm: 176 };
    const [workout] = await storeAndList({ totals });

    expect(await source.getTotals(workout)).toEqual(totals);
  });

  it('returns null, not 0, for totals that were not recorded', async () => {
    const [workout] = await storeAndList({ totals: EMPTY_TOTALS });

    expect(await source.getTotals(workout)).toEqual(EMPTY_TOTALS);
  });

  it('returns the route, with null for a missing altitude or speed', async () => {
    const route = buildRoute().map((point, index) => ({
      ...point,
      altM: index === 0 ? null : 412.5,
    }));
    const [workout] = await storeAndList({ route });

    expect(await source.getRoute(workout, NO_CONSENT)).toEqual({ status: 'loaded', points: route });
  });

  it('returns an empty route for an indoor workout', async () => {
    const [workout] = await storeAndList({ route: [] });

    expect(await source.getRoute(workout, NO_CONSENT)).toEqual({ status: 'loaded', points: [] });
  });

  it('returns an empty route for a workout that was deleted after the listing', async () => {
    const [workout] = await storeAndList({ route: buildRoute() });
    harness.deleteWorkout(workout.id);

    expect(await source.getRoute(workout, NO_CONSENT)).toEqual({ status: 'loaded', points: [] });
  });

  it('returns every heart-rate sample of the workout in time order', async () => {
    const heartRate = Array.from({ length: 3600 }, (_, index) => ({
      t: START + index * 1000,
      bpm: 120 + (index % 40),
    }));
    const [workout] = await storeAndList({ heartRate });

    expect(await source.getHeartRate(workout)).toEqual(heartRate);
  });

  it('clips the heart rate to the workout', async () => {
    const inside = { t: START + MINUTE_MS, bpm: 140 };
    const heartRate = [
      { t: START - MINUTE_MS, bpm: 70 },
      inside,
      { t: START + 61 * MINUTE_MS, bpm: 90 },
    ];
    const [workout] = await storeAndList({ heartRate });

    expect(await source.getHeartRate(workout)).toEqual([inside]);
  });
});
