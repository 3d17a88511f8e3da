import { useLocales } from 'expo-localization';

import { createFormatter, type Formatter } from '@core/format/formatter';

import { useSettings } from './queries';

/** Shared between components, because each formatter caches its Intl objects. */
const formatters = new Map<string, Formatter>();

export function useFormatter(): Formatter {
  const { units } = useSettings();
  const [{ languageTag }] = useLocales();
  return getFormatter(languageTag, units);
}

function getFormatter(locale: string, units: Formatter['units']): Formatter {
  const key = `${locale} ${units}`;
  const formatter = formatters.get(key) ?? createFormatter(locale, units);
  formatters.set(key, formatter);
  return formatter;
}
