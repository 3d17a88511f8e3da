import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors } from '@core/theme/colors';
import { typography, type TypographyVariant } from '@core/theme/typography';

/** Body text follows the system setting up to 200%; text that is already large grows less. */
const MAX_SCALED_FONT_SIZE = 48;
const MAX_FONT_SCALE = 2;

function getMaxFontScale(variant: TypographyVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}

export interface AppTextProps extends TextProps {
  variant?: TypographyVariant;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered = false,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
