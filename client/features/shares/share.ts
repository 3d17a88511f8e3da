import { z } from 'zod/mini';

import { SPORTS, type Timestamp } from '@core/activity/types';

export const MAX_RECIPIENT_LABEL_LENGTH = 60;

export const SHARE_FAILURES = [
  'connection',
  'timeout',
  'serverError',
  'rateLimited',
  'tooLarge',
  'serverFull',
  'rejected',
  'unreadableMedia',
  'activityMissing',
  'device',
  'stopped',
  'interrupted',
] as const;
export type ShareFailure = (typeof SHARE_FAILURES)[number];

const detailsShape = {
  /** Local only. A share exists before the server has assigned its `serverId`. */
  id: z.string(),
  activityId: z.string(),
  /** A copy for the list, which outlives the workout and the cache. */
  activity: z.object({
    sport: z.enum(SPORTS),
    start: z.number(),
    utcOffsetMinutes: z.number(),
    placeName: z.nullable(z.string()),
  }),
  outlinePath: z.string(),
  recipientLabel: z.nullable(z.string()),
  includesClips: z.boolean(),
  isRouteEndsHidden: z.boolean(),
  createdAt: z.number(),
};

/**
 * preparing -> uploading -> active -> revoked | expired
 *     \------------\-> failed
 *
 * Each transition is one write of one record, so the app can be killed between any two of them.
 */
export const shareSchema = z.discriminatedUnion('state', [
  z.object({ ...detailsShape, state: z.literal('preparing') }),
  z.object({ ...detailsShape, state: z.literal('uploading'), serverId: z.string() }),
  z.object({
    ...detailsShape,
    state: z.literal('active'),
    serverId: z.string(),
    /** The link without its key. */
    url: z.string(),
    expiresAt: z.number(),
    viewCount: z.number(),
    /** Media that was planned but exceeded the quota once its actual size was known. */
    skippedMediaCount: z.number(),
    /** `pending`: DELETE is unconfirmed and will be repeated. `rejected`: the server refused it. */
    revocation: z.nullable(z.enum(['pending', 'rejected'])),
  }),
  z.object({
    ...detailsShape,
    state: z.literal('failed'),
    failure: z.enum(SHARE_FAILURES),
    /** Non-null until the server has confirmed the DELETE of the partial upload. */
    serverId: z.nullable(z.string()),
    /** A dismissed share is not listed. Its record remains only for the pending DELETE. */
    isDismissed: z.boolean(),
  }),
  z.object({ ...detailsShape, state: z.enum(['revoked', 'expired']), endedAt: z.number() }),
]);

export type Share = z.infer<typeof shareSchema>;
export type UnfinishedShare = Extract<Share, { state: 'preparing' | 'uploading' }>;
export type ActiveShare = Extract<Share, { state: 'active' }>;
export type FailedShare = Extract<Share, { state: 'failed' }>;
export type EndedShare = Extract<Share, { endedAt: number }>;

export function isUnfinished(share: Share): share is UnfinishedShare {
  return share.state === 'preparing' || share.state === 'uploading';
}

export function isEnded(share: Share): share is EndedShare {
  return share.state === 'revoked' || share.state === 'expired';
}

export function toFailedShare(share: UnfinishedShare, failure: ShareFailure): FailedShare {
  const serverId = share.state === 'uploading' ? share.serverId : null;
  return { ...share, state: 'failed', failure, serverId, isDismissed: false };
}

/** The state of a share that the server no longer has at `now`. */
export function toEndedShare(share: ActiveShare, now: Timestamp): EndedShare {
  const state = now < share.expiresAt ? 'revoked' : 'expired';
  return { ...share, state, endedAt: Math.min(now, share.expiresAt) };
}

/** For display only: a wrong device clock must not cost the secret of a link that still works. */
export function applyExpiry(share: Share, now: Timestamp): Share {
  return share.state === 'active' && now >= share.expiresAt ? toEndedShare(share, now) : share;
}
