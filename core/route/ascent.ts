import type { RoutePoint } from '@core/activity/types';

/** A reversal of at most this height is noise on any sensor. */
export const MIN_REVERSAL_M = 3;
const MAX_REVERSAL_M = 25;
const REVERSAL_TO_NOISE_RATIO = 8;
/** Across a longer time, terrain cannot be told from noise. */
const MAX_NOISE_WINDOW_MS = 30_000;
/** Altitudes are averaged over this time on each side of a point. */
const SMOOTHING_RADIUS_MS = 10_000;

/** A climb or a descent between two turning points of the altitude. */
export interface AltitudeLeg {
  startIndex: number;
  endIndex: number;
  /** Negative for a descent. */
  changeM: number;
}

/** Returns the altitudes of a clean route, or null when it has none. */
export function getAltitudesM(route: readonly RoutePoint[]): Float64Array | null {
  if (route.length === 0) return null;
  const altitudesM = new Float64Array(route.length);
  for (let index = 0; index < route.length; index++) {
    const { altM } = route[index];
    if (altM === null) return null;
    altitudesM[index] = altM;
  }
  return altitudesM;
}

/** Splits `altitudesM` into alternating climbs and descents of more than `thresholdM` each. */
export function findAltitudeLegs(altitudesM: Float64Array, thresholdM: number): AltitudeLeg[] {
  const legs: AltitudeLeg[] = [];
  let lowIndex = 0;
  let highIndex = 0;
  let leg: AltitudeLeg | null = null;
  for (let index = 1; index < altitudesM.length; index++) {
    const altM = altitudesM[index];
    let startIndex: number;
    if (leg === null) {
      if (altM < altitudesM[lowIndex]) lowIndex = index;
      if (altM > altitudesM[highIndex]) highIndex = index;
      if (altitudesM[highIndex] - altitudesM[lowIndex] <= thresholdM) continue;
      startIndex = Math.min(lowIndex, highIndex);
    } else {
      const progressM = (altM - altitudesM[leg.endIndex]) * Math.sign(leg.changeM);
      if (progressM > 0) {
        leg.endIndex = index;
        leg.changeM = altM - altitudesM[leg.startIndex];
      }
      if (progressM >= -thresholdM) continue;
      startIndex = leg.endIndex;
    }
    leg = { startIndex, endIndex: index, changeM: altM - altitudesM[startIndex] };
    legs.push(leg);
  }
  return legs;
}

/** A centered moving average, whose window shrinks to nothing at both ends of the route. */
function smoothAltitudes(route: readonly RoutePoint[], altitudesM: Float64Array): Float64Array {
  const smoothedM = new Float64Array(route.length);
  const firstTime = route[0].t;
  const lastTime = route[route.length - 1].t;
  let startIndex = 0;
  let endIndex = 0;
  let sumM = 0;
  for (let index = 0; index < route.length; index++) {
    const { t } = route[index];
    const radiusMs = Math.min(SMOOTHING_RADIUS_MS, t - firstTime, lastTime - t);
    while (endIndex < route.length && route[endIndex].t <= t + radiusMs) {
      sumM += altitudesM[endIndex++];
    }
    while (route[startIndex].t < t - radiusMs) sumM -= altitudesM[startIndex++];
    smoothedM[index] = sumM / (endIndex - startIndex);
  }
  return smoothedM;
}

/**
 * GPS altitude is far noisier than a barometer's. The noise is estimated as the mean distance of
 * a sample from the line between its neighbors.
 */
function computeReversalThresholdM(route: readonly RoutePoint[], altitudesM: Float64Array): number {
  let deviationSumM = 0;
  let sampleCount = 0;
  for (let index = 1; index < route.length - 1; index++) {
    const windowMs = route[index + 1].t - route[index - 1].t;
    if (windowMs > MAX_NOISE_WINDOW_MS) continue;
    const fraction = (route[index].t - route[index - 1].t) / windowMs;
    const previousM = altitudesM[index - 1];
    const expectedM = previousM + fraction * (altitudesM[index + 1] - previousM);
    deviationSumM += Math.abs(altitudesM[index] - expectedM);
    sampleCount++;
  }
  const thresholdM = (REVERSAL_TO_NOISE_RATIO * deviationSumM) / Math.max(1, sampleCount);
  return Math.max(MIN_REVERSAL_M, Math.min(MAX_REVERSAL_M, thresholdM));
}

/** Returns the ascent up to each point. Height gained in a crossing does not count. */
export function computeCumulativeAscentM(
  route: readonly RoutePoint[],
  altitudesM: Float64Array,
  isCrossing: Uint8Array,
): Float64Array {
  const activeAltitudesM = new Float64Array(route.length);
  for (let index = 1; index < route.length; index++) {
    const changeM = isCrossing[index] ? 0 : altitudesM[index] - altitudesM[index - 1];
    activeAltitudesM[index] = activeAltitudesM[index - 1] + changeM;
  }
  const smoothedM = smoothAltitudes(route, activeAltitudesM);
  const thresholdM = computeReversalThresholdM(route, activeAltitudesM);

  const ascentM = new Float64Array(route.length);
  for (const { startIndex, endIndex, changeM } of findAltitudeLegs(smoothedM, thresholdM)) {
    if (changeM < 0) continue;
    let highestM = smoothedM[startIndex];
    for (let index = startIndex + 1; index <= endIndex; index++) {
      if (smoothedM[index] <= highestM) continue;
      ascentM[index] = smoothedM[index] - highestM;
      highestM = smoothedM[index];
    }
  }
  for (let index = 1; index < route.length; index++) ascentM[index] += ascentM[index - 1];
  return ascentM;
}
