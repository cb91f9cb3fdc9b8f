import { groupBy, sortBy } from 'es-toolkit';
import { postingsOf, type TaxStanding } from '../books/ledger';
import { daysBetween, yearOf } from '../day';
import { inBatches, type Progress } from '../progress';
import type { Id } from '../id';
import { candidatesOf } from '../matching/candidate';
import { findDeposits } from '../matching/deposits';
import { findPairs, reachOf } from '../matching/find-matches';
import type { BillingDays, Match } from '../matching/match';
import type { Transaction } from '../records/transaction';

const AMOUNTS_PER_BATCH = 50;

/** Those that have another of their amount near enough to be a copy. `entries` is in date order. */
export function withEqualsNearby<Entry extends Pick<Transaction, 'date' | 'amountCents'>>(
  entries: readonly Entry[],
) {
  const latest = new Map<number, Entry>();
  const found = new Set<Entry>();
  for (const entry of entries) {
    const before = latest.get(entry.amountCents);
    if (before && daysBetween(before.date, entry.date) <= reachOf(entry))
      found.add(before).add(entry);
    latest.set(entry.amountCents, entry);
  }
  return [...found];
}

interface Suspects {
  business: TaxStanding;
  year: number;
  /** With those just outside the year, and the deleted lines that any were joined to. */
  entries: readonly Transaction[];
  dismissedIds: ReadonlySet<Id>;
  /** Given with all the money that came in, to find deposits of invoices' payments too. */
  billingDays?: BillingDays;
}

/** Entries that all count in the books, yet look like one movement of money. */
export async function likelyDuplicates(
  { business, year, entries, dismissedIds, billingDays }: Suspects,
  progress: Progress,
) {
  const counted = entries.filter((entry) => postingsOf(entry, business).length > 0);
  const dropped = entries.filter(({ deletedAt }) => deletedAt !== null);
  const candidates = candidatesOf(counted.concat(dropped), billingDays);
  const byAmount = Object.values(groupBy(candidates, ({ entry }) => entry.amountCents));
  const pairs: Match[] = [];
  await inBatches(byAmount, AMOUNTS_PER_BATCH, progress, (batch) => {
    pairs.push(...batch.flatMap((equals) => findPairs(equals, dismissedIds)));
  });
  const deposits = billingDays ? findDeposits(candidates, pairs, dismissedIds) : [];
  const duplicates = [...pairs, ...deposits].filter((match) =>
    match.entries.some(({ date }) => yearOf(date) === year),
  );
  return sortBy(duplicates, [(match) => match.entries[0].date]);
}
