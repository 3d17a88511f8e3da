import { mapColors } from '@core/theme/colors';

import type { MapPathKind } from './types';

export interface StrokePaint {
  stroke: string;
  /** The smallest and largest width, in screen points. */
  widthRange: [min: number, max: number];
  /** The width on the ground, which applies within `widthRange`. */
  widthM?: number;
  /** In multiples of the width. */
  dashPattern?: number[];
  opacity?: number;
}

export type Paint = { fill: string } | StrokePaint;

/** The paint of each path, from bottom to top. */
export const PATH_PAINTS: readonly (Paint & { kind: MapPathKind })[] = [
  { kind: 'urban', fill: mapColors.urban },
  { kind: 'green', fill: mapColors.green },
  { kind: 'glaciers', fill: mapColors.glacier },
  { kind: 'streams', stroke: mapColors.waterway, widthRange: [0.8, 2], widthM: 3 },
  { kind: 'rivers', stroke: mapColors.waterway, widthRange: [1.6, 6], widthM: 15 },
  // The water covers the inner half of this stroke, and all of it between two bodies of water.
  { kind: 'shorelines', stroke: mapColors.shoreline, widthRange: [2, 2] },
  { kind: 'water', fill: mapColors.water },
  { kind: 'buildings', fill: mapColors.buildings },
  { kind: 'pistes', stroke: mapColors.piste, widthRange: [2, 9], widthM: 14, opacity: 0.5 },
  {
    kind: 'railways',
    stroke: mapColors.minorRoad,
    widthRange: [1, 2],
    widthM: 3,
    dashPattern: [6, 4],
  },
  {
    kind: 'trails',
    stroke: mapColors.trail,
    widthRange: [0.9, 1.8],
    widthM: 2,
    dashPattern: [2.5, 3],
  },
  { kind: 'minorRoads', stroke: mapColors.minorRoad, widthRange: [0.7, 6], widthM: 4.5 },
  { kind: 'majorRoads', stroke: mapColors.majorRoad, widthRange: [0.9, 8], widthM: 7 },
  { kind: 'highways', stroke: mapColors.majorRoad, widthRange: [1.3, 10], widthM: 10 },
  { kind: 'lifts', stroke: mapColors.lift, widthRange: [1, 1] },
];

export const NEARBY_ROUTE_PAINT: StrokePaint = {
  stroke: mapColors.minorRoad,
  widthRange: [1.2, 5],
  widthM: 6,
};

export const MAJOR_GRATICULE_PAINT: StrokePaint = {
  stroke: mapColors.label,
  widthRange: [1, 1],
  opacity: 0.2,
};

export const MINOR_GRATICULE_PAINT: StrokePaint = { ...MAJOR_GRATICULE_PAINT, opacity: 0.07 };
