import { COUNTRIES } from '@mileage/core/country';
import { create, type Draft } from '@mileage/core/records/changes';
import type { Store } from '../../db/store';
import { chosenBusiness } from './current';

/** Creates a business with one vehicle, so that its first drive has a home, and switches to it. */
export async function startBusiness(
  store: Store,
  business: Draft<'businesses'>,
  vehicleName: string,
) {
  const businessId = store.newId();
  const vehicleId = store.newId();
  const { unit } = COUNTRIES[business.country];
  await store.transaction(async (writer) => {
    await writer.write([
      create('businesses', { ...business, id: businessId }),
      create('vehicles', { id: vehicleId, businessId, name: vehicleName, unit }),
    ]);
    await writer.setLocal(chosenBusiness, businessId);
  });
  return { businessId, vehicleId };
}
