import type { RoutePoint } from '@core/activity/types';
import { buildPoint, buildRouteFromLegs, toTime } from '@test/routeBuilders';

import { cleanRoute } from './cleanRoute';

const HIKE = { sport: 'hike', start: toTime(0), end: toTime(86_400) } as const;

function buildWalk(durationS: number, intervalS = 1): RoutePoint[] {
  return buildRouteFromLegs([{ durationS, northM: 1.4 * durationS }], intervalS);
}

/** Moves the points from `startIndex` up to, but excluding, `endIndex` 150 m to the east. */
function displacePoints(route: RoutePoint[], startIndex: number, endIndex: number): RoutePoint[] {
  return route.map((point, index) =>
    index >= startIndex && index < endIndex ? { ...point, lon: point.lon + 0.002 } : point,
  );
}

function cleanAltitudes(altitudesM: (number | null)[], intervalS = 1): (number | null)[] {
  const points = altitudesM.map((altM, index) =>
    buildPoint(index * intervalS, index * intervalS * 1.4, { altM }),
  );
  return cleanRoute(points, HIKE).map(({ altM }) => altM);
}

describe('positions', () => {
  it('are unchanged in a clean recording', () => {
    expect(cleanRoute(buildWalk(100), HIKE)).toEqual(buildWalk(100));
  });

  it('are sorted by time', () => {
    expect(cleanRoute(buildWalk(10).reverse(), HIKE)).toEqual(buildWalk(10));
  });

  it.each([
    ['(0, 0)', { lat: 0, lon: 0 }],
    ['a NaN latitude', { lat: NaN }],
    ['a longitude above 180', { lon: 214.7 }],
    ['a NaN time', { t: NaN }],
  ])('exclude a fix with %s', (_, overrides) => {
    const [first, second, third] = buildWalk(60, 30);
    expect(cleanRoute([first, { ...second, ...overrides }, third], HIKE)).toEqual([first, third]);
  });

  it('exclude a cached fix from the day before', () => {
    const walk = buildWalk(100);
    expect(cleanRoute([buildPoint(-86_400, -9000), ...walk], HIKE)).toEqual(walk);
  });

  it('exclude fixes after the end of the workout', () => {
    expect(cleanRoute(buildWalk(100), { ...HIKE, end: toTime(60) })).toEqual(buildWalk(60));
  });

  it('exclude a leading run of (0, 0) that is longer than the real route', () => {
    const points = buildWalk(100).map((p, index) => (index < 80 ? { ...p, lat: 0, lon: 0 } : p));
    expect(cleanRoute(points, HIKE)).toEqual(points.slice(80));
  });

  it.each([1, 5, 30])('exclude a spike when samples are %d s apart', (intervalS) => {
    const walk = buildWalk(10 * intervalS, intervalS);
    expect(cleanRoute(displacePoints(walk, 5, 6), HIKE)).toEqual(walk.toSpliced(5, 1));
  });

  it('exclude an excursion of several fixes', () => {
    const walk = buildWalk(100);
    expect(cleanRoute(displacePoints(walk, 40, 52), HIKE)).toEqual(walk.toSpliced(40, 12));
  });

  it('exclude stale fixes at the start', () => {
    const walk = buildWalk(100);
    expect(cleanRoute(displacePoints(walk, 0, 4), HIKE)).toEqual(walk.slice(4));
  });

  it('exclude a jump at the end', () => {
    const walk = buildWalk(100);
    expect(cleanRoute(displacePoints(walk, 100, 101), HIKE)).toEqual(walk.slice(0, 100));
  });

  it('keep the turnaround of a sparsely sampled out-and-back route', () => {
    const legs = [420, -420].map((northM) => ({ durationS: 300, northM }));
    const route = buildRouteFromLegs(legs, 60);
    expect(cleanRoute(route, HIKE)).toEqual(route);
  });

  it('keep a bus ride in the middle of a hike', () => {
    const legs = [140, 3000, 140].map((northM) => ({ durationS: 100, northM }));
    const route = buildRouteFromLegs(legs);
    expect(cleanRoute(route, HIKE)).toEqual(route);
  });

  it.each([
    ['no points', []],
    ['one point', [buildPoint(0, 0)]],
    ['identical points', [buildPoint(0, 0), buildPoint(1, 0), buildPoint(2, 0)]],
  ])('give no route for %s', (_, points) => {
    expect(cleanRoute(points, HIKE)).toEqual([]);
  });
});

describe('altitudes', () => {
  it.each([1, 10, 30, 60])(
    'omit a dropout of one sample when samples are %d s apart',
    (intervalS) => {
      expect(cleanAltitudes([500, 500, 500, 400, 500, 500, 500], intervalS)).toEqual(
        Array(7).fill(500),
      );
    },
  );

  it('omit a dropout of a minute', () => {
    const altitudesM = [...Array(100).fill(500), ...Array(60).fill(0), ...Array(100).fill(500)];
    expect(cleanAltitudes(altitudesM)).toEqual(Array(260).fill(500));
  });

  it('omit a start that is 1,000 m too low and converges', () => {
    const altitudesM = [1250, 1900, 2030, 2150, 2200, ...Array(20).fill(2250)];
    expect(cleanAltitudes(altitudesM)).toEqual(Array(25).fill(2250));
  });

  it('keep the shape of a long stretch that precedes a recalibration', () => {
    const climbM = Array.from({ length: 400 }, (_, index) => index / 4);
    const altitudesM = cleanAltitudes([...climbM, ...Array(500).fill(1099.75)]);
    expect(altitudesM.slice(0, 400)).toEqual(climbM.map((altM) => altM + 1000));
  });

  it('are interpolated where missing', () => {
    expect(cleanAltitudes([null, 100, null, 104, null])).toEqual([100, 100, 102, 104, 104]);
  });

  it('stay null when none was recorded', () => {
    expect(cleanAltitudes([null, -9999, NaN])).toEqual([null, null, null]);
  });

  it('are unchanged on a steep ski run', () => {
    const route = buildRouteFromLegs([{ durationS: 60, northM: 1200, climbM: -480 }]);
    expect(cleanRoute(route, { ...HIKE, sport: 'snow' })).toEqual(route);
  });
});
