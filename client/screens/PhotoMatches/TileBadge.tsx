import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { colors } from '@core/theme/colors';
import { radii, spacing } from '@core/theme/metrics';
import type { TypographyVariant } from '@core/theme/typography';

/** A tile has a fixed size, and its accessible name repeats every badge. */
const MAX_FONT_SCALE = 1.2;

interface TileBadgeProps {
  text?: string;
  icon?: IconName;
  variant?: TypographyVariant;
  isAccent?: boolean;
}

export function TileBadge({
  text,
  icon,
  variant = 'numberSmall',
  isAccent = false,
}: TileBadgeProps): ReactElement {
  const color = isAccent ? colors.textInverse : colors.text;
  return (
    <View style={[styles.badge, isAccent && styles.accent]}>
      {icon && <Icon name={icon} size={11} color={color} />}
      {text !== undefined && (
        <AppText
          variant={variant}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 3,
    minHeight: 20,
    paddingHorizontal: spacing.xs + 1,
    borderRadius: radii.sm - 2,
    backgroundColor: colors.scrim,
  },
  accent: { backgroundColor: colors.accent },
  text: { flexShrink: 1 },
});
