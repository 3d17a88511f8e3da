import type { Bounds, LatLon, Point } from '@core/geo/types';

export const MAP_PATH_KINDS = [
  'urban',
  'green',
  'glaciers',
  'water',
  'shorelines',
  'buildings',
  'streams',
  'rivers',
  'trails',
  'pistes',
  'lifts',
  'railways',
  'minorRoads',
  'majorRoads',
  'highways',
] as const;
export type MapPathKind = (typeof MAP_PATH_KINDS)[number];

export interface MapLabel extends Point {
  text: string;
  kind: 'town' | 'locality' | 'peak';
}

/** One static map layer. Positions are meters in the projection of `StoryMap.origin`. */
export interface MapView {
  /** The area that the camera fits into the unobstructed part of the screen. */
  focus: Bounds;
  /** The area that has data: `focus` plus a margin for tall phones and wide windows. */
  bounds: Bounds;
  /** The length of one unit of the integer coordinates in `paths`. */
  pathUnitM: number;
  /** SVG path data. */
  paths: Partial<Record<MapPathKind, string>>;
  /** Label candidates, most important first. */
  labels: MapLabel[];
}

/** The clipped map of one story. It is plain JSON and is embedded in the share manifest. */
export interface StoryMap {
  origin: LatLon;
  wideView: MapView;
  routeView: MapView;
  /** Whether street maps contain most of the route. */
  hasStreetDetail: boolean;
  attribution: string;
}

/** What drawing a view needs to know about its map. */
export type MapContext = Pick<StoryMap, 'origin' | 'hasStreetDetail'>;
