import { groupBy, median, sortBy } from 'es-toolkit';
import { type TaxStanding, type Totals, totalsOf } from '../books/ledger';
import { type Day, daysBetween } from '../day';
import { type Cents, negate } from '../money';
import type { Transaction } from '../records/transaction';
import { categoryTotal, dividedBy, merchantGroup, rankCategories, sumTotals } from './breakdown';

/** The days between charges. Weekends and short months move a charge a little. */
const CADENCES = [
  { cadence: 'weekly', least: 6, most: 8 },
  { cadence: 'monthly', least: 26, most: 35 },
] as const;

const CHARGES_FOR_A_PATTERN = 3;
const PRICE_TOLERANCE = 0.25;
const UNUSUAL_TOTAL_RATIO = 1.5;
const UNUSUAL_CHARGE_RATIO = 3;
const NOTICEABLE_CENTS = 5000;

interface Charge {
  entry: Transaction;
  spentCents: Cents;
}

/** The entries that add to expenses, oldest first. */
export const chargesOf = (entries: readonly Transaction[], business: TaxStanding): Charge[] =>
  sortBy(entries, ['date'])
    .map((entry) => ({ entry, spentCents: totalsOf([entry], business).expenseCents }))
    .filter(({ spentCents }) => spentCents > 0);

const largestFirst = <Item extends { spentCents: Cents }>(items: Item[]) =>
  sortBy(items, [({ spentCents }) => negate(spentCents)]);

function patternOf(charges: Charge[], today: Day) {
  const recent = charges.slice(-CHARGES_FOR_A_PATTERN);
  const latest = recent[CHARGES_FOR_A_PATTERN - 1];
  if (!latest?.entry.merchant) return [];
  const gaps = recent.map(({ entry }, index) =>
    daysBetween(entry.date, recent[index + 1]?.entry.date ?? today),
  );
  const daysSince = gaps.pop() ?? 0;
  const rhythm = CADENCES.find(
    ({ least, most }) =>
      daysSince <= 1.5 * most && gaps.every((gap) => gap >= least && gap <= most),
  );
  const isSteady = recent.every(
    ({ spentCents }) => Math.abs(spentCents / latest.spentCents - 1) <= PRICE_TOLERANCE,
  );
  return rhythm && isSteady ? [{ ...latest, cadence: rhythm.cadence }] : [];
}

/** The latest charge of each merchant that bills about the same amount at a steady pace. */
export const recurringCharges = (charges: Charge[], today: Day) =>
  largestFirst(
    Object.values(groupBy(charges, ({ entry }) => merchantGroup(entry))).flatMap((own) =>
      patternOf(own, today),
    ),
  );

const standsOut = (spent: number, usual: number, ratio: number) =>
  spent >= ratio * usual && spent - usual >= NOTICEABLE_CENTS;

/** Categories well above their average in the earlier months that have any records. */
export function unusualCategories(month: Totals, earlierMonths: readonly Totals[]) {
  const recorded = earlierMonths.filter(({ byCategory }) => byCategory.size > 0);
  if (recorded.length === 0) return [];
  const earlier = sumTotals(recorded);
  return rankCategories(month, 'expense')
    .map((spent) => ({
      ...spent,
      usualCents: dividedBy(categoryTotal(earlier, spent.key), recorded.length),
    }))
    .filter(({ amountCents, usualCents }) =>
      standsOut(amountCents, usualCents, UNUSUAL_TOTAL_RATIO),
    );
}

/** Charges several times the size of a typical earlier one in their category. */
export function unusualCharges(charges: Charge[], earlier: Charge[]) {
  const categoryOf = ({ entry }: Charge) => String(entry.categoryKey);
  const typical = new Map(
    Object.entries(groupBy(earlier, categoryOf))
      .filter(([, alike]) => alike.length >= CHARGES_FOR_A_PATTERN)
      .map(([category, alike]) => [category, median(alike.map(({ spentCents }) => spentCents))]),
  );
  return largestFirst(
    charges.filter((charge) =>
      standsOut(
        charge.spentCents,
        typical.get(categoryOf(charge)) ?? Infinity,
        UNUSUAL_CHARGE_RATIO,
      ),
    ),
  );
}
