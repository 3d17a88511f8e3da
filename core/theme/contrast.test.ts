import { colors, sportColors } from './colors';
import { blendColors, computeContrastRatio, selectTextColor } from './contrast';

const MIN_CONTRAST_RATIO = 4.5;

it('computes the ratio 21 for black on white', () => {
  expect(computeContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it('blends two colors channel by channel', () => {
  expect(blendColors('#FF0000', '#0000FF', 0.2)).toBe('#3300cc');
});

it.each(['text', 'textSecondary', 'textMuted', 'accent', 'danger'] as const)(
  'keeps %s legible on the lightest surface',
  (name) => {
    expect(computeContrastRatio(colors[name], colors.surfaceTop)).toBeGreaterThan(
      MIN_CONTRAST_RATIO,
    );
  },
);

it.each(Object.entries(sportColors))(
  'selects legible digits for every %s tint',
  (_sport, color) => {
    const ratios = Array.from({ length: 101 }, (_, percent) => {
      const fill = blendColors(color, colors.surface, percent / 100);
      return computeContrastRatio(selectTextColor(fill), fill);
    });
    expect(Math.min(...ratios)).toBeGreaterThan(MIN_CONTRAST_RATIO);
  },
);
