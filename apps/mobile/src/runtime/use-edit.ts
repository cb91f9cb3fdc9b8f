import type { Change } from '@mileage/core/records/changes';
import { useCallback } from 'react';
import { showToast } from '../ui';
import { useStore } from './context';

/** Saves changes at once, then says what was done and offers to undo it. */
export function useEdit() {
  const store = useStore();
  return useCallback(
    async (changes: readonly Change[], message: string) => {
      showToast({ message, undo: await store.write(changes) });
    },
    [store],
  );
}
