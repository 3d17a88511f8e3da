import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '@core/theme/colors';
import { radii, sizes, spacing } from '@core/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

export const BUTTON_COLORS = {
  primary: { background: colors.text, foreground: colors.textInverse },
  accent: { background: colors.accent, foreground: colors.textInverse },
  secondary: { background: colors.control, foreground: colors.text },
  danger: { background: colors.control, foreground: colors.danger },
  plain: { background: 'transparent', foreground: colors.text },
};
export type ButtonVariant = keyof typeof BUTTON_COLORS;

interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  /** Limits the label's growth where the button's height is fixed. */
  maxFontScale?: number;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  maxFontScale,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      {...pressableProps}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], { backgroundColor: background }, style]}
    >
      {isLoading && <ActivityIndicator size="small" color={foreground} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={16} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
