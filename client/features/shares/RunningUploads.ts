import { defineSingleton } from '@/platform/Services';

import type { UploadProgress } from './upload/types';

interface RunningUpload {
  controller: AbortController;
  progress: UploadProgress | null;
  completion: Promise<unknown>;
}

/** The uploads of this process, by share id. They continue when their screen closes. */
class RunningUploads {
  private readonly uploads = new Map<string, RunningUpload>();
  private readonly listeners = new Set<() => void>();

  get isEmpty(): boolean {
    return this.uploads.size === 0;
  }

  /** Lists `shareId` until `upload` settles. `stop` aborts the signal that `upload` receives. */
  run<Result>(shareId: string, upload: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    const controller = new AbortController();
    const completion = upload(controller.signal).finally(() => this.uploads.delete(shareId));
    this.uploads.set(shareId, { controller, progress: null, completion });
    return completion;
  }

  has(shareId: string): boolean {
    return this.uploads.has(shareId);
  }

  stop(shareId: string): void {
    this.uploads.get(shareId)?.controller.abort();
  }

  /** Resolves when every upload has stored its final state. */
  async stopAll(): Promise<void> {
    const uploads = [...this.uploads.values()];
    uploads.forEach(({ controller }) => controller.abort());
    await Promise.allSettled(uploads.map(({ completion }) => completion));
  }

  /** Null until the first object is prepared. */
  getProgress(shareId: string): UploadProgress | null {
    return this.uploads.get(shareId)?.progress ?? null;
  }

  setProgress(shareId: string, progress: UploadProgress): void {
    const upload = this.uploads.get(shareId);
    if (upload === undefined) return;
    upload.progress = progress;
    this.listeners.forEach((listener) => listener());
  }

  /** Calls `listener` on progress. Returns the unsubscriber. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

export const getRunningUploads = defineSingleton(() => new RunningUploads());
