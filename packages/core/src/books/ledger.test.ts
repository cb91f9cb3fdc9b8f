import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumCents } from '../money';
import { postingsOf, totalsOf } from './ledger';

const US = { country: 'US', taxRegistration: null };
const REGISTRANT = { country: 'CA', taxRegistration: { from: '2020-01-01', to: null } };

const entry = (amountCents, categoryKey, fields = {}) => ({
  date: '2026-03-14',
  amountCents,
  categoryKey,
  isBusiness: true,
  splits: null,
  status: 'confirmed',
  gstCents: 0,
  qstCents: 0,
  deletedAt: null,
  ...fields,
});

test('spending $100 by card and then paying the card is $100 spent', () => {
  const entries = [
    entry(-10_000, 'supplies'),
    entry(-10_000, 'transfer'),
    entry(10_000, 'transfer'),
  ];
  expect(totalsOf(entries, US)).toMatchObject({ incomeCents: 0, expenseCents: 10_000 });
});

test('draws, contributions, loans, sales tax and equipment stay outside profit', () => {
  const keys = ['owner-draw', 'owner-contribution', 'loan', 'sales-tax', 'equipment'];
  const totals = totalsOf(
    keys.map((key) => entry(-5000, key)),
    US,
  );
  expect(totals).toMatchObject({ incomeCents: 0, expenseCents: 0, profitCents: 0 });
  expect([...totals.byCategory.keys()]).toEqual(keys);
});

test('a refund lowers its own category, on either side', () => {
  const entries = [
    entry(9000, 'sales'),
    entry(-1000, 'customer-refunds'),
    entry(-5000, 'supplies'),
    entry(2000, 'supplies'),
  ];
  expect(totalsOf(entries, US)).toMatchObject({ incomeCents: 8000, expenseCents: 3000 });
});

test.each([{ status: 'pending' }, { deletedAt: 1 }, { isBusiness: false }])(
  '%o adds nothing',
  (fields) => {
    expect(postingsOf(entry(-5000, 'meals', fields), US)).toEqual([]);
  },
);

test('only a Canadian registrant books an expense net of GST and QST', () => {
  const taxed = [entry(-11_498, 'office', { gstCents: 500, qstCents: 998 })];
  expect(totalsOf(taxed, REGISTRANT).expenseCents).toBe(10_000);
  expect(totalsOf(taxed, { ...REGISTRANT, taxRegistration: null }).expenseCents).toBe(11_498);
  expect(
    totalsOf(taxed, { ...US, taxRegistration: { from: '2020-01-01', to: null } }).expenseCents,
  ).toBe(11_498);
});

test.each(['sales-tax', 'tips'])('no GST falls on the %s part of a sale', (categoryKey) => {
  const splits = [
    { weight: 10_500, categoryKey: 'sales', isBusiness: true },
    { weight: 700, categoryKey, isBusiness: true },
  ];
  const sale = entry(11_200, 'sales', { gstCents: 500, splits });
  expect(totalsOf([sale], REGISTRANT).byCategory.get('sales')).toBe(10_000);
});

test('no tax is recovered on the part of a purchase that is a draw', () => {
  const splits = ['equipment', 'owner-draw'].map((categoryKey) => ({
    weight: 1,
    categoryKey,
    isBusiness: true,
  }));
  expect(postingsOf(entry(-22_600, null, { gstCents: 2600, splits }), REGISTRANT)).toMatchObject([
    { amountCents: -10_000, recoverableTaxCents: -1300 },
    { amountCents: -11_300, recoverableTaxCents: 0 },
  ]);
});

test('registering changes nothing before its first day or after its last', () => {
  const business = { country: 'CA', taxRegistration: { from: '2026-03-14', to: '2026-09-30' } };
  const spentOn = (date) =>
    totalsOf([entry(-10_500, 'office', { date, gstCents: 500 })], business).expenseCents;
  expect(['2026-03-13', '2026-03-14', '2026-09-30', '2026-10-01'].map(spentOn)).toEqual([
    10_500, 10_000, 10_000, 10_500,
  ]);
});

test('a split loses no cent of amount or tax, and turns no part of a cost into a gain', () => {
  const part = fc
    .integer({ min: 1, max: 40 })
    .map((weight) => ({ weight, categoryKey: 'office', isBusiness: true }));
  fc.assert(
    fc.property(
      fc.nat(60),
      fc.nat(60),
      fc.array(part, { minLength: 2 }),
      (cost, gstCents, splits) => {
        const postings = postingsOf(entry(0 - cost, null, { gstCents, splits }), REGISTRANT);
        const tax = Math.min(gstCents, cost);
        expect(sumCents(postings.map((posting) => posting.recoverableTaxCents))).toBe(0 - tax);
        expect(sumCents(postings.map((posting) => posting.amountCents))).toBe(tax - cost);
        expect(postings.filter((posting) => posting.amountCents > 0)).toEqual([]);
      },
    ),
    { numRuns: 1000 },
  );
});
