import { clamp } from './interpolation';
import type { Story } from './types';

export const ROUTE_DURATION_S = 30;
export const SEGMENT_DURATION_S = 3;
export const MAX_SEGMENT_COUNT = 20;
const INTRO_DURATION_S = 2.4;
export const OUTRO_DURATION_S = 2;

/** The opening title has negative positions, so that the story itself spans 0..`durationS`. */
export const START_POSITION_S = -INTRO_DURATION_S;

const PLAYBACK_SPEEDS = [1, 2, 4] as const;
export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

/** A scrub within this much progress of a photo mark shows the photo. */
const SNAP_PROGRESS = 0.012;
/** The time into a segment at which its photo is in full color and at full size. */
const SEGMENT_POSTER_TIME_S = 2;

export function computeStoryDurationS(mediaCount: number): number {
  return ROUTE_DURATION_S + SEGMENT_DURATION_S * Math.min(mediaCount, MAX_SEGMENT_COUNT);
}

export function getNextSpeed(speed: PlaybackSpeed): PlaybackSpeed {
  return PLAYBACK_SPEEDS[(PLAYBACK_SPEEDS.indexOf(speed) + 1) % PLAYBACK_SPEEDS.length];
}

/** Returns the position at which the closing pull-back has finished. */
export function getEndPositionS(story: Story): number {
  'worklet';
  return story.durationS + OUTRO_DURATION_S;
}

/** Returns the position after `elapsedS` of playback. The title and the ending ignore `speed`. */
export function advancePosition(
  story: Story,
  positionS: number,
  elapsedS: number,
  speed: number,
): number {
  'worklet';
  const rate = positionS >= 0 && positionS < story.durationS ? speed : 1;
  return Math.min(getEndPositionS(story), positionS + elapsedS * rate);
}

/** Returns the position at which the route reaches `progress`, before any segment there. */
function getRoutePositionS(story: Story, progress: number): number {
  'worklet';
  const segmentCount = story.segments.filter((segment) => segment.progress < progress).length;
  return progress * ROUTE_DURATION_S + segmentCount * SEGMENT_DURATION_S;
}

/**
 * Converts a position on the scrub bar, which is the route's progress, to a playback position.
 * A photo mark selects its photo and the right end selects the end card.
 */
export function getScrubPositionS(story: Story, progress: number): number {
  'worklet';
  if (progress >= 1) return getEndPositionS(story);
  let positionS = getRoutePositionS(story, clamp(progress, 0, 1));
  let nearestOffset = SNAP_PROGRESS;
  for (const segment of story.segments) {
    const offset = Math.abs(segment.progress - progress);
    if (offset < nearestOffset) {
      nearestOffset = offset;
      positionS = segment.startS + SEGMENT_POSTER_TIME_S;
    }
  }
  return positionS;
}
