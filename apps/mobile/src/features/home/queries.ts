import { type Day, monthPeriod, yearOf, yearPeriod } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Business } from '@mileage/core/records/business';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';
import { getMileageSummary } from '../mileage-year/queries';
import { entryTotals, listEntries } from '../transactions/queries';

/** The self-employed file by 15 April in the US, and by 15 June in Canada. */
const END_OF_TAX_SEASON = '06-15';

/** Whether the business has a transaction or a trip, at all or up to the day `to`. */
async function hasRecords(reader: Reader, businessId: Id, to?: Day) {
  const until = to ? [Q.where('day', Q.lte(to))] : [];
  const firsts = await Promise.all([
    listEntries(reader, businessId, { to }, 1),
    reader.list('trips', Q.where('businessId', businessId), ...until, Q.take(1)),
  ]);
  return firsts.some((rows) => rows.length > 0);
}

/** This year, and last year too while its return is being prepared. None for empty books. */
export async function yearsOnHome(reader: Reader, businessId: Id, today: Day): Promise<number[]> {
  const year = yearOf(today);
  const isTaxSeason = today <= `${year}-${END_OF_TAX_SEASON}`;
  if (isTaxSeason && (await hasRecords(reader, businessId, yearPeriod(year - 1).to))) {
    return [year - 1, year];
  }
  return (await hasRecords(reader, businessId)) ? [year] : [];
}

export const monthTotals = (reader: Reader, business: Business, today: Day) =>
  entryTotals(reader, business, monthPeriod(today));

export async function yearFigures(reader: Reader, business: Business, year: number) {
  const [totals, mileage] = await Promise.all([
    entryTotals(reader, business, yearPeriod(year)),
    getMileageSummary(reader, business, year),
  ]);
  return { totals, mileage };
}
