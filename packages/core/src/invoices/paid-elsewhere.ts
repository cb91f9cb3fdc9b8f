import { isSameMerchantKey, merchantKey } from '../categorize/merchant';
import { isHandedIn } from '../categorize/wording';
import type { Day } from '../day';
import { derivedId, type Id } from '../id';
import { type BillingDays, isConfirmedTransfer, isStatementLine, matchId } from '../matching/match';
import { acceptMatch } from '../matching/resolve';
import { type Cents, cents, sumCents } from '../money';
import { type Change, type Draft, upsert } from '../records/changes';
import type { Invoice } from '../records/invoice';
import type { Payment } from '../records/payment';
import { Transaction } from '../records/transaction';
import { fold } from '../words';
import { invoiceNumber, type Issue, issuedOn } from './standing';
import { invoiceTotals } from './totals';

/** The part of an invoice that hasn't passed through the processor, and so has booked nothing. */
export function paidElsewhere(invoice: Invoice, payments: readonly Payment[]): Cents {
  const booked = payments.flatMap(({ paidAt, grossCents }) => (paidAt === null ? [] : grossCents));
  return cents(Math.max(0, invoiceTotals(invoice).totalCents - sumCents(booked)));
}

export const incomeEntryId = (invoiceId: Id) => derivedId('transactions', invoiceId, 'income');

export function billingDaysOf(
  paid: readonly (Issue & { id: Id })[],
  timeZone: string,
): BillingDays {
  const byEntry = new Map(paid.map((invoice) => [incomeEntryId(invoice.id), invoice]));
  return (entryId) => {
    const invoice = byEntry.get(entryId);
    return invoice && issuedOn(invoice, timeZone);
  };
}

/** Those of these entries that are neither booked for a payment nor the income of a paid invoice. */
export function possibleDeposits(entries: readonly Transaction[], paid: readonly Invoice[]) {
  const taken = new Set(paid.map(({ id }) => incomeEntryId(id)));
  return entries.filter(({ id, source }) => source !== 'payment' && !taken.has(id));
}

/** It names the customer, or is cash or a check that names nobody. */
function mayBeFrom(customer: string, { merchant, descriptor }: Transaction) {
  const wording = fold(descriptor ?? '');
  return (
    isSameMerchantKey(merchantKey(customer), merchantKey(merchant ?? '')) ||
    (wording !== '' && ` ${wording} `.includes(` ${fold(customer)} `)) ||
    isHandedIn(wording)
  );
}

/**
 * The deposit to propose. Taking another sale of the same amount would drop that sale from the books,
 * and one from before the invoice may be a regular customer's last payment.
 */
export const likelyDeposit = (invoice: Invoice, sentOn: Day, deposits: readonly Transaction[]) =>
  deposits.find(
    (one) =>
      one.date >= sentOn && !isConfirmedTransfer(one) && mayBeFrom(invoice.customerName, one),
  );

function incomeOf(invoice: Invoice, amountCents: Cents, date: Day) {
  const { subtotalCents, taxCents } = invoiceTotals(invoice);
  const parts = [
    { weight: subtotalCents, categoryKey: 'sales' as const, isBusiness: true },
    { weight: taxCents, categoryKey: 'sales-tax' as const, isBusiness: true },
  ];
  return {
    id: incomeEntryId(invoice.id),
    businessId: invoice.businessId,
    date,
    amountCents,
    categoryKey: 'sales',
    splits: taxCents > 0 ? parts : null,
    merchant: invoice.customerName,
    descriptor: null,
    note: invoice.number === null ? null : invoiceNumber(invoice.number),
    status: 'confirmed',
    source: 'manual',
  } satisfies Draft<'transactions'>;
}

/** The owner's own entry, so that a bank's line for the same money is offered as its match. */
export const incomeEntry = (invoice: Invoice, amountCents: Cents, date: Day) =>
  upsert('transactions', incomeOf(invoice, amountCents, date));

/** The same entry, in place of a deposit that the books have already and that hides the tax. */
export function incomeFromDeposit(invoice: Invoice, deposit: Transaction): Change[] {
  const { amountCents, date, createdAt } = deposit;
  const income = Transaction.parse({ ...incomeOf(invoice, amountCents, date), createdAt });
  const kind = isStatementLine(deposit) ? 'join' : 'duplicate';
  return [
    incomeEntry(invoice, amountCents, date),
    ...acceptMatch({ id: matchId(income.id, deposit.id), kind, entries: [income, deposit] }),
  ];
}
