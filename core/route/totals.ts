import type { ActivitySummary, HrSample, RoutePoint } from '@core/activity/types';
import type { StoryActivity } from '@core/story/input';

import { computeRouteProfile, type RouteProfile } from './profile';
import { computeTimerValuesS } from './timer';

const MIN_HEART_RATE_BPM = 25;
const MAX_HEART_RATE_BPM = 250;
/** A sample represents the timer time since the previous sample, up to this limit. */
const MAX_HEART_RATE_WEIGHT_S = 30;
/** A route that is shorter than this fraction of the recorded distance is incomplete. */
const MIN_ROUTE_COVERAGE = 0.9;

/** Sorts the samples and drops sensor dropouts, which are recorded as 0 or 255 bpm. */
export function cleanHeartRate(samples: readonly HrSample[]): HrSample[] {
  return samples
    .filter(
      ({ t, bpm }) => Number.isFinite(t) && bpm >= MIN_HEART_RATE_BPM && bpm <= MAX_HEART_RATE_BPM,
    )
    .sort((a, b) => a.t - b.t);
}

function computeHeartRateTotals(
  summary: ActivitySummary,
  heartRate: readonly HrSample[],
): Pick<ActivitySummary, 'avgHrBpm' | 'maxHrBpm'> {
  const samples = cleanHeartRate(heartRate);
  if (samples.length === 0) return { avgHrBpm: null, maxHrBpm: null };

  const timerValuesS = computeTimerValuesS(summary, samples);
  let weightedSum = 0;
  let totalWeightS = 0;
  let maxHrBpm = 0;
  samples.forEach(({ bpm }, index) => {
    // The first sample has no predecessor and takes the weight of the second.
    const endIndex = Math.min(Math.max(index, 1), samples.length - 1);
    const elapsedS = timerValuesS[endIndex] - timerValuesS[Math.max(endIndex - 1, 0)];
    const weightS = Math.min(elapsedS, MAX_HEART_RATE_WEIGHT_S);
    weightedSum += bpm * weightS;
    totalWeightS += weightS;
    maxHrBpm = Math.max(maxHrBpm, bpm);
  });
  const avgHrBpm = totalWeightS > 0 ? weightedSum / totalWeightS : samples[0].bpm;
  return { avgHrBpm: Math.round(avgHrBpm), maxHrBpm };
}

/**
 * The recorded distance includes ground from before the first fix and after the last. For an
 * incomplete route, that ground is timed at the route's mean speed, so that the pace stays true.
 */
function computeMovingDurationS(summary: ActivitySummary, profile: RouteProfile): number {
  const { distanceM, durationS } = summary;
  const lastIndex = profile.movingS.length - 1;
  if (lastIndex < 0) return durationS;

  const movingS = Math.min(profile.movingS[lastIndex], durationS);
  const coverage = distanceM ? profile.distanceM[lastIndex] / distanceM : 1;
  if (movingS === 0 || coverage >= MIN_ROUTE_COVERAGE) return movingS;

  const uncoveredS = durationS - (profile.timerS[lastIndex] - profile.timerS[0]);
  return Math.min(movingS / coverage, movingS + uncoveredS, durationS);
}

/**
 * Keeps the totals of `summary`, so that they match the watch, and derives the missing ones from
 * the clean `route` and from `heartRate`. Other fields of `summary` are preserved.
 */
export function resolveTotals<Summary extends ActivitySummary>(
  summary: Summary,
  route: readonly RoutePoint[],
  heartRate: readonly HrSample[],
): Summary & StoryActivity {
  const profile = computeRouteProfile(route, summary);
  const hasHeartRateTotals = summary.avgHrBpm !== null && summary.maxHrBpm !== null;
  const heartRateTotals = hasHeartRateTotals ? summary : computeHeartRateTotals(summary, heartRate);
  return {
    ...summary,
    distanceM: summary.distanceM ?? profile.distanceM.at(-1) ?? null,
    ascentM: summary.ascentM ?? profile.ascentM?.at(-1) ?? null,
    avgHrBpm: summary.avgHrBpm ?? heartRateTotals.avgHrBpm,
    maxHrBpm: summary.maxHrBpm ?? heartRateTotals.maxHrBpm,
    movingDurationS: computeMovingDurationS(summary, profile),
  };
}

/** Returns distance over moving time, or null when either is missing or zero. */
export function computeAverageSpeedMps(
  activity: Pick<StoryActivity, 'distanceM' | 'movingDurationS'>,
): number | null {
  const { distanceM, movingDurationS } = activity;
  return distanceM && movingDurationS > 0 ? distanceM / movingDurationS : null;
}
