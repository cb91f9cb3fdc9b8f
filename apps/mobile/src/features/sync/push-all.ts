import { Refusal } from '@mileage/core/api/refusal';
import { push, type PushAnswer } from '@mileage/core/sync/api';
import { PUSH_PAGE } from '@mileage/core/sync/pages';
import { delay } from 'es-toolkit';
import { PAGE_TIMEOUT_MS } from './delays';
import type { Exchange } from './exchange';
import { outbox, settlePush, type StagedPush, stagePush } from './outbox';

async function send({ api, signal }: Exchange, { item }: StagedPush): Promise<PushAnswer> {
  try {
    return await api.call(push, item, { signal, timeoutMs: PAGE_TIMEOUT_MS });
  } catch (error) {
    const isFinal = error instanceof Refusal && ['invalid-input', 'too-large'].includes(error.code);
    if (!isFinal) throw error;
    // The same request would be turned away for ever, with everything else stuck behind it.
    const refused = item.rows.map(({ table, row }) => ({ table, id: row.id, reason: 'invalid' }));
    return { refused, echo: null };
  }
}

/**
 * Sends the `waiting` rows, one page at a time. Later edits wait for the next round, or a steady
 * stream of them would keep the pull from running. Returns whether there is nothing to pull.
 */
export async function pushAll(exchange: Exchange, waiting: number) {
  const { store, now, onProgress, pushPage = PUSH_PAGE } = exchange;
  if (waiting === 0) return false;
  const unanswered = await store.queued(outbox);
  const line: (StagedPush | undefined)[] = [...unanswered];
  let sent = 0;
  for (;;) {
    const staged = line.shift() ?? (await stagePush(store, pushPage));
    if (!staged) return false;
    sent += staged.item.rows.length;
    const answer = send(exchange, staged);
    if (sent >= waiting) {
      // A repeated push gets its first answer, which may be old.
      const isFresh = !unanswered.includes(staged);
      return (await settlePush(store, staged, await answer, isFresh ? now() : null)) && isFresh;
    }
    if (line.length === 0) {
      // Once the request has left, the next page is made ready while the server works on it.
      await Promise.race([delay(0), answer]);
      line.push(await stagePush(store, pushPage, staged));
    }
    await settlePush(store, staged, await answer, null);
    onProgress({ direction: 'up', fraction: sent / waiting });
  }
}
