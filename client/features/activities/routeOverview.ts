import type { RoutePoint } from '@core/activity/types';
import { wrapLongitude } from '@core/geo/distance';
import { computeCenter, createProjection } from '@core/geo/projection';
import type { LatLon } from '@core/geo/types';
import { buildOutlinePath } from '@core/route/outline';
import { simplifyToIndices } from '@core/route/simplify';

const SIMPLIFY_OPTIONS = { tolerance: 8, maxPointCount: 400 };
const OUTLINE_POINT_COUNT = 150;

/** What list rows and other activities' maps need of a route, without decoding all of it. */
export interface RouteOverview {
  center: LatLon;
  /** Half the height and half the width of the bounding box, in degrees. */
  latRadius: number;
  lonRadius: number;
  points: RoutePoint[];
  outlinePath: string;
}

export function buildRouteOverview(route: readonly RoutePoint[]): RouteOverview {
  const center = computeCenter(route);
  const projected = route.map(createProjection(center).project);
  const points = simplifyToIndices(projected, SIMPLIFY_OPTIONS).map((index) => route[index]);
  return {
    center,
    latRadius: Math.max(...points.map(({ lat }) => Math.abs(lat - center.lat))),
    lonRadius: Math.max(...points.map(({ lon }) => Math.abs(wrapLongitude(lon - center.lon)))),
    points,
    outlinePath: buildOutlinePath(points, OUTLINE_POINT_COUNT),
  };
}
