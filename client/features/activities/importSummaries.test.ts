import { getDayKey, toDeviceTime } from '@core/activity/localTime';
import { buildRoute, DAY_MS, HOUR_MS, MINUTE_MS, START } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildFakeWorkout } from '@test/fakeBuilders';
import {
  createImportedServices,
  listActivities,
  listActivityIds,
  runImport,
} from '@test/importedServices';

import { listMonthActivities } from './cache/activityReads';
import { importSummaries } from './importSummaries';

const older = buildFakeWorkout({ id: 'older', start: START });
const newer = buildFakeWorkout({ id: 'newer', start: START + DAY_MS });

describe('a first import', () => {
  test('lists the workouts newest first', async () => {
    const services = await createImportedServices({ workouts: [older, newer] });

    expect(await listActivityIds(services)).toEqual(['newer', 'older']);
  });

  test('reads no route and no heart rate for a workout with a recorded distance', async () => {
    const services = createTestServices({ workouts: [{ ...older, route: buildRoute() }] });
    const getRoute = jest.spyOn(services.health, 'getRoute');
    const getHeartRate = jest.spyOn(services.health, 'getHeartRate');

    await runImport(services);

    expect(getRoute).not.toHaveBeenCalled();
    expect(getHeartRate).not.toHaveBeenCalled();
  });

  test('subtracts the recorded pauses from durationS', async () => {
    const pauses = [{ start: START + 10 * MINUTE_MS, end: START + 25 * MINUTE_MS }];
    const services = await createImportedServices({ workouts: [{ ...older, pauses }] });

    expect(await listActivities(services)).toMatchObject([{ durationS: 45 * 60 }]);
  });

  test('keeps a place name with quotes and SQL as text', async () => {
    const placeName = `Côte d'Azur"); DROP TABLE activities; -- 🏔`;
    const services = await createImportedServices({ workouts: [{ ...older, placeName }] });

    expect(await listActivities(services)).toMatchObject([{ placeName }]);
  });

  test('treats a blank place name as absent', async () => {
    const services = await createImportedServices({ workouts: [{ ...older, placeName: ' ' }] });

    expect(await listActivities(services)).toMatchObject([{ placeName: null }]);
  });

  test.each([
    ['an end before its start', { end: START - HOUR_MS }],
    ['a start that is not a number', { start: NaN }],
    ['an infinite end', { end: Infinity }],
  ])('skips a workout with %s and imports the others', async (_description, overrides) => {
    const services = await createImportedServices({
      workouts: [{ ...older, ...overrides }, newer],
    });

    expect(await listActivityIds(services)).toEqual(['newer']);
  });

  test('imports a workout once when the store lists it twice', async () => {
    const services = await createImportedServices({ workouts: [older, older] });

    expect(await listActivityIds(services)).toEqual(['older']);
  });
});

describe('the local day', () => {
  test("follows the workout's time zone", async () => {
    const workout = buildFakeWorkout({
      start: Date.parse('2025-07-05T23:44Z'),
      utcOffsetMinutes: 120,
    });
    const services = await createImportedServices({ workouts: [workout] });

    expect((await listActivities(services)).map(getDayKey)).toEqual(['2025-07-06']);
  });

  test('decides the month', async () => {
    const workout = buildFakeWorkout({
      start: Date.parse('2025-07-31T23:44Z'),
      utcOffsetMinutes: 120,
    });
    const services = await createImportedServices({ workouts: [workout] });

    expect(await listMonthActivities(services, '2025-08')).toHaveLength(1);
  });

  test("follows the phone's time zone when the workout has none", async () => {
    const workouts = [{ ...older, utcOffsetMinutes: null }];
    const services = await createImportedServices({ workouts });

    expect(await listActivities(services)).toMatchObject([toDeviceTime(START)]);
  });
});

describe('a refresh', () => {
  test('updates a changed workout by its id', async () => {
    const services = await createImportedServices({ workouts: [older] });
    services.health.workouts = [{ ...older, revision: '2', placeName: 'Vaduz' }];

    await runImport(services);

    expect(await listActivities(services)).toMatchObject([{ id: 'older', placeName: 'Vaduz' }]);
  });

  test('removes a workout that is gone from the store', async () => {
    const services = await createImportedServices({ workouts: [older, newer] });
    services.health.workouts = [newer];

    await runImport(services);

    expect(await listActivityIds(services)).toEqual(['newer']);
  });

  test('keeps an unlisted workout that started before completeSince', async () => {
    const services = await createImportedServices({ workouts: [older, newer] });
    services.health.workouts = [];
    services.health.completeSince = START + HOUR_MS;

    await runImport(services);

    expect(await listActivityIds(services)).toEqual(['older']);
  });

  test('empties the list when access is withdrawn', async () => {
    const services = await createImportedServices({ workouts: [older] });
    services.health.access = 'denied';

    await runImport(services);

    expect(await listActivityIds(services)).toEqual([]);
  });

  test('that fails between its writes leaves the previous list whole', async () => {
    const services = createTestServices({ workouts: [older] });
    const connection = await services.cacheDatabase.open();
    jest.spyOn(services.cacheDatabase, 'open').mockResolvedValue(connection);
    await importSummaries(services);
    services.health.workouts = [newer];
    await connection.execAsync(
      "CREATE TRIGGER fail BEFORE INSERT ON activities BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );

    await expect(importSummaries(services)).rejects.toThrow('disk full');

    expect(await listActivityIds(services)).toEqual(['older']);
  });
});
