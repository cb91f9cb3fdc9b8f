import type { Database } from '@nozbe/watermelondb';

export type LocalValues = ReturnType<typeof createLocalValues>;

/** The JSON values that stay on this phone. Each is read from the file once. */
export function createLocalValues({ localStorage }: Database) {
  const known = new Map<string, unknown>();
  return {
    async get(key: string) {
      if (!known.has(key)) known.set(key, await localStorage.get(key));
      return known.get(key);
    },
    async set(key: string, value: unknown) {
      await localStorage.set(key, value);
      known.set(key, value);
    },
    async remove(key: string) {
      await localStorage.remove(key);
      known.set(key, undefined);
    },
    /** For when a transaction was rolled back. */
    forget: () => known.clear(),
  };
}
