import { allocate, type Cents, cents, negate, sumCents } from '../money';
import type { Business } from '../records/business';
import type { Transaction } from '../records/transaction';
import { type CategoryKey, categoryKind, type CategoryKind } from '../tax/categories';

/** The fields of a transaction that decide what it adds to the books. */
export type LedgerEntry = Pick<
  Transaction,
  | 'amountCents'
  | 'categoryKey'
  | 'isBusiness'
  | 'splits'
  | 'status'
  | 'gstCents'
  | 'qstCents'
  | 'deletedAt'
>;

export type TaxStanding = Pick<Business, 'country' | 'isTaxRegistered'>;

/** The business's share of an entry in one category. Both amounts are signed, money in positive. */
export interface Posting {
  categoryKey: CategoryKey;
  /** Net of `recoverableTaxCents`. */
  amountCents: Cents;
  /** GST/HST and QST that a registrant claims back or owes. It lies outside profit. */
  recoverableTaxCents: Cents;
}

function recoverableTax(entry: LedgerEntry, business: TaxStanding): Cents {
  const isRegistrant = business.country === 'CA' && business.isTaxRegistered;
  const tax = isRegistrant ? entry.gstCents + entry.qstCents : 0;
  return cents(Math.sign(entry.amountCents) * Math.min(tax, Math.abs(entry.amountCents)));
}

/**
 * What an entry adds to the books: nothing if it is pending, deleted or personal. Every total in
 * the product is a sum of postings, so no two screens or files can disagree.
 */
export function postingsOf(entry: LedgerEntry, business: TaxStanding): Posting[] {
  if (entry.status !== 'confirmed' || entry.deletedAt !== null) return [];
  const whole = { weight: 1, categoryKey: entry.categoryKey, isBusiness: entry.isBusiness };
  const taxedParts = allocate(recoverableTax(entry, business), entry.splits ?? [whole]).map(
    ({ share, ...part }) => ({ ...part, tax: share }),
  );
  return allocate(entry.amountCents, taxedParts)
    .filter((part) => part.isBusiness)
    .map((part) => ({
      categoryKey: part.categoryKey ?? (entry.amountCents > 0 ? 'other-income' : 'other-expenses'),
      amountCents: cents(part.share - part.tax),
      recoverableTaxCents: part.tax,
    }));
}

export interface Totals {
  incomeCents: Cents;
  /** Positive when money was spent. */
  expenseCents: Cents;
  profitCents: Cents;
  /** Signed, and with the categories outside profit. */
  byCategory: Map<CategoryKey, Cents>;
}

export function totalsOf(entries: Iterable<LedgerEntry>, business: TaxStanding): Totals {
  const byCategory = new Map<CategoryKey, Cents>();
  for (const entry of entries) {
    for (const { categoryKey, amountCents } of postingsOf(entry, business)) {
      byCategory.set(categoryKey, cents((byCategory.get(categoryKey) ?? 0) + amountCents));
    }
  }
  const totalOfKind = (kind: CategoryKind) =>
    sumCents(
      [...byCategory].filter(([key]) => categoryKind(key) === kind).map(([, total]) => total),
    );
  const incomeCents = totalOfKind('income');
  const expenseCents = negate(totalOfKind('expense'));
  return { incomeCents, expenseCents, profitCents: cents(incomeCents - expenseCents), byCategory };
}
