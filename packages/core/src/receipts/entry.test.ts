import { expect, test } from 'vitest';
import { reviewItems } from '../books/review';
import { readFields } from './entry';
import { extractReading } from './extract';

const blank = extractReading([], { country: 'CA', today: '2026-04-01' });
const fieldsOf = (reading, country = 'CA') => readFields({ ...blank, ...reading }, { country });

test('a purchase is money out, and a refund money in', () => {
  expect(fieldsOf({ totalCents: 1130, gstCents: 130 })).toMatchObject({
    amountCents: -1130,
    gstCents: 130,
  });
  expect(fieldsOf({ totalCents: 1130, isRefund: true }).amountCents).toBe(1130);
});

test('a business outside Québec can’t claim the QST on a receipt', () => {
  const reading = { ...blank, totalCents: 11_498, gstCents: 500, qstCents: 998 };
  const taxesIn = (region) => readFields(reading, { country: 'CA', region });
  expect(taxesIn('QC')).toMatchObject({ gstCents: 500, qstCents: 998, otherTaxCents: 0 });
  expect(taxesIn('ON')).toMatchObject({ gstCents: 500, qstCents: 0, otherTaxCents: 998 });
});

test('a foreign receipt keeps its own amount, and none of its taxes', () => {
  expect(fieldsOf({ totalCents: 1130, gstCents: 130 }, 'US')).toEqual({
    amountCents: -1130,
    original: { amountCents: 1130, currency: 'CAD' },
  });
});

test('a foreign total can’t be confirmed in bulk until it is converted', () => {
  const entry = { ...fieldsOf({ totalCents: 1130 }, 'US'), source: 'receipt', status: 'pending' };
  const meals = { categoryKey: 'meals' };
  const items = reviewItems([entry, { ...entry, amountCents: -830 }], [], () => meals);
  expect(items.map(({ proposal }) => proposal)).toEqual([null, meals]);
});

test('what wasn’t read is left alone', () => expect(fieldsOf({})).toEqual({}));
