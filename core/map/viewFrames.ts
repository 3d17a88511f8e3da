import type { Bounds } from '@core/geo/types';

import { createBounds, getBoundsCenter, getLongerSide } from './rectangles';
import type { MapView } from './types';

const MIN_FOCUS_SIDE_M = 100;
/**
 * The size of the data as a multiple of the focus's longer side: enough for a 21:9 window, and for
 * a phone whose end card leaves the route a third of its height.
 */
const ROUTE_VIEW_EXTENT = { width: 4.2, height: 3.6 };
const WIDE_VIEW_EXTENT = { width: 3.4, height: 2.8 };
/** The focus's longer side in path units. A unit is then under half a point on screen. */
const ROUTE_VIEW_RESOLUTION = 2400;
const WIDE_VIEW_RESOLUTION = 1000;
const MIN_WIDE_SIDE_WITH_STREETS_M = 5000;
/** The world base is accurate enough for a view of this size. */
const MIN_WIDE_SIDE_WITHOUT_STREETS_M = 25_000;
const WIDE_TO_ROUTE_RATIO = 2.2;

export interface ViewFrame extends Pick<MapView, 'focus' | 'bounds' | 'pathUnitM'> {
  /** Smaller tiles carry more detail and take longer to decode. */
  minTileSizeM: number;
}

function roundUnit(unitM: number): number {
  return Number(unitM.toPrecision(2));
}

/** Frames a route whose bounding box is `routeBounds`, for a tall phone and a wide window alike. */
export function frameRouteView(routeBounds: Bounds): ViewFrame {
  const center = getBoundsCenter(routeBounds);
  const widthM = Math.max(MIN_FOCUS_SIDE_M, routeBounds.maxX - routeBounds.minX);
  const heightM = Math.max(MIN_FOCUS_SIDE_M, routeBounds.maxY - routeBounds.minY);
  const sideM = Math.max(widthM, heightM);
  const bounds = createBounds(
    center,
    sideM * ROUTE_VIEW_EXTENT.width,
    sideM * ROUTE_VIEW_EXTENT.height,
  );
  return {
    focus: createBounds(center, widthM, heightM),
    bounds,
    pathUnitM: roundUnit(sideM / ROUTE_VIEW_RESOLUTION),
    minTileSizeM: sideM,
  };
}

/** Frames the surroundings that open the story. */
export function frameWideView(routeBounds: Bounds, hasStreetDetail: boolean): ViewFrame {
  const center = getBoundsCenter(routeBounds);
  const minSideM = hasStreetDetail ? MIN_WIDE_SIDE_WITH_STREETS_M : MIN_WIDE_SIDE_WITHOUT_STREETS_M;
  const sideM = Math.max(minSideM, getLongerSide(routeBounds) * WIDE_TO_ROUTE_RATIO);
  return {
    focus: createBounds(center, sideM, sideM),
    bounds: createBounds(center, sideM * WIDE_VIEW_EXTENT.width, sideM * WIDE_VIEW_EXTENT.height),
    pathUnitM: roundUnit(sideM / WIDE_VIEW_RESOLUTION),
    minTileSizeM: sideM,
  };
}

/** Frames a small picture of a street map, `sideM` wide, around the origin. */
export function framePreview(sideM: number): ViewFrame {
  const bounds = createBounds({ x: 0, y: 0 }, sideM, sideM / 2);
  return {
    focus: bounds,
    bounds,
    pathUnitM: roundUnit(sideM / WIDE_VIEW_RESOLUTION),
    minTileSizeM: sideM / 2,
  };
}
