import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { HEADER_MAX_FONT_SCALE } from '@/components/HeaderButton';

export function HeaderTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}
