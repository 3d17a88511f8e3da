import type { Services } from '@/platform/Services';
import type { LatLon } from '@core/geo/types';

import { readOverlappingRoutes } from './cache/sampleStore';

const NEARBY_LIMITS = { marginDegrees: 0.02, maxCount: 30 };

/** Returns simplified routes of other activities around `activityId`, from the cache alone. */
export function listNearbyRoutes(services: Services, activityId: string): Promise<LatLon[][]> {
  return readOverlappingRoutes(services, activityId, NEARBY_LIMITS);
}
