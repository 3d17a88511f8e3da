import type { Services } from '@/platform/Services';
import { buildRoute, HOUR_MS, MINUTE_MS, START } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { createImportedServices } from '@test/importedServices';

import { ActivityNotFoundError } from './errors';
import { loadActivityDetails } from './loadActivityDetails';

const route = buildRoute();
const heartRate = [
  { t: START + MINUTE_MS, bpm: 120 },
  { t: START + HOUR_MS, bpm: 160 },
];
const workout = buildFakeWorkout({ start: START, route, heartRate });

function openStory(services: Services) {
  return loadActivityDetails(services, workout.id, { requestConsent: true });
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('returns the recorded samples', async () => {
  const services = await createImportedServices({ workouts: [workout] });

  expect(await openStory(services)).toMatchObject({ route, heartRate });
});

test('a second opening reads nothing from the health store', async () => {
  const services = await createImportedServices({ workouts: [workout] });
  const details = await openStory(services);
  services.health.remainingReadCount = 0;

  expect(await openStory(createTestServices(services))).toEqual(details);
});

test('route parts of 100, 100 and 40 points give 240 points in time order', async () => {
  const points = route.slice(0, 240);
  const parts = [...points.slice(200), ...points.slice(0, 100), ...points.slice(100, 200)];
  const services = await createImportedServices({ workouts: [{ ...workout, route: parts }] });

  expect((await openStory(services)).route).toEqual(points);
});

test('derives the heart-rate totals that the store lacks', async () => {
  const services = await createImportedServices({ workouts: [workout] });

  expect((await openStory(services)).activity.maxHrBpm).toBe(160);
});

test('reads the totals that the import has not reached', async () => {
  const services = createTestServices({
    workouts: [{ ...workout, route: buildRoute({ distanceM: 9000 }) }],
  });
  services.health.storeName = 'healthConnect';

  expect((await openStory(services)).activity.distanceM).toBe(10_000);
});

test('finds a route and a heart rate that synced after the last opening', async () => {
  const services = await createImportedServices({
    workouts: [{ ...workout, route: [], heartRate: [] }],
  });
  await openStory(services);
  services.health.workouts = [workout];

  expect(await openStory(services)).toMatchObject({ route, heartRate });
});

test('plays without heart rate when it cannot be read', async () => {
  const services = await createImportedServices({ workouts: [workout] });
  jest.spyOn(services.health, 'getHeartRate').mockRejectedValue(new Error('Unreadable samples'));

  expect(await openStory(services)).toMatchObject({ route, heartRate: [] });
});

test('rejects when the route has never been read and cannot be', async () => {
  const services = await createImportedServices({ workouts: [workout] });
  services.health.remainingReadCount = 0;

  await expect(openStory(services)).rejects.toThrow('remainingReadCount');
});

test('rejects for a workout that is not in the store', async () => {
  await expect(openStory(createTestServices())).rejects.toThrow(ActivityNotFoundError);
});

test('does not report a workout as gone when the store could not be listed', async () => {
  const services = createTestServices({ workouts: [workout] });
  services.health.remainingReadCount = 0;

  await expect(openStory(services)).rejects.toThrow('state=quotaExceeded');
});

describe('a route that needs consent', () => {
  async function createConsentServices() {
    const services = await createImportedServices({ workouts: [workout] });
    services.health.isRouteConsentRequired = true;
    return services;
  }

  test('is cached once the user consents', async () => {
    const services = await createConsentServices();
    await openStory(services);

    const details = await loadActivityDetails(services, workout.id, { requestConsent: false });

    expect(details).toMatchObject({ route, isRouteConsentRequired: false });
  });

  test('is reported when the user refuses', async () => {
    const services = await createConsentServices();
    services.health.grantsRouteConsent = false;

    expect(await openStory(services)).toMatchObject({ route: [], isRouteConsentRequired: true });
  });
});
