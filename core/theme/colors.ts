import type { Sport } from '@core/activity/types';

export const colors = {
  backgroundTop: '#1F1C19',
  background: '#0E0D0C',
  surfaceTop: '#2A2622',
  surface: '#201D1A',
  surfaceEdge: 'rgba(255, 255, 255, 0.09)',
  tabBar: '#151412',
  /** Fill of secondary buttons, chips and icon tiles. */
  control: 'rgba(239, 233, 223, 0.1)',
  controlSubtle: 'rgba(239, 233, 223, 0.06)',
  controlTrack: '#4A443D',
  divider: 'rgba(239, 233, 223, 0.08)',
  scrim: 'rgba(14, 13, 12, 0.78)',
  text: '#EFE9DF',
  textSecondary: '#B5AD9F',
  textMuted: '#A39B8E',
  /** Text on `text` and `accent` fills. */
  textInverse: '#15120E',
  accent: '#FFB020',
  accentSubtle: 'rgba(255, 176, 32, 0.12)',
  danger: '#FF8A7A',
  dangerSubtle: 'rgba(255, 138, 122, 0.12)',
} as const;

export const sportColors: Record<Sport, string> = {
  run: '#F0806A',
  ride: '#45BFAE',
  hike: '#A5C261',
  snow: '#93B9F2',
};

export const mapColors = {
  land: colors.background,
  urban: '#161412',
  green: '#161D14',
  glacier: '#1C2125',
  water: '#10202A',
  shoreline: '#203846',
  waterway: '#172C38',
  buildings: '#211E1B',
  trail: '#575044',
  piste: '#2C4256',
  lift: '#6B645A',
  minorRoad: '#3D3832',
  majorRoad: '#5A5248',
  label: '#9A9186',
  townLabel: '#B5AD9F',
} as const;

/** Appends `opacity` (0..1) to a `#RRGGBB` color. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
