import {
  AlignCenter,
  Cloud,
  CloudDrizzle,
  CloudLightning,
  CloudRain,
  CloudSnow,
  Moon,
  Repeat,
  Sun,
  Thermometer,
  TrendingDown,
  Triangle,
  Wind,
  Zap,
  type Icon,
} from 'react-feather';

import type { HighlightReadout } from '@core/story/readouts';
import type { WeatherIcon } from '@core/weather/describeWeather';

/** The Feather icons that core/ refers to by name. */
export const ICONS: Record<WeatherIcon | HighlightReadout['icon'], Icon> = {
  'align-center': AlignCenter,
  cloud: Cloud,
  'cloud-drizzle': CloudDrizzle,
  'cloud-lightning': CloudLightning,
  'cloud-rain': CloudRain,
  'cloud-snow': CloudSnow,
  moon: Moon,
  repeat: Repeat,
  sun: Sun,
  thermometer: Thermometer,
  'trending-down': TrendingDown,
  triangle: Triangle,
  wind: Wind,
  zap: Zap,
};
