export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
