import type { Sport } from '@core/activity/types';
import { METERS_PER_DISTANCE_UNIT, type UnitSystem } from '@core/format/units';

import { analyzeDownhillDay, type DownhillDay } from './lifts';
import type { IndexRange, RouteProfile } from './profile';

/** A flatter route has no meaningful highest point. */
const MIN_ALTITUDE_RANGE_M = 20;
/** Top speed is averaged over at least this time, so that one noisy fix does not set it. */
const MIN_TOP_SPEED_DURATION_S = 3;

/** `pointIndex` is the route point at which a highlight is marked. */
export type Highlight =
  | ({ kind: 'fastestSplit'; pointIndex: number; durationS: number; speedMps: number } & IndexRange)
  | { kind: 'highestPoint'; pointIndex: number; altitudeM: number }
  | { kind: 'topSpeed'; pointIndex: number; speedMps: number }
  | { kind: 'runCount'; pointIndex: null; count: number }
  | { kind: 'descent'; pointIndex: null; descentM: number };

/** Finds the stretch of `lengthM` with the least timer time. It may start between two points. */
function findFastestSplit(profile: RouteProfile, lengthM: number): Highlight | null {
  const { distanceM, timerS } = profile;
  let best = { startIndex: 0, endIndex: 0, durationS: Infinity };
  let startIndex = 0;
  for (let endIndex = 1; endIndex < distanceM.length; endIndex++) {
    const startM = distanceM[endIndex] - lengthM;
    if (startM < 0) continue;
    while (distanceM[startIndex + 1] <= startM) startIndex++;
    const fraction =
      (startM - distanceM[startIndex]) / (distanceM[startIndex + 1] - distanceM[startIndex]);
    const startS = timerS[startIndex] + fraction * (timerS[startIndex + 1] - timerS[startIndex]);
    const durationS = timerS[endIndex] - startS;
    const isInsideWorkout = timerS[endIndex] > timerS[endIndex - 1] && timerS[startIndex + 1] > 0;
    if (isInsideWorkout && durationS < best.durationS) best = { startIndex, endIndex, durationS };
  }
  if (best.durationS === Infinity) return null;
  return {
    kind: 'fastestSplit',
    ...best,
    pointIndex: Math.round((best.startIndex + best.endIndex) / 2),
    speedMps: lengthM / best.durationS,
  };
}

function findHighestPoint({ altitudeM, isCrossing }: RouteProfile): Highlight | null {
  if (altitudeM === null) return null;
  let pointIndex = 0;
  let lowestM = altitudeM[0];
  for (let index = 1; index < altitudeM.length; index++) {
    const isInsideCrossing = isCrossing[index] === 1 && isCrossing[index + 1] !== 0;
    if (isInsideCrossing) continue;
    if (altitudeM[index] > altitudeM[pointIndex]) pointIndex = index;
    if (altitudeM[index] < lowestM) lowestM = altitudeM[index];
  }
  if (altitudeM[pointIndex] - lowestM < MIN_ALTITUDE_RANGE_M) return null;
  return { kind: 'highestPoint', pointIndex, altitudeM: altitudeM[pointIndex] };
}

function findTopSpeed(profile: RouteProfile, runs: readonly IndexRange[]): Highlight | null {
  const { distanceM, timerS } = profile;
  let best = { pointIndex: 0, speedMps: 0 };
  for (const run of runs) {
    let startIndex = run.startIndex;
    for (let index = run.startIndex + 1; index <= run.endIndex; index++) {
      while (timerS[index] - timerS[startIndex + 1] >= MIN_TOP_SPEED_DURATION_S) startIndex++;
      const durationS = timerS[index] - timerS[startIndex];
      if (durationS < MIN_TOP_SPEED_DURATION_S) continue;
      const speedMps = (distanceM[index] - distanceM[startIndex]) / durationS;
      if (speedMps > best.speedMps) best = { pointIndex: index, speedMps };
    }
  }
  return best.speedMps > 0 ? { kind: 'topSpeed', ...best } : null;
}

function findDownhillHighlights(profile: RouteProfile, day: DownhillDay): (Highlight | null)[] {
  return [
    { kind: 'runCount', pointIndex: null, count: day.runs.length },
    { kind: 'descent', pointIndex: null, descentM: day.descentM },
    findTopSpeed(profile, day.runs),
  ];
}

/**
 * Returns up to three highlights: the runs, descent and top speed of a downhill day, otherwise
 * the fastest kilometer or mile and the highest point.
 */
export function findHighlights(
  profile: RouteProfile,
  sport: Sport,
  units: UnitSystem,
): Highlight[] {
  const day = analyzeDownhillDay(profile, sport);
  const highlights =
    day && day.runs.length > 0
      ? findDownhillHighlights(profile, day)
      : [findFastestSplit(profile, METERS_PER_DISTANCE_UNIT[units]), findHighestPoint(profile)];
  return highlights.filter((highlight) => highlight !== null);
}
