import { addDays, type Day, yearOf, yearPeriod } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Business } from '@mileage/core/records/business';
import type { Reader } from '../../db/store';
import { getTaxYear, hasRecords } from '../exports/tax-year';
import { getMileageSummary } from '../mileage-year/queries';
import { entryTotals } from '../transactions/queries';

/** This year, and last year too while its return is being prepared. None for empty books. */
export async function yearsOnHome(reader: Reader, businessId: Id, today: Day): Promise<number[]> {
  const year = yearOf(today);
  const taxYear = await getTaxYear(reader, businessId, today);
  if (taxYear < year) return [taxYear, year];
  return (await hasRecords(reader, businessId)) ? [year] : [];
}

const SETTLING_IN_DAYS = 14;

/** A first drive or two leave the owner's past still to be brought in. */
export async function areBooksNew(reader: Reader, businessId: Id, today: Day) {
  const past = { from: yearPeriod(yearOf(today) - 1).from, to: addDays(today, -SETTLING_IN_DAYS) };
  return !(await hasRecords(reader, businessId, past));
}

export async function yearFigures(reader: Reader, business: Business, year: number) {
  const [totals, mileage] = await Promise.all([
    entryTotals(reader, business, yearPeriod(year)),
    getMileageSummary(reader, business, year),
  ]);
  return { totals, mileage };
}
