import type { Point } from '@core/geo/types';

import { type Camera, projectToScreen } from './camera';
import { clamp } from './interpolation';
import type { Rect } from './types';

/** Something of constant size on screen that follows a point of the map. */
export interface Marker {
  /** In meters. */
  anchor: Point;
  /** From the anchor to the marker's center, in screen points. */
  offset: Point;
  size: number;
}

/** Markers may overlap by the rest of their size, like prints on a table. */
const MIN_SEPARATION = 0.85;
/** Candidate offsets in marker sizes: none, then the eight directions, upward first. */
const DIRECTIONS = [
  [0, 0],
  [0, -1],
  [1, 0],
  [-1, 0],
  [0, 1],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
];

export function getMarkerCenter(camera: Camera, { anchor, offset }: Marker): Point {
  'worklet';
  const { x, y } = projectToScreen(camera, anchor);
  return { x: x + offset.x, y: y + offset.y };
}

/**
 * Offsets each marker that would cover an earlier one, or leave `area`, under `camera`. Closer
 * cameras only spread the markers further apart.
 */
export function placeMarkers(
  requests: readonly Omit<Marker, 'offset'>[],
  camera: Camera,
  area: Rect,
): Marker[] {
  const placed: (Point & { size: number })[] = [];
  return requests.map(({ anchor, size }) => {
    const origin = projectToScreen(camera, anchor);
    const computeOverlap = (center: Point): number =>
      placed.reduce((sum, other) => {
        const separation = Math.max(Math.abs(other.x - center.x), Math.abs(other.y - center.y));
        return sum + Math.max(0, (MIN_SEPARATION * (size + other.size)) / 2 - separation);
      }, 0);
    const center = [0.5, 1]
      .flatMap((distance) => DIRECTIONS.map(([x, y]) => ({ x: x * distance, y: y * distance })))
      .map(({ x, y }) => ({
        x: clamp(origin.x + x * size, area.x + size / 2, area.x + area.width - size / 2),
        y: clamp(origin.y + y * size, area.y + size / 2, area.y + area.height - size / 2),
      }))
      .reduce((best, next) => (computeOverlap(next) < computeOverlap(best) ? next : best));
    placed.push({ ...center, size });
    return { anchor, size, offset: { x: center.x - origin.x, y: center.y - origin.y } };
  });
}
