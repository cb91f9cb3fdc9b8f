import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { receiptEntryId } from '@mileage/core/receipts/entry';
import { expect } from '@playwright/test';
import { keyBy, sortBy, uniqBy } from 'es-toolkit';
import { expense } from '../../support/records';
import type { Phone } from './phone';

declare const dev;

/** Read from the router's own folder, so that a new screen is checked without being listed. */
const FILES = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' }).filter(
  (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'),
);

// Tabs come last: once opened they stay mounted, and would slow every later screen.
const ROUTES = sortBy(FILES.sort(), [(file) => file.includes('(tabs)')]).map(
  (file) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`,
);

const PATIENCE_MS = 20_000;

/** Opens the demo books, and waits for the payments that the server adds to them. */
export async function openDemoBooks(phone: Phone) {
  await phone.page.goto('/');
  await phone.tap('Open the demo books');
  await expect(phone.page.getByRole('tablist')).toBeVisible({ timeout: 120_000 });
  await expect.poll(() => phone.list('payments'), { timeout: 120_000 }).toHaveLength(5);
}

/** What to put for each route's `[parameter]`, from the US business's records. */
async function parameters(phone: Phone) {
  const { US, CA } = keyBy(await phone.list('businesses'), ({ country }) => country);
  const anyOf = async (table) =>
    (await phone.list(table)).find(({ businessId }) => businessId === US.id).id;
  const oneInEachState = async (table) =>
    uniqBy(sortBy(await phone.list(table), ['status']), ({ status }) => status).map(({ id }) => id);
  // The demo's receipt was attached. Its screen is for a scan, and waits for the entry of one.
  const receiptId = await anyOf('receipts');
  const scanned = { id: receiptEntryId(receiptId), receiptId, source: 'receipt' };
  await phone.write([expense(US.id, { ...scanned, status: 'pending' })]);
  return {
    '/payments/[id]': await oneInEachState('payments'),
    '/payments/invoice/[id]': await oneInEachState('invoices'),
    '/receipt/[id]': [receiptId],
    '/settings/business/[id]': [US.id, CA.id],
    '/settings/vehicle/[id]': [await anyOf('vehicles')],
    '/tax-time/[question]': [
      ...['purpose', 'receipt', 'fuel', 'duplicate', 'home'],
      ...['tax', 'tax-paid'].map((question) => `${question}?businessId=${CA.id}`),
    ],
    '/transaction/[id]': [await anyOf('transactions')],
    '/trip/[id]': [await anyOf('trips')],
  };
}

const PARAMETER = /\[\w+\]/;

/** Every route, opened on the demo books' records. */
export async function everyPath(phone: Phone): Promise<string[]> {
  const values = await parameters(phone);
  return ROUTES.flatMap((route) => {
    if (!PARAMETER.test(route)) return route;
    expect(values[route], `what to open at ${route}`).toBeDefined();
    return values[route].map((value) => route.replace(PARAMETER, value));
  });
}

/** Every route, opened on records that don't exist. */
export const EMPTY_PATHS = ROUTES.map((route) =>
  route.replace('[question]', 'receipt').replace(PARAMETER, randomUUID()),
);

/** Waits until nothing is loading and the page has stopped changing. */
export const settle = ({ page }: Phone) =>
  page.evaluate(async (patienceMs) => {
    // The control that opened a question is busy until it is answered.
    const front = () => document.querySelector('[role=dialog]') ?? document;
    // A tab that was left while it loaded goes on only when it is back in view, and a status that
    // says what it waits for is a view of its own.
    const isLoading = () =>
      [...front().querySelectorAll('[role=progressbar] svg')].some(
        (spinner) =>
          spinner.checkVisibility() &&
          !spinner.closest('[aria-hidden=true] [role=main], [role=status]'),
      );
    const deadline = performance.now() + patienceMs;
    let before;
    while (isLoading() || before !== document.body.innerHTML) {
      if (performance.now() > deadline) throw new Error(`${location.pathname} never settles`);
      before = document.body.innerHTML;
      // A new window size reaches the app with the next frame, however late that is.
      await new Promise(requestAnimationFrame);
      // The store answers in turn, so the screen's own reads finish before this.
      await dev.runtime.state.getState().books?.store.queued({ name: 'none' });
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve)));
    }
  }, PATIENCE_MS);

/** Opens a screen in place of the last one, which would otherwise be redrawn behind it. */
export async function show({ page }: Phone, path: string) {
  const before = page.url();
  await page.evaluate((href) => dev.router.replace(href), path);
  await page.waitForURL(({ href }) => href !== before, { timeout: PATIENCE_MS });
}

/** Makes the screens' reads of the store wait. They can then be failed, and later mended. */
export async function holdReads({ page }: Phone) {
  const reads = await page.evaluateHandle(async () => {
    const { store } = await dev.runtime.books();
    const sound = { ...store };
    const { promise, reject } = Promise.withResolvers();
    promise.catch(() => {});
    for (const read of ['find', 'list', 'count', 'sql', 'local']) store[read] = () => promise;
    // Sync reads too, but only a screen starts to listen as it does.
    const screen = { isReading: false };
    store.subscribe = (listener) => {
      screen.isReading = true;
      return sound.subscribe(listener);
    };
    return { screen, reject, mend: () => void Object.assign(store, sound) };
  });
  return {
    wereMade: () => reads.evaluate(({ screen }) => screen.isReading),
    fail: () => reads.evaluate(({ reject }) => reject(new Error('disk I/O error'))),
    mend: () => reads.evaluate(({ mend }) => mend()),
  };
}
