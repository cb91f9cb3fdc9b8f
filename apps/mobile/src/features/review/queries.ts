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
import type { Id } from '@mileage/core/id';
import type { Transaction } from '@mileage/core/records/transaction';
import { Q } from '@nozbe/watermelondb';
import { maxBy } from 'es-toolkit';
import type { Reader } from '../../db/store';
import { listBankChanges } from '../banks/queries';
import { loadSuggester } from '../transactions/load-suggester';
import { listEntries, pendingCount } from '../transactions/queries';
import { matchesOf } from './match-queries';

// These bound the work for one screenful, however long the queue is.
const MAX_SIMILAR = 500;
const MAX_GROUPED = 1000;

const PENDING: EntryFilter = { status: 'pending' };

/** Enough of a name to find its other spellings in SQL. Core then decides which are the same. */
const nameHint = ({ merchant }: Transaction) =>
  maxBy(merchant?.match(/\p{L}+/gu) ?? [], (word) => word.length);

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
  const changed = await listBankChanges(reader, businessId);
  const bankChanges = changed.filter(({ entry }) => ids?.includes(entry.id) ?? true);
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
