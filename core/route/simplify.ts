import type { Point } from '@core/geo/types';

export interface SimplifyOptions {
  /** The largest sideways deviation, in the units of the points. Must be positive. */
  tolerance: number;
  /** The tolerance grows until at most this many points remain. At least 2. */
  maxPointCount?: number;
}

const TOLERANCE_GROWTH_FACTOR = 1.5;

/**
 * Returns the last index that one straight segment from `startIndex` can reach. Each point limits
 * the segment's direction to a cone, between the tangents to a circle of radius `tolerance` around
 * it; the segment ends before a point that leaves the intersection of those cones or turns back.
 */
function findSegmentEnd(points: readonly Point[], startIndex: number, tolerance: number): number {
  const { x: startX, y: startY } = points[startIndex];
  const squaredTolerance = tolerance * tolerance;
  // The cone's edges. Zero vectors leave every direction open.
  let leftX = 0;
  let leftY = 0;
  let rightX = 0;
  let rightY = 0;
  let maxReach = 0;
  for (let index = startIndex + 1; index < points.length; index++) {
    const point = points[index];
    const x = point.x - startX;
    const y = point.y - startY;
    const squaredReach = x * x + y * y - squaredTolerance;
    const reach = squaredReach > 0 ? Math.sqrt(squaredReach) : 0;
    const isOutsideCone = x * leftY < y * leftX || x * rightY > y * rightX;
    if (isOutsideCone || reach < maxReach - tolerance) return index - 1;
    if (reach === 0) continue;
    if (reach > maxReach) maxReach = reach;

    const nextLeftX = x * reach - y * tolerance;
    const nextLeftY = y * reach + x * tolerance;
    if (nextLeftX * leftY >= nextLeftY * leftX) {
      leftX = nextLeftX;
      leftY = nextLeftY;
    }
    const nextRightX = x * reach + y * tolerance;
    const nextRightY = y * reach - x * tolerance;
    if (nextRightX * rightY <= nextRightY * rightX) {
      rightX = nextRightX;
      rightY = nextRightY;
    }
  }
  return points.length - 1;
}

/**
 * Returns the ascending indices of the points that remain, the first and the last among them.
 * This is Zhao and Saalfeld's sleeve fitting: one pass, where Douglas-Peucker makes many.
 */
export function simplifyToIndices(
  points: readonly Point[],
  { tolerance, maxPointCount = Infinity }: SimplifyOptions,
): number[] {
  if (points.length === 0) return [];
  const indices = [0];
  for (let index = 0; index < points.length - 1;) {
    index = findSegmentEnd(points, index, tolerance);
    indices.push(index);
  }
  if (indices.length <= maxPointCount) return indices;

  const keptPoints = indices.map((index) => points[index]);
  const coarserOptions = { tolerance: tolerance * TOLERANCE_GROWTH_FACTOR, maxPointCount };
  return simplifyToIndices(keptPoints, coarserOptions).map((keptIndex) => indices[keptIndex]);
}
