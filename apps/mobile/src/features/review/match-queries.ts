import { addDays } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { DEPOSIT_DAYS } from '@mileage/core/matching/compare';
import { findMatches, reachOf } from '@mileage/core/matching/find-matches';
import { isPaidIn, isUndeposited } from '@mileage/core/matching/match';
import type { Transaction } from '@mileage/core/records/transaction';
import { Q } from '@nozbe/watermelondb';
import { range, uniq, uniqBy } from 'es-toolkit';
import sql, { join, type Sql } from 'sql-template-tag';
import type { Reader } from '../../db/store';
import { getBillingDays } from '../invoices/queries';
import { matchesFilter, oneOf } from '../transactions/filter-sql';
import { selectEntries } from '../transactions/queries';
import { matchesSearch } from '../transactions/search-sql';

// These bound the work for one screenful, however large the books are.
const MAX_NEIGHBOURS = 2000;
const MAX_RECEIPT_NAMES = 50;
const NEIGHBOURS_PER_ENTRY = 20;

function around(
  businessId: Id,
  entries: readonly Transaction[],
  reach: (entry: Transaction) => number,
  test: Sql,
) {
  const days = uniqBy(entries, (entry) => `${entry.date} ${reach(entry)}`).flatMap((entry) =>
    range(-reach(entry), reach(entry) + 1).map((offset) => addDays(entry.date, offset)),
  );
  const limit = Math.max(MAX_NEIGHBOURS, NEIGHBOURS_PER_ENTRY * entries.length);
  return sql`select * from transactions where ${matchesFilter(businessId, {})}
    and date ${oneOf(uniq(days))} and (${test}) limit ${limit}`;
}

/**
 * Entries close in date that share an amount, where a receipt's total may differ by a tip or a rate,
 * or that may be part of a deposit.
 */
function neighboursOf(reader: Reader, businessId: Id, entries: readonly Transaction[]) {
  const receiptNames = entries.flatMap(({ receiptId, original, merchant }) =>
    (receiptId ?? original) && merchant ? merchant.slice(0, 3) : [],
  );
  const likenesses = [
    sql`abs(amountCents) ${oneOf(entries.map(({ amountCents }) => Math.abs(amountCents)))}`,
    sql`descriptor is null and ifnull(receiptId, original) is not null`,
    ...(entries.some(isPaidIn) ? [sql`descriptor is null and amountCents > 0`] : []),
    ...uniq(receiptNames).slice(0, MAX_RECEIPT_NAMES).map(matchesSearch),
  ];
  return selectEntries(reader, around(businessId, entries, reachOf, join(likenesses, ' or ')));
}

/** Twice a deposit's reach takes in its payments, and the other deposits that may claim them. */
function moneyInAround(reader: Reader, businessId: Id, entries: readonly Transaction[]) {
  const concerned = entries.filter((entry) => isUndeposited(entry) || isPaidIn(entry));
  const isMoneyIn = sql`amountCents > 0 and source != 'payment'`;
  return selectEntries(
    reader,
    around(businessId, concerned, () => 2 * DEPOSIT_DAYS, isMoneyIn),
  );
}

export async function dismissedMatchIds(reader: Reader, businessId: Id) {
  const dismissals = await reader.list('matchDismissals', Q.where('businessId', businessId));
  return new Set(dismissals.map(({ id }) => id));
}

/** The duplicates, joins, deposits and transfers that any of `entries` may be part of. */
export async function matchesOf(reader: Reader, businessId: Id, entries: readonly Transaction[]) {
  const [neighbours, dismissedIds] = await Promise.all([
    neighboursOf(reader, businessId, entries),
    dismissedMatchIds(reader, businessId),
  ]);
  const near = [...entries, ...neighbours];
  const [moneyIn = [], billingDays] = near.some(isUndeposited)
    ? await Promise.all([
        moneyInAround(reader, businessId, entries),
        getBillingDays(reader, businessId),
      ])
    : [];
  const asked = new Set(entries);
  const candidates = uniqBy([...near, ...moneyIn], ({ id }) => id);
  return findMatches(candidates, dismissedIds, billingDays).filter((match) =>
    match.entries.some((entry) => asked.has(entry)),
  );
}

/** The match that a saved entry is part of, if there is one. */
export async function findMatchOf(reader: Reader, id: Id) {
  const entry = await reader.find('transactions', id);
  const [match = null] = entry ? await matchesOf(reader, entry.businessId, [entry]) : [];
  return { entry, match };
}
