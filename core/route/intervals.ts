import type { RoutePoint } from '@core/activity/types';
import { computeDistanceM } from '@core/geo/distance';

import { MS_PER_SECOND } from './timer';

export function computeElapsedS(from: RoutePoint, to: RoutePoint): number {
  return Math.abs(to.t - from.t) / MS_PER_SECOND;
}

/** Returns the straight-line speed between two points with different timestamps. */
export function computeSpeedMps(from: RoutePoint, to: RoutePoint): number {
  return computeDistanceM(from, to) / computeElapsedS(from, to);
}

/** Element `i` is the length of the interval that ends at point `i`; element 0 is zero. */
export function computeIntervalLengthsM(route: readonly RoutePoint[]): Float64Array {
  const lengthsM = new Float64Array(route.length);
  for (let index = 1; index < route.length; index++) {
    lengthsM[index] = computeDistanceM(route[index - 1], route[index]);
  }
  return lengthsM;
}
