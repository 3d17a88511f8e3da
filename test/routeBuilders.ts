import type { Activity, RoutePoint } from '@core/activity/types';
import { METERS_PER_DEGREE } from '@core/geo/distance';
import { computeTimerDurationS } from '@core/route/timer';

import { buildActivity, START } from './builders';

const METERS_PER_DEGREE_EAST = METERS_PER_DEGREE * Math.cos((47 * Math.PI) / 180);

export function toTime(offsetS: number): number {
  return START + offsetS * 1000;
}

/** A point `offsetS` after `START`, positioned in meters from (47, 8). */
export function buildPoint(
  offsetS: number,
  northM: number,
  { eastM = 0, ...overrides }: Partial<RoutePoint> & { eastM?: number } = {},
): RoutePoint {
  return {
    t: toTime(offsetS),
    lat: 47 + northM / METERS_PER_DEGREE,
    lon: 8 + eastM / METERS_PER_DEGREE_EAST,
    altM: null,
    speedMps: null,
    ...overrides,
  };
}

export interface RouteLeg {
  durationS: number;
  /** Negative heads south. */
  northM: number;
  climbM?: number;
}

/** Consecutive legs at constant speed, starting at `START` and an altitude of 1,000 m. */
export function buildRouteFromLegs(legs: RouteLeg[], intervalS = 1): RoutePoint[] {
  const position = { offsetS: 0, northM: 0, altM: 1000 };
  const route = [buildPoint(0, 0, { altM: position.altM })];
  for (const { durationS, northM, climbM = 0 } of legs) {
    for (let elapsedS = intervalS; elapsedS <= durationS; elapsedS += intervalS) {
      const fraction = elapsedS / durationS;
      route.push(
        buildPoint(position.offsetS + elapsedS, position.northM + northM * fraction, {
          altM: position.altM + climbM * fraction,
        }),
      );
    }
    position.offsetS += durationS;
    position.northM += northM;
    position.altM += climbM;
  }
  return route;
}

/** An activity without recorded totals that ends at the last of `points`. */
export function buildActivityForRoute(
  points: readonly RoutePoint[],
  overrides: Partial<Activity> = {},
): Activity {
  const range = { start: START, end: overrides.end ?? points[points.length - 1].t };
  const durationS = computeTimerDurationS(range, overrides.pauses ?? []);
  return buildActivity({ ...range, durationS, distanceM: null, ...overrides });
}
