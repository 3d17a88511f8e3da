import type { SharePlan } from '@core/share/planShare';

import type { UploadProgress } from './types';

/** Sums the progress of concurrent transfers. */
export class ProgressTracker {
  private progress: UploadProgress;

  constructor(
    private readonly plan: SharePlan,
    private readonly onProgress: (progress: UploadProgress) => void,
  ) {
    this.progress = {
      sentBytes: 0,
      totalBytes: plan.estimatedBytes,
      completedItemCount: 0,
      itemCount: plan.media.length + 1,
    };
    onProgress(this.progress);
  }

  /** Corrects the total. Returns the callback for the bytes sent of that item. */
  startItem(estimatedBytes: number, actualBytes: number): (byteCount: number) => void {
    let remainingBytes = actualBytes;
    this.update({ totalBytes: this.progress.totalBytes - estimatedBytes + actualBytes });
    return (byteCount) => {
      remainingBytes -= byteCount;
      this.update({
        sentBytes: this.progress.sentBytes + byteCount,
        completedItemCount: this.progress.completedItemCount + (remainingBytes === 0 ? 1 : 0),
      });
    };
  }

  startManifest(actualBytes: number): (byteCount: number) => void {
    const mediaBytes = this.plan.media.reduce((sum, media) => sum + media.estimatedBytes, 0);
    return this.startItem(this.plan.estimatedBytes - mediaBytes, actualBytes);
  }

  skipItem(estimatedBytes: number): void {
    this.update({
      totalBytes: this.progress.totalBytes - estimatedBytes,
      itemCount: this.progress.itemCount - 1,
    });
  }

  private update(changes: Partial<UploadProgress>): void {
    this.progress = { ...this.progress, ...changes };
    this.onProgress(this.progress);
  }
}
