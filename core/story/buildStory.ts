import type { UnitSystem } from '@core/format/units';
import { computeCenter } from '@core/geo/projection';
import { hasDistinctPositions } from '@core/route/cleanRoute';
import { findHighlights } from '@core/route/highlights';
import { computeRouteProfile, type RouteProfile } from '@core/route/profile';
import { computeTimerValuesS, MS_PER_SECOND, toTimerS } from '@core/route/timer';
import { cleanHeartRate } from '@core/route/totals';

import { buildDialKeyframes } from './dial';
import type { StoryActivity, StoryInput } from './input';
import { computeFraction } from './interpolation';
import { buildRouteKeyframes, getPointProgress } from './keyframes';
import { buildSegments } from './segments';
import { buildSeries } from './series';
import { computeStoryDurationS } from './timeline';
import type { Series, Story, StoryHighlight, TimedMedia } from './types';

/** A longer gap in the heart rate is a sensor that stopped, not a sparse recording. */
const MAX_HEART_RATE_GAP_S = 600;

type RouteFields = Pick<Story, 'origin' | 'keyframes' | 'altitudesM' | 'highlights'>;

function buildTimedMedia({ activity, media }: StoryInput): TimedMedia[] {
  return [...media]
    .sort((first, second) => first.offsetS - second.offsetS)
    .map((item) => {
      const timerS = toTimerS(activity, activity.start + item.offsetS * MS_PER_SECOND);
      return { ...item, progress: computeFraction(timerS, 0, activity.durationS) };
    });
}

function buildHeartRateSeries({ activity, heartRate }: StoryInput): Series | null {
  const samples = cleanHeartRate(heartRate);
  const timerValuesS = computeTimerValuesS(activity, samples);
  return buildSeries({
    sampleCount: samples.length,
    getProgress: (index) => computeFraction(timerValuesS[index], 0, activity.durationS),
    getValue: (index) => samples[index].bpm,
    maxGapProgress: MAX_HEART_RATE_GAP_S / activity.durationS,
  });
}

function buildAltitudeSeries(profile: RouteProfile, durationS: number): Series | null {
  const { altitudeM } = profile;
  if (altitudeM === null) return null;
  return buildSeries({
    sampleCount: altitudeM.length,
    getProgress: (index) => getPointProgress(profile, index, durationS),
    getValue: (index) => altitudeM[index],
    maxGapProgress: Infinity,
  });
}

function buildHighlights(
  profile: RouteProfile,
  activity: StoryActivity,
  units: UnitSystem,
): StoryHighlight[] {
  const getProgress = (index: number): number =>
    getPointProgress(profile, index, activity.durationS);
  return findHighlights(profile, activity.sport, units).map((highlight) => ({
    ...highlight,
    markerProgress: highlight.pointIndex === null ? null : getProgress(highlight.pointIndex),
    stretch:
      highlight.kind === 'fastestSplit'
        ? {
            startProgress: getProgress(highlight.startIndex),
            endProgress: getProgress(highlight.endIndex),
          }
        : null,
  }));
}

function buildRouteFields({ activity, route, map }: StoryInput, units: UnitSystem): RouteFields {
  if (!hasDistinctPositions(route)) {
    return {
      origin: null,
      keyframes: buildDialKeyframes(activity),
      altitudesM: null,
      highlights: [],
    };
  }
  const origin = map?.origin ?? computeCenter(route);
  const profile = computeRouteProfile(route, activity);
  return {
    origin,
    keyframes: buildRouteKeyframes(route, profile, activity, origin),
    altitudesM: buildAltitudeSeries(profile, activity.durationS),
    highlights: buildHighlights(profile, activity, units),
  };
}

/** `units` decides whether the fastest split is a kilometer or a mile. */
export function buildStory(input: StoryInput, units: UnitSystem): Story {
  const media = buildTimedMedia(input);
  return {
    ...buildRouteFields(input, units),
    activity: input.activity,
    durationS: computeStoryDurationS(media.length),
    heartRatesBpm: buildHeartRateSeries(input),
    media,
    segments: buildSegments(media),
  };
}
