import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { RowSkeleton } from '@/components/RowSkeleton';
import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@core/theme/metrics';

import { LATEST_CARD_HEIGHT } from './LatestStoryCard';

export function ActivityListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Skeleton height={LATEST_CARD_HEIGHT} radius={radii.lg} />
      <Skeleton width={110} height={12} style={styles.heading} />
      <ListGroup>
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xl, marginBottom: spacing.md, marginLeft: spacing.xs },
});
