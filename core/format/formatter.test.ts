import { createFormatter, formatDuration, MISSING_VALUE } from './formatter';
import { getDefaultUnits } from './units';

const metric = createFormatter('en-GB', 'km');
const imperial = createFormatter('en-US', 'mi');

describe('formatDistance', () => {
  it.each([
    [5210, '5.21'],
    [9999, '10.0'],
    [52_800, '52.8'],
    [99_990, '100'],
    [1_234_000, '1,234'],
  ])('formats %d m as %s km', (distanceM, value) => {
    expect(metric.formatDistance(distanceM)).toEqual({ value, unit: 'km' });
  });

  it('converts to miles', () => {
    expect(imperial.formatDistance(42_195)).toEqual({ value: '26.2', unit: 'mi' });
  });

  it('uses the decimal separator of the locale', () => {
    expect(createFormatter('de-DE', 'km').formatDistance(5210).value).toBe('5,21');
  });

  it('shows a dash for a missing distance', () => {
    expect(metric.formatDistance(null).value).toBe(MISSING_VALUE);
  });
});

describe('formatPace', () => {
  it.each([
    ['run', metric, '5:00', '/km'],
    ['hike', imperial, '8:03', '/mi'],
    ['ride', metric, '12.0', 'km/h'],
    ['snow', imperial, '7.5', 'mph'],
  ] as const)('formats 12 km/h for sport %s', (sport, formatter, value, unit) => {
    expect(formatter.formatPace(sport, 12 / 3.6)).toEqual({ value, unit });
  });

  it.each([null, 0])('shows a dash for a run with speedMps=%s', (speedMps) => {
    expect(metric.formatPace('run', speedMps).value).toBe(MISSING_VALUE);
  });
});

describe('formatElevation', () => {
  it('converts to feet', () => {
    expect(imperial.formatElevation(1000)).toEqual({ value: '3,281', unit: 'ft' });
  });

  it('omits the sign of a value that rounds to zero', () => {
    expect(metric.formatElevation(-0.2).value).toBe('0');
  });
});

it.each([
  [59.6, '1:00'],
  [1660, '27:40'],
  [3599.7, '1:00:00'],
  [90_061, '25:01:01'],
])('formats the duration %d s as %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});

it('formats a time in the offset of the workout, whatever the time zone of the device', () => {
  const timeInRome = { start: Date.parse('2025-09-06T07:00Z'), utcOffsetMinutes: 120 };
  expect(imperial.formatDate(timeInRome, 'time')).toMatch(/^9:00\sAM$/);
});

it.each([
  ['US', 'mi'],
  ['GB', 'mi'],
  ['DE', 'km'],
  [null, 'km'],
])('defaults region %s to %s', (regionCode, expectedUnits) => {
  expect(getDefaultUnits(regionCode)).toBe(expectedUnits);
});
