import { importStreetMap } from '@/features/maps/importedMaps';
import { buildRoute, DAY_MS, START } from '@test/builders';
import { addBundledMaps } from '@test/bundledMaps';
import { createTestServices } from '@test/createTestServices';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { createImportedServices } from '@test/importedServices';
import { readArchiveBytes } from '@test/mapArchives';

import { loadCachedMap, MAX_CACHED_MAP_COUNT } from './loadCachedMap';

/** In the open sea, where a map has no tiles to decode. */
const ROUTE = buildRoute({ lat: 30, lon: -40, distanceM: 1000, durationS: 300 });

async function createServicesWithCachedMap(workoutCount = 1) {
  const workouts = Array.from({ length: workoutCount }, (_, index) =>
    buildFakeWorkout({ id: `run-${index}`, start: START + index * DAY_MS }),
  );
  const services = await createImportedServices({ workouts });
  addBundledMaps(services.files.bundledAssets);
  const map = await loadCachedMap(services, 'run-0', ROUTE);
  return { services, map, openBundledAsset: jest.spyOn(services.files, 'openBundledAsset') };
}

it('returns the same map after a relaunch without reading an archive', async () => {
  const { services, map, openBundledAsset } = await createServicesWithCachedMap();

  const cachedMap = await loadCachedMap(createTestServices(services), 'run-0', ROUTE);

  expect(JSON.stringify(cachedMap)).toBe(JSON.stringify(map));
  expect(openBundledAsset).not.toHaveBeenCalled();
});

it('frames the map again when the route has grown', async () => {
  const { services, map } = await createServicesWithCachedMap();
  const longerRoute = buildRoute({ lat: 30, lon: -40, distanceM: 2000, durationS: 600 });

  const newMap = await loadCachedMap(services, 'run-0', longerRoute);

  expect(newMap?.origin.lat).toBeGreaterThan(map!.origin.lat);
});

it('clips the map again after a street map is imported', async () => {
  const { services, openBundledAsset } = await createServicesWithCachedMap();
  const uri = await services.files.writeTemporaryFile(
    'Alps.pmtiles',
    readArchiveBytes('liechtenstein'),
  );
  services.documentPicker.nextDocument = { uri, name: 'Alps.pmtiles' };
  await importStreetMap(services);

  await loadCachedMap(services, 'run-0', ROUTE);

  expect(openBundledAsset).toHaveBeenCalled();
});

it('evicts the oldest map above MAX_CACHED_MAP_COUNT', async () => {
  const { services, openBundledAsset } = await createServicesWithCachedMap(
    MAX_CACHED_MAP_COUNT + 1,
  );
  for (let index = 1; index <= MAX_CACHED_MAP_COUNT; index += 1)
    await loadCachedMap(services, `run-${index}`, ROUTE);
  openBundledAsset.mockClear();

  await loadCachedMap(services, 'run-0', ROUTE);

  expect(openBundledAsset).toHaveBeenCalled();
});
