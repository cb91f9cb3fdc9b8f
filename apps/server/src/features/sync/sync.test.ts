import { randomUUID } from 'node:crypto';
import { applyChange } from '@mileage/core/records/apply-change';
import { create, remove, update } from '@mileage/core/records/changes';
import { pull, push, pushV1 } from '@mileage/core/sync/api';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../../../test/support/server';
import { expense } from '../../../../../test/support/store';
import { records } from './tables';

const server = await startTestServer();
afterAll(() => server.close());
const { books } = server.services;

const fresh = (change) => ({
  table: change.table,
  row: applyChange({ ...change, id: change.id ?? randomUUID() }, undefined, 1),
  changed: [],
});
const edited = (table, id, fields) => ({
  table,
  row: { id, ...fields },
  changed: Object.keys(fields),
});
const payment = (businessId, id?) =>
  create('payments', {
    id,
    businessId,
    kind: 'tap',
    processorId: 'pi_1',
    grossCents: 5000,
    tipCents: 0,
    taxCents: 0,
    status: 'succeeded',
  });

async function ownerWithBusiness() {
  const owner = await server.signUp();
  const businessId = randomUUID();
  const write = (...changes) => books.edit(owner.user.id, (writer) => writer.write(changes));
  await write(
    create('businesses', { id: businessId, name: 'Shop', country: 'US', timeZone: 'UTC' }),
  );
  const reasonsFor = async (...rows) =>
    (await owner.call(push, { id: randomUUID(), rows })).refused.map(({ reason }) => reason);
  return { ...owner, ...books.read(owner.user.id), businessId, write, reasonsFor };
}

test("a push can neither change nor point to another user's records", async () => {
  const [mine, theirs] = [await ownerWithBusiness(), await ownerWithBusiness()];
  const [id, vehicleId] = [randomUUID(), randomUUID()];
  await theirs.write(
    expense(theirs.businessId, { id, note: 'theirs' }),
    create('vehicles', { id: vehicleId, businessId: theirs.businessId, name: 'Van', unit: 'mi' }),
  );
  const before = await theirs.call(pull, { after: 0 });
  const theirBusiness = await theirs.find('businesses', theirs.businessId);

  expect(
    await mine.reasonsFor(
      fresh(expense(theirs.businessId)),
      fresh(expense(mine.businessId, { vehicleId })),
    ),
  ).toEqual(['missing-reference', 'missing-reference']);
  await mine.reasonsFor(
    fresh(expense(mine.businessId, { id, note: 'mine' })),
    edited('businesses', theirs.businessId, { ...theirBusiness, deletedAt: 1 }),
  );
  expect(await theirs.call(pull, { after: 0 })).toEqual(before);
  expect(await mine.list('transactions')).toMatchObject([{ note: 'mine' }]);
  await expect(server.client().call(pull, { after: 0 })).rejects.toThrow('signed-out');
});

test('a phone from before shared fields still pushes, and a long text can’t be shared', async () => {
  const { call, list, businessId } = await ownerWithBusiness();
  const rows = [fresh(expense(businessId))];
  await call(pushV1, { id: randomUUID(), rows });
  expect(await list('transactions')).toEqual([rows[0].row]);

  const shared = { transactions: { note: 'long'.repeat(20) } };
  await expect(call(push, { id: randomUUID(), shared, rows })).rejects.toThrow('invalid-input');
});

test("a push cannot forge what is the server's", async () => {
  const { businessId, write, reasonsFor } = await ownerWithBusiness();
  const [id, paymentId] = [randomUUID(), randomUUID()];
  await write(payment(businessId, paymentId), expense(businessId, { id }));
  const forgeries = [
    fresh(payment(businessId)),
    edited('payments', paymentId, { deletedAt: 1 }),
    fresh(expense(businessId, { paymentId })),
    fresh(expense(businessId, { source: 'payment' })),
    fresh(expense(businessId, { bankTxnId: 'txn_1' })),
    edited('transactions', id, { bankTxnId: 'txn_1' }),
  ];
  expect(await reasonsFor(...forgeries)).toEqual(forgeries.map(() => 'server-owned'));
});

test("a payment's ledger entry takes a note and nothing else", async () => {
  const { businessId, write, reasonsFor, find } = await ownerWithBusiness();
  const [id, paymentId] = [randomUUID(), randomUUID()];
  await write(
    payment(businessId, paymentId),
    expense(businessId, { id, paymentId, source: 'payment' }),
  );
  for (const fields of [{ amountCents: 1 }, { deletedAt: 1 }, { paymentId: null }]) {
    expect(await reasonsFor(edited('transactions', id, fields))).toEqual(['payment-entry']);
  }
  const respelled = edited('transactions', id, {
    ...fresh(expense(businessId)).row,
    id: id.toUpperCase(),
  });
  await expect(reasonsFor(respelled)).rejects.toThrow('invalid-input');
  expect(await reasonsFor(edited('transactions', id, { note: 'Deck' }))).toEqual([]);
  expect(await find('transactions', id)).toMatchObject({ amountCents: -1250, note: 'Deck' });
});

test('the country locks with the first record, and opens when the last one goes', async () => {
  const { businessId, reasonsFor } = await ownerWithBusiness();
  const moveTo = (country) => edited('businesses', businessId, { country });
  const entry = fresh(expense(businessId));
  expect(await reasonsFor(moveTo('CA'), entry)).toEqual([]);
  expect(await reasonsFor(moveTo('US'))).toEqual(['country-locked']);
  expect(
    await reasonsFor(moveTo('US'), edited('transactions', entry.row.id, { deletedAt: 1 })),
  ).toEqual([]);
});

test('a bad or unknown row is refused alone, and fields that an older app lacks are kept', async () => {
  const { businessId, write, reasonsFor, list } = await ownerWithBusiness();
  const id = randomUUID();
  await write(expense(businessId, { id, gstCents: 60 }));
  const withFields = (fields) =>
    edited('transactions', null, { ...fresh(expense(businessId)).row, ...fields });
  expect(
    await reasonsFor(
      withFields({ amountCents: 0.5 }),
      withFields({ mood: 'new field' }),
      edited('constructor', randomUUID(), {}),
      withFields({ date: '0000-01-01', deletedAt: 1 }),
      edited('transactions', id, { note: 'from an older app' }),
    ),
  ).toEqual(['invalid', 'unsupported', 'unsupported']);
  expect(await list('transactions')).toMatchObject([{ gstCents: 60, note: 'from an older app' }]);
});

test('a puller misses nothing while many write at once', async () => {
  const { businessId, write, call } = await ownerWithBusiness();
  let isWriting = true;
  const writing = Promise.all(Array.from({ length: 40 }, () => write(expense(businessId)))).finally(
    () => (isWriting = false),
  );
  const seen = new Set();
  for (let after = 0, isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await call(pull, { after });
    for (const { row } of page.rows) seen.add(row.id);
    after = page.through;
  }
  await writing;
  expect(seen.size).toBe(41);
});

test('features read by business and period, hear of writes, and store no text in the clear', async () => {
  const { user, businessId, write, list } = await ownerWithBusiness();
  const id = randomUUID();
  await write(
    expense(businessId, { id, merchant: 'Zebra Cafe' }),
    expense(businessId, { date: '2026-04-01' }),
  );
  const afterWrite = vi.spyOn(server.services.writeHooks, 'afterWrite');
  await write(update('transactions', id, { amountCents: -1 }));
  await write(update('transactions', id, { amountCents: -1 }));

  expect(afterWrite.mock.calls.map(([, event]) => event)).toMatchObject([
    { userId: user.id, written: [{ before: { amountCents: -1250 }, row: { amountCents: -1 } }] },
  ]);
  const period = { from: '2026-03-01', to: '2026-03-31' };
  expect(await list('transactions', { businessId, period })).toMatchObject([
    { merchant: 'Zebra Cafe' },
  ]);
  expect((await server.db.select().from(records)).flatMap(Object.values).join()).not.toContain(
    'Zebra',
  );
});

test('a job cannot write into an erased business or bring it back', async () => {
  const { businessId, write, reasonsFor } = await ownerWithBusiness();
  await write(remove('businesses', businessId));
  await expect(write(expense(businessId))).rejects.toThrow('not-found');
  await expect(write(update('businesses', businessId, { deletedAt: null }))).rejects.toThrow(
    'not-found',
  );
  expect(await reasonsFor(fresh(expense(businessId)))).toEqual(['business-deleted']);
});
