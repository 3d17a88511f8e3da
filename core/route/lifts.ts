import type { Sport } from '@core/activity/types';

import { MIN_REVERSAL_M, findAltitudeLegs, type AltitudeLeg } from './ascent';
import type { IndexRange, RouteProfile } from './profile';

/** A smaller reversal is a dip in a lift line or a rise in a piste. */
const MIN_LEG_HEIGHT_M = 25;
/** 1,800 m an hour, which a skier does not sustain under their own power. */
const MIN_LIFT_VERTICAL_SPEED_MPS = 0.5;
/** Queueing and leaving the station happen within this height of a lift's ends. */
const STATION_HEIGHT_M = 3;
/** On a downhill day, lifts provide at least this fraction of the height gained. */
const MIN_LIFT_GAIN_FRACTION = 0.5;

export interface DownhillDay {
  lifts: IndexRange[];
  runs: IndexRange[];
  descentM: number;
}

function trimStations(leg: AltitudeLeg, altitudeM: Float64Array): AltitudeLeg {
  const bottomM = altitudeM[leg.startIndex] + STATION_HEIGHT_M;
  const topM = altitudeM[leg.endIndex] - STATION_HEIGHT_M;
  let endIndex = leg.startIndex;
  while (altitudeM[endIndex] < topM) endIndex++;
  let startIndex = endIndex;
  while (altitudeM[startIndex] > bottomM) startIndex--;
  return { startIndex, endIndex, changeM: leg.changeM };
}

function sumHeightsM(legs: readonly AltitudeLeg[]): number {
  return legs.reduce((sumM, { changeM }) => sumM + Math.abs(changeM), 0);
}

/** Returns the lifts and runs of a lift-served day, or null for any other activity. */
export function analyzeDownhillDay(profile: RouteProfile, sport: Sport): DownhillDay | null {
  const { altitudeM, movingS } = profile;
  if (sport !== 'snow' || altitudeM === null) return null;

  const legs = findAltitudeLegs(altitudeM, MIN_LEG_HEIGHT_M);
  const climbs = legs.filter((leg) => leg.changeM > 0).map((leg) => trimStations(leg, altitudeM));
  const lifts = climbs.filter(
    ({ startIndex, endIndex, changeM }) =>
      changeM >= MIN_LIFT_VERTICAL_SPEED_MPS * (movingS[endIndex] - movingS[startIndex]),
  );
  const runs = legs.filter((leg) => leg.changeM < 0);
  const isLiftServed =
    lifts.length > 0 && sumHeightsM(lifts) >= MIN_LIFT_GAIN_FRACTION * sumHeightsM(climbs);
  if (!isLiftServed) return null;

  const descents = findAltitudeLegs(altitudeM, MIN_REVERSAL_M).filter((leg) => leg.changeM < 0);
  return {
    lifts: lifts.map(({ startIndex, endIndex }) => ({ startIndex, endIndex })),
    runs,
    descentM: sumHeightsM(descents),
  };
}

/** Returns the lift rides, which are drawn dim. Empty unless the activity is a downhill day. */
export function findLifts(profile: RouteProfile, sport: Sport): IndexRange[] {
  return analyzeDownhillDay(profile, sport)?.lifts ?? [];
}
