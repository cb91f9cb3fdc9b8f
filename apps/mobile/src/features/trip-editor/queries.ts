import type { Id } from '@mileage/core/id';
import type { Reader } from '../../db/store';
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

export async function getTripDetail(reader: Reader, id: Id) {
  const trip = await reader.find('trips', id);
  return trip && { trip, vehicles: await listVehicles(reader, trip.businessId) };
}

export type TripDetail = NonNullable<Awaited<ReturnType<typeof getTripDetail>>>;
