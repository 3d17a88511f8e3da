import type { ReactElement } from 'react';

import type { Quantity } from '@core/format/formatter';
import { colors } from '@core/theme/colors';

import { AppText, type AppTextProps } from './AppText';

interface QuantityTextProps extends Omit<AppTextProps, 'children'> {
  quantity: Quantity;
}

/** A monospaced number followed by its smaller unit. */
export function QuantityText({ quantity, ...textProps }: QuantityTextProps): ReactElement {
  return (
    <AppText variant="number" numberOfLines={1} {...textProps}>
      {quantity.value}
      {quantity.unit !== '' && (
        <AppText
          variant="caption"
          color={colors.textSecondary}
          maxFontSizeMultiplier={textProps.maxFontSizeMultiplier}
          // On Android a nested line height would replace that of the whole line.
          style={{ letterSpacing: 0, lineHeight: undefined }}
        >
          {`\u00A0${quantity.unit}`}
        </AppText>
      )}
    </AppText>
  );
}
