import { asReported } from '@mileage/core/bank/holders';
import { addDays, widened } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { DEPOSIT_DAYS } from '@mileage/core/matching/compare';
import { findMatches, MATCH_WINDOW_DAYS, reachOf } from '@mileage/core/matching/find-matches';
import { isDropped, markOf } from '@mileage/core/matching/joined';
import { isPaidIn, isStatementLine, isUndeposited } from '@mileage/core/matching/match';
import { periodOf } from '@mileage/core/matching/new-lines';
import type { Transaction } from '@mileage/core/records/transaction';
import { Q } from '@nozbe/watermelondb';
import { range, uniq, uniqBy } from 'es-toolkit';
import sql, { join, type Sql } from 'sql-template-tag';
import type { Reader } from '../../db/store';
import { listBankChanges } from '../banks/queries';
import { getBillingDays } from '../invoices/queries';
import { matchesFilter, oneOf } from '../transactions/filter-sql';
import { selectEntries } from '../transactions/queries';
import { matchesSearch } from '../transactions/search-sql';

// These bound the work for one screenful, however large the books are.
const MAX_NEIGHBOURS = 2000;
const MAX_RECEIPT_NAMES = 50;
const NEIGHBOURS_PER_ENTRY = 20;
const LONGEST_RUN_DAYS = 366;

const limitFor = ({ length }: readonly Transaction[]) =>
  Math.max(MAX_NEIGHBOURS, NEIGHBOURS_PER_ENTRY * length);

function around(
  businessId: Id,
  entries: readonly Transaction[],
  reach: (entry: Transaction) => number,
  test: Sql,
) {
  const days = uniqBy(entries, (entry) => `${entry.date} ${reach(entry)}`).flatMap((entry) =>
    range(-reach(entry), reach(entry) + 1).map((offset) => addDays(entry.date, offset)),
  );
  return sql`select * from transactions where ${matchesFilter(businessId, {})}
    and date ${oneOf(uniq(days))} and (${test}) limit ${limitFor(entries)}`;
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
    ...(entries.some(({ amountCents }) => amountCents > 0)
      ? [sql`source = 'manual' and amountCents > 0`]
      : []),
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

/** Entries of the same amounts as `entries`, up to `days` from them. */
async function equalsOf(
  reader: Reader,
  businessId: Id,
  entries: readonly Transaction[],
  days: number,
  test: Sql,
) {
  const period = periodOf(entries);
  if (!period) return [];
  const { from, to } = widened(period, days);
  const amounts = uniq(entries.map(({ amountCents }) => amountCents));
  return selectEntries(
    reader,
    sql`select * from transactions where businessId = ${businessId} and ${test}
      and date between ${from} and ${to} and amountCents ${oneOf(amounts)} limit ${limitFor(entries)}`,
  );
}

/** All the deleted lines and joined entries that share a mark with these: core shares them out. */
export async function markedLike(reader: Reader, businessId: Id, sides: readonly Transaction[]) {
  const marks = sides.map(markOf);
  const days = uniq(marks.map(({ postedOn }) => postedOn));
  const period = periodOf(days.map((date) => ({ date })));
  if (!period) return [];
  const wordings = uniq(marks.map(({ descriptor }) => descriptor));
  const isWorded = sql`ifnull(descriptor, '') ${oneOf(wordings)}`;
  return selectEntries(
    reader,
    sql`select * from transactions where businessId = ${businessId} and deletedAt >= 0
        and date ${oneOf(days)} and ${isWorded}
      union all select * from transactions
        where ${matchesFilter(businessId, widened(period, DEPOSIT_DAYS))}
        and source in ('manual', 'receipt') and postedOn ${oneOf(days)} and ${isWorded}`,
  );
}

export async function dismissedMatchIds(reader: Reader, businessId: Id) {
  const dismissals = await reader.list('matchDismissals', Q.where('businessId', businessId));
  return new Set(dismissals.map(({ id }) => id));
}

/** The duplicates, joins, deposits and transfers that any of `booked` may be part of. */
export async function matchesOf(reader: Reader, businessId: Id, booked: readonly Transaction[]) {
  const changed = await listBankChanges(reader, businessId);
  const questions = changed.map(({ change }) => change);
  const entries = asReported(booked, questions);
  const lines = entries.filter(isStatementLine);
  const [neighbours, dropped, dismissedIds] = await Promise.all([
    neighboursOf(reader, businessId, entries),
    equalsOf(reader, businessId, lines, MATCH_WINDOW_DAYS, sql`deletedAt >= 0`),
    dismissedMatchIds(reader, businessId),
  ]);
  const joins = await markedLike(reader, businessId, dropped.filter(isDropped));
  const near = [...entries, ...neighbours, ...changed.map(({ entry }) => entry)];
  const inHand = new Set(near.filter(isUndeposited).map(({ amountCents }) => amountCents));
  const banked = lines.filter(({ amountCents }) => inHand.has(amountCents));
  const [billingDays, moneyIn = [], runs = []] =
    inHand.size > 0
      ? await Promise.all([
          getBillingDays(reader, businessId),
          moneyInAround(reader, businessId, entries),
          // Only the start of a run of equal payments tells which line is whose.
          equalsOf(reader, businessId, banked, LONGEST_RUN_DAYS, sql`deletedAt is null`),
        ])
      : [];
  const asked = new Set(entries.map(({ id }) => id));
  const candidates = uniqBy([...near, ...joins, ...moneyIn, ...runs], ({ id }) => id);
  return findMatches(asReported(candidates, questions), dismissedIds, billingDays).filter((match) =>
    match.entries.some(({ id }) => asked.has(id)),
  );
}

/** The match that a saved entry is part of, if there is one. */
export async function findMatchOf(reader: Reader, id: Id) {
  const entry = await reader.find('transactions', id);
  const [match = null] = entry ? await matchesOf(reader, entry.businessId, [entry]) : [];
  return { entry, match };
}
