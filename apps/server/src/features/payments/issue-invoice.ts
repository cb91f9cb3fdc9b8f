import { Refusal } from '@mileage/core/api/refusal';
import { dayAt, instantAt } from '@mileage/core/day';
import { Id } from '@mileage/core/id';
import { termsFingerprint } from '@mileage/core/invoices/api';
import {
  invoiceNumber,
  parseInvoiceNumber,
  unsendableFields,
} from '@mileage/core/invoices/standing';
import { invoiceTotals } from '@mileage/core/invoices/totals';
import { type Patch, update } from '@mileage/core/records/changes';
import type { Invoice } from '@mileage/core/records/invoice';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { DatabaseTransaction } from '../../db/database';
import { type Attempt, defineJob, enqueue } from '../../jobs/job';
import type { Services } from '../../services';
import { isAccount, type Merchant } from './merchant';
import type { InvoiceIds, NewInvoice } from './processor';
import { reconcileInvoice } from './reconcile';
import { recoverInvoice } from './recover-invoice';
import { paymentAccounts } from './tables';

const LAST_MINUTE = 24 * 60 - 1;

export const issueInvoiceJob = defineJob({
  name: 'issue-invoice',
  payload: z.object({ account: z.string(), invoiceId: Id }),
  // About 20 minutes. After that the owner is told, and can try again.
  maxAttempts: 8,
});

async function nextNumber(tx: DatabaseTransaction, account: string, highestGiven: number) {
  const [row] = await tx
    .update(paymentAccounts)
    .set({
      lastInvoiceNumber: sql`greatest(${paymentAccounts.lastInvoiceNumber}, ${highestGiven}) + 1`,
    })
    .where(isAccount(account))
    .returning();
  return row?.lastInvoiceNumber;
}

/** Whether it went out before a restore from a backup. If so, its record is made whole again. */
async function wasSentBefore(
  services: Services,
  merchant: Merchant,
  invoiceId: Id,
  latest: InvoiceIds[],
) {
  for (const earlier of latest.filter((one) => one.invoiceId === invoiceId)) {
    if (!(await recoverInvoice(services, merchant, earlier))) continue;
    await reconcileInvoice(services, merchant, earlier.processorId);
    return true;
  }
  return false;
}

/** Freezes the invoice, numbers it and queues its mail, all or none, so no number is skipped. */
export async function queueInvoice(
  services: Services,
  merchant: Merchant,
  { invoiceId, fingerprint }: { invoiceId: Id; fingerprint: Id },
) {
  const { books, clock } = services;
  const { userId, account, business, processor } = merchant;
  const latest = await processor.latestInvoices(account);
  if (await wasSentBefore(services, merchant, invoiceId, latest))
    throw new Refusal('invoice-changed');
  // Our own count goes back with a restore too.
  const highestGiven = Math.max(0, ...latest.map(({ number }) => parseInvoiceNumber(number) ?? 0));
  await books.edit(userId, async ({ find, write, tx }) => {
    const invoice = await find('invoices', invoiceId);
    if (!invoice || termsFingerprint(invoice) !== fingerprint) throw new Refusal('invoice-changed');
    if (invoice.status !== 'draft' && invoice.status !== 'unsent') return;
    const sentAt = clock.now();
    const [wanting] = unsendableFields(invoice, dayAt(sentAt, business.timeZone));
    if (wanting) throw new Refusal(wanting === 'dueDate' ? 'due-date-passed' : 'invalid-input');
    const number = invoice.number ?? (await nextNumber(tx, account, highestGiven));
    await write([update('invoices', invoiceId, { status: 'sending', number, sentAt })]);
    await enqueue(tx, issueInvoiceJob, { account, invoiceId });
  });
}

/** Changes the invoice unless its status has moved on since it was read. */
export const amendInvoice = (
  { books }: Services,
  { userId }: Merchant,
  { id, status }: Invoice,
  fields: Patch<'invoices'>,
) =>
  books.edit(userId, async ({ find, write }) => {
    if ((await find('invoices', id))?.status === status)
      await write([update('invoices', id, fields)]);
  });

function forProcessor(invoice: Invoice, timeZone: string): NewInvoice {
  const { id, number, customerName, customerEmail, taxPercent, dueDate, message } = invoice;
  if (number === null || customerEmail === null) throw new Error('The invoice was never queued');
  return {
    invoiceId: id,
    number: invoiceNumber(number),
    customer: { name: customerName, email: customerEmail },
    lines: invoiceTotals(invoice).lines,
    taxPercent,
    dueAt: instantAt(dueDate, LAST_MINUTE, timeZone),
    message,
  };
}

export async function issueInvoice(
  services: Services,
  merchant: Merchant,
  invoiceId: Id,
  { isLast }: Attempt,
) {
  const { processor, account, userId, business } = merchant;
  const invoice = await services.books.read(userId).find('invoices', invoiceId);
  if (invoice?.status !== 'sending') return;
  // The processor repeats a key's failure too, so each of the owner's tries has its own.
  const key = `invoice:${invoiceId}:${invoice.sentAt}`;
  try {
    // A backup can hold this job, and outlive the processor's memory of its key.
    if (await wasSentBefore(services, merchant, invoiceId, await processor.latestInvoices(account)))
      return;
    const processorId =
      invoice.processorId ??
      (await processor.draftInvoice(account, { key, ...forProcessor(invoice, business.timeZone) }));
    await amendInvoice(services, merchant, invoice, { processorId });
    await processor.sendInvoice(account, processorId, { key });
    await reconcileInvoice(services, merchant, processorId);
  } catch (error) {
    const isRefused = error instanceof Refusal && error.code === 'payment-refused';
    if (!isRefused && !isLast) throw error;
    services.log.warn({ err: error }, 'an invoice could not be sent');
    await amendInvoice(services, merchant, { ...invoice, status: 'sending' }, { status: 'unsent' });
  }
}
