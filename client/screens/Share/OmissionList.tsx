import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { MAX_CLIP_DURATION_S, MAX_SHARE_BYTES } from '@core/share/limits';
import { OMISSION_REASONS, type SharePlan } from '@core/share/planShare';

import { Note } from './Note';

const LIMITS = { maxClipDurationS: MAX_CLIP_DURATION_S, maxShareMegabytes: MAX_SHARE_BYTES / 1e6 };

interface OmissionListProps {
  plan: SharePlan;
  hasRoute: boolean;
}

export function OmissionList({ plan, hasRoute }: OmissionListProps): ReactElement {
  const { t } = useTranslation('shares');
  const messages: string[] = OMISSION_REASONS.filter(
    (reason) => plan.omittedCounts[reason] > 0,
  ).map((reason) => t(`omitted.${reason}`, { count: plan.omittedCounts[reason], ...LIMITS }));
  if (hasRoute && plan.route.length === 0) messages.unshift(t('omitted.route'));

  return (
    <>
      {messages.map((message) => (
        <Note key={message} icon="minus-circle">
          <AppText variant="captionStrong">{t('omitted.title')}</AppText> {message}
        </Note>
      ))}
    </>
  );
}
