import fc from 'fast-check';

import { computeDistanceM } from './distance';
import { computeCenter, createProjection } from './projection';

it('maps 0.001 degrees north of the origin to 111 m above it', () => {
  const point = createProjection({ lat: 47, lon: 8 }).project({ lat: 47.001, lon: 8 });
  expect(point).toEqual({ x: 0, y: expect.closeTo(-111.2, 1) });
});

it('centers positions on both sides of the antimeridian', () => {
  const center = computeCenter([
    { lat: -16.8, lon: 179.999 },
    { lat: -16.8, lon: -179.997 },
  ]);
  expect(center.lon).toBeCloseTo(-179.999, 6);
});

it('unprojects a projected position to within a centimeter', () => {
  const buildRange = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  const origins = fc.record({ lat: buildRange(85), lon: buildRange(180) });
  fc.assert(
    fc.property(origins, buildRange(1), (origin, latOffset) => {
      const projection = createProjection(origin);
      const position = { lat: origin.lat + latOffset, lon: origin.lon };
      expect(
        computeDistanceM(position, projection.unproject(projection.project(position))),
      ).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});
