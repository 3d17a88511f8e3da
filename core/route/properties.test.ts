import fc from 'fast-check';

import { SPORTS } from '@core/activity/types';
import { buildActivityForRoute, buildPoint, toTime } from '@test/routeBuilders';

import { cleanRoute } from './cleanRoute';
import { findHighlights } from './highlights';
import { buildOutlinePath } from './outline';
import { computeRouteProfile } from './profile';
import { normalizePauses, toTimerS, toTimestamp } from './timer';
import { resolveTotals } from './totals';

const stepArbitrary = fc.record({
  elapsedS: fc.constantFrom(0, 1, 1, 1, 5, 30, 600),
  northMps: fc.integer({ min: -3, max: 9 }),
  climbMps: fc.integer({ min: -2, max: 2 }),
  fault: fc.oneof(
    { weight: 6, arbitrary: fc.constant({}) },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        { lat: 0, lon: 0 },
        { lat: NaN },
        { eastM: 150 },
        { eastM: 90_000 },
        { t: toTime(-50) },
        { altM: null },
        { altM: 0 },
        { altM: Infinity },
        { speedMps: -1 },
        { speedMps: NaN },
        { speedMps: 3 },
      ),
    },
  ),
});

const recordingArbitrary = fc
  .record({
    sport: fc.constantFrom(...SPORTS),
    steps: fc.array(stepArbitrary, { maxLength: 150, size: 'max' }),
    pauseRangesS: fc.array(fc.tuple(fc.nat(5000), fc.nat(600)), { maxLength: 4 }),
  })
  .map(({ sport, steps, pauseRangesS }) => {
    const position = { offsetS: 0, northM: 0, altM: 2000 };
    const points = steps.map(({ elapsedS, northMps, climbMps, fault }) => {
      position.offsetS += elapsedS;
      position.northM += northMps * elapsedS;
      position.altM += climbMps * Math.min(elapsedS, 30);
      return buildPoint(position.offsetS, position.northM, { altM: position.altM, ...fault });
    });
    const range = { start: toTime(0), end: toTime(position.offsetS) };
    const pauses = normalizePauses(
      pauseRangesS.map(([startS, lengthS]) => ({
        start: toTime(startS),
        end: toTime(startS + lengthS),
      })),
      range,
    );
    const activity = buildActivityForRoute(points, { sport, pauses, end: range.end });
    const route = cleanRoute(points, activity);
    return { activity, route, profile: computeRouteProfile(route, activity) };
  });

type Recording = typeof recordingArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function assertForAllRecordings(assertion: (recording: Recording) => void): void {
  fc.assert(fc.property(recordingArbitrary, assertion), { seed: 20_250_906, numRuns: 200 });
}

function isSorted(values: number[]): boolean {
  return values.every((value, index) => index === 0 || values[index - 1] <= value);
}

function listCounters({ profile }: Recording): number[][] {
  const { timerS, distanceM, movingS, ascentM } = profile;
  return [timerS, distanceM, movingS, ascentM ?? []].map((values) => [...values]);
}

it('a clean route has strictly increasing times', () => {
  assertForAllRecordings(({ route }) => {
    expect(route.every(({ t }, index) => index === 0 || route[index - 1].t < t)).toBe(true);
  });
});

it('a clean route has an altitude at every point or at none', () => {
  assertForAllRecordings(({ route }) => {
    expect([0, route.length]).toContain(route.filter(({ altM }) => Number.isFinite(altM)).length);
  });
});

it('counters are finite', () => {
  assertForAllRecordings((recording) => {
    expect(listCounters(recording).flat().every(Number.isFinite)).toBe(true);
  });
});

it('counters never decrease', () => {
  assertForAllRecordings((recording) => {
    expect(listCounters(recording).every(isSorted)).toBe(true);
  });
});

it('counters end on the derived totals', () => {
  assertForAllRecordings(({ activity, route, profile }) => {
    expect(resolveTotals(activity, route, [])).toMatchObject({
      distanceM: profile.distanceM.at(-1) ?? null,
      ascentM: profile.ascentM?.at(-1) ?? null,
    });
  });
});

it('moving time does not exceed the timer', () => {
  assertForAllRecordings(({ activity, route }) => {
    const { movingDurationS } = resolveTotals(activity, route, []);
    expect(movingDurationS).toBeLessThanOrEqual(activity.durationS);
  });
});

it('toTimerS inverts toTimestamp', () => {
  assertForAllRecordings(({ activity, profile }) => {
    const timerValuesS = [...profile.timerS];
    const roundTripS = timerValuesS.map((s) => toTimerS(activity, toTimestamp(activity, s)));
    expect(roundTripS).toEqual(timerValuesS);
  });
});

it('highlights hold only finite numbers', () => {
  assertForAllRecordings(({ activity, profile }) => {
    const values = findHighlights(profile, activity.sport, 'km').flatMap(Object.values);
    expect(values.filter((value) => typeof value === 'number').every(Number.isFinite)).toBe(true);
  });
});

it('an outline has only M and L commands with integers from 0 to 1000', () => {
  const pair = String.raw`(\d{1,3}|1000) (\d{1,3}|1000)`;
  assertForAllRecordings(({ route }) => {
    expect(buildOutlinePath(route)).toMatch(new RegExp(`^(M${pair}(L${pair})+)?$`));
  });
});
