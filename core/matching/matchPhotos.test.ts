import fc from 'fast-check';

import { computeDistanceM, METERS_PER_DEGREE, wrapLongitude } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';
import { buildActivity, buildRoute, HOUR_MS, MINUTE_MS, START } from '@test/builders';

import { matchPhotos, type MatchInput } from './matchPhotos';

function matchPhoto(overrides: Partial<MatchInput>, route: LatLon[] = buildRoute()) {
  const asset = { takenAt: START + HOUR_MS / 2, location: null, isScreenshot: false, ...overrides };
  return matchPhotos([asset], buildActivity(), route)[0];
}

function moveSouthOfStart(distanceM: number): LatLon {
  return { lat: 47 - distanceM / METERS_PER_DEGREE, lon: 8 };
}

test.each([
  ['5 min before the start', START - 5 * MINUTE_MS, 'matched'],
  ['5 min 1 s before the start', START - 5 * MINUTE_MS - 1000, 'outsideTimeRange'],
  ['5 min after the end', START + 65 * MINUTE_MS, 'matched'],
  ['5 min 1 s after the end', START + 65 * MINUTE_MS + 1000, 'outsideTimeRange'],
])('classifies a photo taken %s', (_description, takenAt, expected) => {
  expect(matchPhoto({ takenAt })).toBe(expected);
});

test.each([
  [499, 'matched'],
  [501, 'offRoute'],
])('a photo %d m from the nearest route point is %s', (distanceM, expected) => {
  expect(matchPhoto({ location: moveSouthOfStart(distanceM) })).toBe(expected);
});

test('matches by time alone when the activity has no route', () => {
  expect(matchPhoto({ location: { lat: -30, lon: 100 } }, [])).toBe('matched');
});

test('does not match a screenshot', () => {
  expect(matchPhoto({ isScreenshot: true })).toBe('screenshot');
});

test('matches across the antimeridian', () => {
  const route = [{ lat: -16.8, lon: 179.999 }];

  expect(matchPhoto({ location: { lat: -16.8, lon: -179.999 } }, route)).toBe('matched');
});

test('agrees with a scan of every route point, anywhere on Earth', () => {
  const origin = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lon: fc.oneof(fc.constantFrom(-180, 0, 180), fc.integer({ min: -180, max: 180 })),
  });
  const offsetM = fc.integer({ min: -1500, max: 1500 });
  const offsets = fc.array(fc.tuple(offsetM, offsetM), { minLength: 2, maxLength: 8 });

  fc.assert(
    fc.property(origin, offsets, ({ lat, lon }, offsetsM) => {
      const [location, ...route] = offsetsM.map(([northM, eastM]) => ({
        lat: lat + northM / METERS_PER_DEGREE,
        lon: wrapLongitude(lon + eastM / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180)),
      }));
      const isNear = route.some((point) => computeDistanceM(location, point) <= 500);

      expect(matchPhoto({ location }, route)).toBe(isNear ? 'matched' : 'offRoute');
    }),
    { seed: 1, numRuns: 1000 },
  );
});
