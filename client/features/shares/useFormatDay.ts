import { useFormatter } from '@/features/settings/useFormatter';
import { toDeviceTime } from '@core/activity/localTime';
import type { Timestamp } from '@core/activity/types';
import type { DateStyle } from '@core/format/formatter';

/** Returns a function that gives a day in the phone's time zone, as text that does not wrap. */
export function useFormatDay(style: DateStyle = 'dayMonth'): (timestamp: Timestamp) => string {
  const { formatDate } = useFormatter();
  return (timestamp) => formatDate(toDeviceTime(timestamp), style).replaceAll(' ', '\u00A0');
}
