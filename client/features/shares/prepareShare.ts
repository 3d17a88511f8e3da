import { throwIfAborted } from '@/api/abort';
import { loadStoryMap } from '@/features/maps/loadStoryMap';
import { loadSettings } from '@/features/settings/settingsStore';
import { roundCoordinate } from '@/features/weather/fetchTypicalWeather';
import { loadWeather } from '@/features/weather/loadWeather';
import type { Services } from '@/platform/Services';
import type { LatLon } from '@core/geo/types';
import { planShare, type SharePlan } from '@core/share/planShare';
import { buildPreviewCard, type PreviewCard } from '@core/share/previewCard';
import type { StoryWeather } from '@core/weather/schema';

import { loadShareSource, type ShareSource } from './loadShareSource';
import type { Share } from './share';
import type { UploadJob } from './upload/uploadObjects';

export interface PreparedShare {
  card: PreviewCard;
  plan: SharePlan;
  story: Omit<UploadJob['story'], 'expiresAt'>;
}

function isSameWeatherCell(left: LatLon, right: LatLon): boolean {
  return (
    roundCoordinate(left.lat) === roundCoordinate(right.lat) &&
    roundCoordinate(left.lon) === roundCoordinate(right.lon)
  );
}

/** Typical weather is a function of the start's cell, so it is kept only if that cell is visible. */
async function loadVisibleWeather(
  services: Services,
  { activity, route }: ShareSource,
  visibleRoute: readonly LatLon[],
): Promise<StoryWeather | null> {
  const weather = await loadWeather(services, activity, route);
  if (!weather?.typical) return weather;
  if (visibleRoute.length > 0 && isSameWeatherCell(route[0], visibleRoute[0])) return weather;
  return weather.recorded ? { recorded: weather.recorded, typical: null } : null;
}

/** Gathers everything that `share` will contain, except the bytes of its media. */
export async function prepareShare(
  services: Services,
  share: Share,
  signal: AbortSignal,
): Promise<PreparedShare> {
  const { units } = await loadSettings(services);
  const source = await loadShareSource(services, share.activityId);
  throwIfAborted(signal);
  const plan = planShare(source, share);
  const [map, weather] = await Promise.all([
    // The map's origin and bounds come from the route, so it is clipped for the visible part only.
    plan.route.length > 0 ? loadStoryMap(services, plan.route) : null,
    loadVisibleWeather(services, source, plan.route),
  ]);
  return {
    card: buildPreviewCard(source.activity, source.route, units),
    plan,
    story: { activity: source.activity, heartRate: source.heartRate, map, weather, units },
  };
}
