import { yearPeriod } from '@mileage/core/day';
import type { Progress } from '@mileage/core/progress';
import type { Trip } from '@mileage/core/records/trip';
import { ratePeriods } from '@mileage/core/tax/rates';
import { type MileageBooks, mileageYear, summarizeMileage } from '@mileage/core/trips/mileage-year';
import { Q } from '@nozbe/watermelondb';
import { type BulkRead, jsonRow, readInBulk } from '../../db/read-in-bulk';
import type { Reader } from '../../db/store';
import { getRates } from './rates';
import { getYearDuplicates, tallyPeriod } from './tallies';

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
