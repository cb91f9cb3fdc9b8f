import { expect, test } from 'vitest';
import { likelyDeposit } from './paid-elsewhere';

const SENT_ON = '2026-03-10';

test.each([
  [true, { descriptor: 'MOBILE DEPOSIT 0412' }],
  [true, { descriptor: 'Zelle payment from ADA BYRON Conf# 8812' }],
  [true, { merchant: 'Ada Byron' }],
  [false, { descriptor: 'Zelle payment from BOB LEE Conf# 8813' }],
  [false, { merchant: 'Bob Lee' }],
  [false, {}],
  [false, { merchant: 'Ada Byron', date: '2026-03-09' }],
  [false, { descriptor: 'MOBILE DEPOSIT', status: 'confirmed', categoryKey: 'transfer' }],
])('whether a deposit is proposed for Ada Byron’s invoice: %s for %o', (isProposed, fields) => {
  const deposit = { date: SENT_ON, ...fields };
  const proposed = likelyDeposit({ customerName: 'Ada Byron' }, SENT_ON, [deposit]);
  expect(proposed === deposit).toBe(isProposed);
});
