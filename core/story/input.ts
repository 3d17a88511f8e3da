import type { ActivitySummary, HrSample, MediaType, RoutePoint } from '@core/activity/types';
import type { StoryMap } from '@core/map/types';

/** An activity with its final totals, which stay true when a share omits the ends of the route. */
export interface StoryActivity extends ActivitySummary {
  movingDurationS: number;
}

export interface StoryMedia {
  /** The asset id on the phone and the object id in the viewer. */
  id: string;
  mediaType: MediaType;
  /** Seconds from `start`, pauses included. */
  offsetS: number;
  width: number;
  height: number;
  /** Null for a photo. */
  durationS: number | null;
  isCover: boolean;
  isFavorite: boolean;
}

/** Everything that `buildStory` needs. The phone reads it from storage, the viewer from a manifest. */
export interface StoryInput {
  activity: StoryActivity;
  /** The output of `cleanRoute`; empty for a numbers-only story. */
  route: RoutePoint[];
  heartRate: HrSample[];
  media: StoryMedia[];
  map: StoryMap | null;
}
