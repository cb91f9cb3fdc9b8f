import { clamp } from 'es-toolkit';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../../api/client';
import type { Store } from '../../db/store';
import type { Sync } from '../sync/create-sync';
import { syncOrThrow } from '../sync/sync-or-throw';
import { retryDelay, WHILE_IDLE_MS } from '../sync/delays';
import { send, settle } from './deliver';
import { type Destination, keepReceipt, unreadQueue, unsentQueue } from './waiting';

/** A reading usually comes within seconds. The longer it takes, the less often it is asked for. */
const pollDelay = (polls: number) => clamp(polls * 100, 400, WHILE_IDLE_MS);

interface UploaderParts {
  store: Store;
  api: Pick<Api, 'transfer'>;
  sync: Sync;
}

/** Sees each receipt to the server and its reading into the review queue, whatever screen is open. */
export function createUploader({ store, api, sync }: UploaderParts) {
  const state = createStore<{ error?: unknown }>(() => ({}));
  const inTurn = pLimit(1);
  const stopping = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let [failures, polls] = [0, 0];

  /** Does the next piece of work. Returns the wait before the one after, or null if there is none. */
  async function step(): Promise<number | null> {
    const [unsent] = await store.queued(unsentQueue, 1);
    if (!unsent && (await store.queued(unreadQueue, 1)).length === 0) return null;
    // Sync takes a receipt's record up ahead of its file, and brings its reading down.
    await syncOrThrow(sync);
    await settle(store);
    if (!unsent) return pollDelay(++polls);
    await send(store, api, unsent, stopping.signal);
    return (polls = 0);
  }

  async function round() {
    clearTimeout(timer);
    if (stopping.signal.aborted) return;
    let delayMs;
    try {
      delayMs = await step();
      failures = 0;
      state.setState({ error: undefined });
    } catch (error) {
      state.setState({ error });
      delayMs = retryDelay(++failures, Math.random());
    }
    if (delayMs !== null) timer = setTimeout(wake, delayMs);
  }

  function wake() {
    if (inTurn.pendingCount === 0) void inTurn(round);
  }

  return {
    state,
    wake,
    /** Resolves once the file is safe on this phone. */
    async add(file: Uint8Array, to: Destination) {
      const receiptId = await keepReceipt(store, file, to);
      wake();
      return receiptId;
    },
    /** Final. What still waits is taken up by the next uploader on this store. */
    async stop() {
      stopping.abort();
      await inTurn(() => clearTimeout(timer));
    },
  };
}
