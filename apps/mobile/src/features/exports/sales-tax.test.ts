import { quartersOf } from '@mileage/core/day';
import { expect, test } from 'vitest';
import { expense, testStore } from '../../../../../test/support/store';
import { getSalesTax } from './sales-tax';

const part = (weight, categoryKey, isBusiness = true) => ({ weight, categoryKey, isBusiness });

test('a quarter’s taxes are summed by what limits their credit', async () => {
  const taxRegistration = { from: '2026-04-15', to: null };
  const { store, business, businessId } = await testStore({ country: 'CA', taxRegistration });
  const taxed = (categoryKey, amountCents, fields = {}) =>
    expense(businessId, {
      date: '2026-06-30',
      categoryKey,
      amountCents,
      gstCents: 500,
      qstCents: 998,
      ...fields,
    });
  const half = (isBusiness) => part(1, 'phone-internet', isBusiness);
  await store.write([
    ...['04-14', '04-15', '05-01', '06-30', '07-01'].map((day) =>
      taxed('sales', 11_498, { date: `2026-${day}` }),
    ),
    taxed('sales', 7000, { gstCents: 0, qstCents: 0 }),
    taxed('customer-refunds', -11_498),
    taxed('equipment', -11_498),
    taxed(null, -11_498, { splits: [half(true), half(false)] }),
    taxed('meals', -11_498),
    taxed('meals', -11_498, { isBusiness: false }),
    taxed('vehicle-fuel', -11_498, { status: 'pending' }),
    taxed('sales-tax', -1498),
    taxed('sales', 12_198, { splits: [part(11_498, 'sales'), part(700, 'sales-tax')] }),
  ]);
  expect(await getSalesTax(store, business, quartersOf(2026)[1])).toEqual({
    incomeCents: 37_000,
    untaxedCents: 7000,
    taxes: ['gstCents', 'qstCents'],
    lines: [
      { source: 'sales', gstCents: 1500, qstCents: 2994 },
      { source: 'purchases', gstCents: 750, qstCents: 1497 },
      { source: 'meals', gstCents: 500, qstCents: 998 },
    ],
    takenOutCents: 700,
    remittedCents: 1498,
  });
});

test('PST on income with no category is collected, and doesn’t lessen what was remitted', async () => {
  const taxRegistration = { from: '2026-01-01', to: null };
  const { store, business, businessId } = await testStore({ country: 'CA', taxRegistration });
  const entry = (amountCents, fields) =>
    expense(businessId, { date: '2026-06-30', amountCents, ...fields });
  await store.write([
    entry(11_200, { gstCents: 500, splits: [part(10_500, null), part(700, 'sales-tax')] }),
    ...[-500, -700].map((remitted) => entry(remitted, { categoryKey: 'sales-tax' })),
  ]);
  expect(await getSalesTax(store, business, quartersOf(2026)[1])).toMatchObject({
    takenOutCents: 700,
    remittedCents: 1200,
  });
});
