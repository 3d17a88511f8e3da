import { type BoundingBox, clipPolygon, clipPolyline } from 'lineclip';

import { computeBounds } from '@core/geo/bounds';
import type { Bounds, Point } from '@core/geo/types';
import { simplifyToIndices } from '@core/route/simplify';

import { getPathKind, PATH_LAYER_NAMES, type PathLayerName, POLYGON_TYPE } from './featureKinds';
import { type Coordinate, encodeSubpath } from './pathData';
import { containsBounds, expandBounds, getLongerSide, isOverlapping } from './rectangles';
import type { TilePatch } from './tilePatches';
import type { MapPathKind, MapView } from './types';

/** In path units. */
const SIMPLIFICATION_TOLERANCE = 1.5;
/** Fills reach this many path units past their patch, so that no seam opens between two patches. */
const FILL_OVERLAP = 2;
/** Smaller rings, in path units, are less than a point wide on screen. */
const MIN_RING_SIZE = 7;
const MAX_UNSIMPLIFIED_POINT_COUNT = 5;

export interface PathOptions {
  pathUnitM: number;
  omittedKinds: ReadonlySet<MapPathKind>;
}

function toBoundingBox({ minX, minY, maxX, maxY }: Bounds): BoundingBox {
  return [minX, minY, maxX, maxY];
}

function simplifyPoints(points: readonly Point[], tolerance: number): Coordinate[] {
  if (points.length <= MAX_UNSIMPLIFIED_POINT_COUNT) return points.map(({ x, y }) => [x, y]);
  return simplifyToIndices(points, { tolerance }).map((index) => [
    points[index].x,
    points[index].y,
  ]);
}

/** Clips and simplifies in the tile's own units, so that only the remaining points are mapped. */
function appendLayerPaths(
  paths: MapView['paths'],
  { tile, tileBounds, area }: TilePatch,
  layerName: PathLayerName,
  { pathUnitM, omittedKinds }: PathOptions,
): void {
  const layer = tile.layers[layerName];
  const tileUnitM = (tileBounds.maxX - tileBounds.minX) / layer.extent;
  const scale = tileUnitM / pathUnitM;
  const offsetX = tileBounds.minX / pathUnitM;
  const offsetY = tileBounds.minY / pathUnitM;
  const tolerance = SIMPLIFICATION_TOLERANCE / scale;
  const lineArea = {
    minX: (area.minX - tileBounds.minX) / tileUnitM,
    minY: (area.minY - tileBounds.minY) / tileUnitM,
    maxX: (area.maxX - tileBounds.minX) / tileUnitM,
    maxY: (area.maxY - tileBounds.minY) / tileUnitM,
  };
  const fillArea = expandBounds(lineArea, FILL_OVERLAP / scale);

  const appendSubpath = (kind: MapPathKind, coordinates: readonly Coordinate[]): void => {
    if (coordinates.length < 2) return;
    paths[kind] = (paths[kind] ?? '') + encodeSubpath(coordinates, scale, offsetX, offsetY);
  };
  const appendLine = (kind: MapPathKind, coordinates: Coordinate[], bounds: Bounds): void => {
    if (containsBounds(lineArea, bounds)) return appendSubpath(kind, coordinates);
    for (const part of clipPolyline(coordinates, toBoundingBox(lineArea))) {
      appendSubpath(kind, part);
    }
  };
  const appendRing = (kind: MapPathKind, coordinates: Coordinate[], bounds: Bounds): void => {
    const isInside = containsBounds(fillArea, bounds);
    appendSubpath(kind, isInside ? coordinates : clipPolygon(coordinates, toBoundingBox(fillArea)));
    // A clipped ring runs along the edges of its patch, so the shore is a path of its own.
    if (kind === 'water') appendLine('shorelines', coordinates, bounds);
  };

  for (let index = 0; index < layer.length; index++) {
    const feature = layer.feature(index);
    const kind = getPathKind(layerName, feature);
    if (!kind || omittedKinds.has(kind)) continue;
    const isPolygon = feature.type === POLYGON_TYPE;
    for (const points of feature.loadGeometry()) {
      const bounds = computeBounds(points);
      if (!isOverlapping(bounds, fillArea)) continue;
      if (!isPolygon) appendLine(kind, simplifyPoints(points, tolerance), bounds);
      else if (getLongerSide(bounds) * scale >= MIN_RING_SIZE) {
        appendRing(kind, simplifyPoints(points, tolerance), bounds);
      }
    }
  }
}

/** Appends the features of `patch` to the SVG path data in `paths`. */
export function appendPatchPaths(
  paths: MapView['paths'],
  patch: TilePatch,
  options: PathOptions,
): void {
  for (const layerName of PATH_LAYER_NAMES) {
    const isOmitted = layerName === 'buildings' && options.omittedKinds.has('buildings');
    if (layerName in patch.tile.layers && !isOmitted) {
      appendLayerPaths(paths, patch, layerName, options);
    }
  }
}
