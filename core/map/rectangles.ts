import type { Bounds, Point } from '@core/geo/types';

export function hasArea({ minX, minY, maxX, maxY }: Bounds): boolean {
  return minX < maxX && minY < maxY;
}

export function getLongerSide({ minX, minY, maxX, maxY }: Bounds): number {
  return Math.max(maxX - minX, maxY - minY);
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function createBounds({ x, y }: Point, width: number, height: number): Bounds {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

export function expandBounds({ minX, minY, maxX, maxY }: Bounds, margin: number): Bounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  return x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.minY >= outer.minY &&
    inner.maxX <= outer.maxX &&
    inner.maxY <= outer.maxY
  );
}

export function isOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.minX < second.maxX &&
    first.maxX > second.minX &&
    first.minY < second.maxY &&
    first.maxY > second.minY
  );
}

/** The result has no area when the two do not overlap. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return {
    minX: Math.max(first.minX, second.minX),
    minY: Math.max(first.minY, second.minY),
    maxX: Math.min(first.maxX, second.maxX),
    maxY: Math.min(first.maxY, second.maxY),
  };
}

/** Returns up to four rectangles that together cover `area` outside `hole`. */
export function subtractBounds(area: Bounds, hole: Bounds): Bounds[] {
  const overlap = intersectBounds(area, hole);
  if (!hasArea(overlap)) return [area];
  return [
    { ...area, maxY: overlap.minY },
    { ...area, minY: overlap.maxY },
    { ...overlap, minX: area.minX, maxX: overlap.minX },
    { ...overlap, minX: overlap.maxX, maxX: area.maxX },
  ].filter(hasArea);
}
