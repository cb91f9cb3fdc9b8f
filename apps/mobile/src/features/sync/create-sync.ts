import { Refusal } from '@mileage/core/api/refusal';
import { isTableName, type RecordKey } from '@mileage/core/records/references';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Unreachable } from '../../api/client';
import type { RawTables } from '../../db/raw-tables';
import type { Reader, Topic } from '../../db/store';
import { readBacklog } from './backlog';
import { cursorSetting } from './cursor';
import { AFTER_WRITE_MS, retryDelay, WHILE_IDLE_MS } from './delays';
import type { Progress, SyncParts } from './exchange';
import { pullAll } from './pull-all';
import { pushAll } from './push-all';
import { discardRefused, releaseAll } from './refused-rows';
import { STARTING, type SyncState } from './sync-state';

export interface Sync {
  state: StoreApi<SyncState>;
  /** Syncs at once, soon after each write, and every so often, until `stop`. */
  start: () => void;
  /** Also cuts short a round in progress. Nothing is lost; await it before closing the store. */
  stop: () => Promise<void>;
  /**
   * Sends all that is saved so far and fetches what is new, started or not. Never rejects: it
   * tells whether the round got through, and `state` tells why not.
   */
  now: () => Promise<boolean>;
  /** Out of view, only unsent rows are worth the battery: it stops looking for news. */
  setInView: (isInView: boolean) => void;
  retryRefused: () => Promise<boolean>;
  /** Gives up this phone's version of a refused row. */
  discard: (row: RecordKey) => Promise<boolean>;
}

function phaseAfter(error: unknown): SyncState['phase'] {
  if (error instanceof Unreachable) return 'offline';
  return error instanceof Refusal && error.code === 'signed-out' ? 'signed-out' : 'failed';
}

export function createSync(parts: SyncParts): Sync {
  const { store } = parts;
  const state = createStore(() => STARTING);
  const inTurn = pLimit(1);
  let nextRound: Promise<boolean> | null = null;
  let stopping = new AbortController();
  let stopListening: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let wantsNews = true;

  const hasWaitingRows = () => state.getState().unsynced > state.getState().refusedCount;

  async function publish(news: Partial<SyncState> = {}) {
    const [backlog, cursor] = await Promise.all([readBacklog(store), store.local(cursorSetting)]);
    state.setState({
      ...backlog,
      lastSyncAt: cursor.caughtUpAt,
      hasDownloaded: cursor.caughtUpAt !== null,
      needsUpdate: cursor.hasSkipped,
      ...news,
    });
    return backlog;
  }

  const onProgress = (progress: Progress) => state.setState({ phase: 'syncing', progress });
  const reportFailure = (error: unknown) => state.setState({ phase: phaseAfter(error), error });

  function syncIn(delayMs: number) {
    clearTimeout(timer);
    if (stopListening && (wantsNews || hasWaitingRows()))
      timer = setTimeout(() => void now(), delayMs);
  }

  async function round(signal: AbortSignal) {
    try {
      // A retry leaves the trouble on show, so that the badge doesn't flicker while offline.
      const { unsynced, refusedCount } = await publish(failures === 0 ? { phase: 'syncing' } : {});
      const exchange = { ...parts, signal, onProgress };
      // The outbox is empty before the pull, which would take its rows for unedited ones.
      const isCaughtUp = await pushAll(exchange, unsynced - refusedCount);
      if (!isCaughtUp) await pullAll(exchange);
      await publish({ phase: 'idle', progress: null, error: null });
      failures = 0;
      syncIn(hasWaitingRows() ? AFTER_WRITE_MS : WHILE_IDLE_MS);
      return true;
    } catch (error) {
      const outcome = signal.aborted
        ? { phase: 'idle' as const }
        : { phase: phaseAfter(error), error };
      await publish({ ...outcome, progress: null }).catch(reportFailure);
      if (!signal.aborted) syncIn(retryDelay(++failures, Math.random()));
      return false;
    }
  }

  // A round under way may be past the caller's rows, so callers share the one that follows it.
  function now() {
    const { signal } = stopping;
    return (nextRound ??= inTurn(() => {
      if (signal.aborted) return false;
      nextRound = null;
      return round(signal);
    }));
  }

  async function afterWrite(changed: ReadonlySet<Topic>) {
    if (![...changed].some(isTableName)) return;
    await publish();
    if (hasWaitingRows()) syncIn(AFTER_WRITE_MS);
  }

  async function syncAfter(work: (reader: Reader, tables: RawTables) => Promise<void>) {
    // The store keeps calls in order. Asking for the round right away lets `stop` cancel it.
    const [, gotThrough] = await Promise.all([store.transaction(work), now()]);
    return gotThrough;
  }

  return {
    state,
    now,
    setInView(isInView) {
      wantsNews = isInView;
      // The system may suspend the app before a timer fires.
      if (isInView || hasWaitingRows()) void now();
    },
    retryRefused: () => syncAfter(releaseAll),
    discard: (row) => syncAfter((_, tables) => discardRefused(tables, row)),
    start() {
      if (stopListening) return;
      stopListening = store.subscribe((changed) => void afterWrite(changed).catch(reportFailure));
      // The app or the server may have been updated since a row was refused.
      syncAfter(releaseAll).catch(reportFailure);
    },
    async stop() {
      stopListening?.();
      stopListening = null;
      clearTimeout(timer);
      stopping.abort();
      stopping = new AbortController();
      nextRound = null;
      await inTurn(() => undefined);
    },
  };
}
