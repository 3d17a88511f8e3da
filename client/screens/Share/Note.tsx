import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

export function Note({ icon, children }: { icon: IconName; children: ReactNode }): ReactElement {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={colors.textSecondary} />
      </View>
      <AppText variant="caption" color={colors.textSecondary} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
