import {
  closeInvoice,
  getInvoiceLink,
  sendInvoice,
  termsFingerprint,
} from '@mileage/core/invoices/api';
import { incomeEntry } from '@mileage/core/invoices/paid-elsewhere';
import { remove, update } from '@mileage/core/records/changes';
import { push } from '@mileage/core/sync/api';
import { payments } from '@mileage/server/features/payments/feature';
import { omit } from 'es-toolkit';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { backUp } from '../support/backup';
import { testSeller } from '../support/payments';
import { everyRecord, testPhone } from '../support/phone';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const processor = server.payments;
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const mailsFor = ({ customerEmail }) => server.inbox.mails.filter(({ to }) => to === customerEmail);

const booksOn = ({ store }) =>
  everyRecord(async (table) =>
    (await store.list(table)).map((row) => omit(row, ['createdAt', 'sentAt'])),
  );

async function startUp() {
  await payments(server.services).start();
  await server.runJobs();
}

/** One round to hear of the restore, and one to give back. */
const settle = (phone) => phone.syncUp().then(phone.syncUp);

test.each(['before', 'after'])(
  'a restore loses nothing of an invoice, if the phone syncs %s the first sweep',
  async (when) => {
    const seller = await testSeller(server);
    const [phone, other] = [await testPhone(server, seller), await testPhone(server, seller)];
    const [edited, byCheck] = [await seller.draft(), await seller.draft()];
    const restore = await backUp(server, seller);

    await seller.write(update('invoices', edited.id, { taxPercent: 5 }));
    await seller.send({ ...edited, taxPercent: 5 });
    await seller.send(byCheck);
    await seller.call(closeInvoice, { invoiceId: byCheck.id, as: 'paid' });
    await seller.write(incomeEntry(byCheck, 21_650, '2026-03-02'));
    const voided = await seller.send(await seller.draft());
    await seller.call(closeInvoice, { invoiceId: voided.id, as: 'void' });
    await processor.pay(seller.account, (await seller.send(await seller.draft())).payment, 'card');
    await server.runJobs();
    await phone.syncUp();
    const books = await booksOn(phone);

    await restore();
    if (when === 'before') await settle(phone);
    expect(await booksOn(phone)).toEqual(books);
    await startUp();
    expect(await settle(phone)).toMatchObject({ unsynced: 0, refused: [] });
    await other.syncUp();
    expect([await booksOn(phone), await booksOn(other)]).toEqual([books, books]);
    expect(mailsFor(edited)).toMatchObject([
      {
        text: expect.stringContaining(
          (await seller.call(getInvoiceLink, { invoiceId: edited.id })).url,
        ),
      },
    ]);
  },
);

/** The server has only the draft of an invoice that its customer holds. */
async function forgotten() {
  const seller = await testSeller(server);
  const draft = await seller.draft();
  const restore = await backUp(server, seller);
  const { payment, ...sent } = await seller.send(draft);
  await restore();
  const stored = () => seller.find('invoices', draft.id);
  return { seller, draft, payment, stored, sent: omit(sent, ['sentAt']) };
}

test('a forgotten invoice isn’t sent again, even reworded', async () => {
  const { seller, draft, stored, sent } = await forgotten();
  await seller.write(update('invoices', draft.id, { taxPercent: 0 }));
  await expect(seller.send(await stored())).rejects.toThrow('invoice-changed');
  expect(await stored()).toMatchObject(sent);
  expect(await seller.send(await seller.draft())).toMatchObject({ number: 2 });
  expect(mailsFor(draft)).toHaveLength(1);
});

test('nor is it by a job that the backup held', async () => {
  const { seller, draft, stored, sent } = await forgotten();
  vi.spyOn(processor, 'latestInvoices').mockResolvedValueOnce([]);
  await seller.call(sendInvoice, { invoiceId: draft.id, fingerprint: termsFingerprint(draft) });
  await server.runJobs();
  expect(await stored()).toMatchObject(sent);
  expect(mailsFor(draft)).toHaveLength(1);
});

test('its payment brings it back, though the owner has deleted the draft', async () => {
  const { seller, draft, payment, stored } = await forgotten();
  await seller.write(remove('invoices', draft.id));
  await processor.pay(seller.account, payment, 'transfer', 'processing');
  await server.runJobs();
  expect(await stored()).toMatchObject({ number: 1, status: 'sent', isBeingPaid: true });
  expect(await seller.list('payments')).toMatchObject([{ invoiceId: draft.id }]);
});

test('a late event about its payment doesn’t bring it back as unpaid', async () => {
  const seller = await testSeller(server);
  const restore = await backUp(server, seller);
  const { id, payment } = await seller.send(await seller.draft());
  await processor.pay(seller.account, payment, 'card');
  await server.runJobs();
  await restore();
  await processor.refund(seller.account, payment, { key: id, amountCents: 100 });
  await server.runJobs();
  expect(await seller.find('invoices', id)).toMatchObject({ status: 'paid' });
});

test('only the first start after a restore sweeps', async () => {
  await forgotten();
  await startUp();
  const eventsSince = vi.spyOn(processor, 'eventsSince');
  await startUp();
  expect(eventsSince).not.toHaveBeenCalled();
});

test('a copy made on the processor’s site doesn’t pass for it', async () => {
  const { seller, stored, sent } = await forgotten();
  const issued = await processor.readIssuedInvoice(seller.account, sent.processorId);
  vi.spyOn(processor, 'readIssuedInvoice').mockResolvedValue({ ...issued, number: 'A1B2-0001' });
  await startUp();
  expect(await stored()).toMatchObject({ status: 'draft' });
});

test('a phone’s word alone makes no invoice sent or paid', async () => {
  const seller = await testSeller(server);
  const draft = await seller.draft();
  const claim = { ...draft, status: 'paid', number: 7, processorId: 'invoice_7' };
  const rows = [claim, { ...claim, id: crypto.randomUUID() }].map((row) => ({
    table: 'invoices',
    row,
    version: 9,
    changed: [],
  }));
  const { refused } = await seller.call(push, { id: crypto.randomUUID(), rows });
  await startUp();
  expect(refused).toMatchObject([{ reason: 'server-owned' }, { reason: 'server-owned' }]);
  expect(await seller.list('invoices')).toEqual([draft]);
});
