import { trimRouteEnds } from '@core/route/trim';
import { buildActivity, buildRoute, START } from '@test/builders';
import { buildActivityForRoute, buildRouteFromLegs, toTime } from '@test/routeBuilders';
import { buildFerryRide, buildMedia, buildTestStory } from '@test/storyBuilders';

import { buildStory } from './buildStory';
import { computeFrame } from './frame';
import { getEndPositionS, START_POSITION_S } from './timeline';

describe('route progress', () => {
  const route = buildRouteFromLegs([
    { durationS: 600, northM: 3000 },
    { durationS: 600, northM: 1000 },
  ]);
  const story = buildTestStory({ route, activity: buildActivityForRoute(route) });

  it('advances linearly with the timer', () => {
    expect([0, 7.5, 15, 30].map((positionS) => computeFrame(story, positionS).timerS)).toEqual([
      0, 300, 600, 1200,
    ]);
  });

  it('follows time, not distance', () => {
    const { distanceM, head } = computeFrame(story, 15);
    expect(distanceM).toBeCloseTo(3000, 0);
    expect(story.keyframes[0].y - head.y).toBeCloseTo(3000, -1);
  });

  it('reports the running speed', () => {
    expect(computeFrame(story, 15).speedMps).toBeCloseTo(5, 2);
    expect(computeFrame(story, 30).speedMps).toBeCloseTo(4000 / 1200, 2);
  });

  it('has no speed before the first movement', () => {
    expect(computeFrame(story, 0).speedMps).toBeNull();
  });

  it('leaves a stop with the timer running out of the speed', () => {
    const stoppedRoute = buildRouteFromLegs([
      { durationS: 600, northM: 3000 },
      { durationS: 600, northM: 0 },
    ]);
    const stopped = buildTestStory({
      route: stoppedRoute,
      activity: buildActivityForRoute(stoppedRoute),
    });
    expect(computeFrame(stopped, 25).speedMps).toBeCloseTo(5, 1);
  });

  it('ends on the distance of the watch, not that of the points', () => {
    const activity = buildActivityForRoute(route, { distanceM: 4100 });
    expect(computeFrame(buildTestStory({ route, activity }), 30).distanceM).toBe(4100);
  });
});

describe('pauses', () => {
  const story = buildTestStory(buildFerryRide());
  const getNorthM = (positionS: number): number =>
    story.keyframes[0].y - computeFrame(story, positionS).head.y;

  it('spends no story time on a paused lunch', () => {
    const route = buildRoute().map((point) =>
      point.t > toTime(1800) ? { ...point, t: point.t + 7_200_000 } : point,
    );
    const activity = buildActivityForRoute(route, {
      pauses: [{ start: toTime(1800), end: toTime(9000) }],
    });
    const lunchStory = buildTestStory({ route, activity });
    expect(lunchStory.durationS).toBe(30);
    expect(computeFrame(lunchStory, 22.5).timerS).toBe(2700);
  });

  it('covers paused ground at once', () => {
    expect(getNorthM(15)).toBeCloseTo(2000, -2);
    expect(getNorthM(15.001)).toBeCloseTo(20_000, -2);
  });

  it('adds no distance for paused ground', () => {
    expect(computeFrame(story, 15.001).distanceM).toBeCloseTo(2000, -1);
  });

  it('shows a photo taken during a pause where the pause began', () => {
    const frame = computeFrame(
      buildTestStory({ ...buildFerryRide(), media: [buildMedia(2000)] }),
      16,
    );
    expect(frame).toMatchObject({
      phase: 'media',
      timerS: 360,
      head: computeFrame(story, 15).head,
    });
  });
});

describe('media segments', () => {
  const story = buildTestStory({ media: [buildMedia(1800)] });

  it('holds the route for three seconds', () => {
    expect([15, 16.5, 17.99].map((positionS) => computeFrame(story, positionS).progress)).toEqual([
      0.5, 0.5, 0.5,
    ]);
    expect(computeFrame(story, 21).progress).toBeCloseTo(0.6);
  });

  it('counts a segment as a pin once it has ended', () => {
    expect(computeFrame(story, 17.9)).toMatchObject({ phase: 'media', segmentIndex: 0 });
    expect(computeFrame(story, 18)).toMatchObject({ phase: 'route', segmentIndex: 1 });
  });

  it('plays photos of the same instant one after the other', () => {
    const burst = buildTestStory({
      media: [buildMedia(0, { id: 'a' }), buildMedia(0, { id: 'b' })],
    });
    expect([1, 4].map((positionS) => computeFrame(burst, positionS).segmentIndex)).toEqual([0, 1]);
  });

  it('plays a photo from the finish before the pull-back', () => {
    const finish = buildTestStory({ media: [buildMedia(3600)] });
    expect(computeFrame(finish, 32)).toMatchObject({ phase: 'media', progress: 1 });
  });
});

describe('opening and closing', () => {
  const story = buildTestStory();

  it('shows the title before position 0, with the route at its start', () => {
    expect(computeFrame(story, START_POSITION_S)).toMatchObject({
      phase: 'intro',
      progress: 0,
      titleOpacity: 1,
    });
    expect(computeFrame(story, 0)).toMatchObject({
      phase: 'route',
      titleOpacity: 0,
      overlayOpacity: 1,
    });
  });

  it('shows the end card after the duration, with the route complete', () => {
    expect(computeFrame(story, 30)).toMatchObject({
      phase: 'outro',
      progress: 1,
      summaryOpacity: 0,
    });
    expect(computeFrame(story, getEndPositionS(story)).summaryOpacity).toBe(1);
  });
});

describe('a share that hides the start and finish', () => {
  const route = trimRouteEnds(buildRoute());
  const media = [buildMedia(10), buildMedia(3590)];
  const activity = { ...buildActivity(), movingDurationS: 3600 };
  const story = buildStory({ activity, route, heartRate: [], media, map: null }, 'km');

  it('counts from zero to the true totals', () => {
    expect(computeFrame(story, 0).distanceM).toBe(0);
    expect(computeFrame(story, story.durationS)).toMatchObject({ distanceM: 10_000, timerS: 3600 });
  });

  it('keeps the pace true in the visible part', () => {
    expect(computeFrame(story, 5).speedMps).toBeCloseTo(10_000 / 3600, 2);
  });

  it('shows a photo from a hidden part at the nearest visible end', () => {
    const [first, last] = story.segments.map(({ startS }) => computeFrame(story, startS + 1).head);
    expect(story.keyframes[0]).toMatchObject(first);
    expect(story.keyframes.at(-1)).toMatchObject(last);
  });
});

describe('heart rate', () => {
  const buildSamples = (count: number, intervalS: number) =>
    Array.from({ length: count }, (_, index) => ({
      t: START + index * intervalS * 1000,
      bpm: 100 + index,
    }));

  it('interpolates between sparse samples', () => {
    const story = buildTestStory({ heartRate: buildSamples(13, 300) });
    expect(computeFrame(story, 16.25).heartRateBpm).toBeCloseTo(106.5, 0);
  });

  it('is absent after the sensor stops', () => {
    const story = buildTestStory({ heartRate: buildSamples(20, 60) });
    expect(computeFrame(story, 25).heartRateBpm).toBeNull();
  });
});
