import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, wrapLongitude } from './distance';
import type { LatLon, Point } from './types';

/** Mercator diverges at the poles, so latitudes are clamped to this magnitude. */
const MAX_LATITUDE = 89.9;

/** Web Mercator, translated and scaled so that `origin` is (0, 0) and one unit there is a meter. */
export interface Projection {
  origin: LatLon;
  project(position: LatLon): Point;
  unproject(point: Point): LatLon;
}

function clampLatitude(lat: number): number {
  return Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
}

function toMercatorY(lat: number): number {
  return Math.atanh(Math.sin(clampLatitude(lat) * RADIANS_PER_DEGREE));
}

export function createProjection(origin: LatLon): Projection {
  const metersPerRadian = EARTH_RADIUS_M * Math.cos(clampLatitude(origin.lat) * RADIANS_PER_DEGREE);
  const metersPerDegree = metersPerRadian * RADIANS_PER_DEGREE;
  const originY = toMercatorY(origin.lat);
  return {
    origin,
    project: ({ lat, lon }) => ({
      x: wrapLongitude(lon - origin.lon) * metersPerDegree,
      y: (originY - toMercatorY(lat)) * metersPerRadian,
    }),
    unproject: ({ x, y }) => ({
      lat: Math.asin(Math.tanh(originY - y / metersPerRadian)) / RADIANS_PER_DEGREE,
      lon: wrapLongitude(origin.lon + x / metersPerDegree),
    }),
  };
}

/** Returns the center of the bounding box of non-empty `positions`, across the antimeridian too. */
export function computeCenter(positions: readonly LatLon[]): LatLon {
  const first = positions[0];
  let south = first.lat;
  let north = first.lat;
  let westOffset = 0;
  let eastOffset = 0;
  for (const { lat, lon } of positions) {
    const offset = wrapLongitude(lon - first.lon);
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (offset < westOffset) westOffset = offset;
    if (offset > eastOffset) eastOffset = offset;
  }
  return {
    lat: (south + north) / 2,
    lon: wrapLongitude(first.lon + (westOffset + eastOffset) / 2),
  };
}
