import { buildPoint } from '@test/routeBuilders';

import { buildOutlinePath } from './outline';

it('centers the route in the square, north up, and keeps its aspect ratio', () => {
  const route = [buildPoint(0, 0), buildPoint(1, 1000), buildPoint(2, 1000, { eastM: 500 })];
  expect(buildOutlinePath(route)).toBe('M250 1000L250 0L750 0');
});

it('does not depend on the longitude', () => {
  const route = [buildPoint(0, 0), buildPoint(1, 300, { eastM: 700 }), buildPoint(2, 900)];
  const shiftedRoute = route.map((point) => ({ ...point, lon: point.lon + 100 }));
  expect(buildOutlinePath(shiftedRoute)).toBe(buildOutlinePath(route));
});

it('is empty for a route without extent', () => {
  expect(buildOutlinePath([buildPoint(0, 0), buildPoint(1, 0)])).toBe('');
});
