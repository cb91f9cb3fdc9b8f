export interface Network {
  fetch: typeof fetch;
  /** Calls `listener` with the present state, and again on each change. */
  watch: (listener: (isOnline: boolean) => void) => void;
}
