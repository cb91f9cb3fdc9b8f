import { expect, test } from 'vitest';
import { isOnSale } from './api';

test('Premium is sold only where the server can deliver some of it', () => {
  const paymentsOnly = { billing: true, bank: false, payments: true };
  expect(isOnSale(paymentsOnly, 'US')).toBe(true);
  expect(isOnSale(paymentsOnly, 'CA')).toBe(false);
  expect(isOnSale({ ...paymentsOnly, payments: false }, 'US')).toBe(false);
});
