import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { colors } from '@core/theme/colors';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
