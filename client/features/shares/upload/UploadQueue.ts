import { AbortError } from '@/api/abort';
import type { Services } from '@/platform/Services';

import { putObject, type ShareCredentials } from '../shareApi';
import type { EncryptedObject } from './types';

export const MAX_CONCURRENT_UPLOADS = 3;

/**
 * Uploads a few objects at a time. `add` waits for a free slot, so the producer encrypts the next
 * object during the transfers but never runs further ahead, which bounds memory and disk use.
 */
export class UploadQueue {
  private readonly uploads = new Set<Promise<void>>();
  private readonly controller = new AbortController();
  private firstError: unknown = null;

  constructor(
    private readonly services: Services,
    private readonly credentials: ShareCredentials,
  ) {}

  /** Resolves once the upload has started. `onSent` receives each increase of the bytes sent. */
  async add(object: EncryptedObject, onSent: (byteCount: number) => void): Promise<void> {
    if (this.uploads.size >= MAX_CONCURRENT_UPLOADS) await Promise.race(this.uploads);
    this.throwIfFailed();
    const { objectId, bytes } = object;
    const fileUri = await this.services.files.writeTemporaryFile(objectId, bytes);
    const upload = this.uploadFile(objectId, fileUri, bytes.length, onSent)
      .catch((error: unknown) => this.abort(error))
      .finally(() => this.uploads.delete(upload));
    this.uploads.add(upload);
  }

  /** Cancels every transfer. The first `error` is the one that the queue throws from then on. */
  abort(error: unknown = new AbortError()): void {
    this.firstError ??= error;
    this.controller.abort();
  }

  throwIfFailed(): void {
    if (this.firstError !== null) throw this.firstError;
  }

  /** Resolves when no transfer is running and no staged file remains. */
  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.uploads);
  }

  private async uploadFile(
    objectId: string,
    fileUri: string,
    sizeBytes: number,
    onSent: (byteCount: number) => void,
  ): Promise<void> {
    let reportedBytes = 0;
    function reportProgress(sentBytes: number): void {
      const increase = Math.min(sentBytes, sizeBytes) - reportedBytes;
      if (increase <= 0) return;
      reportedBytes += increase;
      onSent(increase);
    }

    try {
      await putObject(this.services, this.credentials, {
        objectId,
        fileUri,
        signal: this.controller.signal,
        onProgress: reportProgress,
      });
      reportProgress(sizeBytes);
    } finally {
      await this.services.files.deleteFile(fileUri);
    }
  }
}
