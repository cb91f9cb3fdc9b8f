import { useQuery, useQueryClient } from '@tanstack/react-query';
import { delay, noop } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from '../../runtime';
import { paced } from '../../runtime/paced';
import { findLikelyDuplicates } from './duplicates';
import type { BooksYear } from './queries';

const KEY = 'likely-duplicates';
/** Lets the screen's own reads go first, and a burst of edits end. */
const SETTLE_MS = 300;

/**
 * This search looks at a whole year. So, unlike `useLive`, it keeps its answer from one visit to
 * the next, until an entry changes.
 */
export function useLikelyDuplicates(books: BooksYear) {
  const store = useStore();
  const client = useQueryClient();

  useEffect(
    () =>
      store.subscribe((changed) => {
        if (!changed.has('transactions') && !changed.has('matchDismissals')) return;
        // A first search that is under way would otherwise finish, and pass for fresh.
        void client
          .cancelQueries({ queryKey: [KEY] })
          .then(() => client.invalidateQueries({ queryKey: [KEY] }));
      }),
    [store, client],
  );

  return useQuery({
    queryKey: [KEY, books.business, books.year],
    async queryFn({ signal }) {
      await delay(SETTLE_MS, { signal });
      return findLikelyDuplicates(store, books, paced(noop, signal));
    },
    enabled: useIsFocused(),
    staleTime: Infinity,
    // With no screen left to hear of changes, a kept answer could be wrong.
    gcTime: 0,
    networkMode: 'always',
    retry: false,
  });
}
