import { groupBy, sortBy } from 'es-toolkit';
import type { EntryFilter } from '../books/filter';
import {
  type LedgerEntry,
  type TaxStanding,
  type Totals,
  totalsOf,
  totalsOfCategories,
} from '../books/ledger';
import { type DistanceUnit, fromMeters } from '../distance';
import { type Cents, cents, negate, ZERO } from '../money';
import { type CategoryKey, categoryKind } from '../tax/categories';

type Side = 'income' | 'expense';

/** Under a tenth of a mile, a profit for each mile would mean nothing. */
const LEAST_METERS = 160;

/** Narrows a filter to the entries that count in a total. */
export const counted = (filter: EntryFilter): EntryFilter => ({
  ...filter,
  status: 'confirmed',
  use: 'business',
});

/** Half a cent rounds away from zero. */
export const dividedBy = (amount: Cents, divisor: number) =>
  cents(Math.sign(amount) * Math.round(Math.abs(amount) / divisor));

export const perDistance = (amount: Cents, meters: number, unit: DistanceUnit) =>
  meters < LEAST_METERS ? null : dividedBy(amount, fromMeters(meters, unit));

export const sideTotal = (totals: Totals, side: Side) =>
  side === 'income' ? totals.incomeCents : totals.expenseCents;

/** Positive when money went the category's usual way: spent for an expense, else received. */
export function categoryTotal({ byCategory }: Totals, key: CategoryKey) {
  const total = byCategory.get(key) ?? ZERO;
  return categoryKind(key) === 'expense' ? negate(total) : total;
}

export function sumTotals(parts: readonly Totals[]): Totals {
  const byCategory: Totals['byCategory'] = new Map();
  for (const [key, total] of parts.flatMap((part) => [...part.byCategory])) {
    byCategory.set(key, cents((byCategory.get(key) ?? 0) + total));
  }
  return totalsOfCategories(byCategory);
}

const largestFirst = <Item extends { amountCents: Cents }>(items: Item[], tieBreak: keyof Item) =>
  sortBy(
    items.filter(({ amountCents }) => amountCents !== 0),
    [({ amountCents }) => negate(amountCents), tieBreak],
  );

export const rankCategories = (totals: Totals, side: Side) =>
  largestFirst(
    [...totals.byCategory.keys()]
      .filter((key) => categoryKind(key) === side)
      .map((key) => ({ key, amountCents: categoryTotal(totals, key) })),
    'key',
  );

/** Names group as the entry list matches them: without regard to the case of A to Z. */
export const merchantGroup = ({ merchant }: { merchant: string | null }) =>
  `:${merchant?.replace(/[A-Z]/g, (letter) => letter.toLowerCase()) ?? ''}`;

interface MerchantTotal {
  /** Null gathers the entries that name nobody. */
  merchant: string | null;
  amountCents: Cents;
}

export const rankMerchants = (
  entries: readonly (LedgerEntry & { merchant: string | null })[],
  business: TaxStanding,
  side: Side,
): MerchantTotal[] =>
  largestFirst(
    Object.values(groupBy(entries, merchantGroup)).map((own) => ({
      merchant: own[0]?.merchant ?? null,
      amountCents: sideTotal(totalsOf(own, business), side),
    })),
    'merchant',
  );
