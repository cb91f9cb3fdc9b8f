import { remove, update } from '@mileage/core/records/changes';
import { PULL_PAGE } from '@mileage/core/sync/pages';
import { records } from '@mileage/server/features/sync/tables';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../support/server';
import { addBusiness, expense } from '../support/store';
import { twoPhones } from './two-phones';

const server = await startTestServer();
afterAll(() => server.close());

test('deleting a business erases it everywhere, but not what was moved out first', async () => {
  const { owner, a, b, businessId, id, edit, settle } = await twoPhones(server);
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
  const { a, b, edit, entryOn, settle } = await twoPhones(server);
  const { businessId } = await addBusiness(a.store);
  await a.syncUp();
  await edit(a, { businessId });
  await a.store.write([remove('businesses', businessId)]);
  await settle();
  expect(await entryOn(b)).toBeNull();
});

test('a record moved into a business that was erased meanwhile goes back where it was', async () => {
  const { a, b, businessId, edit, entryOn, settle } = await twoPhones(server);
  const doomed = await addBusiness(a.store);
  await settle();
  await edit(b, { businessId: doomed.businessId, note: 'kept' });
  await a.store.write([remove('businesses', doomed.businessId)]);
  for (const phone of [a, b]) await phone.syncUp();
  await settle();
  expect(await entryOn(b)).toMatchObject({ businessId, note: 'kept' });
});

test('an edit survives when news of an erasure comes a page before news of the move out', async () => {
  const { a, b, businessId, edit, entryOn, settle } = await twoPhones(server);
  const other = await addBusiness(a.store);
  await edit(a, { businessId: other.businessId });
  await a.store.write([remove('businesses', businessId)]);
  await a.syncUp();
  const note = 'x'.repeat(4000);
  const length = PULL_PAGE.size / note.length;
  await a.store.write(Array.from({ length }, () => expense(other.businessId, { note })));
  await a.syncUp();
  await edit(a, { merchant: 'Last' });
  await a.syncUp();

  b.link.fetch = vi.fn(fetch).mockImplementationOnce(async (url, request) => {
    await edit(b, { note: 'during the pull' });
    return fetch(url, request);
  });
  await b.syncUp();
  await settle();
  expect(await entryOn(a)).toMatchObject({ note: 'during the pull', merchant: 'Last' });
});

test('an undo passes over a record that was erased meanwhile', async () => {
  const { a, b, businessId, id, settle } = await twoPhones(server);
  const { vehicleId } = await addBusiness(a.store);
  const undo = await a.store.write([
    update('transactions', id, { note: 'doomed' }),
    update('vehicles', vehicleId, { name: 'Truck' }),
  ]);
  await b.store.write([remove('businesses', businessId)]);
  await settle();
  await undo();
  expect(await a.store.find('vehicles', vehicleId)).toMatchObject({ name: 'Van' });
});

test('a refused edit to a record that the server has erased can be discarded', async () => {
  const { a, b, businessId, vehicleId, id, edit, settle } = await twoPhones(server);
  await edit(b, { businessId: (await addBusiness(b.store)).businessId, vehicleId });
  await a.store.write([remove('businesses', businessId)]);
  for (const phone of [a, b]) await phone.syncUp();
  expect((await b.syncUp()).refused).toMatchObject([{ id }]);
  await b.sync.discard({ table: 'transactions', id });
  expect(b.sync.state.getState().unsynced).toBe(0);
  await settle();
});

test.each(['pushing', 'pulling'])(
  'a record moved out too late survives, also on a phone that is %s a newer copy',
  async (way) => {
    const { owner, a, b, businessId, edit, entryOn, settle } = await twoPhones(server);
    for (const note of ['one', 'two']) {
      await edit(a, { note });
      await a.syncUp();
    }
    const other = await addBusiness(b.store);
    await edit(b, { businessId: other.businessId });
    await server.services.books.edit(owner.user.id, ({ write }) =>
      write([remove('businesses', businessId)]),
    );
    await b.syncUp();
    const typed = way === 'pushing' ? { merchant: 'Typed' } : {};
    await edit(a, typed);
    expect((await a.syncUp()).unsynced).toBe(0);
    await settle();
    expect(await entryOn(a)).toMatchObject({ businessId: other.businessId, ...typed });
  },
);
