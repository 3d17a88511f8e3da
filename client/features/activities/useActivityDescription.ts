import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/features/settings/useFormatter';
import { useActivityTitle } from '@/locales/useActivityTitle';
import type { Activity } from '@core/activity/types';
import { formatDuration, joinQuantity, type Quantity } from '@core/format/formatter';

import { useActivityPreviewQuery } from './queries';

const PENDING_PREVIEW = { outlinePath: null, photoCount: 0, coverAssetId: null };
/** The row stays usable: its story reports the error and offers a retry. */
const FAILED_PREVIEW = { ...PENDING_PREVIEW, outlinePath: '' };

interface ActivityDescription {
  title: string;
  day: string;
  time: string;
  distance: Quantity;
  duration: string;
  preview: { outlinePath: string | null; photoCount: number; coverAssetId: string | null };
  accessibilityLabel: string;
}

/** The content that a row or card displays for `activity`. */
export function useActivityDescription(activity: Activity): ActivityDescription {
  const { t } = useTranslation(['activities', 'common']);
  const formatter = useFormatter();
  const title = useActivityTitle()(activity);
  const previewQuery = useActivityPreviewQuery(activity);
  const preview = previewQuery.data ?? (previewQuery.isError ? FAILED_PREVIEW : PENDING_PREVIEW);
  const day = formatter.formatDate(activity, 'weekdayDayMonth');
  const time = formatter.formatDate(activity, 'time');
  const distance = formatter.formatDistance(activity.distanceM);
  const duration = formatDuration(activity.durationS);

  const labelParts = [title, t(`common:sports.${activity.sport}`), day, time];
  if (activity.distanceM !== null) labelParts.push(joinQuantity(distance));
  labelParts.push(duration);
  if (preview.photoCount > 0) labelParts.push(t('photoCount', { count: preview.photoCount }));

  return {
    title,
    day,
    time,
    distance,
    duration,
    preview,
    accessibilityLabel: labelParts.join(', '),
  };
}
