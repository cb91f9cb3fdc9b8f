import { DAY_MS, type Instant, type Period, yearPeriod } from '@mileage/core/day';
import type { Progress } from '@mileage/core/progress';
import type { Id } from '@mileage/core/id';
import type { Trip } from '@mileage/core/records/trip';
import { ratePeriods } from '@mileage/core/tax/rates';
import { findDuplicates, type Recording } from '@mileage/core/trips/duplicates';
import { type MileageBooks, mileageYear, summarizeMileage } from '@mileage/core/trips/mileage-year';
import { standingOf } from '@mileage/core/trips/standing';
import type { Tally } from '@mileage/core/trips/vehicle-distances';
import { Q } from '@nozbe/watermelondb';
import { type BulkRead, jsonRow, readInBulk } from '../../db/read-in-bulk';
import type { Reader } from '../../db/store';
import { getRates } from './rates';

export const daysWithin = ({ from, to }: Period) =>
  Q.and(Q.where('day', Q.gte(from)), Q.where('day', Q.lte(to)));

/** More than any time zone's offset plus the longest drive. */
const OVERLAP_MARGIN_MS = 3 * DAY_MS;

/** The trips that don't count, among all that start in a span. Only overlapping ones are read. */
export async function getDuplicates(reader: Reader, from: Instant, to: Instant) {
  const overlapping = await reader.sql<Omit<Recording, 'isDistinct'>>(
    ['trips'],
    `select id, startAt, endAt, meters, class, source, deletedAt from trips where rowid in (
       select position from (
         select rowid as position,
           startAt < max(endAt) over earlier or endAt > lead(startAt) over earlier as overlaps
         from trips
         where source = 'auto' and isDistinct = 0 and deletedAt is null and startAt between ? and ?
         window earlier as (order by startAt rows between unbounded preceding and 1 preceding)
       ) where overlaps
     )`,
    [from - OVERLAP_MARGIN_MS, to + OVERLAP_MARGIN_MS],
  );
  return findDuplicates(overlapping.map((trip) => ({ ...trip, isDistinct: false })));
}

const getYearDuplicates = (reader: Reader, year: number) =>
  getDuplicates(reader, Date.UTC(year, 0), Date.UTC(year + 1, 0));

type TallyRow = Pick<Trip, 'vehicleId' | 'class' | 'meters'> &
  Record<'count' | 'isCommute' | 'isEstimate' | 'isDuplicate', number>;

async function tallyPeriod(reader: Reader, businessId: Id, { from, to }: Period, duplicates: Id[]) {
  const rows = await reader.sql<TallyRow>(
    ['trips'],
    `select vehicleId, class, isCommute, isEstimate,
       rowid in (select trips.rowid from json_each(?) join trips on trips.id = value) as isDuplicate,
       total(meters) as meters, count(*) as count
     from trips where businessId = ? and deletedAt is null and day between ? and ?
     group by vehicleId, class, isCommute, isEstimate, isDuplicate`,
    [JSON.stringify(duplicates), businessId, from, to],
  );
  return rows.map(({ vehicleId, meters, count, ...row }): Tally => {
    const marks = { class: row.class, isCommute: !!row.isCommute, isEstimate: !!row.isEstimate };
    return { vehicleId, meters, count, day: from, standing: standingOf(marks, !!row.isDuplicate) };
  });
}

type Business = MileageBooks['business'];

async function getBooks(reader: Reader, business: Business, year: number): Promise<MileageBooks> {
  const ofBusiness = Q.where('businessId', business.id);
  return {
    business,
    year,
    vehicles: await reader.listWithDeleted(
      'vehicles',
      ofBusiness,
      Q.sortBy('createdAt'),
      Q.sortBy('name'),
    ),
    vehicleYears: await reader.list('vehicleYears', ofBusiness),
    rates: await getRates(reader, business.id),
  };
}

/** The year's figures for a screen. The trips are summed in SQL and never loaded. */
export async function getMileageSummary(reader: Reader, business: Business, year: number) {
  const books = await getBooks(reader, business, year);
  const duplicates = await getYearDuplicates(reader, year);
  const tallies = await Promise.all(
    ratePeriods(business, year, books.rates).map((period) =>
      tallyPeriod(reader, business.id, period, [...duplicates.keys()]),
    ),
  );
  return { ...summarizeMileage(books, tallies.flat()), duplicates };
}

const TRIPS_WITHOUT_ROUTES: BulkRead<Trip, Trip> = {
  table: 'trips',
  pack: jsonRow('trips', 'route'),
  unpack: (trip) => trip,
};

/** The same figures with every trip of the year, for a file. */
export async function getMileageYear(
  reader: Reader,
  business: Business,
  year: number,
  progress?: Progress,
) {
  return mileageYear(
    await getBooks(reader, business, year),
    await readInBulk(reader, TRIPS_WITHOUT_ROUTES, business.id, yearPeriod(year), progress),
    await getYearDuplicates(reader, year),
  );
}
