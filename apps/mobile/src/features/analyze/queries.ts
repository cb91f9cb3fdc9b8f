import { perDistance, rankMerchants, sumTotals } from '@mileage/core/analysis/breakdown';
import { columnsOf } from '@mileage/core/analysis/periods';
import { outlookOf } from '@mileage/core/analysis/runway';
import { COUNTRIES } from '@mileage/core/country';
import { type Day, type Period, yearOf } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Business } from '@mileage/core/records/business';
import { metersOf } from '@mileage/core/trips/vehicle-distances';
import { range, uniq } from 'es-toolkit';
import type { Reader } from '../../db/store';
import { getYearDuplicates, tallyPeriod } from '../mileage-year/tallies';
import { entryTotals, firstBookedDay, ledgerEntries } from '../transactions/queries';

async function businessMetersIn(reader: Reader, businessId: Id, period: Period) {
  const years = range(yearOf(period.from), yearOf(period.to) + 1);
  const duplicates = await Promise.all(years.map((year) => getYearDuplicates(reader, year)));
  const duplicateIds = uniq(duplicates.flatMap((ofYear) => [...ofYear.keys()]));
  return metersOf('business', await tallyPeriod(reader, businessId, period, duplicateIds));
}

/** Everything that Analyze shows for a period. */
export async function getAnalysis(reader: Reader, business: Business, period: Period) {
  const { step, periods } = columnsOf(period);
  const columns = await Promise.all(
    periods.map(async (part) => ({ period: part, ...(await entryTotals(reader, business, part)) })),
  );
  const totals = sumTotals(columns);
  const income = await ledgerEntries(reader, business, { ...period, kind: 'income' }, 'merchant');
  const meters = await businessMetersIn(reader, business.id, period);
  const { unit } = COUNTRIES[business.country];
  return {
    period,
    step,
    columns,
    totals,
    sources: rankMerchants(income, business, 'income'),
    driving: { meters, unit, profitCents: perDistance(totals.profitCents, meters, unit) },
  };
}

export type Analysis = Awaited<ReturnType<typeof getAnalysis>>;

export const getOutlook = async (reader: Reader, business: Business, today: Day) =>
  outlookOf({
    today,
    firstDay: (await firstBookedDay(reader, business.id)) ?? today,
    balance: business.cashBalance,
    totalsIn: (period) => entryTotals(reader, business, period),
  });
