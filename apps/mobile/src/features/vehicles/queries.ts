import type { Id } from '@mileage/core/id';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';

export const listVehicles = (reader: Reader, businessId: Id) =>
  reader.list('vehicles', Q.where('businessId', businessId), Q.sortBy('createdAt'));

/** A vehicle that the log or the books name must stay, or those records would lose it. */
export async function isVehicleInUse(reader: Reader, vehicleId: Id) {
  const naming = Q.where('vehicleId', vehicleId);
  return (await reader.count('trips', naming)) + (await reader.count('transactions', naming)) > 0;
}
