import type { Activity, RoutePoint } from '@core/activity/types';
import { computeBounds } from '@core/geo/bounds';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@core/geo/distance';
import { computeCenter, createProjection } from '@core/geo/projection';
import { buildActivity } from '@test/builders';
import { buildActivityForRoute, buildPoint, buildRouteFromLegs, toTime } from '@test/routeBuilders';

import { cleanRoute } from './cleanRoute';
import { computeRouteProfile } from './profile';
import { computeAverageSpeedMps, resolveTotals } from './totals';

function deriveTotals(points: RoutePoint[], overrides: Partial<Activity> = {}) {
  const activity = buildActivityForRoute(points, overrides);
  return resolveTotals(activity, cleanRoute(points, activity), []);
}

function deriveAscentM(altitudesM: number[], intervalS: number): number | null {
  const points = altitudesM.map((altM, index) =>
    buildPoint(index * intervalS, index * intervalS * 2, { altM }),
  );
  return deriveTotals(points).ascentM;
}

describe.each([
  ['with', (_: RoutePoint) => true],
  ['without', ({ t }: RoutePoint) => t <= toTime(360) || t >= toTime(3360)],
])('a paused ferry crossing %s points on board', (_, isRecorded) => {
  const points = buildRouteFromLegs([
    { durationS: 360, northM: 2000 },
    { durationS: 3000, northM: 18_000, climbM: 30 },
    { durationS: 360, northM: 2000 },
  ]).filter(isRecorded);
  const ride = { sport: 'ride' as const, pauses: [{ start: toTime(360), end: toTime(3360) }] };

  it('gives 4 km in 12:00 at 20 km/h', () => {
    const totals = deriveTotals(points, ride);
    expect(totals.distanceM).toBeCloseTo(4000);
    expect(totals.movingDurationS).toBe(720);
    expect(computeAverageSpeedMps(totals)).toBeCloseTo(20 / 3.6);
  });

  it('adds no ascent', () => {
    expect(deriveTotals(points, ride).ascentM).toBe(0);
  });

  it('marks exactly the paused intervals as crossings', () => {
    const { isCrossing } = computeRouteProfile(points, buildActivityForRoute(points, ride));
    const expected = points.map(({ t }) => Number(t > toTime(360) && t <= toTime(3360)));
    expect([...isCrossing]).toEqual(expected);
  });
});

describe('distance', () => {
  it('is 111 m across a (0, 0) fix', () => {
    const points = [
      buildPoint(0, 0),
      buildPoint(30, 0, { lat: 0, lon: 0 }),
      buildPoint(60, 0, { lat: 47.001 }),
    ];
    expect(deriveTotals(points).distanceM).toBeCloseTo(111, 0);
  });

  it('is 14 m for a 10 s walk with one point 100 m to the side', () => {
    const points = buildRouteFromLegs([{ durationS: 10, northM: 14 }]);
    points[5] = buildPoint(5, 7, { eastM: 100 });
    expect(deriveTotals(points, { sport: 'hike' }).distanceM).toBeCloseTo(14);
  });

  it('is 6 m in 2 s with a duplicate timestamp', () => {
    const points = [buildPoint(0, 0), buildPoint(1, 3), buildPoint(1, 4), buildPoint(2, 6)];
    expect(deriveTotals(points)).toMatchObject({
      distanceM: expect.closeTo(6),
      movingDurationS: 2,
    });
  });

  it('excludes a lasting position jump', () => {
    const points = buildRouteFromLegs([
      { durationS: 100, northM: 300 },
      { durationS: 1, northM: 5000 },
      { durationS: 100, northM: 300 },
    ]);
    expect(deriveTotals(points).distanceM).toBeCloseTo(600);
  });
});

describe('a route across the antimeridian', () => {
  const points = [
    buildPoint(0, 0, { lat: -16.8, lon: 179.999 }),
    buildPoint(60, 0, { lat: -16.8, lon: -179.999 }),
  ];

  it('is 213 m long', () => {
    expect(deriveTotals(points).distanceM).toBeCloseTo(213, 0);
  });

  it('has bounds 0.002° wide', () => {
    const { minX, maxX } = computeBounds(
      points.map(createProjection(computeCenter(points)).project),
    );
    const metersPerDegreeEast = METERS_PER_DEGREE * Math.cos(16.8 * RADIANS_PER_DEGREE);
    expect((maxX - minX) / metersPerDegreeEast).toBeCloseTo(0.002, 6);
  });
});

describe('moving time', () => {
  it('ignores the recorded speed after a 5 min gap at the same position', () => {
    const points = buildRouteFromLegs([{ durationS: 1800, northM: 5400 }]);
    points.push(buildPoint(2100, 5400, { speedMps: 3 }));
    expect(deriveTotals(points).movingDurationS).toBe(1800);
  });

  it('comes from the positions when every speed is -1', () => {
    const points = buildRouteFromLegs([
      { durationS: 60, northM: 180 },
      { durationS: 40, northM: 4 },
    ]).map((point) => ({ ...point, speedMps: -1 }));
    expect(deriveTotals(points).movingDurationS).toBe(60);
  });

  it('comes from the positions when every speed is 0 along a real route', () => {
    const points = buildRouteFromLegs([{ durationS: 600, northM: 1800 }]);
    expect(deriveTotals(points.map((p) => ({ ...p, speedMps: 0 }))).movingDurationS).toBe(600);
  });

  it('is 0 when every speed is 0 and the positions only drift', () => {
    const points = buildRouteFromLegs([{ durationS: 60, northM: 60 }]);
    expect(deriveTotals(points.map((p) => ({ ...p, speedMps: 0 }))).movingDurationS).toBe(0);
  });

  it('gives the true pace when the route stops halfway through the recorded distance', () => {
    const points = buildRouteFromLegs([{ durationS: 900, northM: 2700 }]);
    const totals = deriveTotals(points, { end: toTime(2000), distanceM: 5400 });
    expect(computeAverageSpeedMps(totals)).toBeCloseTo(3);
  });

  it('excludes a wait before the first fix', () => {
    const points = buildRouteFromLegs([{ durationS: 900, northM: 2700 }]).slice(300);
    expect(deriveTotals(points, { distanceM: 1850 }).movingDurationS).toBe(600);
  });

  it('prefers the recorded speed to position drift', () => {
    const points = buildRouteFromLegs([{ durationS: 60, northM: 60 }]);
    const speedsMps = points.map((_, index) => (index <= 20 ? 0.5 : 0.49));
    const recordedPoints = points.map((point, index) => ({ ...point, speedMps: speedsMps[index] }));
    expect(deriveTotals(recordedPoints).movingDurationS).toBe(20);
  });

  it('equals the timer without a route', () => {
    expect(resolveTotals(buildActivity(), [], []).movingDurationS).toBe(3600);
  });

  it('gives no pace when no interval is moving', () => {
    const totals = deriveTotals(buildRouteFromLegs([{ durationS: 100, northM: 10 }]));
    expect(computeAverageSpeedMps(totals)).toBeNull();
  });
});

describe('ascent', () => {
  it.each([1, 60])('is 0 for altitudes that alternate by 1 m every %d s', (intervalS) => {
    expect(deriveAscentM([100, 101, 100, 101, 100, 101], intervalS)).toBe(0);
  });

  it('is 0 when the altitude drops 100 m for one sample', () => {
    expect(deriveAscentM([300, 300, 300, 200, 300, 300], 5)).toBe(0);
  });

  it('is 0 when the altitude starts 1,000 m too low', () => {
    expect(deriveAscentM([300, 1300, 1300, 1300], 5)).toBe(0);
  });

  it('is the full height of a steady climb', () => {
    const points = buildRouteFromLegs([{ durationS: 600, northM: 1200, climbM: 100 }]);
    expect(deriveTotals(points).ascentM).toBeCloseTo(100);
  });

  it('sums rolling hills of 10 m within 10%', () => {
    const legs = [10, -10, 10, -10, 10].map((climbM) => ({ durationS: 120, northM: 360, climbM }));
    expect(deriveTotals(buildRouteFromLegs(legs)).ascentM).toBeGreaterThan(27);
  });

  it('stays within 10% of a 300 m climb with 8 m of GPS noise', () => {
    const altitudesM = Array.from({ length: 600 }, (_, i) => i / 2 + 8 * Math.sin(i * i));
    expect(Math.abs(Number(deriveAscentM(altitudesM, 10)) - 300)).toBeLessThan(30);
  });
});

describe('resolveTotals', () => {
  it('keeps the totals of the health store', () => {
    const recorded = { distanceM: 1234, ascentM: 56, avgHrBpm: 140, maxHrBpm: 170 };
    const points = buildRouteFromLegs([{ durationS: 60, northM: 180, climbM: 20 }]);
    const heartRate = [{ t: toTime(0), bpm: 90 }];
    expect(resolveTotals(buildActivity(recorded), points, heartRate)).toMatchObject(recorded);
  });

  it('leaves missing totals null without a route', () => {
    const totals = resolveTotals(buildActivity({ distanceM: null }), [], []);
    expect(totals).toMatchObject({ distanceM: null, ascentM: null, avgHrBpm: null });
  });

  it('weights the average heart rate by time', () => {
    const heartRate = [0, 1, 2, 29].map((s) => ({ t: toTime(s), bpm: s < 29 ? 100 : 150 }));
    expect(resolveTotals(buildActivity(), [], heartRate).avgHrBpm).toBe(145);
  });

  it('ignores heart-rate dropouts', () => {
    const heartRate = [120, 0, 255, 120].map((bpm, index) => ({ t: toTime(index), bpm }));
    const totals = resolveTotals(buildActivity(), [], heartRate);
    expect(totals).toMatchObject({ avgHrBpm: 120, maxHrBpm: 120 });
  });
});
