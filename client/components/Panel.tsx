import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@core/theme/colors';
import { radii, spacing } from '@core/theme/metrics';

interface PanelProps extends ViewProps {
  isPadded?: boolean;
}

export function Panel({
  isPadded = true,
  style,
  children,
  ...viewProps
}: PanelProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.panel, isPadded && styles.padded, style]}>
      <LinearGradient colors={[colors.surfaceTop, colors.surface]} style={styles.fill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 20px rgba(0, 0, 0, 0.3)',
  },
  padded: { padding: spacing.lg },
  fill: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderRadius: radii.lg,
    borderTopWidth: 1,
    borderColor: colors.surfaceEdge,
  },
});
