import * as z from 'zod/mini';

import { defineSingleton, type Services } from '@/platform/Services';
import { defineRecordStore } from '@/storage/recordStore';
import type { Activity, Timestamp } from '@core/activity/types';
import type { LatLon } from '@core/geo/types';
import { typicalWeatherSchema, type StoryWeather, type TypicalWeather } from '@core/weather/schema';

import { fetchTypicalWeather } from './fetchTypicalWeather';

const RETRY_INTERVAL_MS = 24 * 3_600_000;

export type WeatherActivity = Pick<Activity, 'id' | 'start' | 'recordedWeather'>;

/** The last request of each activity; `typical` is null if it failed. */
const getWeatherStore = defineRecordStore({
  name: 'weather',
  version: 1,
  schema: z.object({ fetchedAt: z.number(), typical: z.nullable(typicalWeatherSchema) }),
});

/** By activity id, so that the player and a share that start together send one request. */
const getPendingLoads = defineSingleton(() => new Map<string, Promise<TypicalWeather | null>>());

/** The absolute value keeps a clock that was once set too far ahead from blocking retries. */
function isRetryDue(failedAt: Timestamp): boolean {
  return Math.abs(Date.now() - failedAt) >= RETRY_INTERVAL_MS;
}

async function readOrFetchTypicalWeather(
  services: Services,
  activity: WeatherActivity,
  startPoint: LatLon | undefined,
): Promise<TypicalWeather | null> {
  const store = getWeatherStore(services);
  const snapshot = await store.get(activity.id);
  if (snapshot?.typical) return snapshot.typical;
  if (snapshot && !isRetryDue(snapshot.fetchedAt)) return null;
  if (!startPoint || !(await services.connectivity.isOnline())) return null;

  // Weather is optional: every failure hides the values and starts the retry interval.
  const typical = await fetchTypicalWeather(services, startPoint, activity.start).catch(() => null);
  await store.set(activity.id, { fetchedAt: Date.now(), typical });
  return typical;
}

function loadTypicalWeather(
  services: Services,
  activity: WeatherActivity,
  startPoint: LatLon | undefined,
): Promise<TypicalWeather | null> {
  const pendingLoads = getPendingLoads(services);
  const load =
    pendingLoads.get(activity.id) ??
    readOrFetchTypicalWeather(services, activity, startPoint).finally(() =>
      pendingLoads.delete(activity.id),
    );
  pendingLoads.set(activity.id, load);
  return load;
}

/** Returns the weather at the start of the cleaned `route`, or null if there is none to display. */
export async function loadWeather(
  services: Services,
  activity: WeatherActivity,
  route: readonly LatLon[],
): Promise<StoryWeather | null> {
  const { tempC = null, condition = null } = activity.recordedWeather ?? {};
  const recorded = tempC === null && condition === null ? null : { tempC, condition };
  const typical = await loadTypicalWeather(services, activity, route[0]);
  return recorded || typical ? { recorded, typical } : null;
}

export async function clearWeather(services: Services): Promise<void> {
  // A pending request would write its snapshot after the deletion.
  await Promise.allSettled(getPendingLoads(services).values());
  await getWeatherStore(services).clear();
}
