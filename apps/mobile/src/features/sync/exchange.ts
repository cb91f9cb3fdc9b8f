import { Refusal } from '@mileage/core/api/refusal';
import { type Instant, MINUTE_MS } from '@mileage/core/day';
import {
  NEXT_PAGE_HEADER,
  pull,
  type PulledPage,
  push,
  type PushAnswer,
} from '@mileage/core/sync/api';
import { noop } from 'es-toolkit';
import type { Api, CallOptions } from '../../api/client';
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

interface ComingPage {
  page: Promise<PulledPage>;
  /** Where the one after it starts, if there is one. The headers may tell before the page does. */
  nextAfter: Promise<number | null>;
}

function requestPage({ api, signal }: Exchange, after: number): ComingPage {
  let onHeaders: CallOptions['onHeaders'];
  const announced = new Promise<number>((resolve) => {
    onHeaders = (headers) =>
      headers.has(NEXT_PAGE_HEADER) && resolve(Number(headers.get(NEXT_PAGE_HEADER)));
  });
  const page = api.call(pull, { after }, { signal, timeoutMs: PAGE_TIMEOUT_MS, onHeaders });
  const stated = page.then(({ through, latest }) => (through < latest ? through : null));
  const nextAfter = Promise.race([announced, stated]);
  // A failure is thrown when its turn comes.
  nextAfter.catch(noop);
  return { page, nextAfter };
}

async function pullAll(exchange: Exchange) {
  const { store, now, onProgress } = exchange;
  let start = (await readCursor(store)).revision;
  let coming: ComingPage | null = requestPage(exchange, start);
  while (coming) {
    const current: ComingPage = coming;
    // The next page is made and travels while this one is read and saved.
    const nextAfter = await current.nextAfter;
    coming = nextAfter === null ? null : requestPage(exchange, nextAfter);
    const page = await current.page;
    if ((await applyPull(store, page, now())) === 'start-over') {
      start = 0;
      coming = requestPage(exchange, start);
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
