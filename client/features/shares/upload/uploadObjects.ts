import { throwIfAborted } from '@/api/abort';
import type { Services } from '@/platform/Services';
import { buildManifest, encodeManifest, type ManifestContent } from '@core/manifest/encodeManifest';
import type { ManifestMedia } from '@core/manifest/schema';
import { MediaQuota } from '@core/share/MediaQuota';
import type { SharePlan } from '@core/share/planShare';

import type { ShareContents, ShareCredentials } from '../shareApi';
import { ProgressTracker } from './ProgressTracker';
import type { UploadProgress } from './types';
import { uploadMedia, type MediaUploadContext } from './uploadMedia';
import { UploadQueue } from './UploadQueue';

export interface UploadJob extends Pick<MediaUploadContext, 'cipher' | 'resizeImage'> {
  credentials: ShareCredentials;
  plan: SharePlan;
  story: Omit<ManifestContent, 'route' | 'media'>;
  signal: AbortSignal;
  onProgress(progress: UploadProgress): void;
}

export interface UploadResult {
  contents: ShareContents;
  skippedMediaCount: number;
}

function listObjectIds({ objectId, parts, poster }: ManifestMedia): string[] {
  return [objectId, ...parts.map((part) => part.objectId), ...(poster ? [poster.objectId] : [])];
}

async function queueObjects(
  context: MediaUploadContext,
  { plan, story }: UploadJob,
): Promise<UploadResult> {
  const media: ManifestMedia[] = [];
  // One item at a time, because the manipulator decodes a photo at its full size.
  for (const plannedMedia of plan.media) {
    context.queue.throwIfFailed();
    const entry = await uploadMedia(context, plannedMedia);
    if (entry !== null) media.push(entry);
  }
  media.sort((left, right) => left.offsetS - right.offsetS);

  const manifest = buildManifest({ ...story, route: plan.route, media });
  const manifestObject = await context.cipher.encryptManifest(encodeManifest(manifest));
  await context.queue.add(
    manifestObject,
    context.progress.startManifest(manifestObject.bytes.length),
  );
  return {
    contents: {
      manifestObjectId: manifestObject.objectId,
      mediaObjectIds: media.flatMap(listObjectIds),
    },
    skippedMediaCount: plan.media.length - media.length,
  };
}

/** Encrypts and uploads the media and then the manifest. No temporary file outlives the call. */
export async function uploadObjects(services: Services, job: UploadJob): Promise<UploadResult> {
  throwIfAborted(job.signal);
  const queue = new UploadQueue(services, job.credentials);
  const abortQueue = (): void => queue.abort();
  job.signal.addEventListener('abort', abortQueue);
  const context: MediaUploadContext = {
    services,
    cipher: job.cipher,
    resizeImage: job.resizeImage,
    queue,
    quota: new MediaQuota(),
    progress: new ProgressTracker(job.plan, job.onProgress),
  };

  try {
    const result = await queueObjects(context, job);
    await queue.waitUntilIdle();
    queue.throwIfFailed();
    return result;
  } finally {
    queue.abort();
    await queue.waitUntilIdle();
    job.signal.removeEventListener('abort', abortQueue);
  }
}
