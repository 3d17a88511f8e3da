import { HealthQuotaError } from '@/platform/health/HealthSource';
import { defineSingleton, type Services } from '@/platform/Services';

import { getActivityEvents } from './activityEvents';
import { getActivityCache } from './cache/ActivityCache';
import { listPendingReads, type PendingRead } from './cache/activityReads';
import { importPendingRead } from './importPendingRead';
import { importSummaries } from './importSummaries';

/** Progress and list updates are published at most this often. */
const PUBLISH_INTERVAL_MS = 500;

export interface ImportStatus {
  state: 'pending' | 'importing' | 'complete' | 'quotaExceeded' | 'failed';
  /** Both counts are 0 until the summaries are stored, and cover only what remains to be read. */
  completedCount: number;
  totalCount: number;
}

/** Neither promise rejects: a failure is published as the status. */
export interface ImportRun {
  /** Resolves when the list is up to date. */
  summaries: Promise<void>;
  /** Resolves when the totals and duplicates are final too, or the run has stopped. */
  completion: Promise<void>;
}

const INITIAL_STATUS: ImportStatus = { state: 'pending', completedCount: 0, totalCount: 0 };

/**
 * Runs one import at a time. Every step is committed to the cache, so a run that is stopped by a
 * newer run, the read quota or the end of the process is resumed by the next one.
 */
class ActivityImporter {
  /** True from `reset` until the next `start`. */
  isReset = false;
  private readonly listeners = new Set<() => void>();
  private status = INITIAL_STATUS;
  private abortController = new AbortController();
  private completion = Promise.resolve();

  constructor(private readonly services: Services) {
    getActivityCache(services).addRebuildListener(() => this.start());
  }

  readonly getStatus = (): ImportStatus => this.status;

  /** Calls `listener` when the status changes. Returns the unsubscriber. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(): ImportRun {
    this.isReset = false;
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const summaries = this.completion.then(() => this.runSummaryPhase());
    this.completion = summaries
      .then(() => this.runDetailPhase(signal))
      .catch((error: unknown) => this.publishFailure(error));
    const { completion } = this;
    return { summaries: summaries.catch(() => completion), completion };
  }

  /** Stops the current run, waits for its last write and returns to the initial status. */
  async reset(): Promise<void> {
    this.isReset = true;
    this.abortController.abort();
    await this.completion;
    this.setStatus(INITIAL_STATUS);
  }

  private async runSummaryPhase(): Promise<void> {
    this.setStatus({ ...INITIAL_STATUS, state: 'importing' });
    await importSummaries(this.services);
    await getActivityEvents(this.services).emit('summaries');
  }

  private async runDetailPhase(signal: AbortSignal): Promise<void> {
    const pendingReads = await listPendingReads(this.services);
    const totalCount = pendingReads.length;
    let completedCount = 0;
    let publishedAt = Date.now();
    this.setStatus({ state: 'importing', completedCount, totalCount });
    const publishProgress = async (): Promise<void> => {
      this.setStatus({ state: 'importing', completedCount, totalCount });
      await getActivityEvents(this.services).emit('summaries');
      publishedAt = Date.now();
    };

    try {
      for (const pendingRead of pendingReads) {
        if (signal.aborted) return;
        await this.runPendingRead(pendingRead);
        completedCount += 1;
        if (Date.now() - publishedAt >= PUBLISH_INTERVAL_MS) await publishProgress();
      }
    } finally {
      await publishProgress();
    }
    if (!signal.aborted) this.setStatus({ ...this.status, state: 'complete' });
  }

  private async runPendingRead(pendingRead: PendingRead): Promise<void> {
    try {
      await importPendingRead(this.services, pendingRead);
    } catch (error) {
      if (error instanceof HealthQuotaError) throw error;
      // The workout keeps its summary and stays pending, so the next run reads it again.
      console.warn(`Failed to read the workout with id=${pendingRead.id}`, error);
    }
  }

  private publishFailure(error: unknown): void {
    const isQuotaError = error instanceof HealthQuotaError;
    if (!isQuotaError) console.warn('Failed to import workouts', error);
    this.setStatus({ ...this.status, state: isQuotaError ? 'quotaExceeded' : 'failed' });
  }

  private setStatus(status: ImportStatus): void {
    this.status = status;
    this.listeners.forEach((listener) => listener());
  }
}

export const getActivityImporter = defineSingleton((services) => new ActivityImporter(services));
