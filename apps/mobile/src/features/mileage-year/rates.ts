import type { Id } from '@mileage/core/id';
import type { RateSources } from '@mileage/core/tax/rates';
import { listRates } from '@mileage/core/tax/rates-api';
import { PublishedRate, withUpdates } from '@mileage/core/tax/rates-table';
import { Q } from '@nozbe/watermelondb';
import { z } from 'zod';
import type { Api } from '../../api/client';
import { localSetting, type Reader, type Store } from '../../db/store';

const RATE_UPDATES = localSetting('rateUpdates', z.array(PublishedRate), []);

/** Keeps the server's rates on the phone, so that they hold offline too. */
export async function downloadRates(api: Api, store: Store) {
  try {
    const { rates } = await api.call(listRates, {});
    await store.setLocal(RATE_UPDATES, rates);
  } catch {
    // The rates on the phone stay in force, and the app asks again when it next wakes.
  }
}

export const getRates = async (reader: Reader, businessId: Id): Promise<RateSources> => ({
  published: withUpdates(await reader.local(RATE_UPDATES)),
  own: await reader.list('ownRates', Q.where('businessId', businessId)),
});
