import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '@core/theme/metrics';

import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  diameter?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  diameter = sizes.touchTarget,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      {...pressableProps}
      style={[
        styles.button,
        { width: diameter, height: diameter, backgroundColor: background },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(diameter * 0.45)} color={foreground} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
