import { compact, sumBy } from 'es-toolkit';
import { addDays, ALL_TIME, type Day, isWithin, type Period, yearOf } from '../day';
import { allocate, type Cents, cents, negate, sumCents, ZERO } from '../money';
import type { Business } from '../records/business';
import type { SplitPart, Transaction } from '../records/transaction';
import { type CategoryKey, categoryKind, type CategoryKind } from '../tax/categories';
import { isUntaxed } from './sharing';

/** The fields of a transaction that decide what it adds to the books. */
export type LedgerEntry = Pick<
  Transaction,
  | 'date'
  | 'amountCents'
  | 'categoryKey'
  | 'isBusiness'
  | 'splits'
  | 'status'
  | 'gstCents'
  | 'qstCents'
  | 'deletedAt'
>;

export type TaxStanding = Pick<Business, 'country' | 'taxRegistration'>;

/** The business's share of an entry in one category. Both amounts are signed, money in positive. */
export interface Posting {
  categoryKey: CategoryKey;
  /** Net of `recoverableTaxCents`. */
  amountCents: Cents;
  /** GST/HST and QST that a registrant claims back or owes. It lies outside profit. */
  recoverableTaxCents: Cents;
}

export const registeredPeriod = ({ country, taxRegistration }: TaxStanding): Period | null =>
  country === 'CA' && taxRegistration
    ? { from: taxRegistration.from, to: taxRegistration.to ?? ALL_TIME.to }
    : null;

export function recoversTax(business: TaxStanding, day: Day) {
  const period = registeredPeriod(business);
  return period !== null && isWithin(day, period);
}

export function isRegisteredIn(business: TaxStanding, year: number) {
  const period = registeredPeriod(business);
  return period !== null && yearOf(period.from) <= year && year <= yearOf(period.to);
}

/** All time, cut where a registration begins or ends. Entries may be summed only within a part. */
export function taxPeriods(business: TaxStanding): Period[] {
  const { from, to } = registeredPeriod(business) ?? ALL_TIME;
  return compact([
    from > ALL_TIME.from && { ...ALL_TIME, to: addDays(from, -1) },
    { from, to },
    to < ALL_TIME.to && { ...ALL_TIME, from: addDays(to, 1) },
  ]);
}

function recoverableTax(entry: LedgerEntry, business: TaxStanding): Cents {
  const tax = recoversTax(business, entry.date) ? entry.gstCents + entry.qstCents : 0;
  return cents(Math.sign(entry.amountCents) * Math.min(tax, Math.abs(entry.amountCents)));
}

/** An entry's parts, each with its share of the amount and of the tax within it. */
export function partsOf(entry: LedgerEntry, tax: Cents) {
  const { amountCents, categoryKey, isBusiness, splits } = entry;
  if (!splits) return [{ categoryKey, isBusiness, gross: amountCents, tax }];
  const parts = allocate(amountCents, splits).filter(({ share }) => share !== 0);
  // An untaxed part gets none, as long as the others can hold all of it.
  const taxable = sumBy(parts, (part) => (isUntaxed(part) ? 0 : Math.abs(part.share)));
  const isSpared = (part: SplitPart) => isUntaxed(part) && taxable > Math.abs(tax);
  // The tax follows the shares, not the weights, so rounding never gives a part more tax than money.
  const shares = parts.map((part) => ({
    ...part,
    gross: part.share,
    weight: isSpared(part) ? 0 : Math.abs(part.share),
  }));
  return allocate(tax, shares).map((part) => ({ ...part, tax: part.share }));
}

/** The tax within a draw, a transfer or a loan is on nothing that the business bought or sold. */
const isTrade = (key: CategoryKey) => key === 'equipment' || categoryKind(key) !== 'outside';

/** Where money with no category counts. */
export const CATCH_ALL = { in: 'other-income', out: 'other-expenses' } as const;

export type Direction = keyof typeof CATCH_ALL;

export const directionOf = (amount: number): Direction => (amount > 0 ? 'in' : 'out');

/**
 * What an entry adds to the books: nothing if it is pending, deleted or personal. Every total in
 * the product is a sum of postings, so no two screens or files can disagree.
 */
export function postingsOf(entry: LedgerEntry, business: TaxStanding): Posting[] {
  if (entry.status !== 'confirmed' || entry.deletedAt !== null) return [];
  return partsOf(entry, recoverableTax(entry, business))
    .filter((part) => part.isBusiness)
    .map((part) => {
      const categoryKey = part.categoryKey ?? CATCH_ALL[directionOf(entry.amountCents)];
      const tax = part.tax !== 0 && isTrade(categoryKey) ? part.tax : ZERO;
      return { categoryKey, amountCents: cents(part.gross - tax), recoverableTaxCents: tax };
    });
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
  return totalsOfCategories(byCategory);
}

export function totalsOfCategories(byCategory: Totals['byCategory']): Totals {
  const totalOfKind = (kind: CategoryKind) =>
    sumCents(
      [...byCategory].filter(([key]) => categoryKind(key) === kind).map(([, total]) => total),
    );
  const incomeCents = totalOfKind('income');
  const expenseCents = negate(totalOfKind('expense'));
  return { incomeCents, expenseCents, profitCents: cents(incomeCents - expenseCents), byCategory };
}
