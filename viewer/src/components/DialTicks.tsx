import type { ReactElement } from 'react';

import { buildDialTicksPath, DIAL_RADIUS } from '@core/story/dial';
import { colors } from '@core/theme/colors';

export const DIAL_VIEW_BOX = [-1, -1, 2, 2].map((factor) => factor * DIAL_RADIUS).join(' ');

const TICKS_PATH = buildDialTicksPath();

export function DialTicks(): ReactElement {
  return <path d={TICKS_PATH} stroke={colors.text} strokeOpacity={0.3} strokeWidth={0.7} />;
}
