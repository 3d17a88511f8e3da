import fc from 'fast-check';

import type { Point } from '@core/geo/types';

import { simplifyToIndices } from './simplify';

function computeSegmentDistance(point: Point, from: Point, to: Point): number {
  const [x, y] = [to.x - from.x, to.y - from.y];
  const projection = ((point.x - from.x) * x + (point.y - from.y) * y) / (x * x + y * y || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(from.x + fraction * x - point.x, from.y + fraction * y - point.y);
}

it('keeps the ends and the corner of an L shape', () => {
  const points = [0, 1, 2, 3, 4].map((step) => ({
    x: 10 * Math.min(step, 2),
    y: 10 * Math.max(0, step - 2),
  }));
  expect(simplifyToIndices(points, { tolerance: 1 })).toEqual([0, 2, 4]);
});

it('keeps at most maxPointCount points', () => {
  const points = Array.from({ length: 2000 }, (_, x) => ({ x, y: x * Math.sin(x / 5) }));
  const indices = simplifyToIndices(points, { tolerance: 0.1, maxPointCount: 50 });
  expect(indices.length).toBeLessThanOrEqual(50);
  expect(indices.length).toBeGreaterThan(2);
});

it('returns no index for no points', () => {
  expect(simplifyToIndices([], { tolerance: 1 })).toEqual([]);
});

it('keeps the turnaround of a straight out-and-back line', () => {
  const points = [0, 10, 20, 30, 20, 10].map((x) => ({ x, y: 0 }));
  expect(simplifyToIndices(points, { tolerance: 1 })).toEqual([0, 3, 5]);
});

it('leaves every dropped point within 1.5 tolerances of its segment', () => {
  const coordinate = fc.integer({ min: -3, max: 6 });
  const stepsArbitrary = fc.array(fc.record({ x: coordinate, y: coordinate }), { size: 'medium' });
  const property = fc.property(stepsArbitrary, (steps) => {
    const position = { x: 0, y: 0 };
    const points = steps.map(({ x, y }) => ({ x: (position.x += x), y: (position.y += y) }));
    const indices = simplifyToIndices(points, { tolerance: 4 });
    const distances = indices.slice(1).flatMap((endIndex, segmentIndex) => {
      const span = points.slice(indices[segmentIndex], endIndex + 1);
      return span.map((point) => computeSegmentDistance(point, span[0], points[endIndex]));
    });
    expect(Math.max(0, ...distances)).toBeLessThanOrEqual(6);
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});
