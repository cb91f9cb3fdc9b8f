import { yearPeriod } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Progress } from '@mileage/core/progress';
import { Trip } from '@mileage/core/records/trip';
import { ratePeriods } from '@mileage/core/tax/rates';
import { type MileageBooks, mileageYear, summarizeMileage } from '@mileage/core/trips/mileage-year';
import { metersOf } from '@mileage/core/trips/vehicle-distances';
import { Q } from '@nozbe/watermelondb';
import { mapValues } from 'es-toolkit';
import { bulkReader } from '../../db/read-in-bulk';
import type { Reader } from '../../db/store';
import { getRates } from './rates';
import { getYearDuplicates, tallyPeriod } from './tallies';

type Business = MileageBooks['business'];

async function sumElsewhere(reader: Reader, business: Business, year: number, duplicates: Id[]) {
  const others = await reader.list(
    'businesses',
    Q.where('country', business.country),
    Q.where('id', Q.notEq(business.id)),
  );
  const tallies = await Promise.all(
    others.map(({ id }) => tallyPeriod(reader, id, yearPeriod(year), duplicates)),
  );
  return metersOf('business', tallies.flat());
}

async function getBooks(
  reader: Reader,
  business: Business,
  year: number,
  duplicates: Id[],
): Promise<MileageBooks> {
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
    metersElsewhere: await sumElsewhere(reader, business, year, duplicates),
  };
}

/** The year's figures for a screen. The trips are summed in SQL and never loaded. */
export async function getMileageSummary(reader: Reader, business: Business, year: number) {
  const duplicates = await getYearDuplicates(reader, year);
  const duplicateIds = [...duplicates.keys()];
  const books = await getBooks(reader, business, year, duplicateIds);
  const tallies = await Promise.all(
    ratePeriods(business, year, books.rates).map((period) =>
      tallyPeriod(reader, business.id, period, duplicateIds),
    ),
  );
  return { ...summarizeMileage(books, tallies.flat()), duplicates };
}

const readTrips = bulkReader('trips', {
  ...mapValues(Trip.shape, () => true as const),
  route: 'false',
});

/** The same figures with every trip of the year, for a file. */
export async function getMileageYear(
  reader: Reader,
  business: Business,
  year: number,
  progress?: Progress,
) {
  const duplicates = await getYearDuplicates(reader, year);
  return mileageYear(
    await getBooks(reader, business, year, [...duplicates.keys()]),
    await readTrips(reader, business.id, yearPeriod(year), progress),
    duplicates,
  );
}
