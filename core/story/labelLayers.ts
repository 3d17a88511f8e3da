import type { Bounds, Point } from '@core/geo/types';
import { type PlacedLabel, placeMapLabels } from '@core/map/placeLabels';
import { createBounds } from '@core/map/rectangles';
import type { MapView, StoryMap } from '@core/map/types';

import { type Camera, getVisibleBounds, mergeVisibleBounds } from './camera';
import type { Frame } from './frame';
import { smoothstep } from './interpolation';
import type { StoryLayout } from './layout';
import type { LayerLayout } from './mapLayers';
import type { Marker } from './markers';
import type { Story } from './types';

/** Labels for one distance of the camera. They are static, and have their true size at `scale`. */
export interface LabelLayer extends LayerLayout {
  shot: 'opening' | 'follow' | 'closing';
  /** Here `x` and `y` are the top left corner, in points from that of the layer. */
  labels: PlacedLabel[];
}

function getMarkerBounds({ anchor, offset, size }: Marker, scale: number): Bounds {
  const center: Point = { x: anchor.x + offset.x / scale, y: anchor.y + offset.y / scale };
  return createBounds(center, size / scale, size / scale);
}

function getMedianScale(cameras: readonly Camera[]): number {
  const scales = cameras.map(({ scale }) => scale).sort((first, second) => first - second);
  return scales[Math.floor(scales.length / 2)];
}

/** Places the map's labels clear of the route and its markers, once for each shot of the camera. */
export function layoutLabelLayers(story: Story, map: StoryMap, layout: StoryLayout): LabelLayer[] {
  const { cameraPath, viewport, pins, highlightMarkers } = layout;
  const { opening, samples, closing } = cameraPath;

  function createLayer(
    shot: LabelLayer['shot'],
    view: MapView,
    scale: number,
    bounds: Bounds,
    markers: Marker[],
  ): LabelLayer {
    const obstacles = markers.map((marker) => getMarkerBounds(marker, scale));
    const labels = placeMapLabels(map, view, { scale, bounds, route: story.keyframes, obstacles });
    return {
      shot,
      bounds,
      scale,
      width: (bounds.maxX - bounds.minX) * scale,
      height: (bounds.maxY - bounds.minY) * scale,
      labels: labels.map((label) => ({
        ...label,
        x: (label.x - bounds.minX) * scale - label.width / 2,
        y: (label.y - bounds.minY) * scale - label.height / 2,
      })),
    };
  }

  const closingBounds = getVisibleBounds(closing, viewport.summaryStage);
  const closingLayer = createLayer('closing', map.routeView, closing.scale, closingBounds, [
    ...pins,
    ...highlightMarkers,
  ]);
  const followLayer = createLayer(
    'follow',
    map.routeView,
    getMedianScale(samples),
    mergeVisibleBounds(samples, viewport.stage),
    pins,
  );
  if (viewport.isMotionReduced) return [followLayer, closingLayer];
  return [
    createLayer(
      'opening',
      map.wideView,
      opening.scale,
      getVisibleBounds(opening, viewport.stage),
      [],
    ),
    followLayer,
    closingLayer,
  ];
}

/** A layer is visible during its shot, while the camera is near its scale. */
export function computeLabelOpacity(
  { shot, scale }: Pick<LabelLayer, 'shot' | 'scale'>,
  frame: Frame,
  camera: Camera,
  isMotionReduced: boolean,
): number {
  'worklet';
  if (isMotionReduced) return (shot === 'closing') === (frame.phase === 'outro') ? 1 : 0;
  const zoomOpacity = 1 - smoothstep(Math.abs(Math.log2(camera.scale / scale)), 0.45, 0.9);
  if (shot === 'opening') return zoomOpacity * frame.titleOpacity;
  const endingOpacity = smoothstep(frame.summaryOpacity, 0, 0.3);
  if (shot === 'follow') return zoomOpacity * frame.overlayOpacity * (1 - endingOpacity);
  return zoomOpacity * smoothstep(frame.summaryOpacity, 0.3, 1);
}
