import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Api } from '../../api/client';
import { useApi, useBooks } from '../../runtime';

const WHILE_WAITING_MS = 2000;

/** Calls a route that reads or changes records, with a sync on either side of it. */
export function useSyncedCall(): Api['call'] {
  const api = useApi();
  const { sync } = useBooks();
  return async (route, input) => {
    await sync.now();
    try {
      return await api.call(route, input);
    } finally {
      // A refusal often means that the record has changed.
      await sync.now();
    }
  };
}

/** Syncs often while the screen waits for the server to change a record. */
export function useEagerSync(isWaiting: boolean) {
  const { sync } = useBooks();
  useQuery({
    queryKey: ['eager-sync'],
    queryFn: () => sync.now(),
    enabled: useIsFocused() && isWaiting,
    refetchInterval: WHILE_WAITING_MS,
  });
}
