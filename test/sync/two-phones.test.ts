import { derivedId } from '@mileage/core/id';
import { create, remove, update, upsert } from '@mileage/core/records/changes';
import { vehicleYearId } from '@mileage/core/records/vehicle';
import { records, revisionCounters } from '@mileage/server/features/sync/tables';
import { and, eq, gt } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import { cursorSetting } from '../../apps/mobile/src/features/sync/cursor';
import { everyRecord, losingAnswers, offline, testPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { addBusiness, expense } from '../support/store';

const server = await startTestServer();
afterAll(() => server.close());

/** Two phones of one owner that share a business, a vehicle and the expense `id`. */
async function twoPhones() {
  const owner = await server.signUp();
  const [a, b] = [await testPhone(server, owner), await testPhone(server, owner)];
  const { businessId, vehicleId } = await addBusiness(a.store);
  const id = a.store.newId();
  await a.store.write([expense(businessId, { id })]);
  async function settle() {
    for (const phone of [a, b, a]) await phone.syncUp();
    expect(await everyRecord(b.store.listWithDeleted)).toEqual(
      await everyRecord(a.store.listWithDeleted),
    );
  }
  await settle();
  const edit = (phone, fields) => phone.store.write([update('transactions', id, fields)]);
  const entryOn = (phone) => phone.store.find('transactions', id);
  return { owner, a, b, businessId, vehicleId, id, settle, edit, entryOn };
}

test('edits to different fields both survive', async () => {
  const { a, b, edit, entryOn, settle } = await twoPhones();
  await edit(a, { note: 'from A' });
  await edit(b, { amountCents: -99 });
  await settle();
  expect(await entryOn(a)).toMatchObject({ note: 'from A', amountCents: -99 });
});

test('a deleted record stays deleted, even if edited elsewhere, until undone', async () => {
  const { a, b, id, edit, entryOn, settle } = await twoPhones();
  const undo = await a.store.write([remove('transactions', id)]);
  await edit(b, { note: 'late' });
  await settle();
  expect(await entryOn(b)).toBeNull();
  await undo();
  await settle();
  expect(await entryOn(b)).toMatchObject({ note: 'late' });
});

test('a push whose answer was lost never undoes a newer edit, even after a restart', async () => {
  const { owner, a, b, edit, entryOn, settle } = await twoPhones();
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
  const { a, b, edit, entryOn, settle } = await twoPhones();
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
  const { a, b, businessId, vehicleId, settle } = await twoPhones();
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
  const { owner, a, businessId } = await twoPhones();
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

test('a phone does not download what it has just sent', async () => {
  const { a, edit } = await twoPhones();
  await edit(a, { note: 'mine' });
  const topics = [];
  a.store.subscribe((changed) => topics.push(...changed));
  await a.syncUp();
  expect(topics).not.toContain('transactions');
});

test('an expired session keeps everything for the next one', async () => {
  const { owner, a, b, edit, entryOn, settle } = await twoPhones();
  a.link.token = 'expired';
  await edit(a, { note: 'kept' });
  await a.sync.now();
  expect(a.sync.state.getState()).toMatchObject({ phase: 'signed-out', unsynced: 1 });
  a.link.token = owner.token;
  await settle();
  expect(await entryOn(b)).toMatchObject({ note: 'kept' });
});

test('a refused edit stays with its reason, blocks nothing, and can be discarded', async () => {
  const { a, b, businessId, edit, entryOn, settle } = await twoPhones();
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
  const { a, b, businessId, settle } = await twoPhones();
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

test('deleting a business erases it everywhere, but not what was moved out first', async () => {
  const { owner, a, b, businessId, id, edit, settle } = await twoPhones();
  const hook = vi.spyOn(server.services.writeHooks, 'eraseBusiness');
  const other = await addBusiness(a.store);
  await edit(a, { businessId: other.businessId });
  await a.store.write([remove('businesses', businessId)]);
  await b.store.write([
    expense(businessId),
    update('businesses', businessId, { name: 'Still here' }),
  ]);
  await settle();

  expect(hook).toHaveBeenCalledExactlyOnceWith(expect.anything(), {
    userId: owner.user.id,
    businessId,
  });
  expect(await b.store.listWithDeleted('businesses')).toMatchObject([{ id: other.businessId }]);
  expect(await b.store.listWithDeleted('transactions')).toMatchObject([{ id }]);
  expect(b.sync.state.getState().unsynced).toBe(0);
  expect(
    await server.db.select().from(records).where(eq(records.businessId, businessId)),
  ).toMatchObject([{ sealed: null }]);
});

test('a record moved into a business and erased with it also leaves a phone that missed the move', async () => {
  const { a, b, edit, entryOn, settle } = await twoPhones();
  const { businessId } = await addBusiness(a.store);
  await a.syncUp();
  await edit(a, { businessId });
  await a.store.write([remove('businesses', businessId)]);
  await settle();
  expect(await entryOn(b)).toBeNull();
});

test('a record moved into a business that was erased meanwhile goes back where it was', async () => {
  const { a, b, businessId, edit, entryOn, settle } = await twoPhones();
  const doomed = await addBusiness(a.store);
  await settle();
  await edit(b, { businessId: doomed.businessId });
  await a.store.write([remove('businesses', doomed.businessId)]);
  await settle();
  expect(await entryOn(b)).toMatchObject({ businessId });
});

test('an older app skips what it cannot read, and fetches it after an update', async () => {
  const { a, b, edit, entryOn, businessId } = await twoPhones();
  await edit(a, { categoryKey: 'meals' });
  await a.store.write([expense(businessId)]);
  await a.syncUp();
  b.link.fetch = async (url, request) => {
    const page = await (await fetch(url, request)).text();
    return new Response(
      page.replace('"meals"', '"moon-travel"').replaceAll('"note":', '"mood":1,"note":'),
    );
  };
  expect(await b.syncUp()).toMatchObject({ needsUpdate: true });
  expect(await b.store.count('transactions')).toBe(2);

  await b.store.setLocal(cursorSetting, {
    ...(await b.store.local(cursorSetting)),
    vocabulary: 'older',
  });
  b.link.fetch = fetch;
  expect(await b.syncUp()).toMatchObject({ needsUpdate: false });
  expect(await entryOn(b)).toMatchObject({ categoryKey: 'meals' });
});

test('after the server is restored from a backup, phones give back the records it lost', async () => {
  const { owner, a, b, businessId, settle } = await twoPhones();
  const userId = owner.user.id;
  const { revision } = await a.store.local(cursorSetting);
  await a.store.write([expense(businessId)]);
  await a.syncUp();
  await server.db
    .delete(records)
    .where(and(eq(records.userId, userId), gt(records.revision, revision)));
  await server.db
    .update(revisionCounters)
    .set({ revision, epoch: 1 })
    .where(eq(revisionCounters.userId, userId));

  expect((await a.syncUp()).unsynced).toBe(1);
  await settle();
  expect(await b.store.count('transactions')).toBe(2);
});
