import { Refusal } from '@mileage/core/api/refusal';
import { type Instant, MINUTE_MS } from '@mileage/core/day';
import { pull, push, type PushAnswer } from '@mileage/core/sync/api';
import type { Api } from '../../api/client';
import type { Store } from '../../db/store';
import { applyPull } from './apply-pull';
import { readBacklog } from './backlog';
import { readCursor } from './cursor';
import { outbox, settlePush, type StagedPush, stagePush } from './outbox';

/** A full page on a rural connection takes longer than an ordinary call may. */
const PAGE_TIMEOUT_MS = 2 * MINUTE_MS;

export interface Progress {
  direction: 'up' | 'down';
  /** From 0 to 1. */
  fraction: number;
}

interface Exchange {
  store: Store;
  api: Pick<Api, 'call'>;
  now: () => Instant;
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

async function send({ api, signal }: Exchange, staged: StagedPush): Promise<PushAnswer> {
  try {
    return await api.call(push, staged, { signal, timeoutMs: PAGE_TIMEOUT_MS });
  } catch (error) {
    const isFinal = error instanceof Refusal && ['invalid-input', 'too-large'].includes(error.code);
    if (!isFinal) throw error;
    // The same request would be turned away for ever, with everything else stuck behind it.
    const refused = staged.rows.map(({ table, row }) => ({ table, id: row.id, reason: 'invalid' }));
    return { refused, echo: null };
  }
}

async function pushAll(exchange: Exchange) {
  const { store, onProgress } = exchange;
  const { unsynced, refusedCount } = await readBacklog(store);
  const waiting = unsynced - refusedCount;
  // Later edits wait for the next round, or a steady stream of them would keep the pull from running.
  for (let sent = 0; sent < waiting;) {
    const staged = (await store.local(outbox)) ?? (await stagePush(store));
    if (!staged) return;
    await settlePush(store, staged, await send(exchange, staged));
    sent += staged.rows.length;
    if (sent < waiting) onProgress({ direction: 'up', fraction: sent / waiting });
  }
}

async function pullAll({ store, api, now, signal, onProgress }: Exchange) {
  let start = Infinity;
  for (let hasMore = true; hasMore;) {
    const cursor = await readCursor(store);
    start = Math.min(start, cursor.revision);
    const page = await api.call(
      pull,
      { after: cursor.revision },
      { signal, timeoutMs: PAGE_TIMEOUT_MS },
    );
    hasMore = await applyPull(store, cursor, page, now());
    if (page.through < page.latest) {
      onProgress({ direction: 'down', fraction: (page.through - start) / (page.latest - start) });
    }
  }
}

/** One round. The outbox is empty before the pull, which would take its rows for unedited ones. */
export async function exchangeChanges(exchange: Exchange) {
  await pushAll(exchange);
  await pullAll(exchange);
}
