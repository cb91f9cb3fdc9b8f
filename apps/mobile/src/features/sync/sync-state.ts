import type { Instant } from '@mileage/core/day';
import type { Backlog } from './backlog';
import type { Progress } from './exchange';

export interface SyncState extends Backlog {
  /** While `starting`, the other fields have yet to be read from the store. */
  phase: 'starting' | 'idle' | 'syncing' | 'offline' | 'signed-out' | 'failed';
  /** What ended the last round, if it didn't get through. */
  error: unknown;
  /** Only for a transfer of several pages. */
  progress: Progress | null;
  lastSyncAt: Instant | null;
  /** Until then, an empty store doesn't mean that the owner has no books. */
  hasDownloaded: boolean;
  /** The server has records that only a later version of the app can show. */
  needsUpdate: boolean;
}

export const STARTING: SyncState = {
  phase: 'starting',
  error: null,
  progress: null,
  lastSyncAt: null,
  hasDownloaded: false,
  needsUpdate: false,
  unsynced: 0,
  refusedCount: 0,
  refused: [],
};
