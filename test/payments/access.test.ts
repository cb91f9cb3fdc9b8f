import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@mileage/core/day';
import { closeInvoice, getInvoiceLink, remindInvoice } from '@mileage/core/invoices/api';
import {
  createReaderToken,
  getPaymentAccount,
  refundPayment,
  sendReceipt,
  startOnboarding,
  startTap,
} from '@mileage/core/payments/api';
import { users } from '@mileage/server/features/accounts/tables';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { premiumOwner, SALE, testSeller } from '../support/payments';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const SELLING_ROUTES = [startOnboarding, createReaderToken, startTap];
const inputFor = ({ businessId }) => ({ businessId, requestId: randomUUID(), sale: SALE });

test('onboarding moves through its states, and a used link is replaced for an hour', async () => {
  const { call, businessId } = await premiumOwner(server);
  const status = async () => (await call(getPaymentAccount, { businessId })).status;
  const submit = (url, choice) => fetch(`${url}?choice=${choice}`, { method: 'POST' });
  expect(await status()).toBe('none');

  const { url } = await call(startOnboarding, { businessId });
  expect(await (await submit(url, 'incomplete')).text()).toContain('mileage://payments');
  expect(await status()).toBe('incomplete');

  const replacement = await fetch(url);
  expect(replacement.url).not.toBe(url);
  expect(await replacement.text()).toContain('Oak &amp; Awl');
  await submit(replacement.url, 'in-review');
  expect(await status()).toBe('in-review');
  await expect(call(startTap, inputFor({ businessId }))).rejects.toThrow('payments-not-ready');

  server.clock.offsetMs += 2 * HOUR_MS;
  expect((await fetch(url)).url).toBe(`${server.url}/payments`);
  expect((await fetch(`${server.url}/payments/onboarding?pass=x`)).url).toBe(
    `${server.url}/payments`,
  );
});

test('a Canadian business has no payment routes', async () => {
  const owner = await premiumOwner(server, { country: 'CA', region: 'ON' });
  for (const route of [getPaymentAccount, ...SELLING_ROUTES]) {
    await expect(owner.call(route, inputFor(owner))).rejects.toThrow('not-found');
  }
});

test('after Premium ends nothing new is asked of customers, but refunds and voiding work', async () => {
  const seller = await testSeller(server);
  const { id: paymentId, processorId } = await seller.openTap();
  const { id: invoiceId } = await seller.send(await seller.draft());
  await server.billing.expire(seller.userId);
  await server.payments.pay(seller.account, processorId, 'tap');
  expect(await seller.ledger()).toHaveLength(4);

  for (const route of [...SELLING_ROUTES, remindInvoice]) {
    const input = { ...inputFor(seller), invoiceId };
    await expect(seller.call(route, input)).rejects.toThrow('premium-required');
  }
  await expect(seller.send(await seller.draft())).rejects.toThrow('premium-required');

  const refund = { paymentId, requestId: randomUUID(), amountCents: 5913 };
  const stranger = await testSeller(server);
  await expect(stranger.call(refundPayment, refund)).rejects.toThrow('not-found');
  await expect(stranger.call(getInvoiceLink, { invoiceId })).rejects.toThrow('not-found');
  await expect(stranger.call(startTap, inputFor(seller))).rejects.toThrow('not-found');

  expect(await seller.call(refundPayment, refund)).toEqual({ status: 'refunded' });
  await seller.call(closeInvoice, { invoiceId, as: 'void' });
});

test('no customer is mailed for an owner whose address is unconfirmed', async () => {
  const seller = await testSeller(server);
  const receipt = { paymentId: (await seller.openTap()).id, email: 'payer@example.test' };
  await server.db.update(users).set({ emailVerified: false }).where(eq(users.id, seller.userId));
  await expect(seller.call(sendReceipt, receipt)).rejects.toThrow('email-unverified');
  await expect(seller.send(await seller.draft())).rejects.toThrow('email-unverified');
});

test('a tap needs an address and a total that can be charged', async () => {
  const seller = await testSeller(server, { address: null });
  await expect(seller.openTap()).rejects.toThrow('address-required');
  for (const saleCents of [-1, 0.5, 10, 99_999_999]) {
    const sale = { ...SALE, saleCents, tipCents: 0 };
    await expect(seller.openTap(sale)).rejects.toThrow('invalid-input');
  }
});
