import { activityTitles, sports } from '@/locales/en/common.json';
import { media as mediaStrings } from '@/locales/en/story.json';
import weatherStrings from '@/locales/en/weather.json';
import { getDayPeriod } from '@core/activity/localTime';
import type { ActivitySummary } from '@core/activity/types';
import type { Formatter } from '@core/format/formatter';
import type { Story } from '@core/story/types';
import type { TranslateWeather } from '@core/weather/describeWeather';

interface StringTree {
  [key: string]: string | StringTree;
}

/** Fills the `{{name}}` placeholders of the app's strings, without the weight of i18next. */
export function interpolateTemplate(
  template: string,
  values: Record<string, string | number>,
): string {
  return template.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
}

export const translateWeather: TranslateWeather = (key, values) => {
  let node: string | StringTree = weatherStrings;
  for (const name of key.split('.')) node = typeof node === 'string' ? node : node[name];
  return interpolateTemplate(String(node), values ?? {});
};

export function formatTitle(activity: ActivitySummary): string {
  return activity.placeName ?? activityTitles[activity.sport][getDayPeriod(activity)];
}

export function formatSubtitle(activity: ActivitySummary, formatter: Formatter): string {
  const date = formatter.formatDate(activity, 'weekdayDayMonthYear');
  return [sports[activity.sport], date, formatter.formatDate(activity, 'time')].join(' · ');
}

export function formatMediaLabel({ media }: Story, mediaIndex: number): string {
  const values = { position: mediaIndex + 1, total: media.length };
  return interpolateTemplate(mediaStrings[media[mediaIndex].mediaType], values);
}
