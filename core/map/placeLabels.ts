import { type BoundingBox, clipPolyline } from 'lineclip';

import type { Bounds, Point, Size } from '@core/geo/types';

import { computeGraticule, formatAngle } from './graticule';
import {
  estimateTextWidth,
  formatLabelText,
  MAP_LABEL_STYLES,
  type PlacedLabelKind,
} from './labelStyles';
import type { Coordinate } from './pathData';
import {
  containsBounds,
  createBounds,
  expandBounds,
  getBoundsCenter,
  isOverlapping,
} from './rectangles';
import type { MapContext, MapView } from './types';

/** Distances in screen points. */
const ROUTE_CLEARANCE = 7;
const LABEL_CLEARANCE = 16;
/** Square screen points for each name. */
const AREA_PER_LABEL = 20_000;
const MAX_NAME_COUNT = 28;
const MAX_COORDINATE_COUNT = 2;

/** Displacements from the named point, in widths and heights of the label. */
const NAME_DISPLACEMENTS: Coordinate[] = [
  [0, 0],
  [0, -1],
  [0, 1],
  [0.6, 0],
  [-0.6, 0],
  [0.6, -1],
  [-0.6, -1],
  [0.6, 1],
  [-0.6, 1],
  [0, -2],
  [0, 2],
  [0.6, -2],
  [-0.6, -2],
  [0.6, 2],
  [-0.6, 2],
];
/** Two rows away from its point, a taller label would seem to name another town. */
const MAX_FAR_ROW_HEIGHT_M = 400;
/** The four corners at the crossing of two lines. */
const COORDINATE_DISPLACEMENTS: Coordinate[] = [
  [0.5, -0.5],
  [-0.5, -0.5],
  [0.5, 0.5],
  [-0.5, 0.5],
];

/** `x` and `y` are the center in meters; `width` and `height` are screen points. */
export interface PlacedLabel extends Point, Size {
  /** As displayed, and unique among the labels of one placement. */
  text: string;
  kind: PlacedLabelKind;
}

export interface LabelPlacementOptions {
  /** Screen points per meter. The labels also stay clear at every larger scale. */
  scale: number;
  /** Labels lie wholly inside this area, in meters. */
  bounds: Bounds;
  /** The drawn route, in meters. */
  route: readonly Point[];
  /** Photo pins and anything else to keep clear, in meters. */
  obstacles?: readonly Bounds[];
}

type Candidate = Pick<PlacedLabel, 'x' | 'y' | 'text' | 'kind'>;

/** Returns the crossings of the graticule, nearest to the focus first. */
function listCoordinateCandidates(
  map: MapContext,
  { focus }: MapView,
  bounds: Bounds,
): Candidate[] {
  const { meridians, parallels } = computeGraticule(map.origin, focus, bounds);
  const center = getBoundsCenter(focus);
  const getDistanceM = ({ x, y }: Point): number => Math.hypot(x - center.x, y - center.y);
  return parallels
    .flatMap((parallel) =>
      meridians.map((meridian): Candidate => ({
        x: meridian.position,
        y: parallel.position,
        text: `${formatAngle(parallel.degrees, 'NS')} ${formatAngle(meridian.degrees, 'EW')}`,
        kind: 'coordinate',
      })),
    )
    .sort((first, second) => getDistanceM(first) - getDistanceM(second));
}

/** Places the most important labels of `view` clear of each other, the route and the obstacles. */
export function placeMapLabels(
  map: MapContext,
  view: MapView,
  { scale, bounds, route, obstacles = [] }: LabelPlacementOptions,
): PlacedLabel[] {
  const routeCoordinates = route.map(({ x, y }): Coordinate => [x, y]);
  const occupiedAreas = [...obstacles];

  const isCrossedByRoute = (area: Bounds): boolean => {
    const { minX, minY, maxX, maxY } = expandBounds(area, ROUTE_CLEARANCE / scale);
    const box: BoundingBox = [minX, minY, maxX, maxY];
    return route.length > 0 && clipPolyline(routeCoordinates, box).length > 0;
  };
  const isAvailable = (area: Bounds): boolean =>
    containsBounds(bounds, area) &&
    !occupiedAreas.some((occupied) => isOverlapping(occupied, area)) &&
    !isCrossedByRoute(area);

  const placeCandidates = (
    candidates: readonly Candidate[],
    displacements: readonly Coordinate[],
    maxCount: number,
  ): PlacedLabel[] => {
    const labels: PlacedLabel[] = [];
    for (const { x, y, text, kind } of candidates) {
      if (labels.length >= maxCount) break;
      const width = estimateTextWidth(text, MAP_LABEL_STYLES[kind]);
      const height = MAP_LABEL_STYLES[kind].lineHeight;
      const widthM = width / scale;
      const heightM = height / scale;
      const area = displacements
        .filter(([, down]) => Math.abs(down) <= 1 || heightM <= MAX_FAR_ROW_HEIGHT_M)
        .map(([right, down]) => ({ x: x + right * widthM, y: y + down * heightM }))
        .map((center) => createBounds(center, widthM, heightM))
        .find(isAvailable);
      if (!area) continue;
      occupiedAreas.push(expandBounds(area, LABEL_CLEARANCE / scale));
      labels.push({ ...getBoundsCenter(area), width, height, text, kind });
    }
    return labels;
  };

  const screenArea = (bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY) * scale ** 2;
  const names = placeCandidates(
    view.labels.map((label) => ({ ...label, text: formatLabelText(label) })),
    NAME_DISPLACEMENTS,
    Math.min(MAX_NAME_COUNT, Math.ceil(screenArea / AREA_PER_LABEL)),
  );
  if (map.hasStreetDetail) return names;
  const crossings = listCoordinateCandidates(map, view, bounds);
  return [...names, ...placeCandidates(crossings, COORDINATE_DISPLACEMENTS, MAX_COORDINATE_COUNT)];
}
