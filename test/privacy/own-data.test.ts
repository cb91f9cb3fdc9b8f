import * as accounts from '@mileage/core/accounts/api';
import { cardPath } from '@mileage/core/card/api';
import { DAY_MS, MINUTE_MS } from '@mileage/core/day';
import { noProgress } from '@mileage/core/progress';
import { create, remove, update } from '@mileage/core/records/changes';
import { sessions, users } from '@mileage/server/features/accounts/tables';
import { records, revisionCounters } from '@mileage/server/features/sync/tables';
import { inArray } from 'drizzle-orm';
import { mapAsync, range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { Unreachable } from '../../apps/mobile/src/api/client';
import { everythingFile } from '../../apps/mobile/src/features/own-data/everything-file';
import { bytesOf } from '../support/exports';
import { premiumOwner, SHOP } from '../support/payments';
import { everyRecord, offline, testPhone } from '../support/phone';
import { expense } from '../support/records';
import { TEST_PASSWORD } from '../support/server';
import { markedOwner, startMarkingServer } from './marked-owner';
import { dumpRows, leaks, mediaFiles } from './stored';

const server = await startMarkingServer();
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

/** These hold no more than keyed hashes and vendors' event ids, or nothing about any owner. */
const OUTLIVES_OWNERS =
  /keys_in_use|rate_limits|verifications|webhook_events|migrations|_private_tasks/;

async function rowCounts() {
  const { tables } = await dumpRows(server);
  return Object.entries(tables)
    .filter(([name]) => !OUTLIVES_OWNERS.test(name))
    .map(([name, rows]) => `${name}: ${rows.length}`);
}

/** The list of erased owners is made of empty files. */
const mediaPaths = async () =>
  (await mediaFiles(server)).filter(({ content }) => content).map(({ path }) => path);

async function finishAllJobs() {
  await server.worker.runPeriodic();
  await server.runJobs(365 * DAY_MS);
}

const owner = await markedOwner(server);

test('the download holds every record and file, also on a phone that had yet to sync', async () => {
  await owner.write(...range(1100).map(() => expense(owner.businessId)));
  await owner.write(remove('trips', (await owner.list('trips'))[0].id));
  const phone = await testPhone(server, owner);
  const clock = { now: Date.now, timeZone: () => 'UTC' };
  const making = { progress: noProgress, onMissing: vi.fn() };
  const download = () => bytesOf(everythingFile({ ...phone, clock, language: 'en' }, making));

  const zip = unzipSync(await download());

  const read = (path) => JSON.parse(strFromU8(zip[path]));
  expect(await everyRecord((table) => read(`records/${table}.json`))).toEqual(
    await everyRecord((table) => owner.list(table, { withDeleted: true })),
  );
  expect(Object.values(zip).map(Buffer.from)).toEqual(
    expect.arrayContaining(owner.files.map(Buffer.from)),
  );
  expect(read('account.json')).toMatchObject({
    user: { email: owner.user.email },
    subscription: { willRenew: true },
    banks: [{ id: owner.linkId }],
  });
  expect(making.onMissing).toHaveBeenCalledWith(0);

  phone.link.fetch = offline;
  await expect(download()).rejects.toThrow(Unreachable);
});

test('an old session can neither delete the account nor give it a password', async () => {
  vi.setSystemTime(Date.now() + 11 * MINUTE_MS);
  const { call } = owner;
  await expect(call(accounts.deleteAccount, {})).rejects.toThrow('stale-sign-in');
  await expect(call(accounts.setPassword, { password: TEST_PASSWORD })).rejects.toThrow(
    'stale-sign-in',
  );
});

test('deleting an account leaves no row, file or link of its own, and all of another’s', async () => {
  await finishAllJobs();
  const before = { rows: await rowCounts(), files: await mediaPaths() };
  const leaver = await markedOwner(server);
  await server.bank.postSamples(leaver.userId);

  await leaver.call(accounts.deleteAccount, {});
  await expect(leaver.call(accounts.currentSession, {})).rejects.toThrow('signed-out');
  expect((await fetch(server.url + cardPath(leaver.slug))).status).toBe(404);
  await server.runJobs();
  expect(await mediaPaths()).toEqual(before.files);
  await finishAllJobs();

  const { rows, atVendors } = await dumpRows(server);
  const { userId, businessId, account, user } = leaver;
  expect(leaks(rows, [userId, businessId, account, user.email])).toEqual([]);
  expect(await rowCounts()).toEqual(before.rows);
  expect(leaks(atVendors, [userId]).filter((row) => row.startsWith('(bank'))).toEqual([
    expect.stringContaining('"removed"'),
  ]);
  expect(await server.billing.subscriptionOf(userId)).toBeNull();
});

test('deleting a business leaves only its id, to tell phones', async () => {
  const { userId, businessId, account, linkId } = owner;
  await owner.phone.store.write([remove('businesses', businessId)]);
  await owner.phone.syncUp();
  await finishAllJobs();

  const { rows, atVendors } = await dumpRows(server);
  expect(leaks(rows, [businessId, account, linkId])).toEqual([
    expect.stringMatching(/,businesses,.*,\)$/),
  ]);
  expect(leaks(atVendors, [userId]).join()).toContain('"removed"');
  expect(await mediaPaths()).toEqual([]);
});

test('what a restore brings back is erased again at the next start, but for what had moved out', async () => {
  const [leaver, stayer] = [await premiumOwner(server), await premiumOwner(server)];
  const phone = await testPhone(server, stayer);
  const [keptId, id] = [phone.store.newId(), phone.store.newId()];
  const moveTo = (businessId) => stayer.write(update('transactions', id, { businessId }));
  await stayer.write(create('businesses', { ...SHOP, id: keptId }), expense(keptId, { id }));
  await moveTo(stayer.businessId);
  const { db, databaseUrl, mediaFolder } = server.services;
  const isTheirs = (table) => inArray(table.userId ?? table.id, [leaver.userId, stayer.userId]);
  const backup = await mapAsync([users, sessions, revisionCounters, records], async (table) => ({
    table,
    rows: await db.select().from(table).where(isTheirs(table)),
  }));
  await leaver.call(accounts.deleteAccount, {});
  await moveTo(keptId);
  await stayer.write(remove('businesses', stayer.businessId));
  await server.runJobs();
  await phone.syncUp();

  await db.delete(users).where(isTheirs(users));
  for (const { table, rows } of backup) await db.insert(table).values(rows);
  await db.update(revisionCounters).set({ epoch: 1 }).where(isTheirs(revisionCounters));
  expect(await stayer.list('businesses')).toHaveLength(2);
  await (await startMarkingServer({ databaseUrl, mediaFolder })).close();
  await server.runJobs();

  expect(await db.select().from(users).where(isTheirs(users))).toMatchObject([
    { id: stayer.userId },
  ]);
  await phone.syncUp();
  await phone.syncUp();
  expect(await stayer.list('businesses')).toMatchObject([{ id: keptId }]);
  expect(await stayer.list('transactions')).toMatchObject([{ id, businessId: keptId }]);
});
