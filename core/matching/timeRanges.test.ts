import { buildActivity, HOUR_MS, MINUTE_MS, START } from '@test/builders';

import { computeOffsetS, getDayRange } from './timeRanges';

describe('computeOffsetS', () => {
  test('is 0 before the start', () => {
    expect(computeOffsetS(START - MINUTE_MS, buildActivity())).toBe(0);
  });

  test('is clamped to end - start, not to the timer', () => {
    const activity = buildActivity({ durationS: 1800 });

    expect(computeOffsetS(START + 63 * MINUTE_MS, activity)).toBe(3600);
  });
});

describe('getDayRange', () => {
  test("covers the day in the workout's time zone", () => {
    const start = Date.parse('2025-07-05T23:44Z');

    expect(getDayRange(buildActivity({ start, utcOffsetMinutes: 120 }))).toEqual({
      start: Date.parse('2025-07-06T00:00+02:00'),
      end: Date.parse('2025-07-06T23:59:59.999+02:00'),
    });
  });

  test('covers both days of a workout that passes midnight', () => {
    const range = getDayRange(buildActivity({ end: START + 15 * HOUR_MS }));

    expect(range.end).toBe(Date.parse('2025-09-07T23:59:59.999Z'));
  });

  test('includes the minutes before a start at midnight', () => {
    const start = Date.parse('2025-09-06T00:00Z');

    expect(getDayRange(buildActivity({ start })).start).toBe(start - 5 * MINUTE_MS);
  });
});
