import { computeBounds } from '@core/geo/bounds';
import { computeCenter, createProjection } from '@core/geo/projection';
import type { LatLon } from '@core/geo/types';

import { simplifyToIndices } from './simplify';

/** The side of the square that contains an outline. */
export const OUTLINE_SIZE = 1000;

const OUTLINE_TOLERANCE = 1.5;
const DEFAULT_MAX_POINT_COUNT = 400;

/**
 * Returns the shape of `route` as SVG path data such as `M0 120L35 140`: integers, centered in
 * the outline square, with no geographic coordinate. Empty when the route has no extent.
 */
export function buildOutlinePath(
  route: readonly LatLon[],
  maxPointCount = DEFAULT_MAX_POINT_COUNT,
): string {
  if (route.length < 2) return '';
  const points = route.map(createProjection(computeCenter(route)).project);
  const { minX, minY, maxX, maxY } = computeBounds(points);
  const unitM = Math.max(maxX - minX, maxY - minY) / OUTLINE_SIZE;
  if (unitM === 0) return '';

  const toOutlineUnits = (offsetM: number): number => {
    return Math.round(OUTLINE_SIZE / 2 + offsetM / unitM);
  };
  const indices = simplifyToIndices(points, {
    tolerance: OUTLINE_TOLERANCE * unitM,
    maxPointCount,
  });
  const coordinates = indices.map((index) => {
    const { x, y } = points[index];
    return `${toOutlineUnits(x - (minX + maxX) / 2)} ${toOutlineUnits(y - (minY + maxY) / 2)}`;
  });
  return `M${coordinates.join('L')}`;
}
