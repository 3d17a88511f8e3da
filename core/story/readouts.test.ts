import { createFormatter } from '@core/format/formatter';
import { buildActivity, buildRoute } from '@test/builders';
import { buildActivityForRoute, buildRouteFromLegs } from '@test/routeBuilders';
import { buildMedia, buildTestStory } from '@test/storyBuilders';

import { computeFrame } from './frame';
import { describeCounters, describeElevation, describeMoment } from './readouts';

const formatter = createFormatter('en-GB', 'km');

describe('describeCounters', () => {
  it('gives a run its distance, time and pace', () => {
    const story = buildTestStory();
    expect(describeCounters(story, computeFrame(story, 15), formatter)).toEqual([
      { kind: 'distance', quantity: { value: '5.00', unit: 'km' } },
      { kind: 'time', quantity: { value: '30:00', unit: '' } },
      { kind: 'pace', quantity: { value: '6:00', unit: '/km' } },
    ]);
  });

  it('gives a workout with no distance only its time', () => {
    const story = buildTestStory({ activity: buildActivity({ distanceM: null }), route: [] });
    expect(
      describeCounters(story, computeFrame(story, 15), formatter).map(({ kind }) => kind),
    ).toEqual(['time']);
  });
});

describe('describeElevation', () => {
  const route = buildRoute().map((point) => ({ ...point, altM: 500 }));
  const story = buildTestStory({ route, activity: buildActivity({ ascentM: 120 }) });

  it('gives the altitude while the route draws', () => {
    expect(describeElevation(story, computeFrame(story, 15), formatter)).toEqual({
      key: 'altitude',
      values: { value: '500', unit: 'm' },
    });
  });

  it('claims no ascent on a downhill day', () => {
    const skiRoute = buildRouteFromLegs([
      { durationS: 300, northM: 1500, climbM: 400 },
      { durationS: 240, northM: -2000, climbM: -400 },
    ]);
    const skiStory = buildTestStory({
      route: skiRoute,
      activity: buildActivityForRoute(skiRoute, { sport: 'snow' }),
    });
    expect(describeElevation(skiStory, computeFrame(skiStory, 30), formatter)?.key).toBe(
      'altitude',
    );
  });

  it('gives the ascent at the end', () => {
    expect(describeElevation(story, computeFrame(story, 30), formatter)).toEqual({
      key: 'ascent',
      values: { value: '120', unit: 'm' },
    });
  });
});

describe('describeMoment', () => {
  it('uses the time zone of the workout', () => {
    const story = buildTestStory({
      activity: buildActivity({ utcOffsetMinutes: 120 }),
      media: [buildMedia(1800)],
    });
    expect(describeMoment(story, 0, formatter)).toBe('12:30 · km 5.00');
  });
});
