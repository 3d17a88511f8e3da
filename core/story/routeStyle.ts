import { colors } from '@core/theme/colors';

import type { EdgeKind } from './types';

export const routeColors = {
  /** The head of the route and the stretch of a highlight. */
  bright: '#FFF3D6',
  /** Multiplied over a photo before it develops into full color. */
  development: '#F07C0A',
} as const;

/** Lengths are in screen points. Caps and joins are round. */
export interface RouteStroke {
  edgeKind: EdgeKind;
  color: string;
  width: number;
  opacity: number;
  dashes?: number[];
}

/** The route that is still to come. */
export const UPCOMING_STROKES: RouteStroke[] = [
  { edgeKind: 'moving', color: colors.accent, width: 1.75, opacity: 0.4 },
  { edgeKind: 'lift', color: colors.accent, width: 1, opacity: 0.18 },
  { edgeKind: 'crossing', color: colors.accent, width: 1.75, opacity: 0.3, dashes: [0.1, 7] },
];

/** The route behind the head, bottom first. Translucent strokes form the glow; a blur costs more. */
export const DRAWN_STROKES: RouteStroke[] = [
  { edgeKind: 'crossing', color: colors.accent, width: 2.5, opacity: 0.75, dashes: [0.1, 7] },
  { edgeKind: 'lift', color: colors.accent, width: 1.5, opacity: 0.42 },
  { edgeKind: 'moving', color: colors.accent, width: 16, opacity: 0.08 },
  { edgeKind: 'moving', color: colors.accent, width: 9, opacity: 0.16 },
  { edgeKind: 'moving', color: colors.accent, width: 3.5, opacity: 1 },
];

/** The stretch of a highlight, on the end card. */
export const HIGHLIGHT_STROKE: RouteStroke = {
  edgeKind: 'moving',
  color: routeColors.bright,
  width: 3.5,
  opacity: 1,
};
