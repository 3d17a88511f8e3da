import { computeBounds } from '@core/geo/bounds';
import type { Bounds, Size } from '@core/geo/types';
import type { StoryMap } from '@core/map/types';

import { type Camera, type CameraPath, fitCamera } from './camera';
import { type Collage, layoutCollage } from './collage';
import { DIAL_BOUNDS } from './dial';
import { planFollowCamera } from './followCamera';
import { sampleRoute } from './frame';
import { clamp } from './interpolation';
import { type LayerLayout, layoutLayer } from './mapLayers';
import { type Marker, placeMarkers } from './markers';
import { OUTRO_DURATION_S } from './timeline';
import type { Rect, Story, StoryHighlight } from './types';

const FOLLOW_ZOOM = 2;
/** Without streets there is little to see up close. */
const FOLLOW_ZOOM_WITHOUT_STREETS = 1.4;
const MIN_FOCUS_EXTENT_M = 100;
/** Leaves room for half a pin beside the route. */
const ROUTE_MARGIN = 28;
const MEDIA_MARGIN = 8;
/** The space below a picture for its caption. */
export const CAPTION_HEIGHT = 28;
const MIN_PIN_SIZE = 18;
const MAX_PIN_SIZE = 52;
const HIGHLIGHT_MARKER_SIZE = 22;
const MIN_STAGE_LENGTH = 80;

export interface Viewport extends Size {
  pixelRatio: number;
  /** The part of the screen that the heading and the counters leave free. */
  stage: Rect;
  /** The part of `stage` that the end card leaves free. */
  summaryStage: Rect;
  /** The space for pictures and their captions, if it differs from `stage`. */
  mediaStage?: Rect;
  isMotionReduced: boolean;
}

export interface StoryLayout {
  viewport: Viewport;
  cameraPath: CameraPath;
  /** Null without a map, and with Reduce Motion. */
  wideLayer: LayerLayout | null;
  routeLayer: LayerLayout;
  /** One for each segment. */
  pins: Marker[];
  /** One for each segment. */
  collages: Collage[];
  highlightMarkers: (Marker & { kind: StoryHighlight['kind'] })[];
}

/** The result keeps a usable size even when large text has left `rect` none. */
function insetRect(rect: Rect, horizontal: number, top: number, bottom: number): Rect {
  return {
    x: rect.x + horizontal,
    y: rect.y + top,
    width: Math.max(MIN_STAGE_LENGTH, rect.width - 2 * horizontal),
    height: Math.max(MIN_STAGE_LENGTH, rect.height - top - bottom),
  };
}

function getRouteArea(stage: Rect): Rect {
  const verticalMargin = Math.min(ROUTE_MARGIN, stage.height / 12);
  return insetRect(stage, ROUTE_MARGIN, verticalMargin, verticalMargin);
}

function computeFocus(story: Story): Bounds {
  if (story.origin === null) return DIAL_BOUNDS;
  const { minX, minY, maxX, maxY } = computeBounds(story.keyframes);
  const paddingX = Math.max(0, MIN_FOCUS_EXTENT_M - (maxX - minX)) / 2;
  const paddingY = Math.max(0, MIN_FOCUS_EXTENT_M - (maxY - minY)) / 2;
  return {
    minX: minX - paddingX,
    minY: minY - paddingY,
    maxX: maxX + paddingX,
    maxY: maxY + paddingY,
  };
}

function planCameraPath(story: Story, map: StoryMap | null, viewport: Viewport): CameraPath {
  const { durationS } = story;
  const focus = computeFocus(story);
  const closing = fitCamera(focus, getRouteArea(viewport.summaryStage));
  const routeArea = getRouteArea(viewport.stage);
  const overview = fitCamera(focus, routeArea);
  const ending = {
    closing,
    durationS,
    pullBackDurationS: viewport.isMotionReduced ? 0 : OUTRO_DURATION_S,
  };
  if (viewport.isMotionReduced || story.origin === null) {
    return { opening: overview, samples: [overview, overview], ...ending };
  }
  const zoom = map?.hasStreetDetail ? FOLLOW_ZOOM : FOLLOW_ZOOM_WITHOUT_STREETS;
  return {
    opening: map ? fitCamera(map.wideView.focus, insetRect(viewport.stage, 0, 0, 0)) : overview,
    samples: planFollowCamera(story, focus, routeArea, zoom),
    ...ending,
  };
}

/** Pins shrink as they grow in number, so that they never bury the route under `camera`. */
function computePinSize(story: Story, camera: Camera): number {
  const { minX, minY, maxX, maxY } = computeFocus(story);
  const routeSize = ((maxX - minX + maxY - minY) / 2) * camera.scale;
  const size = routeSize * Math.min(0.19, 0.45 / Math.sqrt(story.segments.length));
  return Math.round(clamp(size, MIN_PIN_SIZE, MAX_PIN_SIZE));
}

function layoutMarkers(
  story: Story,
  camera: Camera,
  area: Rect,
): Pick<StoryLayout, 'pins' | 'highlightMarkers'> {
  const { segments, keyframes } = story;
  const pinSize = computePinSize(story, camera);
  const highlights = story.highlights.flatMap(({ kind, markerProgress }) =>
    markerProgress === null ? [] : [{ kind, progress: markerProgress }],
  );
  const requests = [
    ...segments.map(({ progress }) => ({ progress, size: pinSize, isCallout: false })),
    ...highlights.map(({ progress }) => ({
      progress,
      size: HIGHLIGHT_MARKER_SIZE,
      isCallout: true,
    })),
  ].map(({ progress, ...request }) => ({
    ...request,
    anchor: sampleRoute(keyframes, progress).head,
  }));
  const markers = placeMarkers(requests, keyframes, camera, area);
  return {
    pins: markers.slice(0, segments.length),
    highlightMarkers: highlights.map(({ kind }, index) => ({
      ...markers[segments.length + index],
      kind,
    })),
  };
}

/** Computes everything about a story that depends on the size of the screen. */
export function layoutStory(story: Story, map: StoryMap | null, viewport: Viewport): StoryLayout {
  const cameraPath = planCameraPath(story, map, viewport);
  const { opening, samples, closing } = cameraPath;
  const closestScale = Math.max(closing.scale, ...samples.map(({ scale }) => scale));
  const mediaArea = insetRect(
    viewport.mediaStage ?? viewport.stage,
    MEDIA_MARGIN,
    0,
    CAPTION_HEIGHT,
  );
  const hasWideLayer = map !== null && !viewport.isMotionReduced;
  return {
    viewport,
    cameraPath,
    wideLayer: hasWideLayer ? layoutLayer([opening], opening.scale, viewport) : null,
    routeLayer: layoutLayer([...samples, closing], closestScale, viewport),
    ...layoutMarkers(story, closing, viewport.summaryStage),
    collages: story.segments.map(({ mediaIndices }) =>
      layoutCollage(
        mediaIndices.map((index) => story.media[index]),
        mediaArea,
      ),
    ),
  };
}
