import { categoriesOf, type EntryFilter } from '@mileage/core/books/filter';
import { CATCH_ALL } from '@mileage/core/books/ledger';
import type { Id } from '@mileage/core/id';
import type { CategoryKey } from '@mileage/core/tax/categories';
import { compact } from 'es-toolkit';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { matchesSearch } from './search-sql';

export const oneOf = (values: readonly unknown[]) =>
  sql`in (select value from json_each(${JSON.stringify(values)}))`;

/** Applies a test to the entry or, if it is split, to each of its parts. */
const anyPart = (test: (categoryKey: Sql, isBusiness: Sql) => Sql) =>
  sql`iif(splits is null, ${test(raw('categoryKey'), raw('isBusiness'))}, exists (
    select 1 from json_each(splits) as part
    where ${test(raw(`part.value ->> 'categoryKey'`), raw(`part.value ->> 'isBusiness'`))}))`;

const countsAs = (key: Sql, keys: readonly CategoryKey[]) =>
  sql`ifnull(${key}, iif(amountCents > 0, ${CATCH_ALL.in}, ${CATCH_ALL.out})) ${oneOf(keys)}`;

/** Some business part of the entry counts in one of these categories. */
export const postsTo = (keys: readonly CategoryKey[]) =>
  anyPart((key, isBusiness) => sql`${isBusiness} and ${countsAs(key, keys)}`);

function matchesCategory(filter: EntryFilter) {
  if (filter.category === 'none') return anyPart((key) => sql`${key} is null`);
  const keys = categoriesOf(filter);
  return keys && anyPart((key) => countsAs(key, keys));
}

/** The condition that a business's live entries meet when they pass `filter`. */
export function matchesFilter(businessId: Id, filter: EntryFilter): Sql {
  const { from, to, status, use, merchant, accountId, ids, search = '' } = filter;
  const conditions = compact([
    sql`businessId = ${businessId} and deletedAt is null`,
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
    // Spelled out, or SQLite could not tell that a partial index applies.
    status && (status === 'pending' ? sql`status = 'pending'` : sql`status = 'confirmed'`),
    use && anyPart((_key, isBusiness) => sql`${isBusiness} = ${Number(use === 'business')}`),
    merchant && sql`merchant = ${merchant} collate nocase`,
    accountId && sql`accountId = ${accountId}`,
    ids && sql`rowid in (select rowid from transactions where id ${oneOf(ids)})`,
    matchesCategory(filter),
    search.trim() && matchesSearch(search),
  ]);
  return join(conditions, ') and (', '(', ')');
}

/** Without statistics, SQLite would read every query through the index by date. */
export const entriesIn = (index: string, businessId: Id, filter: EntryFilter) =>
  sql`transactions ${raw(filter.ids ? 'not indexed' : `indexed by transactions_${index}`)}
    where ${matchesFilter(businessId, filter)}`;
