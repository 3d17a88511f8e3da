import type { Services } from '@/platform/Services';
import { METERS_PER_DEGREE } from '@core/geo/distance';
import { toTimerS } from '@core/route/timer';
import { buildRoute, HOUR_MS, MINUTE_MS, START } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildFakeAsset, buildFakeWorkout } from '@test/fakeBuilders';
import { createImportedServices, runImport } from '@test/importedServices';

import { loadStoryMedia } from './loadStoryMedia';

const workout = buildFakeWorkout({ start: START, route: buildRoute() });
const workouts = [workout];
const first = buildFakeAsset({ id: 'first', takenAt: START + 10 * MINUTE_MS });
const second = buildFakeAsset({ id: 'second', takenAt: START + 30 * MINUTE_MS });

async function listMediaIds(services: Services): Promise<string[]> {
  return (await loadStoryMedia(services, workout.id)).map(({ id }) => id);
}

/** Returns services in which `first` and `second` have been matched. */
async function createMatchedServices() {
  const services = await createImportedServices({ workouts, assets: [second, first] });
  await loadStoryMedia(services, workout.id);
  return services;
}

test('returns the matches in time order, with their offsets and the cover', async () => {
  expect(await loadStoryMedia(await createMatchedServices(), workout.id)).toMatchObject([
    { id: 'first', offsetS: 600, isCover: false },
    { id: 'second', offsetS: 1800, isCover: true },
  ]);
});

test('tests the distance against the full route, not its simplified drawing', async () => {
  // The straight 10 km route simplifies to its two ends, each 5 km from this photo.
  const location = { lat: 47 + 5000 / METERS_PER_DEGREE, lon: 8 };
  const services = await createImportedServices({ workouts, assets: [{ ...second, location }] });

  expect(await listMediaIds(services)).toEqual(['second']);
});

test('a photo taken during a pause appears where the pause happened', async () => {
  const pauses = [{ start: START + 20 * MINUTE_MS, end: START + 40 * MINUTE_MS }];
  const paused = { ...workout, pauses };
  const services = await createImportedServices({ workouts: [paused], assets: [second] });

  const [{ offsetS }] = await loadStoryMedia(services, workout.id);

  expect(toTimerS(paused, START + offsetS * 1000)).toBe(20 * 60);
});

test('an original in iCloud is not missing', async () => {
  const assets = [{ ...first, isInCloud: true }];
  const services = await createImportedServices({ workouts, assets });

  expect(await loadStoryMedia(services, workout.id)).toMatchObject([{ isMissing: false }]);
});

test('examines only the assets that are new since the last match', async () => {
  const services = await createMatchedServices();
  const getAssetDetails = jest.spyOn(services.photos, 'getAssetDetails');
  services.photos.addAsset(buildFakeAsset({ id: 'new', takenAt: START + HOUR_MS }));

  expect(await listMediaIds(services)).toEqual(['first', 'second', 'new']);
  expect(getAssetDetails.mock.calls).toEqual([['new']]);
});

test('a photo that becomes a favorite becomes the cover', async () => {
  const services = await createMatchedServices();
  services.photos.addAsset({ ...first, isFavorite: true });

  expect((await loadStoryMedia(services, workout.id))[0].isCover).toBe(true);
});

test('a photo whose date is changed to another day is dropped, not missing', async () => {
  const services = await createMatchedServices();
  services.photos.addAsset({ ...first, takenAt: START - 48 * HOUR_MS });

  expect(await listMediaIds(services)).toEqual(['second']);
});

describe('a deleted match', () => {
  test('stays as a placeholder across refreshes and a relaunch', async () => {
    const services = await createMatchedServices();
    services.photos.deleteAsset('second');
    await loadStoryMedia(services, workout.id);
    services.health.workouts = [{ ...workout, revision: '2' }];
    await runImport(services);

    expect(await loadStoryMedia(createTestServices(services), workout.id)).toMatchObject([
      { id: 'first', isMissing: false, isCover: true },
      { id: 'second', isMissing: true, isCover: false },
    ]);
  });

  test('returns when it is restored', async () => {
    const services = await createMatchedServices();
    services.photos.deleteAsset('second');
    await loadStoryMedia(services, workout.id);
    services.photos.addAsset(second);

    expect((await loadStoryMedia(services, workout.id))[1].isMissing).toBe(false);
  });
});

describe('without full access', () => {
  test('limited access matches the granted assets', async () => {
    const services = await createMatchedServices();
    services.photos.addAsset({ ...first, isInLimitedSelection: false });
    services.photos.access = 'limited';

    expect(await listMediaIds(services)).toEqual(['second']);
  });

  test('withdrawn access plays the story without photos', async () => {
    const services = await createMatchedServices();
    services.photos.access = 'blocked';

    expect(await listMediaIds(services)).toEqual([]);
  });
});
