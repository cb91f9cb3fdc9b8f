import type { Instant } from '@mileage/core/day';
import type { PageLimits } from '@mileage/core/sync/pages';
import type { Api } from '../../api/client';
import type { Store } from '../../db/store';

export interface Progress {
  direction: 'up' | 'down';
  /** From 0 to 1. */
  fraction: number;
}

export interface SyncParts {
  store: Store;
  api: Pick<Api, 'call'>;
  now: () => Instant;
  /** How much goes up at once. By default, all that the server takes. */
  pushPage?: PageLimits;
}

/** What both halves of a round work with. */
export interface Exchange extends SyncParts {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}
