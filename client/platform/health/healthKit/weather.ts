import { WeatherCondition, type WorkoutProxyTyped } from '@kingstinct/react-native-healthkit';

import {
  RECORDED_CONDITIONS,
  type RecordedCondition,
  type RecordedWeather,
} from '@core/activity/types';

const HEALTH_KIT_CONDITIONS: Record<RecordedCondition, (keyof typeof WeatherCondition)[]> = {
  clear: ['clear', 'fair'],
  partlyCloudy: ['partlyCloudy'],
  cloudy: ['mostlyCloudy', 'cloudy'],
  fog: ['foggy', 'haze', 'smoky', 'dust'],
  wind: ['windy', 'blustery'],
  rain: ['drizzle', 'scatteredShowers', 'showers'],
  snow: ['snow'],
  sleet: [
    'hail',
    'sleet',
    'freezingDrizzle',
    'freezingRain',
    'mixedRainAndHail',
    'mixedRainAndSnow',
    'mixedRainAndSleet',
    'mixedSnowAndSleet',
  ],
  storm: ['thunderstorms', 'tropicalStorm', 'hurricane', 'tornado'],
};

export function extractWeather(metadata: WorkoutProxyTyped['metadata']): RecordedWeather | null {
  // The library converts every temperature in metadata to degrees Celsius.
  const tempC = metadata.HKWeatherTemperature?.quantity ?? null;
  const condition =
    RECORDED_CONDITIONS.find((candidate) =>
      HEALTH_KIT_CONDITIONS[candidate].some(
        (name) => WeatherCondition[name] === metadata.HKWeatherCondition,
      ),
    ) ?? null;
  return tempC === null && condition === null ? null : { tempC, condition };
}
