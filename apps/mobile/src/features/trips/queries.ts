import { yearOf, yearPeriod } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Business } from '@mileage/core/records/business';
import type { LoggedTrip, MileageSummary } from '@mileage/core/trips/mileage-year';
import { standingOf } from '@mileage/core/trips/standing';
import { Q } from '@nozbe/watermelondb';
import { memoize } from 'es-toolkit';
import type { Reader } from '../../db/store';
import { daysWithin, getMileageSummary } from '../mileage-year/queries';

const IS_UNCLASSIFIED = Q.where('class', 'unclassified');
export const NEWEST_FIRST = [Q.sortBy('day', Q.desc), Q.sortBy('startAt', Q.desc)];

/** Of every year, so that December's trips aren't forgotten in January. */
export const countUnclassifiedTrips = (reader: Reader, businessId: Id) =>
  reader.count('trips', Q.where('businessId', businessId), IS_UNCLASSIFIED);

export interface ListedTrip {
  trip: LoggedTrip;
  /** The figures of the trip's own year. */
  year: MileageSummary;
}

export interface TripsFilter {
  year: number;
  /** Otherwise the list holds the trips to classify, of any year, for as long as there are some. */
  wantsAll: boolean;
}

export async function getTripsPage(
  reader: Reader,
  business: Business,
  { year, wantsAll }: TripsFilter,
  limit: number,
) {
  const waitingCount = await countUnclassifiedTrips(reader, business.id);
  const isQueue = waitingCount > 0 && !wantsAll;
  const trips = await reader.list(
    'trips',
    Q.where('businessId', business.id),
    isQueue ? IS_UNCLASSIFIED : daysWithin(yearPeriod(year)),
    ...NEWEST_FIRST,
    Q.take(limit),
  );
  const summaryOf = memoize((wanted: number) => getMileageSummary(reader, business, wanted));
  const listed = trips.map(async (trip): Promise<ListedTrip> => {
    const summary = await summaryOf(yearOf(trip.day));
    const standing = standingOf(trip, summary.duplicates.has(trip.id));
    return { trip: { ...trip, standing }, year: summary };
  });
  return {
    trips: await Promise.all(listed),
    summary: await summaryOf(year),
    hasMore: trips.length === limit,
    waitingCount,
    isQueue,
  };
}

export type TripsPage = Awaited<ReturnType<typeof getTripsPage>>;
