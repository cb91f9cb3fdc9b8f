import { randomUUID } from 'node:crypto';
import { acceptBankChange, dropQuestion } from '@mileage/core/bank/changes';
import { acceptMatch } from '@mileage/core/matching/resolve';
import { sumAmounts } from '@mileage/core/money';
import { update } from '@mileage/core/records/changes';
import { afterAll, describe, expect, test } from 'vitest';
import { matchesOf } from '../../apps/mobile/src/features/review/match-queries';
import { reviewCount, reviewPage } from '../../apps/mobile/src/features/review/queries';
import { confirm, DINNER, linkedCustomer } from '../support/bank';
import { startTestServer } from '../support/server';
import { expense } from '../support/store';

const server = await startTestServer();
afterAll(() => server.close());

const OTHER_ROWS = ['ORR HARDWARE,-12.00', 'ASH TIRES,-9.00'];

describe('a bank’s second thoughts', () => {
  test('change or remove a pending entry at once, and a removed line can come back', async () => {
    const { post, withdraw, dinners, questions } = await linkedCustomer(server);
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
    const { post, withdraw, dinners, questions, store, businessId, daysAgo } =
      await linkedCustomer(server);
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
    const { post, withdraw, dinners, questions, store, userId } = await linkedCustomer(server);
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
});

describe('a line that was joined to the owner’s entry', () => {
  async function joined() {
    const customer = await linkedCustomer(server);
    const { post, worded, dinners, importRows, store, businessId } = customer;
    await post(DINNER);
    const [{ date }] = await dinners();
    const id = randomUUID();
    await store.write([
      expense(businessId, { id, merchant: 'Moss Cafe', date, amountCents: -5000 }),
    ]);
    async function join(descriptor) {
      const [match] = await matchesOf(store, businessId, await worded(descriptor));
      await store.write(acceptMatch(match));
    }
    await join(DINNER.descriptor);
    const bringFile = (row) => importRows([row, ...OTHER_ROWS].map((one) => `${date},${one}`));
    return { ...customer, id, join, bringFile };
  }

  test('passes on a correction, even once a file’s copy of it was joined too', async () => {
    const { bringFile, join, post, questions, id } = await joined();
    await bringFile('JDL HOLDINGS,-50.00');
    await join('JDL HOLDINGS');
    await post({ ...DINNER, amountCents: -6000 });
    expect(await questions()).toMatchObject([{ entry: { id }, change: { amountCents: -6000 } }]);
  });

  test('keeps out a statement’s copy at the corrected amount', async () => {
    const { bringFile, post, dinners } = await joined();
    await post({ ...DINNER, amountCents: -6000 });
    await bringFile(`${DINNER.descriptor},-60.00`);
    expect(await dinners()).toHaveLength(1);
  });

  test('passes on a removal though the owner changed the amount, and can come back', async () => {
    const { post, withdraw, dinners, questions, store, id } = await joined();
    await store.write([update('transactions', id, { amountCents: -4500 })]);
    await withdraw(DINNER.id);
    await store.write(acceptBankChange((await questions())[0].change));
    expect(await dinners()).toEqual([]);
    await post({ ...DINNER, id: 'again' });
    expect(await dinners()).toMatchObject([{ amountCents: -5000 }]);
  });
});

describe.each([[[42_500]], [[30_000, 12_500]]])('a deposit joined to checks of %j', (amounts) => {
  const DEPOSIT = { id: 'deposit', descriptor: 'MOBILE DEPOSIT', amountCents: 42_500 };

  /** The same checks come every week, and are banked ten days later. */
  async function joined() {
    const customer = await linkedCustomer(server);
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
    const { store, businessId, importRows, daysAgo, worded } = await joined();
    const rows = ['BRANCH CREDIT 0042,425.00', ...OTHER_ROWS];
    await importRows(rows.map((row) => `${daysAgo(1)},${row}`));
    const [{ id }] = await worded('BRANCH CREDIT 0042');
    const { items } = await reviewPage(store, businessId, 5, [id]);
    expect(items[0].entries).toHaveLength(amounts.length + 1);
    await store.write(acceptMatch(items[0]));
    expect(await store.find('transactions', id)).toBeNull();
  });
});
