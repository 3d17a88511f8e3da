import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { QuantityText } from '@/components/QuantityText';
import { useRevokeShareMutation, useSendShareLinkMutation } from '@/features/shares/queries';
import type { ActiveShare } from '@/features/shares/share';
import { useFormatDay } from '@/features/shares/useFormatDay';
import type { Timestamp } from '@core/activity/types';
import { computeDaysLeft } from '@core/share/expiry';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { cardButtonProps, ShareCard } from './ShareCard';
import { ShareHeading } from './ShareHeading';

/** In a narrower window, or with larger text, the statistics move below the heading. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;

export function ActiveShareCard({
  share,
  now,
}: {
  share: ActiveShare;
  now: Timestamp;
}): ReactElement {
  const { t } = useTranslation('shares');
  const formatDay = useFormatDay();
  const sendMutation = useSendShareLinkMutation();
  const revokeMutation = useRevokeShareMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH * fontScale;
  const daysLeft = computeDaysLeft(share.expiresAt, now);
  const sentDate = formatDay(share.createdAt);
  const expiryDate = formatDay(share.expiresAt);

  const statistics = (
    <View style={isSideBySide ? styles.statisticsColumn : styles.statisticsRow}>
      <QuantityText
        quantity={{ value: String(daysLeft), unit: t('list.daysLeft', { count: daysLeft }) }}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {t('list.views', { count: share.viewCount })}
      </AppText>
    </View>
  );

  function revokeLink(): void {
    setIsConfirming(false);
    revokeMutation.mutate(share);
  }

  return (
    <>
      <ShareCard
        share={share}
        actions={
          <>
            <Button
              {...cardButtonProps}
              label={t('send.again')}
              icon="share"
              variant="secondary"
              disabled={share.revocation === 'pending'}
              onPress={() => sendMutation.mutate(share)}
            />
            <Button
              {...cardButtonProps}
              label={t(
                share.revocation === null || revokeMutation.isPending
                  ? 'unshare.action'
                  : 'unshare.again',
              )}
              variant="danger"
              isLoading={revokeMutation.isPending}
              onPress={share.revocation === null ? () => setIsConfirming(true) : revokeLink}
            />
          </>
        }
      >
        <ShareHeading share={share} detail={t('list.sentOn', { date: sentDate })}>
          {isSideBySide && statistics}
        </ShareHeading>
        {!isSideBySide && statistics}
        {share.revocation !== null && !revokeMutation.isPending && (
          <AppText role="alert" variant="caption" color={colors.danger}>
            {t(`unshare.status.${share.revocation}`, { date: expiryDate })}
          </AppText>
        )}
      </ShareCard>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('unshare.title')}
        message={
          share.recipientLabel === null
            ? t('unshare.message')
            : t('unshare.messageWithLabel', { label: share.recipientLabel })
        }
        confirmLabel={t('unshare.action')}
        cancelLabel={t('unshare.cancel')}
        onConfirm={revokeLink}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  statisticsColumn: { alignItems: 'flex-end' },
  statisticsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
