import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { PressableScale, type PressableScaleProps } from '@/components/PressableScale';
import { radii, sizes, spacing } from '@core/theme/metrics';

import { PlayerText } from './PlayerText';

interface PlayerButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  label: string;
  variant: ButtonVariant;
}

/** A compact button that, unlike `Button`, keeps its height with large text. */
export function PlayerButton({
  icon,
  label,
  variant,
  style,
  ...pressableProps
}: PlayerButtonProps): ReactElement {
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      {...pressableProps}
      style={[styles.button, { backgroundColor: background }, style]}
    >
      <Icon name={icon} size={16} color={foreground} />
      <PlayerText variant="bodyStrong" color={foreground}>
        {label}
      </PlayerText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
});
