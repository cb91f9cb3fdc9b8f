import { Id } from '@mileage/core/id';
import type { Business } from '@mileage/core/records/business';
import { Q } from '@nozbe/watermelondb';
import { localSetting, type Reader } from '../../db/store';

/** The business last chosen on this phone. */
export const chosenBusiness = localSetting('chosen-business', Id.nullable(), null);

export const listBusinesses = (reader: Reader) =>
  reader.list('businesses', Q.sortBy('createdAt'), Q.sortBy('name'));

/** The chosen business, or the oldest if that one is gone. Null when there is none. */
export async function currentBusiness(reader: Reader): Promise<Business | null> {
  const [businesses, chosenId] = await Promise.all([
    listBusinesses(reader),
    reader.local(chosenBusiness),
  ]);
  return businesses.find(({ id }) => id === chosenId) ?? businesses[0] ?? null;
}
