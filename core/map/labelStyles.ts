import { mapColors } from '@core/theme/colors';
import { fontFamilies } from '@core/theme/typography';

import type { MapLabel } from './types';

export type PlacedLabelKind = MapLabel['kind'] | 'coordinate';

/** Lengths are screen points. Labels are part of the drawing and ignore the system's text size. */
export interface MapLabelStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  color: string;
}

const body = { fontFamily: fontFamilies.body, lineHeight: 16, color: mapColors.label };

export const MAP_LABEL_STYLES: Record<PlacedLabelKind, MapLabelStyle> = {
  town: {
    fontFamily: fontFamilies.title,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 1.6,
    color: mapColors.townLabel,
  },
  locality: { ...body, fontSize: 11, letterSpacing: 0.4 },
  peak: { ...body, fontSize: 10, letterSpacing: 0.4 },
  coordinate: { ...body, fontFamily: fontFamilies.number, fontSize: 9, letterSpacing: 0 },
};

/** Upper bounds of the mean advance of a letter, as a fraction of the font size. */
const LETTER_WIDTH = 0.6;
const FULL_WIDTH_LETTER_WIDTH = 1;
/** CJK scripts start here. */
const FIRST_FULL_WIDTH_CHARACTER = '\u2e80';
const TEXT_PADDING = 8;

export function formatLabelText({ kind, text }: MapLabel): string {
  if (kind === 'peak') return `▲ ${text}`;
  return kind === 'town' ? text.toUpperCase() : text;
}

export function estimateTextWidth(text: string, style: MapLabelStyle): number {
  return [...text].reduce((width, character) => {
    const isFullWidth = character >= FIRST_FULL_WIDTH_CHARACTER;
    const letterWidth = isFullWidth ? FULL_WIDTH_LETTER_WIDTH : LETTER_WIDTH;
    return width + letterWidth * style.fontSize + style.letterSpacing;
  }, TEXT_PADDING);
}
