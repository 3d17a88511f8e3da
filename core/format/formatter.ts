import { toWallClockDate, type ZonedTime } from '@core/activity/localTime';
import type { Sport } from '@core/activity/types';

import { METERS_PER_DISTANCE_UNIT, METERS_PER_FOOT, type UnitSystem } from './units';

export const MISSING_VALUE = '–';

const SECONDS_PER_HOUR = 3600;
/** A slower pace is displayed as missing: the athlete is standing still. */
const MAX_PACE_S = 100 * 60;

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  fullDay: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayInitial: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

/** A number and its unit, kept apart because they are set in different fonts. */
export interface Quantity {
  value: string;
  unit: string;
}

export interface Formatter {
  units: UnitSystem;
  formatNumber(value: number, fractionDigits?: number): string;
  /** Three significant digits below 100: 5.21, 52.8, 161. */
  formatDistance(distanceM: number | null): Quantity;
  formatElevation(elevationM: number | null): Quantity;
  formatSpeed(speedMps: number | null): Quantity;
  /** Time per distance for run and hike; speed for ride and snow. */
  formatPace(sport: Sport, speedMps: number | null): Quantity;
  formatMegabytes(byteCount: number): Quantity;
  formatDate(time: ZonedTime, style: DateStyle): string;
}

export function isPaceSport(sport: Sport): boolean {
  return sport === 'run' || sport === 'hike';
}

/** Formats as `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationS: number): string {
  const totalS = Math.round(durationS);
  const hours = Math.floor(totalS / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalS % SECONDS_PER_HOUR) / 60);
  const seconds = String(totalS % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

export function joinQuantity({ value, unit }: Quantity): string {
  return unit === '' ? value : `${value}\u00A0${unit}`;
}

/** Intl constructors are slow on Hermes, so each format is created once, on first use. */
function memoize<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? create(key);
    cache.set(key, value);
    return value;
  };
}

export function createFormatter(locale: string, units: UnitSystem): Formatter {
  const unitLengthM = METERS_PER_DISTANCE_UNIT[units];
  const missing: Quantity = { value: MISSING_VALUE, unit: '' };
  const getNumberFormat = memoize(
    (digits: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );

  function formatNumber(value: number, fractionDigits = 0): string {
    // Adding zero converts the -0 of a small negative value, which Intl prints with a sign.
    return getNumberFormat(fractionDigits).format(Number(value.toFixed(fractionDigits)) + 0);
  }

  function formatSpeed(speedMps: number | null): Quantity {
    if (speedMps === null) return missing;
    const value = formatNumber((speedMps * SECONDS_PER_HOUR) / unitLengthM, 1);
    return { value, unit: units === 'km' ? 'km/h' : 'mph' };
  }

  return {
    units,
    formatNumber,
    formatSpeed,
    formatDistance(distanceM) {
      if (distanceM === null) return missing;
      const distance = distanceM / unitLengthM;
      if (distance < 9.995) return { value: formatNumber(distance, 2), unit: units };
      return { value: formatNumber(distance, distance < 99.95 ? 1 : 0), unit: units };
    },
    formatElevation(elevationM) {
      if (elevationM === null) return missing;
      if (units === 'km') return { value: formatNumber(elevationM), unit: 'm' };
      return { value: formatNumber(elevationM / METERS_PER_FOOT), unit: 'ft' };
    },
    formatPace(sport, speedMps) {
      if (!isPaceSport(sport)) return formatSpeed(speedMps);
      if (speedMps === null || unitLengthM / speedMps >= MAX_PACE_S) return missing;
      return { value: formatDuration(unitLengthM / speedMps), unit: `/${units}` };
    },
    formatMegabytes: (byteCount) => ({ value: formatNumber(byteCount / 1e6, 1), unit: 'MB' }),
    formatDate: (time, style) => getDateFormat(style).format(toWallClockDate(time)),
  };
}
