import type { Id } from '@mileage/core/id';
import type { Business } from '@mileage/core/records/business';
import { TripClass } from '@mileage/core/records/trip';
import { frequentStops } from '@mileage/core/trips/stops';
import type { Habits, PastTrip } from '@mileage/core/trips/suggest';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';
import { listVehicles } from '../vehicles/queries';

/** Of each class: a few months of driving for most people. */
const REMEMBERED_TRIPS = 200;

export const listPlaces = (reader: Reader, businessId: Id) =>
  reader.list('places', Q.where('businessId', businessId), Q.sortBy('name'));

type Flag = 'isCommute' | 'isShift';

async function listRecentTrips(
  reader: Reader,
  businessId: Id,
  classes: TripClass[],
): Promise<PastTrip[]> {
  const latestOfClass = `select * from (
    select startLabel, startLat, startLng, endLabel, endLat, endLng, class, isCommute, isShift, purpose, vehicleId, startAt
    from trips where businessId = ? and deletedAt is null and class = ?
    order by day desc, startAt desc limit ${REMEMBERED_TRIPS})`;
  const rows = await reader.sql<Omit<PastTrip, Flag> & Record<Flag, number>>(
    ['trips'],
    `${classes.map(() => latestOfClass).join(' union all ')} order by startAt desc`,
    classes.flatMap((tripClass) => [businessId, tripClass]),
  );
  return rows.map((row) => ({
    ...row,
    isCommute: row.isCommute === 1,
    isShift: row.isShift === 1,
  }));
}

export const getHabits = async (reader: Reader, { id, workHours }: Business): Promise<Habits> => ({
  history: await listRecentTrips(reader, id, ['business', 'personal']),
  places: await listPlaces(reader, id),
  vehicleIds: (await listVehicles(reader, id)).map((vehicle) => vehicle.id),
  workHours,
});

export async function getPlaces(reader: Reader, businessId: Id) {
  const places = await listPlaces(reader, businessId);
  return {
    places,
    unnamed: frequentStops(await listRecentTrips(reader, businessId, TripClass.options), places),
  };
}
