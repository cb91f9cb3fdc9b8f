import { ALL_TIME, type Day, yearOf, yearPeriod } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Reader } from '../../db/store';

/** The later of the two countries' usual deadlines: Canada's, for the self-employed. */
const END_OF_FILING_SEASON = '06-15';

/** Whether the business has a transaction or a trip in a period. */
export async function hasRecords(reader: Reader, businessId: Id, { from, to } = ALL_TIME) {
  const found = await reader.sql(
    ['transactions', 'trips'],
    `select 1 from transactions where businessId = ? and deletedAt is null and date between ? and ?
     union all
     select 1 from trips where businessId = ? and deletedAt is null and day between ? and ?
     limit 1`,
    [businessId, from, to, businessId, from, to],
  );
  return found.length > 0;
}

/** The year that the owner files next: last year until its return is due, if it has records. */
export async function getTaxYear(reader: Reader, businessId: Id, today: Day) {
  const year = yearOf(today);
  const isFilingSeason = today <= `${year}-${END_OF_FILING_SEASON}`;
  return isFilingSeason && (await hasRecords(reader, businessId, yearPeriod(year - 1)))
    ? year - 1
    : year;
}
