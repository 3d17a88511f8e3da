import { getApiClient } from '@/api/client';
import { sendRequest } from '@/api/sendRequest';
import type { Services } from '@/platform/Services';
import type { Timestamp } from '@core/activity/types';
import type { LatLon } from '@core/geo/types';
import { typicalWeatherSchema, type TypicalWeather } from '@core/weather/schema';

const HOUR_MS = 3_600_000;
export const WEATHER_TIMEOUT_MS = 8000;

/** 0.1° is about 11 km, which identifies a town but not an address. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

function roundToHour(time: Timestamp): string {
  return new Date(Math.round(time / HOUR_MS) * HOUR_MS).toISOString();
}

/** Sends only the rounded `position` and `time`. Rejects on a failure, timeout or invalid body. */
export async function fetchTypicalWeather(
  services: Services,
  position: LatLon,
  time: Timestamp,
): Promise<TypicalWeather> {
  const query = {
    lat: roundCoordinate(position.lat),
    lon: roundCoordinate(position.lon),
    t: roundToHour(time),
  };
  const { data, response } = await sendRequest({ timeoutMs: WEATHER_TIMEOUT_MS }, ({ signal }) =>
    getApiClient(services).GET('/weather', { params: { query }, signal }),
  );
  if (!response.ok) throw new Error(`GET /weather returned status ${response.status}`);
  return typicalWeatherSchema.parse(data);
}
