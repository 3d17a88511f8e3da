import type { RoutePoint } from '@core/activity/types';

import { computeCumulativeAscentM, getAltitudesM } from './ascent';
import { computeIntervalLengthsM } from './intervals';
import { computeTimerValuesS, MS_PER_SECOND, type TimedRange } from './timer';

const MIN_MOVING_SPEED_MPS = 0.5;
/** A recorded speed describes one instant, so it does not represent a longer interval. */
const MAX_RECORDED_SPEED_INTERVAL_S = 10;
/** An interval that exceeds both limits is a lasting position error, not a movement. */
const MIN_DISCONTINUITY_M = 300;
const MIN_DISCONTINUITY_SPEED_MPS = 70;

/** Each array has one element per route point. The cumulative arrays never decrease. */
export interface RouteProfile {
  /** The workout's timer at the point. */
  timerS: Float64Array;
  /** Cumulative, crossings excluded. */
  distanceM: Float64Array;
  /** Cumulative moving time. */
  movingS: Float64Array;
  /** Cumulative; null when the route has no altitude. */
  ascentM: Float64Array | null;
  /** Null when the route has no altitude. */
  altitudeM: Float64Array | null;
  /**
   * 1 when the interval that ends at the point overlaps a pause or is a discontinuity. A crossing
   * adds to no total and is drawn dotted.
   */
  isCrossing: Uint8Array;
}

/** An inclusive range of route point indices. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** `route` is the output of `cleanRoute`, or a slice of it. */
export function computeRouteProfile(
  route: readonly RoutePoint[],
  activity: TimedRange,
): RouteProfile {
  const { pauses } = activity;
  const lengthsM = computeIntervalLengthsM(route);
  const distanceM = new Float64Array(route.length);
  const movingS = new Float64Array(route.length);
  const isCrossing = new Uint8Array(route.length);

  let pauseIndex = 0;
  let totalDistanceM = 0;
  let totalMovingS = 0;
  for (let index = 1; index < route.length; index++) {
    const startTime = route[index - 1].t;
    const { t: endTime, speedMps: recordedSpeedMps } = route[index];
    while (pauseIndex < pauses.length && pauses[pauseIndex].end <= startTime) pauseIndex++;
    const overlapsPause = pauseIndex < pauses.length && pauses[pauseIndex].start < endTime;

    const lengthM = lengthsM[index];
    const elapsedS = (endTime - startTime) / MS_PER_SECOND;
    const isDiscontinuity =
      lengthM > MIN_DISCONTINUITY_M && lengthM > MIN_DISCONTINUITY_SPEED_MPS * elapsedS;

    if (overlapsPause || isDiscontinuity) {
      isCrossing[index] = 1;
    } else {
      const speedMps =
        recordedSpeedMps !== null && elapsedS <= MAX_RECORDED_SPEED_INTERVAL_S
          ? recordedSpeedMps
          : lengthM / elapsedS;
      totalDistanceM += lengthM;
      if (speedMps >= MIN_MOVING_SPEED_MPS) totalMovingS += elapsedS;
    }
    distanceM[index] = totalDistanceM;
    movingS[index] = totalMovingS;
  }

  const altitudeM = getAltitudesM(route);
  return {
    timerS: computeTimerValuesS(activity, route),
    distanceM,
    movingS,
    ascentM: altitudeM && computeCumulativeAscentM(route, altitudeM, isCrossing),
    altitudeM,
    isCrossing,
  };
}
