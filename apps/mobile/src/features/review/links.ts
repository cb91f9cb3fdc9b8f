import type { Id } from '@mileage/core/id';

/** As many as an entry filter takes. */
const MAX_LINKED = 500;

/** Opens the queue with just these entries, one by one. */
export const reviewHref = (ids: readonly Id[]) => ({
  pathname: '/review',
  params: { ids: ids.slice(0, MAX_LINKED).join() },
});

export const BY_MERCHANT_HREF = '/review?by=merchant';
