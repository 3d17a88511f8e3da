import { TAG_BYTES } from './cipher';
import {
  CLIP_PART_BYTES,
  MAX_OBJECT_BYTES,
  MAX_SHARE_BYTES,
  MAX_SHARE_OBJECT_COUNT,
} from './limits';

/** What one photo or clip occupies on the server. */
export interface StoredSize {
  byteCount: number;
  objectCount: number;
}

/** `clipBytes` is 0 for a photo; for a clip, `imageBytes` is the size of its poster. */
export function computeStoredSize(imageBytes: number, clipBytes: number): StoredSize {
  const objectCount = 1 + Math.ceil(clipBytes / CLIP_PART_BYTES);
  return { byteCount: imageBytes + clipBytes + objectCount * TAG_BYTES, objectCount };
}

/** The server's limits, less one object of the maximum size for the manifest. */
export class MediaQuota {
  private remainingBytes = MAX_SHARE_BYTES - MAX_OBJECT_BYTES;
  private remainingObjectCount = MAX_SHARE_OBJECT_COUNT - 1;

  /** Returns false, and reserves nothing, when `size` does not fit. */
  reserve(size: StoredSize): boolean {
    if (size.byteCount > this.remainingBytes || size.objectCount > this.remainingObjectCount) {
      return false;
    }
    this.remainingBytes -= size.byteCount;
    this.remainingObjectCount -= size.objectCount;
    return true;
  }
}
