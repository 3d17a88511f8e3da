import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors } from '@core/theme/colors';
import { typography, type TypographyVariant } from '@core/theme/typography';

/** Body text follows the system setting up to 200%; text that is already large grows less. */
const MAX_SCALED_FONT_SIZE = 48;
const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TypographyVariant;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const variantStyle = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      {...textProps}
      style={[variantStyle, { color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
