import fc from 'fast-check';

import type { Bounds } from '@core/geo/types';
import { MADRID } from '@test/mapArchives';

import { type LabelPlacementOptions, type PlacedLabel, placeMapLabels } from './placeLabels';
import { containsBounds, createBounds, isOverlapping } from './rectangles';
import type { MapLabel } from './types';

const CENTER = { x: 0, y: 0 };
const BOUNDS = createBounds(CENTER, 600, 600);

function buildLabel(text: string, overrides: Partial<MapLabel> = {}): MapLabel {
  return { ...CENTER, text, kind: 'locality', ...overrides };
}

/** Places `labels` at one point per meter. */
function placeLabels(
  labels: MapLabel[],
  options: Partial<LabelPlacementOptions> = {},
  hasStreetDetail = true,
): PlacedLabel[] {
  const view = { focus: BOUNDS, bounds: BOUNDS, pathUnitM: 1, paths: {}, labels };
  return placeMapLabels({ origin: MADRID, hasStreetDetail }, view, {
    scale: 1,
    bounds: BOUNDS,
    route: [],
    ...options,
  });
}

function getArea(label: PlacedLabel): Bounds {
  return createBounds(label, label.width, label.height);
}

it('centers an unobstructed label on its point', () => {
  expect(placeLabels([buildLabel('Retiro')])).toMatchObject([{ ...CENTER, text: 'Retiro' }]);
});

it('moves a label off a route segment whose ends are far away', () => {
  const route = [
    { x: -5000, y: 0 },
    { x: 5000, y: 0 },
  ];

  const [label] = placeLabels([buildLabel('Retiro')], { route });

  expect(getArea(label).maxY).toBeLessThan(0);
});

it('moves a label off a photo pin', () => {
  const pin = createBounds(CENTER, 40, 40);

  const [label] = placeLabels([buildLabel('Retiro')], { obstacles: [pin] });

  expect(isOverlapping(getArea(label), pin)).toBe(false);
});

it('omits a label that has no free position', () => {
  expect(placeLabels([buildLabel('Retiro')], { obstacles: [BOUNDS] })).toEqual([]);
});

it('reserves more width for CJK characters', () => {
  const [latin] = placeLabels([buildLabel('abc')]);
  const [japanese] = placeLabels([buildLabel('東京都')]);

  expect(japanese.width).toBeGreaterThan(latin.width);
});

it('adds coordinates where there are no streets', () => {
  expect(placeLabels([], {}, false)[0].text).toMatch(/^40°\d\d′.*N 3°\d\d′.*W$/);
});

it('keeps any labels inside the bounds and clear of each other', () => {
  const coordinate = fc.integer({ min: -320, max: 320 });
  const candidate = fc.record({
    x: coordinate,
    y: coordinate,
    text: fc.string({ minLength: 1, maxLength: 20 }),
    kind: fc.constantFrom('town', 'locality', 'peak' as const),
  });
  const property = fc.property(fc.array(candidate, { maxLength: 60, size: 'max' }), (labels) => {
    const areas = placeLabels(labels).map(getArea);
    return areas.every(
      (area, index) =>
        containsBounds(BOUNDS, area) &&
        areas.slice(0, index).every((other) => !isOverlapping(area, other)),
    );
  });

  expect(fc.check(property, { seed: 1, numRuns: 50 }).counterexample).toBeNull();
});
