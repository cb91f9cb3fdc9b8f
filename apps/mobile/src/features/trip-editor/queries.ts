import { addDays, yearOf } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Trip } from '@mileage/core/records/trip';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';
import { getMileageSummary } from '../mileage-year/queries';
import { listPlaces } from '../places/queries';
import { listGaps } from '../trips/gaps';
import { listCosts } from '../trips/queries';
import { listVehicles } from '../vehicles/queries';

const RECENT_TRIPS = 200;
const OFFERED_PURPOSES = 12;

/** The purposes of the latest business trips, the most recently driven first. */
export async function listRecentPurposes(reader: Reader, businessId: Id) {
  const rows = await reader.sql<{ purpose: string }>(
    ['trips'],
    `select purpose from (
       select purpose, startAt from trips
       where businessId = ? and deletedAt is null and class = 'business'
       order by day desc, startAt desc limit ?
     ) where purpose is not null group by purpose order by max(startAt) desc limit ?`,
    [businessId, RECENT_TRIPS, OFFERED_PURPOSES],
  );
  return rows.map((row) => row.purpose);
}

export type UsualTrip = Pick<Trip, 'id' | 'meters' | 'purpose' | 'class' | 'isCommute'> &
  Record<'startLabel' | 'endLabel', string>;

/** The latest trip on each recent route, the most driven route first. */
export async function listUsualTrips(reader: Reader, businessId: Id): Promise<UsualTrip[]> {
  // Beside max(), SQLite takes the other columns from the row that has it.
  const rows = await reader.sql<Omit<UsualTrip, 'isCommute'> & { isCommute: number }>(
    ['trips'],
    `select id, startLabel, endLabel, meters, purpose, class, isCommute, max(startAt) as latest from (
       select * from trips where businessId = ? and deletedAt is null
       order by day desc, startAt desc limit ?
     ) where startLabel <> endLabel and class <> 'unclassified' and not isEstimate
     group by startLabel, endLabel order by count(*) desc, latest desc`,
    [businessId, RECENT_TRIPS],
  );
  return rows.map((row) => ({ ...row, isCommute: row.isCommute === 1 }));
}

/** A toll can take this long to reach a bank statement. */
const POSTING_DAYS = 5;
const OFFERED_COSTS = 3;

const listUnlinkedCosts = (reader: Reader, { businessId, day }: Trip) =>
  reader.list(
    'transactions',
    Q.where('businessId', businessId),
    Q.where('date', Q.gte(day)),
    Q.where('date', Q.lte(addDays(day, POSTING_DAYS))),
    Q.where('categoryKey', 'parking-tolls'),
    Q.where('tripId', null),
    Q.sortBy('date'),
    Q.take(OFFERED_COSTS),
  );

/** Of any business: a merge must not reach across a drive that another one holds. */
async function findNeighbour(reader: Reader, trip: Trip, side: 'before' | 'after') {
  const [bound, order] = side === 'before' ? [Q.lt, Q.desc] : [Q.gt, Q.asc];
  return (
    await reader.list(
      'trips',
      Q.where('startAt', bound(trip.startAt)),
      Q.sortBy('startAt', order),
      Q.take(1),
    )
  )[0];
}

export async function getTripDetail(reader: Reader, id: Id) {
  const trip = await reader.find('trips', id);
  const business = trip && (await reader.find('businesses', trip.businessId));
  if (!trip || !business) return null;
  const year = await getMileageSummary(reader, business, yearOf(trip.day));
  const counted = (other?: Trip) =>
    other && !year.duplicates.has(other.id) && !year.duplicates.has(id) ? other : null;
  return {
    trip,
    business,
    year,
    places: await listPlaces(reader, business.id),
    vehicles: await listVehicles(reader, business.id),
    costs: await listCosts(reader, [id]),
    unlinkedCosts: await listUnlinkedCosts(reader, trip),
    previous: counted(await findNeighbour(reader, trip, 'before')),
    next: counted(await findNeighbour(reader, trip, 'after')),
  };
}

export async function getOffer(reader: Reader, nextId: Id) {
  const [gap] = await listGaps(reader, [nextId]);
  return gap ? { gap, vehicles: await listVehicles(reader, gap.trip.businessId) } : null;
}

export type TripDetail = NonNullable<Awaited<ReturnType<typeof getTripDetail>>>;
