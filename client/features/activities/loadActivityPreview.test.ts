import { buildRoute, DAY_MS, HOUR_MS, START } from '@test/builders';
import { buildFakeAsset, buildFakeWorkout } from '@test/fakeBuilders';
import { createImportedServices, runImport } from '@test/importedServices';

import { readRoute } from './cache/sampleStore';
import { loadActivityDetails } from './loadActivityDetails';
import { loadActivityPreview } from './loadActivityPreview';

const workout = buildFakeWorkout({ start: START, route: buildRoute() });
const distantPhoto = buildFakeAsset({ takenAt: START, location: { lat: 48, lon: 9 } });

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('has the outline, the photo count and the cover', async () => {
  const assets = [distantPhoto, buildFakeAsset({ id: 'matched', takenAt: START })];
  const services = await createImportedServices({ workouts: [workout], assets });

  expect(await loadActivityPreview(services, workout.id)).toEqual({
    outlinePath: 'M500 1000L500 0',
    photoCount: 1,
    coverAssetId: 'matched',
  });
});

test('after a refresh, reads the routes of changed workouts only', async () => {
  const indoor = buildFakeWorkout({ id: 'indoor', start: START - DAY_MS });
  const edited = { ...workout, id: 'edited', sport: 'ride' as const };
  const services = await createImportedServices({ workouts: [workout, indoor, edited] });
  const loadPreviews = () =>
    Promise.all(services.health.workouts.map(({ id }) => loadActivityPreview(services, id)));
  await loadPreviews();
  services.health.workouts = [workout, indoor, { ...edited, revision: '2' }];
  const getRoute = jest.spyOn(services.health, 'getRoute');

  await runImport(services);
  await loadPreviews();

  expect(getRoute.mock.calls.map(([{ id }]) => id)).toEqual(['edited']);
});

test('reads nothing for a row that was scrolled past', async () => {
  const services = await createImportedServices({ workouts: [workout] });
  const getRoute = jest.spyOn(services.health, 'getRoute');
  const abortController = new AbortController();

  const preview = loadActivityPreview(services, workout.id, abortController.signal);
  abortController.abort();

  await expect(preview).rejects.toThrow('canceled');
  expect(getRoute).not.toHaveBeenCalled();
});

test('counts photos by time alone while the read quota is exhausted', async () => {
  const services = await createImportedServices({ workouts: [workout], assets: [distantPhoto] });
  services.health.remainingReadCount = 0;

  expect(await loadActivityPreview(services, workout.id)).toMatchObject({ photoCount: 1 });
});

describe('a route that needs consent', () => {
  async function createConsentServices() {
    const services = await createImportedServices({ workouts: [workout], assets: [distantPhoto] });
    services.health.isRouteConsentRequired = true;
    return services;
  }

  test('is not requested for a row, which counts photos by time alone', async () => {
    const preview = await loadActivityPreview(await createConsentServices(), workout.id);

    expect(preview).toMatchObject({ outlinePath: '', photoCount: 1 });
  });

  test('filters the photos once its story has been opened', async () => {
    const services = await createConsentServices();
    await loadActivityPreview(services, workout.id);

    await loadActivityDetails(services, workout.id, { requestConsent: true });

    expect(await loadActivityPreview(services, workout.id)).toMatchObject({ photoCount: 0 });
  });
});

describe('a route that syncs after its workout', () => {
  const start = Date.now() - 2 * HOUR_MS;
  const recent = buildFakeWorkout({ start, route: buildRoute({ start }) });

  test('appears in the row after a refresh', async () => {
    const services = await createImportedServices({ workouts: [{ ...recent, route: [] }] });
    await loadActivityPreview(services, recent.id);
    services.health.workouts = [recent];

    await runImport(services);

    expect((await loadActivityPreview(services, recent.id)).outlinePath).not.toBe('');
  });

  test('is completed by a refresh when only its first part had arrived', async () => {
    const partial = { ...recent, route: recent.route.slice(0, 100) };
    const services = await createImportedServices({ workouts: [partial] });
    await loadActivityPreview(services, recent.id);
    services.health.workouts = [recent];

    await runImport(services);

    expect(await readRoute(services, recent.id)).toEqual(recent.route);
  });
});
