import type { LatLon, Point, Size } from '@core/geo/types';
import type { Highlight } from '@core/route/highlights';

import type { StoryActivity, StoryMedia } from './input';

export interface Rect extends Point, Size {}

/** A `crossing` is ground covered during a pause. */
export type EdgeKind = 'moving' | 'lift' | 'crossing';

/** A vertex of the drawn route, in meters, with the values that the counters have there. */
export interface Keyframe extends Point {
  /** The fraction of the workout's timer, 0..1. */
  progress: number;
  distanceM: number;
  movingDurationS: number;
  /** The kind of the edge that ends at this keyframe. */
  edgeKind: EdgeKind;
}

/** Values at equal steps of progress, from 0 to 1; null where nothing was recorded. */
export type Series = (number | null)[];

export interface MediaSegment {
  /** The playback position at which the segment begins. */
  startS: number;
  /** The progress at which the route holds. */
  progress: number;
  /** Indices into `Story.media`: one, or up to four for a collage, the most prominent first. */
  mediaIndices: number[];
}

export interface TimedMedia extends StoryMedia {
  progress: number;
}

export type StoryHighlight = Highlight & {
  /** Where the highlight is marked; null for a total, such as the number of runs. */
  markerProgress: number | null;
  /** The part of the route that it covers, if any. */
  stretch: { startProgress: number; endProgress: number } | null;
};

/**
 * Plain data whose size does not depend on the length of the recording, so that a worklet can
 * capture it. The map is separate for the same reason.
 */
export interface Story {
  activity: StoryActivity;
  /** The origin of the keyframes' projection. Null in a numbers-only story. */
  origin: LatLon | null;
  /** Excludes the opening title and the closing pull-back. */
  durationS: number;
  /** At least two, from progress 0 to 1. Those of a numbers-only story trace a dial. */
  keyframes: Keyframe[];
  /** Null when the recording has no altitude. */
  altitudesM: Series | null;
  /** Null when the recording has no heart rate. */
  heartRatesBpm: Series | null;
  /** Every ticked photo and clip, in time order. */
  media: TimedMedia[];
  segments: MediaSegment[];
  highlights: StoryHighlight[];
}
