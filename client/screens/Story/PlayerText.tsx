import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/AppText';

import { MAX_FONT_SCALE } from './usePlayerMetrics';

/** One line of text in a part of the player whose height is fixed by `usePlayerMetrics`. */
export function PlayerText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
