import type { VectorTileFeature } from '@mapbox/vector-tile';

import type { MapPathKind } from './types';

const LINE_TYPE = 2;
export const POLYGON_TYPE = 3;

export const PATH_LAYER_NAMES = ['landuse', 'water', 'buildings', 'roads'] as const;
export type PathLayerName = (typeof PATH_LAYER_NAMES)[number];

/** Maps a feature's `kind` in the Protomaps v4 schema to the path that draws it. */
type KindTable = ReadonlyMap<unknown, MapPathKind>;

function createKindTable(sourceKinds: Partial<Record<MapPathKind, string[]>>): KindTable {
  const entries = Object.entries(sourceKinds) as [MapPathKind, string[]][];
  return new Map(entries.flatMap(([pathKind, kinds]) => kinds.map((kind) => [kind, pathKind])));
}

const AREA_KINDS: Partial<Record<PathLayerName, KindTable>> = {
  landuse: createKindTable({
    urban: ['urban_area', 'residential', 'commercial', 'industrial'],
    green: [
      ...['forest', 'wood', 'scrub', 'park', 'garden', 'grass', 'cemetery'],
      ...['golf_course', 'recreation_ground', 'village_green', 'pitch'],
    ],
    glaciers: ['glacier'],
  }),
  water: createKindTable({
    water: ['ocean', 'lake', 'water', 'river', 'canal', 'basin', 'reservoir', 'dock'],
  }),
  buildings: createKindTable({ buildings: ['building'] }),
};

const LINE_KINDS: Partial<Record<PathLayerName, KindTable>> = {
  water: createKindTable({ rivers: ['river', 'canal'], streams: ['stream'] }),
  roads: createKindTable({
    highways: ['highway'],
    majorRoads: ['major_road'],
    minorRoads: ['minor_road', 'other'],
    trails: ['path'],
    railways: ['rail'],
    pistes: ['piste'],
    lifts: ['aerialway'],
  }),
};

/** Values of `kind_detail` that only repeat the street beside them, or lie indoors or underground. */
const OMITTED_DETAILS = new Set<unknown>(['sidewalk', 'crossing', 'corridor', 'subway']);

/** Returns the path that draws `feature`, if any does. */
export function getPathKind(
  layerName: PathLayerName,
  { type, properties }: VectorTileFeature,
): MapPathKind | undefined {
  if (OMITTED_DETAILS.has(properties.kind_detail)) return undefined;
  if (type === POLYGON_TYPE) return AREA_KINDS[layerName]?.get(properties.kind);
  return type === LINE_TYPE ? LINE_KINDS[layerName]?.get(properties.kind) : undefined;
}
