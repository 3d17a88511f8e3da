import * as z from 'zod/mini';

import { SPORTS } from '@core/activity/types';
import { UNIT_SYSTEMS } from '@core/format/units';
import { MAP_PATH_KINDS } from '@core/map/types';
import { ID_PATTERN } from '@core/share/link';
import { storyWeatherSchema } from '@core/weather/schema';

/** Increase it for any change that a reader of the previous version would reject or misread. */
export const MANIFEST_VERSION = 1;

const nullableNumber = z.nullable(z.number());
const timeRangeShape = { start: z.number(), end: z.number() };

const activitySchema = z.object({
  ...timeRangeShape,
  sport: z.enum(SPORTS),
  utcOffsetMinutes: z.number(),
  pauses: z.array(z.object(timeRangeShape)),
  durationS: z.number(),
  movingDurationS: z.number(),
  placeName: z.nullable(z.string()),
  distanceM: nullableNumber,
  ascentM: nullableNumber,
  avgHrBpm: nullableNumber,
  maxHrBpm: nullableNumber,
});

function hasEqualLengths(columns: Record<string, unknown[]>): boolean {
  return new Set(Object.values(columns).map((column) => column.length)).size === 1;
}

const routeSchema = z
  .object({
    t: z.array(z.number()),
    lat: z.array(z.number()),
    lon: z.array(z.number()),
    altM: z.array(nullableNumber),
    speedMps: z.array(nullableNumber),
  })
  .check(z.refine(hasEqualLengths));

const heartRateSchema = z
  .object({ t: z.array(z.number()), bpm: z.array(z.number()) })
  .check(z.refine(hasEqualLengths));

const boundsSchema = z.object({
  minX: z.number(),
  minY: z.number(),
  maxX: z.number(),
  maxY: z.number(),
});

const mapViewSchema = z.object({
  focus: boundsSchema,
  bounds: boundsSchema,
  pathUnitM: z.number(),
  paths: z.partialRecord(z.enum(MAP_PATH_KINDS), z.string()),
  labels: z.array(
    z.object({
      x: z.number(),
      y: z.number(),
      text: z.string(),
      kind: z.enum(['town', 'locality', 'peak']),
    }),
  ),
});

const mapSchema = z.object({
  origin: z.object({ lat: z.number(), lon: z.number() }),
  wideView: mapViewSchema,
  routeView: mapViewSchema,
  hasStreetDetail: z.boolean(),
  attribution: z.string(),
});

const objectReferenceShape = {
  objectId: z.string().check(z.regex(ID_PATTERN)),
  /** 96 bits in base64url. */
  nonceB64: z.string().check(z.regex(/^[\w-]{16}$/)),
};
const objectReferenceSchema = z.object(objectReferenceShape);

const mediaSchema = z.object({
  ...objectReferenceShape,
  mediaType: z.enum(['photo', 'video']),
  offsetS: z.number(),
  width: z.number(),
  height: z.number(),
  durationS: nullableNumber,
  isCover: z.boolean(),
  isFavorite: z.boolean(),
  /** The objects of a clip that follow `objectId`, in order. Empty for a photo. */
  parts: z.array(objectReferenceSchema),
  /** A JPEG frame of a clip. Null for a photo. */
  poster: z.nullable(objectReferenceSchema),
});

/** Parsing strips unknown keys, so this schema is also the allowlist of what leaves the phone. */
export const manifestSchema = z.object({
  version: z.literal(MANIFEST_VERSION),
  expiresAt: z.number(),
  /** The sender's units, which the viewer starts with. */
  units: z.enum(UNIT_SYSTEMS),
  activity: activitySchema,
  route: routeSchema,
  heartRate: heartRateSchema,
  weather: z.nullable(storyWeatherSchema),
  map: z.nullable(mapSchema),
  media: z.array(mediaSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestMedia = z.infer<typeof mediaSchema>;
export type ObjectReference = z.infer<typeof objectReferenceSchema>;
