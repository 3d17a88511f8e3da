import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { useFormatter } from '@/features/settings/useFormatter';
import { CreateLinkButton } from '@/features/shares/CreateLinkButton';
import type { ShareRequest } from '@/features/shares/createShare';
import { useSendShareLinkMutation, useStopUpload } from '@/features/shares/queries';
import {
  isUnfinished,
  type ActiveShare,
  type FailedShare,
  type Share,
} from '@/features/shares/share';
import { UploadStatus } from '@/features/shares/UploadStatus';
import { useFormatDay } from '@/features/shares/useFormatDay';
import { joinQuantity } from '@core/format/formatter';
import type { SharePlan } from '@core/share/planShare';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

interface OutcomeProps {
  icon: IconName;
  color: string;
  title: string;
  message: string;
}

function Outcome({ icon, color, title, message }: OutcomeProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={styles.outcome}>
      <Icon name={icon} color={color} />
      <View style={styles.outcomeText}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

function DraftActions({ plan, request }: { plan: SharePlan; request: ShareRequest }): ReactElement {
  const { t } = useTranslation('shares');
  const { formatMegabytes } = useFormatter();
  const photoCount = plan.media.filter((media) => media.mediaType === 'photo').length;
  const clipCount = plan.media.length - photoCount;
  const contents = [
    t(plan.media.length === 0 ? 'contents.storyOnly' : 'contents.story'),
    photoCount > 0 && t('contents.photos', { count: photoCount }),
    clipCount > 0 && t('contents.clips', { count: clipCount }),
  ];
  const omittedCount = Object.values(plan.omittedCounts).reduce((sum, count) => sum + count);
  const details = [
    t('contents.size', { size: joinQuantity(formatMegabytes(plan.estimatedBytes)) }),
    omittedCount > 0 && t('contents.omitted', { omittedCount }),
  ];
  return (
    <>
      <View style={styles.summary}>
        <AppText variant="bodyStrong">{contents.filter(Boolean).join(' · ')}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <CreateLinkButton request={request} />
    </>
  );
}

function UploadActions({ shareId }: { shareId: string }): ReactElement {
  const { t } = useTranslation('shares');
  const stopUpload = useStopUpload(shareId);
  return (
    <>
      <UploadStatus shareId={shareId} />
      <Button label={t('upload.stop')} variant="secondary" onPress={stopUpload} />
    </>
  );
}

function FailureActions({
  share,
  request,
}: {
  share: FailedShare;
  request: ShareRequest;
}): ReactElement {
  const { t } = useTranslation('shares');
  const isStopped = share.failure === 'stopped';
  return (
    <>
      <Outcome
        icon={isStopped ? 'stop-circle' : 'alert-circle'}
        color={isStopped ? colors.textSecondary : colors.danger}
        title={t(`failures.${share.failure}.title`)}
        message={t(`failures.${share.failure}.advice`)}
      />
      <CreateLinkButton request={request} replacedShare={share} />
    </>
  );
}

function ReadyActions({ share }: { share: ActiveShare }): ReactElement {
  const { t } = useTranslation('shares');
  const formatDay = useFormatDay();
  const sendMutation = useSendShareLinkMutation();
  const sentences = [
    t('ready.message', { date: formatDay(share.expiresAt) }),
    share.skippedMediaCount > 0 && t('ready.skipped', { count: share.skippedMediaCount }),
  ];
  return (
    <>
      <Outcome
        icon="check-circle"
        color={colors.accent}
        title={t('ready.title')}
        message={sentences.filter(Boolean).join(' ')}
      />
      <Button label={t('send.link')} icon="share" onPress={() => sendMutation.mutate(share)} />
    </>
  );
}

interface ShareActionPanelProps {
  /** Undefined until the user creates a link. */
  share: Share | undefined;
  plan: SharePlan;
  request: ShareRequest;
}

export function ShareActionPanel({ share, plan, request }: ShareActionPanelProps): ReactElement {
  function renderActions(): ReactElement {
    if (share && isUnfinished(share)) return <UploadActions shareId={share.id} />;
    if (share?.state === 'active') return <ReadyActions share={share} />;
    if (share?.state === 'failed')
      return <FailureActions key={share.id} share={share} request={request} />;
    return <DraftActions plan={plan} request={request} />;
  }
  return <Panel style={styles.panel}>{renderActions()}</Panel>;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  outcome: { flexDirection: 'row', gap: spacing.md },
  outcomeText: { flex: 1 },
});
