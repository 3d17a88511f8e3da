import type { Point } from '@core/geo/types';

import { getCenter } from './camera';
import type { Frame } from './frame';
import { lerp, smoothstep } from './interpolation';
import { SEGMENT_DURATION_S } from './timeline';
import type { Rect, Story } from './types';

const FADE_IN_END_S = 0.35;
const SHRINK_START_S = 2.5;
const FADE_OUT_START_S = 2.85;
const MAX_MAP_DIMMING = 0.8;
const MAX_DRIFT_SCALE = 1.06;

/** The state of one segment's picture. The transform is about the center of its rectangle. */
export interface MediaAnimation {
  opacity: number;
  translateX: number;
  translateY: number;
  scale: number;
  /** The scale of the picture inside its clipping rectangle. */
  driftScale: number;
  /** Of a layer of `routeColors.development`, multiplied over the picture. */
  tintOpacity: number;
  /** Of a layer of the background color over the picture. */
  shadeOpacity: number;
  captionOpacity: number;
}

export interface MediaTarget {
  segmentIndex: number;
  rect: Rect;
  /** The center of the segment's pin on screen. */
  pinCenter: Point;
  pinSize: number;
  isMotionReduced: boolean;
}

/** The picture develops from dark amber into full color, drifts, then shrinks to its pin. */
export function computeMediaAnimation(frame: Frame, target: MediaTarget): MediaAnimation {
  'worklet';
  const { rect, pinCenter, pinSize } = target;
  const isActive = frame.phase === 'media' && frame.segmentIndex === target.segmentIndex;
  const timeS = isActive ? frame.segmentTimeS : 0;
  const motion = target.isMotionReduced ? 0 : 1;
  const fadeIn = smoothstep(timeS, 0, FADE_IN_END_S);
  const fadeOutStartS = target.isMotionReduced ? SHRINK_START_S : FADE_OUT_START_S;
  const shrink = motion * smoothstep(timeS, SHRINK_START_S, SEGMENT_DURATION_S);
  const center = getCenter(rect);
  return {
    opacity: fadeIn * (1 - smoothstep(timeS, fadeOutStartS, SEGMENT_DURATION_S)),
    translateX: (pinCenter.x - center.x) * shrink,
    translateY: (pinCenter.y - center.y) * shrink,
    scale: lerp(1, pinSize / Math.max(rect.width, rect.height), shrink),
    driftScale: lerp(1, MAX_DRIFT_SCALE, (motion * timeS) / SEGMENT_DURATION_S),
    tintOpacity: motion * (1 - smoothstep(timeS, 0.45, 1.2)),
    shadeOpacity: motion * 0.7 * (1 - smoothstep(timeS, 0.1, 0.8)),
    captionOpacity: fadeIn * (1 - smoothstep(timeS, SHRINK_START_S - 0.15, SHRINK_START_S + 0.05)),
  };
}

/** Returns the opacity of a layer of the background color between the map and the picture. */
export function computeMapDimming(story: Story, frame: Frame): number {
  'worklet';
  if (frame.phase !== 'media') return 0;
  const { segments } = story;
  const { segmentIndex, segmentTimeS } = frame;
  // Between back-to-back segments the map stays half dimmed, so that it does not flash.
  const isAdjacent = (index: number): boolean =>
    index > 0 &&
    index < segments.length &&
    segments[index].startS - segments[index - 1].startS < SEGMENT_DURATION_S + 0.001;
  const fadeIn = smoothstep(segmentTimeS, 0, FADE_IN_END_S);
  const fadeOut = smoothstep(segmentTimeS, SHRINK_START_S, SEGMENT_DURATION_S);
  const startLevel = isAdjacent(segmentIndex) ? 0.5 : 0;
  const endLevel = isAdjacent(segmentIndex + 1) ? 0.5 : 0;
  return MAX_MAP_DIMMING * lerp(lerp(startLevel, 1, fadeIn), endLevel, fadeOut);
}

/** A pin fades in as its picture arrives. */
export function computePinOpacity(frame: Frame, segmentIndex: number): number {
  'worklet';
  if (segmentIndex !== frame.segmentIndex) return segmentIndex < frame.segmentIndex ? 1 : 0;
  return smoothstep(frame.segmentTimeS, FADE_OUT_START_S - 0.05, SEGMENT_DURATION_S - 0.05);
}
