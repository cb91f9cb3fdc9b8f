import { SALE_KEYS } from '@mileage/core/books/category-role';
import { MAX_IDS, within } from '@mileage/core/books/filter';
import { registeredPeriod } from '@mileage/core/books/ledger';
import { type Day, yearPeriod } from '@mileage/core/day';
import { lacksReading } from '@mileage/core/readiness/odometer';
import { CATEGORIES_WITH_RECEIPTS, RECEIPT_THRESHOLD } from '@mileage/core/readiness/receipts';
import {
  type Precedent,
  TAXABLE,
  taxGroups,
  type TaxSide,
} from '@mileage/core/readiness/sales-tax';
import type { Business } from '@mileage/core/records/business';
import type { Transaction } from '@mileage/core/records/transaction';
import type { Trip } from '@mileage/core/records/trip';
import type { Waiver } from '@mileage/core/records/waiver';
import type { CategoryKey } from '@mileage/core/tax/categories';
import { chargesRetailTax } from '@mileage/core/tax/retail-sales-tax';
import { Q } from '@nozbe/watermelondb';
import { uniq } from 'es-toolkit';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { NOTES_TAX_ON_SALE } from '../../db/indexes';
import type { SqlValue } from '../../db/sql-driver';
import type { Reader } from '../../db/store';
import { entriesIn, oneOf, postsTo } from '../transactions/filter-sql';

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

const unclassifiedTrips = (books: BooksYear) =>
  sql`trips where businessId = ${books.business.id} and day ${withinYear(books)}
    and deletedAt is null and class = 'unclassified'`;

const pendingEntries = ({ business, year }: BooksYear) =>
  entriesIn('pending', business.id, { status: 'pending', ...yearPeriod(year) });

const isConfirmedIn = ({ business }: BooksYear) =>
  sql`businessId = ${business.id} and deletedAt is null and status = 'confirmed'`;

const waivedIds = (question: Waiver['question']) =>
  sql`select entryId from waivers where question = ${question} and deletedAt is null`;

const isNotWaived = (question: Waiver['question']) => sql`id not in (${waivedIds(question)})`;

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

/** Wanted entries that post to these categories. Whole and split entries each have their own index. */
const isBookedAs = (books: BooksYear, keys: CategoryKey[], isWanted: Sql) =>
  sql`rowid in (
    select rowid from transactions indexed by transactions_confirmed
    where ${isConfirmedIn(books)} and ${isWanted}
      and splits is null and isBusiness = 1 and categoryKey in (${join(keys)})
    union all
    select rowid from transactions indexed by transactions_split
    where ${isConfirmedIn(books)} and ${isWanted} and splits is not null and ${postsTo(keys)})`;

function fuelWithoutDrive(books: BooksYear) {
  const isUndriven = sql`amountCents < 0 and date in (${daysWithoutDrive(books)})`;
  return sql`transactions
    where ${isBookedAs(books, ['vehicle-fuel'], isUndriven)} and ${isNotWaived('fuel')}
    order by date`;
}

const wholeHomeCosts = (books: BooksYear) =>
  sql`transactions indexed by transactions_confirmed
    where ${isConfirmedIn(books)} and date ${withinYear(books)}
      and categoryKey = 'home-office' and splits is null and isBusiness and ${isNotWaived('home')}
    order by date`;

/** Version 1.0.0 noted a sale's tax without taking it out. */
const salesHoldingTax = (books: BooksYear) =>
  sql`transactions indexed by transactions_with_tax_in_income
    where ${isConfirmedIn(books)} and date ${withinYear(books)} and ${raw(NOTES_TAX_ON_SALE)}
      and ${postsTo(SALE_KEYS)} and not ${postsTo(['sales-tax'])}
    order by date`;

/** Where there is no PST, a part under sales tax can only be this tax, taken out already. */
const keepsItsTax = ({ business }: BooksYear) =>
  chargesRetailTax(business) ? sql`true` : sql`not ${postsTo(['sales-tax'])}`;

const withoutTax = (side: TaxSide) => (books: BooksYear) => {
  const registered = registeredPeriod(books.business);
  if (!registered) return sql`transactions where false`;
  const { from, to } = within(yearPeriod(books.year), registered);
  return sql`transactions indexed by transactions_confirmed
    where ${isConfirmedIn(books)} and date between ${from} and ${to} and gstCents + qstCents = 0
      and ${postsTo(TAXABLE[side])} and ${keepsItsTax(books)} and ${isNotWaived('tax')}`;
};

const select = <Result>(reader: Reader, query: Sql) =>
  reader.sql<Result>(['trips', 'transactions', 'waivers'], query.sql, query.values as SqlValue[]);

/** Ids are read first, through `select`, so that a screen follows every table behind the question. */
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
export const listSalesHoldingTax = lister('transactions', 'date', salesHoldingTax);
export const listWholeHomeCosts = lister('transactions', 'date', wholeHomeCosts);
export const listFuelWithoutDrive = lister('transactions', 'date', fuelWithoutDrive);

/** Each merchant's latest entry that has its tax marked, or that the owner said has none. */
function listPrecedents(reader: Reader, books: BooksYear, side: TaxSide, entries: Transaction[]) {
  const merchants = uniq(entries.flatMap(({ merchant }) => merchant ?? []));
  const isComparable = sql`${isConfirmedIn(books)} and original is null and ${postsTo(TAXABLE[side])}`;
  return select<Precedent>(
    reader,
    sql`select merchant, amountCents, gstCents, qstCents, max(date) as date
      from transactions not indexed where rowid in (
        select (
          select rowid from transactions indexed by transactions_taxed
          where gstCents + qstCents > 0 and merchant = named.value collate nocase and ${isComparable}
          order by date desc limit 1)
        from json_each(${JSON.stringify(merchants)}) as named
        union all select rowid from transactions where id in (${waivedIds('tax')}))
        and merchant collate nocase ${oneOf(merchants)} and ${isComparable}
      group by merchant collate nocase`,
  );
}

export async function listTaxGroups(reader: Reader, books: BooksYear, side: TaxSide) {
  const byMerchant = () => sql`${withoutTax(side)(books)} order by merchant collate nocase`;
  const entries = await lister('transactions', 'date', byMerchant)(reader, books, MAX_IDS);
  const precedents = await listPrecedents(reader, books, side, entries);
  const receiptIds = entries.flatMap(({ receiptId }) => receiptId ?? []);
  const receipts = await reader.list('receipts', Q.where('id', Q.oneOf(receiptIds)));
  return taxGroups(entries, { business: books.business, precedents, receipts });
}

/** All of them, however few the screen has listed so far. */
export const listDestinationsWithoutPurpose = (reader: Reader, books: BooksYear) =>
  select<Pick<Trip, 'id' | 'endLabel'>>(
    reader,
    sql`select id, endLabel from ${tripsWithoutPurpose(books)}`,
  );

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

async function countOf(reader: Reader, question: Sql) {
  const counting = sql`select count(*) as count from (select 1 from ${question} limit ${MAX_COUNTED})`;
  return (await select<{ count: number }>(reader, counting))[0]?.count ?? 0;
}

export const countSalesHoldingTax = (reader: Reader, books: BooksYear) =>
  countOf(reader, salesHoldingTax(books));

/** Everything on the list but the duplicates, which take longer to find. */
export async function getQuestions(reader: Reader, books: BooksYear, today: Day) {
  const count = (question: (books: BooksYear) => Sql) => countOf(reader, question(books));
  return {
    waiting: { trips: await count(unclassifiedTrips), entries: await count(pendingEntries) },
    'tax-in-income': await count(salesHoldingTax),
    tax: await count(withoutTax('sales')),
    'tax-paid': await count(withoutTax('purchases')),
    home: await count(wholeHomeCosts),
    purpose: await count(tripsWithoutPurpose),
    receipt: await count(expensesWithoutReceipt),
    fuel: await count(fuelWithoutDrive),
    vehicles: await listVehiclesWithoutReading(reader, books, today),
  };
}
