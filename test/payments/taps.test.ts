import { randomUUID } from 'node:crypto';
import { Refusal } from '@mileage/core/api/refusal';
import { totalsOf } from '@mileage/core/books/ledger';
import { addDays, DAY_MS, dayAt, HOUR_MS, instantAt } from '@mileage/core/day';
import { cancelTap, checkPayment, refundPayment, sendReceipt } from '@mileage/core/payments/api';
import { takingsOf } from '@mileage/core/payments/takings';
import { remove } from '@mileage/core/records/changes';
import { records } from '@mileage/server/features/sync/tables';
import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { loadSuggester } from '../../apps/mobile/src/features/transactions/load-suggester';
import { SALE, SHOP, testSeller } from '../support/payments';
import { testPhone } from '../support/phone';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const processor = server.payments;
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const BOOKED = ['processing-fees -175', 'sales 5000', 'sales-tax 413', 'tips 500'];

async function openSale() {
  const seller = await testSeller(server);
  const { id: paymentId, processorId } = await seller.openTap();
  return {
    ...seller,
    paymentId,
    processorId,
    payment: () => seller.find('payments', paymentId),
    tap: (outcome?) => processor.pay(seller.account, processorId, 'tap', outcome),
    refund: (amountCents, requestId = randomUUID()) =>
      seller.call(refundPayment, { paymentId, requestId, amountCents }),
  };
}

/** Pays the balance out, and gives the books' totals with the bank's line filed as suggested. */
async function afterPayout(sale) {
  const line = {
    amountCents: await processor.payOut(sale.account),
    merchant: null,
    descriptor: 'OAK AND AWL DEPOSIT',
    date: dayAt(server.clock.now(), SHOP.timeZone),
  };
  await server.runJobs();
  const phone = await testPhone(server, sale);
  await phone.syncUp();
  const { categoryKey } = (await loadSuggester(phone.store, sale.businessId))(line);
  const entries = await phone.store.list('transactions');
  const { profitCents, byCategory } = totalsOf(
    [...entries, { ...entries[0], ...line, categoryKey }],
    SHOP,
  );
  return { profit: profitCents, ...Object.fromEntries(byCategory) };
}

test('the worked example: $59.13 is charged, $53.25 is profit, and its payout is a transfer', async () => {
  const sale = await openSale();
  await sale.tap();
  expect(await sale.ledger()).toEqual(BOOKED);
  expect(await sale.payment()).toMatchObject({ grossCents: 5913, feeCents: 175 });
  expect(takingsOf(await sale.list('transactions'), SHOP)).toEqual({
    collectedCents: 5913,
    netCents: 5738,
  });
  expect(await afterPayout(sale)).toMatchObject({ profit: 5325, transfer: 5738, 'sales-tax': 413 });
});

test('the worked example: a full refund leaves a loss of the fee, which the bank then pays', async () => {
  const sale = await openSale();
  await sale.tap();
  expect(await sale.refund(5913)).toEqual({ status: 'refunded' });
  const reversed = ['customer-refunds -5000', 'customer-refunds -500', 'sales-tax -413'];
  expect(await sale.ledger()).toEqual([...BOOKED, ...reversed].sort());
  expect(await afterPayout(sale)).toMatchObject({ profit: -175, transfer: -175, 'sales-tax': 0 });
});

test('a double tap and a retry make one payment, which a decline does not end', async () => {
  const seller = await testSeller(server);
  const requestId = randomUUID();
  const [{ id, processorId }] = await Promise.all(
    [1, 2, 3].map(() => seller.openTap(SALE, requestId)),
  );
  await processor.pay(seller.account, processorId, 'tap', 'declined');
  expect(await seller.call(checkPayment, { paymentId: id })).toEqual({ status: 'failed' });
  expect(await seller.ledger()).toEqual([]);

  await processor.pay(seller.account, processorId, 'tap');
  await seller.openTap(SALE, requestId);
  expect(await seller.call(cancelTap, { paymentId: id })).toEqual({ status: 'succeeded' });
  expect(await seller.ledger()).toEqual(BOOKED);
  expect(await seller.list('payments')).toHaveLength(1);
});

test('a late evening’s sale and its late fee are both booked on the business’s own day', async () => {
  const sale = await openSale();
  const day = addDays(dayAt(server.clock.now(), SHOP.timeZone), 1);
  server.clock.offsetMs = instantAt(day, 23 * 60, SHOP.timeZone) - Date.now();
  await processor.holdFeesBack(sale.account, true);
  await sale.tap();
  expect(await sale.ledger()).toEqual(BOOKED.slice(1));

  server.clock.offsetMs += 2 * DAY_MS;
  await processor.holdFeesBack(sale.account, false);
  expect(await sale.ledger()).toEqual(BOOKED);
  for (const entry of await sale.list('transactions')) {
    expect(entry).toMatchObject({ date: day, status: 'confirmed', paymentId: sale.paymentId });
  }
});

test('a repeated refund is made once, too large a one is refused, and a failed one is undone', async () => {
  const sale = await openSale();
  await sale.tap();
  const requestId = randomUUID();
  await Promise.all([sale.refund(2000, requestId), sale.refund(2000, requestId)]);
  await expect(sale.refund(3914)).rejects.toThrow('payment-refused');
  expect(await sale.payment()).toMatchObject({ status: 'succeeded', refundedCents: 2000 });

  await processor.failRefund(sale.account, sale.processorId);
  await server.runJobs();
  expect(await sale.payment()).toMatchObject({ refundedCents: 0, hasFailedRefund: true });
  expect(totalsOf(await sale.list('transactions'), SHOP).profitCents).toBe(5325);
});

test('a refund that was made is not reported as a failure', async () => {
  const sale = await openSale();
  await sale.tap();
  await server.runJobs();
  vi.spyOn(processor, 'readPayment').mockRejectedValueOnce(new Refusal('vendor-down'));
  await sale.refund(2000);
  await server.runJobs();
  expect(await sale.payment()).toMatchObject({ refundedCents: 2000 });
});

test('the sweep books what no webhook told of, and an abandoned tap is canceled', async () => {
  const sale = await openSale();
  const abandoned = await sale.openTap();
  await sale.tap('processing');
  await server.passTime(HOUR_MS);
  expect(await sale.find('payments', abandoned.id)).toMatchObject({ status: 'failed' });
  expect(await sale.payment()).toMatchObject({ status: 'pending' });

  vi.spyOn(processor, 'verifyWebhook').mockResolvedValue(null);
  await processor.settle(sale.account, sale.processorId, 'succeeded');
  await processor.billFee(sale.account, 10);
  expect(await sale.ledger()).toEqual([]);
  await server.passTime(HOUR_MS);
  await server.passTime(HOUR_MS);
  expect(await sale.ledger()).toEqual(['processing-fees -10', ...BOOKED]);
  expect(sumBy(await sale.list('transactions'), (one) => one.amountCents)).toBe(
    await sale.balance(),
  );
});

test('a receipt is mailed only for a payment that went through', async () => {
  const sale = await openSale();
  const request = { paymentId: sale.paymentId, email: 'payer@example.test' };
  await expect(sale.call(sendReceipt, request)).rejects.toThrow('payment-refused');
  await sale.tap();
  await sale.call(sendReceipt, request);
  await server.runJobs();
  expect(server.inbox.mails.find(({ to }) => to === request.email).text).toContain(
    'Sale $50.00 + Sales tax $4.13 + Tip $5.00',
  );
  expect(await sale.payment()).toMatchObject({ receiptEmail: request.email });
});

test('a tap whose record a restore has lost is booked again with its tax and tip apart', async () => {
  const sale = await openSale();
  await server.db.delete(records).where(eq(records.id, sale.paymentId));
  await sale.tap();
  expect(await sale.ledger()).toEqual(BOOKED);
});

test('events for a deleted business are dropped', async () => {
  const sale = await openSale();
  await sale.write(remove('businesses', sale.businessId));
  await sale.tap();
  expect(await sale.ledger()).toEqual([]);
});
