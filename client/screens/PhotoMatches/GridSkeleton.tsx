import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@core/theme/metrics';

import { COLUMN_COUNT, TILE_GAP } from './gridItems';

const ROW_COUNT = 3;

export function GridSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
      <Skeleton width={96} height={12} style={styles.title} />
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: COLUMN_COUNT }, (_tile, columnIndex) => (
            <Skeleton key={columnIndex} radius={radii.md} style={styles.tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: TILE_GAP, paddingHorizontal: spacing.lg },
  title: { marginTop: spacing.lg, marginBottom: spacing.md, marginStart: spacing.xs },
  row: { flexDirection: 'row', gap: TILE_GAP },
  tile: { flex: 1, aspectRatio: 1 },
});
