import { AbortError } from '@/api/abort';
import { ApiConnectionError, ApiStatusError, ApiTimeoutError } from '@/api/errors';
import { ActivityNotFoundError } from '@/features/activities/errors';
import { ManifestSizeError } from '@core/manifest/errors';

import type { ShareFailure } from './share';
import { UnreadableMediaError } from './upload/types';

const FAILURES_BY_STATUS: Partial<Record<number, ShareFailure>> = {
  408: 'timeout',
  413: 'tooLarge',
  429: 'rateLimited',
  507: 'serverFull',
};

/** `device` covers every other local error, of which full storage is the usual one. */
export function classifyFailure(error: unknown): ShareFailure {
  if (error instanceof ApiStatusError) {
    return FAILURES_BY_STATUS[error.status] ?? (error.status >= 500 ? 'serverError' : 'rejected');
  }
  if (error instanceof AbortError) return 'stopped';
  if (error instanceof ApiTimeoutError) return 'timeout';
  if (error instanceof ApiConnectionError) return 'connection';
  if (error instanceof ManifestSizeError) return 'tooLarge';
  if (error instanceof UnreadableMediaError) return 'unreadableMedia';
  if (error instanceof ActivityNotFoundError) return 'activityMissing';
  return 'device';
}
