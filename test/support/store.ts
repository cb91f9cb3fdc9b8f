import { randomUUID } from 'node:crypto';
import { create, type Draft } from '@mileage/core/records/changes';
import { openStore } from '../../apps/mobile/src/db/open-store';
import type { Store } from '../../apps/mobile/src/db/store';
import { libsqlDriver } from '../../dev/node/libsql-driver';

/** The phone's real store, empty and in memory unless given another driver. */
export const emptyStore = ({ driver = libsqlDriver(), now = Date.now } = {}) =>
  openStore({ driver, now, newId: randomUUID });

/** Adds a business, in the US unless `business` says otherwise, with one vehicle. */
export async function addBusiness(store: Store, business: Partial<Draft<'businesses'>> = {}) {
  const [businessId, vehicleId] = [business.id ?? store.newId(), store.newId()];
  const unit = business.country === 'CA' ? 'km' : 'mi';
  await store.write([
    create('businesses', {
      name: 'Rivera Plumbing',
      country: 'US',
      timeZone: 'America/New_York',
      ...business,
      id: businessId,
    }),
    create('vehicles', { id: vehicleId, businessId, name: 'Van', unit }),
  ]);
  return { businessId, vehicleId };
}

/** An in-memory store that holds a business and its vehicle. */
export async function testStore(business: Partial<Draft<'businesses'>> = {}, now = Date.now) {
  const store = await emptyStore({ now });
  const { businessId, vehicleId } = await addBusiness(store, business);
  return {
    store,
    businessId,
    vehicleId,
    business: await store.find('businesses', businessId),
    vehicle: await store.find('vehicles', vehicleId),
  };
}

export { expense } from './records';
