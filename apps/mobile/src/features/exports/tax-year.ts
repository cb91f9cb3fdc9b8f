import { ALL_TIME, type Day, yearOf, yearPeriod } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { yearToFile } from '@mileage/core/tax/year-to-file';
import type { Reader } from '../../db/store';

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
  const year = yearToFile(today);
  return (await hasRecords(reader, businessId, yearPeriod(year))) ? year : yearOf(today);
}
