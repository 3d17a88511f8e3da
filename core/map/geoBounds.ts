import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';

/** In degrees. `east` exceeds 180 when the area crosses the antimeridian. */
export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function getGeoCenter({ west, south, east, north }: GeoBounds): LatLon {
  return { lat: (south + north) / 2, lon: wrapLongitude((west + east) / 2) };
}

/** The width is measured through the center. */
export function measureGeoBounds(bounds: GeoBounds): { widthM: number; heightM: number } {
  const longitudeScale = Math.cos(getGeoCenter(bounds).lat * RADIANS_PER_DEGREE);
  return {
    widthM: (bounds.east - bounds.west) * METERS_PER_DEGREE * longitudeScale,
    heightM: (bounds.north - bounds.south) * METERS_PER_DEGREE,
  };
}
