import { buildRouteFromLegs } from '@test/routeBuilders';

import { trimRouteEnds } from './trim';

const buildLegs = (lengthsM: number[]) =>
  lengthsM.map((northM) => ({ durationS: Math.abs(northM) / 3, northM }));

it('drops the points within 200 m of the start and of the end', () => {
  const route = buildRouteFromLegs(buildLegs([900]));
  expect(trimRouteEnds(route)).toEqual(route.slice(67, 234));
});

it('measures a radius, not the distance traveled', () => {
  const route = buildRouteFromLegs(buildLegs([150, -150, 900]));
  expect(trimRouteEnds(route)[0]).toBe(route[167]);
});

it.each([
  ['laps of a track', buildRouteFromLegs(buildLegs([150, -150, 150, -150]))],
  ['a route whose two radii overlap', buildRouteFromLegs(buildLegs([300]))],
  ['an empty route', []],
])('leaves nothing of %s', (_, route) => {
  expect(trimRouteEnds(route)).toEqual([]);
});
