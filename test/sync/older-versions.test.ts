import { create, remove, update } from '@mileage/core/records/changes';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { libsqlDriver } from '../../dev/node/libsql-driver';
import { everyRecord, losingAnswers, testPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { emptyStore, expense } from '../support/store';
import { twoPhones } from './two-phones';

const server = await startTestServer();
afterAll(() => server.close());

/** The real code as it would have been before one table, two fields and most categories. */
async function loadOlderVersion() {
  vi.resetModules();
  vi.doMock('@mileage/core/records/tables', async (importOriginal) => {
    const current = await importOriginal();
    const SCHEMAS = { ...current.SCHEMAS };
    delete SCHEMAS.ownRates;
    SCHEMAS.transactions = SCHEMAS.transactions
      .omit({ postedOn: true, original: true })
      .extend({ categoryKey: z.enum(['meals']).nullable().default(null) });
    return { ...current, SCHEMAS, TABLE_NAMES: Object.keys(SCHEMAS) };
  });
  return {
    ...(await import('../support/store')),
    ...(await import('../support/phone')),
    ...(await import('../support/server')),
  };
}
const older = await loadOlderVersion();

const NEW_FIELDS = { postedOn: '2026-03-16', original: { amountCents: 1100, currency: 'EUR' } };

test('an older app loses nothing of a newer one’s, nor of its own, and has it all after an update', async () => {
  const { owner, a, businessId, id, edit, entryOn } = await twoPhones(server);
  const [unreadable, deleted, made] = [1, 2, 3].map(() => a.store.newId());
  await a.store.write([unreadable, deleted].map((each) => expense(businessId, { id: each })));
  await a.syncUp();
  const driver = libsqlDriver();
  const old = await older.testPhone(server, owner, await older.emptyStore({ driver }));
  expect(await old.syncUp()).toMatchObject({ needsUpdate: false });

  await edit(a, { ...NEW_FIELDS, merchant: 'Known field' });
  await a.store.write([
    create('ownRates', { businessId, year: 2027, centsPerUnit: 70 }),
    update('transactions', unreadable, { categoryKey: 'travel' }),
    update('transactions', deleted, NEW_FIELDS),
  ]);
  await a.syncUp();
  expect(await old.syncUp()).toMatchObject({ needsUpdate: true });
  expect(await entryOn(old)).toMatchObject({ merchant: 'Known field' });
  expect(await entryOn(old)).not.toHaveProperty('original');

  await old.store.write([
    update('transactions', unreadable, { amountCents: -7 }),
    remove('transactions', deleted),
    expense(businessId, { id: made }),
  ]);
  expect(await old.syncUp()).toMatchObject({ unsynced: 0 });
  // The update finds one edit in the outbox, and one behind it.
  await edit(old, { note: 'unanswered' });
  old.link.fetch = losingAnswers;
  await old.sync.now();
  await edit(old, { amountCents: -500 });

  const updated = await testPhone(server, owner, await emptyStore({ driver }));
  expect(await updated.syncUp()).toMatchObject({ needsUpdate: false, unsynced: 0 });
  await a.syncUp();
  const books = await everyRecord(updated.store.listWithDeleted);
  expect(books).toEqual(await everyRecord(a.store.listWithDeleted));
  expect(books.ownRates).toHaveLength(1);
  expect(Object.fromEntries(books.transactions.map((row) => [row.id, row]))).toMatchObject({
    [id]: { ...NEW_FIELDS, note: 'unanswered', amountCents: -500 },
    [unreadable]: { categoryKey: 'travel', amountCents: -7 },
    [deleted]: { ...NEW_FIELDS, deletedAt: expect.any(Number) },
    [made]: { otherTaxCents: 0 },
  });
});

test('an older server beside a newer one keeps the fields that it doesn’t know', async () => {
  const olderServer = await older.startTestServer({ databaseUrl: server.databaseUrl });
  onTestFinished(() => olderServer.close());
  const { owner, a, b, id, edit, entryOn, settle } = await twoPhones(server);
  await edit(a, NEW_FIELDS);
  await settle();

  await olderServer.services.books.edit(owner.user.id, ({ write }) =>
    write([update('transactions', id, { merchant: 'From a job' })]),
  );
  await edit(a, { note: 'pushed' });
  await (await testPhone(olderServer, owner, a.store)).syncUp();
  await settle();
  expect(await entryOn(b)).toMatchObject({ ...NEW_FIELDS, merchant: 'From a job', note: 'pushed' });
});
