import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import type { Reader } from '../db/store';
import { reportFailedRead } from '../ui/failed-reads';
import { useStore } from './context';
import { watch } from './watch';

/**
 * Reads from the store, and again after each change to what was read. A screen out of view doesn't
 * read: it catches up when it returns. `args` are compared as JSON, and while new ones are being
 * read the last answer stays, marked `isStale`. The screen's frame shows a failure.
 */
export function useLive<Args extends unknown[], Data>(
  read: (reader: Reader, ...args: Args) => Promise<Data>,
  ...args: NoInfer<Args>
) {
  const store = useStore();
  const isFocused = useIsFocused();
  const key = JSON.stringify(args);
  const [attempt, refetch] = useReducer((count: number) => count + 1, 0);
  const [answer, setAnswer] = useState<{ key: string; data?: Data; hasFailed?: boolean }>();
  const readWithArgs = useEffectEvent((reader: Reader) => read(reader, ...args));

  useEffect(() => {
    if (!isFocused) return;
    return watch(
      store,
      (reader) => readWithArgs(reader),
      (outcome) => {
        if (!outcome.error) return setAnswer({ key, data: outcome.data });
        console.warn(outcome.error);
        // What was read before stays, and with it any form that is open on it.
        setAnswer((last) => ({ ...(last?.key === key && last), key, hasFailed: true }));
      },
    );
  }, [store, isFocused, key, attempt]);

  const hasFailed = isFocused && answer?.hasFailed;
  useEffect(() => (hasFailed ? reportFailedRead(refetch) : undefined), [hasFailed]);

  return { data: answer?.data, isStale: answer?.key !== key || answer.data === undefined };
}
