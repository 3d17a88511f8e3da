import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { QuantityText } from '@/components/QuantityText';
import { useFormatter } from '@/features/settings/useFormatter';
import { spacing } from '@core/theme/metrics';

import { useUploadProgress } from './queries';

export function UploadStatus({ shareId }: { shareId: string }): ReactElement {
  const { t } = useTranslation('shares');
  const { formatMegabytes } = useFormatter();
  const progress = useUploadProgress(shareId);

  const { sentBytes = 0, totalBytes = 1, completedItemCount = 0, itemCount = 0 } = progress ?? {};
  const total = formatMegabytes(totalBytes);
  const status =
    progress === null
      ? t('upload.preparing')
      : t('upload.sending', { position: Math.min(completedItemCount + 1, itemCount), itemCount });

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{status}</AppText>
        {progress !== null && (
          <QuantityText
            quantity={{ ...total, value: `${formatMegabytes(sentBytes).value} / ${total.value}` }}
          />
        )}
      </View>
      <ProgressBar progress={sentBytes / totalBytes} label={t('upload.progress')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
