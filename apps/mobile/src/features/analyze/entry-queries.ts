import { counted } from '@mileage/core/analysis/breakdown';
import { categoriesOf } from '@mileage/core/books/filter';
import type { Period } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import sql from 'sql-template-tag';
import type { Reader } from '../../db/store';
import { matchesFilter, oneOf } from '../transactions/filter-sql';
import { selectEntries } from '../transactions/queries';

/** The day of the oldest confirmed business entry. */
export async function firstBookedDay(reader: Reader, businessId: Id) {
  const [oldest] = await selectEntries(
    reader,
    sql`select * from transactions indexed by transactions_by_date
      where ${matchesFilter(businessId, counted({}))} order by date limit 1`,
  );
  return oldest?.date ?? null;
}

/** A period's income: unsplit entries summed for each payer and category, and split ones whole. */
export async function incomeByPayer(reader: Reader, businessId: Id, period: Period) {
  const filter = counted({ ...period, kind: 'income' });
  const folded = await selectEntries(
    reader,
    sql`select id, merchant, categoryKey, isBusiness, status, sum(amountCents) as amountCents,
        sum(min(gstCents + qstCents, abs(amountCents))) as gstCents, 0 as qstCents
      from transactions indexed by transactions_booked
      where ${matchesFilter(businessId, filter)} and splits is null and isBusiness = 1
        and ifnull(categoryKey, '') ${oneOf(['', ...(categoriesOf(filter) ?? [])])}
        and (amountCents > 0) in (0, 1)
      group by merchant, categoryKey, amountCents > 0`,
  );
  const split = await selectEntries(
    reader,
    sql`select * from transactions indexed by transactions_split
      where ${matchesFilter(businessId, filter)} and splits is not null`,
  );
  return [...folded, ...split];
}
