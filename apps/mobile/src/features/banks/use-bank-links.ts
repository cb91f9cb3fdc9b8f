import { listBankLinks } from '@mileage/core/bank/api';
import { useEffect } from 'react';
import { useBooks, useBusiness, useRemote } from '../../runtime';

/** The business's links. When one has synced, its lines are fetched without waiting for a round. */
export function useBankLinks(refetchInterval: number) {
  const { sync } = useBooks();
  const query = useRemote(listBankLinks, { businessId: useBusiness().id }, { refetchInterval });
  const syncedAt = Math.max(0, ...(query.data?.links ?? []).map((link) => link.lastSyncedAt ?? 0));
  useEffect(() => {
    if (syncedAt > 0) void sync.now();
  }, [sync, syncedAt]);
  return query;
}
