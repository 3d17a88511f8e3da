import { defineSingleton } from '@/platform/Services';

/** `summaries`: list data changed. `routes`: a route that rows may lack arrived. */
export type ActivityChange = 'summaries' | 'routes';

type ChangeListener = (change: ActivityChange) => Promise<void>;

class ActivityEvents {
  private readonly listeners = new Set<ChangeListener>();

  /** Returns the unsubscriber. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves when every listener has finished. */
  async emit(change: ActivityChange): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener(change)));
  }
}

export const getActivityEvents = defineSingleton(() => new ActivityEvents());
