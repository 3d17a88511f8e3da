import { simplifyToIndices } from './simplify';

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
