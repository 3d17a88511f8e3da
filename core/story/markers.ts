import type { Point } from '@core/geo/types';

import { type Camera, projectToScreen } from './camera';
import { clamp, smoothstep } from './interpolation';
import type { Rect } from './types';

/** Something of constant size on screen that follows a point of the map. */
export interface Marker {
  /** In meters. */
  anchor: Point;
  /** From the anchor to the marker's center, in screen points. */
  offset: Point;
  size: number;
}

export interface MarkerRequest extends Omit<Marker, 'offset'> {
  /** A callout stands beside the route, where it hides none of it. */
  isCallout: boolean;
}

/** The line from the center of a displaced marker to its anchor. */
export interface Leader {
  length: number;
  /** Clockwise from the x axis. */
  angleRad: number;
}

interface Square extends Point {
  size: number;
}

/** Markers may overlap by the rest of their size. */
const MIN_SEPARATION = 0.9;
/** The candidate distances from the anchor, in marker sizes. */
const PIN_DISTANCES = [0, 0.6, 1.2];
const CALLOUT_DISTANCES = [1.1, 1.6];
const DIRECTION_COUNT = 8;
/** The cost of covering a keyframe, relative to that of covering another marker. */
const ROUTE_OVERLAP_WEIGHT = 0.05;

export function getMarkerCenter(camera: Camera, { anchor, offset }: Marker): Point {
  'worklet';
  const { x, y } = projectToScreen(camera, anchor);
  return { x: x + offset.x, y: y + offset.y };
}

/** A marker fades out as it moves up or down out of `area`, under the header or the counters. */
export function computeEdgeOpacity(camera: Camera, marker: Marker, area: Rect): number {
  'worklet';
  const { y } = getMarkerCenter(camera, marker);
  const distance = Math.min(y - area.y, area.y + area.height - y);
  return smoothstep(distance, -marker.size / 2, marker.size / 2);
}

/** Returns null for a marker that covers its anchor. */
export function getLeader({ offset, size }: Marker): Leader | null {
  if (Math.max(Math.abs(offset.x), Math.abs(offset.y)) <= size / 2) return null;
  return { length: Math.hypot(offset.x, offset.y), angleRad: Math.atan2(-offset.y, -offset.x) };
}

function sumOverlaps(square: Square, others: readonly Square[]): number {
  let sum = 0;
  for (let index = 0; index < others.length; index++) {
    const other = others[index];
    const separation = Math.max(Math.abs(other.x - square.x), Math.abs(other.y - square.y));
    sum += Math.max(0, (MIN_SEPARATION * (square.size + other.size)) / 2 - separation);
  }
  return sum;
}

/** Returns the squares around `origin` inside `area`, nearest first and clockwise from above. */
function listCandidates(origin: Point, { size, isCallout }: MarkerRequest, area: Rect): Square[] {
  return (isCallout ? CALLOUT_DISTANCES : PIN_DISTANCES).flatMap((distance) =>
    Array.from({ length: distance === 0 ? 1 : DIRECTION_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
      const x = origin.x + Math.sin(angle) * distance * size;
      const y = origin.y - Math.cos(angle) * distance * size;
      return {
        size,
        x: clamp(x, area.x + size / 2, area.x + area.width - size / 2),
        y: clamp(y, area.y + size / 2, area.y + area.height - size / 2),
      };
    }),
  );
}

/**
 * Offsets each marker that would cover an earlier one, or leave `area`, under `camera`. Closer
 * cameras only spread the markers further apart. `route` is in meters.
 */
export function placeMarkers(
  requests: readonly MarkerRequest[],
  route: readonly Point[],
  camera: Camera,
  area: Rect,
): Marker[] {
  const routeSquares = route.map((point) => ({ ...projectToScreen(camera, point), size: 8 }));
  const placed: Square[] = [];
  return requests.map((request) => {
    const { anchor, size, isCallout } = request;
    const origin = projectToScreen(camera, anchor);
    const { square } = listCandidates(origin, request, area)
      .map((candidate) => {
        const routeCost = isCallout
          ? ROUTE_OVERLAP_WEIGHT * sumOverlaps(candidate, routeSquares)
          : 0;
        return { square: candidate, cost: sumOverlaps(candidate, placed) + routeCost };
      })
      .reduce((best, next) => (next.cost < best.cost ? next : best));
    placed.push(square);
    return { anchor, size, offset: { x: square.x - origin.x, y: square.y - origin.y } };
  });
}
