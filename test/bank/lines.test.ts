import { randomUUID } from 'node:crypto';
import { unlinkBank } from '@mileage/core/bank/api';
import { acceptMatch } from '@mileage/core/matching/resolve';
import { create, remove } from '@mileage/core/records/changes';
import { afterAll, describe, expect, test } from 'vitest';
import { undoImport } from '../../apps/mobile/src/features/import/undo-import';
import { matchesOf } from '../../apps/mobile/src/features/review/match-queries';
import { reviewPage } from '../../apps/mobile/src/features/review/queries';
import { bankCustomer, confirm, DINNER, linkedCustomer } from '../support/bank';
import { startTestServer } from '../support/server';
import { expense } from '../support/store';

const server = await startTestServer();
afterAll(() => server.close());

describe('lines', () => {
  test('arrive pending, in their account, with a clean name and a suggestion', async () => {
    const { post, dinners, entries, accountIds } = await linkedCustomer(server);
    await post(DINNER);
    expect(await dinners()).toMatchObject([
      { merchant: 'Moss Cafe', categoryKey: 'meals', source: 'bank', accountId: accountIds[0] },
    ]);
    expect(new Set((await entries()).map(({ status }) => status))).toEqual(new Set(['pending']));
  });

  test('a pending $50 that posts as $60 under a new id is one $60 entry', async () => {
    const { post, withdraw, dinners } = await linkedCustomer(server);
    await post({ ...DINNER, isPending: true });
    expect(await dinners()).toEqual([]);
    await post({ ...DINNER, id: 'posted', amountCents: -6000 });
    await withdraw(DINNER.id);
    expect(await dinners()).toMatchObject([{ amountCents: -6000 }]);
  });

  test('only the chosen accounts and days come, and a wider choice fetches the rest', async () => {
    const { connect, choose, entries, daysAgo } = await bankCustomer(server);
    const link = await choose(await connect(), ['new'], daysAgo(40));
    const checkingId = link.accounts[0].accountId;
    const few = await entries();
    expect(few.length).toBeGreaterThan(0);
    expect(
      few.every(({ accountId, date }) => accountId === checkingId && date >= daysAgo(40)),
    ).toBe(true);

    await choose(link, [checkingId, 'new']);
    expect(await entries()).toEqual(expect.arrayContaining(few));
    expect(await entries()).toHaveLength((await (await linkedCustomer(server)).entries()).length);
  });

  test('an amount in another currency is never taken for dollars', async () => {
    const { connect, choose, post, worded } = await bankCustomer(server, 'CA');
    const link = await connect();
    await expect(choose(link, ['new', 'new', 'new'])).rejects.toThrow('invalid-input');
    await choose(link);
    await post({ ...DINNER, currency: 'EUR' });
    expect(await worded(DINNER.descriptor)).toMatchObject([
      { amountCents: 0, original: { amountCents: 5000, currency: 'EUR' } },
    ]);
  });

  test('once the app books payments, their payouts are transfers', async () => {
    const { post, worded, store, settle, userId, businessId } = await linkedCustomer(server);
    await post({ descriptor: 'STRIPE TRANSFER ST-A1', amountCents: 9000 });
    const [before] = await worded('STRIPE TRANSFER ST-A1');
    expect(before.categoryKey).toBe('sales');
    await store.write([confirm(before)]);
    await settle();

    // The second is of another business that shares the bank account.
    const [{ date }, otherId] = [before, randomUUID()];
    await server.services.books.edit(userId, ({ write }) =>
      write([
        create('businesses', { id: otherId, name: 'Sideline', country: 'US', timeZone: 'UTC' }),
        create('payouts', { businessId, date, amountCents: -1200 }),
        create('payouts', { businessId: otherId, date, amountCents: 4860 }),
      ]),
    );
    const descriptor = 'STRIPE TRANSFER ST-B2';
    await post({ descriptor, amountCents: 4860 }, { descriptor, amountCents: -1200 });
    const payouts = await worded(descriptor);
    expect(payouts.map(({ categoryKey }) => categoryKey)).toEqual(['transfer', 'transfer']);
    const { items } = await reviewPage(
      store,
      businessId,
      5,
      payouts.map(({ id }) => id),
    );
    expect(items.map(({ proposal }) => proposal.categoryKey)).toEqual(['transfer', 'transfer']);
  });
});

describe('nothing doubles', () => {
  test('on relinking, whatever the owner has done to the entries', async () => {
    const customer = await linkedCustomer(server);
    const { owner, linkId, accountIds, post, entries, dinners, store, daysAgo } = customer;
    const toll = { descriptor: 'ELM BRIDGE TOLL', amountCents: -275 };
    await post(DINNER, toll, toll);
    const [edited] = await dinners();
    const [deleted] = await customer.worded('MONTHLY SERVICE FEE');
    await store.write([
      confirm(edited, { date: daysAgo(300), amountCents: -4000, merchant: 'Lunch' }),
      remove('transactions', deleted.id),
    ]);
    const ids = async () => (await entries()).map(({ id }) => id);
    const before = await ids();

    await owner.call(unlinkBank, { linkId });
    await customer.link(accountIds);
    expect(await ids()).toEqual(before);

    // Linking over a live link replaces it, even into other accounts.
    await customer.link();
    expect((await customer.overview()).links).toHaveLength(1);
    expect(await ids()).toEqual(before);

    await post(toll, { ...DINNER, amountCents: -6000 });
    expect(await customer.worded(toll.descriptor)).toHaveLength(3);
    expect(await customer.questions()).toMatchObject([{ entry: { id: edited.id } }]);
  });

  async function withStatement(firstLine = {}) {
    const customer = await linkedCustomer(server);
    const { daysAgo } = customer;
    const lines = [
      'ORR HARDWARE',
      'ELM BRIDGE TOLL',
      'ELM BRIDGE TOLL',
      'FERN PRINTING',
      'ASH TIRES',
    ].map((descriptor, index) => ({
      descriptor,
      merchant: 'Tidied Name',
      amountCents: -100 * descriptor.length,
      date: daysAgo(150 - index),
      postedOn: daysAgo(149 - index),
      ...(index === 0 && firstLine),
    }));
    const rows = lines.map(
      (line) => `${line.postedOn},${line.descriptor},${line.amountCents / 100}.00`,
    );
    const bringFile = () => customer.importRows(rows);
    const base = (await customer.entries()).length;
    const added = async () => (await customer.entries()).length - base;
    return { ...customer, lines, bringFile, added };
  }

  test('when a file came first, and undoing its import then loses no synced line', async () => {
    const { lines, bringFile, post, added, store, businessId } = await withStatement();
    const { importId } = await bringFile();
    await post(...lines);
    expect(await added()).toBe(lines.length);
    await undoImport(store, { id: importId, businessId }, Date.now());
    expect(await added()).toBe(lines.length);
  });

  test.each(['file', 'bank'])(
    'once a deposit from the %s has given way to its checks',
    async (origin) => {
      const deposit = { descriptor: 'MOBILE DEPOSIT', amountCents: 42_500 };
      const { lines, bringFile, post, added, worded, settle, store, businessId } =
        await withStatement(deposit);
      const [{ date }] = lines;
      await store.write(
        [30_000, 12_500].map((amountCents) => expense(businessId, { date, amountCents })),
      );
      await (origin === 'file' ? bringFile() : post(...lines));
      const [match] = await matchesOf(store, businessId, await worded(deposit.descriptor));
      await store.write(acceptMatch(match));
      await settle();

      await (origin === 'file' ? post(...lines) : bringFile());
      await bringFile();
      expect(await added()).toBe(lines.length + 1);
    },
  );

  test('when the file comes second', async () => {
    const { lines, bringFile, post, added } = await withStatement();
    await post(...lines);
    await bringFile();
    expect(await added()).toBe(lines.length);
  });
});
