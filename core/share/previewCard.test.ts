import { buildActivity, buildRoute } from '@test/builders';
import { buildPoint, buildRouteFromLegs } from '@test/routeBuilders';

import { buildPreviewCard } from './previewCard';

describe('buildPreviewCard', () => {
  it('holds the sport, date, place, three numbers, drawing and units, and nothing else', () => {
    const activity = buildActivity({ placeName: 'Vaduz', ascentM: 80 });

    expect(buildPreviewCard(activity, buildRoute(), 'mi')).toEqual({
      sport: 'run',
      date: '2025-09-06',
      place: 'Vaduz',
      distanceM: 10_000,
      durationS: 3600,
      ascentM: 80,
      routeSvgPath: 'M500 1000L500 0',
      units: 'mi',
    });
  });

  it('draws the same path wherever on earth the route lies', () => {
    const [first, second] = [8, -120].map((lon) =>
      buildPreviewCard(buildActivity(), buildRoute({ lon }), 'km'),
    );

    expect(first.routeSvgPath).toBe(second.routeSvgPath);
  });

  it('omits a detour within 200 m of each end', () => {
    const straightPoints = [buildPoint(100, 300), buildPoint(200, 1700)];
    const route = [
      buildPoint(0, 0),
      buildPoint(50, 0, { eastM: 150 }),
      ...straightPoints,
      buildPoint(250, 2000, { eastM: -150 }),
      buildPoint(300, 2000),
    ];

    expect(buildPreviewCard(buildActivity(), route, 'km').routeSvgPath).toBe('M500 1000L500 0');
  });

  it('has no drawing for the laps of a track', () => {
    const lap = [
      { durationS: 50, northM: 150 },
      { durationS: 50, northM: -150 },
    ];

    expect(
      buildPreviewCard(buildActivity(), buildRouteFromLegs([...lap, ...lap]), 'km').routeSvgPath,
    ).toBe('');
  });

  it('uses the local day of the workout', () => {
    const activity = buildActivity({
      start: Date.parse('2025-07-05T23:44Z'),
      utcOffsetMinutes: 120,
    });

    expect(buildPreviewCard(activity, [], 'km').date).toBe('2025-07-06');
  });

  it('shortens a place to 80 code points without splitting one', () => {
    const { place } = buildPreviewCard(buildActivity({ placeName: '🏔'.repeat(81) }), [], 'km');

    expect(place).toBe(`${'🏔'.repeat(79)}…`);
  });
});
