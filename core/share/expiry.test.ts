import { computeDaysLeft } from './expiry';

const HOUR_MS = 3_600_000;

describe('computeDaysLeft', () => {
  it.each([
    ['a share created a moment ago', 30 * 24 * HOUR_MS - 1, 30],
    ['the last hour', HOUR_MS, 1],
    ['an expired share', -48 * HOUR_MS, 0],
    ['a device clock that is behind the server', 30 * 24 * HOUR_MS + 5000, 30],
  ])('counts %s', (_description, remainingMs, expectedDayCount) => {
    expect(computeDaysLeft(remainingMs, 0)).toBe(expectedDayCount);
  });
});
