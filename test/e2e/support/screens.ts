import { readdirSync } from 'node:fs';
import { receiptEntryId } from '@mileage/core/receipts/entry';
import { expect } from '@playwright/test';
import { sortBy } from 'es-toolkit';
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

const STILL_MS = 50;

/** Opens the demo books, and waits for the payments that the server adds to them. */
export async function openDemoBooks(phone: Phone) {
  await phone.page.goto('/');
  await phone.tap('Open the demo books');
  await expect(phone.page.getByRole('tablist')).toBeVisible({ timeout: 120_000 });
  await expect.poll(() => phone.list('payments'), { timeout: 120_000 }).toHaveLength(5);
}

/** What to put for each route's `[parameter]`, from the US business's records. */
async function parameters(phone: Phone) {
  const business = (await phone.list('businesses')).find(({ country }) => country === 'US');
  const anyOf = async (table) => [
    (await phone.list(table)).find(({ businessId }) => businessId === business.id).id,
  ];
  // The demo's receipt was attached. Its screen is for a scan, and waits for the entry of one.
  const [receiptId] = await anyOf('receipts');
  const scanned = {
    id: receiptEntryId(receiptId),
    receiptId,
    source: 'receipt',
    status: 'pending',
  };
  await phone.write([expense(business.id, scanned)]);
  return {
    '/payments/[id]': await anyOf('payments'),
    '/payments/invoice/[id]': await anyOf('invoices'),
    '/receipt/[id]': [receiptId],
    '/settings/business/[id]': [business.id],
    '/settings/vehicle/[id]': await anyOf('vehicles'),
    '/tax-time/[question]': ['purpose', 'receipt', 'fuel', 'tax', 'duplicate'],
    '/transaction/[id]': await anyOf('transactions'),
    '/trip/[id]': await anyOf('trips'),
  };
}

export async function everyPath(phone: Phone): Promise<string[]> {
  const values = await parameters(phone);
  return ROUTES.flatMap((route) => {
    if (!route.includes('[')) return route;
    expect(values[route], `what to open at ${route}`).toBeDefined();
    return values[route].map((value) => route.replace(/\[\w+\]/, value));
  });
}

/** Waits until nothing is loading and the page has stopped changing. */
export const settle = ({ page }: Phone) =>
  page.evaluate(async (stillMs) => {
    // A tab that was left while it loaded goes on only when it is back in view.
    const isLoading = () =>
      [...document.querySelectorAll('[role=progressbar] svg')].some(
        (spinner) =>
          spinner.checkVisibility() && !spinner.closest('[aria-hidden=true] [role=main]'),
      );
    let before;
    while (isLoading() || before !== document.body.innerHTML) {
      before = document.body.innerHTML;
      // The store answers in turn, so the screen's own reads finish before this one.
      await (await dev.runtime.books())?.store.count('businesses');
      await new Promise((resolve) => setTimeout(resolve, stillMs));
    }
  }, STILL_MS);

/** Opens a screen from Home for `look`, and goes back. */
export async function visit(phone: Phone, path: string, look: () => Promise<void>) {
  const isAtHome = () => new URL(phone.page.url()).pathname === '/';
  await phone.go(path);
  await phone.page.waitForURL(() => isAtHome() === (path === '/'));
  await settle(phone);
  await look();
  if (!isAtHome()) await phone.page.evaluate(() => dev.router.back());
  await phone.page.waitForURL(isAtHome);
}
