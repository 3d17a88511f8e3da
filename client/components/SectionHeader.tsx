import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color={colors.textMuted}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color={colors.textMuted}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
