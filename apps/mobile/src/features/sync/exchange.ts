import { Refusal } from '@mileage/core/api/refusal';
import { type Instant, MINUTE_MS } from '@mileage/core/day';
import { pull, type PulledPage, push, type PushAnswer } from '@mileage/core/sync/api';
import { noop } from 'es-toolkit';
import type { Api } from '../../api/client';
import type { Store } from '../../db/store';
import { applyPull } from './apply-pull';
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
  /** How many rows there were to send when the round began. */
  waiting: number;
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

/** Returns whether the last answer showed that there is nothing to pull. */
async function pushAll(exchange: Exchange) {
  const { store, now, waiting, onProgress } = exchange;
  let isCaughtUp = false;
  // Later edits wait for the next round, or a steady stream of them would keep the pull from running.
  for (let sent = 0; sent < waiting;) {
    const unanswered = await store.local(outbox);
    const staged = unanswered ?? (await stagePush(store));
    if (!staged) break;
    const answer = await send(exchange, staged);
    sent += staged.rows.length;
    // A repeated push gets its first answer, which may be old.
    const mayEndRound = sent >= waiting && !unanswered;
    const hasMovedCursor = await settlePush(store, staged, answer, mayEndRound ? now() : null);
    isCaughtUp = mayEndRound && hasMovedCursor;
    if (sent < waiting) onProgress({ direction: 'up', fraction: sent / waiting });
  }
  return isCaughtUp;
}

async function pullAll({ store, api, now, signal, onProgress }: Exchange) {
  const pageAfter = (after: number) =>
    api.call(pull, { after }, { signal, timeoutMs: PAGE_TIMEOUT_MS });
  let start = (await readCursor(store)).revision;
  let coming: Promise<PulledPage> | null = pageAfter(start);
  while (coming) {
    const page: PulledPage = await coming;
    // The next page travels while this one is saved. If it fails, the `await` above throws.
    coming = page.through < page.latest ? pageAfter(page.through) : null;
    coming?.catch(noop);
    if ((await applyPull(store, page, now())) === 'start-over') {
      start = 0;
      coming = pageAfter(start);
    } else if (coming) {
      onProgress({ direction: 'down', fraction: (page.through - start) / (page.latest - start) });
    }
  }
}

/** One round. The outbox is empty before the pull, which would take its rows for unedited ones. */
export async function exchangeChanges(exchange: Exchange) {
  const isCaughtUp = await pushAll(exchange);
  if (!isCaughtUp) await pullAll(exchange);
}
