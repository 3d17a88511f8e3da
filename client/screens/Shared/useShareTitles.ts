import { useTranslation } from 'react-i18next';

import type { Share } from '@/features/shares/share';
import { useActivityTitle } from '@/locales/useActivityTitle';

export interface ShareTitles {
  /** The recipient, else the activity. */
  title: string;
  /** Null when `title` already names the activity. */
  activityTitle: string | null;
}

export function useShareTitles({ activity, recipientLabel }: Share): ShareTitles {
  const { t } = useTranslation('shares');
  const activityTitle = useActivityTitle()(activity);
  if (recipientLabel === null) return { title: activityTitle, activityTitle: null };
  return { title: t('list.recipient', { label: recipientLabel }), activityTitle };
}
