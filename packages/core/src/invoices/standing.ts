import { type Day, dayAt } from '../day';
import { sumCents } from '../money';
import { canCharge } from '../payments/amounts';
import type { Invoice, InvoiceTerms } from '../records/invoice';
import type { Closing } from './api';
import { invoiceTotals } from './totals';

export const DEFAULT_DAYS_TO_PAY = 14;
export const USUAL_DAYS_TO_PAY = [0, 7, DEFAULT_DAYS_TO_PAY, 30];

/** The prefix keeps a spreadsheet from dropping the zeros. */
export const invoiceNumber = (number: number) => `INV-${String(number).padStart(4, '0')}`;

/** Null unless `invoiceNumber` could have written it. */
export const parseInvoiceNumber = (text: string | null) =>
  Number(text?.match(/^INV-(\d{4,7})$/)?.[1]) || null;

export type InvoiceStanding = Invoice['status'] | 'being-paid' | 'overdue';

/** `today` is the business's own day. */
export function invoiceStanding(invoice: Invoice, today: Day): InvoiceStanding {
  if (invoice.status !== 'sent') return invoice.status;
  if (invoice.isBeingPaid) return 'being-paid';
  return invoice.dueDate < today ? 'overdue' : 'sent';
}

export const awaitsCustomer = ({ status, isBeingPaid }: Invoice) =>
  status === 'sent' && !isBeingPaid;

export const canClose = (invoice: Invoice, as: Closing) =>
  awaitsCustomer(invoice) || (as === 'void' && invoice.status === 'unsent');

/** The fields that keep a draft from being sent. It can be saved as it is. */
export function unsendableFields(terms: InvoiceTerms, today: Day) {
  const isWanting = {
    customerEmail: terms.customerEmail === null,
    lines: !canCharge(invoiceTotals(terms).totalCents),
    dueDate: terms.dueDate < today,
  };
  return (Object.keys(isWanting) as (keyof typeof isWanting)[]).filter((name) => isWanting[name]);
}

/** What customers owe on these sent invoices. */
export function receivables(invoices: Invoice[], today: Day) {
  const totalOf = (some: Invoice[]) => sumCents(some.map((one) => invoiceTotals(one).totalCents));
  const overdue = invoices.filter((invoice) => invoiceStanding(invoice, today) === 'overdue');
  return { unpaidCents: totalOf(invoices), overdueCents: totalOf(overdue) };
}

export type Issue = Pick<Invoice, 'sentAt' | 'createdAt'>;

export const issuedOn = ({ sentAt, createdAt }: Issue, timeZone: string) =>
  dayAt(sentAt ?? createdAt, timeZone);
