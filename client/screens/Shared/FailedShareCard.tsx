import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CreateLinkButton } from '@/features/shares/CreateLinkButton';
import { useDiscardShareMutation } from '@/features/shares/queries';
import type { FailedShare } from '@/features/shares/share';
import { useFormatDay } from '@/features/shares/useFormatDay';
import { colors } from '@core/theme/colors';

import { cardButtonProps, ShareCard } from './ShareCard';
import { ShareHeading } from './ShareHeading';

export function FailedShareCard({ share }: { share: FailedShare }): ReactElement {
  const { t } = useTranslation('shares');
  const formatDay = useFormatDay();
  const discardMutation = useDiscardShareMutation();
  const date = formatDay(share.createdAt);

  return (
    <ShareCard
      share={share}
      actions={
        <>
          <CreateLinkButton {...cardButtonProps} request={share} replacedShare={share} />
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
