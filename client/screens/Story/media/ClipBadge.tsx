import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@core/theme/colors';
import { radii, spacing } from '@core/theme/metrics';

/** Marks the still of a clip, in the bottom left corner of its parent. */
export function ClipBadge(): ReactElement {
  return (
    <View aria-hidden style={styles.badge}>
      <MaterialCommunityIcons name="play" size={14} color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
