import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useIsOnline } from '@/features/connectivity/useIsOnline';
import { useFormatter } from '@/features/settings/useFormatter';
import { useCreateShareMutation, useDiscardShareMutation } from '@/features/shares/queries';
import type { FailedShare } from '@/features/shares/share';
import { toDeviceTime } from '@core/activity/localTime';
import { colors } from '@core/theme/colors';

import { cardButtonProps, ShareCard } from './ShareCard';
import { ShareHeading } from './ShareHeading';

export function FailedShareCard({ share }: { share: FailedShare }): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const { formatDate } = useFormatter();
  const isOnline = useIsOnline();
  const retryMutation = useCreateShareMutation();
  const discardMutation = useDiscardShareMutation();
  const date = formatDate(toDeviceTime(share.createdAt), 'dayMonth');

  return (
    <ShareCard
      share={share}
      actions={
        <>
          <Button
            {...cardButtonProps}
            label={isOnline ? t('common:actions.retry') : t('form.offline')}
            icon={isOnline ? 'rotate-cw' : undefined}
            variant={isOnline ? 'primary' : 'secondary'}
            disabled={!isOnline}
            isLoading={retryMutation.isPending}
            onPress={() => retryMutation.mutate({ request: share, replacedShare: share })}
          />
          <Button
            {...cardButtonProps}
            label={t('list.remove')}
            variant="secondary"
            onPress={() => discardMutation.mutate(share)}
          />
        </>
      }
    >
      <ShareHeading share={share} detail={t('list.triedOn', { date })} />
      <View accessible>
        <AppText
          variant="captionStrong"
          color={share.failure === 'stopped' ? colors.text : colors.danger}
        >
          {t(`failures.${share.failure}.title`)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t(`failures.${share.failure}.advice`)}
        </AppText>
      </View>
    </ShareCard>
  );
}
