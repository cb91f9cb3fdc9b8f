import type { EntryFilter } from '@mileage/core/books/filter';
import {
  type Alike,
  type EntryItem,
  groupAlike,
  lacksAmount,
  type ReviewItem,
  reviewItems,
} from '@mileage/core/books/review';
import { similarEntries } from '@mileage/core/categorize/suggest';
import { addDays } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { findMatches, reachOf } from '@mileage/core/matching/find-matches';
import type { Transaction } from '@mileage/core/records/transaction';
import { Q } from '@nozbe/watermelondb';
import { maxBy, range, uniq, uniqBy } from 'es-toolkit';
import sql, { join } from 'sql-template-tag';
import type { Reader } from '../../db/store';
import { listBankChanges } from '../banks/queries';
import { loadSuggester } from '../transactions/load-suggester';
import { matchesFilter, oneOf } from '../transactions/filter-sql';
import { listEntries, pendingCount, selectEntries } from '../transactions/queries';
import { matchesSearch } from '../transactions/search-sql';

// These bound the work for one screenful, however long the queue is.
const MAX_NEIGHBOURS = 2000;
const MAX_RECEIPT_NAMES = 50;
const MAX_SIMILAR = 500;
const MAX_GROUPED = 1000;
const NEIGHBOURS_PER_ENTRY = 20;

const PENDING: EntryFilter = { status: 'pending' };

/** Enough of a name to find its other spellings in SQL. Core then decides which are the same. */
const nameHint = ({ merchant }: Transaction) =>
  maxBy(merchant?.match(/\p{L}+/gu) ?? [], (word) => word.length);

/** Entries close in date that share an amount, or where a receipt's total may differ by a tip or a rate. */
function neighboursOf(reader: Reader, businessId: Id, entries: readonly Transaction[]) {
  const days = uniqBy(entries, (entry) => `${entry.date} ${reachOf(entry)}`).flatMap((entry) =>
    range(-reachOf(entry), reachOf(entry) + 1).map((offset) => addDays(entry.date, offset)),
  );
  const receiptNames = entries.flatMap(({ receiptId, original, merchant }) =>
    (receiptId ?? original) && merchant ? merchant.slice(0, 3) : [],
  );
  const likenesses = [
    sql`abs(amountCents) ${oneOf(entries.map(({ amountCents }) => Math.abs(amountCents)))}`,
    sql`descriptor is null and ifnull(receiptId, original) is not null`,
    ...uniq(receiptNames).slice(0, MAX_RECEIPT_NAMES).map(matchesSearch),
  ];
  const limit = Math.max(MAX_NEIGHBOURS, NEIGHBOURS_PER_ENTRY * entries.length);
  return selectEntries(
    reader,
    sql`select * from transactions where ${matchesFilter(businessId, {})}
      and date ${oneOf(uniq(days))} and (${join(likenesses, ' or ')}) limit ${limit}`,
  );
}

export async function dismissedMatchIds(reader: Reader, businessId: Id) {
  const dismissals = await reader.list('matchDismissals', Q.where('businessId', businessId));
  return new Set(dismissals.map(({ id }) => id));
}

/** The duplicates, joins and transfers that any of `entries` may be half of. */
export async function matchesOf(reader: Reader, businessId: Id, entries: readonly Transaction[]) {
  const [neighbours, dismissedIds] = await Promise.all([
    neighboursOf(reader, businessId, entries),
    dismissedMatchIds(reader, businessId),
  ]);
  const asked = new Set(entries);
  const candidates = uniqBy([...entries, ...neighbours], ({ id }) => id);
  return findMatches(candidates, dismissedIds).filter((match) =>
    match.entries.some((entry) => asked.has(entry)),
  );
}

async function itemsAbout(reader: Reader, businessId: Id, entries: readonly Transaction[]) {
  const [matches, suggest] = await Promise.all([
    matchesOf(reader, businessId, entries),
    loadSuggester(reader, businessId),
  ]);
  return reviewItems(entries, matches, suggest);
}

type BankChanges = Awaited<ReturnType<typeof listBankChanges>>;

function pageOf(allGroups: Alike<ReviewItem>[], bankChanges: BankChanges, limit: number) {
  const groups = allGroups.slice(0, limit);
  return {
    groups,
    items: groups.flat(),
    bankChanges: bankChanges.slice(0, limit),
    hasMore: Math.max(allGroups.length, bankChanges.length) > limit,
  };
}

export type ReviewPage = ReturnType<typeof pageOf>;

/** The newest pending entries or, given `ids`, whatever there is to ask about those. */
export async function reviewPage(reader: Reader, businessId: Id, limit: number, ids?: Id[]) {
  // An item can hold two entries, and one item more tells whether there are more.
  const enough = ids?.length ?? 2 * limit + 1;
  const entries = await listEntries(reader, businessId, ids ? { ids } : PENDING, enough);
  const items = await itemsAbout(reader, businessId, entries);
  const bankChanges = ids ? [] : await listBankChanges(reader, businessId);
  return pageOf(
    items.map((item) => [item]),
    bankChanges,
    limit,
  );
}

/** The newest pending entries, gathered so that a year of one merchant takes one answer. */
export async function merchantPage(reader: Reader, businessId: Id, limit: number) {
  const entries = await listEntries(reader, businessId, PENDING, MAX_GROUPED);
  const items = await itemsAbout(reader, businessId, entries);
  return pageOf(groupAlike(items), await listBankChanges(reader, businessId), limit);
}

/** Pending entries, and confirmed ones that their bank has since changed. */
export async function reviewCount(reader: Reader, businessId: Id) {
  const changed = await listBankChanges(reader, businessId);
  const confirmed = changed.filter(({ entry }) => entry.status === 'confirmed');
  return confirmed.length + (await pendingCount(reader, businessId));
}

/** A payout's sales are in the books already, and would count twice as anything but a transfer. */
const isOpenToLesson = ({ entry, proposal }: EntryItem) =>
  !lacksAmount(entry) && proposal?.reason.kind !== 'own' && proposal?.reason.kind !== 'payout';

/** Pending entries from the same merchant that raise no other question. */
export async function similarPending(reader: Reader, entry: Transaction) {
  const { businessId } = entry;
  const search = nameHint(entry);
  if (!search) return [];
  const named = await listEntries(reader, businessId, { status: 'pending', search }, MAX_SIMILAR);
  const similar = similarEntries(entry, named);
  const items = await itemsAbout(reader, businessId, similar);
  return items.flatMap((item) => (item.kind === 'entry' && isOpenToLesson(item) ? item.entry : []));
}

export const listRules = (reader: Reader, businessId: Id) =>
  reader.list('categoryRules', Q.where('businessId', businessId), Q.sortBy('pattern'));
