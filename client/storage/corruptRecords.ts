import { defineSingleton } from '@/platform/Services';

/** Collects the keys of the records that failed validation since launch. */
export class CorruptRecordReporter {
  readonly keys: string[] = [];
  private readonly listeners = new Set<() => void>();

  report(key: string): void {
    this.keys.push(key);
    this.listeners.forEach((listener) => listener());
  }

  /** Returns the unsubscriber. An arrow function, because `useSyncExternalStore` detaches it. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

export const getCorruptRecordReporter = defineSingleton(() => new CorruptRecordReporter());
