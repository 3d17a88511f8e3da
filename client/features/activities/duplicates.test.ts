import { buildRoute, DAY_MS, HOUR_MS, MINUTE_MS, START } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { createImportedServices, listActivityIds, runImport } from '@test/importedServices';

import { listMonthActivities } from './cache/activityReads';
import { isSameWorkout } from './duplicates';

const watchRecord = buildFakeWorkout({ id: 'watch', start: START });
const appRecord = buildFakeWorkout({ id: 'app', start: START + 2000, end: START + HOUR_MS - 1000 });

describe('isSameWorkout', () => {
  test.each([
    [12, true],
    [13, false],
  ])('for hour-long runs that start %d min apart is %s', (delayMinutes, expected) => {
    const delayed = buildFakeWorkout({ start: START + delayMinutes * MINUTE_MS });

    expect(isSameWorkout(watchRecord, delayed)).toBe(expected);
  });

  test('is false for different sports', () => {
    expect(isSameWorkout(watchRecord, { ...watchRecord, sport: 'ride' })).toBe(false);
  });

  test('is false for a short workout inside a long one', () => {
    expect(isSameWorkout(watchRecord, { ...watchRecord, end: START + 5 * MINUTE_MS })).toBe(false);
  });
});

test('two records of a 10 km run give one row and a month total of 10 km', async () => {
  const services = await createImportedServices({ workouts: [watchRecord, appRecord] });

  expect(await listMonthActivities(services, '2025-09')).toMatchObject([{ distanceM: 10_000 }]);
});

test('three records of one workout give one row', async () => {
  const workouts = [watchRecord, appRecord, { ...appRecord, id: 'third' }];

  expect(await listActivityIds(await createImportedServices({ workouts }))).toEqual(['watch']);
});

test('lists the record with a route', async () => {
  const workouts = [watchRecord, { ...appRecord, route: buildRoute() }];

  expect(await listActivityIds(await createImportedServices({ workouts }))).toEqual(['app']);
});

test('lists the record whose route needs consent', async () => {
  const services = createTestServices({
    workouts: [watchRecord, { ...appRecord, route: buildRoute() }],
  });
  services.health.isRouteConsentRequired = true;

  await runImport(services);

  expect(await listActivityIds(services)).toEqual(['app']);
});

test('reads routes early for duplicates only', async () => {
  const single = buildFakeWorkout({ id: 'single', start: START + DAY_MS });
  const services = createTestServices({ workouts: [watchRecord, appRecord, single] });
  const getRoute = jest.spyOn(services.health, 'getRoute');

  await runImport(services);

  expect(getRoute.mock.calls.map(([{ id }]) => id).sort()).toEqual(['app', 'watch']);
});

test('lists the other record when the listed one is deleted', async () => {
  const services = await createImportedServices({ workouts: [watchRecord, appRecord] });
  services.health.workouts = [appRecord];

  await runImport(services);

  expect(await listActivityIds(services)).toEqual(['app']);
});
