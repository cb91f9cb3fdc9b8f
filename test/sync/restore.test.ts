import { remove, update } from '@mileage/core/records/changes';
import { afterAll, expect, test } from 'vitest';
import { backUp } from '../support/backup';
import { startTestServer } from '../support/server';
import { expense } from '../support/store';
import { twoPhones } from './two-phones';

const server = await startTestServer();
afterAll(() => server.close());

test.each([
  ['was told of it', 1],
  ["wasn't told", 0],
])('phones give back the records that a restore lost, if the server %s', async (_, epoch) => {
  const { owner, a, b, businessId, settle } = await twoPhones(server);
  const restore = await backUp(server, owner);
  await a.store.write([expense(businessId)]);
  await a.syncUp();
  await restore(epoch);

  expect((await a.syncUp()).unsynced).toBe(1);
  await settle();
  expect(await b.store.count('transactions')).toBe(2);
});

test.each(['ab', 'ba'])(
  'the newest copy gives back edits and deletions, in order %s',
  async (order) => {
    const { owner, id, edit, settle, ...phones } = await twoPhones(server);
    const restore = await backUp(server, owner);
    await edit(phones.a, { note: 'first', merchant: 'Kept' });
    await settle();
    await phones.b.store.write([
      update('transactions', id, { note: 'second' }),
      remove('transactions', id),
    ]);
    await phones.b.syncUp();
    await restore();

    for (const name of order) {
      await phones[name].syncUp();
      await phones[name].syncUp();
    }
    await settle();
    expect(await phones.a.store.listWithDeleted('transactions')).toMatchObject([
      { note: 'second', merchant: 'Kept', deletedAt: expect.any(Number) },
    ]);
  },
);

test("an edit pushed before the phone hears of a restore brings back the owner's lost edits", async () => {
  const { owner, a, b, id, edit, entryOn, settle } = await twoPhones(server);
  const restore = await backUp(server, owner);
  await server.services.books.edit(owner.user.id, ({ write }) =>
    write([update('transactions', id, { bankTxnId: 'line' })]),
  );
  await edit(a, { note: 'lost' });
  await a.syncUp();
  await restore();

  await edit(a, { amountCents: -1 });
  await settle();
  expect(await entryOn(b)).toMatchObject({ note: 'lost', amountCents: -1, bankTxnId: null });
});
