import type { Activity, Sport } from '@core/activity/types';
import {
  buildActivityForRoute,
  buildRouteFromLegs,
  toTime,
  type RouteLeg,
} from '@test/routeBuilders';

import { cleanRoute } from './cleanRoute';
import { findHighlights } from './highlights';
import { findLifts } from './lifts';
import { computeRouteProfile } from './profile';

const LIFT = { durationS: 300, northM: 1500, climbM: 400 };
const DESCENT = { durationS: 240, northM: -2000, climbM: -400 };

function buildProfile(
  sport: Sport,
  legs: RouteLeg[],
  { intervalS = 1, ...overrides }: Partial<Activity> & { intervalS?: number } = {},
) {
  const points = buildRouteFromLegs(legs, intervalS);
  const activity = buildActivityForRoute(points, overrides);
  return computeRouteProfile(cleanRoute(points, activity), activity);
}

describe('a downhill day', () => {
  it.each([1, 5, 10, 30, 60])('sampled every %d s has 1 run, 400 m and 30 km/h', (intervalS) => {
    const profile = buildProfile('snow', [LIFT, DESCENT], { intervalS });
    expect(findHighlights(profile, 'snow', 'km')).toMatchObject([
      { kind: 'runCount', count: 1 },
      { kind: 'descent', descentM: expect.closeTo(400) },
      { kind: 'topSpeed', speedMps: expect.closeTo(30 / 3.6) },
    ]);
  });

  it('has a lift from the bottom station to the top station', () => {
    const queue = { durationS: 600, northM: 20, climbM: 1 };
    const lifts = findLifts(buildProfile('snow', [queue, LIFT, DESCENT]), 'snow');
    expect(lifts).toEqual([
      { startIndex: expect.closeTo(600, -1), endIndex: expect.closeTo(900, -1) },
    ]);
  });

  it('does not take its top speed from a lift', () => {
    const cableCar = { durationS: 100, northM: 1200, climbM: 400 };
    const highlights = findHighlights(buildProfile('snow', [cableCar, DESCENT]), 'snow', 'km');
    expect(highlights[2]).toMatchObject({ speedMps: expect.closeTo(30 / 3.6) });
  });

  it('counts a run with a short rise once', () => {
    const rise = { durationS: 20, northM: -100, climbM: 10 };
    const profile = buildProfile('snow', [LIFT, DESCENT, rise, DESCENT, LIFT, DESCENT]);
    expect(findHighlights(profile, 'snow', 'km')[0]).toMatchObject({ count: 2 });
  });

  it('is recognized when the timer was paused on the lift', () => {
    const pauses = [{ start: toTime(240), end: toTime(540) }];
    const profile = buildProfile('snow', [DESCENT, LIFT, DESCENT], { pauses });
    expect(findHighlights(profile, 'snow', 'km')[0]).toMatchObject({ count: 2 });
  });
});

describe('findLifts', () => {
  it('finds none on a cross-country climb', () => {
    const climb = { durationS: 1200, northM: 3000, climbM: 200 };
    expect(findLifts(buildProfile('snow', [climb, DESCENT]), 'snow')).toEqual([]);
  });

  it('finds none on a ride', () => {
    expect(findLifts(buildProfile('ride', [LIFT, DESCENT]), 'ride')).toEqual([]);
  });
});

describe('the fastest split', () => {
  const legs = [360, 240, 360].map((durationS) => ({ durationS, northM: 1000 }));

  it('is the fastest kilometer, wherever it starts', () => {
    const profile = buildProfile('run', [{ durationS: 150, northM: 400 }, ...legs]);
    expect(findHighlights(profile, 'run', 'km')).toMatchObject([
      { kind: 'fastestSplit', durationS: expect.closeTo(240), pointIndex: expect.closeTo(630, -1) },
    ]);
  });

  it('is a mile in miles mode', () => {
    expect(findHighlights(buildProfile('run', legs), 'run', 'mi')).toMatchObject([
      { durationS: expect.closeTo(240 + 0.609344 * 360) },
    ]);
  });

  it('excludes a paused crossing', () => {
    const pauses = [{ start: toTime(360), end: toTime(600) }];
    expect(findHighlights(buildProfile('run', legs, { pauses }), 'run', 'km')).toMatchObject([
      { durationS: expect.closeTo(360) },
    ]);
  });

  it('is absent from a route shorter than the split', () => {
    const profile = buildProfile('run', [{ durationS: 300, northM: 900 }]);
    expect(findHighlights(profile, 'run', 'km')).toEqual([]);
  });
});

describe('the highest point', () => {
  const buildHill = (heightM: number) =>
    [heightM, -heightM].map((climbM) => ({ durationS: 300, northM: 300, climbM }));

  it('is the summit', () => {
    expect(findHighlights(buildProfile('hike', buildHill(90)), 'hike', 'km')).toEqual([
      { kind: 'highestPoint', pointIndex: 300, altitudeM: 1090 },
    ]);
  });

  it('is absent from a flat route', () => {
    expect(findHighlights(buildProfile('hike', buildHill(10)), 'hike', 'km')).toEqual([]);
  });
});
