import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getDayPeriod } from '@core/activity/localTime';
import type { ActivitySummary } from '@core/activity/types';

type TitleFields = Pick<ActivitySummary, 'placeName' | 'sport' | 'start' | 'utcOffsetMinutes'>;

/** Returns a function that gives an activity's place name, else its time of day and sport. */
export function useActivityTitle(): (activity: TitleFields) => string {
  const { t } = useTranslation();
  return useCallback(
    (activity) =>
      activity.placeName ?? t(`activityTitles.${activity.sport}.${getDayPeriod(activity)}`),
    [t],
  );
}
