import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import type { Reader } from '../db/store';
import { useStore } from './context';
import { type Outcome, watch } from './watch';

/**
 * Reads from the store, and again after each change to what was read. A screen out of view doesn't
 * read: it catches up when it returns. `args` are compared as JSON, and while new ones are being
 * read the last answer stays, marked `isStale`.
 */
export function useLive<Args extends unknown[], Data>(
  read: (reader: Reader, ...args: Args) => Promise<Data>,
  ...args: NoInfer<Args>
) {
  const store = useStore();
  const isFocused = useIsFocused();
  const key = JSON.stringify(args);
  const [attempt, refetch] = useReducer((count: number) => count + 1, 0);
  const [answer, setAnswer] = useState<Outcome<Data> & { key: string }>();
  const readWithArgs = useEffectEvent((reader: Reader) => read(reader, ...args));

  useEffect(() => {
    if (!isFocused) return;
    return watch(
      store,
      (reader) => readWithArgs(reader),
      (outcome) => {
        if (outcome.error) console.warn(outcome.error);
        setAnswer({ ...outcome, key });
      },
    );
  }, [store, isFocused, key, attempt]);

  return { data: answer?.data, error: answer?.error, isStale: answer?.key !== key, refetch };
}
