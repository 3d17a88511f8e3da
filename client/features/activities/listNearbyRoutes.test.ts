import { buildRoute, DAY_MS, START } from '@test/builders';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { createImportedServices } from '@test/importedServices';

import { listNearbyRoutes } from './listNearbyRoutes';
import { loadActivityPreview } from './loadActivityPreview';

/** Returns the longitudes of the routes near the first, among routes along each of `longitudes`. */
async function listNearbyLongitudes(longitudes: number[]): Promise<number[]> {
  const workouts = longitudes.map((lon, index) => {
    const start = START + index * DAY_MS;
    return buildFakeWorkout({ id: `${index}`, start, route: buildRoute({ start, lon }) });
  });
  const services = await createImportedServices({ workouts });
  await Promise.all(workouts.map(({ id }) => loadActivityPreview(services, id)));
  return (await listNearbyRoutes(services, '0')).map(([{ lon }]) => lon);
}

test('returns the other routes in the same area', async () => {
  expect(await listNearbyLongitudes([8, 8.01, 9])).toEqual([8.01]);
});

test('finds a route across the antimeridian', async () => {
  expect(await listNearbyLongitudes([179.995, -179.995])).toEqual([-179.995]);
});
