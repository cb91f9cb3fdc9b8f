import { categoryTotal } from '../analysis/breakdown';
import type { EntryFilter } from '../books/filter';
import { type TaxStanding, type Totals, totalsOf } from '../books/ledger';
import { type Day, dayAt, type Instant, monthPeriod, type Period } from '../day';
import type { MatchQuestion } from '../matching/match';
import { cents } from '../money';
import type { AlertRule } from '../records/alert-rule';
import type { Transaction } from '../records/transaction';

/** From this share of a limit, the app says that it is near. */
const NEAR_SHARE = 0.8;

/** A bank's lines arrive while the app is closed, so an alert can't wait for their review. */
export const isUnreviewedBankLine = ({ source, status }: Transaction) =>
  source === 'bank' && status === 'pending';

/** What those lines would add to the books, without any that may be a copy or a transfer. */
export function unreviewedTotals(
  entries: readonly Transaction[],
  matches: readonly MatchQuestion[],
  business: TaxStanding,
) {
  const doubtful = new Set(matches.flatMap((match) => match.entries.map(({ id }) => id)));
  const lines = entries.filter((entry) => isUnreviewedBankLine(entry) && !doubtful.has(entry.id));
  return totalsOf(
    lines.map((line) => ({ ...line, status: 'confirmed' as const })),
    business,
  );
}

/** How a month's spending stands against a limit. Spending exactly the limit doesn't cross it. */
export function progressToward(rule: AlertRule, confirmed: Totals, unreviewed: Totals) {
  const { categoryKey, monthlyLimitCents } = rule;
  const spentIn = (totals: Totals) =>
    categoryKey ? categoryTotal(totals, categoryKey) : totals.expenseCents;
  const unreviewedCents = spentIn(unreviewed);
  const spentCents = cents(spentIn(confirmed) + unreviewedCents);
  const share = spentCents / monthlyLimitCents;
  return {
    rule,
    spentCents,
    unreviewedCents,
    leftCents: cents(monthlyLimitCents - spentCents),
    share,
    isNear: share >= NEAR_SHARE,
    isCrossed: spentCents > monthlyLimitCents,
  };
}

export type LimitProgress = ReturnType<typeof progressToward>;

/** The entries behind a limit's progress, reviewed or not. */
export const spendingBehind = (
  { categoryKey }: Pick<AlertRule, 'categoryKey'>,
  month: Period,
): EntryFilter => ({
  ...month,
  use: 'business',
  ...(categoryKey ? { category: categoryKey } : { kind: 'expense' }),
});

/**
 * Whether crossing a limit in the month that begins on `from` is still news. Last month is, because
 * an offline phone or a bank can be days late, but not for a limit that was set afterwards.
 */
export function isWatched(rule: AlertRule, from: Day, now: Instant, timeZone: string) {
  const today = dayAt(now, timeZone);
  const lastMonth = monthPeriod(today, -1);
  if (from === lastMonth.from) return dayAt(rule.createdAt, timeZone) <= lastMonth.to;
  return from === monthPeriod(today).from;
}
