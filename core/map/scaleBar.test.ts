import { computeScaleBar } from './scaleBar';

it.each([
  [0.1, 'km', '500 m', 50],
  [0.08, 'km', '1 km', 80],
  [0.003, 'km', '20 km', 60],
  [0.1, 'mi', '2000 ft', 60.96],
  [0.02, 'mi', '2 mi', 64.37],
] as const)('at %d points per meter in %s reads %s', (scale, units, text, width) => {
  expect(computeScaleBar(scale, units, 80)).toEqual({ text, width: expect.closeTo(width) });
});
