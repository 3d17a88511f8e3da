import { buildRoute, DAY_MS, HOUR_MS, START } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { createImportedServices, listActivities, runImport } from '@test/importedServices';

import { getActivityImporter } from './ActivityImporter';
import { loadActivityPreview } from './loadActivityPreview';

const NO_TOTALS = { distanceM: null, ascentM: null, avgHrBpm: null, maxHrBpm: null };

/** Health Connect lists workouts without totals, so each of these costs one more read. */
function createHealthConnectServices(workoutCount: number) {
  const workouts = Array.from({ length: workoutCount }, (_, index) =>
    buildFakeWorkout({ id: `workout-${index}`, start: START - index * DAY_MS }),
  );
  const services = createTestServices({ workouts });
  services.health.storeName = 'healthConnect';
  return services;
}

async function listDistances(services: ReturnType<typeof createTestServices>) {
  return (await listActivities(services)).map(({ distanceM }) => distanceM);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('totals', () => {
  test("the store's distance wins over the route's", async () => {
    const route = buildRoute({ distanceM: 9000 });
    const services = await createImportedServices({
      workouts: [buildFakeWorkout({ start: START, route })],
    });

    await loadActivityPreview(services, 'workout-1');

    expect(await listDistances(services)).toEqual([10_000]);
  });

  test.each([null, 0, -1, NaN])('a distance of %p is derived from the route', async (distanceM) => {
    const totals = { ...NO_TOTALS, distanceM };
    const route = buildRoute({ distanceM: 9000 });

    const services = await createImportedServices({
      workouts: [buildFakeWorkout({ start: START, totals, route })],
    });

    expect(await listDistances(services)).toEqual([expect.closeTo(9000, 0)]);
  });

  test('an ascent of 0 beside a distance of 0 is derived from the route', async () => {
    const totals = { ...NO_TOTALS, distanceM: 0, ascentM: 0 };
    const route = buildRoute().map((point, index) => ({ ...point, altM: index }));

    const services = await createImportedServices({
      workouts: [buildFakeWorkout({ start: START, totals, route })],
    });

    expect(await listActivities(services)).toMatchObject([{ ascentM: expect.closeTo(360) }]);
  });

  test('an ascent of 0 beside a recorded distance is kept', async () => {
    const totals = { ...NO_TOTALS, distanceM: 10_000, ascentM: 0 };

    const services = await createImportedServices({ workouts: [buildFakeWorkout({ totals })] });

    expect(await listActivities(services)).toMatchObject([{ ascentM: 0 }]);
  });

  test('an indoor workout with no distance imports with none', async () => {
    const workouts = [buildFakeWorkout({ totals: NO_TOTALS })];

    const services = await createImportedServices({ workouts });

    expect(await listActivities(services)).toMatchObject([{ distanceM: null, hasRoute: false }]);
  });

  test('a distance that syncs after a recent workout appears on refresh', async () => {
    const workout = buildFakeWorkout({ start: Date.now() - 2 * HOUR_MS });
    const services = createHealthConnectServices(0);
    services.health.workouts = [{ ...workout, totals: NO_TOTALS }];
    await runImport(services);
    services.health.workouts = [workout];

    await runImport(services);

    expect(await listDistances(services)).toEqual([10_000]);
  });
});

describe('a long import', () => {
  test('lists the workouts before their totals are read', async () => {
    const services = createHealthConnectServices(2);
    jest.spyOn(services.health, 'getTotals').mockReturnValue(new Promise(() => {}));

    await getActivityImporter(services).start().summaries;

    expect(await listDistances(services)).toEqual([null, null]);
  });

  test('publishes its progress while it runs', async () => {
    const services = createHealthConnectServices(3);
    const importer = getActivityImporter(services);
    const completedCounts = new Set<number>();
    importer.subscribe(() => completedCounts.add(importer.getStatus().completedCount));
    let now = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));

    await runImport(services);

    expect([...completedCounts]).toEqual([0, 1, 2, 3]);
  });

  test('stops at the read quota with the newest workouts done', async () => {
    const services = createHealthConnectServices(3);
    services.health.remainingReadCount = 3;

    await runImport(services);

    expect(await listDistances(services)).toEqual([10_000, 10_000, null]);
    expect(getActivityImporter(services).getStatus()).toEqual({
      state: 'quotaExceeded',
      completedCount: 2,
      totalCount: 3,
    });
  });

  test('resumes after a relaunch without repeating a read', async () => {
    const services = createHealthConnectServices(3);
    services.health.remainingReadCount = 3;
    await runImport(services);
    services.health.remainingReadCount = 2;
    const relaunched = createTestServices(services);

    await runImport(relaunched);

    expect(await listDistances(relaunched)).toEqual([10_000, 10_000, 10_000]);
  });

  test('is taken over by a newer run without repeating a read', async () => {
    const services = createHealthConnectServices(3);
    const getTotals = jest.spyOn(services.health, 'getTotals');
    await getActivityImporter(services).start().summaries;

    await runImport(services);

    expect(getTotals).toHaveBeenCalledTimes(3);
  });
});

describe('a failed read', () => {
  test('of one workout does not fail the import', async () => {
    const services = createHealthConnectServices(2);
    jest.spyOn(services.health, 'getTotals').mockRejectedValueOnce(new Error('Unreadable record'));

    await runImport(services);

    expect(await listDistances(services)).toEqual([null, 10_000]);
    expect(getActivityImporter(services).getStatus().state).toBe('complete');
  });

  test('of one workout is repeated by the next import', async () => {
    const services = createHealthConnectServices(1);
    jest.spyOn(services.health, 'getTotals').mockRejectedValueOnce(new Error('Unreadable record'));
    await runImport(services);

    await runImport(services);

    expect(await listDistances(services)).toEqual([10_000]);
  });

  test('of the listing is published and keeps the list', async () => {
    const services = await createImportedServices({ workouts: [buildFakeWorkout()] });
    jest.spyOn(services.health, 'listWorkouts').mockRejectedValue(new Error('Store crashed'));

    await getActivityImporter(services).start().summaries;

    expect(getActivityImporter(services).getStatus().state).toBe('failed');
    expect(await listDistances(services)).toEqual([10_000]);
  });
});
