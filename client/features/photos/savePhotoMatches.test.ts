import type { Services } from '@/platform/Services';
import { buildRoute, DAY_MS, HOUR_MS, MINUTE_MS, START } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildFakeAsset, buildFakeWorkout } from '@test/fakeBuilders';
import { createImportedServices, listActivityIds, runImport } from '@test/importedServices';

import { loadStoryMedia } from './loadStoryMedia';
import { savePhotoMatches } from './savePhotoMatches';

const workout = buildFakeWorkout({ start: START });
const assets = [
  buildFakeAsset({ id: 'early', takenAt: START + 10 * MINUTE_MS }),
  buildFakeAsset({ id: 'middle', takenAt: START + 30 * MINUTE_MS }),
  buildFakeAsset({ id: 'lunch', takenAt: START + 3 * HOUR_MS }),
];

function saveTicks(services: Services, ticks: Record<string, boolean>, activityId = workout.id) {
  const selectionById = new Map(Object.entries(ticks));
  return savePhotoMatches(services, activityId, { selectionById, coverAssetId: null });
}

async function listMediaIds(services: Services, activityId = workout.id): Promise<string[]> {
  return (await loadStoryMedia(services, activityId)).map(({ id }) => id);
}

/** Returns services in which the user has excluded `early` and added `lunch`. */
async function createEditedServices() {
  const services = await createImportedServices({ workouts: [workout], assets });
  await saveTicks(services, { early: false, lunch: true });
  return services;
}

test('an asset added from later in the day plays at the end', async () => {
  const media = await loadStoryMedia(await createEditedServices(), workout.id);

  expect(media.at(-1)).toMatchObject({ id: 'lunch', offsetS: 3600 });
});

test('a later save keeps the choices that it does not change', async () => {
  const services = await createEditedServices();

  await saveTicks(services, { middle: false });

  expect(await listMediaIds(services)).toEqual(['lunch']);
});

test("the user's cover wins", async () => {
  const services = await createEditedServices();

  await savePhotoMatches(services, workout.id, { selectionById: new Map(), coverAssetId: 'lunch' });

  const media = await loadStoryMedia(services, workout.id);
  expect(media.filter(({ isCover }) => isCover)).toMatchObject([{ id: 'lunch' }]);
});

describe('choices survive', () => {
  test('a change to the workout', async () => {
    const services = await createEditedServices();
    services.health.workouts = [{ ...workout, revision: '2', sport: 'hike' }];

    await runImport(services);

    expect(await listMediaIds(services)).toEqual(['middle', 'lunch']);
  });

  test('an empty import', async () => {
    const services = await createEditedServices();
    services.health.workouts = [];
    await runImport(services);
    services.health.workouts = [workout];

    await runImport(services);

    expect(await listMediaIds(services)).toEqual(['middle', 'lunch']);
  });

  test('a purged cache', async () => {
    const services = await createEditedServices();

    await services.cacheDatabase.delete();

    expect(await listMediaIds(createTestServices(services))).toEqual(['middle', 'lunch']);
  });

  test('a duplicate that becomes the listed record', async () => {
    const services = await createEditedServices();
    const duplicate = { ...workout, id: 'duplicate', start: START + 2000, route: buildRoute() };
    services.health.workouts = [workout, duplicate];

    await runImport(services);

    expect(await listActivityIds(services)).toEqual(['duplicate']);
    expect(await listMediaIds(services, 'duplicate')).toEqual(['middle', 'lunch']);
  });

  test('the deletion of the duplicate for which they were last saved', async () => {
    const services = await createEditedServices();
    services.health.workouts = [workout, { ...workout, id: 'duplicate', route: buildRoute() }];
    await runImport(services);
    await saveTicks(services, { middle: false }, 'duplicate');
    services.health.workouts = [workout];

    await runImport(services);

    expect(await listMediaIds(services)).toEqual(['lunch']);
  });

  test("another workout's corrupt record", async () => {
    const services = await createEditedServices();
    services.health.workouts.push(buildFakeWorkout({ id: 'other', start: START + DAY_MS }));
    await services.keyValueStore.setItem('photoChoices/other', '{"version":1,"val');
    const relaunched = createTestServices(services);

    await saveTicks(relaunched, {}, 'other');

    expect(await listMediaIds(relaunched)).toEqual(['middle', 'lunch']);
  });
});

describe('a missing asset', () => {
  test.each([
    ['an automatic', 'middle', ['lunch']],
    ['a manual', 'lunch', ['middle']],
  ])('that was %s match is removed on save', async (_description, assetId, expectedIds) => {
    const services = await createEditedServices();
    services.photos.deleteAsset(assetId);
    expect(await listMediaIds(services)).toContain(assetId);

    await saveTicks(services, {});

    expect(await listMediaIds(services)).toEqual(expectedIds);
  });

  test.each(['limited', 'blocked'] as const)('is kept when access is %s', async (access) => {
    const services = await createEditedServices();
    services.photos.assets = assets.map((asset) => ({ ...asset, isInLimitedSelection: false }));
    services.photos.access = access;

    await saveTicks(services, {});

    services.photos.access = 'full';
    expect(await listMediaIds(services)).toEqual(['middle', 'lunch']);
  });
});
