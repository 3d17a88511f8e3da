import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { Sport } from '@core/activity/types';
import { sportColors } from '@core/theme/colors';

const GLYPH_NAMES = { run: 'run', ride: 'bike', hike: 'hiking', snow: 'ski' } as const;

interface SportIconProps {
  sport: Sport;
  size?: number;
  color?: string;
}

export function SportIcon({
  sport,
  size = 16,
  color = sportColors[sport],
}: SportIconProps): ReactElement {
  return <MaterialCommunityIcons name={GLYPH_NAMES[sport]} size={size} color={color} aria-hidden />;
}
