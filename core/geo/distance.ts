import type { LatLon } from './types';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Wraps a longitude, or a difference of two longitudes, into -180..180. */
export function wrapLongitude(lon: number): number {
  if (lon > 180) return lon - 360;
  return lon < -180 ? lon + 360 : lon;
}

/** Equirectangular approximation, intended for the short distances within one workout. */
export function computeDistanceM(from: LatLon, to: LatLon): number {
  const northDegrees = to.lat - from.lat;
  const eastDegrees =
    wrapLongitude(to.lon - from.lon) * Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return Math.sqrt(northDegrees * northDegrees + eastDegrees * eastDegrees) * METERS_PER_DEGREE;
}
