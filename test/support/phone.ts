import { TABLE_NAMES } from '@mileage/core/records/tables';
import { sortBy } from 'es-toolkit';
import { createApi } from '../../apps/mobile/src/api/client';
import type { Store } from '../../apps/mobile/src/db/store';
import { createSync } from '../../apps/mobile/src/features/sync/create-sync';
import type { TestClient, TestServer } from './server';
import { emptyStore } from './store';

export const offline: typeof fetch = () => Promise.reject(new TypeError('No connection'));

/** The server acts on the request, and the phone never learns of it. */
export const losingAnswers: typeof fetch = async (url, request) => {
  await (await fetch(url, request)).arrayBuffer();
  return offline(url);
};

export type TestPhone = Awaited<ReturnType<typeof testPhone>>;

/**
 * The app's real store and sync, signed in as `owner`. Set `link` to change its network or
 * session. Pass another phone's store to stand for that phone after a restart.
 */
export async function testPhone(server: TestServer, owner: TestClient, existing?: Store) {
  const store = existing ?? (await emptyStore());
  const link = { fetch, token: owner.token };
  const api = createApi({
    serverUrl: server.url,
    fetch: (url, request) => link.fetch(url, request),
    token: () => link.token,
  });
  const sync = createSync({ store, api, now: Date.now });

  /** One round of sync, which must get through. */
  async function syncUp() {
    if (!(await sync.now())) throw sync.state.getState().error;
    return sync.state.getState();
  }
  return { store, api, link, sync, syncUp };
}

/** Every record that `list` gives, in a form that compares. */
export async function everyRecord(list) {
  const tables = TABLE_NAMES.map(async (table) => [table, sortBy(await list(table), ['id'])]);
  return Object.fromEntries(await Promise.all(tables));
}
