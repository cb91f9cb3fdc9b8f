import { expect, test } from 'vitest';
import { isGuarded } from './guarded-paths';

test.each([
  '/transactions',
  '/transaction/new',
  '/analyze',
  '/payments/invoice/1',
  '/exports',
  '/tripsy',
])('%s is guarded', (path) => {
  expect(isGuarded(path)).toBe(true);
});

test.each(['/', '/trips', '/trip/1', '/settings/vehicles'])('%s may be captured', (path) => {
  expect(isGuarded(path)).toBe(false);
});
