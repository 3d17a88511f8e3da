import type { RoutePoint } from '@core/activity/types';
import { computeBounds } from '@core/geo/bounds';
import { createProjection } from '@core/geo/projection';
import type { LatLon, Point } from '@core/geo/types';
import { findLifts } from '@core/route/lifts';
import type { RouteProfile } from '@core/route/profile';
import { simplifyToIndices } from '@core/route/simplify';

import type { StoryActivity } from './input';
import { computeFraction } from './interpolation';
import type { EdgeKind, Keyframe } from './types';

/** The tolerance as a fraction of the route's extent: under half a point at the closest zoom. */
const RELATIVE_TOLERANCE = 1 / 2000;
const MAX_SHAPE_POINT_COUNT = 500;
/** Keyframes at this many equal steps of the timer preserve stops and changes of speed. */
const TIMER_STEP_COUNT = 180;

export function getPointProgress(profile: RouteProfile, index: number, durationS: number): number {
  return computeFraction(profile.timerS[index], 0, durationS);
}

function classifyEdges(profile: RouteProfile, activity: StoryActivity): EdgeKind[] {
  const kinds = new Array<EdgeKind>(profile.timerS.length).fill('moving');
  for (const { startIndex, endIndex } of findLifts(profile, activity.sport)) {
    kinds.fill('lift', startIndex + 1, endIndex + 1);
  }
  for (let index = 1; index < kinds.length; index++) {
    if (profile.isCrossing[index] === 1) kinds[index] = 'crossing';
  }
  return kinds;
}

function selectIndices(points: Point[], kinds: EdgeKind[], timerS: Float64Array): number[] {
  const { minX, minY, maxX, maxY } = computeBounds(points);
  const tolerance = Math.max(maxX - minX, maxY - minY, 1) * RELATIVE_TOLERANCE;
  const indices = new Set(
    simplifyToIndices(points, { tolerance, maxPointCount: MAX_SHAPE_POINT_COUNT }),
  );
  const stepS = (timerS[points.length - 1] - timerS[0]) / TIMER_STEP_COUNT;
  let nextStepS = timerS[0];
  for (let index = 0; index < points.length - 1; index++) {
    const endsStep = timerS[index + 1] > nextStepS;
    if (endsStep || kinds[index + 1] !== kinds[index]) indices.add(index);
    if (endsStep) nextStepS = timerS[index] + stepS;
  }
  return [...indices].sort((first, second) => first - second);
}

/**
 * Scales the cumulative values of a route so that they end on `total`. The route may cover only
 * part of the timer, as when a share hides its ends; the rest is estimated at the route's mean rate.
 */
function createScaler(
  routeTotal: number,
  total: number,
  startProgress: number,
  endProgress: number,
): (value: number, progress: number) => number {
  if (routeTotal <= 0 || endProgress <= startProgress) return (_, progress) => progress * total;
  const estimatedTotal = routeTotal / (endProgress - startProgress);
  return (value) => Math.min(1, startProgress + value / estimatedTotal) * total;
}

/** `route` has at least two points. The head waits at its ends for any time outside it. */
export function buildRouteKeyframes(
  route: readonly RoutePoint[],
  profile: RouteProfile,
  activity: StoryActivity,
  origin: LatLon,
): Keyframe[] {
  const points = route.map(createProjection(origin).project);
  const kinds = classifyEdges(profile, activity);
  const lastIndex = route.length - 1;
  const totalDistanceM = activity.distanceM ?? 0;
  const startProgress = getPointProgress(profile, 0, activity.durationS);
  const endProgress = getPointProgress(profile, lastIndex, activity.durationS);
  const scaleDistance = createScaler(
    profile.distanceM[lastIndex],
    totalDistanceM,
    startProgress,
    endProgress,
  );
  const scaleMovingDuration = createScaler(
    profile.movingS[lastIndex],
    activity.movingDurationS,
    startProgress,
    endProgress,
  );

  const keyframes = selectIndices(points, kinds, profile.timerS).map((index): Keyframe => {
    const progress = getPointProgress(profile, index, activity.durationS);
    return {
      ...points[index],
      progress,
      distanceM: scaleDistance(profile.distanceM[index], progress),
      movingDurationS: scaleMovingDuration(profile.movingS[index], progress),
      edgeKind: kinds[index],
    };
  });
  return [
    { ...points[0], progress: 0, distanceM: 0, movingDurationS: 0, edgeKind: 'moving' },
    ...keyframes,
    {
      ...points[lastIndex],
      progress: 1,
      distanceM: totalDistanceM,
      movingDurationS: activity.movingDurationS,
      edgeKind: 'moving',
    },
  ];
}
