import { waitFor } from '@testing-library/react-native';

import type { Services } from '@/platform/Services';
import { buildRoute, START } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { createImportedServices, listActivityIds, runImport } from '@test/importedServices';

import { loadActivityDetails } from '../loadActivityDetails';
import { getActivityCache } from './ActivityCache';

const workout = buildFakeWorkout({ start: START, route: buildRoute() });

function executeSql(services: Services, sql: string): Promise<void> {
  return getActivityCache(services).run((connection) => connection.execAsync(sql));
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a corrupt file is rebuilt at launch', async () => {
  const services = await createImportedServices({ workouts: [workout] });
  services.cacheDatabase.corruptFile();
  const relaunched = createTestServices(services);

  await runImport(relaunched);

  expect(await listActivityIds(relaunched)).toEqual([workout.id]);
});

test('a corrupt row that the list meets starts an import by itself', async () => {
  const services = await createImportedServices({ workouts: [workout] });
  await executeSql(services, "UPDATE activities SET summaryJson = '{'");

  await waitFor(async () => expect(await listActivityIds(services)).toEqual([workout.id]));
});

test('a story whose cached route is corrupt opens with its route', async () => {
  const services = await createImportedServices({ workouts: [workout] });
  await loadActivityDetails(services, workout.id, { requestConsent: true });
  await executeSql(services, "UPDATE routes SET points = x'0102'");

  const { route } = await loadActivityDetails(services, workout.id, { requestConsent: true });

  expect(route).toEqual(workout.route);
});

test('a file with another schema version is replaced', async () => {
  const services = await createImportedServices({ workouts: [workout] });
  await executeSql(services, 'PRAGMA user_version = 999');

  expect(await listActivityIds(createTestServices(services))).toEqual([]);
});

test('an error other than corruption keeps the data', async () => {
  const services = await createImportedServices({ workouts: [workout] });

  const task = getActivityCache(services).run(() => Promise.reject(new Error('disk is full')));

  await expect(task).rejects.toThrow('disk is full');
  expect(await listActivityIds(services)).toEqual([workout.id]);
});
