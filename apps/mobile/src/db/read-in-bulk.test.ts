import { yearPeriod } from '@mileage/core/day';
import { remove } from '@mileage/core/records/changes';
import { expect, test } from 'vitest';
import { addBusiness, expense, testStore } from '../../../../test/support/store';
import { bulkReader } from './read-in-bulk';

const read = bulkReader('transactions', {
  date: true,
  isBusiness: true,
  note: 'note is not null',
  original: 'original is not null',
  gstCents: 'gstCents > 0',
});

test('gives the live rows of one business and period, oldest first, with rare fields in place', async () => {
  const { store, businessId } = await testStore();
  const [deleted, other] = [store.newId(), await addBusiness(store)];
  const plain = { isBusiness: true, note: null, original: null, gstCents: 0 };
  const original = { amountCents: 7, currency: 'EUR' };
  const rows = [
    { ...plain, date: '2026-01-01' },
    { date: '2026-06-01', isBusiness: false, note: '["a",\n"b"]', original, gstCents: 5 },
    { ...plain, date: '2026-12-31' },
  ];
  await store.write([
    ...[...rows, { date: '2027-01-01' }].reverse().map((row) => expense(businessId, row)),
    expense(other.businessId, rows[0]),
    expense(businessId, { ...rows[0], id: deleted }),
    remove('transactions', deleted),
  ]);

  expect(await read(store, businessId, yearPeriod(2026))).toMatchObject(rows);
  expect(await read(store, businessId, yearPeriod(2020))).toEqual([]);
});
