import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DECIMAL_MARKS } from './decimal';
import { LANGUAGES } from './language';
import {
  allocate,
  cents,
  formatMoney,
  MAX_CENTS,
  negate,
  parseCents,
  percentOf,
  plainAmount,
  sumCents,
} from './money';

const amounts = fc.bigInt(BigInt(-MAX_CENTS), BigInt(MAX_CENTS)).map(Number);
const parts = fc.array(fc.record({ weight: fc.integer({ min: 1 }) }), { minLength: 1 });

describe('typed amounts', () => {
  test.each([
    ['1,23', 'fr', 123],
    ['1,23', 'en', 123],
    ['1 234,56', 'fr', 123_456],
    ['1\u202f234,56\u00a0$', 'en', 123_456],
    ['1.234,56', 'es', 123_456],
    ['$1,234.5', 'en', 123_450],
    ['1,234', 'en', 123_400],
    ['1.23', 'fr', 123],
    ['.5', 'en', 50],
    ['12.', 'en', 1200],
  ])('%s typed in %s is %i cents', (text, language, expected) => {
    expect(parseCents(text, language)).toBe(expected);
  });

  test.each(['', '.', '$', '-5', '1e3', '12 50', '1$2', '1.2.3', '0.125', '1000000000'])(
    '%j is refused, not guessed at',
    (text) => {
      for (const language of LANGUAGES) expect(parseCents(text, language)).toBeNull();
    },
  );

  test('whatever the app writes reads back as the same amount', () => {
    fc.assert(
      fc.property(amounts.map(Math.abs), fc.constantFrom(...LANGUAGES), (amount, language) => {
        expect(parseCents(formatMoney(amount, language), language)).toBe(amount);
        expect(parseCents(plainAmount(amount, DECIMAL_MARKS[language]), language)).toBe(amount);
      }),
    );
  });
});

describe('allocate', () => {
  test('shares sum to the amount, and a refund reverses each of them', () => {
    fc.assert(
      fc.property(amounts, parts, (amount, parts) => {
        const shares = allocate(amount, parts).map(({ share }) => share);
        expect(sumCents(shares)).toBe(amount);
        expect(allocate(negate(amount), parts).map(({ share }) => negate(share))).toEqual(shares);
      }),
    );
  });

  test('weights that sum to the amount come back unchanged', () => {
    fc.assert(
      fc.property(parts, (parts) => {
        const total = sumCents(parts.map(({ weight }) => weight));
        for (const { share, weight } of allocate(total, parts)) expect(share).toBe(weight);
      }),
    );
  });
});

test('half a cent rounds away from zero, where floating point would round down', () => {
  expect(percentOf(5000, 8.25)).toBe(413);
  expect(percentOf(-5000, 8.25)).toBe(-413);
  expect(percentOf(2000, 9.975)).toBe(200);
  expect(percentOf(10_000, 1.005)).toBe(101);
});

test('money is never fractional, and never a negative zero', () => {
  expect(() => cents(0.5)).toThrow(RangeError);
  expect(percentOf(-1, 1)).toBe(0);
  expect(formatMoney(-123_450, 'en')).toBe('−$1,234.50');
});
