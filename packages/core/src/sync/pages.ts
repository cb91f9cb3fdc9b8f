export interface PageLimits {
  rows: number;
  size: number;
}

/** Proxies commonly allow this much. */
export const MAX_PUSH_BYTES = 1024 * 1024;

/** In bytes of JSON. */
export const PUSH_PAGE: PageLimits = { rows: 1000, size: 800_000 };

/** In stored bytes. */
export const PULL_PAGE: PageLimits = { rows: 2000, size: 1_500_000 };

/** A first download starts small, so that the phone has work while the rest is decrypted. */
export const OPENING_PAGE_ROWS = 250;

/** As many of `items` as fit, and always the first, so that a large one can't stall sync. */
export function firstPage<Item>(items: Item[], limits: PageLimits, sizeOf: (item: Item) => number) {
  let size = 0;
  const end = items.findIndex((item, index) => {
    size += sizeOf(item);
    return index === limits.rows || (index > 0 && size > limits.size);
  });
  return end === -1 ? items : items.slice(0, end);
}
