import { getActivityImporter } from '@/features/activities/ActivityImporter';
import { listActivityPage } from '@/features/activities/cache/activityReads';
import type { Services } from '@/platform/Services';
import type { Activity } from '@core/activity/types';

import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';

export function runImport(services: Services): Promise<void> {
  return getActivityImporter(services).start().completion;
}

/** Returns test services whose first import has completed. */
export async function createImportedServices(options: TestServicesOptions): Promise<TestServices> {
  const services = createTestServices(options);
  await runImport(services);
  return services;
}

/** Returns the first page of the unfiltered list. */
export async function listActivities(services: Services): Promise<Activity[]> {
  return (await listActivityPage(services, null, null)).activities;
}

export async function listActivityIds(services: Services): Promise<string[]> {
  return (await listActivities(services)).map(({ id }) => id);
}
