import { getDayKey, toWallClockDate } from '@core/activity/localTime';
import { buildRoute, HOUR_MS, MINUTE_MS, START } from '@test/builders';
import { buildFakeWorkout } from '@test/fakeBuilders';
import {
  addHealthKitWorkout,
  buildHealthKitEvent,
  toHealthKitLocation,
} from '@test/native/healthRecords';
import { healthKit, resetHealthKit, type StoredWorkout } from '@test/native/mockHealthKit';

import { UNREACHABLE_LISTING, type Workout } from '../HealthSource';
import { HealthKitSource } from './HealthKitSource';

jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('@test/native/mockHealthKit'),
);

const PAUSE = 1;
const RESUME = 2;
const MOTION_PAUSED = 5;
const MOTION_RESUMED = 6;
const PAUSE_OR_RESUME_REQUEST = 8;
const CROSS_COUNTRY_DISTANCE = 'HKQuantityTypeIdentifierDistanceCrossCountrySkiing';

let source: HealthKitSource;

beforeEach(() => {
  resetHealthKit();
  source = new HealthKitSource();
});

async function storeAndList(overrides: Partial<StoredWorkout>, start = START): Promise<Workout[]> {
  addHealthKitWorkout(buildFakeWorkout({ start }), overrides);
  await source.requestAccess();
  return (await source.listWorkouts()).workouts;
}

function getTimeAt(minutes: number): number {
  return START + minutes * MINUTE_MS;
}

describe('access', () => {
  it('requests exactly the read types and no write type', async () => {
    await source.requestAccess();

    expect(healthKit.authorizationRequests).toEqual([
      {
        toRead: [
          'HKWorkoutTypeIdentifier',
          'HKWorkoutRouteTypeIdentifier',
          'HKQuantityTypeIdentifierHeartRate',
          'HKQuantityTypeIdentifierActiveEnergyBurned',
          'HKQuantityTypeIdentifierDistanceWalkingRunning',
          'HKQuantityTypeIdentifierDistanceCycling',
          'HKQuantityTypeIdentifierDistanceDownhillSnowSports',
          CROSS_COUNTRY_DISTANCE,
        ],
      },
    ]);
  });

  it('does not claim a grant, which iOS never reveals', async () => {
    expect(await source.requestAccess()).toBe('requested');
  });

  it('reports a device without HealthKit', async () => {
    healthKit.isAvailable = false;

    expect(await source.requestAccess()).toBe('unsupported');
  });

  it('proves no deletion while the phone is locked', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await storeAndList({});
    healthKit.isLocked = true;

    expect(await source.listWorkouts()).toEqual(UNREACHABLE_LISTING);
    warn.mockRestore();
  });
});

describe('types', () => {
  it.each([
    ['running', 37, 'run'],
    ['hiking', 24, 'hike'],
    ['walking', 52, 'hike'],
    ['cycling', 13, 'ride'],
    ['cross-country skiing', 60, 'snow'],
    ['downhill skiing', 61, 'snow'],
    ['snowboarding', 67, 'snow'],
  ])('imports %s (%i) as %s', async (_name, workoutActivityType, sport) => {
    expect(await storeAndList({ workoutActivityType })).toMatchObject([{ sport }]);
  });

  it('ignores swimming', async () => {
    expect(await storeAndList({ workoutActivityType: 46 })).toEqual([]);
  });

  it('imports an indoor workout', async () => {
    expect(
      await storeAndList({ metadata: { HKIndoorWorkout: true }, events: undefined }),
    ).toHaveLength(1);
  });
});

describe('local day', () => {
  async function readZonedStart(isoTime: string, HKTimeZone: string) {
    const [{ start, utcOffsetMinutes }] = await storeAndList(
      { metadata: { HKTimeZone } },
      Date.parse(isoTime),
    );
    return { start, utcOffsetMinutes: utcOffsetMinutes ?? NaN };
  }

  it('puts 2025-07-05T23:44Z in Berlin on 6 July', async () => {
    expect(getDayKey(await readZonedStart('2025-07-05T23:44Z', 'Europe/Berlin'))).toBe(
      '2025-07-06',
    );
  });

  it('reads 07:00Z in Rome in September as 09:00', async () => {
    expect(
      toWallClockDate(await readZonedStart('2025-09-14T07:00Z', 'Europe/Rome')).getUTCHours(),
    ).toBe(9);
  });

  it.each([
    ['Europe/Rome', 60],
    ['America/St_Johns', -210],
    ['GMT+0530', 330],
    ['Unknown/Zone', NaN],
  ])('converts %s in January to an offset of %d minutes', async (timeZone, expected) => {
    expect((await readZonedStart('2025-01-14T07:00Z', timeZone)).utcOffsetMinutes).toBe(expected);
  });
});

describe('pauses', () => {
  async function readPauses(timerMinutes: number, events: [type: number, minutes: number][]) {
    const [{ pauses }] = await storeAndList({
      duration: { quantity: timerMinutes * 60, unit: 's' },
      events: events.map(([type, minutes]) => buildHealthKitEvent(type, getTimeAt(minutes))),
    });
    return pauses.map(({ start, end }) => [(start - START) / MINUTE_MS, (end - START) / MINUTE_MS]);
  }

  it('ends a pause that was never resumed at the end of the workout', async () => {
    expect(await readPauses(50, [[PAUSE, 50]])).toEqual([[50, 60]]);
  });

  it('counts an auto-pause that stopped the timer', async () => {
    expect(
      await readPauses(55, [
        [MOTION_PAUSED, 10],
        [MOTION_RESUMED, 15],
      ]),
    ).toEqual([[10, 15]]);
  });

  it('ignores motion events that did not stop the timer', async () => {
    expect(
      await readPauses(60, [
        [MOTION_PAUSED, 10],
        [MOTION_RESUMED, 15],
      ]),
    ).toEqual([]);
  });

  it('merges an auto-pause that the user turned into a manual one', async () => {
    expect(
      await readPauses(50, [
        [MOTION_PAUSED, 10],
        [PAUSE, 12],
        [RESUME, 20],
      ]),
    ).toEqual([[10, 20]]);
  });

  it('ignores a request to pause', async () => {
    expect(await readPauses(60, [[PAUSE_OR_RESUME_REQUEST, 10]])).toEqual([]);
  });
});

describe('summaries', () => {
  it('falls back to the distance statistic without totalDistance', async () => {
    const statistics = {
      HKQuantityTypeIdentifierDistanceWalkingRunning: {
        sumQuantity: { quantity: 5021, unit: 'm' },
      },
    };

    expect(await storeAndList({ totalDistance: undefined, statistics })).toMatchObject([
      { totals: { distanceM: 5021 } },
    ]);
  });

  it('imports cross-country skiing before iOS 18, which lacks its distance type', async () => {
    healthKit.unavailableTypes = [CROSS_COUNTRY_DISTANCE];

    expect(await storeAndList({ workoutActivityType: 60, totalDistance: undefined })).toMatchObject(
      [{ totals: { distanceM: null } }],
    );
  });

  it('lists a workout whose statistics cannot be read', async () => {
    healthKit.unavailableTypes = ['HKQuantityTypeIdentifierHeartRate'];

    expect(await storeAndList({})).toMatchObject([{ totals: null }]);
  });

  it('reads the weather that the watch recorded', async () => {
    const metadata = {
      HKWeatherTemperature: { quantity: 0, unit: 'degC' },
      HKWeatherCondition: 12,
    };

    expect(await storeAndList({ metadata })).toMatchObject([
      { recordedWeather: { tempC: 0, condition: 'snow' } },
    ]);
  });

  it('reads the condition "none" as no weather', async () => {
    expect(await storeAndList({ metadata: { HKWeatherCondition: 0 } })).toMatchObject([
      { recordedWeather: null },
    ]);
  });

  it('continues past a page that holds only deletion records', async () => {
    healthKit.deletedUuids = Array.from({ length: 450 }, (_, index) => `deleted-${index}`);

    expect(await storeAndList({})).toHaveLength(1);
  });
});

describe('samples', () => {
  it('joins route parts of 100, 100 and 40 points into 240 points in time order', async () => {
    const route = buildRoute({ durationS: 239, intervalS: 1 });
    const parts = [route.slice(200), route.slice(0, 100), route.slice(100, 200)];
    const [workout] = await storeAndList({
      routes: parts.map((part) => ({ locations: part.map(toHealthKitLocation) })),
    });

    expect(route).toHaveLength(240);
    expect(await source.getRoute(workout)).toEqual({ status: 'loaded', points: route });
  });

  it('uses the heart rate recorded during a workout that links none', async () => {
    const date = new Date(getTimeAt(5));
    healthKit.heartRates.push({ startDate: date, endDate: date, quantity: 133, workoutUuid: null });
    const [workout] = await storeAndList({});

    expect(await source.getHeartRate(workout)).toEqual([{ t: getTimeAt(5), bpm: 133 }]);
  });

  it('puts a condensed heart-rate sample in the middle of its interval', async () => {
    const [workout] = await storeAndList({});
    healthKit.heartRates.push({
      startDate: new Date(START),
      endDate: new Date(START + HOUR_MS),
      quantity: 140,
      workoutUuid: workout.id,
    });

    expect(await source.getHeartRate(workout)).toEqual([{ t: getTimeAt(30), bpm: 140 }]);
  });

  it('disposes of every native proxy', async () => {
    const [workout] = await storeAndList({});
    await Promise.all([
      source.listWorkouts(),
      source.getTotals(workout),
      source.getRoute(workout),
      source.getHeartRate(workout),
    ]);

    expect(healthKit.openProxyCount).toBe(0);
  });
});
