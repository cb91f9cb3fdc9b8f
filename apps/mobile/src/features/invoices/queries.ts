import { addDays, type Day } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { billingDaysOf, possibleDeposits } from '@mileage/core/invoices/paid-elsewhere';
import { type Issue, receivables } from '@mileage/core/invoices/standing';
import { EARLY_PAYMENT_DAYS } from '@mileage/core/matching/compare';
import type { Cents } from '@mileage/core/money';
import { Invoice } from '@mileage/core/records/invoice';
import { Q } from '@nozbe/watermelondb';
import { orderBy } from 'es-toolkit';
import type { Reader } from '../../db/store';

const RECENT_INVOICES = 100;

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

/** Nothing, in books with no paid invoice. */
export async function getBillingDays(reader: Reader, businessId: Id) {
  const paid = await reader.sql<Issue & { id: Id }>(
    ['invoices'],
    `select id, sentAt, createdAt from invoices
     where businessId = ? and deletedAt is null and status = 'paid'`,
    [businessId],
  );
  const business = paid.length > 0 ? await reader.find('businesses', businessId) : null;
  return business ? billingDaysOf(paid, business.timeZone) : undefined;
}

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
