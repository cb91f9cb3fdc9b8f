import { type Direction, registeredPeriod } from '@mileage/core/books/ledger';
import { type Day, yearPeriod } from '@mileage/core/day';
import { lacksReading } from '@mileage/core/readiness/odometer';
import { CATEGORIES_WITH_RECEIPTS, RECEIPT_THRESHOLD } from '@mileage/core/readiness/receipts';
import type { Business } from '@mileage/core/records/business';
import type { Waiver } from '@mileage/core/records/waiver';
import type { CategoryKey } from '@mileage/core/tax/categories';
import { Q } from '@nozbe/watermelondb';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { SqlValue } from '../../db/sql-driver';
import type { Reader } from '../../db/store';
import { postsTo } from '../transactions/filter-sql';

export interface BooksYear {
  business: Business;
  year: number;
}

/** Counting stops here, so that a neglected year costs a screen no more than a tidy one. */
export const MAX_COUNTED = 100;

function withinYear({ year }: BooksYear) {
  const { from, to } = yearPeriod(year);
  return sql`between ${from} and ${to}`;
}

// Each question is what follows `select from`. Its conditions are spelled as in its index.

const tripsWithoutPurpose = (books: BooksYear) =>
  sql`trips indexed by trips_without_purpose
    where businessId = ${books.business.id} and day ${withinYear(books)}
      and deletedAt is null and class = 'business' and isCommute = 0 and purpose is null
    order by day`;

const isConfirmedIn = ({ business }: BooksYear) =>
  sql`businessId = ${business.id} and deletedAt is null and status = 'confirmed'`;

const isNotWaived = (question: Waiver['question']) =>
  sql`id not in (select entryId from waivers where question = ${question} and deletedAt is null)`;

const expensesWithoutReceipt = (books: BooksYear) =>
  sql`transactions indexed by transactions_without_receipt
    where ${isConfirmedIn(books)} and date ${withinYear(books)}
      and receiptId is null and amountCents <= ${raw(`-${RECEIPT_THRESHOLD}`)}
      and ${postsTo(CATEGORIES_WITH_RECEIPTS)} and ${isNotWaived('receipt')}
    order by date`;

function daysWithoutDrive({ business, year }: BooksYear) {
  const { from, to } = yearPeriod(year);
  return sql`with recursive calendar (day) as (
      select ${from} union all select date(day, '+1 day') from calendar where day < ${to})
    select day from calendar where not exists (
      select 1 from trips indexed by trips_by_day
      where businessId = ${business.id} and deletedAt is null and trips.day = calendar.day)`;
}

/** Entries that post to a category, whole or in part, on some days. Each kind has its own index. */
const isBookedAs = (books: BooksYear, key: CategoryKey, direction: Direction, onDays: Sql) => {
  const isWanted = sql`${isConfirmedIn(books)} and (amountCents > 0) = ${Number(direction === 'in')} and ${onDays}`;
  return sql`rowid in (
    select rowid from transactions indexed by transactions_booked
    where ${isWanted} and splits is null and isBusiness = 1 and ifnull(categoryKey, '') = ${key}
    union all
    select rowid from transactions indexed by transactions_split
    where ${isWanted} and splits is not null and ${postsTo([key])})`;
};

function fuelWithoutDrive(books: BooksYear) {
  const isUndriven = sql`date in (${daysWithoutDrive(books)})`;
  return sql`transactions
    where ${isBookedAs(books, 'vehicle-fuel', 'out', isUndriven)} and ${isNotWaived('fuel')}
    order by date`;
}

function salesWithoutTax(books: BooksYear) {
  const registered = registeredPeriod(books.business);
  if (!registered) return sql`transactions where false`;
  const isTaxable = sql`date ${withinYear(books)} and date between ${registered.from} and ${registered.to}`;
  return sql`transactions
    where ${isBookedAs(books, 'sales', 'in', isTaxable)}
      and gstCents + qstCents = 0 and ${isNotWaived('tax')}
    order by date`;
}

const select = <Result>(reader: Reader, query: Sql) =>
  reader.sql<Result>(['trips', 'transactions', 'waivers'], query.sql, query.values as SqlValue[]);

/** Reads ids first, by the one call that tells a screen of every table behind the question. */
const lister =
  <Table extends 'trips' | 'transactions'>(
    table: Table,
    day: string,
    question: (books: BooksYear) => Sql,
  ) =>
  async (reader: Reader, books: BooksYear, limit: number) => {
    const found = await select<{ id: string }>(
      reader,
      sql`select id from ${question(books)} limit ${limit}`,
    );
    return reader.list(table, Q.where('id', Q.oneOf(found.map(({ id }) => id))), Q.sortBy(day));
  };

export const listTripsWithoutPurpose = lister('trips', 'startAt', tripsWithoutPurpose);
export const listExpensesWithoutReceipt = lister('transactions', 'date', expensesWithoutReceipt);
export const listFuelWithoutDrive = lister('transactions', 'date', fuelWithoutDrive);
export const listSalesWithoutTax = lister('transactions', 'date', salesWithoutTax);

/** Only vehicles that were driven in the year need its readings. */
async function listVehiclesWithoutReading(
  reader: Reader,
  { business, year }: BooksYear,
  today: Day,
) {
  const { from, to } = yearPeriod(year);
  const driven = await reader.sql<{ id: string; name: string }>(
    ['vehicles', 'trips'],
    `select id, name from vehicles where businessId = ? and exists (
       select 1 from trips indexed by trips_by_day
       where trips.businessId = vehicles.businessId and trips.deletedAt is null
         and day between ? and ? and vehicleId = vehicles.id)
     order by name`,
    [business.id, from, to],
  );
  const years = await reader.list('vehicleYears', Q.where('businessId', business.id));
  return driven.filter(({ id }) =>
    lacksReading(
      years.filter(({ vehicleId }) => vehicleId === id),
      year,
      today,
    ),
  );
}

/** Everything on the list but the duplicates, which take longer to find. */
export async function getQuestions(reader: Reader, books: BooksYear, today: Day) {
  async function count(question: (books: BooksYear) => Sql) {
    const counting = sql`select count(*) as count from (select 1 from ${question(books)} limit ${MAX_COUNTED})`;
    return (await select<{ count: number }>(reader, counting))[0]?.count ?? 0;
  }
  return {
    purpose: await count(tripsWithoutPurpose),
    receipt: await count(expensesWithoutReceipt),
    fuel: await count(fuelWithoutDrive),
    tax: await count(salesWithoutTax),
    vehicles: await listVehiclesWithoutReading(reader, books, today),
  };
}
