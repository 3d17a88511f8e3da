import { getDayKey } from '@core/activity/localTime';
import { buildRoute, MINUTE_MS, START } from '@test/builders';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { addHealthConnectWorkout } from '@test/native/healthRecords';
import {
  createHealthConnectSource,
  healthDirectory,
  resetHealthConnectDevice,
} from '@test/native/healthSources';
import { healthConnect, type StoredSession } from '@test/native/mockHealthConnect';

import type { FakeWorkout } from '../../../../dev/fakes/FakeHealthSource';
import {
  HealthQuotaError,
  UNREACHABLE_LISTING,
  type HealthSource,
  type Workout,
} from '../HealthSource';

jest.mock('react-native-health-connect', () =>
  jest.requireActual('@test/native/mockHealthConnect'),
);

let source: HealthSource;

beforeEach(() => {
  resetHealthConnectDevice();
  source = createHealthConnectSource();
});

afterEach(() => jest.restoreAllMocks());

async function listWorkouts(): Promise<Workout[]> {
  return (await source.listWorkouts()).workouts;
}

async function storeAndList(
  workout: Partial<FakeWorkout> = {},
  overrides: Partial<StoredSession> = {},
): Promise<Workout[]> {
  addHealthConnectWorkout(buildFakeWorkout({ start: START, ...workout }), overrides);
  await source.requestAccess();
  return listWorkouts();
}

describe('access', () => {
  it('requests exactly the read types and no write type', async () => {
    await source.requestAccess();

    expect(healthConnect.requestedPermissions).toEqual(
      [
        'ExerciseSession',
        'Distance',
        'ElevationGained',
        'HeartRate',
        'ActiveCaloriesBurned',
        'ReadHealthDataHistory',
      ].map((recordType) => ({ accessType: 'read', recordType })),
    );
  });

  it('reports a declined dialog as denied', async () => {
    healthConnect.refusedTypes = ['ExerciseSession'];

    expect(await source.requestAccess()).toBe('denied');
  });

  it.each([
    [1, 'unsupported'],
    [2, 'updateRequired'],
  ])('reports the SDK status %i as %s, with an empty list', async (sdkStatus, expected) => {
    healthConnect.sdkStatus = sdkStatus;

    expect(await source.requestAccess()).toBe(expected);
    expect(await listWorkouts()).toEqual([]);
  });

  it('proves no deletion while the service is down', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await storeAndList();
    healthConnect.isServiceDown = true;

    expect(await source.listWorkouts()).toEqual(UNREACHABLE_LISTING);
  });

  it('deletes its session index when access is withdrawn', async () => {
    await storeAndList();
    healthConnect.grantedTypes = [];
    await listWorkouts();

    expect(healthDirectory.list()).toEqual([]);
  });

  it('initializes the client when a route is the first read after a launch', async () => {
    const [workout] = await storeAndList({ route: buildRoute() });
    healthConnect.isInitialized = false;

    const result = await createHealthConnectSource().getRoute(workout, { requestConsent: false });

    expect(result).toEqual({ status: 'loaded', points: buildRoute() });
  });
});

describe('types', () => {
  it.each([
    ['running', 56, 'run'],
    ['treadmill running', 57, 'run'],
    ['hiking', 37, 'hike'],
    ['walking', 79, 'hike'],
    ['biking', 8, 'ride'],
    ['stationary biking', 9, 'ride'],
    ['skiing', 61, 'snow'],
    ['snowboarding', 62, 'snow'],
  ])('imports %s (%i) as %s', async (_name, exerciseType, sport) => {
    expect(await storeAndList({}, { exerciseType })).toMatchObject([{ sport }]);
  });

  it('ignores swimming', async () => {
    expect(await storeAndList({}, { exerciseType: 74 })).toEqual([]);
  });

  it('drops a workout whose type was changed to one that is not imported', async () => {
    await storeAndList();

    expect(await storeAndList({ revision: '2' }, { exerciseType: 74 })).toEqual([]);
  });
});

describe('listing', () => {
  it('puts 2025-07-05T23:44Z at UTC+2 on 6 July', async () => {
    const [{ start, utcOffsetMinutes }] = await storeAndList(
      { start: Date.parse('2025-07-05T23:44Z') },
      { startZoneOffset: { id: '+02:00', totalSeconds: 7200 } },
    );

    expect(getDayKey({ start, utcOffsetMinutes: utcOffsetMinutes ?? NaN })).toBe('2025-07-06');
  });

  it('changes the revision of an edited workout', async () => {
    const [before] = await storeAndList();
    const [after] = await storeAndList({ revision: '2' });

    expect(after.revision).not.toBe(before.revision);
  });

  it('changes the revision when distance is granted later', async () => {
    healthConnect.refusedTypes = ['Distance'];
    const [before] = await storeAndList();
    healthConnect.grantedTypes.push('Distance');

    expect((await listWorkouts())[0].revision).not.toBe(before.revision);
  });
});

describe('read quota', () => {
  it('rejects totals, routes and heart rate with HealthQuotaError', async () => {
    const [workout] = await storeAndList();
    healthConnect.remainingReadCount = 0;

    await expect(source.getTotals(workout)).rejects.toThrow(HealthQuotaError);
    await expect(source.getRoute(workout, { requestConsent: true })).rejects.toThrow(
      HealthQuotaError,
    );
    await expect(source.getHeartRate(workout)).rejects.toThrow(HealthQuotaError);
  });
});

describe('totals and heart rate', () => {
  it('does not add the distance that another app saved for the same hour', async () => {
    addHealthConnectWorkout(
      buildFakeWorkout({ id: 'other', start: START, sourceName: 'com.example.other' }),
    );
    const [workout] = await storeAndList();

    expect((await source.getTotals(workout)).distanceM).toBe(10_000);
  });

  it('returns the other totals when heart rate is not granted', async () => {
    healthConnect.refusedTypes = ['HeartRate'];
    const [workout] = await storeAndList();

    expect(await source.getTotals(workout)).toMatchObject({ distanceM: 10_000, avgHrBpm: null });
  });

  it('postpones a read in the background instead of reporting missing totals', async () => {
    const [workout] = await storeAndList();
    healthConnect.isInBackground = true;

    await expect(source.getTotals(workout)).rejects.toThrow(HealthQuotaError);
  });

  it('uses another app’s heart rate when the recording app saved none', async () => {
    const heartRate = [{ t: START + MINUTE_MS, bpm: 131 }];
    addHealthConnectWorkout(
      buildFakeWorkout({ id: 'band', start: START, sourceName: 'com.example.band', heartRate }),
      { exerciseType: 0 },
    );
    const [workout] = await storeAndList();

    expect(await source.getHeartRate(workout)).toEqual(heartRate);
  });
});

describe('route consent', () => {
  const route = buildRoute();
  let workout: Workout;

  beforeEach(async () => {
    healthConnect.hasAllRoutesPermission = false;
    [workout] = await storeAndList({ route });
  });

  it('shows no dialog unless asked to', async () => {
    expect(await source.getRoute(workout, { requestConsent: false })).toEqual({
      status: 'consentRequired',
    });
    expect(healthConnect.routeDialogCount).toBe(0);
  });

  it('returns the route after consent', async () => {
    expect(await source.getRoute(workout, { requestConsent: true })).toEqual({
      status: 'loaded',
      points: route,
    });
  });

  it('still requires consent after a refusal', async () => {
    healthConnect.grantsRouteConsent = false;

    expect(await source.getRoute(workout, { requestConsent: true })).toEqual({
      status: 'consentRequired',
    });
  });

  it('shows one dialog at a time', async () => {
    const requestRoute = () => source.getRoute(workout, { requestConsent: true });

    expect(await Promise.all([requestRoute(), requestRoute()])).toMatchObject([
      { status: 'loaded' },
      { status: 'loaded' },
    ]);
  });
});
