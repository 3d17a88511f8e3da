import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionHeader } from '@/components/SectionHeader';
import { useImportStatus, useRefreshActivities } from '@/features/activities/useImport';
import { useFormatter } from '@/features/settings/useFormatter';
import { spacing } from '@core/theme/metrics';

/** A smaller import ends too quickly for its progress to be read. */
const MIN_COUNT_FOR_PROGRESS = 20;

export function ImportStatusBanner(): ReactElement | null {
  const { t } = useTranslation(['activities', 'common']);
  const formatter = useFormatter();
  const { state, completedCount, totalCount } = useImportStatus();
  const refreshActivities = useRefreshActivities();

  if (state === 'failed') {
    const action = { label: t('common:actions.retry'), onPress: () => void refreshActivities() };
    return (
      <Banner
        icon="alert-circle"
        tone="danger"
        message={t('import.failed')}
        action={action}
        style={styles.container}
      />
    );
  }
  if (state === 'quotaExceeded') {
    return <Banner icon="clock" message={t('import.quotaExceeded')} style={styles.container} />;
  }
  if (state !== 'importing' || totalCount < MIN_COUNT_FOR_PROGRESS) return null;

  const counts = {
    completedCount: formatter.formatNumber(completedCount),
    totalCount: formatter.formatNumber(totalCount),
  };
  return (
    <View style={styles.container}>
      <SectionHeader title={t('import.reading')} detail={t('import.progress', counts)} />
      <ProgressBar label={t('import.reading')} progress={completedCount / totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.md },
});
