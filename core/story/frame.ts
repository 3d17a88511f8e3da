import type { Point } from '@core/geo/types';

import { clamp, computeFraction, lerp, smoothstep } from './interpolation';
import { sampleSeries } from './series';
import {
  getEndPositionS,
  OUTRO_DURATION_S,
  ROUTE_DURATION_S,
  SEGMENT_DURATION_S,
  START_POSITION_S,
} from './timeline';
import type { Keyframe, Story } from './types';

export type StoryPhase = 'intro' | 'route' | 'media' | 'outro';

export interface RouteSample {
  head: Point;
  /** The head lies on the edge that ends at this keyframe. */
  keyframeIndex: number;
  distanceM: number;
  movingDurationS: number;
}

export interface Frame {
  positionS: number;
  phase: StoryPhase;
  /** The fraction of the workout's timer that has been drawn, 0..1. */
  progress: number;
  /** Meters, in the projection of the keyframes. */
  head: Point;
  keyframeIndex: number;
  /** The segments before this index are pins. In the `media` phase it is the segment on screen. */
  segmentIndex: number;
  /** The time into the segment on screen; 0 in other phases. */
  segmentTimeS: number;
  timerS: number;
  distanceM: number | null;
  /** Distance over moving time so far. */
  speedMps: number | null;
  altitudeM: number | null;
  heartRateBpm: number | null;
  titleOpacity: number;
  /** Of the heading and the counters, which appear as the title leaves. */
  overlayOpacity: number;
  /** Of the end card and the highlights. */
  summaryOpacity: number;
}

/** Returns the first index from 1 whose keyframe is at or after `progress`. */
function findKeyframeIndex(keyframes: Keyframe[], progress: number): number {
  'worklet';
  let low = 1;
  let high = keyframes.length - 1;
  if (progress >= 1) return high;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keyframes[middle].progress < progress) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function sampleRoute(keyframes: Keyframe[], progress: number): RouteSample {
  'worklet';
  const keyframeIndex = findKeyframeIndex(keyframes, progress);
  const from = keyframes[keyframeIndex - 1];
  const to = keyframes[keyframeIndex];
  const fraction = progress <= 0 ? 0 : computeFraction(progress, from.progress, to.progress);
  // The head waits where a pause began, and the crossing appears at once when it is passed.
  const headFraction = to.edgeKind === 'crossing' && progress < 1 ? 0 : fraction;
  return {
    head: { x: lerp(from.x, to.x, headFraction), y: lerp(from.y, to.y, headFraction) },
    keyframeIndex,
    distanceM: lerp(from.distanceM, to.distanceM, fraction),
    movingDurationS: lerp(from.movingDurationS, to.movingDurationS, fraction),
  };
}

function getPhase(story: Story, positionS: number, isInSegment: boolean): StoryPhase {
  'worklet';
  if (positionS < 0) return 'intro';
  if (positionS >= story.durationS) return 'outro';
  return isInSegment ? 'media' : 'route';
}

/** A pure function of the position, so scrubbing and playing give the same frame. */
export function computeFrame(story: Story, requestedPositionS: number): Frame {
  'worklet';
  const { activity, segments, durationS } = story;
  const positionS = clamp(requestedPositionS, START_POSITION_S, getEndPositionS(story));

  let segmentIndex = 0;
  while (
    segmentIndex < segments.length &&
    positionS >= segments[segmentIndex].startS + SEGMENT_DURATION_S
  ) {
    segmentIndex++;
  }
  const hasNextSegment = segmentIndex < segments.length;
  const isInSegment = hasNextSegment && positionS >= segments[segmentIndex].startS;
  const minProgress = segmentIndex > 0 ? segments[segmentIndex - 1].progress : 0;
  const maxProgress = hasNextSegment ? segments[segmentIndex].progress : 1;
  const routeTimeS = positionS - segmentIndex * SEGMENT_DURATION_S;
  const progress = isInSegment
    ? maxProgress
    : clamp(routeTimeS / ROUTE_DURATION_S, minProgress, maxProgress);

  const { head, keyframeIndex, distanceM, movingDurationS } = sampleRoute(
    story.keyframes,
    progress,
  );
  return {
    positionS,
    phase: getPhase(story, positionS, isInSegment),
    progress,
    head,
    keyframeIndex,
    segmentIndex,
    segmentTimeS: isInSegment ? positionS - segments[segmentIndex].startS : 0,
    timerS: progress * activity.durationS,
    distanceM: activity.distanceM === null ? null : distanceM,
    speedMps: distanceM > 0 && movingDurationS > 0 ? distanceM / movingDurationS : null,
    altitudeM: sampleSeries(story.altitudesM, progress),
    heartRateBpm: sampleSeries(story.heartRatesBpm, progress),
    titleOpacity: 1 - smoothstep(positionS, -1.3, -0.8),
    overlayOpacity: smoothstep(positionS, -0.8, -0.2),
    summaryOpacity: smoothstep(positionS - durationS, 0.4 * OUTRO_DURATION_S, OUTRO_DURATION_S),
  };
}
