import { Refusal } from '@mileage/core/api/refusal';
import { totalsOf } from '@mileage/core/books/ledger';
import { DAY_MS, MINUTE_MS } from '@mileage/core/day';
import {
  closeInvoice,
  getInvoiceLink,
  remindInvoice,
  sendInvoice,
  termsFingerprint,
} from '@mileage/core/invoices/api';
import {
  incomeEntry,
  incomeFromDeposit,
  paidElsewhere,
  possibleDeposits,
} from '@mileage/core/invoices/paid-elsewhere';
import { invoiceTotals } from '@mileage/core/invoices/totals';
import { findMatches } from '@mileage/core/matching/find-matches';
import { update } from '@mileage/core/records/changes';
import { paymentAccounts } from '@mileage/server/features/payments/tables';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { SHOP, testSeller } from '../support/payments';
import { testPhone } from '../support/phone';
import { expense } from '../support/records';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const processor = server.payments;
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const mailsFor = ({ customerEmail }) => server.inbox.mails.filter(({ to }) => to === customerEmail);

test('tax that could round two ways gives one total in the app, mail, page and books', async () => {
  const seller = await testSeller(server);
  // Each line's own tax would round up from 82.5 cents, making $32.49.
  const lines = [1, 2, 3].map(() => ({ description: '<b>Trim</b>', quantity: 1, unitCents: 1000 }));
  const invoice = await seller.send(await seller.draft({ lines }));
  const { url } = await seller.call(getInvoiceLink, { invoiceId: invoice.id });
  const page = await (await fetch(`${url}?choice=card`, { method: 'POST' })).text();

  expect(invoiceTotals(invoice).totalCents).toBe(3248);
  expect(mailsFor(invoice)[0].text).toContain('$32.48');
  expect(page).toContain('$32.48');
  expect(page).toContain('&lt;b&gt;Trim');
  expect(await seller.ledger()).toEqual(['processing-fees -124', 'sales 3000', 'sales-tax 248']);
  expect((await seller.list('transactions'))[0].note).toBe('INV-0001');
  expect(await seller.list('payments')).toMatchObject([
    { grossCents: 3248, invoiceId: invoice.id },
  ]);
  expect(await seller.find('invoices', invoice.id)).toMatchObject({ status: 'paid' });
});

test('invoices sent at once, and twice, are numbered in sequence and mailed once', async () => {
  const seller = await testSeller(server);
  const [, ...drafts] = await Promise.all([1, 2, 3, 4].map(() => seller.draft()));
  const send = (one) =>
    seller.call(sendInvoice, { invoiceId: one.id, fingerprint: termsFingerprint(one) });
  await Promise.all([...drafts, ...drafts].map(send));
  await server.runJobs();
  expect((await seller.list('invoices')).map(({ number }) => number).sort()).toEqual([
    1,
    2,
    3,
    null,
  ]);
  expect(drafts.map((one) => mailsFor(one).length)).toEqual([1, 1, 1]);
  expect(await seller.list('payments')).toEqual([]);
});

test('a number isn’t given twice when a restore has set the count back', async () => {
  const seller = await testSeller(server);
  await seller.send(await seller.draft());
  await server.db.update(paymentAccounts).set({ lastInvoiceNumber: 0 });
  expect(await seller.send(await seller.draft())).toMatchObject({ number: 2 });
});

test('a bank transfer stays pending, can fail, and is booked only when it arrives', async () => {
  const seller = await testSeller(server);
  const { id, payment } = await seller.send(await seller.draft());
  await processor.pay(seller.account, payment, 'transfer', 'processing');
  await server.passTime(3 * DAY_MS);
  expect(await seller.list('payments')).toMatchObject([{ status: 'pending' }]);
  await expect(seller.call(closeInvoice, { invoiceId: id, as: 'void' })).rejects.toThrow(
    'invoice-changed',
  );

  await processor.settle(seller.account, payment, 'declined');
  expect(await seller.ledger()).toEqual([]);
  expect(await seller.find('invoices', id)).toMatchObject({ status: 'sent', isBeingPaid: false });

  await processor.pay(seller.account, payment, 'transfer', 'processing');
  await processor.settle(seller.account, payment, 'succeeded');
  expect(await seller.ledger()).toEqual(['processing-fees -173', 'sales 20000', 'sales-tax 1650']);
});

test('an invoice that is reduced after a decline is booked for what was paid', async () => {
  const seller = await testSeller(server);
  const { payment } = await seller.send(await seller.draft());
  await processor.pay(seller.account, payment, 'card', 'declined');
  await server.runJobs();

  await processor.pay(seller.account, payment, 'card');
  const paid = await processor.readPayment(seller.account, payment);
  vi.spyOn(processor, 'readPayment').mockResolvedValue({
    ...paid,
    amountCents: 10_825,
    feeCents: 344,
  });
  expect(await seller.ledger()).toEqual(['processing-fees -344', 'sales 10000', 'sales-tax 825']);
});

test('one reminder goes out in a day, and a void invoice takes neither reminder nor payment', async () => {
  const seller = await testSeller(server);
  const invoice = await seller.send(await seller.draft());
  const remind = () => seller.call(remindInvoice, { invoiceId: invoice.id });
  await Promise.all([remind(), remind()]);
  expect(mailsFor(invoice)).toHaveLength(2);

  await seller.call(closeInvoice, { invoiceId: invoice.id, as: 'void' });
  await expect(remind()).rejects.toThrow('invoice-changed');
  expect(await processor.pay(seller.account, invoice.payment, 'card')).toBe('canceled');
});

test('an invoice paid by check can’t be paid again, and its income counts once beside the deposit', async () => {
  const seller = await testSeller(server);
  const { id, payment } = await seller.send(await seller.draft());
  await seller.call(closeInvoice, { invoiceId: id, as: 'paid' });
  expect(await processor.pay(seller.account, payment, 'card')).toBe('canceled');
  expect(await seller.ledger()).toEqual([]);

  const invoice = await seller.find('invoices', id);
  const income = incomeEntry(invoice, paidElsewhere(invoice, []), '2026-03-02');
  await seller.write(income, income);
  const entries = await seller.list('transactions');
  expect(Object.fromEntries(totalsOf(entries, SHOP).byCategory)).toEqual({
    sales: 20_000,
    'sales-tax': 1650,
  });
  const deposit = { ...entries[0], id, source: 'bank', merchant: 'Mobile Deposit', splits: null };
  expect(findMatches([...entries, deposit], new Set())).toMatchObject([{ kind: 'join' }]);
});

test('a check that was deposited before its invoice was marked counts once, without its tax', async () => {
  const seller = await testSeller(server);
  const invoice = await seller.send(await seller.draft());
  const line = { source: 'bank', date: '2026-12-30', amountCents: 21_650, categoryKey: 'sales' };
  await seller.write(expense(seller.businessId, line));
  const [deposit] = possibleDeposits(await seller.list('transactions'), []);
  await seller.write(...incomeFromDeposit(invoice, deposit));

  const entries = await seller.list('transactions');
  expect(entries).toMatchObject([{ date: '2026-12-30', merchant: 'Ada Byron' }]);
  expect(totalsOf(entries, SHOP).profitCents).toBe(20_000);
  expect(possibleDeposits(entries, [invoice])).toEqual([]);
});

test('an outage is waited out, and a refused invoice keeps its number for another try', async () => {
  const seller = await testSeller(server);
  const draft = await seller.draft();
  vi.spyOn(processor, 'sendInvoice')
    .mockRejectedValueOnce(new Refusal('vendor-down'))
    .mockRejectedValueOnce(new Refusal('payment-refused'));
  await expect(seller.send(draft)).rejects.toThrow('vendor-down');
  expect(await seller.find('invoices', draft.id)).toMatchObject({ status: 'sending' });
  await server.runJobs(MINUTE_MS);
  expect(await seller.find('invoices', draft.id)).toMatchObject({ status: 'unsent' });

  expect(await seller.send(draft)).toMatchObject({ status: 'sent', number: 1 });
  expect((await processor.account(seller.account)).invoices).toHaveLength(1);
});

test('only what the owner saw is sent, and an edit made offline can’t change it later', async () => {
  const seller = await testSeller(server);
  await expect(seller.send(await seller.draft({ dueDate: '2020-01-01' }))).rejects.toThrow(
    'due-date-passed',
  );
  const draft = await seller.draft();
  await expect(seller.send({ ...draft, taxPercent: 5 })).rejects.toThrow('invoice-changed');

  const phone = await testPhone(server, seller);
  await phone.syncUp();
  await seller.send(await phone.store.find('invoices', draft.id));
  await phone.store.write([update('invoices', draft.id, { taxPercent: 0 })]);
  expect((await phone.syncUp()).refused).toMatchObject([{ reason: 'invoice-sent' }]);
  expect(await seller.find('invoices', draft.id)).toMatchObject({ taxPercent: 8.25 });
});
