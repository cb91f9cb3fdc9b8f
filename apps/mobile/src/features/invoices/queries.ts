import { addDays, type Day } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { incomeEntryId, possibleDeposits } from '@mileage/core/invoices/paid-elsewhere';
import { receivables } from '@mileage/core/invoices/standing';
import type { Cents } from '@mileage/core/money';
import { Invoice } from '@mileage/core/records/invoice';
import { Q } from '@nozbe/watermelondb';
import { orderBy } from 'es-toolkit';
import type { Reader } from '../../db/store';

const RECENT_INVOICES = 100;
/** A customer may pay on the day of the job, and get the invoice later. */
const EARLY_PAYMENT_DAYS = 14;

const STATUSES_IN = {
  all: Invoice.shape.status.unwrap().options,
  unpaid: ['sending', 'unsent', 'sent'],
  draft: ['draft'],
  paid: ['paid'],
} satisfies Record<string, Invoice['status'][]>;
export type InvoiceView = keyof typeof STATUSES_IN;

export const findInvoice = (reader: Reader, id: Id) => reader.find('invoices', id);

/** Reads each status by its own stretch of the index, so few unpaid among many paid cost little. */
export async function listInvoices(
  reader: Reader,
  businessId: Id,
  view: InvoiceView,
  limit: number,
) {
  const newest = [Q.where('businessId', businessId), Q.sortBy('createdAt', Q.desc), Q.take(limit)];
  const lists = await Promise.all(
    STATUSES_IN[view].map((status) =>
      reader.list('invoices', Q.where('status', status), ...newest),
    ),
  );
  return orderBy(lists.flat(), ['createdAt'], ['desc']).slice(0, limit);
}

export const getReceivables = async (reader: Reader, businessId: Id, today: Day) =>
  receivables(
    await reader.list('invoices', Q.where('businessId', businessId), Q.where('status', 'sent')),
    today,
  );

export const recentInvoices = (reader: Reader, businessId: Id) =>
  listInvoices(reader, businessId, 'all', RECENT_INVOICES);

export const listInvoicePayments = (reader: Reader, invoiceId: Id) =>
  reader.list('payments', Q.where('invoiceId', invoiceId), Q.sortBy('createdAt'));

export const isIncomeEntered = async (reader: Reader, invoiceId: Id) =>
  (await reader.find('transactions', incomeEntryId(invoiceId))) !== null;

export const listPossibleDeposits = async (
  reader: Reader,
  businessId: Id,
  amountCents: Cents,
  sentOn: Day,
) =>
  possibleDeposits(
    await reader.list(
      'transactions',
      Q.where('businessId', businessId),
      Q.where('date', Q.gte(addDays(sentOn, -EARLY_PAYMENT_DAYS))),
      Q.where('amountCents', amountCents),
      Q.sortBy('date', Q.desc),
    ),
    await reader.list('invoices', Q.where('businessId', businessId), Q.where('status', 'paid')),
  );
