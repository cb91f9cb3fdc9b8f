import type { Day } from '../day';
import { derivedId, type Id } from '../id';
import { type Cents, cents, sumCents, ZERO } from '../money';
import { upsert } from '../records/changes';
import type { Invoice } from '../records/invoice';
import type { Payment } from '../records/payment';
import { invoiceNumber } from './standing';
import { invoiceTotals } from './totals';

/** The part of a paid invoice that didn't pass through the processor, and so booked nothing. */
export function paidElsewhere(invoice: Invoice, payments: readonly Payment[]): Cents {
  if (invoice.status !== 'paid') return ZERO;
  const booked = payments.flatMap(({ paidAt, grossCents }) => (paidAt === null ? [] : grossCents));
  return cents(Math.max(0, invoiceTotals(invoice).totalCents - sumCents(booked)));
}

export const incomeEntryId = (invoiceId: Id) => derivedId('transactions', invoiceId, 'income');

/** The owner's own entry, so that a bank's line for the same money is offered as its match. */
export function incomeEntry(invoice: Invoice, amountCents: Cents, date: Day) {
  const { subtotalCents, taxCents } = invoiceTotals(invoice);
  const parts = [
    { weight: subtotalCents, categoryKey: 'sales' as const, isBusiness: true },
    { weight: taxCents, categoryKey: 'sales-tax' as const, isBusiness: true },
  ];
  return upsert('transactions', {
    id: incomeEntryId(invoice.id),
    businessId: invoice.businessId,
    date,
    amountCents,
    categoryKey: 'sales',
    splits: taxCents > 0 ? parts : null,
    merchant: invoice.customerName,
    note: invoice.number === null ? null : invoiceNumber(invoice.number),
    status: 'confirmed',
    source: 'manual',
  });
}
