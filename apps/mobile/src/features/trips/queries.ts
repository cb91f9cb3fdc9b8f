import { yearOf, yearPeriod } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Business } from '@mileage/core/records/business';
import type { Place } from '@mileage/core/records/place';
import type { LoggedTrip, MileageSummary } from '@mileage/core/trips/mileage-year';
import { isInQuestion, standingOf } from '@mileage/core/trips/standing';
import { suggestFor, type Suggestion } from '@mileage/core/trips/suggest';
import { Q } from '@nozbe/watermelondb';
import { memoize, unionBy } from 'es-toolkit';
import type { Reader } from '../../db/store';
import { getMileageSummary } from '../mileage-year/queries';
import { getHabits } from '../places/queries';
import { listGaps } from './gaps';

export const PAGE_SIZE = 30;
const MOST_TRIPS_IN_A_DAY = 200;
const NEWEST_FIRST = [Q.sortBy('day', Q.desc), Q.sortBy('startAt', Q.desc)];

/** Of every year, so that December's trips aren't forgotten in January. */
export async function countUnclassifiedTrips(reader: Reader, businessId: Id) {
  const [row] = await reader.sql<{ count: number | null }>(
    ['trips'],
    `select sum(count) as count from derived_trip_tallies where businessId = ? and class = 'unclassified'`,
    [businessId],
  );
  return row?.count ?? 0;
}

/** The parking and tolls of these trips. */
export const listCosts = (reader: Reader, tripIds: Id[]) =>
  reader.list('transactions', Q.where('tripId', Q.oneOf(tripIds)));

async function listLatestIds(reader: Reader, businessId: Id, limit: number, condition = 'true') {
  const rows = await reader.sql<{ id: Id }>(
    ['trips'],
    `select id from trips where businessId = ? and deletedAt is null and ${condition}
     order by day desc, startAt desc limit ?`,
    [businessId, limit],
  );
  return rows.map((row) => row.id);
}

/** The newest `limit` trips and the rest of their last day, so that a day is shown and chosen whole. */
async function listWholeDays(reader: Reader, which: Q.Where[], limit: number) {
  const trips = await reader.list('trips', ...which, ...NEWEST_FIRST, Q.take(limit));
  const last = trips[limit - 1];
  if (!last) return trips;
  const lastDay = await reader.list(
    'trips',
    ...which,
    Q.where('day', last.day),
    ...NEWEST_FIRST,
    Q.take(MOST_TRIPS_IN_A_DAY),
  );
  return unionBy(trips, lastDay, (trip) => trip.id);
}

export interface ListedTrip {
  trip: LoggedTrip;
  /** The figures of the trip's own year. */
  year: MileageSummary;
  places: readonly Place[];
  suggestion: Suggestion | null;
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
  const { from, to } = yearPeriod(year);
  const shown = isQueue
    ? [Q.where('class', 'unclassified')]
    : [Q.where('day', Q.gte(from)), Q.where('day', Q.lte(to))];
  const trips = await listWholeDays(reader, [Q.where('businessId', business.id), ...shown], limit);

  const habits = await getHabits(reader, business);
  const summaryOf = memoize((wanted: number) => getMileageSummary(reader, business, wanted));
  const listed = await Promise.all(
    trips.map(async (trip): Promise<ListedTrip> => {
      const summary = await summaryOf(yearOf(trip.day));
      const standing = standingOf(trip, summary.duplicates.has(trip.id));
      return {
        trip: { ...trip, standing },
        year: summary,
        places: habits.places,
        suggestion: isInQuestion(standing) ? null : suggestFor(trip, habits),
      };
    }),
  );

  // An offer stays in the queue after the trip that follows it has been swiped away.
  const recentIds = isQueue ? await listLatestIds(reader, business.id, 2 * PAGE_SIZE) : [];
  return {
    trips: listed,
    gaps: await listGaps(reader, [...trips.map((trip) => trip.id), ...recentIds]),
    summary: await summaryOf(year),
    estimatedId: (await listLatestIds(reader, business.id, 1, 'isEstimate'))[0],
    places: habits.places,
    hasMore: trips.length >= limit,
    waitingCount,
    isQueue,
  };
}

export type TripsPage = Awaited<ReturnType<typeof getTripsPage>>;
