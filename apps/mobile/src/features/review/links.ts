import { MAX_IDS } from '@mileage/core/books/filter';
import type { Id } from '@mileage/core/id';

/** Opens the queue with just these entries, one by one. */
export const reviewHref = (ids: readonly Id[]) => ({
  pathname: '/review',
  params: { ids: ids.slice(0, MAX_IDS).join() },
});

export const BY_MERCHANT_HREF = '/review?by=merchant';
