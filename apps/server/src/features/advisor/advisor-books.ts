import type { AdvisorBooks } from '@mileage/core/advisor/tools/tool';
import { recentMonths } from '@mileage/core/analysis/periods';
import {
  addDays,
  ALL_TIME,
  type Day,
  isWithin,
  monthsOf,
  type Period,
  widened,
  yearPeriod,
} from '@mileage/core/day';
import { billingDaysOf } from '@mileage/core/invoices/paid-elsewhere';
import { findMatches, reachOf } from '@mileage/core/matching/find-matches';
import type { Business } from '@mileage/core/records/business';
import type { PublishedRate } from '@mileage/core/tax/rates-table';
import { logOf, mileageYear } from '@mileage/core/trips/mileage-year';
import { metersOf } from '@mileage/core/trips/vehicle-distances';
import { memoize } from 'es-toolkit';
import type { BooksReader } from '../sync/books';
import { loadSuggester } from '../sync/load-suggester';

const MONTHS_READ_APART = 24;
const REMEMBERED_TRIPS = 200;
/** A drive that two phones recorded can straddle New Year by this much. */
const DRIVE_DAYS = 3;

/**
 * Every row has to be decrypted, so rows are read a month at a time and only once. Other requests
 * get their turn in between.
 */
function readingByMonth<Row>(
  today: Day,
  read: (period: Period) => Promise<Row[]>,
  dayOf: (row: Row) => Day,
) {
  const recent = recentMonths(today, MONTHS_READ_APART);
  const pieces = [
    { ...ALL_TIME, to: addDays(recent.from, -1) },
    ...monthsOf(recent),
    { ...ALL_TIME, from: addDays(recent.to, 1) },
  ];
  const readOnce = memoize(read);
  return async (period: Period = ALL_TIME) => {
    const rows: Row[][] = [];
    for (const piece of pieces) {
      if (piece.from <= period.to && piece.to >= period.from) rows.push(await readOnce(piece));
    }
    return rows.flat().filter((row) => isWithin(dayOf(row), period));
  };
}

/** Fixes the business, so that no tool can reach another's records. */
export function advisorBooks(
  reader: BooksReader,
  business: Business,
  today: Day,
  published: readonly PublishedRate[],
): AdvisorBooks {
  const businessId = business.id;
  const waiting = { businessId, isWaiting: true };
  const list: BooksReader['list'] = (table, filter) =>
    reader.list(table, { ...filter, businessId });
  const entries = readingByMonth(
    today,
    (period) => list('transactions', { period }),
    ({ date }) => date,
  );

  return {
    business,
    today,
    entries,
    trips: readingByMonth(
      today,
      (period) => list('trips', { period }),
      ({ day }) => day,
    ),
    entry: async (id) => (await list('transactions', { ids: [id] }))[0],
    trip: async (id) => (await list('trips', { ids: [id] }))[0],
    suggester: () => loadSuggester(reader, businessId, today),

    async entriesToReview(latest) {
      // A confirmed entry that its bank has changed waits too.
      const ids = (await list('bankChanges')).map((change) => change.transactionId);
      const changed = await reader.count('transactions', { businessId, ids, isWaiting: false });
      return {
        count: changed + (await reader.count('transactions', waiting)),
        latest: await list('transactions', { ...waiting, latest }),
      };
    },

    tripsToClassify: async (latest) => ({
      count: await reader.count('trips', waiting),
      latest: await list('trips', { ...waiting, latest }),
    }),

    mileage: memoize(async (year: number) => {
      const vehicles = await list('vehicles', { withDeleted: true });
      const vehicleYears = await list('vehicleYears');
      const rates = { published, own: await list('ownRates') };
      // Other businesses only tell which drives were recorded twice, and share Canada's tier.
      const trips = await reader.list('trips', { period: widened(yearPeriod(year), DRIVE_DAYS) });
      const otherIds = (await reader.list('businesses'))
        .filter(({ id, country }) => id !== businessId && country === business.country)
        .map(({ id }) => id);
      const metersElsewhere = metersOf('business', logOf(otherIds, year, trips));
      return mileageYear({ business, year, vehicles, vehicleYears, rates, metersElsewhere }, trips);
    }),

    async matchOf({ id, date, amountCents }) {
      const period = widened({ from: date, to: date }, reachOf({ amountCents }));
      const nearby = await list('transactions', { period, withDeleted: true });
      const dismissed = new Set((await list('matchDismissals')).map((dismissal) => dismissal.id));
      const invoices = amountCents > 0 ? await list('invoices') : [];
      return findMatches(nearby, dismissed, billingDaysOf(invoices, business.timeZone)).find(
        (match) => match.entries.some((entry) => entry.id === id),
      );
    },

    habits: async () => ({
      places: await list('places'),
      workHours: business.workHours,
      vehicleIds: [],
      history: await list('trips', { isWaiting: false, latest: REMEMBERED_TRIPS }),
    }),
  };
}
