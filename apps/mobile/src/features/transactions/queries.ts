import { bookedAlike } from '@mileage/core/books/alike';
import { type EntryFilter, matchingTotals, within } from '@mileage/core/books/filter';
import {
  type Direction,
  type LedgerEntry,
  taxPeriods,
  type TaxStanding,
  type Totals,
  totalsOf,
} from '@mileage/core/books/ledger';
import { type Period, yearOf, yearPeriod } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { ZERO } from '@mileage/core/money';
import type { Transaction } from '@mileage/core/records/transaction';
import type { CategoryKey } from '@mileage/core/tax/categories';
import { Q } from '@nozbe/watermelondb';
import sql, { type Sql } from 'sql-template-tag';
import type { SqlValue } from '../../db/sql-driver';
import type { Reader } from '../../db/store';
import { entriesIn } from './filter-sql';
import { sumsOf } from './sums-sql';

type Books = TaxStanding & { id: Id };

/** Merchants and categories are offered from this many of the latest entries. */
const RECENT_ENTRIES = 1000;
const USUAL_CATEGORIES = 5;

export const select = <Result>(reader: Reader, query: Sql) =>
  reader.sql<Result>(['transactions'], query.sql, query.values as SqlValue[]);

export const selectEntries = (reader: Reader, query: Sql) =>
  reader.listWithDeleted('transactions', Q.unsafeSqlQuery(query.sql, query.values as SqlValue[]));

/** The entries that pass `filter`, newest first. SQLite takes -1 for no limit. */
export function listEntries(reader: Reader, businessId: Id, filter: EntryFilter, limit = -1) {
  const index = filter.status === 'pending' ? 'pending' : 'by_date';
  return selectEntries(
    reader,
    sql`select * from ${entriesIn(index, businessId, filter)}
      order by date desc, createdAt desc, rowid desc limit ${limit}`,
  );
}

export const findEntry = (reader: Reader, id: Id) => reader.find('transactions', id);

/** Other years are left alone, because their returns may have been filed. */
export async function listAlike(reader: Reader, entry: Transaction | null) {
  if (!entry?.merchant) return [];
  const { businessId, merchant, status, date } = entry;
  const filter = { ...yearPeriod(yearOf(date)), merchant, status };
  return bookedAlike(entry, await listEntries(reader, businessId, filter));
}

export async function pendingCount(reader: Reader, businessId: Id, period?: Period) {
  const pending = entriesIn('pending', businessId, { ...period, status: 'pending' });
  const [row] = await select<{ count: number }>(
    reader,
    sql`select count(*) as count from ${pending}`,
  );
  return row?.count ?? 0;
}

/** Lets a sum of unsplit business entries pass for one. */
export const AS_BOOKED = {
  isBusiness: true,
  splits: null,
  status: 'confirmed',
  deletedAt: null,
} as const;

type NamedEntry = LedgerEntry & { merchant: string | null };

/** A period's unsplit business entries, summed into one for each category and direction, and `by` if given. */
async function foldedEntries(
  reader: Reader,
  businessId: Id,
  filter: EntryFilter,
  period: Period,
  by?: 'merchant',
): Promise<NamedEntry[]> {
  if ((filter.from ?? period.to) > period.to || (filter.to ?? period.from) < period.from) return [];
  type Sum = Pick<NamedEntry, 'categoryKey' | 'amountCents' | 'gstCents' | 'merchant'>;
  const sums = await select<Sum>(reader, sumsOf(businessId, within(filter, period), by));
  return sums.map((sum) => ({
    ...sum,
    date: period.from,
    qstCents: ZERO,
    ...AS_BOOKED,
  }));
}

/** A few entries that add to the books exactly what all those passing `filter` do. */
export async function ledgerEntries(
  reader: Reader,
  business: Books,
  filter: EntryFilter,
  by?: 'merchant',
): Promise<NamedEntry[]> {
  const [folded, split] = await Promise.all([
    Promise.all(
      taxPeriods(business).map((period) => foldedEntries(reader, business.id, filter, period, by)),
    ),
    selectEntries(
      reader,
      sql`select * from ${entriesIn('split', business.id, filter)} and splits is not null`,
    ),
  ]);
  return [...folded.flat(), ...split];
}

/** What the books hold for a period, or for any other filter. */
export const entryTotals = async (
  reader: Reader,
  business: Books,
  filter: EntryFilter,
): Promise<Totals> =>
  matchingTotals(totalsOf(await ledgerEntries(reader, business, filter), business), filter);

/** The day of the oldest confirmed business entry. */
export async function firstBookedDay(reader: Reader, businessId: Id) {
  const booked = entriesIn('by_date', businessId, { status: 'confirmed', use: 'business' });
  const [oldest] = await selectEntries(reader, sql`select * from ${booked} order by date limit 1`);
  return oldest?.date ?? null;
}

/** The values of a column in recent entries, the most frequent first. */
async function recentValues<Value>(reader: Reader, businessId: Id, column: Sql) {
  const rows = await select<{ value: Value }>(
    reader,
    sql`select value from (
        select ${column} as value from ${entriesIn('by_date', businessId, {})}
        order by date desc limit ${RECENT_ENTRIES})
      where value is not null group by value order by count(*) desc`,
  );
  return rows.map(({ value }) => value);
}

export const recentMerchants = (reader: Reader, businessId: Id) =>
  recentValues<string>(reader, businessId, sql`merchant`);

export async function usualCategories(reader: Reader, businessId: Id, direction: Direction) {
  const isAlike = sql`status = 'confirmed' and isBusiness and (amountCents > 0) = ${Number(direction === 'in')}`;
  const keys = await recentValues<CategoryKey>(
    reader,
    businessId,
    sql`iif(${isAlike}, categoryKey, null)`,
  );
  return keys.slice(0, USUAL_CATEGORIES);
}
