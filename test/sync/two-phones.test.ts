import { derivedId } from '@mileage/core/id';
import { create, remove, update, upsert } from '@mileage/core/records/changes';
import { vehicleYearId } from '@mileage/core/records/vehicle';
import { PUSH_PAGE } from '@mileage/core/sync/pages';
import { pushes } from '@mileage/server/features/sync/tables';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import { outbox } from '../../apps/mobile/src/features/sync/outbox';
import { everyRecord, losingAnswers, offline, testPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { expense } from '../support/store';
import { twoPhones } from './two-phones';

const server = await startTestServer();
afterAll(() => server.close());

test('edits to different fields both survive', async () => {
  const { a, b, edit, entryOn, settle } = await twoPhones(server);
  await edit(a, { note: 'from A' });
  await edit(b, { amountCents: -99 });
  await settle();
  expect(await entryOn(a)).toMatchObject({ note: 'from A', amountCents: -99 });
});

test('a deleted record stays deleted, even if edited elsewhere, until undone', async () => {
  const { a, b, id, edit, entryOn, settle } = await twoPhones(server);
  const undo = await a.store.write([remove('transactions', id)]);
  await edit(b, { note: 'late' });
  await settle();
  expect(await entryOn(b)).toBeNull();
  await undo();
  await settle();
  expect(await entryOn(b)).toMatchObject({ note: 'late' });
});

test('a push whose answer was lost never undoes a newer edit, even after a restart', async () => {
  const { owner, a, b, edit, entryOn, settle } = await twoPhones(server);
  await edit(a, { note: 'older' });
  a.link.fetch = losingAnswers;
  expect(await a.sync.now()).toBe(false);
  expect(a.sync.state.getState()).toMatchObject({ phase: 'offline', unsynced: 1 });
  await b.syncUp();
  await edit(b, { note: 'newer' });
  await b.syncUp();

  await edit(a, { merchant: 'Made meanwhile' });
  await (await testPhone(server, owner, a.store)).syncUp();
  a.link.fetch = fetch;
  await settle();
  expect(await entryOn(b)).toMatchObject({ note: 'newer', merchant: 'Made meanwhile' });
});

test.each(['push', 'pull'])('an edit made during a %s is kept', async (step) => {
  const { a, b, edit, entryOn, settle } = await twoPhones(server);
  await edit(b, { note: 'from B', merchant: 'B' });
  await b.syncUp();
  await edit(a, { note: 'before' });
  a.link.fetch = async (url, request) => {
    if (url.includes(step)) await edit(a, { note: 'during' });
    return fetch(url, request);
  };
  await a.syncUp();
  a.link.fetch = fetch;
  await settle();
  expect(await entryOn(b)).toMatchObject({ note: 'during', merchant: 'B' });
});

test('the same rows made on two phones are one set, and undo no edit or deletion', async () => {
  const { a, b, businessId, vehicleId, settle } = await twoPhones(server);
  const [kept, dropped] = [derivedId(businessId, 1), derivedId(businessId, 2)];
  const file = [kept, dropped].map((id) => expense(businessId, { id, status: 'pending' }));
  const year = { id: vehicleYearId(vehicleId, 2026), businessId, vehicleId, year: 2026 };
  await a.store.write([...file, upsert('vehicleYears', { ...year, startOdometerMeters: 1 })]);
  await a.store.write([
    update('transactions', kept, { status: 'confirmed' }),
    remove('transactions', dropped),
  ]);
  await b.store.write([...file, upsert('vehicleYears', { ...year, endOdometerMeters: 2 })]);
  await settle();
  expect(await b.store.find('transactions', kept)).toMatchObject({ status: 'confirmed' });
  expect(await b.store.find('transactions', dropped)).toBeNull();
  expect(await b.store.list('vehicleYears')).toMatchObject([
    { startOdometerMeters: 1, endOdometerMeters: 2 },
  ]);
});

test('a backlog far over the request limit goes in pages, and resumes where it broke off', async () => {
  const { owner, a, businessId } = await twoPhones(server);
  const note = (index) => (index < 300 ? '語'.repeat(4000) : null);
  await a.store.write(
    Array.from({ length: 4500 }, (_, index) => expense(businessId, { note: note(index) })),
  );
  const fresh = await testPhone(server, owner);

  for (const [phone, direction] of [
    [a, 'up'],
    [fresh, 'down'],
  ]) {
    const seen = [];
    phone.sync.state.subscribe(({ progress }) => seen.push(progress?.direction));
    phone.link.fetch = vi.fn(offline).mockImplementationOnce(fetch).mockImplementationOnce(fetch);
    expect(await phone.sync.now()).toBe(false);
    expect(fresh.sync.state.getState().hasDownloaded).toBe(false);
    phone.link.fetch = fetch;
    expect(await phone.syncUp()).toMatchObject({
      unsynced: 0,
      hasDownloaded: true,
      progress: null,
    });
    expect(seen).toContain(direction);
  }
  expect(await fresh.store.count('transactions')).toBe(4501);
});

test('both pages in the outbox outlast a restart, as does an edit to a row of either', async () => {
  const { owner, a, b, businessId } = await twoPhones(server);
  const ids = Array.from({ length: PUSH_PAGE.rows + 1 }, () => a.store.newId());
  await a.store.write(ids.map((id) => expense(businessId, { id })));
  const edited = [ids[0], ids.at(-1)];
  a.link.fetch = async (url, request) => {
    await expect.poll(() => a.store.queued(outbox)).toHaveLength(2);
    await a.store.write(edited.map((id) => update('transactions', id, { note: 'edited' })));
    return losingAnswers(url, request);
  };
  expect(await a.sync.now()).toBe(false);

  const restarted = await testPhone(server, owner, a.store);
  expect(await restarted.syncUp()).toMatchObject({ unsynced: 0 });
  await b.syncUp();
  expect(await everyRecord(b.store.list)).toEqual(await everyRecord(a.store.list));
  for (const id of edited)
    expect(await b.store.find('transactions', id)).toMatchObject({ note: 'edited' });
});

test('a row that is put right while its refusal is on the way loses none of its edits', async () => {
  const { a, b, businessId, settle } = await twoPhones(server);
  await a.store.write([
    update('businesses', businessId, { country: 'CA', name: 'Renamed' }),
    ...Array.from({ length: PUSH_PAGE.rows }, () => expense(businessId)),
  ]);
  a.link.fetch = async (url, request) => {
    await a.store.write([update('businesses', businessId, { country: 'US' })]);
    return fetch(url, request);
  };
  expect(await a.syncUp()).toMatchObject({ unsynced: 0 });
  await settle();
  expect(await b.store.find('businesses', businessId)).toMatchObject({ name: 'Renamed' });
});

test('a phone does not download what it has just sent', async () => {
  const { a, edit } = await twoPhones(server);
  await edit(a, { note: 'mine' });
  const topics = [];
  a.store.subscribe((changed) => topics.push(...changed));
  await a.syncUp();
  expect(topics).not.toContain('transactions');
});

test('an expired session keeps everything for the next one', async () => {
  const { owner, a, b, edit, entryOn, settle } = await twoPhones(server);
  a.link.token = 'expired';
  await edit(a, { note: 'kept' });
  await a.sync.now();
  expect(a.sync.state.getState()).toMatchObject({ phase: 'signed-out', unsynced: 1 });
  a.link.token = owner.token;
  await settle();
  expect(await entryOn(b)).toMatchObject({ note: 'kept' });
});

test('a refused edit stays with its reason, blocks nothing, and can be discarded', async () => {
  const { a, b, businessId, edit, entryOn, settle } = await twoPhones(server);
  await a.store.write([update('businesses', businessId, { country: 'CA' })]);
  await edit(a, { note: 'gets through' });
  const refused = { table: 'businesses', id: businessId, reason: 'country-locked' };
  expect(await a.syncUp()).toMatchObject({ phase: 'idle', unsynced: 1, refused: [refused] });
  await b.store.write([update('businesses', businessId, { name: 'Renamed' })]);
  await b.syncUp();
  expect(await entryOn(b)).toMatchObject({ note: 'gets through' });
  expect((await a.syncUp()).refused).toEqual([refused]);
  expect(await a.store.find('businesses', businessId)).toMatchObject({
    country: 'CA',
    name: 'Renamed',
  });

  await a.sync.discard(refused);
  expect(a.sync.state.getState()).toMatchObject({ unsynced: 0, refused: [] });
  await settle();
});

test('a row refused for a missing link goes up once the link does; a discarded one is gone', async () => {
  const { a, b, businessId, settle } = await twoPhones(server);
  const [vehicleId, waiting, unwanted] = [a.store.newId(), a.store.newId(), a.store.newId()];
  await a.store.write([waiting, unwanted].map((id) => expense(businessId, { id, vehicleId })));
  expect((await a.syncUp()).refusedCount).toBe(2);
  await a.sync.discard({ table: 'transactions', id: unwanted });
  await a.store.write([create('vehicles', { id: vehicleId, businessId, name: 'Car', unit: 'mi' })]);
  await a.syncUp();
  await settle();
  expect(await b.store.find('transactions', waiting)).toMatchObject({ vehicleId });
  expect(await b.store.listWithDeleted('transactions')).toHaveLength(2);
});

test('an undo after a sync leaves what another phone has edited since', async () => {
  const { a, b, edit, entryOn, settle } = await twoPhones(server);
  const undo = await edit(a, { note: 'from A', amountCents: -1 });
  await settle();
  await edit(b, { amountCents: -2 });
  await settle();
  await undo();
  await settle();
  expect(await entryOn(b)).toMatchObject({ note: null, amountCents: -2 });
});

test('the server forgets old pushes, but never one that a phone may still repeat', async () => {
  const { owner, a, b, edit, entryOn, settle } = await twoPhones(server);
  await edit(a, { note: 'older' });
  a.link.fetch = losingAnswers;
  await a.sync.now();
  for (const note of ['new', 'newer', 'newest']) {
    await edit(b, { note });
    await b.syncUp();
  }

  const isTheirs = eq(pushes.userId, owner.user.id);
  await server.db
    .update(pushes)
    .set({ receivedAt: new Date(0) })
    .where(isTheirs);
  await server.worker.runPeriodic();
  expect(await server.db.$count(pushes, isTheirs)).toBe(2);
  a.link.fetch = fetch;
  await settle();
  expect(await entryOn(a)).toMatchObject({ note: 'newest' });
});
