// What a version sees in its own files is kept beside them. Later versions must see all of it, so
// only add to what these two return.
import { hash } from 'node:crypto';
import { listBankLinks } from '@mileage/core/bank/api';
import { cardPath } from '@mileage/core/card/api';
import { getEntitlement } from '@mileage/core/premium/api';
import { phonesOf } from '@mileage/server/features/alerts/phones';
import { mapAsync, mapValues, omit, pickBy } from 'es-toolkit';
import { keptFile, unsentQueue } from '../../apps/mobile/src/features/receipts/waiting';
import { readBacklog } from '../../apps/mobile/src/features/sync/backlog';
import { dumpRows } from '../privacy/stored';
import { everyRecord } from '../support/phone';

export const FIXTURES = 'test/released/fixtures';

export const seenOnPhone = async (store) => ({
  records: await everyRecord(store.listWithDeleted),
  unsynced: (await readBacklog(store)).unsynced,
  waitingPhotos: await mapAsync(await store.queued(unsentQueue), async ({ item }) =>
    hash('sha256', await store.local(keptFile(item.receiptId))),
  ),
});

export async function seenOnServer(server, { token, user, businessId, filePaths, slug }) {
  const { call, transfer } = server.client(token);
  const { list } = server.services.books.read(user.id);
  const phones = phonesOf(server.services);
  const { tables } = await dumpRows(server);
  const isCounted = (_, name) => name.startsWith('public.') && name !== 'public.rate_limits';
  return {
    rows: mapValues(pickBy(tables, isCounted), (rows) => rows.length),
    records: await everyRecord((table) => list(table, { withDeleted: true })),
    files: await mapAsync(filePaths, async (path) => hash('sha256', await transfer(path))),
    cardStatus: (await fetch(server.url + cardPath(slug))).status,
    subscription: (await call(getEntitlement, {})).subscription,
    // A link's status depends on today's date.
    banks: (await call(listBankLinks, { businessId })).links.map((link) => omit(link, ['status'])),
    pushTokens: await mapAsync(await phones.listFor(user.id), (id) => phones.tokenOf(id)),
  };
}
