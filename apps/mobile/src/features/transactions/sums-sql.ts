import { type EntryFilter, singlesOutEntries, within } from '@mileage/core/books/filter';
import { monthPeriod } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { compact, uniqBy } from 'es-toolkit';
import sql, { join, raw } from 'sql-template-tag';
import { taxWithin } from '../../db/derived-entries';
import { entriesIn, matchesFilter, oneOf } from './filter-sql';

const sumsOfEntries = (businessId: Id, filter: EntryFilter, by?: 'merchant') =>
  sql`select categoryKey, sum(amountCents) as amountCents,
      sum(${raw(taxWithin('transactions'))}) as gstCents, ${raw(by ?? 'null')} as merchant
    from ${entriesIn('confirmed', businessId, filter)}
      and splits is null and status = 'confirmed' and isBusiness
    group by categoryKey, amountCents > 0 ${raw(by ? `, ${by}` : '')}`;

// Each tally poses as one entry on the first of its month, so that the same filter applies.
const sumsOfTallies = (businessId: Id, filter: EntryFilter, exceptMonths: string[]) =>
  sql`select categoryKey, sum(amountCents) as amountCents, sum(taxCents) as gstCents, null as merchant
    from (
      select businessId, month as date, nullif(categoryKey, '') as categoryKey, isIn, amountCents,
        taxCents, 'confirmed' as status, true as isBusiness, null as splits, null as deletedAt
      from derived_entry_tallies)
    where ${matchesFilter(businessId, filter)} and date not ${oneOf(exceptMonths)}
    group by categoryKey, isIn`;

/** The months of which the filter takes only some days. */
function cutMonths({ from, to }: EntryFilter) {
  const months = compact([from, to]).map((day) => monthPeriod(day));
  return uniqBy(months, (month) => month.from).filter(
    (month) => (from ?? month.from) > month.from || (to ?? month.to) < month.to,
  );
}

/** Sums the confirmed, unsplit business entries by category and direction, and `by` if given. */
export function sumsOf(businessId: Id, filter: EntryFilter, by?: 'merchant') {
  if (by ?? singlesOutEntries(filter)) return sumsOfEntries(businessId, filter, by);
  const cut = cutMonths(filter);
  const whole = sumsOfTallies(
    businessId,
    filter,
    cut.map(({ from }) => from),
  );
  const parts = cut.map((month) => sumsOfEntries(businessId, within(filter, month)));
  return join([whole, ...parts], ' union all ');
}
