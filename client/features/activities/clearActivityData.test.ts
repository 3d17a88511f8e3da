import { savePhotoMatches } from '@/features/photos/savePhotoMatches';
import { createTestServices } from '@test/createTestServices';
import { buildFakeAsset, buildFakeWorkout } from '@test/fakeBuilders';
import { createImportedServices, listActivities } from '@test/importedServices';

import { getActivityImporter } from './ActivityImporter';
import { clearActivityData } from './clearActivityData';

const workouts = [buildFakeWorkout()];

test('empties the cache, also while an import is running', async () => {
  const services = createTestServices({ workouts });
  const { completion } = getActivityImporter(services).start();

  await clearActivityData(services);
  await completion;

  expect(await listActivities(services)).toEqual([]);
});

test('deletes the photo choices', async () => {
  const services = await createImportedServices({ workouts, assets: [buildFakeAsset()] });
  await savePhotoMatches(services, 'workout-1', {
    selectionById: new Map(),
    coverAssetId: 'asset-1',
  });

  await clearActivityData(services);

  expect(await services.keyValueStore.getAllKeys()).toEqual([]);
});
