import fc from 'fast-check';

import { cleanRoute } from '@core/route/cleanRoute';
import { computeTimerDurationS, normalizePauses } from '@core/route/timer';
import { computeAverageSpeedMps } from '@core/route/totals';
import { buildActivity, buildRoute, START } from '@test/builders';
import { buildActivityForRoute, buildPoint, buildRouteFromLegs, toTime } from '@test/routeBuilders';
import {
  buildEmptyMap,
  buildMedia,
  buildMediaList,
  buildTestStory,
  buildViewport,
} from '@test/storyBuilders';

import { computeCamera } from './camera';
import { computeFrame, type Frame } from './frame';
import { layoutStory } from './layout';
import { getEndPositionS, START_POSITION_S } from './timeline';
import type { Story } from './types';

describe('buildStory', () => {
  it.each([
    [0, 30],
    [5, 45],
    [20, 90],
    [21, 90],
    [300, 90],
  ])('gives %i photos a duration of %i s', (mediaCount, expectedDurationS) => {
    expect(buildTestStory({ media: buildMediaList(mediaCount) }).durationS).toBe(expectedDurationS);
  });

  it.each([
    ['no points', []],
    ['one point', [buildPoint(0, 0)]],
    ['identical points', [buildPoint(0, 0), buildPoint(10, 0), buildPoint(20, 0)]],
  ])('builds a numbers-only story from %s', (_, route) => {
    const story = buildTestStory({ route });
    expect(story.origin).toBeNull();
    expect(computeFrame(story, 15).distanceM).toBe(5000);
  });

  it('keeps the keyframes of a long recording few', () => {
    const route = buildRoute({ durationS: 40_000, intervalS: 1 }).map((point, index) => ({
      ...point,
      lon: point.lon + 0.002 * Math.sin(index / 20),
    }));
    expect(
      buildTestStory({ route, activity: buildActivityForRoute(route) }).keyframes.length,
    ).toBeLessThan(700);
  });

  it('marks the edges of a lift', () => {
    const route = buildRouteFromLegs([
      { durationS: 300, northM: 1500, climbM: 400 },
      { durationS: 240, northM: -2000, climbM: -400 },
    ]);
    const story = buildTestStory({
      route,
      activity: buildActivityForRoute(route, { sport: 'snow' }),
    });
    const getEdgeKind = (positionS: number) =>
      story.keyframes[computeFrame(story, positionS).keyframeIndex].edgeKind;
    expect([getEdgeKind(8), getEdgeKind(24)]).toEqual(['lift', 'moving']);
  });

  it('locates the fastest kilometer on the timeline', () => {
    const route = buildRouteFromLegs([
      { durationS: 400, northM: 1000 },
      { durationS: 200, northM: 1001 },
      { durationS: 400, northM: 1000 },
    ]);
    const [{ stretch }] = buildTestStory({
      route,
      activity: buildActivityForRoute(route),
    }).highlights;
    expect(stretch).toEqual({
      startProgress: expect.closeTo(0.4),
      endProgress: expect.closeTo(0.6),
    });
  });
});

describe('any recording', () => {
  const OPTIONS = { seed: 20_260_926, numRuns: 120 };
  const meters = fc.integer({ min: -400, max: 400 });
  const offsetS = fc.integer({ min: -100, max: 4000 });
  const step = fc.record({
    elapsedS: fc.integer({ min: 0, max: 120 }),
    northM: meters,
    eastM: meters,
    altM: fc.option(fc.integer({ min: 0, max: 3000 })),
    speedMps: fc.option(fc.integer({ min: -1, max: 20 })),
  });

  const stories = fc
    .record({
      steps: fc.array(step, { maxLength: 60, size: 'max' }),
      endS: fc.integer({ min: 0, max: 3600 }),
      pauses: fc.array(fc.tuple(offsetS, offsetS), { maxLength: 3 }),
      distanceM: fc.option(fc.nat(50_000)),
      mediaOffsetsS: fc.array(offsetS, { maxLength: 30, size: 'max' }),
      sport: fc.constantFrom('run', 'ride', 'hike', 'snow'),
    })
    .map(({ steps, endS, pauses: rawPauses, distanceM, mediaOffsetsS, sport }) => {
      const position = { offsetS: -30, northM: 0, eastM: 0 };
      const points = steps.map(({ elapsedS, northM, eastM, altM, speedMps }) => {
        position.offsetS += elapsedS;
        position.northM += northM;
        position.eastM += eastM;
        return buildPoint(position.offsetS, position.northM, {
          eastM: position.eastM,
          altM,
          speedMps,
        });
      });
      const range = { start: START, end: toTime(endS) };
      const pauses = normalizePauses(
        rawPauses.map(([from, to]) => ({ start: toTime(from), end: toTime(to) })),
        range,
      );
      const durationS = computeTimerDurationS(range, pauses);
      const activity = buildActivity({ ...range, sport, pauses, durationS, distanceM });
      const route = cleanRoute(points, activity);
      const map = route.length > 0 ? buildEmptyMap(route) : null;
      const heartRate = points.map(({ t }, index) => ({ t, bpm: 80 + index }));
      const media = mediaOffsetsS.map((offset) => buildMedia(offset));
      return { story: buildTestStory({ activity, route, heartRate, media, map }), map };
    });

  function playStory(story: Story): Frame[] {
    const frameCount = Math.ceil((getEndPositionS(story) - START_POSITION_S) / 0.23) + 1;
    return Array.from({ length: frameCount }, (_, index) =>
      computeFrame(story, START_POSITION_S + index * 0.23),
    );
  }

  function listNumbers(value: unknown): number[] {
    if (typeof value === 'number') return [value];
    return typeof value === 'object' && value !== null
      ? Object.values(value).flatMap(listNumbers)
      : [];
  }

  it('has counters that never decrease', () => {
    const property = fc.property(stories, ({ story }) =>
      playStory(story).every((frame, index, frames) => {
        const previous = frames[Math.max(0, index - 1)];
        return (
          frame.timerS >= previous.timerS && (frame.distanceM ?? 0) >= (previous.distanceM ?? 0)
        );
      }),
    );
    fc.assert(property, OPTIONS);
  });

  it('ends exactly on the totals', () => {
    const property = fc.property(stories, ({ story }) => {
      const { activity } = story;
      expect(computeFrame(story, story.durationS)).toMatchObject({
        timerS: activity.durationS,
        distanceM: activity.distanceM,
        speedMps: computeAverageSpeedMps(activity),
      });
    });
    fc.assert(property, OPTIONS);
  });

  it('has only finite numbers in its frames', () => {
    const property = fc.property(stories, ({ story }) =>
      listNumbers(playStory(story)).every(Number.isFinite),
    );
    fc.assert(property, OPTIONS);
  });

  it('has only finite numbers in its layout and cameras', () => {
    const property = fc.property(stories, ({ story, map }) => {
      const layout = layoutStory(story, map, buildViewport());
      const cameras = playStory(story).map(({ positionS }) =>
        computeCamera(layout.cameraPath, positionS),
      );
      return listNumbers([layout, cameras]).every(Number.isFinite);
    });
    fc.assert(property, { ...OPTIONS, numRuns: 40 });
  });

  it('shows every segment', () => {
    const property = fc.property(stories, ({ story }) => {
      const frames = playStory(story).filter(({ phase }) => phase === 'media');
      return new Set(frames.map(({ segmentIndex }) => segmentIndex)).size === story.segments.length;
    });
    fc.assert(property, OPTIONS);
  });
});
