import { expect, test } from 'vitest';
import { cleanMerchant } from './merchant';
import { createSuggester } from './suggest';

const EXPERIENCE = {
  rules: [],
  confirmed: [],
  payouts: [5738, 50_000].map((amountCents) => ({ amountCents, date: '2026-03-06' })),
};

function categoryOf(descriptor, amountCents, { date = '2026-03-09', rules = [] } = {}) {
  const line = { descriptor, merchant: cleanMerchant(descriptor), amountCents, date };
  return createSuggester({ ...EXPERIENCE, rules })(line).categoryKey;
}

test.each([
  'REAL TIME TRANSFER RECD FROM ABA/021000021 FROM: STRIPE REF: 123',
  'Money Transfer authorized on 03/06 From Stripe Visa Direct CA',
  'CCD DEPOSIT, STRIPE TRANSFER ST-K7Q2M9X4B1C3',
  'OAK & AWL TRANSFER ST-K7Q2M9X4B1C3',
])('a payout worded "%s" is not income again', (descriptor) => {
  expect([5738, 50_000].map((amount) => categoryOf(descriptor, amount))).toEqual([
    'transfer',
    'transfer',
  ]);
});

test('a rule from before the app took payments does not make a payout income', () => {
  const rules = [{ pattern: 'Stripe', categoryKey: 'sales', isBusiness: true }];
  expect(categoryOf('STRIPE TRANSFER', 5738, { rules })).toBe('transfer');
});

test('a customer’s equal round sum, or equal cents in another week, is still a sale', () => {
  expect(categoryOf('ZELLE FROM ADA BYRON', 50_000)).toBe('sales');
  expect(categoryOf('ZELLE FROM ADA BYRON', 5738, { date: '2026-03-20' })).toBe('sales');
});

test('a payout that the bank held back for ten days is known by the processor’s name', () => {
  expect(categoryOf('STRIPE TRANSFER', 5738, { date: '2026-03-16' })).toBe('transfer');
});

test.each(['Stripe', 'Square'])(
  'a deposit from %s that is no payout of ours stands for sales, though earlier ones were transfers',
  (merchant) => {
    const confirmed = [{ merchant, amountCents: 5738, categoryKey: 'transfer', isBusiness: true }];
    const suggest = createSuggester({ ...EXPERIENCE, confirmed });
    expect(suggest({ merchant, amountCents: 9000, date: '2026-03-06' })).toMatchObject({
      categoryKey: 'sales',
      reason: { kind: 'net-payout' },
    });
  },
);
