import { readFileSync } from 'node:fs';

import type { ActivitySummary } from '@core/activity/types';
import type { ManifestContent } from '@core/manifest/encodeManifest';
import { openMapArchive, type MapArchive } from '@core/map/archive';
import { buildStoryMap } from '@core/map/buildStoryMap';
import type { StoryMap } from '@core/map/types';
import { cleanRoute } from '@core/route/cleanRoute';
import { computeTimerDurationS } from '@core/route/timer';
import { resolveTotals } from '@core/route/totals';

import * as itineraries from '../../../dev/fixtures/itineraries';
import { createWorkout, type Recording } from '../../../dev/fixtures/recording';
import { scheduleRecording } from '../../../dev/fixtures/schedule';

export interface MediaFixture {
  /** The moment, as a fraction of the workout. */
  fraction: number;
  width: number;
  height: number;
  /** The photo, or the poster frame of a clip. */
  imageBytes: Uint8Array;
  clipBytes?: Uint8Array;
  isCover?: boolean;
}

/** The plaintext of a share. */
export interface StoryFixture extends Omit<ManifestContent, 'media' | 'expiresAt'> {
  media: MediaFixture[];
}

const PHOTO_SIZES = {
  'autumn-ridge': [1400, 932],
  'mountain-trail': [1400, 1050],
  'storm-clouds': [1400, 931],
  'stream-portrait': [900, 1200],
  'summit-sunset': [1400, 933],
  'sea-sunset': [1400, 933],
  'dogs-portrait': [900, 1200],
  rooftops: [1400, 788],
  'snowy-peak': [1400, 788],
  'mountain-trail-clip-poster': [1280, 720],
};
type PhotoName = keyof typeof PHOTO_SIZES;

const DAY = Date.parse('2025-09-25');

export function buildPhoto(name: PhotoName, fraction: number): MediaFixture {
  const [width, height] = PHOTO_SIZES[name];
  return { fraction, width, height, imageBytes: readFileSync(`dev/fixtures/photos/${name}.jpg`) };
}

/** Six seconds of H.264. */
export function buildClip(fraction: number): MediaFixture {
  return {
    ...buildPhoto('mountain-trail-clip-poster', fraction),
    clipBytes: readFileSync('dev/fixtures/photos/mountain-trail-clip.mp4'),
  };
}

/** Spreads `count` photos evenly over the workout. */
export function buildPhotos(count: number): MediaFixture[] {
  const names = Object.keys(PHOTO_SIZES) as PhotoName[];
  return Array.from({ length: count }, (_, index) =>
    buildPhoto(names[index % names.length], (index + 1) / (count + 1)),
  );
}

function openBundledMap(name: string): Promise<MapArchive> {
  const bytes = readFileSync(`assets/maps/${name}.pmtiles`);
  return openMapArchive(name, {
    sizeBytes: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  });
}

async function buildMap(route: StoryFixture['route']): Promise<StoryMap | null> {
  if (route.length === 0) return null;
  return buildStoryMap(route, {
    streetMaps: [await openBundledMap('liechtenstein'), await openBundledMap('montevideo')],
    world: await openBundledMap('world'),
  });
}

async function buildStoryFixture(
  itinerary: itineraries.Itinerary,
  media: MediaFixture[],
  overrides: Partial<Recording> = {},
): Promise<StoryFixture> {
  const workout = createWorkout(scheduleRecording('viewer', itinerary, DAY, 7.2, overrides));
  const { sport, start, end, pauses, placeName, totals, heartRate } = workout;
  const summary: ActivitySummary = {
    ...totals,
    sport,
    start,
    end,
    pauses,
    placeName,
    utcOffsetMinutes: workout.utcOffsetMinutes ?? 0,
    durationS: computeTimerDurationS(workout, pauses),
  };
  const route = cleanRoute(workout.route, summary);
  const typical = {
    tempC: 12,
    condition: 'partlyCloudy',
    windKph: 17,
    attribution: 'Climate data for tests',
  } as const;
  return {
    activity: resolveTotals(summary, route, heartRate),
    route,
    heartRate,
    media,
    map: await buildMap(route),
    weather: route.length > 0 ? { recorded: null, typical } : null,
    units: 'km',
  };
}

/** "Punta Carretas", 07:12 in Montevideo on Thursday 25 September 2025. */
export function buildRunStory(media: MediaFixture[] = []): Promise<StoryFixture> {
  return buildStoryFixture(itineraries.montevideoRuns[0], media);
}

export function buildHikeStory(media: MediaFixture[] = []): Promise<StoryFixture> {
  return buildStoryFixture(itineraries.malbunHike, media);
}

export function buildSkiStory(media: MediaFixture[] = []): Promise<StoryFixture> {
  return buildStoryFixture(itineraries.skiDay, media);
}

/** Part of it is covered by bus, with the timer paused. */
export function buildRideStory(placeName: string): Promise<StoryFixture> {
  return buildStoryFixture(itineraries.busTransferRide, [], { placeName });
}

export function buildUnmappedStory(): Promise<StoryFixture> {
  return buildStoryFixture(itineraries.unmappedRuns[0], [], { placeName: null });
}

export function buildTreadmillStory(media: MediaFixture[] = []): Promise<StoryFixture> {
  return buildStoryFixture(itineraries.vaduzRuns[0], media, { isIndoor: true, placeName: null });
}
