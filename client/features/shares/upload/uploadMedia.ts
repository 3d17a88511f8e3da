import type { FileStore, RandomAccessFile } from '@/platform/files/FileStore';
import type { Services } from '@/platform/Services';
import type { ManifestMedia, ObjectReference } from '@core/manifest/schema';
import { CLIP_PART_BYTES } from '@core/share/limits';
import { computeStoredSize, type MediaQuota } from '@core/share/MediaQuota';
import type { PlannedMedia } from '@core/share/planShare';

import type { ProgressTracker } from './ProgressTracker';
import { UnreadableMediaError, type ResizedImage, type ShareCipher } from './types';
import type { UploadQueue } from './UploadQueue';

export interface MediaUploadContext {
  services: Services;
  cipher: ShareCipher;
  resizeImage(sourceUri: string): Promise<ResizedImage>;
  queue: UploadQueue;
  quota: MediaQuota;
  progress: ProgressTracker;
}

interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

type ObjectSender = (plaintext: Uint8Array) => Promise<ObjectReference>;

async function readFromLibrary<Result>(read: Promise<Result>): Promise<Result> {
  try {
    return await read;
  } catch (error) {
    throw new UnreadableMediaError('reading an asset from the photo library failed', {
      cause: error,
    });
  }
}

/** Closes and deletes the file afterwards, also when `consume` fails. */
async function consumeTemporaryFile<Result>(
  files: FileStore,
  uri: string,
  consume: (file: RandomAccessFile) => Promise<Result>,
): Promise<Result> {
  let file: RandomAccessFile | undefined;
  try {
    file = await files.openFile(uri);
    return await consume(file);
  } finally {
    file?.close();
    await files.deleteFile(uri);
  }
}

async function encodeImage(context: MediaUploadContext, sourceUri: string): Promise<EncodedImage> {
  const { uri, width, height } = await readFromLibrary(context.resizeImage(sourceUri));
  const bytes = await consumeTemporaryFile(context.services.files, uri, (file) =>
    file.read(0, file.sizeBytes),
  );
  return { bytes, width, height };
}

async function encodePoster(context: MediaUploadContext, assetId: string): Promise<EncodedImage> {
  const { photos, files } = context.services;
  const frameUri = await readFromLibrary(photos.exportClipPoster(assetId));
  try {
    return await encodeImage(context, frameUri);
  } finally {
    await files.deleteFile(frameUri);
  }
}

/** Returns the function that sends the objects of `media`, or null when they exceed the quota. */
function reserveUpload(
  { cipher, queue, quota, progress }: MediaUploadContext,
  media: PlannedMedia,
  imageBytes: number,
  clipBytes: number,
): ObjectSender | null {
  const size = computeStoredSize(imageBytes, clipBytes);
  if (!quota.reserve(size)) {
    progress.skipItem(media.estimatedBytes);
    return null;
  }
  const onSent = progress.startItem(media.estimatedBytes, size.byteCount);
  return async (plaintext) => {
    const object = await cipher.encryptMedia(plaintext);
    await queue.add(object, onSent);
    return { objectId: object.objectId, nonceB64: object.nonceB64 };
  };
}

async function uploadPhoto(
  context: MediaUploadContext,
  media: PlannedMedia,
): Promise<ManifestMedia | null> {
  const imageUri = context.services.photos.getImageUri(media.id);
  const { bytes, width, height } = await encodeImage(context, imageUri);
  const sendObject = reserveUpload(context, media, bytes.length, 0);
  if (sendObject === null) return null;
  return { ...media, ...(await sendObject(bytes)), width, height, parts: [], poster: null };
}

async function uploadClip(
  context: MediaUploadContext,
  media: PlannedMedia,
): Promise<ManifestMedia | null> {
  const { photos, files } = context.services;
  const posterImage = await encodePoster(context, media.id);
  const clipUri = await readFromLibrary(photos.exportClip(media.id));

  return consumeTemporaryFile(files, clipUri, async (clip) => {
    if (clip.sizeBytes === 0) throw new UnreadableMediaError('exported clip has sizeBytes=0');
    const sendObject = reserveUpload(context, media, posterImage.bytes.length, clip.sizeBytes);
    if (sendObject === null) return null;

    const poster = await sendObject(posterImage.bytes);
    const references: ObjectReference[] = [];
    for (let offset = 0; offset < clip.sizeBytes; offset += CLIP_PART_BYTES) {
      references.push(await sendObject(await clip.read(offset, CLIP_PART_BYTES)));
    }
    const [firstPart, ...parts] = references;
    return { ...media, ...firstPart, parts, poster };
  });
}

/** Queues the objects of `media`. Returns its manifest entry, or null when it exceeds the quota. */
export function uploadMedia(
  context: MediaUploadContext,
  media: PlannedMedia,
): Promise<ManifestMedia | null> {
  return media.mediaType === 'photo' ? uploadPhoto(context, media) : uploadClip(context, media);
}
