import type { RoutePoint, Sport } from '@core/activity/types';
import { computeDistanceM } from '@core/geo/distance';

import { computeElapsedS, computeSpeedMps } from './intervals';

/** A shorter displacement is ordinary GPS noise at any speed. */
const MIN_JUMP_M = 25;
const MAX_SPEED_MPS: Record<Sport, number> = { run: 12, hike: 8, ride: 35, snow: 45 };
/** The longest sequence of consecutive fixes that is removed as one error. */
const MAX_OUTLIER_COUNT = 30;
/** A spike is this many times longer than the direct line, and faster than its neighbors. */
const SPIKE_RATIO = 3;

function isJump(from: RoutePoint, to: RoutePoint, maxSpeedMps: number): boolean {
  const distanceM = computeDistanceM(from, to);
  return distanceM >= MIN_JUMP_M && distanceM > maxSpeedMps * computeElapsedS(from, to);
}

/** Detects one fix far to the side, which sparse sampling can keep below the maximum speed. */
function isSpike(points: readonly RoutePoint[], index: number, previous: RoutePoint): boolean {
  const point = points[index];
  const next = points[index + 1];
  const shorterLegM = Math.min(computeDistanceM(previous, point), computeDistanceM(point, next));
  if (shorterLegM < MIN_JUMP_M) return false;
  if (2 * shorterLegM < SPIKE_RATIO * computeDistanceM(previous, next)) return false;

  // A real turnaround has the same shape, but is traveled at the speed of its neighbors.
  const neighborSpeedsMps: number[] = [];
  if (index >= 2) neighborSpeedsMps.push(computeSpeedMps(points[index - 2], points[index - 1]));
  if (index + 2 < points.length) neighborSpeedsMps.push(computeSpeedMps(next, points[index + 2]));
  if (neighborSpeedsMps.length === 0) return false;
  const detourSpeedMps = (2 * shorterLegM) / computeElapsedS(previous, next);
  return detourSpeedMps > SPIKE_RATIO * Math.max(1, ...neighborSpeedsMps);
}

/** Returns the index at which the fixes jump back within reach of `origin`, or null. */
function findReturnIndex(
  points: readonly RoutePoint[],
  firstIndex: number,
  origin: RoutePoint,
  maxSpeedMps: number,
): number | null {
  const lastIndex = Math.min(points.length - 1, firstIndex + MAX_OUTLIER_COUNT);
  for (let index = firstIndex + 1; index <= lastIndex; index++) {
    const point = points[index];
    if (isJump(points[index - 1], point, maxSpeedMps) && !isJump(origin, point, maxSpeedMps)) {
      return index;
    }
  }
  return null;
}

function removeExcursions(points: readonly RoutePoint[], maxSpeedMps: number): RoutePoint[] {
  const keptPoints = [points[0]];
  let previous = points[0];
  for (let index = 1; index < points.length; index++) {
    if (computeDistanceM(previous, points[index]) >= MIN_JUMP_M) {
      const returnIndex = isJump(previous, points[index], maxSpeedMps)
        ? findReturnIndex(points, index, previous, maxSpeedMps)
        : null;
      if (returnIndex !== null) index = returnIndex;
      else if (index + 1 < points.length && isSpike(points, index, previous)) continue;
    }
    previous = points[index];
    keptPoints.push(previous);
  }
  return keptPoints;
}

/** Counts the fixes before a single jump near the start, such as a stale cached position. */
function countLeadingOutliers(points: readonly RoutePoint[], maxSpeedMps: number): number {
  const maxCount = Math.min(MAX_OUTLIER_COUNT, Math.floor((points.length - 1) / 2));
  for (let count = maxCount; count >= 1; count--) {
    if (
      isJump(points[count - 1], points[count], maxSpeedMps) &&
      !isJump(points[count], points[count + 1], maxSpeedMps)
    ) {
      return count;
    }
  }
  return 0;
}

/** Removes GPS errors from non-empty `points`, whose timestamps strictly increase. */
export function removePositionOutliers(points: readonly RoutePoint[], sport: Sport): RoutePoint[] {
  const maxSpeedMps = MAX_SPEED_MPS[sport];
  const keptPoints = removeExcursions(points, maxSpeedMps);
  const reversedTail = keptPoints.slice(-(2 * MAX_OUTLIER_COUNT + 1)).reverse();
  return keptPoints.slice(
    countLeadingOutliers(keptPoints, maxSpeedMps),
    keptPoints.length - countLeadingOutliers(reversedTail, maxSpeedMps),
  );
}
