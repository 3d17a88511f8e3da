import {
  computeDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';

/** Exceeds the number of columns around the equator, so that cell keys are unique. */
const ROW_STRIDE = 1_000_000;
/** Row and column offsets of the 3 x 3 neighborhood, the most likely cell first. */
const NEIGHBOR_OFFSETS = [0, -1, 1].flatMap((row) =>
  [0, -1, 1].map((column) => row * ROW_STRIDE + column),
);

/**
 * Returns a predicate that is true for a position within `radiusM` of a point of the non-empty
 * `route`. The points are hashed into cells at least `radiusM` wide, so a query reads nine cells.
 */
export function createProximityTest(
  route: readonly LatLon[],
  radiusM: number,
): (position: LatLon) => boolean {
  const cellHeight = radiusM / METERS_PER_DEGREE;
  const maxLatitude = route.reduce((max, { lat }) => Math.max(max, Math.abs(lat)), 0);
  const cellWidth =
    cellHeight / Math.cos(Math.min(90, maxLatitude + cellHeight) * RADIANS_PER_DEGREE);
  const originLon = route[0].lon;

  function getCellKey({ lat, lon }: LatLon): number {
    const column = Math.floor(wrapLongitude(lon - originLon) / cellWidth);
    return Math.floor(lat / cellHeight) * ROW_STRIDE + column;
  }

  const cells = new Map<number, LatLon[]>();
  for (const point of route) {
    const key = getCellKey(point);
    const cell = cells.get(key);
    if (cell) cell.push(point);
    else cells.set(key, [point]);
  }

  return (position) => {
    const key = getCellKey(position);
    return NEIGHBOR_OFFSETS.some((offset) =>
      cells.get(key + offset)?.some((point) => computeDistanceM(position, point) <= radiusM),
    );
  };
}
