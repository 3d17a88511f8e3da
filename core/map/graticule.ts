import { METERS_PER_DEGREE, wrapLongitude } from '@core/geo/distance';
import { createProjection } from '@core/geo/projection';
import type { Bounds, LatLon, Point } from '@core/geo/types';

import { encodeSubpath } from './pathData';
import { getLongerSide } from './rectangles';

const ARCSECONDS_PER_DEGREE = 3600;
/** In arcseconds. Each divides a full circle, so the lines are regular across the antimeridian. */
const STEPS = [1, 2, 5, 10, 15, 30]
  .flatMap((count) => [count, count * 60, count * ARCSECONDS_PER_DEGREE])
  .sort((first, second) => first - second);
/** The smallest distance between two lines, as a fraction of the focus. */
const MIN_SPACING = 0.36;
export const MINOR_DIVISION_COUNT = 4;

export interface GraticuleLine {
  /** The x of a meridian or the y of a parallel, in meters. */
  position: number;
  degrees: number;
}

export interface Graticule {
  meridians: GraticuleLine[];
  parallels: GraticuleLine[];
}

function chooseStepDegrees(minStepDegrees: number): number {
  const step = STEPS.find((arcseconds) => arcseconds >= minStepDegrees * ARCSECONDS_PER_DEGREE);
  return (step ?? STEPS[STEPS.length - 1]) / ARCSECONDS_PER_DEGREE;
}

function listMultiples(min: number, max: number, step: number): number[] {
  const first = Math.ceil(min / step);
  const count = Math.floor(max / step) - first + 1;
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}

/** Returns the lines inside `bounds`, `divisionCount` of them to each round step of degrees. */
export function computeGraticule(
  origin: LatLon,
  focus: Bounds,
  bounds: Bounds,
  divisionCount = 1,
): Graticule {
  const { project, unproject } = createProjection(origin);
  const metersPerLongitude = project({ lat: origin.lat, lon: origin.lon + 1 }).x;
  const minSpacingM = getLongerSide(focus) * MIN_SPACING;
  const longitudes = listMultiples(
    origin.lon + bounds.minX / metersPerLongitude,
    origin.lon + bounds.maxX / metersPerLongitude,
    chooseStepDegrees(minSpacingM / metersPerLongitude) / divisionCount,
  );
  const latitudes = listMultiples(
    unproject({ x: 0, y: bounds.maxY }).lat,
    unproject({ x: 0, y: bounds.minY }).lat,
    chooseStepDegrees(minSpacingM / METERS_PER_DEGREE) / divisionCount,
  );
  return {
    meridians: longitudes.map((lon) => ({
      position: (lon - origin.lon) * metersPerLongitude,
      degrees: wrapLongitude(lon),
    })),
    parallels: latitudes.map((lat) => ({
      position: project({ lat, lon: origin.lon }).y,
      degrees: lat,
    })),
  };
}

export function encodeGraticule(
  { meridians, parallels }: Graticule,
  { minX, minY, maxX, maxY }: Bounds,
  pathUnitM: number,
): string {
  const encodeLine = (from: Point, to: Point): string =>
    encodeSubpath(
      [
        [from.x, from.y],
        [to.x, to.y],
      ],
      1 / pathUnitM,
    );
  return [
    ...meridians.map(({ position: x }) => encodeLine({ x, y: minY }, { x, y: maxY })),
    ...parallels.map(({ position: y }) => encodeLine({ x: minX, y }, { x: maxX, y })),
  ].join('');
}

/** Formats 40.5 on the axis 'NS' as 40°30′N. Seconds appear only when they are not zero. */
export function formatAngle(degrees: number, axis: 'NS' | 'EW'): string {
  const arcseconds = Math.round(Math.abs(degrees) * ARCSECONDS_PER_DEGREE);
  const padDigits = (value: number): string => String(value % 60).padStart(2, '0');
  const minutes = `${padDigits(Math.floor(arcseconds / 60))}′`;
  const seconds = arcseconds % 60 === 0 ? '' : `${padDigits(arcseconds)}″`;
  const hemisphere = axis[degrees < 0 ? 1 : 0];
  return `${Math.floor(arcseconds / ARCSECONDS_PER_DEGREE)}°${minutes}${seconds}${hemisphere}`;
}
