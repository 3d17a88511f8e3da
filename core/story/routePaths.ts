import type { Point, Size } from '@core/geo/types';

import type { Camera } from './camera';
import { sampleRoute } from './frame';
import type { EdgeKind, Keyframe } from './types';

/** Path coordinates are integers in this fraction of a point: Hermes prints integers fastest. */
export const PATH_UNITS_PER_POINT = 10;
/** Edges further outside the screen than the glow's radius are left out. */
const CULLING_MARGIN = 16 * PATH_UNITS_PER_POINT;

/** SVG path data in screen coordinates times PATH_UNITS_PER_POINT, by the kind of edge. */
export type RoutePaths = Record<EdgeKind, string>;

/**
 * Returns the route between two values of progress as `camera` sees it. Drawing in screen space
 * keeps the line sharp and of constant width at every zoom, on a bitmap no larger than the screen.
 */
export function buildRoutePaths(
  keyframes: Keyframe[],
  startProgress: number,
  endProgress: number,
  camera: Camera,
  screen: Size,
): RoutePaths {
  'worklet';
  const paths: RoutePaths = { moving: '', lift: '', crossing: '' };
  if (endProgress <= startProgress) return paths;

  const start = sampleRoute(keyframes, startProgress);
  const end = sampleRoute(keyframes, endProgress);
  const scale = camera.scale * PATH_UNITS_PER_POINT;
  const offsetX = camera.x * PATH_UNITS_PER_POINT;
  const offsetY = camera.y * PATH_UNITS_PER_POINT;
  const maxX = screen.width * PATH_UNITS_PER_POINT + CULLING_MARGIN;
  const maxY = screen.height * PATH_UNITS_PER_POINT + CULLING_MARGIN;

  let fromX = Math.round(start.head.x * scale + offsetX);
  let fromY = Math.round(start.head.y * scale + offsetY);
  let openKind: EdgeKind | null = null;
  for (let index = start.keyframeIndex; index <= end.keyframeIndex; index++) {
    const { edgeKind } = keyframes[index];
    const to: Point = index === end.keyframeIndex ? end.head : keyframes[index];
    const toX = Math.round(to.x * scale + offsetX);
    const toY = Math.round(to.y * scale + offsetY);
    if (toX === fromX && toY === fromY) continue;

    const isOutside =
      (fromX < -CULLING_MARGIN && toX < -CULLING_MARGIN) ||
      (fromY < -CULLING_MARGIN && toY < -CULLING_MARGIN) ||
      (fromX > maxX && toX > maxX) ||
      (fromY > maxY && toY > maxY);
    if (isOutside) {
      openKind = null;
    } else {
      if (openKind !== edgeKind) paths[edgeKind] += 'M' + fromX + ' ' + fromY;
      paths[edgeKind] += 'L' + toX + ' ' + toY;
      openKind = edgeKind;
    }
    fromX = toX;
    fromY = toY;
  }
  return paths;
}
