import { clearPhotoChoices } from '@/features/photos/photoChoices';
import type { Services } from '@/platform/Services';

import { getActivityImporter } from './ActivityImporter';
import { getActivityCache } from './cache/ActivityCache';

/** Deletes the cache and the user's photo choices. The caller resets the queries. */
export async function clearActivityData(services: Services): Promise<void> {
  await getActivityImporter(services).reset();
  await getActivityCache(services).clear();
  await clearPhotoChoices(services);
}
