import { routeColors } from '@core/story/routeStyle';
import { colors } from '@core/theme/colors';
import { radii, sizes, spacing } from '@core/theme/metrics';
import { fontFamilies, typography } from '@core/theme/typography';

const PIXELS_PER_REM = 16;

/** The CSS font for each font name of the theme. */
export const WEB_FONTS: Record<string, { fontFamily: string; fontWeight: number }> = {
  [fontFamilies.title]: { fontFamily: "Oswald, 'Arial Narrow', sans-serif", fontWeight: 600 },
  [fontFamilies.body]: { fontFamily: 'Archivo, system-ui, sans-serif', fontWeight: 400 },
  [fontFamilies.bodyStrong]: { fontFamily: 'Archivo, system-ui, sans-serif', fontWeight: 600 },
  [fontFamilies.number]: {
    fontFamily: "'IBM Plex Mono', ui-monospace, monospace",
    fontWeight: 500,
  },
};

function setVariables(prefix: string, tokens: Record<string, string | number>): void {
  for (const [name, value] of Object.entries(tokens)) {
    const suffix = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    const cssValue = typeof value === 'number' ? `${value}px` : value;
    document.documentElement.style.setProperty(`--${prefix}-${suffix}`, cssValue);
  }
}

/** Exposes the tokens of core/theme to CSS: `--color-text-muted`, `--space-lg`, `--font-title`. */
export function applyTheme(): void {
  setVariables('color', colors);
  setVariables('color-route', routeColors);
  setVariables('space', spacing);
  setVariables('radius', radii);
  setVariables('size', sizes);
  for (const [variant, style] of Object.entries(typography)) {
    const { fontFamily, fontWeight } = WEB_FONTS[style.fontFamily];
    const size = `${style.fontSize / PIXELS_PER_REM}rem/${style.lineHeight / style.fontSize}`;
    setVariables('font', { [variant]: `${fontWeight} ${size} ${fontFamily}` });
    if ('letterSpacing' in style) setVariables('tracking', { [variant]: style.letterSpacing });
  }
}
