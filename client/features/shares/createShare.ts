import { rejectOnAbort } from '@/api/abort';
import { isTransientError } from '@/api/errors';
import type { Services } from '@/platform/Services';
import { buildViewerUrl } from '@core/share/link';

import { classifyFailure } from './classifyFailure';
import { prepareShare } from './prepareShare';
import { discardShare } from './removeShares';
import { cleanUpFailedShare } from './revokeShare';
import { getRunningUploads } from './RunningUploads';
import {
  toFailedShare,
  type ActiveShare,
  type FailedShare,
  type Share,
  type UnfinishedShare,
} from './share';
import {
  postFinalize,
  postShare,
  putPreview,
  type ShareContents,
  type ShareCredentials,
} from './shareApi';
import { saveShareSecrets } from './shareSecrets';
import { saveShare } from './shareStore';
import { createShareCipher, generateId } from './upload/createShareCipher';
import { resizeImage } from './upload/resizeImage';
import { uploadObjects } from './upload/uploadObjects';

export const MAX_FINALIZE_ATTEMPTS = 3;
const FINALIZE_RETRY_DELAY_MS = 500;

/** A failed share is itself a valid request, which repeats it with the same options. */
export type ShareRequest = Pick<
  Share,
  | 'activityId'
  | 'activity'
  | 'outlinePath'
  | 'recipientLabel'
  | 'includesClips'
  | 'isRouteEndsHidden'
>;

/** Finalizing is idempotent, so a lost response does not cost the whole upload. */
async function finalizeShare(
  services: Services,
  credentials: ShareCredentials,
  contents: ShareContents,
  signal: AbortSignal,
): Promise<void> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      await postFinalize(services, credentials, contents, signal);
      return;
    } catch (error) {
      if (attempt === MAX_FINALIZE_ATTEMPTS || !isTransientError(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, FINALIZE_RETRY_DELAY_MS));
    }
  }
}

async function uploadShare(
  services: Services,
  preparingShare: UnfinishedShare,
  signal: AbortSignal,
): Promise<ActiveShare | FailedShare> {
  let share = preparingShare;
  try {
    const preparation = prepareShare(services, share, signal);
    const { card, plan, story } = await rejectOnAbort(preparation, signal);
    const cipher = await createShareCipher();
    const { id: serverId, ownerSecret, expiresAt } = await postShare(services, signal);
    const credentials = { id: serverId, ownerSecret };

    // Stored before the first PUT, so that a later launch can delete whatever was uploaded.
    await saveShareSecrets(services, share.id, { ownerSecret, keyB64: cipher.keyB64 });
    share = { ...share, state: 'uploading', serverId };
    await saveShare(services, share);

    await putPreview(services, credentials, card, signal);
    const upload = uploadObjects(services, {
      credentials,
      cipher,
      resizeImage,
      plan,
      story: { ...story, expiresAt },
      signal,
      onProgress: (progress) => getRunningUploads(services).setProgress(share.id, progress),
    });
    // A download from iCloud cannot be cancelled, and Stop must not wait for it.
    const { contents, skippedMediaCount } = await rejectOnAbort(upload, signal);
    await finalizeShare(services, credentials, contents, signal);

    const url = buildViewerUrl(services.api.baseUrl, serverId);
    const activeShare: ActiveShare = {
      ...share,
      state: 'active',
      url,
      expiresAt,
      viewCount: 0,
      skippedMediaCount,
      revocation: null,
    };
    await saveShare(services, activeShare);
    return activeShare;
  } catch (error) {
    const failedShare = toFailedShare(share, classifyFailure(error));
    await saveShare(services, failedShare);
    await cleanUpFailedShare(services, failedShare);
    return failedShare;
  }
}

/**
 * Creates a share with a new id, key and nonces; for a retry it takes the place of `replacedShare`.
 * A failure is a result. It rejects only when the share's own record cannot be stored.
 */
export async function createShare(
  services: Services,
  request: ShareRequest,
  replacedShare?: FailedShare,
): Promise<ActiveShare | FailedShare> {
  const id = await generateId();
  const share: UnfinishedShare = { ...request, id, state: 'preparing', createdAt: Date.now() };
  return getRunningUploads(services).run(id, async (signal) => {
    await saveShare(services, share);
    const [result] = await Promise.all([
      uploadShare(services, share, signal),
      replacedShare && discardShare(services, replacedShare),
    ]);
    return result;
  });
}
