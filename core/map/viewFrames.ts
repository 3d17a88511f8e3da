import type { Bounds } from '@core/geo/types';

import { createBounds, getBoundsCenter, getLongerSide } from './rectangles';
import type { MapView } from './types';

const MIN_FOCUS_SIDE_M = 100;
/** Widths and heights of the data, as multiples of the height and width of the focus. */
const WINDOW_WIDTH_RATIO = 4.4;
const WINDOW_HEIGHT_RATIO = 3.6;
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
  const bounds = createBounds(center, sideM * WINDOW_WIDTH_RATIO, sideM * WINDOW_HEIGHT_RATIO);
  return {
    focus: createBounds(center, widthM, heightM),
    bounds,
    pathUnitM: roundUnit(sideM / 2400),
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
    bounds: createBounds(center, sideM * 3.6, sideM * 2.8),
    pathUnitM: roundUnit(sideM / 1200),
    minTileSizeM: sideM,
  };
}
