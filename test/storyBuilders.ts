import type { Activity, RoutePoint } from '@core/activity/types';
import { computeBounds } from '@core/geo/bounds';
import { computeCenter, createProjection } from '@core/geo/projection';
import type { StoryMap } from '@core/map/types';
import { frameRouteView, frameWideView } from '@core/map/viewFrames';
import { resolveTotals } from '@core/route/totals';
import { buildStory } from '@core/story/buildStory';
import type { StoryInput, StoryMedia } from '@core/story/input';
import type { Viewport } from '@core/story/layout';
import type { Story } from '@core/story/types';

import { buildActivity, buildRoute } from './builders';
import { buildActivityForRoute, buildPoint, toTime } from './routeBuilders';

/** A 4:3 photo taken `offsetS` after the start. */
export function buildMedia(offsetS: number, overrides: Partial<StoryMedia> = {}): StoryMedia {
  return {
    id: `media-${offsetS}`,
    mediaType: 'photo',
    offsetS,
    width: 4000,
    height: 3000,
    durationS: null,
    isCover: false,
    isFavorite: false,
    ...overrides,
  };
}

/** `count` photos at equal intervals within one hour. */
export function buildMediaList(count: number): StoryMedia[] {
  return Array.from({ length: count }, (_, index) =>
    buildMedia(((index + 1) * 3600) / (count + 1)),
  );
}

interface StoryOptions extends Partial<Omit<StoryInput, 'activity'>> {
  activity?: Activity;
}

/** By default a 10 km run of one hour, due north, with no photos and no map. */
export function buildTestStory(options: StoryOptions = {}): Story {
  const {
    activity = buildActivity(),
    route = buildRoute(),
    heartRate = [],
    media = [],
    map = null,
  } = options;
  return buildStory(
    { activity: resolveTotals(activity, route, heartRate), route, heartRate, media, map },
    'km',
  );
}

/** 2 km in 6 minutes, a paused 18 km ferry of 50 minutes, then 2 km in 6 minutes. */
export function buildFerryRide(): { activity: Activity; route: RoutePoint[] } {
  const buildLeg = (startS: number, startM: number): RoutePoint[] =>
    Array.from({ length: 37 }, (_, index) =>
      buildPoint(startS + index * 10, startM + (index * 2000) / 36),
    );
  const route = [...buildLeg(0, 0), ...buildLeg(3360, 20_000)];
  const pauses = [{ start: toTime(360), end: toTime(3360) }];
  return { route, activity: buildActivityForRoute(route, { sport: 'ride', pauses }) };
}

/** One hour around a circle, `lapCount` times. */
export function buildLoop(radiusM: number, lapCount = 1): RoutePoint[] {
  return Array.from({ length: 1801 }, (_, index) => {
    const angle = (2 * Math.PI * lapCount * index) / 1800;
    return buildPoint(index * 2, radiusM * Math.cos(angle), { eastM: radiusM * Math.sin(angle) });
  });
}

/** A street map that frames `route` and has nothing on it. */
export function buildEmptyMap(route: RoutePoint[]): StoryMap {
  const origin = computeCenter(route);
  const bounds = computeBounds(route.map(createProjection(origin).project));
  return {
    origin,
    wideView: { ...frameWideView(bounds, true), paths: {}, labels: [] },
    routeView: { ...frameRouteView(bounds), paths: {}, labels: [] },
    hasStreetDetail: true,
    attribution: '© OpenStreetMap contributors',
  };
}

export function buildViewport(
  width = 390,
  height = 844,
  overrides: Partial<Viewport> = {},
): Viewport {
  const stage = { x: 0, y: 0.18 * height, width, height: 0.5 * height };
  const summaryStage = { ...stage, height: 0.33 * height };
  return {
    width,
    height,
    pixelRatio: 3,
    stage,
    summaryStage,
    isMotionReduced: false,
    ...overrides,
  };
}
