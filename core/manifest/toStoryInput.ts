import type { StoryInput } from '@core/story/input';

import { decodeHeartRate, decodeRoute } from './columns';
import type { Manifest } from './schema';

/** The `id` of each media item is the `objectId` of its manifest entry. */
export function toStoryInput(manifest: Manifest): StoryInput {
  return {
    activity: manifest.activity,
    route: decodeRoute(manifest.route),
    heartRate: decodeHeartRate(manifest.heartRate),
    media: manifest.media.map(({ objectId, nonceB64, parts, poster, ...media }) => ({
      id: objectId,
      ...media,
    })),
    map: manifest.map,
  };
}
