import type { Id } from '@mileage/core/id';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';

export const listVehicles = (reader: Reader, businessId: Id) =>
  reader.list('vehicles', Q.where('businessId', businessId), Q.sortBy('createdAt'));

/** A vehicle that the log or the books name must stay, or those records would lose it. */
export async function isVehicleInUse(reader: Reader, vehicleId: Id) {
  const isNamedIn = async (table: 'trips' | 'transactions') =>
    (await reader.list(table, Q.where('vehicleId', vehicleId), Q.take(1))).length > 0;
  return (await isNamedIn('trips')) || isNamedIn('transactions');
}
