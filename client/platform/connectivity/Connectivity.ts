export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
