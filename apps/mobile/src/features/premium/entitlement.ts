import { Entitlement, getEntitlement } from '@mileage/core/premium/api';
import type { Api } from '../../api/client';
import { localSetting, type Reader, type Store } from '../../db/store';

/** The server's last answer. Before the first one, nothing is premium and nothing is off. */
const cachedEntitlement = localSetting('entitlement', Entitlement, {
  isPremium: false,
  subscription: null,
  features: { billing: true, bank: true, payments: true },
});

export const readEntitlement = (reader: Reader) => reader.local(cachedEntitlement);

/** Asks the server, and keeps the answer for when it can't be reached. */
export async function checkEntitlement(api: Api, store: Store, route = getEntitlement) {
  const entitlement = await api.call(route, {});
  await store.setLocal(cachedEntitlement, entitlement);
  return entitlement;
}
