import { expect, test } from 'vitest';
import { formatRate, priceOf, rateOn, ratePeriods } from './rates';
import { BUILT_IN_RATES, usRate, withUpdates } from './rates-table';

const US = { country: 'US', region: 'OH' };
const official = { published: BUILT_IN_RATES, own: [] };
const rateFor = (day, business = US, sources = official) =>
  rateOn(day, ratePeriods(business, Number(day.slice(0, 4)), sources));

test.each([
  ['2022-06-30', 58.5],
  ['2022-07-01', 62.5],
  ['2025-12-31', 70],
  ['2026-01-01', 72.5],
  ['2026-06-30', 72.5],
  ['2026-07-01', 76],
  ['2026-12-31', 76],
])('the US rate on %s is %d¢', (day, cents) => {
  expect(rateFor(day).centsPerUnit).toBe(cents);
});

test('no rate is carried into a year that has none', () => {
  expect(ratePeriods(US, 2040, official)).toEqual([
    { from: '2040-01-01', to: '2040-12-31', rate: null },
  ]);
  expect(rateFor('2017-12-31')).toBeNull();
});

test('the territories add 4¢ to both of Canada’s rates', () => {
  expect(rateFor('2026-05-01', { country: 'CA', region: 'ON' })).toMatchObject({
    centsPerUnit: 73,
    tier: { centsPerUnit: 67 },
  });
  expect(rateFor('2026-05-01', { country: 'CA', region: 'NU' })).toMatchObject({
    centsPerUnit: 77,
    tier: { centsPerUnit: 71 },
  });
});

test('the owner’s rate fills only the days without a published one, and is marked as theirs', () => {
  const own = [2026, 2040].map((year) => ({ year, centsPerUnit: 50 }));
  const sources = { published: withUpdates([usRate('2040-03-01', 90)]), own };
  expect(rateFor('2026-02-01', US, sources)).toMatchObject({ centsPerUnit: 72.5, isOwn: false });
  expect(rateFor('2040-02-29', US, sources)).toMatchObject({ centsPerUnit: 50, isOwn: true });
  expect(rateFor('2040-03-01', US, sources)).toMatchObject({ centsPerUnit: 90, isOwn: false });
});

test('an update corrects the built-in rate of the same day', () => {
  const published = withUpdates([usRate('2025-01-01', 71)]);
  expect(ratePeriods(US, 2025, { published, own: [] })).toMatchObject([
    { rate: { centsPerUnit: 71 } },
  ]);
});

test('half a cent rounds up, whatever noise the distance carries', () => {
  expect(priceOf(1 - 1e-12, 72.5)).toBe(73);
});

test('a rate reads in each language', () => {
  expect(formatRate(72.5, 'mi', 'en')).toBe('72.5¢/mi');
  expect(formatRate(72.5, 'km', 'fr')).toBe('72,5\u00a0¢/km');
});
