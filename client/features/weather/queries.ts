import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/platform/ServicesContext';
import type { LatLon } from '@core/geo/types';
import type { StoryWeather } from '@core/weather/schema';

import { loadWeather, type WeatherActivity } from './loadWeather';

/** Waits until both arguments are defined. */
export function useWeatherQuery(
  activity: WeatherActivity | undefined,
  route: readonly LatLon[] | undefined,
): UseQueryResult<StoryWeather | null> {
  const services = useServices();
  return useQuery({
    // A route can arrive later than its activity, after the user consents to it.
    queryKey: ['weather', activity?.id, Boolean(route?.length)],
    queryFn: activity && route ? () => loadWeather(services, activity, route) : skipToken,
    // `loadWeather` owns the cache and the retry interval, so each opening consults it.
    staleTime: 0,
  });
}
