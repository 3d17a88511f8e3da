import simplify from 'simplify-js';

import type { Point } from '@core/geo/types';

export interface SimplifyOptions {
  /** The largest deviation, in the units of the points. Must be positive. */
  tolerance: number;
  /** The tolerance grows until at most this many points remain. At least 2. */
  maxPointCount?: number;
}

const TOLERANCE_GROWTH_FACTOR = 1.5;

/** Returns the ascending indices of the points that remain, the first and the last among them. */
export function simplifyToIndices(
  points: readonly Point[],
  { tolerance, maxPointCount = Infinity }: SimplifyOptions,
): number[] {
  let currentTolerance = tolerance;
  let keptPoints = simplify([...points], currentTolerance);
  while (keptPoints.length > maxPointCount) {
    currentTolerance *= TOLERANCE_GROWTH_FACTOR;
    keptPoints = simplify(keptPoints, currentTolerance);
  }

  // simplify-js returns the original objects in their original order.
  let index = -1;
  return keptPoints.map((point) => (index = points.indexOf(point, index + 1)));
}
