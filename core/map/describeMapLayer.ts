import { createProjection } from '@core/geo/projection';
import type { Bounds, LatLon } from '@core/geo/types';
import { mapColors } from '@core/theme/colors';

import { computeGraticule, encodeGraticule, MINOR_DIVISION_COUNT } from './graticule';
import { computeWorldOpacity } from './levelOfDetail';
import {
  MAJOR_GRATICULE_PAINT,
  MINOR_GRATICULE_PAINT,
  NEARBY_ROUTE_PAINT,
  type Paint,
  PATH_PAINTS,
} from './paints';
import { type Coordinate, encodeSubpath } from './pathData';
import { getLongerSide } from './rectangles';
import type { MapContext, MapView } from './types';

/**
 * The size of the focus on a phone, in screen points. A layer drawn larger is scaled down when the
 * camera pulls back, so its thinnest strokes are widened to stay visible.
 */
const OVERVIEW_FOCUS_SIZE = 400;

export interface MapLayerOptions {
  /** The area to draw, in meters. */
  bounds: Bounds;
  /** Screen points per meter. */
  scale: number;
  /** The athlete's other routes, drawn as streets where the map has none. */
  nearbyRoutes?: readonly (readonly LatLon[])[];
}

/** Props of `<path>` in React DOM and of `<Path>` in react-native-svg. */
export interface PathAttributes {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'round' | 'butt';
  strokeLinejoin?: 'round';
}

export interface MapLayerDrawing {
  viewBox: string;
  backgroundColor: string;
  /** From bottom to top. */
  paths: { id: string; attributes: PathAttributes }[];
}

interface PaintedPath {
  id: string;
  d: string;
  paint: Paint;
  opacity: number;
}

function toAttributes(
  { d, paint, opacity }: PaintedPath,
  { focus, pathUnitM }: MapView,
  scale: number,
): PathAttributes {
  if ('fill' in paint) return { d, fill: paint.fill, fillOpacity: opacity };
  const [minWidth, maxWidth] = paint.widthRange;
  const zoom = Math.max(1, (getLongerSide(focus) * scale) / OVERVIEW_FOCUS_SIZE);
  const width = Math.max(
    minWidth * Math.sqrt(zoom),
    Math.min(maxWidth, (paint.widthM ?? 0) * scale),
  );
  const strokeWidth = width / scale / pathUnitM;
  return {
    d,
    fill: 'none',
    stroke: paint.stroke,
    strokeOpacity: opacity * (paint.opacity ?? 1),
    strokeWidth,
    strokeDasharray: paint.dashPattern?.map((length) => length * strokeWidth).join(' '),
    strokeLinecap: paint.dashPattern ? 'butt' : 'round',
    strokeLinejoin: 'round',
  };
}

/** Returns what stands in for streets: the graticule and the athlete's other routes. */
function listStreetSubstitutes(
  { origin }: MapContext,
  { focus, pathUnitM }: MapView,
  { bounds, nearbyRoutes = [] }: MapLayerOptions,
): PaintedPath[] {
  const { project } = createProjection(origin);
  const encodeRoute = (route: readonly LatLon[]): string => {
    const coordinates = route.map(project).map(({ x, y }): Coordinate => [x, y]);
    return coordinates.length === 0 ? '' : encodeSubpath(coordinates, 1 / pathUnitM);
  };
  const encodeLines = (divisionCount: number): string =>
    encodeGraticule(computeGraticule(origin, focus, bounds, divisionCount), bounds, pathUnitM);
  return [
    { id: 'minorGraticule', d: encodeLines(MINOR_DIVISION_COUNT), paint: MINOR_GRATICULE_PAINT },
    { id: 'majorGraticule', d: encodeLines(1), paint: MAJOR_GRATICULE_PAINT },
    { id: 'nearbyRoutes', d: nearbyRoutes.map(encodeRoute).join(''), paint: NEARBY_ROUTE_PAINT },
  ].map((path) => ({ ...path, opacity: 1 }));
}

/** Returns the static drawing of one view of `map`, without its labels. */
export function describeMapLayer(
  map: MapContext,
  view: MapView,
  options: MapLayerOptions,
): MapLayerDrawing {
  const focusSideM = getLongerSide(view.focus);
  const paths: PaintedPath[] = PATH_PAINTS.map((paint) => ({
    id: paint.kind,
    d: view.paths[paint.kind] ?? '',
    paint,
    opacity: map.hasStreetDetail ? 1 : computeWorldOpacity(paint.kind, focusSideM),
  }));
  if (!map.hasStreetDetail) paths.push(...listStreetSubstitutes(map, view, options));

  const { minX, minY, maxX, maxY } = options.bounds;
  return {
    viewBox: [minX, minY, maxX - minX, maxY - minY].map((m) => m / view.pathUnitM).join(' '),
    backgroundColor: mapColors.land,
    paths: paths
      .filter(({ d, opacity }) => d !== '' && opacity > 0)
      .map((path) => ({
        id: path.id,
        attributes: toAttributes(path, view, options.scale),
      })),
  };
}
