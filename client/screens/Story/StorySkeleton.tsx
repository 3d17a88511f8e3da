import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { radii, sizes, spacing } from '@core/theme/metrics';

import type { PlayerMetrics } from './usePlayerMetrics';

/** The shapes of the opening title and the controls, which replace it. */
export function StorySkeleton({ metrics }: { metrics: PlayerMetrics }): ReactElement {
  const { t } = useTranslation();
  const { gutter, bottomPadding, playButtonSize } = metrics;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, { paddingHorizontal: gutter, paddingBottom: bottomPadding }]}
    >
      <Skeleton width={64} height={14} />
      <Skeleton width="70%" height={44} />
      <Skeleton width="50%" height={16} />
      <View style={styles.controls}>
        <Skeleton width={playButtonSize} height={playButtonSize} radius={radii.full} />
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.full} />
        <Skeleton
          width="45%"
          height={sizes.touchTarget}
          radius={radii.full}
          style={styles.actions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', gap: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xl },
  actions: { marginLeft: 'auto' },
});
