import type { Database } from '@nozbe/watermelondb';
import { LRUCache } from 'lru-cache';

/** In characters of JSON. Unsent receipts are values too, and would fill the phone's memory. */
const KEPT_IN_MEMORY = 100_000;

export type LocalValues = ReturnType<typeof createLocalValues>;

/** The JSON values that stay on this phone. A small one is read from the file once. */
export function createLocalValues({ localStorage }: Database) {
  const known = new LRUCache<string, { value: unknown }>({
    maxSize: KEPT_IN_MEMORY,
    sizeCalculation: (entry, key) => key.length + JSON.stringify(entry).length,
  });
  return {
    async get(key: string) {
      const kept = known.get(key);
      if (kept) return kept.value;
      const value: unknown = await localStorage.get(key);
      known.set(key, { value });
      return value;
    },
    async set(key: string, value: unknown) {
      await localStorage.set(key, value);
      known.set(key, { value });
    },
    async remove(key: string) {
      await localStorage.remove(key);
      known.delete(key);
    },
    /** For when a transaction was rolled back. */
    forget: () => known.clear(),
  };
}
