import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { spacing } from '@core/theme/metrics';

/** The last part of a line of captions; it renders nothing for zero photos. */
export function PhotoCount({
  count,
  color,
}: {
  count: number;
  color: string;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.group}>
      <AppText variant="caption" color={color}>
        ·
      </AppText>
      <Icon name="image" size={12} color={color} />
      <AppText variant="caption" color={color}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
