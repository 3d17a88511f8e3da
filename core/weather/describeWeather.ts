import type { RecordedCondition } from '@core/activity/types';
import { joinQuantity, type Formatter } from '@core/format/formatter';
import { METERS_PER_DISTANCE_UNIT } from '@core/format/units';

import type { StoryWeather, TypicalCondition } from './schema';

/** Names in the Feather icon set. */
const CONDITION_ICONS = {
  sunny: 'sun',
  clear: 'sun',
  partlyCloudy: 'cloud',
  cloudy: 'cloud',
  fog: 'align-center',
  wind: 'wind',
  rain: 'cloud-rain',
  snow: 'cloud-snow',
  sleet: 'cloud-drizzle',
  storm: 'cloud-lightning',
} as const satisfies Record<RecordedCondition | TypicalCondition, string>;

export type WeatherIcon =
  (typeof CONDITION_ICONS)[keyof typeof CONDITION_ICONS] | 'moon' | 'thermometer';

type WeatherSource = keyof StoryWeather;

/** Keys of the `weather` translation namespace. */
export type WeatherMessageKey =
  | `${WeatherSource}.${'label' | 'explanation'}`
  | `recorded.conditions.${RecordedCondition}`
  | `typical.conditions.${TypicalCondition}`;

export type TranslateWeather = (key: WeatherMessageKey, values?: { value: string }) => string;

export interface WeatherContent {
  icon: WeatherIcon;
  /** For example "Typically 12° · Partly cloudy · 17 km/h". */
  text: string;
  /** One paragraph for each source that `text` uses. */
  explanations: string[];
  attribution: string | null;
}

function formatTemperature(tempC: number, { units, formatNumber }: Formatter): string {
  const text = units === 'km' ? `${formatNumber(tempC)}°` : `${formatNumber(tempC * 1.8 + 32)}°F`;
  // After a label, a hyphen reads as a dash rather than as a minus sign.
  return text.replace('-', '\u2212');
}

function formatWind(windKph: number, { units, formatNumber }: Formatter): string {
  const value = formatNumber((windKph * 1000) / METERS_PER_DISTANCE_UNIT[units]);
  return joinQuantity({ value, unit: units === 'km' ? 'km/h' : 'mph' });
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function selectIcon({ recorded, typical }: StoryWeather): WeatherIcon {
  if (recorded?.condition) return CONDITION_ICONS[recorded.condition];
  if (!typical) return 'thermometer';
  // The server reports a cloudless sky as `sunny` by day and as `clear` by night.
  return typical.condition === 'clear' ? 'moon' : CONDITION_ICONS[typical.condition];
}

/** A recorded value replaces the typical value of the same quantity. */
function listValuesBySource(
  { recorded, typical }: StoryWeather,
  formatter: Formatter,
  translate: TranslateWeather,
): Record<WeatherSource, string[]> {
  const values: Record<WeatherSource, string[]> = { recorded: [], typical: [] };
  const recordedTempC = recorded?.tempC ?? null;

  if (recordedTempC !== null) values.recorded.push(formatTemperature(recordedTempC, formatter));
  else if (typical) values.typical.push(formatTemperature(typical.tempC, formatter));

  if (recorded?.condition) {
    values.recorded.push(translate(`recorded.conditions.${recorded.condition}`));
  } else if (typical) {
    values.typical.push(translate(`typical.conditions.${typical.condition}`));
  }

  if (typical) values.typical.push(formatWind(typical.windKph, formatter));
  return values;
}

/** Returns the chip's content. Values are grouped by source, and each group starts with its label. */
export function describeWeather(
  weather: StoryWeather,
  formatter: Formatter,
  translate: TranslateWeather,
): WeatherContent {
  const values = listValuesBySource(weather, formatter, translate);
  const sources = (['recorded', 'typical'] as const).filter((source) => values[source].length > 0);
  const parts = sources.flatMap((source) =>
    values[source].map((value, index) =>
      index === 0 ? translate(`${source}.label`, { value }) : capitalizeText(value),
    ),
  );
  return {
    icon: selectIcon(weather),
    text: parts.join(' · '),
    explanations: sources.map((source) => translate(`${source}.explanation`)),
    attribution: weather.typical?.attribution ?? null,
  };
}
