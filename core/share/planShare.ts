import type { RoutePoint, TimeRange } from '@core/activity/types';
import { trimRouteEnds } from '@core/route/trim';
import type { StoryMedia } from '@core/story/input';

import { MAX_CLIP_DURATION_S, MAX_PHOTO_EDGE_PX } from './limits';
import { computeStoredSize, MediaQuota, type StoredSize } from './MediaQuota';

/** Estimates for the screen. The upload applies the quota again, to the actual sizes. */
const ESTIMATED_JPEG_BYTES_PER_PIXEL = 0.25;
const ESTIMATED_CLIP_BYTES_PER_S = 2_000_000;
const ESTIMATED_MANIFEST_BYTES = 100_000;

export interface ShareOptions {
  includesClips: boolean;
  isRouteEndsHidden: boolean;
}

export interface CandidateMedia extends StoryMedia {
  isMissing: boolean;
  /** Null for a photo, and for a clip whose original is not on the device. */
  clipSizeBytes: number | null;
}

export interface ShareCandidates {
  activity: TimeRange;
  route: RoutePoint[];
  media: CandidateMedia[];
}

export interface PlannedMedia extends StoryMedia {
  estimatedBytes: number;
}

export const OMISSION_REASONS = [
  'missing',
  'longClip',
  'hiddenClip',
  'oversizeClip',
  'oversizePhoto',
] as const;
export type OmissionReason = (typeof OMISSION_REASONS)[number];

export interface SharePlan {
  /** The only positions that the manifest may contain or derive from. */
  route: RoutePoint[];
  /** In upload order, which is also the order of priority for the quota. */
  media: PlannedMedia[];
  estimatedBytes: number;
  /** Clips that `includesClips` excludes are not counted. */
  omittedCounts: Record<OmissionReason, number>;
}

/** Seconds from the start of the activity. */
interface OffsetRange {
  startS: number;
  endS: number;
}

/** The duration is rounded because the photo library displays a clip of 60.4 s as 1:00. */
export function isLongClip({ durationS }: Pick<StoryMedia, 'durationS'>): boolean {
  return Math.round(durationS ?? 0) > MAX_CLIP_DURATION_S;
}

function getOffsetRange(route: readonly RoutePoint[], activity: TimeRange): OffsetRange | null {
  if (route.length === 0) return null;
  return {
    startS: (route[0].t - activity.start) / 1000,
    endS: (route[route.length - 1].t - activity.start) / 1000,
  };
}

function isInsideRange(media: StoryMedia, range: OffsetRange | null): boolean {
  const endS = media.offsetS + (media.durationS ?? 0);
  return range !== null && media.offsetS >= range.startS && endS <= range.endS;
}

function clampOffsetS(offsetS: number, range: OffsetRange | null): number {
  return range === null ? offsetS : Math.min(range.endS, Math.max(range.startS, offsetS));
}

function estimateStoredSize({
  width,
  height,
  durationS,
  clipSizeBytes,
}: CandidateMedia): StoredSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  const imageBytes = width * height * scale ** 2 * ESTIMATED_JPEG_BYTES_PER_PIXEL;
  const clipBytes = clipSizeBytes ?? (durationS ?? 0) * ESTIMATED_CLIP_BYTES_PER_S;
  return computeStoredSize(Math.round(imageBytes), Math.round(clipBytes));
}

/** Photos before clips; within each, the cover, the favorites, then time order. */
function comparePriority(left: StoryMedia, right: StoryMedia): number {
  return (
    Number(left.mediaType === 'video') - Number(right.mediaType === 'video') ||
    Number(right.isCover) - Number(left.isCover) ||
    Number(right.isFavorite) - Number(left.isFavorite) ||
    left.offsetS - right.offsetS
  );
}

/** Decides what a share contains, and counts what it omits for each reason. */
export function planShare(candidates: ShareCandidates, options: ShareOptions): SharePlan {
  const { includesClips, isRouteEndsHidden } = options;
  const route = isRouteEndsHidden ? trimRouteEnds(candidates.route) : candidates.route;
  const visibleRange = getOffsetRange(route, candidates.activity);
  const quota = new MediaQuota();
  const plan: SharePlan = {
    route,
    media: [],
    estimatedBytes: ESTIMATED_MANIFEST_BYTES,
    omittedCounts: { missing: 0, longClip: 0, hiddenClip: 0, oversizeClip: 0, oversizePhoto: 0 },
  };

  function findOmissionReason(media: CandidateMedia): OmissionReason | null {
    if (media.isMissing) return 'missing';
    if (media.mediaType === 'photo') return null;
    if (isLongClip(media)) return 'longClip';
    // A clip is uploaded unchanged, so it keeps its GPS tag.
    return isRouteEndsHidden && !isInsideRange(media, visibleRange) ? 'hiddenClip' : null;
  }

  const selectedMedia = candidates.media.filter(
    (media) => includesClips || media.mediaType === 'photo',
  );
  for (const media of selectedMedia.sort(comparePriority)) {
    const reason = findOmissionReason(media);
    const size = estimateStoredSize(media);
    if (reason !== null) {
      plan.omittedCounts[reason] += 1;
    } else if (!quota.reserve(size)) {
      plan.omittedCounts[media.mediaType === 'photo' ? 'oversizePhoto' : 'oversizeClip'] += 1;
    } else {
      const offsetS = isRouteEndsHidden ? clampOffsetS(media.offsetS, visibleRange) : media.offsetS;
      plan.media.push({ ...media, offsetS, estimatedBytes: size.byteCount });
      plan.estimatedBytes += size.byteCount;
    }
  }
  return plan;
}
