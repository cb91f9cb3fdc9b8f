import type { Day } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { receivables } from '@mileage/core/invoices/standing';
import type { Invoice } from '@mileage/core/records/invoice';
import { Q } from '@nozbe/watermelondb';
import { uniqBy } from 'es-toolkit';
import type { Reader } from '../../db/store';

const RECENT_INVOICES = 100;

const STATUSES_IN = {
  all: null,
  unpaid: ['sending', 'unsent', 'sent'],
  draft: ['draft'],
  paid: ['paid'],
} satisfies Record<string, Invoice['status'][] | null>;
export type InvoiceView = keyof typeof STATUSES_IN;

export const findInvoice = (reader: Reader, id: Id) => reader.find('invoices', id);

export function listInvoices(reader: Reader, businessId: Id, view: InvoiceView, limit: number) {
  const statuses = STATUSES_IN[view];
  return reader.list(
    'invoices',
    Q.where('businessId', businessId),
    ...(statuses ? [Q.where('status', Q.oneOf(statuses))] : []),
    Q.sortBy('createdAt', Q.desc),
    Q.take(limit),
  );
}

export const getReceivables = async (reader: Reader, businessId: Id, today: Day) =>
  receivables(
    await reader.list('invoices', Q.where('businessId', businessId), Q.where('status', 'sent')),
    today,
  );

/** The latest invoice of each recent customer. */
export const recentCustomers = async (reader: Reader, businessId: Id) =>
  uniqBy(
    await listInvoices(reader, businessId, 'all', RECENT_INVOICES),
    ({ customerName }) => customerName,
  );

export const listInvoicePayments = (reader: Reader, invoiceId: Id) =>
  reader.list('payments', Q.where('invoiceId', invoiceId), Q.sortBy('createdAt'));
