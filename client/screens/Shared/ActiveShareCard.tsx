import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

import { cardButtonProps, ShareCard } from './ShareCard';
import { ShareHeading } from './ShareHeading';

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

  const daysLeft = computeDaysLeft(share.expiresAt, now);
  const sentDate = formatDay(share.createdAt);
  const expiryDate = formatDay(share.expiresAt);

  function revoke(): void {
    setIsConfirming(false);
    revokeMutation.mutate(share);
  }

  return (
    <>
      {' '}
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
              onPress={share.revocation === null ? () => setIsConfirming(true) : revoke}
            />
          </>
        }
      >
        <ShareHeading share={share} detail={t('list.sentOn', { date: sentDate })}>
          <View style={styles.statistics}>
            <QuantityText
              quantity={{
                value: String(daysLeft),
                unit: ` ${t('list.daysLeft', { count: daysLeft })}`,
              }}
            />
            <AppText variant="caption" color={colors.textSecondary} style={styles.viewCount}>
              {t('list.views', { count: share.viewCount })}
            </AppText>
          </View>
        </ShareHeading>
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
        onConfirm={revoke}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { alignItems: 'flex-end', maxWidth: '45%' },
  viewCount: { textAlign: 'right' },
});
