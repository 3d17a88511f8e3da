import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@core/theme/metrics';

import { ROW_STYLE } from './ListRow';
import { Skeleton } from './Skeleton';

/** The shape of a row with a thumbnail and two lines of text. */
export function RowSkeleton(): ReactElement {
  return (
    <View style={ROW_STYLE}>
      <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} radius={radii.md} />
      <View style={styles.text}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="38%" height={11} />
      </View>
      <Skeleton width={56} height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.sm },
});
