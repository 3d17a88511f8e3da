import type { ActivitySummary, RoutePoint } from '@core/activity/types';
import { computeDistanceM } from '@core/geo/distance';

import { repairAltitudes } from './altitudeOutliers';
import { removePositionOutliers } from './positionOutliers';

const MIN_ALTITUDE_M = -500;
const MAX_ALTITUDE_M = 9000;
/** The fixes of a stationary receiver stay within this distance of each other. */
const MAX_DRIFT_M = 200;

/** Receivers without a fix report (0, 0). The comparisons are false for NaN. */
function hasValidFix({ lat, lon }: RoutePoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

/** Replaces the sentinel values of recorders, such as a speed of -1, with null. */
function clearInvalidFields(point: RoutePoint): RoutePoint {
  const { altM, speedMps } = point;
  const isAltitudeValid = altM === null || (altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M);
  const isSpeedValid = speedMps === null || (speedMps >= 0 && speedMps < Infinity);
  if (isAltitudeValid && isSpeedValid) return point;
  return {
    ...point,
    altM: isAltitudeValid ? altM : null,
    speedMps: isSpeedValid ? speedMps : null,
  };
}

/** Some recorders store 0 for an unknown speed, which a route that covers ground reveals. */
function clearPlaceholderSpeeds(route: RoutePoint[]): RoutePoint[] {
  const hasPlaceholders =
    route.every(({ speedMps }) => speedMps === 0) &&
    route.some((point) => computeDistanceM(route[0], point) > MAX_DRIFT_M);
  return hasPlaceholders ? route.map((point) => ({ ...point, speedMps: null })) : route;
}

/** Sorts `points` in place and returns the last point of each timestamp. */
function sortAndDeduplicate(points: RoutePoint[]): RoutePoint[] {
  if (points.every((point, index) => index === 0 || points[index - 1].t < point.t)) return points;
  return points.sort((a, b) => a.t - b.t).filter(({ t }, index) => t !== points[index + 1]?.t);
}

/**
 * Returns the `points` from `start` to `end` in strictly increasing time, without invalid fixes and
 * position outliers, and with repaired altitudes. Points inside pauses are kept. The result is
 * empty when fewer than two distinct positions remain.
 */
export function cleanRoute(
  points: readonly RoutePoint[],
  { sport, start, end }: Pick<ActivitySummary, 'sport' | 'start' | 'end'>,
): RoutePoint[] {
  const fixes = points.filter((point) => point.t >= start && point.t <= end && hasValidFix(point));
  const validPoints = sortAndDeduplicate(fixes.map(clearInvalidFields));
  if (validPoints.length === 0) return [];
  const route = clearPlaceholderSpeeds(removePositionOutliers(validPoints, sport));
  return hasDistinctPositions(route) ? repairAltitudes(route, sport) : [];
}

export function hasDistinctPositions(route: readonly RoutePoint[]): boolean {
  return route.some(({ lat, lon }) => lat !== route[0].lat || lon !== route[0].lon);
}
