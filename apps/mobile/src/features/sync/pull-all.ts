import { NEXT_PAGE_HEADER, pull, type PulledPage } from '@mileage/core/sync/api';
import { delay, noop } from 'es-toolkit';
import type { CallOptions } from '../../api/client';
import { applyPull } from './apply-pull';
import { readCursor } from './cursor';
import { PAGE_TIMEOUT_MS } from './delays';
import type { Exchange } from './exchange';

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

export async function pullAll(exchange: Exchange) {
  const { store, now, onProgress } = exchange;
  let start = (await readCursor(store)).revision;
  let coming: ComingPage | null = requestPage(exchange, start);
  while (coming) {
    const current: ComingPage = coming;
    // The next page is made and travels while this one is read and saved.
    const nextAfter = await current.nextAfter;
    coming = nextAfter === null ? null : requestPage(exchange, nextAfter);
    const page = await current.page;
    // Or a request that needs a new connection might not leave until this page is saved.
    if (coming) await Promise.race([delay(0), coming.page.catch(noop)]);
    if ((await applyPull(store, page, now())) === 'start-over') {
      start = 0;
      coming = requestPage(exchange, start);
    } else if (coming) {
      onProgress({ direction: 'down', fraction: (page.through - start) / (page.latest - start) });
    }
  }
}
