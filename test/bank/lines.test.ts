import { randomUUID } from 'node:crypto';
import { unlinkBank } from '@mileage/core/bank/api';
import { acceptBankChange, dropQuestion } from '@mileage/core/bank/changes';
import { findMatches } from '@mileage/core/matching/find-matches';
import { acceptMatch } from '@mileage/core/matching/resolve';
import { sumAmounts } from '@mileage/core/money';
import { create, remove, update } from '@mileage/core/records/changes';
import { afterAll, describe, expect, test } from 'vitest';
import { bankCustomer } from '../support/bank';
import { fileOf } from '../support/files';
import { startTestServer } from '../support/server';
import { expense } from '../support/store';
import { importFile } from '../../apps/mobile/src/features/import/import-file';
import { undoImport } from '../../apps/mobile/src/features/import/undo-import';
import { openFile } from '../../apps/mobile/src/features/import/open-file';
import { matchesOf } from '../../apps/mobile/src/features/review/match-queries';
import { reviewCount, reviewPage } from '../../apps/mobile/src/features/review/queries';

const server = await startTestServer();
afterAll(() => server.close());

const DINNER = { id: 'dinner', descriptor: 'SQ *MOSS CAFE AUSTIN TX', amountCents: -5000 };
const confirm = ({ id }, fields = {}) =>
  update('transactions', id, { status: 'confirmed', ...fields });

async function linked() {
  const customer = await bankCustomer(server);
  const link = await customer.link();
  const accountIds = link.accounts.map(({ accountId }) => accountId);
  return {
    ...customer,
    linkId: link.id,
    accountIds,
    dinners: () => customer.worded(DINNER.descriptor),
  };
}

async function importRows(store, accountId, rows, today) {
  const bytes = fileOf(['Date,Description,Amount', ...rows].join('\n'));
  const picked = { name: 'checking.csv', size: bytes.length, read: async () => bytes };
  const account = await store.find('accounts', accountId);
  const business = await store.find('businesses', account.businessId);
  const file = await openFile(store, business, picked, today);
  return importFile(store, business, file, { ...file.preview, account });
}

describe('lines', () => {
  test('arrive pending, in their account, with a clean name and a suggestion', async () => {
    const { post, dinners, entries, accountIds } = await linked();
    await post(DINNER);
    expect(await dinners()).toMatchObject([
      { merchant: 'Moss Cafe', categoryKey: 'meals', source: 'bank', accountId: accountIds[0] },
    ]);
    expect(new Set((await entries()).map(({ status }) => status))).toEqual(new Set(['pending']));
  });

  test('a pending $50 that posts as $60 under a new id is one $60 entry', async () => {
    const { post, withdraw, dinners } = await linked();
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
    expect(await entries()).toHaveLength((await (await linked()).entries()).length);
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
    const { post, worded, store, settle, userId, businessId } = await linked();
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

describe('a bank’s second thoughts', () => {
  test('change or remove a pending entry at once, and a removed line can come back', async () => {
    const { post, withdraw, dinners, questions } = await linked();
    await post(DINNER);
    await post({ ...DINNER, amountCents: -6000 });
    expect(await dinners()).toMatchObject([{ amountCents: -6000 }]);
    await withdraw(DINNER.id);
    expect(await dinners()).toEqual([]);
    await post({ ...DINNER, id: 'again', amountCents: -6000 });
    expect(await dinners()).toHaveLength(1);
    expect(await questions()).toEqual([]);
  });

  test('leave a confirmed entry alone until the owner answers', async () => {
    const { post, withdraw, dinners, questions, store, businessId, daysAgo } = await linked();
    await post(DINNER);
    await store.write([confirm((await dinners())[0], { date: daysAgo(30) })]);
    const waiting = await reviewCount(store, businessId);

    await post({ ...DINNER, amountCents: -5500 });
    await post({ ...DINNER, amountCents: -6000 });
    expect(await dinners()).toMatchObject([{ amountCents: -5000, status: 'confirmed' }]);
    expect(await reviewCount(store, businessId)).toBe(waiting + 1);
    await store.write(acceptBankChange((await questions())[0].change));
    expect(await dinners()).toMatchObject([
      { amountCents: -6000, date: daysAgo(30), status: 'confirmed' },
    ]);

    await withdraw(DINNER.id);
    expect(await questions()).toMatchObject([{ change: { isRemoval: true } }]);
    await store.write(acceptBankChange((await questions())[0].change));
    expect(await dinners()).toEqual([]);
  });

  test('ask nothing twice, and nothing when only an id or a name changes', async () => {
    const { post, withdraw, dinners, questions, store, userId } = await linked();
    const tipped = { ...DINNER, amountCents: -6000 };
    await post(DINNER);
    await store.write([confirm((await dinners())[0])]);
    await post(tipped);
    await store.write(dropQuestion((await questions())[0].change));
    await post({ ...tipped, merchant: 'Moss' });
    await server.bank.withdraw(userId, DINNER.id);
    await post({ ...tipped, id: 'second' });
    expect(await questions()).toEqual([]);

    await withdraw('second');
    expect(await questions()).toHaveLength(1);
    await post({ ...DINNER, id: 'third' });
    expect(await questions()).toEqual([]);
    expect(await dinners()).toMatchObject([{ amountCents: -5000 }]);
  });

  test('reach the owner’s entry that a line was joined to', async () => {
    const { post, dinners, questions, store, businessId } = await linked();
    await post(DINNER);
    const [line] = await dinners();
    const id = randomUUID();
    await store.write([
      expense(businessId, { id, merchant: 'Moss Cafe', date: line.date, amountCents: -5000 }),
    ]);
    const [join] = findMatches([line, await store.find('transactions', id)], new Set());
    await store.write(acceptMatch(join));
    await post({ ...DINNER, amountCents: -6000 });
    expect(await questions()).toMatchObject([{ entry: { id }, change: { amountCents: -6000 } }]);
  });
});

describe.each([[[42_500]], [[30_000, 12_500]]])('a deposit joined to checks of %j', (amounts) => {
  const DEPOSIT = { id: 'deposit', descriptor: 'MOBILE DEPOSIT', amountCents: 42_500 };

  /** The same checks come every week, and are banked ten days later. */
  async function joined() {
    const customer = await linked();
    const { post, worded, store, businessId, daysAgo } = customer;
    for (const [id, days] of Object.entries({ earlier: 8, [DEPOSIT.id]: 1 })) {
      const date = daysAgo(days + 10);
      await store.write(amounts.map((amountCents) => expense(businessId, { date, amountCents })));
      await post({ ...DEPOSIT, id, date: daysAgo(days), postedOn: daysAgo(days) });
      const [match] = await matchesOf(store, businessId, await worded(DEPOSIT.descriptor));
      await store.write(acceptMatch(match));
    }
    const checksOf = async (days) =>
      sumAmounts((await worded(DEPOSIT.descriptor)).filter(({ date }) => date === daysAgo(days)));
    async function agree() {
      const asked = await customer.questions();
      await store.write(asked.flatMap(({ change }) => acceptBankChange(change)));
      return [await checksOf(18), await checksOf(11)];
    }
    return { ...customer, agree };
  }

  test('passes on its bank’s correction, and then its removal', async () => {
    const { post, withdraw, agree, daysAgo } = await joined();
    await post({ ...DEPOSIT, date: daysAgo(1), amountCents: 42_000 });
    expect(await agree()).toEqual([42_500, 42_000]);
    await withdraw(DEPOSIT.id);
    expect(await agree()).toEqual([42_500, 0]);
  });

  test('is asked about when a file brings it again in other words', async () => {
    const { store, businessId, accountIds, daysAgo, worded } = await joined();
    const rows = ['BRANCH CREDIT 0042,425.00', 'ORR HARDWARE,-12.00', 'ASH TIRES,-9.00'];
    const dated = rows.map((row) => `${daysAgo(1)},${row}`);
    await importRows(store, accountIds[0], dated, daysAgo(0));
    const [{ id }] = await worded('BRANCH CREDIT 0042');
    const { items } = await reviewPage(store, businessId, 5, [id]);
    expect(items[0].entries).toHaveLength(amounts.length + 1);
    await store.write(acceptMatch(items[0]));
    expect(await store.find('transactions', id)).toBeNull();
  });
});

describe('nothing doubles', () => {
  test('on relinking, whatever the owner has done to the entries', async () => {
    const customer = await linked();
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
    const customer = await linked();
    const { store, daysAgo, accountIds } = customer;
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
    const bringFile = () => importRows(store, accountIds[0], rows, daysAgo(0));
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
