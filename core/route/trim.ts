import type { RoutePoint } from '@core/activity/types';
import { computeDistanceM } from '@core/geo/distance';

import { hasDistinctPositions } from './cleanRoute';

export const HIDDEN_RADIUS_M = 200;

/**
 * Drops the points before `route` first leaves the hidden radius of its start, and those after it
 * last enters that of its end. Empty when no line remains, as on the laps of a track.
 */
export function trimRouteEnds(route: readonly RoutePoint[]): RoutePoint[] {
  const start = route[0];
  const end = route[route.length - 1];
  const firstIndex = route.findIndex((point) => computeDistanceM(start, point) > HIDDEN_RADIUS_M);
  const lastIndex = route.findLastIndex((point) => computeDistanceM(end, point) > HIDDEN_RADIUS_M);
  if (firstIndex === -1) return [];
  const trimmedRoute = route.slice(firstIndex, lastIndex + 1);
  return hasDistinctPositions(trimmedRoute) ? trimmedRoute : [];
}
