import { computeGraticule, formatAngle } from './graticule';
import { createBounds } from './rectangles';

const AREA = createBounds({ x: 0, y: 0 }, 20_000, 20_000);

it('continues the meridians across the antimeridian', () => {
  const { meridians } = computeGraticule({ lat: -16.8, lon: 180 }, AREA, AREA);

  expect(meridians.map(({ degrees }) => formatAngle(degrees, 'EW'))).toEqual([
    '179°55′E',
    '180°00′E',
    '179°55′W',
  ]);
});

it('keeps the meridians apart at high latitudes', () => {
  const [first, second] = computeGraticule({ lat: 78.2, lon: 15.75 }, AREA, AREA).meridians;

  expect(second.position - first.position).toBeGreaterThan(7000);
});

it.each([
  [40.5, 'NS', '40°30′N'],
  [-3.675, 'EW', '3°40′30″W'],
  [-33.99999999, 'NS', '34°00′S'],
] as const)('formats %d on the axis %s as %s', (degrees, axis, expected) => {
  expect(formatAngle(degrees, axis)).toBe(expected);
});
