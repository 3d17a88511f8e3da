import type { Sport } from '@core/activity/types';
import { buildActivity, DAY_MS, HOUR_MS, START } from '@test/builders';

import { addMonths, computeDayShades, computeSportTotals } from './month';

const FIRST_DAY = '2025-09-06';

function buildDayActivity(sport: Sport, distanceM: number | null, dayIndex = 0) {
  return buildActivity({ sport, distanceM, start: START + dayIndex * DAY_MS });
}

describe('computeDayShades', () => {
  it('scales the opacity from 0.2 to 1 with the share of the longest day', () => {
    const shades = computeDayShades([
      buildDayActivity('run', 10_000),
      buildDayActivity('ride', 20_000, 1),
    ]);
    expect([...shades.values()].map(({ opacity }) => opacity)).toEqual([expect.closeTo(0.6), 1]);
  });

  it('tints a day by the sport whose activities add up to the most distance', () => {
    const activities = [
      buildDayActivity('ride', 9000),
      buildDayActivity('run', 5000),
      buildDayActivity('run', 5000),
    ];
    expect(computeDayShades(activities).get(FIRST_DAY)?.sport).toBe('run');
  });

  it('counts every sport toward the distance of a day', () => {
    const activities = [buildDayActivity('ride', 9000), buildDayActivity('run', 5000)];
    expect(computeDayShades(activities).get(FIRST_DAY)?.distanceM).toBe(14_000);
  });

  it.each([0, null])('gives a snow day with distanceM=%s the opacity 0.4', (distanceM) => {
    const shades = computeDayShades([
      buildDayActivity('snow', distanceM),
      buildDayActivity('run', 5000, 1),
    ]);
    expect(shades.get(FIRST_DAY)?.opacity).toBe(0.4);
  });

  it('uses the minimum opacity in a month whose maximum distance is zero', () => {
    expect(computeDayShades([buildDayActivity('run', 0)]).get(FIRST_DAY)?.opacity).toBe(0.2);
  });

  it('tints a day without distance by its longest sport', () => {
    const ride = buildActivity({ sport: 'ride', distanceM: null, end: START + 2 * HOUR_MS });
    expect(computeDayShades([buildDayActivity('run', null), ride]).get(FIRST_DAY)?.sport).toBe(
      'ride',
    );
  });

  it('assigns an activity to the day of its own time zone', () => {
    const activity = buildActivity({
      start: Date.parse('2025-07-05T23:44Z'),
      utcOffsetMinutes: 120,
    });
    expect([...computeDayShades([activity]).keys()]).toEqual(['2025-07-06']);
  });
});

describe('computeSportTotals', () => {
  it('adds up each sport that occurs', () => {
    const activities = [
      buildDayActivity('hike', null),
      buildDayActivity('run', 5000),
      buildDayActivity('run', 7000),
    ];
    expect(computeSportTotals(activities)).toMatchObject([
      { sport: 'run', activityCount: 2, distanceM: 12_000 },
      { sport: 'hike', activityCount: 1, distanceM: 0 },
    ]);
  });
});

describe('addMonths', () => {
  it.each([
    ['2025-12', 1, '2026-01'],
    ['2025-01', -1, '2024-12'],
  ])('moves %s by %d to %s', (monthKey, monthCount, expectedKey) => {
    expect(addMonths(monthKey, monthCount)).toBe(expectedKey);
  });
});
