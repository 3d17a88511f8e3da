import { defineSingleton } from '@/platform/Services';

import type { UploadProgress } from './upload/types';

interface RunningUpload {
  controller: AbortController;
  progress: UploadProgress | null;
}

/** The uploads of this process, by share id. They continue when their screen closes. */
export class RunningUploads {
  private readonly uploads = new Map<string, RunningUpload>();
  private readonly listeners = new Set<() => void>();

  get isEmpty(): boolean {
    return this.uploads.size === 0;
  }

  /** Returns the signal that `stop` aborts. */
  add(shareId: string): AbortSignal {
    const controller = new AbortController();
    this.uploads.set(shareId, { controller, progress: null });
    return controller.signal;
  }

  remove(shareId: string): void {
    this.uploads.delete(shareId);
  }

  has(shareId: string): boolean {
    return this.uploads.has(shareId);
  }

  stop(shareId: string): void {
    this.uploads.get(shareId)?.controller.abort();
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
