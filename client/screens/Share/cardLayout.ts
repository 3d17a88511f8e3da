/** Lengths are pixels of the server's image (server/safelight/card/image.py). */
export const CARD_WIDTH = 1200;
export const CARD_HEIGHT = 630;
export const CARD_ASPECT_RATIO = CARD_WIDTH / CARD_HEIGHT;
export const MARGIN = 70;
export const TEXT_WIDTH = 610;
export const COLUMN_GAP = 44;

const MAX_VALUE_FONT_SIZE = 64;
const NUMBER_ADVANCE_EM = 0.6;
/** The label of the last column is about as wide as this many digits. */
const LAST_COLUMN_DIGIT_COUNT = 5;
/** The mean advance of a capital of the title font, with a margin for line breaks. */
const TITLE_ADVANCE_EM = 0.56;

interface TitleLayout {
  fontSize: number;
  lineCount: number;
}

const SMALLEST_TITLE_LAYOUT = { fontSize: 44, lineCount: 3 };
const TITLE_LAYOUTS = [
  { fontSize: 116, lineCount: 1 },
  { fontSize: 100, lineCount: 1 },
  { fontSize: 84, lineCount: 2 },
  { fontSize: 60, lineCount: 2 },
  { fontSize: 52, lineCount: 3 },
];

/** Returns the largest layout in which `title` fits without breaking a word. */
export function fitTitle(title: string): TitleLayout {
  const maxWordLength = Math.max(...title.split(' ').map((word) => word.length));
  const layout = TITLE_LAYOUTS.find(({ fontSize, lineCount }) => {
    const lineLength = TEXT_WIDTH / (fontSize * TITLE_ADVANCE_EM);
    return maxWordLength <= lineLength && title.length <= lineLength * lineCount;
  });
  return layout ?? SMALLEST_TITLE_LAYOUT;
}

export function fitValueFontSize(distance: string, duration: string): number {
  const digitCount = distance.length + duration.length + LAST_COLUMN_DIGIT_COUNT;
  return Math.min(
    MAX_VALUE_FONT_SIZE,
    (TEXT_WIDTH - 2 * COLUMN_GAP) / (digitCount * NUMBER_ADVANCE_EM),
  );
}
