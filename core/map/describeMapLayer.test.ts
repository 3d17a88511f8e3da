import { buildLoop, MADRID } from '@test/mapArchives';

import { describeMapLayer, type MapLayerOptions, type PathAttributes } from './describeMapLayer';
import { createBounds } from './rectangles';
import type { MapView } from './types';

function buildView(sideM: number): MapView {
  const focus = createBounds({ x: 0, y: 0 }, sideM, sideM);
  const paths = { water: 'M0 0l10 0 0 10', minorRoads: 'M0 0l10 10' };
  return { focus, bounds: focus, pathUnitM: 2, paths, labels: [] };
}

function describePaths(
  hasStreetDetail: boolean,
  sideM: number,
  options: Partial<MapLayerOptions> = {},
): Record<string, PathAttributes> {
  const view = buildView(sideM);
  const { paths } = describeMapLayer({ origin: MADRID, hasStreetDetail }, view, {
    bounds: view.bounds,
    scale: 400 / sideM,
    ...options,
  });
  return Object.fromEntries(paths.map(({ id, attributes }) => [id, attributes]));
}

it('expresses the bounds in path units', () => {
  const bounds = { minX: -100, minY: -50, maxX: 300, maxY: 150 };
  const map = { origin: MADRID, hasStreetDetail: true };

  expect(describeMapLayer(map, buildView(1000), { bounds, scale: 1 }).viewBox).toBe(
    '-50 -25 200 100',
  );
});

it('draws only the map, water first, where there are streets', () => {
  const paths = describePaths(true, 2000, { nearbyRoutes: [buildLoop(MADRID, 500)] });

  expect(Object.keys(paths)).toEqual(['water', 'minorRoads']);
});

it('draws the graticule where there are no streets', () => {
  expect(describePaths(false, 2000)).toHaveProperty('majorGraticule');
});

it('draws nearby routes where there are no streets', () => {
  const paths = describePaths(false, 2000, { nearbyRoutes: [buildLoop(MADRID, 500)] });

  expect(paths.nearbyRoutes.d).toMatch(/^M125 0l/);
});

it('fades the shore of the world base in a small view', () => {
  expect(describePaths(false, 1500).water.fillOpacity).toBeLessThan(0.5);
});

it('keeps a road visible in a large view', () => {
  const scale = 400 / 40_000;
  const { strokeWidth = 0 } = describePaths(true, 40_000).minorRoads;

  expect(strokeWidth * 2 * scale).toBeCloseTo(0.7);
});
