import type { TimeRange, Timestamp } from '@core/activity/types';
import type { LatLon } from '@core/geo/types';

import { createProximityTest } from './proximity';
import { getMatchRange, isInRange } from './timeRanges';

const MAX_ROUTE_DISTANCE_M = 500;

export interface MatchInput {
  takenAt: Timestamp;
  location: LatLon | null;
  isScreenshot: boolean;
}

/** `matched`, or the reason why the asset does not match automatically. */
export type MatchResult = 'matched' | 'outsideTimeRange' | 'screenshot' | 'offRoute';

/** Returns one result for each of `assets`. `route` has full resolution and may be empty. */
export function matchPhotos(
  assets: readonly MatchInput[],
  activity: TimeRange,
  route: readonly LatLon[],
): MatchResult[] {
  const matchRange = getMatchRange(activity);
  let isNearRoute: ((position: LatLon) => boolean) | undefined;

  return assets.map(({ takenAt, location, isScreenshot }) => {
    if (!isInRange(takenAt, matchRange)) return 'outsideTimeRange';
    if (isScreenshot) return 'screenshot';
    if (location === null || route.length === 0) return 'matched';
    isNearRoute ??= createProximityTest(route, MAX_ROUTE_DISTANCE_M);
    return isNearRoute(location) ? 'matched' : 'offRoute';
  });
}
