import { confirmAs, confirmProposals } from '@mileage/core/books/review';
import { splitFieldsOf } from '@mileage/core/books/sharing';
import { ruleFor } from '@mileage/core/categorize/suggest';
import { inCategory } from '@mileage/core/categorize/suggestion';
import { addDays } from '@mileage/core/day';
import { derivedId } from '@mileage/core/id';
import { acceptMatch, dismissMatch } from '@mileage/core/matching/resolve';
import { create } from '@mileage/core/records/changes';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { paidByCheck } from '../../../../../test/support/records';
import { expense, testStore } from '../../../../../test/support/store';
import { entryTotals, pendingCount } from '../transactions/queries';
import { listRules, merchantPage, reviewPage, similarPending } from './queries';
import { saveCorrection } from './save-correction';

const [BANK, CARD] = [derivedId('bank'), derivedId('card')];
const idOf = (index) => derivedId('entry', index);
const line = (merchant, amountCents, fields = {}) => ({
  merchant,
  descriptor: merchant.toUpperCase(),
  amountCents,
  status: 'pending',
  source: 'import',
  accountId: CARD,
  ...fields,
});

async function queueOf(entries) {
  const { store, business, businessId } = await testStore();
  await store.write([
    create('accounts', { id: BANK, businessId, name: 'Checking', kind: 'bank' }),
    create('accounts', { id: CARD, businessId, name: 'Visa', kind: 'card' }),
    ...entries.map((fields, index) => expense(businessId, { id: idOf(index), ...fields })),
  ]);
  const items = async (limit = 20, ids = undefined) =>
    (await reviewPage(store, businessId, limit, ids)).items;
  const spent = async () => (await entryTotals(store, business, {})).expenseCents;
  const correct = (index, categoryKey) =>
    saveCorrection(store, idOf(index), confirmAs(idOf(index), { categoryKey, isBusiness: true }));
  return { store, business, businessId, items, spent, correct };
}

test('a merchant’s business share is suggested again, with or without a rule', async () => {
  const booked = splitFieldsOf({
    categoryKey: 'home-office',
    use: 'mixed',
    businessPercent: 20,
    parts: [],
  });
  const { store, businessId, items, spent } = await queueOf([
    line('Orr Rent', -100_000, { ...booked, date: '2026-02-01', status: 'confirmed' }),
    line('Orr Rent', -110_000),
  ]);
  const unruled = await items();
  await store.write([ruleFor(businessId, 'Orr', booked)]);
  expect(await items()).toEqual(unruled);
  const undo = await store.write(confirmProposals(unruled));
  expect(await spent()).toBe(42_000);
  await undo();
  await store.write([confirmAs(idOf(1), inCategory('rent', unruled[0].proposal.splits))]);
  expect(await spent()).toBe(42_000);
});

test('a correction is not offered to a payout whose sales are booked already', async () => {
  const { store, businessId } = await queueOf([
    line('Stripe', 1000, { status: 'confirmed', categoryKey: 'other-income' }),
    line('Stripe', 2000),
    line('Stripe', 4825, { date: '2026-03-02' }),
  ]);
  await store.write([create('payouts', { businessId, date: '2026-03-02', amountCents: 4825 })]);
  const corrected = await store.find('transactions', idOf(0));
  expect(await similarPending(store, corrected)).toMatchObject([{ amountCents: 2000 }]);
});

test('$100 spent by card, then the card paid, is $100 spent', async () => {
  const { store, business, items } = await queueOf([
    line('Staples', -10_000, { date: '2026-02-20' }),
    line('Payment to Visa card', -10_000, { accountId: BANK }),
    line('Payment thank you', 10_000, { date: '2026-03-16' }),
  ]);
  const [transfer, ...others] = await items();
  expect(transfer.kind).toBe('transfer');
  await store.write([...acceptMatch(transfer), ...confirmProposals(others)]);
  expect(await entryTotals(store, business, {})).toMatchObject({
    incomeCents: 0,
    expenseCents: 10_000,
  });
  expect(await items()).toEqual([]);
});

test('confirm all leaves pairs, unread receipts and unknown names waiting, and can be undone', async () => {
  const { store, businessId, items, spent } = await queueOf([
    line('Shell', -4000),
    line('Home Depot', -2500),
    { merchant: 'Home Depot', amountCents: -2500, source: 'receipt', status: 'pending' },
    { merchant: 'Staples', amountCents: 0, source: 'receipt', status: 'pending' },
    line('Xqzv', -900),
  ]);
  const undo = await store.write(confirmProposals(await items()));
  expect([await spent(), await pendingCount(store, businessId)]).toEqual([4000, 4]);
  await undo();
  expect([await spent(), await pendingCount(store, businessId)]).toEqual([0, 5]);
});

test.each([
  ['confirmed', 'pending'],
  ['pending', 'confirmed'],
])(
  'a %s receipt finds its %s bank line, tip and all, until dismissed',
  async (status, lineStatus) => {
    const { store, items } = await queueOf([
      {
        merchant: 'Olive Bistro',
        amountCents: -5000,
        categoryKey: 'meals',
        source: 'receipt',
        receiptId: derivedId('receipt'),
        status,
      },
      line('Olive Bistro', -6000, { date: '2026-03-16', status: lineStatus }),
    ]);
    const [join] = await items(1);
    expect(join.kind).toBe('join');
    await store.write(dismissMatch(join));
    expect(await items()).toMatchObject([{ kind: 'entry' }]);
  },
);

test('by merchant, only what one answer can settle goes together', async () => {
  const monthly = (merchant, amountCents, fields = {}) =>
    [1, 2].map((month) => line(merchant, amountCents, { date: `2026-0${month}-10`, ...fields }));
  const { store, businessId } = await queueOf([
    ...monthly('Shell', -4000),
    line('SHELL', -4100),
    line('Shell', 500),
    line('Shell', -4200),
    { merchant: 'Shell', amountCents: -4200 },
    ...monthly('Check', -900),
    ...monthly('Payment to Visa card', -10_000, { accountId: BANK }),
    ...monthly('Payment thank you', 10_000),
  ]);
  const { groups } = await merchantPage(store, businessId, 20);
  expect(
    groups.map((group) => `${group.length} ${group[0].entry?.merchant ?? group[0].kind}`),
  ).toEqual(['3 SHELL', '2 transfer', '1 join', '1 Shell', '1 Check', '1 Check']);
});

test('a link can ask about two entries that are both confirmed', async () => {
  const { items } = await queueOf([
    { merchant: 'Staples' },
    line('Staples', -1250, { status: 'confirmed' }),
  ]);
  expect(await items(20, [idOf(0)])).toMatchObject([{ kind: 'join' }]);
});

test('what the owner typed and set aside outranks a rule', async () => {
  const { store, businessId, items } = await queueOf([
    { merchant: 'Shell', categoryKey: 'meals', status: 'pending' },
  ]);
  await store.write([
    ruleFor(businessId, 'Shell', { categoryKey: 'vehicle-fuel', isBusiness: true }),
  ]);
  expect(await items()).toMatchObject([
    { proposal: { categoryKey: 'meals', reason: { kind: 'own' } } },
  ]);
});

test('a correction teaches the next suggestion, even against a later habit', async () => {
  const { store, businessId, items, correct } = await queueOf([
    line('Shell', -1100, { date: '2026-01-05' }),
    line('Shell', -1200, { date: '2026-02-05' }),
    line('Shell', -1300, { status: 'confirmed', categoryKey: 'vehicle-fuel' }),
  ]);
  const undo = await correct(0, 'equipment-fuel');
  expect(await items()).toMatchObject([{ proposal: { categoryKey: 'equipment-fuel' } }]);
  await undo();
  expect(await listRules(store, businessId)).toEqual([]);
  expect(await items()).toHaveLength(2);
});

test('similar entries leave out refunds, other names and possible duplicates', async () => {
  const { store, correct } = await queueOf([
    line('Moss & Fern', -1100),
    line('MOSS & FERN', -1200, { date: '2025-01-02' }),
    line('Moss & Fern', 1300),
    line('Moss Landing', -1400),
    line('Moss & Fern', -1500),
    { merchant: 'Moss & Fern', amountCents: -1500 },
  ]);
  await correct(0, 'materials');
  const similar = await similarPending(store, await store.find('transactions', idOf(0)));
  expect(similar).toMatchObject([{ amountCents: -1200 }]);
});

test('a deposit of several checks can’t be waved through, and joining it can be undone', async () => {
  const { store, business, businessId, items } = await queueOf([
    line('Mobile Deposit', 42_500, { date: '2026-03-13', accountId: BANK }),
  ]);
  await store.write([
    ...paidByCheck(businessId, 30_000, '2026-03-02', '2026-03-09'),
    ...paidByCheck(businessId, 12_500, '2026-03-02', '2026-03-24'),
  ]);
  const before = await store.list('transactions');
  const [match, ...others] = await items();
  expect([match.kind, others]).toEqual(['deposit', []]);

  const undo = await store.write(acceptMatch(match));
  expect(await items()).toEqual([]);
  expect(await entryTotals(store, business, {})).toMatchObject({ incomeCents: 42_500 });
  await undo();
  expect(await store.list('transactions')).toEqual(before);

  await store.write(dismissMatch(match));
  expect(await items()).toMatchObject([{ kind: 'entry' }]);
});

test.each([-2, 4])(
  'a year of equal checks, each banked %i days on, counts once when joined a page at a time',
  async (lag) => {
    const days = range(52).map((week) => addDays('2026-01-05', 7 * week));
    const { store, business, businessId } = await queueOf(
      days.map((day) => line('Mobile Deposit', 5000, { date: addDays(day, lag), accountId: BANK })),
    );
    await store.write(days.map((date) => expense(businessId, { date, amountCents: 5000 })));
    for (let page = 0; page < 6; page++) {
      const { items } = await reviewPage(store, businessId, 10);
      await store.write(items.filter(({ kind }) => kind === 'join').flatMap(acceptMatch));
    }
    expect(await pendingCount(store, businessId)).toBe(0);
    expect(await entryTotals(store, business, {})).toMatchObject({ incomeCents: 52 * 5000 });
  },
);
