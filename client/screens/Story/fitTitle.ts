import type { TextStyle } from 'react-native';

import { clamp } from '@core/story/interpolation';

const MIN_FONT_SIZE = 28;
const MAX_FONT_SIZE = 56;
/** The mean advance of Oswald's capitals, in ems, with a margin. */
const LETTER_WIDTH = 0.56;
const LINE_HEIGHT = 1.3;

/** Returns the largest size at which `title` fits one line of `width`. A long title wraps. */
export function fitTitle(title: string, width: number): TextStyle {
  const fontSize = clamp(width / (title.length * LETTER_WIDTH), MIN_FONT_SIZE, MAX_FONT_SIZE);
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT };
}
