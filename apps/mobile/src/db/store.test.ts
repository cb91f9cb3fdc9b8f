import { remove, update, upsert } from '@mileage/core/records/changes';
import { Q } from '@nozbe/watermelondb';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { libsqlDriver } from '../../../../dev/node/libsql-driver';
import { addBusiness, emptyStore, expense, testStore } from '../../../../test/support/store';
import { localQueue, localSetting } from './store';

const volume = localSetting('volume', z.int(), 3);
const letters = localQueue('letters', z.string());

test('a record comes back as it went in, with its defaults', async () => {
  const { store, businessId } = await testStore({}, () => 1234);
  const fields = {
    id: store.newId(),
    merchant: `L'été "北京" 🚗`,
    note: '007',
    splits: [
      { weight: 1, categoryKey: 'meals', isBusiness: true },
      { weight: 2, categoryKey: null, isBusiness: false },
    ],
  };
  await store.write([expense(businessId, fields)]);
  expect(await store.find('transactions', fields.id)).toMatchObject({
    ...fields,
    createdAt: 1234,
    isBusiness: true,
    tripId: null,
  });
  expect(
    await store.count(
      'transactions',
      Q.where('merchant', fields.merchant),
      Q.where('isBusiness', true),
    ),
  ).toBe(1);
});

test('one invalid change, however late, saves nothing', async () => {
  const { store, businessId } = await testStore();
  const good = Array.from({ length: 700 }, () => expense(businessId));
  const failed = store.write([...good, expense(businessId, { amountCents: NaN })]);
  const meanwhile = store.count('transactions');
  await expect(failed).rejects.toThrow();
  expect(await meanwhile).toBe(0);
});

test('a deleted record is hidden; create leaves it deleted and upsert restores it', async () => {
  const { store, businessId } = await testStore();
  const id = store.newId();
  const change = expense(businessId, { id });
  await store.write([change, remove('transactions', id), change]);
  expect(await store.find('transactions', id)).toBeNull();
  expect(await store.list('transactions')).toEqual([]);
  expect(await store.listWithDeleted('transactions')).toHaveLength(1);
  await store.write([upsert('transactions', { ...change.fields, id })]);
  expect(await store.count('transactions')).toBe(1);
});

test('undo restores only the fields that its write changed', async () => {
  const { store, businessId } = await testStore();
  const id = store.newId();
  const undoCreate = await store.write([expense(businessId, { id, note: 'first' })]);
  const undo = await store.write([
    update('transactions', id, { note: 'second', merchant: null }),
    update('transactions', id, { note: 'third' }),
    remove('transactions', id),
  ]);
  await store.write([update('transactions', id, { merchant: 'Later', note: undefined })]);
  await undo();
  expect(await store.find('transactions', id)).toMatchObject({ note: 'first', merchant: 'Later' });
  await undoCreate();
  expect(await store.count('transactions')).toBe(0);
});

test('undo does not move a record back into a deleted business', async () => {
  const { store, businessId } = await testStore();
  const other = await addBusiness(store);
  const id = store.newId();
  await store.write([expense(businessId, { id })]);
  const undo = await store.write([update('transactions', id, { businessId: other.businessId })]);
  await store.write([remove('businesses', businessId)]);
  await undo();
  expect(await store.find('transactions', id)).toMatchObject({ businessId: other.businessId });
});

test('sql sums in order, and cannot write', async () => {
  const { store, businessId } = await testStore();
  await store.write([
    expense(businessId),
    expense(businessId),
    expense(businessId, { date: '2026-04-01' }),
  ]);
  const sums =
    'select sum(amountCents) as total from transactions where isBusiness = ? group by date order by date desc';
  expect(await store.sql(['transactions'], sums, [true])).toEqual([
    { total: -1250 },
    { total: -2500 },
  ]);
  await expect(store.sql([], 'delete from transactions')).rejects.toThrow();
});

test('records, settings and queues change together, and listeners hear of it once', async () => {
  const { store, businessId } = await testStore();
  await store.enqueue(letters, ['a', 'b', 'c']);
  const heard = [];
  store.subscribe((topics) => heard.push([...topics]));
  const work = async (writer) => {
    await writer.write([expense(businessId)]);
    await writer.setLocal(volume, 9);
    await writer.dequeue(
      letters,
      (await writer.queued(letters, 2)).map(({ id }) => id),
    );
  };
  const contents = async () => [
    await store.count('transactions'),
    await store.local(volume),
    (await store.queued(letters)).map(({ item }) => item),
  ];

  const failing = (writer) => work(writer).then(() => Promise.reject(new Error('killed')));
  await expect(store.transaction(failing)).rejects.toThrow('killed');
  expect(await contents()).toEqual([0, 3, ['a', 'b', 'c']]);
  await store.transaction(work);
  expect(await contents()).toEqual([1, 9, ['c']]);
  expect(heard).toEqual([['transactions', volume.topic, letters.topic]]);
});

test('a small setting stays in memory, and a file does not', async () => {
  const driver = libsqlDriver();
  const store = await emptyStore({ driver });
  const reads = vi.spyOn(driver, 'all');
  const kept = localSetting('kept', z.string(), '');
  await store.setLocal(kept, 'small');
  expect(await store.local(kept)).toBe('small');
  expect(reads).not.toHaveBeenCalled();

  const photo = 'x'.repeat(500_000);
  await store.setLocal(kept, photo);
  expect([await store.local(kept), await store.local(kept)]).toEqual([photo, photo]);
  expect(reads).toHaveBeenCalledTimes(2);
});
