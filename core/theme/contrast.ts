const WHITE = '#FFFFFF';
const BLACK = '#000000';
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Returns the `#rrggbb` color of `foreground` drawn over `background` at `opacity`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map((channel, index) =>
    Math.round(channel * opacity + backgroundChannels[index] * (1 - opacity)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function computeRelativeLuminance(hexColor: string): number {
  return parseChannels(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

/** The WCAG 2 contrast ratio, 1..21. */
export function computeContrastRatio(firstColor: string, secondColor: string): number {
  const values = [firstColor, secondColor].map((color) => computeRelativeLuminance(color) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

/** Returns pure white or pure black, whichever contrasts more with `background`. */
export function selectTextColor(background: string): string {
  return computeContrastRatio(WHITE, background) >= computeContrastRatio(BLACK, background)
    ? WHITE
    : BLACK;
}
